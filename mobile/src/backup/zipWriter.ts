import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { FileWriter } from '../storage/fileStorage';

const STORED_METHOD = 0;

export type ZipWriter = {
  addEntry: (path: string, bytes: Uint8Array) => Promise<void>;
  finishArchive: () => Promise<void>;
};

/** Holds one entry in memory at a time. Entries are not deflated, since audio barely compresses. */
export function createZipWriter(fileWriter: FileWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await fileWriter.appendBytes(chunk);
    }
  }

  return {
    addEntry(path, bytes) {
      // Not a ZipPassThrough, whose checksum takes three times as long on Hermes.
      const entry: ZipInputFile = {
        filename: path,
        size: bytes.length,
        crc: computeCrc32(bytes),
        compression: STORED_METHOD,
      };
      zip.add(entry);
      entry.ondata!(null, bytes as Uint8Array<ArrayBuffer>, true);
      return flushChunks();
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
