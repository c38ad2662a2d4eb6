// The fixtures are what released versions wrote. Never edit one: add another for a new format.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeServices } from '../../test/fakeServices';
import storageVersion1 from '../../test/fixtures/storage-v1.json';
import {
  createDiskFromFixture,
  FIXTURE_AUDIO,
  listFixtureValues,
} from '../../test/fixtures/storageFixture';
import { launchRuntime } from '../../test/launchRuntime';
import { restoreBackup } from '../backup/restoreBackup';
import { filterBySpecies } from '../recordings/libraryFilters';
import { isUnfinished } from '../recordings/recordingAnalyser';
import { createRecordingRepository } from '../recordings/recordingRepository';
import { findPrimarySpecies } from '../recordings/recordingSummary';
import { getSpecies } from '../species/catalog';
import { UnsupportedStorageFormatError } from '../storage/storageFormat';

const RECORDINGS = listFixtureValues(storageVersion1, 'recording:')
  .map(({ recording }) => recording)
  .filter((recording) => storageVersion1.files.includes(recording?.filePath));
const CONTRIBUTIONS = listFixtureValues(storageVersion1, 'contribution:');

let services;

beforeEach(() => {
  services = createFakeServices(createDiskFromFixture(storageVersion1));
});

describe('phone storage version 1', () => {
  it('opens every recording with all of its fields', async () => {
    const repository = createRecordingRepository(services);
    await repository.loadRecordings();
    expect(repository.getState().recordings).toEqual(RECORDINGS);
  });

  it('opens every contribution with all of its fields', async () => {
    const { contributionRepository } = await launchRuntime(services);
    expect(contributionRepository.getState().contributions).toEqual(CONTRIBUTIONS);
  });

  it('opens every setting', async () => {
    const { settingsStore } = await launchRuntime(services);
    expect(settingsStore.getState()).toMatchObject(storageVersion1.values.settings);
  });

  it.each([
    ['a deleted entry', '5eed0000-0000-4000-8000-000000000015'],
    ['an interrupted restore', '5eed0000-0000-4000-8000-000000000014'],
  ])('keeps the deletion that %s records', async (_name, id) => {
    const { recordingRepository } = await launchRuntime(services);
    expect(await recordingRepository.wasDeleted(id)).toBe(true);
  });

  it('loses no key at launch', async () => {
    await launchRuntime(services);
    expect([...services.disk.values.keys()]).toEqual(Object.keys(storageVersion1.values));
  });

  it('finishes the unfinished analyses at launch', async () => {
    const { recordingRepository } = await launchRuntime(services);
    expect(recordingRepository.getState().recordings.filter(isUnfinished)).toEqual([]);
  });
});

it('refuses the storage of a later release and leaves it unchanged', async () => {
  services.disk.values.set('formatVersion', '2');
  const expectedValues = new Map(services.disk.values);
  await expect(launchRuntime(services)).rejects.toThrow(UnsupportedStorageFormatError);
  expect(services.disk.values).toEqual(expectedValues);
});

describe('backup version 1, made from phone storage version 1', () => {
  let runtime;

  beforeEach(async () => {
    const bytes = readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.zip'));
    const file = { fileUri: 'file:///picked/backup.zip', sizeBytes: bytes.length };
    runtime = await launchRuntime();
    runtime.disk.files.set(file.fileUri, new Uint8Array(bytes));
    await restoreBackup(runtime, file, () => {});
  });

  it('restores every recording with all of its fields', () => {
    expect(runtime.recordingRepository.getState().recordings).toEqual(RECORDINGS);
  });

  it('restores the audio of every recording', () => {
    const { disk, recordingRepository } = runtime;
    const audioUris = RECORDINGS.map(recordingRepository.getAudioUri);
    expect(audioUris.map((uri) => disk.files.get(uri))).toEqual(audioUris.map(() => FIXTURE_AUDIO));
  });

  it('restores the sent contribution with all of its fields', () => {
    expect(runtime.contributionRepository.getState().contributions).toEqual([CONTRIBUTIONS[0]]);
  });
});

describe('a species that a later catalog renames', () => {
  let recordings;

  beforeEach(async () => {
    jest.replaceProperty(getSpecies('gryjay'), 'commonName', 'Boreal Jay');
    jest.replaceProperty(getSpecies('gryjay'), 'scientificName', 'Boreocorvus canadensis');
    recordings = (await launchRuntime(services)).recordingRepository.getState().recordings;
  });

  afterEach(() => jest.restoreAllMocks());

  it('keeps its recordings', () => {
    expect(filterBySpecies(recordings, 'gryjay')).toEqual([RECORDINGS[0]]);
  });

  it('gives its new name to a stored recording', () => {
    expect(findPrimarySpecies(recordings[0]).commonName).toBe('Boreal Jay');
  });

  it('keeps its icon', () => {
    const { iconPath } = findPrimarySpecies(recordings[0]);
    expect(iconPath).toBe('species/gryjay.webp');
    expect(existsSync(path.join(__dirname, '../../assets', iconPath))).toBe(true);
  });
});
