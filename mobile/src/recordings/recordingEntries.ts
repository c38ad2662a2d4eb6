import { z } from 'zod';

import type { KeyValueStorage } from '../storage/keyValueStorage';
import { parseJson, readByPrefix } from '../storage/storedJson';
import { recordingSchema } from './recordingSchema';

const KEY_PREFIX = 'recording:';
const UNREADABLE_KEY_PREFIX = 'unreadableRecording:';

/**
 * One storage key holds everything about a recording, so that each change is one atomic write.
 * A `saving` entry counts only if its audio file exists. A `deleted` entry stays, so that a file
 * that outlives the deletion, or that the watch delivers again, does not return to the library.
 */
const entrySchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['saving', 'saved']), recording: recordingSchema }),
  z.object({ state: z.literal('deleted') }),
]);

type RecordingEntry = z.infer<typeof entrySchema>;

export type StoredEntry = RecordingEntry | { state: 'unreadable'; text: string };

function parseEntry(text: string | null): StoredEntry {
  return entrySchema.safeParse(parseJson(text)).data ?? { state: 'unreadable', text: text ?? '' };
}

/** Returns the entries by recording id. */
export function readEntries(storage: KeyValueStorage): Promise<Map<string, StoredEntry>> {
  return readByPrefix(storage, KEY_PREFIX, parseEntry);
}

export async function hasDeletedEntry(storage: KeyValueStorage, id: string): Promise<boolean> {
  return parseEntry(await storage.getItem(KEY_PREFIX + id)).state === 'deleted';
}

export function writeEntry(
  storage: KeyValueStorage,
  id: string,
  entry: RecordingEntry,
): Promise<void> {
  return storage.setItem(KEY_PREFIX + id, JSON.stringify(entry));
}

export function removeEntry(storage: KeyValueStorage, id: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + id);
}

/** Keeps the text of an unreadable entry, which may hold a note, before the entry is replaced. */
export function archiveUnreadableEntry(
  storage: KeyValueStorage,
  id: string,
  text: string,
): Promise<void> {
  return storage.setItem(UNREADABLE_KEY_PREFIX + id, text);
}
