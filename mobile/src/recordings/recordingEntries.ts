import type { KeyValueStorage } from '../storage/keyValueStorage';
import { isJsonObject, parseJson, readByPrefix } from '../storage/storedJson';
import type { Recording } from '../types/recording';
import { isRecording } from './recordingValidation';

const KEY_PREFIX = 'recording:';
const UNREADABLE_KEY_PREFIX = 'unreadableRecording:';

/**
 * One storage key holds everything about a recording, so that each change is one atomic write.
 * A `saving` entry counts only if its audio file exists. A `deleted` entry stays, so that a file
 * that outlives the deletion, or that the watch delivers again, does not return to the library.
 * `wasDeleted` keeps that fact while a restore is saving the recording again.
 */
type RecordingEntry = SavingEntry | { state: 'saved'; recording: Recording } | { state: 'deleted' };

export type SavingEntry = { state: 'saving'; recording: Recording; wasDeleted?: boolean };

export type StoredEntry = RecordingEntry | { state: 'unreadable'; text: string };

function isEntry(value: unknown): value is RecordingEntry {
  if (!isJsonObject(value)) {
    return false;
  }
  const hasRecording = value.state === 'saving' || value.state === 'saved';
  return hasRecording ? isRecording(value.recording) : value.state === 'deleted';
}

function parseEntry(text: string | null): StoredEntry {
  const value = parseJson(text);
  return isEntry(value) ? value : { state: 'unreadable', text: text ?? '' };
}

/** Returns the entries by recording id. */
export function readEntries(storage: KeyValueStorage): Promise<Map<string, StoredEntry>> {
  return readByPrefix(storage, KEY_PREFIX, parseEntry);
}

export async function hasDeletedEntry(storage: KeyValueStorage, id: string): Promise<boolean> {
  const entry = parseEntry(await storage.getItem(KEY_PREFIX + id));
  return entry.state === 'deleted' || (entry.state === 'saving' && entry.wasDeleted === true);
}

export function writeEntry(
  storage: KeyValueStorage,
  id: string,
  entry: RecordingEntry,
): Promise<void> {
  return storage.setItem(KEY_PREFIX + id, JSON.stringify(entry));
}

/** Returns the key to the state that it had before the `saving` entry was written. */
export function rollBackEntry(
  storage: KeyValueStorage,
  { recording, wasDeleted }: SavingEntry,
): Promise<void> {
  return wasDeleted
    ? writeEntry(storage, recording.id, { state: 'deleted' })
    : storage.removeItem(KEY_PREFIX + recording.id);
}

/** Keeps the text of an unreadable entry, which may hold a note, before the entry is replaced. */
export function archiveUnreadableEntry(
  storage: KeyValueStorage,
  id: string,
  text: string,
): Promise<void> {
  return storage.setItem(UNREADABLE_KEY_PREFIX + id, text);
}
