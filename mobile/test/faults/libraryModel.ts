import type { Recording } from '../../src/types/recording';
import { buildAudioBytes } from '../fakeAudio';

/** What operations change. `archiveConsent` is undefined while there is no contribution. */
export type ModelValues = {
  isPresent?: boolean;
  hasMatches?: boolean;
  note?: string;
  confirmedSpeciesId?: string;
  archiveConsent?: boolean;
};

type Write = { stepIndex: number; values: ModelValues; isAcknowledged: boolean };

export type ExpectedRecording = {
  /** Immutable fields. They identify the recording, since the app chooses the id of a capture. */
  metadata: Partial<Recording>;
  audio: Uint8Array;
  writes: Write[];
};

/**
 * Returns the values that `field` may have: that of its last acknowledged write, and those of
 * concurrent or later writes, which may or may not have been stored. Null means any value.
 */
export function listAllowedValues({ writes }: ExpectedRecording, field: keyof ModelValues) {
  const fieldWrites = writes.filter(({ values }) => field in values);
  const acknowledgedWrite = fieldWrites.findLast(({ isAcknowledged }) => isAcknowledged);
  if (!acknowledgedWrite) {
    return null;
  }
  return fieldWrites
    .filter(({ stepIndex }) => stepIndex >= acknowledgedWrite.stepIndex)
    .map(({ values }) => values[field]);
}

/** A log of what the user asked for and of what the app reported as done. */
export function createLibraryModel() {
  const recordings: ExpectedRecording[] = [];
  let stepIndex = 0;

  function addWrite(expected: ExpectedRecording, values: ModelValues, isAcknowledged: boolean) {
    expected.writes.push({ stepIndex, values, isAcknowledged });
  }

  return {
    recordings,
    startStep: () => void (stepIndex += 1),
    /** Gives the recording audio that no other recording has. */
    addRecording(metadata: Partial<Recording>, durationSec = metadata.durationSec) {
      const audio = buildAudioBytes(durationSec, (recordings.length + 1) / 1000);
      const expected: ExpectedRecording = { metadata, audio, writes: [] };
      const values = { note: undefined, confirmedSpeciesId: undefined, archiveConsent: undefined };
      addWrite(expected, values, true);
      recordings.push(expected);
      return expected;
    },
    findRecording: (recording: Recording) =>
      recordings.find(({ metadata }) =>
        Object.entries(metadata).every(([field, value]) => recording[field] === value),
      ),
    allowValues: (expected: ExpectedRecording, values: ModelValues) =>
      addWrite(expected, values, false),
    requireValues: (expected: ExpectedRecording, values: ModelValues) =>
      addWrite(expected, values, true),
    /** Allows `values` from the start of `write`, and requires them once it has resolved. */
    async trackWrite(expected: ExpectedRecording, values: ModelValues, write: () => Promise<void>) {
      addWrite(expected, values, false);
      await write();
      addWrite(expected, values, true);
    },
  };
}
