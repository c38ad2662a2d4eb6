// In-memory expo-file-system and expo-file-system/legacy. It omits the synchronous directory API,
// so an adapter that would block on a large directory fails its tests.
import path from 'node:path';

const FILE_SCHEME = 'file://';

function createFileSystem() {
  return {
    containerPath: '/container',
    availableBytes: 1e9 as number | null,
    openHandleCount: 0,
    files: new Map<string, Uint8Array>(),
    directories: new Set(['/container/documents', '/container/cache']),
  };
}

export const fileSystem = createFileSystem();
export const MODIFIED_AT_SEC = 1_800_000_000.25;

export function resetFileSystem() {
  Object.assign(fileSystem, createFileSystem());
}

function toPath(uri: string) {
  return decodeURIComponent(uri.replace(FILE_SCHEME, '')).replace(/\/$/, '');
}

function listDescendants(directoryPath: string) {
  return [...fileSystem.files.keys()].filter((filePath) =>
    filePath.startsWith(`${directoryPath}/`),
  );
}

function readStoredBytes(uri: string) {
  const bytes = fileSystem.files.get(toPath(uri));
  if (!bytes) {
    throw new Error(`${uri} does not exist`);
  }
  return bytes;
}

function storeNewFile(uri: string, bytes: Uint8Array, { overwrite = false } = {}) {
  if (!fileSystem.directories.has(path.posix.dirname(toPath(uri)))) {
    throw new Error(`The parent directory of ${uri} does not exist`);
  }
  if (fileSystem.files.has(toPath(uri)) && !overwrite) {
    throw new Error(`${uri} already exists`);
  }
  storeBytes(uri, bytes);
}

/** A full disk keeps the bytes that fit and then fails. */
function storeBytes(uri: string, bytes: Uint8Array) {
  const storedBytes = bytes.slice(0, fileSystem.availableBytes ?? Infinity);
  fileSystem.files.set(toPath(uri), storedBytes);
  if (storedBytes.length < bytes.length) {
    throw new Error('No space left on device');
  }
}

/** Creates a file as native code would, with its directory. */
export function addFile(uri: string, bytes: number[] = [1]) {
  fileSystem.directories.add(path.posix.dirname(toPath(uri)));
  fileSystem.files.set(toPath(uri), Uint8Array.from(bytes));
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  get document() {
    return { uri: `${FILE_SCHEME}${fileSystem.containerPath}/documents/` };
  },
  get cache() {
    return { uri: `${FILE_SCHEME}${fileSystem.containerPath}/cache/` };
  },
  get availableDiskSpace() {
    return fileSystem.availableBytes;
  },
  join: (base, ...segments) =>
    (base.uri ?? base) + segments.join('/').replace(/[% ?#]/g, encodeURIComponent),
};

function openHandle(uri: string) {
  readStoredBytes(uri);
  fileSystem.openHandleCount += 1;
  return {
    offset: 0,
    readBytes(byteCount: number) {
      const bytes = readStoredBytes(uri).slice(this.offset, this.offset + byteCount);
      this.offset += bytes.length;
      return bytes;
    },
    // The write-only mode does not truncate.
    writeBytes(bytes: Uint8Array) {
      const content = [...readStoredBytes(uri)];
      content.splice(this.offset, bytes.length, ...bytes);
      storeBytes(uri, Uint8Array.from(content));
      this.offset += bytes.length;
    },
    close() {
      fileSystem.openHandleCount -= 1;
    },
  };
}

export function File(uri: string) {
  return {
    uri,
    size: fileSystem.files.get(toPath(uri))?.length ?? 0,
    parentDirectory: { uri: uri.slice(0, uri.lastIndexOf('/') + 1) },
    create: (options) => storeNewFile(uri, new Uint8Array(), options),
    open: () => openHandle(uri),
    bytes: async () => readStoredBytes(uri),
    copy: async (destination, options) =>
      storeNewFile(destination.uri, readStoredBytes(uri), options),
    move: async (destination, options) => {
      storeNewFile(destination.uri, readStoredBytes(uri), options);
      fileSystem.files.delete(toPath(uri));
    },
  };
}

export async function getInfoAsync(uri: string) {
  const isDirectory = fileSystem.directories.has(toPath(uri));
  if (!isDirectory && !fileSystem.files.has(toPath(uri))) {
    return { exists: false, isDirectory };
  }
  const filePaths = isDirectory ? listDescendants(toPath(uri)) : [toPath(uri)];
  const size = filePaths.reduce((sum, filePath) => sum + fileSystem.files.get(filePath).length, 0);
  return { exists: true, isDirectory, size, modificationTime: MODIFIED_AT_SEC };
}

export async function readDirectoryAsync(uri: string) {
  if (!fileSystem.directories.has(toPath(uri))) {
    throw new Error(`${uri} could not be read`);
  }
  return listDescendants(toPath(uri)).map((filePath) => path.posix.basename(filePath));
}

export async function makeDirectoryAsync(uri: string, { intermediates = false } = {}) {
  if (fileSystem.directories.has(toPath(uri)) && !intermediates) {
    throw new Error(`${uri} already exists`);
  }
  fileSystem.directories.add(toPath(uri));
}

export async function deleteAsync(uri: string, { idempotent = false } = {}) {
  if (!idempotent && !(await getInfoAsync(uri)).exists) {
    throw new Error(`${uri} does not exist`);
  }
  for (const deletedPath of [toPath(uri), ...listDescendants(toPath(uri))]) {
    fileSystem.files.delete(deletedPath);
    fileSystem.directories.delete(deletedPath);
  }
}
