import {
  addFile,
  fileSystem,
  MODIFIED_AT_SEC,
  resetFileSystem,
} from '../../test/mocks/expoFileSystem';
import { createDeviceFileStorage } from './deviceFileStorage';

jest.mock('expo-file-system', () => require('../../test/mocks/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../../test/mocks/expoFileSystem'));

const storage = createDeviceFileStorage();
const directoryUri = storage.getDocumentUri('recordings');
const fileUri = storage.getDocumentUri('recordings/a.m4a');
const temporaryUri = storage.getTemporaryUri('a.m4a');

beforeEach(resetFileSystem);

it('resolves a relative path in the container of the current launch', () => {
  fileSystem.containerPath = '/updated';

  expect(createDeviceFileStorage().getDocumentUri('recordings/a.m4a')).toBe(
    'file:///updated/documents/recordings/a.m4a',
  );
});

it('lists no names for a missing directory', async () => {
  expect(await storage.listFileNames(directoryUri)).toEqual([]);
});

it('measures a missing directory as 0 bytes', async () => {
  expect(await storage.getDirectorySizeBytes(directoryUri)).toBe(0);
});

describe('a directory of 5,000 files', () => {
  beforeEach(() => {
    for (let index = 0; index < 5000; index += 1) {
      addFile(`${directoryUri}/${index}.m4a`, [1, 2]);
    }
  });

  it('is listed through the asynchronous API', async () => {
    expect(await storage.listFileNames(directoryUri)).toHaveLength(5000);
  });

  it('is measured through the asynchronous API', async () => {
    expect(await storage.getDirectorySizeBytes(directoryUri)).toBe(10_000);
  });
});

it('reports the modification time in milliseconds', async () => {
  addFile(fileUri, [1, 2]);

  expect(await storage.getFileInfo(fileUri)).toEqual({
    sizeBytes: 2,
    modifiedAtMs: MODIFIED_AT_SEC * 1000,
  });
});

it('reports null for a missing file', async () => {
  expect(await storage.getFileInfo(fileUri)).toBeNull();
});

it('replaces a longer file on write', async () => {
  addFile(fileUri, [1, 2, 3]);

  await storage.writeFile(fileUri, Uint8Array.of(9));

  expect(await storage.readFile(fileUri)).toEqual(Uint8Array.of(9));
});

it('rejects a write to a full disk and closes the file', async () => {
  fileSystem.availableBytes = 1;

  await expect(storage.writeFile(fileUri, Uint8Array.of(1, 2))).rejects.toThrow('No space');
  expect(fileSystem.openHandleCount).toBe(0);
});

it('appends the chunks of a writer in order', async () => {
  const writer = await storage.openWriter(fileUri);
  await writer.appendBytes(Uint8Array.of(1, 2));
  await writer.appendBytes(Uint8Array.of(3));
  await writer.close();

  expect(await storage.readFile(fileUri)).toEqual(Uint8Array.of(1, 2, 3));
});

it('reads from an offset up to the end of the file', async () => {
  addFile(fileUri, [1, 2, 3]);
  const reader = await storage.openReader(fileUri);

  expect(await reader.readBytes(1, 10)).toEqual(Uint8Array.of(2, 3));
});

it.each(['openReader', 'readFile'])('%s rejects a missing file', async (method) => {
  await expect(storage[method](fileUri)).rejects.toThrow('does not exist');
});

it('moves a file into a directory that does not exist yet', async () => {
  addFile(temporaryUri);

  await storage.moveFile(temporaryUri, fileUri);

  expect([...fileSystem.files.keys()]).toEqual(['/container/documents/recordings/a.m4a']);
});

it.each(['copyFile', 'moveFile'])('%s overwrites the destination', async (method) => {
  addFile(temporaryUri, [1]);
  addFile(fileUri, [2]);

  await storage[method](temporaryUri, fileUri);

  expect(await storage.readFile(fileUri)).toEqual(Uint8Array.of(1));
});

it('ignores the deletion of a missing file', async () => {
  await expect(storage.deleteFile(fileUri)).resolves.toBeUndefined();
});

it('deletes temporary and recorder files, but not recordings or the cached model', async () => {
  const expectedPaths = [
    '/container/documents/recordings/a.m4a',
    '/container/cache/ExponentAsset-1.onnx',
  ];
  expectedPaths.forEach((filePath) => addFile(`file://${filePath}`));
  addFile(temporaryUri);
  addFile('file:///container/cache/ExpoAudio/recording-1.m4a');
  addFile('file:///container/cache/Audio/recording-2.m4a');

  await storage.deleteTemporaryFiles();

  expect([...fileSystem.files.keys()]).toEqual(expectedPaths);
});

it('reports null when the system does not report free space', async () => {
  fileSystem.availableBytes = null;

  expect(await storage.getAvailableBytes()).toBeNull();
});
