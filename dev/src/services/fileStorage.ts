import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStorage } from '../../../mobile/src/storage/fileStorage';
import type { DeviceSettings } from '../device/deviceSettings';
import type { SimulatedDevice } from '../device/simulatedDevice';
import { fetchBlob } from '../fetchBlob';

const DOCUMENTS_URI = 'file:///documents';
const TEMPORARY_URI = 'file:///temporary';

const AVAILABLE_BYTES: Record<DeviceSettings['freeSpace'], number> = {
  plenty: 32_000_000_000,
  low: 120_000_000,
  full: 0,
};

export type BrowserFileStorage = FileStorage & {
  /** Opens a stored file, or a bundled asset when `fileUri` is not a file: URI. */
  openFile: (fileUri: string) => Promise<File>;
  writeBlob: (fileUri: string, blob: Blob) => Promise<void>;
};

function getFileName(fileUri: string): string {
  return fileUri.slice(fileUri.lastIndexOf('/') + 1);
}

function getDirectoryPrefix(directoryUri: string): string {
  return directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
}

/** Returns the range of the URIs of all files under `directoryUri`, at any depth. */
function getDirectoryRange(directoryUri: string): IDBKeyRange {
  const prefix = getDirectoryPrefix(directoryUri);
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** Keeps one File per URI in IndexedDB. A File is a handle, so its content stays off the heap. */
export function createFileStorage(device: SimulatedDevice): BrowserFileStorage {
  const withStore = createStore('yardsong-files', 'files');

  async function openFile(fileUri: string): Promise<File> {
    if (!fileUri.startsWith('file:')) {
      return new File([await fetchBlob(fileUri)], getFileName(fileUri), { lastModified: 0 });
    }
    const file = await get<File>(fileUri, withStore);
    if (!file) {
      throw new Error(`No file exists at ${fileUri}`);
    }
    return file;
  }

  function checkFreeSpace(fileUri: string): void {
    if (device.settings.getState().freeSpace === 'full') {
      throw new Error(`No space left on the simulated device to write ${fileUri}`);
    }
  }

  async function writeBlob(fileUri: string, blob: Blob): Promise<void> {
    checkFreeSpace(fileUri);
    await set(fileUri, new File([blob], getFileName(fileUri)), withStore);
  }

  return {
    openFile,
    writeBlob,
    getDocumentUri: (relativePath) => `${DOCUMENTS_URI}/${relativePath}`,
    getTemporaryUri: (fileName) => `${TEMPORARY_URI}/${fileName}`,
    async listFileNames(directoryUri) {
      const fileUris = (await withStore('readonly', (store) =>
        promisifyRequest(store.getAllKeys(getDirectoryRange(directoryUri))),
      )) as string[];
      return fileUris
        .map((fileUri) => fileUri.slice(getDirectoryPrefix(directoryUri).length))
        .filter((relativePath) => !relativePath.includes('/'));
    },
    async getFileInfo(fileUri) {
      const file = await get<File>(fileUri, withStore);
      return file ? { sizeBytes: file.size, modifiedAtMs: file.lastModified } : null;
    },
    readFile: async (fileUri) => new Uint8Array(await (await openFile(fileUri)).arrayBuffer()),
    writeFile: (fileUri, bytes) => writeBlob(fileUri, new Blob([bytes.slice()])),
    async openReader(fileUri) {
      const file = await openFile(fileUri);
      return {
        readBytes: async (offset, byteCount) =>
          new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        close: () => Promise.resolve(),
      };
    },
    async openWriter(fileUri) {
      await writeBlob(fileUri, new Blob());
      // IndexedDB cannot append to a value, so the file stays empty until the writer closes.
      const chunks: Blob[] = [];
      return {
        appendBytes: (bytes) =>
          Promise.resolve(new Blob([bytes.slice()])).then((chunk) => {
            checkFreeSpace(fileUri);
            chunks.push(chunk);
          }),
        close: () => writeBlob(fileUri, new Blob(chunks)),
      };
    },
    copyFile: async (sourceUri, destinationUri) =>
      writeBlob(destinationUri, await openFile(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      const file = await openFile(sourceUri);
      const { lastModified } = file;
      await withStore('readwrite', (store) => {
        store.delete(sourceUri);
        store.put(new File([file], getFileName(destinationUri), { lastModified }), destinationUri);
        return promisifyRequest(store.transaction);
      });
    },
    deleteFile: (fileUri) => del(fileUri, withStore),
    deleteTemporaryFiles: () =>
      withStore('readwrite', (store) =>
        promisifyRequest(store.delete(getDirectoryRange(TEMPORARY_URI))),
      ),
    async getDirectorySizeBytes(directoryUri) {
      const files = await withStore('readonly', (store) =>
        promisifyRequest(store.getAll(getDirectoryRange(directoryUri)) as IDBRequest<File[]>),
      );
      return files.reduce((sizeBytes, file) => sizeBytes + file.size, 0);
    },
    getAvailableBytes: () => Promise.resolve(AVAILABLE_BYTES[device.settings.getState().freeSpace]),
  };
}
