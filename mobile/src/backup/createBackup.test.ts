import { unzipSync } from 'fflate';

import { storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';
import { createBackup } from './createBackup';

let services;
let recordings;

beforeEach(() => {
  services = createFakeServices();
  recordings = [storeRecording(services.disk), storeRecording(services.disk)];
});

async function runBackup(reportProgress = () => {}) {
  return createBackup(await launchRuntime(services), reportProgress);
}

it('writes a ZIP archive that another reader opens', async () => {
  const { fileUri } = await runBackup();
  const audioBytes = services.disk.files.get(`file:///documents/${recordings[0].filePath}`);
  expect(unzipSync(services.disk.files.get(fileUri))[recordings[0].filePath]).toEqual(audioBytes);
});

it('writes each recording before it reads the next', async () => {
  const calls = [];
  const { readFile } = services.fileStorage;
  services.fileStorage.readFile = (fileUri) => {
    calls.push('read');
    return readFile(fileUri);
  };
  services.fileStorage.openWriter = async () => ({
    appendBytes: async () => calls.push('write'),
    close: async () => {},
  });
  await runBackup();
  expect(calls.join(' ')).toMatch(/^read( write)+ read( write)+$/);
});

it('counts a recording whose file is missing', async () => {
  services.disk.files.delete(`file:///documents/${recordings[0].filePath}`);
  expect(await runBackup()).toMatchObject({ recordingCount: 1, missingCount: 1 });
});

it('refuses a library over 4 GB', async () => {
  services.fileStorage.getDirectorySizeBytes = async () => 4_000_000_001;
  await expect(runBackup()).rejects.toMatchObject({ failure: 'tooLarge' });
});

it('refuses when the archive would not fit on the disk', async () => {
  services.disk.availableBytes = 100;
  await expect(runBackup()).rejects.toMatchObject({ failure: 'insufficientSpace' });
});

it('leaves no partial archive after a failure', async () => {
  jest.spyOn(services.fileStorage, 'readFile').mockRejectedValue(new Error('I/O error'));
  await expect(runBackup()).rejects.toThrow('I/O error');
  expect(services.disk.files.size).toBe(recordings.length);
});
