import { logError } from '../logging/logError';
import { createSerialQueue } from '../state/serialQueue';
import {
  createEmitter,
  createStore,
  type LoadStatus,
  type ReadonlyStore,
  type Unsubscribe,
} from '../state/store';
import type { Recording, RecordingStatus } from '../types/recording';
import { readLibrary, type LibraryServices } from './readLibrary';
import { hasDeletedEntry, rollBackEntry, writeEntry, type SavingEntry } from './recordingEntries';
import { RECORDINGS_DIRECTORY } from './recordingFiles';
import { checkRecording } from './recordingValidation';

export type LibraryState = {
  status: LoadStatus;
  /** Newest first. */
  recordings: readonly Recording[];
};

export type RecordingChanges = Partial<Omit<Recording, 'id' | 'createdAt' | 'filePath' | 'source'>>;

export type RecordingRepository = ReadonlyStore<LibraryState> & {
  /** Does nothing after the first success. */
  loadRecordings: () => Promise<void>;
  getRecording: (id: string) => Recording | undefined;
  getAudioUri: (recording: Recording) => string;
  getUsedBytes: () => Promise<number>;
  wasDeleted: (id: string) => Promise<boolean>;
  /** Moves the file at `sourceUri` into the library. On rejection the library is unchanged. */
  addRecording: (recording: Recording, sourceUri: string) => Promise<void>;
  /** Does nothing when the recording has been deleted. On rejection nothing has changed. */
  updateRecording: (id: string, changes: RecordingChanges) => Promise<void>;
  /** Takes effect even when it cannot be stored, so that no screen waits on a stale status. */
  setStatus: (id: string, status: RecordingStatus) => Promise<void>;
  deleteRecording: (id: string) => Promise<void>;
  /** Notifies subscribers once, when `task` ends, instead of after each change. */
  batchNotifications: (task: () => Promise<void>) => Promise<void>;
  subscribeToDeletions: (listener: (id: string) => void) => Unsubscribe;
};

function compareNewestFirst(left: Recording, right: Recording): number {
  if (left.createdAt === right.createdAt) {
    return left.id < right.id ? 1 : -1;
  }
  return left.createdAt < right.createdAt ? 1 : -1;
}

/** A binary search of `recordings`, which is sorted newest first. */
function findInsertionIndex(recordings: readonly Recording[], recording: Recording): number {
  let startIndex = 0;
  let endIndex = recordings.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (compareNewestFirst(recording, recordings[middleIndex]) < 0) {
      endIndex = middleIndex;
    } else {
      startIndex = middleIndex + 1;
    }
  }
  return startIndex;
}

export function createRecordingRepository(services: LibraryServices): RecordingRepository {
  const { fileStorage, keyValueStorage } = services;
  const store = createStore<LibraryState>({ status: 'loading', recordings: [] });
  const deletions = createEmitter<string>();
  const runSerially = createSerialQueue();
  const recordingsById = new Map<string, Recording>();
  const notifications = createEmitter();
  let isBatching = false;

  store.subscribe(() => {
    if (!isBatching) {
      notifications.emit();
    }
  });

  async function batchNotifications(task: () => Promise<void>): Promise<void> {
    isBatching = true;
    try {
      await task();
    } finally {
      isBatching = false;
      notifications.emit();
    }
  }

  function getAudioUri(recording: Recording): string {
    return fileStorage.getDocumentUri(recording.filePath);
  }

  function spliceRecordings(index: number, deleteCount: number, ...inserted: Recording[]): void {
    const recordings = store.getState().recordings.slice();
    const removed = recordings.splice(index, deleteCount, ...inserted);
    removed.forEach(({ id }) => recordingsById.delete(id));
    inserted.forEach((recording) => recordingsById.set(recording.id, recording));
    store.setState({ ...store.getState(), recordings });
  }

  function replaceRecording(previous: Recording, next: Recording): void {
    spliceRecordings(store.getState().recordings.indexOf(previous), 1, next);
  }

  async function loadRecordings(): Promise<void> {
    if (store.getState().status === 'ready') {
      return;
    }
    store.setState({ ...store.getState(), status: 'loading' });
    try {
      const recordings = (await readLibrary(services)).sort(compareNewestFirst);
      recordingsById.clear();
      recordings.forEach((recording) => recordingsById.set(recording.id, recording));
      store.setState({ status: 'ready', recordings });
    } catch (error) {
      store.setState({ ...store.getState(), status: 'failed' });
      throw error;
    }
  }

  /** The file goes first: a failed move can leave one, which readLibrary would recover. */
  async function rollBackSave(entry: SavingEntry): Promise<void> {
    await fileStorage.deleteFile(getAudioUri(entry.recording));
    await rollBackEntry(keyValueStorage, entry);
  }

  async function addRecording(recording: Recording, sourceUri: string): Promise<void> {
    checkRecording(recording);
    const { id } = recording;
    if (recordingsById.has(id)) {
      throw new Error(`A recording with id ${id} already exists`);
    }
    const wasDeleted = await hasDeletedEntry(keyValueStorage, id);
    const savingEntry: SavingEntry = { state: 'saving', recording, wasDeleted };
    await writeEntry(keyValueStorage, id, savingEntry);
    try {
      await fileStorage.moveFile(sourceUri, getAudioUri(recording));
    } catch (error) {
      await rollBackSave(savingEntry).catch(logError);
      throw error;
    }
    // The move is the commit: readLibrary accepts a `saving` entry whose file exists.
    await writeEntry(keyValueStorage, id, { state: 'saved', recording }).catch(logError);
    spliceRecordings(findInsertionIndex(store.getState().recordings, recording), 0, recording);
  }

  async function updateRecording(id: string, changes: RecordingChanges): Promise<void> {
    const previous = recordingsById.get(id);
    if (previous) {
      const recording = { ...previous, ...changes };
      checkRecording(recording);
      await writeEntry(keyValueStorage, id, { state: 'saved', recording });
      replaceRecording(previous, recording);
    }
  }

  async function setStatus(id: string, status: RecordingStatus): Promise<void> {
    const previous = recordingsById.get(id);
    if (previous) {
      const recording = { ...previous, status };
      replaceRecording(previous, recording);
      await writeEntry(keyValueStorage, id, { state: 'saved', recording }).catch(logError);
    }
  }

  async function deleteRecording(id: string): Promise<void> {
    const recording = recordingsById.get(id);
    if (recording) {
      // The write is the commit: readLibrary removes a file whose entry is `deleted`.
      await writeEntry(keyValueStorage, id, { state: 'deleted' });
      await fileStorage.deleteFile(getAudioUri(recording)).catch(logError);
      spliceRecordings(store.getState().recordings.indexOf(recording), 1);
      deletions.emit(id);
    }
  }

  return {
    getState: store.getState,
    subscribe: notifications.subscribe,
    subscribeToDeletions: deletions.subscribe,
    batchNotifications,
    getRecording: (id) => recordingsById.get(id),
    getAudioUri,
    getUsedBytes: () =>
      fileStorage.getDirectorySizeBytes(fileStorage.getDocumentUri(RECORDINGS_DIRECTORY)),
    wasDeleted: (id) => runSerially(() => hasDeletedEntry(keyValueStorage, id)),
    loadRecordings: () => runSerially(loadRecordings),
    addRecording: (recording, sourceUri) => runSerially(() => addRecording(recording, sourceUri)),
    updateRecording: (id, changes) => runSerially(() => updateRecording(id, changes)),
    setStatus: (id, status) => runSerially(() => setStatus(id, status)),
    deleteRecording: (id) => runSerially(() => deleteRecording(id)),
  };
}
