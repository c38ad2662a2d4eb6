import type { FileStorage } from '../src/storage/fileStorage';
import type { KeyValueStorage } from '../src/storage/keyValueStorage';

const TEMPORARY_URI = 'file:///temporary';

/** What outlives the process. Pass the same disk to new services to simulate a relaunch. */
export function createFakeDisk() {
  return {
    values: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    documentsUri: 'file:///documents',
    availableBytes: 10_000_000_000 as number | null,
  };
}

export type FakeDisk = ReturnType<typeof createFakeDisk>;

/** Moves the documents directory with its files, as an iOS update does. */
export function moveDocumentsDirectory(disk: FakeDisk, documentsUri: string) {
  for (const [fileUri, bytes] of [...disk.files]) {
    disk.files.delete(fileUri);
    disk.files.set(fileUri.replace(disk.documentsUri, documentsUri), bytes);
  }
  disk.documentsUri = documentsUri;
}

export function createFakeKeyValueStorage({ values }: FakeDisk): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
  };
}

export function createFakeFileStorage(disk: FakeDisk): FileStorage {
  const { files } = disk;

  function getBytes(fileUri: string) {
    const bytes = files.get(fileUri);
    if (!bytes) {
      throw new Error(`No file at ${fileUri}`);
    }
    return bytes;
  }

  function listUris(directoryUri: string) {
    return [...files.keys()].filter((fileUri) => fileUri.startsWith(`${directoryUri}/`));
  }

  return {
    getDocumentUri: (relativePath) => `${disk.documentsUri}/${relativePath}`,
    getTemporaryUri: (fileName) => `${TEMPORARY_URI}/${fileName}`,
    listFileNames: async (directoryUri) =>
      listUris(directoryUri).map((fileUri) => fileUri.slice(directoryUri.length + 1)),
    getFileInfo: async (fileUri) =>
      files.has(fileUri) ? { sizeBytes: getBytes(fileUri).length, modifiedAtMs: Date.now() } : null,
    readFile: async (fileUri) => getBytes(fileUri),
    writeFile: async (fileUri, bytes) => void files.set(fileUri, bytes.slice()),
    async openReader(fileUri) {
      const bytes = getBytes(fileUri);
      return {
        readBytes: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
        close: async () => {},
      };
    },
    async openWriter(fileUri) {
      const chunks: Uint8Array[] = [];
      files.set(fileUri, new Uint8Array());
      return {
        appendBytes: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => void files.set(fileUri, new Uint8Array(Buffer.concat(chunks))),
      };
    },
    copyFile: async (sourceUri, destinationUri) =>
      void files.set(destinationUri, getBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, getBytes(sourceUri));
      files.delete(sourceUri);
    },
    deleteFile: async (fileUri) => void files.delete(fileUri),
    deleteTemporaryFiles: async () => listUris(TEMPORARY_URI).forEach((uri) => files.delete(uri)),
    getDirectorySizeBytes: async (directoryUri) =>
      listUris(directoryUri).reduce((total, fileUri) => total + getBytes(fileUri).length, 0),
    getAvailableBytes: async () => disk.availableBytes,
  };
}
