import { getDocumentAsync } from 'expo-document-picker';

import { addFile, fileSystem, resetFileSystem } from '../../test/mocks/expoFileSystem';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createDeviceFileStorage } from './deviceFileStorage';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../test/mocks/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../../test/mocks/expoFileSystem'));

const DOCUMENT_URI = 'content://documents/17';
const picker = createDeviceFilePicker(createDeviceFileStorage());

function selectDocument(name) {
  addFile(DOCUMENT_URI, [1, 2, 3]);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: DOCUMENT_URI, name, size: null }],
  });
}

beforeEach(resetFileSystem);

it('returns a temporary copy with its extension and measured size', async () => {
  selectDocument('Wren #2.flac');

  expect(await picker.pickFile('audio')).toEqual({
    fileUri: 'file:///container/cache/temporary/uuid.flac',
    name: 'Wren #2.flac',
    sizeBytes: 3,
  });
});

it('keeps the display name out of the path', async () => {
  selectDocument('Memo 5.1/../wren');

  expect((await picker.pickFile('audio')).fileUri).toBe('file:///container/cache/temporary/uuid');
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickFile('backup')).toBeNull();
});

it('leaves no partial copy on a full disk', async () => {
  selectDocument('backup.zip');
  fileSystem.availableBytes = 1;

  await expect(picker.pickFile('backup')).rejects.toThrow('No space');
  expect([...fileSystem.files.keys()]).toEqual([DOCUMENT_URI]);
});
