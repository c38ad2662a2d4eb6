import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { storeContribution, storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { flushPromises } from '../../test/flushPromises';
import { launchRuntime, relaunchRuntime } from '../../test/launchRuntime';
import { BACKUP_ACTIONS } from './backupActions';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

const ARCHIVE_URI = 'file:///picked/backup.zip';

let source;
let target;

beforeEach(async () => {
  source = createFakeServices();
  target = await launchRuntime();
});

async function buildArchive() {
  const { fileUri } = await createBackup(await launchRuntime(source), () => {});
  const bytes = source.disk.files.get(fileUri);
  source.disk.files.delete(fileUri);
  return bytes;
}

function restoreArchive(bytes) {
  target.disk.files.set(ARCHIVE_URI, bytes);
  const file = { fileUri: ARCHIVE_URI, sizeBytes: bytes.length };
  return restoreBackup(target, file, () => {}).finally(() => target.disk.files.delete(ARCHIVE_URI));
}

function replaceText(path, text, replacement) {
  return (bytes) => {
    const entries = unzipSync(bytes);
    const content = strToU8(strFromU8(entries[path]).replace(text, replacement));
    return zipSync({ ...entries, [path]: content });
  };
}

function describeLibrary({ recordingRepository, disk }) {
  return recordingRepository.getState().recordings.map((recording) => ({
    recording,
    audio: Buffer.from(disk.files.get(recordingRepository.getAudioUri(recording))).toString('hex'),
  }));
}

it('gives the same library of 1,000 recordings after restoring twice', async () => {
  for (let index = 0; index < 1000; index += 1) {
    storeRecording(source.disk, { note: `Piñon ${index} 🐦`, durationSec: 3 + index / 100 });
  }
  const archive = await buildArchive();
  await restoreArchive(archive);
  await restoreArchive(archive);
  const expectedLibrary = describeLibrary(await launchRuntime(source));
  expect(describeLibrary(await relaunchRuntime(target))).toEqual(expectedLibrary);
});

it('notifies subscribers once for a small backup', async () => {
  storeRecording(source.disk);
  storeRecording(source.disk);
  const { subscribe, getState } = target.recordingRepository;
  const notifiedCounts = [];
  subscribe(() => notifiedCounts.push(getState().recordings.length));
  await restoreArchive(await buildArchive());
  expect(notifiedCounts).toEqual([2]);
});

it('does not overwrite a recording that exists', async () => {
  const { id } = storeRecording(source.disk, { note: 'Old' });
  const archive = await buildArchive();
  await restoreArchive(archive);
  await target.recordingRepository.updateRecording(id, { note: 'New' });
  await restoreArchive(archive);
  expect(target.recordingRepository.getRecording(id).note).toBe('New');
});

it('restores a recording that was deleted after the backup', async () => {
  const { id } = storeRecording(source.disk);
  const archive = await buildArchive();
  await restoreArchive(archive);
  await target.recordingRepository.deleteRecording(id);
  expect(await restoreArchive(archive)).toEqual({ addedCount: 1, existingCount: 0 });
});

it('restores only the contributions that were sent', async () => {
  storeContribution(source.disk, storeRecording(source.disk), { state: 'queued' });
  const sent = storeContribution(source.disk, storeRecording(source.disk), { state: 'sent' });
  await restoreArchive(await buildArchive());
  expect(target.contributionRepository.getState().contributions).toEqual([sent]);
});

it('analyses the recording that a cancelled restore has added', async () => {
  storeRecording(source.disk);
  storeRecording(source.disk);
  const bytes = replaceText('records/0.json', '"analysed"', '"analysing"')(await buildArchive());
  target.disk.files.set(ARCHIVE_URI, bytes);
  target.device.pickedFile = { fileUri: ARCHIVE_URI, sizeBytes: bytes.length };

  const restore = BACKUP_ACTIONS.restore(target, (fraction) => {
    if (fraction > 0.5) {
      throw new Error('Cancelled');
    }
  });
  await expect(restore).rejects.toThrow('Cancelled');
  await flushPromises();
  expect(target.recordingRepository.getState().recordings).toMatchObject([{ status: 'analysed' }]);
});

it('accepts a backup that was extracted and compressed again as a directory', async () => {
  storeRecording(source.disk);
  const archive = zipSync({
    '__MACOSX/Backup/._manifest.json': new Uint8Array(10),
    Backup: unzipSync(await buildArchive()),
  });
  expect(await restoreArchive(archive)).toMatchObject({ addedCount: 1 });
});

describe('a bad file', () => {
  function removeLastAudioEntry(bytes) {
    const entries = unzipSync(bytes);
    delete entries[Object.keys(entries).findLast((path) => path.endsWith('.m4a'))];
    return zipSync(entries);
  }

  it.each([
    ['an empty file', 'notBackup', () => new Uint8Array()],
    ['another archive', 'notBackup', () => zipSync({ 'photo.jpg': new Uint8Array(10) })],
    ['a truncated file', 'damaged', (bytes) => bytes.slice(0, -30)],
    ['a changed byte in the second recording', 'damaged', (bytes) => bytes.with(3000, 7)],
    ['a missing recording', 'damaged', removeLastAudioEntry],
    [
      'a record with an outside path',
      'damaged',
      replaceText('records/0.json', 'recordings/', '../'),
    ],
    ['a later format version', 'newerVersion', replaceText('manifest.json', ':1,', ':2,')],
    [
      'an entry with an outside path',
      'unsafePath',
      (bytes) => zipSync({ ...unzipSync(bytes), '../settings': new Uint8Array(1) }),
    ],
  ])('rejects %s as %s and changes nothing', async (_name, failure, corruptArchive) => {
    storeRecording(source.disk);
    storeRecording(source.disk);
    const expectedValues = new Map(target.disk.values);
    const archive = corruptArchive(await buildArchive());

    await expect(restoreArchive(archive)).rejects.toMatchObject({ failure });
    expect(target.disk.values).toEqual(expectedValues);
    expect(target.disk.files.size).toBe(0);
  });
});
