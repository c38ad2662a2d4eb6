import { buildFilePath } from '../src/recordings/recordingFiles';
import type { Settings } from '../src/settings/settingsStore';
import type { Contribution } from '../src/types/contribution';
import type { Match, Recording } from '../src/types/recording';
import type { ReferenceSample, SampleKind } from '../src/types/species';
import { buildAudioBytes } from './fakeAudio';
import type { FakeDisk } from './fakeStorage';

let uuidCount = 0;

export function createSequentialUuid() {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: createSequentialUuid(),
    recordingId: createSequentialUuid(),
    speciesId: 'norcar',
    score: 0.9,
    rank: 1,
    confidence: 'veryLikely',
    timeRanges: [{ startSec: 0, endSec: 3 }],
    bestStartSec: 0,
    isUnusual: false,
    ...overrides,
  };
}

/** Returns an analysed phone recording of a Northern Cardinal. */
export function buildRecording(overrides: Partial<Recording> = {}): Recording {
  const { id = createSequentialUuid(), source = 'phone' } = overrides;
  return {
    id,
    createdAt: '2026-05-14T12:00:00.000Z',
    durationSec: 10,
    filePath: buildFilePath(id, source, source === 'import' ? 'wav' : 'm4a'),
    source,
    status: 'analysed',
    modelVersion: 'Fake classifier',
    matches: [buildMatch({ recordingId: id })],
    hasSpeech: false,
    ...overrides,
  };
}

export function buildContribution(
  recording: Recording,
  overrides: Partial<Contribution> = {},
): Contribution {
  return {
    id: createSequentialUuid(),
    recordingId: recording.id,
    archiveConsent: false,
    state: 'queued',
    attempts: 0,
    queuedAt: recording.createdAt,
    hasUploadStarted: false,
    details: { installId: createSequentialUuid(), recordedAt: recording.createdAt },
    ...overrides,
  };
}

export function buildReferenceSample(speciesId: string, kind: SampleKind): ReferenceSample {
  return {
    id: `${speciesId}-${kind}`,
    speciesId,
    kind,
    filePath: `${speciesId}-${kind}.m4a`,
    durationSec: 6,
    recordist: 'Test Recordist',
    license: 'CC BY 4.0',
    sourceUrl: 'https://example.org/1',
  };
}

/** Puts a recording and its audio on `disk`, as an earlier launch would have left them. */
export function storeRecording(disk: FakeDisk, overrides: Partial<Recording> = {}) {
  const recording = buildRecording(overrides);
  const fileUri = `${disk.documentsUri}/${recording.filePath}`;
  disk.values.set(`recording:${recording.id}`, JSON.stringify({ state: 'saved', recording }));
  disk.files.set(fileUri, buildAudioBytes(recording.durationSec));
  return recording;
}

export function storeContribution(
  disk: FakeDisk,
  recording: Recording,
  overrides: Partial<Contribution> = {},
) {
  const contribution = buildContribution(recording, overrides);
  disk.values.set(`contribution:${contribution.id}`, JSON.stringify(contribution));
  return contribution;
}

export function storeSettings(disk: FakeDisk, settings: Partial<Settings>) {
  disk.values.set('settings', JSON.stringify(settings));
}
