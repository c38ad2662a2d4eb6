import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import { logError } from '../logging/logError';
import type { FileStorage } from '../storage/fileStorage';
import type { FilePicker } from '../types/device';

const MIME_TYPES: Record<'audio' | 'backup', string[]> = {
  audio: ['audio/*'],
  // Mail and cloud apps on Android label a ZIP file with any of these.
  backup: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
};

const EXTENSION_PATTERN = /\.\w{1,5}$/;

export function createDeviceFilePicker(fileStorage: FileStorage): FilePicker {
  return {
    pickFile: async (kind) => {
      // The picker's own copy runs on Android's main thread, which a large backup would freeze.
      const result = await getDocumentAsync({
        type: MIME_TYPES[kind],
        copyToCacheDirectory: false,
      });
      if (result.canceled) {
        return null;
      }
      const [{ uri, name }] = result.assets;
      // The iOS decoder takes the extension as a hint of the container.
      const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
      const fileUri = fileStorage.getTemporaryUri(`${randomUUID()}${extension}`);
      try {
        await fileStorage.copyFile(uri, fileUri);
      } catch (error) {
        await fileStorage.deleteFile(fileUri).catch(logError);
        throw error;
      }
      // Android document providers may omit the size.
      const fileInfo = await fileStorage.getFileInfo(fileUri);
      return { fileUri, name, sizeBytes: fileInfo?.sizeBytes ?? 0 };
    },
  };
}
