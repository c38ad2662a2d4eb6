import { backupText } from '../i18n/backupText';
import { logError } from '../logging/logError';
import type { AppRuntime } from '../runtime/appRuntime';
import type { ReportProgress } from './backupTask';
import { createBackup } from './createBackup';
import { exportCsv } from './exportCsv';
import { restoreBackup } from './restoreBackup';

export type BackupActionName = keyof typeof backupText.tasks;

/** Resolves to a message for the user, or to null when there is nothing to report. */
type BackupAction = (runtime: AppRuntime, reportProgress: ReportProgress) => Promise<string | null>;

const shareBackup: BackupAction = async (runtime, reportProgress) => {
  const { fileUri, recordingCount, missingCount } = await createBackup(runtime, reportProgress);
  await runtime.shareSheet.shareFile({ fileUri, mimeType: 'application/zip' });
  return backupText.formatBackupResult(recordingCount, missingCount);
};

const restorePickedFile: BackupAction = async (runtime, reportProgress) => {
  const file = await runtime.filePicker.pickFile('backup');
  if (file === null) {
    return null;
  }
  try {
    const { addedCount, existingCount } = await restoreBackup(runtime, file, reportProgress);
    return backupText.formatRestoreResult(addedCount, existingCount);
  } finally {
    // A restore that fails or is cancelled keeps the recordings that it has added.
    void runtime.recordingAnalyser.analyseUnfinishedRecordings();
    await runtime.fileStorage.deleteFile(file.fileUri).catch(logError);
  }
};

const shareCsv: BackupAction = async (runtime, reportProgress) => {
  const fileUri = await exportCsv(runtime, reportProgress);
  await runtime.shareSheet.shareFile({ fileUri, mimeType: 'text/csv' });
  return null;
};

export const BACKUP_ACTIONS: Record<BackupActionName, BackupAction> = {
  backup: shareBackup,
  restore: restorePickedFile,
  csv: shareCsv,
};
