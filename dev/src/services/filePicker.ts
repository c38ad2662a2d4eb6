import type { FilePicker } from '../../../mobile/src/types/device';
import { AUDIO_FILE_TYPES, chooseFile } from '../device/chooseFile';
import type { BrowserFileStorage } from './fileStorage';

const ACCEPTED_TYPES = { audio: AUDIO_FILE_TYPES, backup: '.zip' };

export function createFilePicker(fileStorage: BrowserFileStorage): FilePicker {
  return {
    async pickFile(kind) {
      const file = await chooseFile(ACCEPTED_TYPES[kind]);
      if (!file) {
        return null;
      }
      const fileUri = fileStorage.getTemporaryUri(`${crypto.randomUUID()}-${file.name}`);
      await fileStorage.writeBlob(fileUri, file);
      return { fileUri, name: file.name, sizeBytes: file.size };
    },
  };
}
