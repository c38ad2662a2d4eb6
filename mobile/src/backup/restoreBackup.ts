import { logError } from '../logging/logError';
import { splitIntoBatches } from '../storage/splitIntoBatches';
import type { PickedFile } from '../types/device';
import { openBackupArchive, type BackupArchive } from './backupArchive';
import { checkAvailableSpace, type ReportProgress } from './backupTask';
import type { BackupDependencies } from './createBackup';

/** Screens respond to a notification with work that grows with the library. */
const RECORDINGS_PER_NOTIFICATION = 250;

type RestoreResult = { addedCount: number; existingCount: number };

async function mergeArchive(
  { contributionRepository, fileStorage, recordingRepository }: BackupDependencies,
  archive: BackupArchive,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  await recordingRepository.loadRecordings();
  const recordsById = new Map(archive.records.map((record) => [record.recording.id, record]));
  const newRecords = [...recordsById.values()].filter(
    ({ recording }) => !recordingRepository.getRecording(recording.id),
  );
  const requiredBytes = newRecords.reduce(
    (total, { recording }) => total + archive.getSizeBytes(recording.filePath),
    0,
  );
  checkAvailableSpace(await fileStorage.getAvailableBytes(), requiredBytes);

  const stagedUris: string[] = [];
  const stepCount = 2 * newRecords.length;

  async function addStagedRecords(indexes: number[]): Promise<void> {
    for (const index of indexes) {
      reportProgress((newRecords.length + index) / stepCount);
      const { recording, contribution } = newRecords[index];
      // The contribution goes first, because a later restore skips a recording that exists.
      if (contribution) {
        await contributionRepository.addContribution(contribution);
      }
      await recordingRepository.addRecording(recording, stagedUris[index]);
    }
  }

  try {
    // Every file is extracted and verified before the library changes.
    for (const [index, { recording }] of newRecords.entries()) {
      reportProgress(index / stepCount);
      stagedUris.push(fileStorage.getTemporaryUri(`restore-${recording.id}`));
      await fileStorage.writeFile(stagedUris[index], await archive.readEntry(recording.filePath));
    }
    for (const indexes of splitIntoBatches([...newRecords.keys()], RECORDINGS_PER_NOTIFICATION)) {
      await recordingRepository.batchNotifications(() => addStagedRecords(indexes));
    }
  } catch (error) {
    for (const stagedUri of stagedUris) {
      await fileStorage.deleteFile(stagedUri).catch(logError);
    }
    throw error;
  }
  return { addedCount: newRecords.length, existingCount: recordsById.size - newRecords.length };
}

/** Adds the recordings whose ids the library lacks. After an interruption, a second run finishes. */
export async function restoreBackup(
  dependencies: BackupDependencies,
  { fileUri, sizeBytes }: Omit<PickedFile, 'name'>,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const reader = await dependencies.fileStorage.openReader(fileUri);
  try {
    const archive = await openBackupArchive(reader, sizeBytes);
    return await mergeArchive(dependencies, archive, reportProgress);
  } finally {
    await reader.close();
  }
}
