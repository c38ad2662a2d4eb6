import { File, FileMode, Paths } from 'expo-file-system';
// Directory.list(), size and delete() block the JavaScript thread for every file that they visit.
import {
  deleteAsync,
  getInfoAsync,
  makeDirectoryAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { FileInfo, FileReader, FileStorage, FileWriter } from '../storage/fileStorage';

const TEMPORARY_DIRECTORY = 'temporary';
/** Where expo-audio records, inside the cache directory, on iOS and on Android. */
const RECORDER_DIRECTORIES = ['ExpoAudio', 'Audio'];

async function getFileInfo(uri: string): Promise<FileInfo | null> {
  const info = await getInfoAsync(uri);
  return info.exists
    ? { sizeBytes: info.size, modifiedAtMs: Math.round(info.modificationTime * 1000) }
    : null;
}

async function listFileNames(directoryUri: string): Promise<string[]> {
  return (await getFileInfo(directoryUri)) ? readDirectoryAsync(directoryUri) : [];
}

function deleteIfPresent(uri: string): Promise<void> {
  return deleteAsync(uri, { idempotent: true });
}

async function prepareDestination(fileUri: string): Promise<File> {
  const file = new File(fileUri);
  await makeDirectoryAsync(file.parentDirectory.uri, { intermediates: true });
  return file;
}

/** Turns the result or the exception of a synchronous native call into a promise. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/**
 * File handles are synchronous, so a loop over chunks would block rendering until it ends. Awaiting
 * a native call ends the task; unlike a timer, it also does so while Android is in the background.
 */
async function runAndYield<Result>(fileUri: string, operation: () => Result): Promise<Result> {
  const result = operation();
  await getInfoAsync(fileUri);
  return result;
}

function openReader(fileUri: string): FileReader {
  const handle = new File(fileUri).open(FileMode.ReadOnly);
  return {
    readBytes: (offset, byteCount) =>
      runAndYield(fileUri, () => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    close: () => runAsPromise(() => handle.close()),
  };
}

async function openWriter(fileUri: string): Promise<FileWriter> {
  const file = await prepareDestination(fileUri);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => runAndYield(fileUri, () => handle.writeBytes(bytes)),
    close: () => runAsPromise(() => handle.close()),
  };
}

/** Uses a handle because File.write() ignores a short write on Android, as on a full disk. */
async function writeFile(fileUri: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(fileUri);
  try {
    await writer.appendBytes(bytes);
  } finally {
    await writer.close();
  }
}

/** Keeps the rest of the cache directory, where expo-asset keeps the model on Android. */
async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of [TEMPORARY_DIRECTORY, ...RECORDER_DIRECTORIES]) {
    await deleteIfPresent(Paths.join(Paths.cache, directoryName));
  }
}

export function createDeviceFileStorage(): FileStorage {
  // Each read of Paths.document constructs a native object.
  const documentDirectoryUri = Paths.document.uri;
  return {
    getDocumentUri: (relativePath) => Paths.join(documentDirectoryUri, relativePath),
    getTemporaryUri: (fileName) => Paths.join(Paths.cache, TEMPORARY_DIRECTORY, fileName),
    listFileNames,
    getFileInfo,
    readFile: async (fileUri) => new File(fileUri).bytes(),
    writeFile,
    openReader: (fileUri) => runAsPromise(() => openReader(fileUri)),
    openWriter,
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(await prepareDestination(destinationUri), { overwrite: true }),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(await prepareDestination(destinationUri), { overwrite: true }),
    deleteFile: deleteIfPresent,
    deleteTemporaryFiles,
    getDirectorySizeBytes: async (directoryUri) =>
      (await getFileInfo(directoryUri))?.sizeBytes ?? 0,
    getAvailableBytes: () => runAsPromise(() => Paths.availableDiskSpace ?? null),
  };
}
