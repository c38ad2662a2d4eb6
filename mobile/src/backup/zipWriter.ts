import { Zip, ZipPassThrough } from 'fflate';

import type { FileWriter } from '../storage/fileStorage';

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
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
      return flushChunks();
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
