import { formatIsoDate } from '../i18n/format';
import { logError } from '../logging/logError';
import type { FileStorage, FileWriter } from '../storage/fileStorage';

/** Streams a dated temporary file for the share sheet and returns its URI. A failure leaves none. */
export async function writeExportFile(
  fileStorage: FileStorage,
  fileNameSuffix: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<string> {
  const fileName = `Yardsong-${formatIsoDate(new Date())}-${fileNameSuffix}`;
  const fileUri = fileStorage.getTemporaryUri(fileName);
  try {
    const writer = await fileStorage.openWriter(fileUri);
    try {
      await writeContent(writer);
    } finally {
      await writer.close();
    }
    return fileUri;
  } catch (error) {
    await fileStorage.deleteFile(fileUri).catch(logError);
    throw error;
  }
}
