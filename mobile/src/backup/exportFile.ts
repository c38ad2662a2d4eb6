import { formatIsoDate } from '../i18n/format';
import type { FileStorage, FileWriter } from '../storage/fileStorage';
import { writeTemporaryFile } from '../storage/writeTemporaryFile';

/** Streams a dated temporary file for the share sheet and returns its URI. */
export function writeExportFile(
  fileStorage: FileStorage,
  fileNameSuffix: string,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<string> {
  const fileName = `Yardsong-${formatIsoDate(new Date())}-${fileNameSuffix}`;
  return writeTemporaryFile(fileStorage, fileName, writeContent);
}
