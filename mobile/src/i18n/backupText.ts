import type { BackupFailure } from '../backup/backupTask';
import { formatCount } from './format';

export const backupText = {
  tasks: {
    backup: {
      title: 'Back up',
      detail: 'One file with every recording, note and location.',
      running: 'Making your backup…',
    },
    restore: {
      title: 'Restore a backup',
      detail: 'Adds its recordings to the ones you have.',
      running: 'Restoring…',
    },
    csv: {
      title: 'Export for a spreadsheet',
      detail: 'A CSV list of your recordings, with notes and locations.',
      running: 'Making your list…',
    },
  },
  formatBackupResult: (recordingCount: number, missingCount: number): string =>
    `The backup holds ${formatCount(recordingCount, 'recording')}. Keep it somewhere other than this phone.` +
    (missingCount > 0 ? ` We left out ${missingCount} whose sound file is missing.` : ''),
  formatRestoreResult: (addedCount: number, existingCount: number): string =>
    `Added ${formatCount(addedCount, 'recording')}.` +
    (existingCount > 0 ? ` You already had ${existingCount}.` : ''),
  failures: {
    cancelled: 'Stopped before it finished. You can run it again at any time.',
    notBackup: "That file isn't a Yardsong backup. Your library is unchanged.",
    damaged: 'That backup is damaged or incomplete. Your library is unchanged.',
    unsafePath: 'That file holds unsafe file names. Your library is unchanged.',
    newerVersion: 'That backup is from a newer version of Yardsong. Update the app to restore it.',
    tooLarge: 'A backup holds up to 4 GB and 60,000 recordings. Delete some and try again.',
    insufficientSpace: "There isn't enough free space on this phone.",
  } satisfies Record<BackupFailure, string>,
  unexpectedFailure: "That didn't finish. Check your free space and try again.",
};
