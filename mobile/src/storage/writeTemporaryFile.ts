import { logError } from '../logging/logError';
import type { FileStorage, FileWriter } from './fileStorage';

/** Streams a file into the temporary directory and returns its URI. A failure leaves no file. */
export async function writeTemporaryFile(
  fileStorage: FileStorage,
  fileName: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<string> {
  const fileUri = fileStorage.getTemporaryUri(fileName);
  try {
    const writer = await fileStorage.openWriter(fileUri);
    await writeContent(writer).finally(() => writer.close());
    return fileUri;
  } catch (error) {
    await fileStorage.deleteFile(fileUri).catch(logError);
    throw error;
  }
}
