import { strToU8 } from 'fflate';

import type { ContributionRepository } from '../contributions/contributionRepository';
import type { RecordingRepository } from '../recordings/recordingRepository';
import { splitIntoBatches } from '../storage/splitIntoBatches';
import type { Services } from '../types/services';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  getPartPath,
  MANIFEST_PATH,
  MAX_BACKUP_AUDIO_BYTES,
  MAX_BACKUP_RECORDING_COUNT,
  RECORDS_PER_PART,
  type BackupManifest,
  type BackupRecord,
} from './backupFormat';
import { BackupError, checkAvailableSpace, type ReportProgress } from './backupTask';
import { writeExportFile } from './exportFile';
import { createZipWriter, type ZipWriter } from './zipWriter';

export type BackupDependencies = Pick<Services, 'fileStorage'> & {
  contributionRepository: ContributionRepository;
  recordingRepository: RecordingRepository;
};

type BackupResult = {
  fileUri: string;
  recordingCount: number;
  /** Recordings that were left out because their audio file is missing. */
  missingCount: number;
};

async function writeRecords(zipWriter: ZipWriter, records: BackupRecord[]): Promise<void> {
  for (const [partIndex, part] of splitIntoBatches(records, RECORDS_PER_PART).entries()) {
    await zipWriter.addEntry(getPartPath(partIndex), strToU8(JSON.stringify(part)));
  }
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    recordingCount: records.length,
  };
  await zipWriter.addEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));
}

export async function createBackup(
  { contributionRepository, fileStorage, recordingRepository }: BackupDependencies,
  reportProgress: ReportProgress,
): Promise<BackupResult> {
  await recordingRepository.loadRecordings();
  await contributionRepository.loadContributions();
  const { recordings } = recordingRepository.getState();
  const audioBytes = await recordingRepository.getUsedBytes();
  if (audioBytes > MAX_BACKUP_AUDIO_BYTES || recordings.length > MAX_BACKUP_RECORDING_COUNT) {
    throw new BackupError('tooLarge', `${recordings.length} recordings hold ${audioBytes} bytes`);
  }
  checkAvailableSpace(await fileStorage.getAvailableBytes(), audioBytes);

  const sentContributions = new Map(
    contributionRepository
      .getState()
      .contributions.filter(({ state }) => state === 'sent')
      .map((contribution) => [contribution.recordingId, contribution]),
  );
  const records: BackupRecord[] = [];
  const fileUri = await writeExportFile(fileStorage, 'backup.zip', async (fileWriter) => {
    const zipWriter = createZipWriter(fileWriter);
    for (const [index, recording] of recordings.entries()) {
      reportProgress(index / recordings.length);
      const audioUri = recordingRepository.getAudioUri(recording);
      if (await fileStorage.getFileInfo(audioUri)) {
        await zipWriter.addEntry(recording.filePath, await fileStorage.readFile(audioUri));
        records.push({ recording, contribution: sentContributions.get(recording.id) });
      }
    }
    await writeRecords(zipWriter, records);
    await zipWriter.finishArchive();
  });
  return {
    fileUri,
    recordingCount: records.length,
    missingCount: recordings.length - records.length,
  };
}
