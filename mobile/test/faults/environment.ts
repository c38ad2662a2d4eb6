import { strToU8, zipSync } from 'fflate';

import type { BackupRecord } from '../../src/backup/backupFormat';
import type { Recording } from '../../src/types/recording';
import { formatWatchFileName } from '../../src/watch/watchFileName';
import { buildContribution, buildRecording, createSequentialUuid } from '../factories';
import { createFakeDisk } from '../fakeStorage';
import { createLibraryModel, type ExpectedRecording } from './libraryModel';
import { createModelServer } from './modelServer';

export type WatchCopy = { fileName: string; audio: Uint8Array; isAcknowledged: boolean };

/** Everything that outlives the app's process. */
export type Environment = ReturnType<typeof createEmptyEnvironment>;

type InitialRecording = {
  entry?: 'saving' | 'saved' | 'deleted' | 'unreadable';
  hasFile?: boolean;
  isInBackup?: boolean;
  contribution?: 'queued' | 'uploading' | 'sent';
  overrides?: Partial<Recording>;
};

const DURATION_SEC = 4;
export const UNREADABLE_TEXT = '{"state":"saved","recording":{"note":"By the fee';

/** Two intact recordings, one of each state that launch repairs, and one from another phone. */
const INITIAL_RECORDINGS: InitialRecording[] = [
  { entry: 'saved', hasFile: true, isInBackup: true },
  { entry: 'saved', hasFile: true, isInBackup: true, overrides: { source: 'watch' } },
  { entry: 'saved', hasFile: true, contribution: 'uploading', overrides: { status: 'analysing' } },
  { entry: 'saving', hasFile: true },
  { entry: 'saving' },
  { entry: 'deleted', hasFile: true, contribution: 'queued' },
  { entry: 'unreadable', hasFile: true, contribution: 'queued' },
  { hasFile: true },
  { isInBackup: true, contribution: 'sent', overrides: { status: 'analysing' } },
];

function createEmptyEnvironment() {
  return {
    disk: createFakeDisk(),
    model: createLibraryModel(),
    server: createModelServer(),
    watchCopies: [] as WatchCopy[],
    backupRecords: new Map<ExpectedRecording, BackupRecord>(),
  };
}

export function buildWatchCopy({ metadata, audio }: ExpectedRecording): WatchCopy {
  const fileName = formatWatchFileName({
    id: metadata.id,
    recordedAtMs: Date.parse(metadata.createdAt),
    durationMs: metadata.durationSec * 1000,
    sizeBytes: audio.length,
    format: 'm4a',
  });
  return { fileName, audio, isAcknowledged: false };
}

export function buildBackupBytes({ backupRecords }: Environment) {
  const records = [...backupRecords.values()];
  const manifest = { format: 'yardsong-backup', formatVersion: 1, recordingCount: records.length };
  const entries = {
    'manifest.json': strToU8(JSON.stringify(manifest)),
    'records/0.json': strToU8(JSON.stringify(records)),
  };
  backupRecords.forEach(({ recording }, { audio }) => (entries[recording.filePath] = audio));
  return zipSync(entries, { level: 0 });
}

function addToModel({ model }: Environment, recording: Recording, initial: InitialRecording) {
  const { id, source, createdAt, durationSec, lat, lon, note, confirmedSpeciesId } = recording;
  const { entry, hasFile = false, contribution } = initial;
  if (hasFile && (entry === undefined || entry === 'unreadable')) {
    const recovered = model.addRecording({ id, source }, durationSec);
    model.startStep();
    model.requireValues(recovered, { isPresent: true, archiveConsent: contribution && true });
    return recovered;
  }
  const expected = model.addRecording({ id, source, createdAt, durationSec, lat, lon });
  model.startStep();
  model.requireValues(expected, {
    isPresent: hasFile && entry !== 'deleted',
    hasMatches: true,
    note,
    confirmedSpeciesId,
    archiveConsent: contribution && true,
  });
  return expected;
}

function addInitialRecording(environment: Environment, initial: InitialRecording) {
  const { backupRecords, disk, server, watchCopies } = environment;
  const id = createSequentialUuid();
  const edits = { note: 'Initial note', confirmedSpeciesId: 'carwre', lat: 42.4, lon: -76.5 };
  const recording = buildRecording({
    id,
    durationSec: DURATION_SEC,
    ...edits,
    ...initial.overrides,
  });
  const expected = addToModel(environment, recording, initial);
  const contribution =
    initial.contribution &&
    buildContribution(recording, {
      state: initial.contribution,
      archiveConsent: true,
      hasUploadStarted: initial.contribution !== 'queued',
    });
  if (initial.entry) {
    const text = JSON.stringify({ state: initial.entry, recording });
    disk.values.set(`recording:${id}`, initial.entry === 'unreadable' ? UNREADABLE_TEXT : text);
  }
  if (initial.entry && contribution) {
    disk.values.set(`contribution:${contribution.id}`, JSON.stringify(contribution));
  }
  if (initial.hasFile) {
    disk.files.set(`${disk.documentsUri}/${recording.filePath}`, expected.audio);
  }
  if (contribution?.hasUploadStarted) {
    const fields = { id: contribution.id, archiveConsent: true, ...contribution.details };
    server.receiveUpload(fields, expected.audio);
  }
  if (initial.isInBackup) {
    backupRecords.set(expected, { recording, contribution });
  }
  if (recording.source === 'watch') {
    watchCopies.push({ ...buildWatchCopy(expected), isAcknowledged: true });
  }
}

export function createEnvironment(): Environment {
  const environment = createEmptyEnvironment();
  INITIAL_RECORDINGS.forEach((initial) => addInitialRecording(environment, initial));
  return environment;
}
