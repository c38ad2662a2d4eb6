import { getAudioFormat } from '../audio/audioFormat';
import { MIN_RECORDING_SEC } from '../constants/limits';
import { logError } from '../logging/logError';
import type { Recording } from '../types/recording';
import type { Services } from '../types/services';
import { createPendingRecording } from './pendingRecording';
import {
  archiveUnreadableEntry,
  readEntries,
  rollBackEntry,
  writeEntry,
  type StoredEntry,
} from './recordingEntries';
import { parseFilePath, RECORDINGS_DIRECTORY } from './recordingFiles';

export type LibraryServices = Pick<Services, 'audioDecoder' | 'fileStorage' | 'keyValueStorage'>;

/** Finishes the deletion of a file that has no record, or else gives the file a new record. */
async function reconcileOrphanedFile(
  { audioDecoder, fileStorage, keyValueStorage }: LibraryServices,
  filePath: string,
  entries: Map<string, StoredEntry>,
): Promise<Recording | null> {
  const identity = parseFilePath(filePath);
  if (identity === null) {
    return null;
  }
  const fileUri = fileStorage.getDocumentUri(filePath);
  const entry = entries.get(identity.id);
  if (entry?.state === 'deleted') {
    await fileStorage.deleteFile(fileUri);
    return null;
  }
  if (entry?.state === 'unreadable') {
    await archiveUnreadableEntry(keyValueStorage, identity.id, entry.text);
  }
  const fileInfo = await fileStorage.getFileInfo(fileUri);
  // A corrupt file is listed too: its analysis fails, and the user decides whether to delete it.
  const audioInfo = await audioDecoder.readAudioInfo(fileUri).catch(logError);
  const recording = createPendingRecording({
    ...identity,
    createdAt: new Date(fileInfo?.modifiedAtMs ?? Date.now()).toISOString(),
    durationSec: audioInfo?.durationSec ?? MIN_RECORDING_SEC,
    format: getAudioFormat(filePath),
  });
  await writeEntry(keyValueStorage, recording.id, { state: 'saved', recording });
  return recording;
}

/**
 * Reads every recording and repairs what an ended process left behind. A failed read rejects.
 * A failed repair is logged and tried again at the next launch.
 */
export async function readLibrary(services: LibraryServices): Promise<Recording[]> {
  const { fileStorage, keyValueStorage } = services;
  const entries = await readEntries(keyValueStorage);
  const fileNames = await fileStorage.listFileNames(
    fileStorage.getDocumentUri(RECORDINGS_DIRECTORY),
  );
  const orphanedPaths = new Set(fileNames.map((name) => `${RECORDINGS_DIRECTORY}/${name}`));

  const recordings: Recording[] = [];
  for (const entry of entries.values()) {
    if (entry.state === 'saved' || entry.state === 'saving') {
      const hasFile = orphanedPaths.delete(entry.recording.filePath);
      if (entry.state === 'saved' || hasFile) {
        recordings.push(entry.recording);
      } else {
        await rollBackEntry(keyValueStorage, entry).catch(logError);
      }
    }
  }
  for (const filePath of orphanedPaths) {
    const recording = await reconcileOrphanedFile(services, filePath, entries).catch(logError);
    if (recording) {
      recordings.push(recording);
    }
  }
  return recordings;
}
