import { getAudioFormat } from '../../../mobile/src/audio/audioFormat';
import { MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '../../../mobile/src/constants/limits';
import type { FileStorage } from '../../../mobile/src/storage/fileStorage';
import {
  formatWatchFileName,
  parseWatchFileName,
  type WatchFile,
} from '../../../mobile/src/watch/watchFileName';

const MAX_WAITING_COUNT = 20;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 60_000;

export const OUTBOX_URI = 'file:///watch-outbox';

export type SaveOutcome = 'saved' | 'tooShort' | 'empty';

type CaptureMetadata = Pick<WatchFile, 'id' | 'recordedAtMs' | 'durationMs'>;

/** The recordings that the phone has not acknowledged, as in Outbox.swift and Outbox.kt. */
export type Outbox = {
  /** Oldest first. */
  listFileNames: () => Promise<string[]>;
  isFull: () => Promise<boolean>;
  /** Moves the file at `captureUri` into the outbox, or deletes it when it is too short or empty. */
  addRecording: (captureUri: string, metadata: CaptureMetadata) => Promise<SaveOutcome>;
  /** Returns the files never sent or whose acknowledgement is overdue, and marks them as sent. */
  takeDueFileNames: (nowMs: number) => Promise<string[]>;
  /** Does nothing when `fileName` is not in the outbox. */
  removeFile: (fileName: string) => Promise<void>;
};

export function createOutbox(fileStorage: FileStorage): Outbox {
  const sentAtMs = new Map<string, number>();

  async function listFileNames(): Promise<string[]> {
    return (await fileStorage.listFileNames(OUTBOX_URI))
      .flatMap((fileName) => parseWatchFileName(fileName) ?? [])
      .sort((left, right) => left.recordedAtMs - right.recordedAtMs)
      .map(formatWatchFileName);
  }

  function isDue(fileName: string, nowMs: number): boolean {
    const lastSentAtMs = sentAtMs.get(fileName) ?? -Infinity;
    // The clock can be set back.
    return Math.abs(nowMs - lastSentAtMs) >= ACKNOWLEDGEMENT_TIMEOUT_MS;
  }

  return {
    listFileNames,
    isFull: async () => (await listFileNames()).length >= MAX_WAITING_COUNT,
    async addRecording(captureUri, metadata) {
      const sizeBytes = (await fileStorage.getFileInfo(captureUri))?.sizeBytes ?? 0;
      const isTooShort = metadata.durationMs < MIN_RECORDING_SEC * 1000;
      if (isTooShort || sizeBytes === 0) {
        await fileStorage.deleteFile(captureUri);
        return isTooShort ? 'tooShort' : 'empty';
      }
      const fileName = formatWatchFileName({
        ...metadata,
        durationMs: Math.min(metadata.durationMs, MAX_RECORDING_SEC * 1000),
        sizeBytes,
        format: getAudioFormat(captureUri),
      });
      await fileStorage.moveFile(captureUri, `${OUTBOX_URI}/${fileName}`);
      return 'saved';
    },
    async takeDueFileNames(nowMs) {
      const dueFileNames = (await listFileNames()).filter((fileName) => isDue(fileName, nowMs));
      dueFileNames.forEach((fileName) => sentAtMs.set(fileName, nowMs));
      return dueFileNames;
    },
    async removeFile(fileName) {
      await fileStorage.deleteFile(`${OUTBOX_URI}/${fileName}`);
      sentAtMs.delete(fileName);
    },
  };
}
