import { getDurationSec } from '../analysis/windows';
import { writeWavFile, type WavFileServices } from '../audio/writeWavFile';
import { MAX_NOTE_LENGTH, MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '../constants/limits';
import { importText } from '../i18n/importText';
import type { LocationRanking } from '../location/locationRanking';
import { logError } from '../logging/logError';
import { createPendingRecording } from '../recordings/pendingRecording';
import type { RecordingRepository } from '../recordings/recordingRepository';
import type { TimeRange } from '../types/recording';
import type { Services } from '../types/services';
import { findBestExcerpt, scanFile, type ScanOptions } from './findBestExcerpt';
import { ImportError, throwDamagedError } from './importError';
import type { ImportFile } from './openImportFile';

/** A container's duration includes the encoder's padding, which the decoder removes. */
const MAX_PADDING_SEC = 0.3;

export type ImportDependencies = WavFileServices &
  Pick<Services, 'audioDecoder' | 'classifier'> & {
    locationRanking: LocationRanking;
    recordingRepository: RecordingRepository;
  };

type ImportOptions = ScanOptions & { recordedAt: Date };

export function isLongFile({ durationSec }: ImportFile): boolean {
  return durationSec > MAX_RECORDING_SEC + MAX_PADDING_SEC;
}

async function selectTimeRange(
  dependencies: ImportDependencies,
  file: ImportFile,
  options: ImportOptions,
): Promise<TimeRange> {
  if (!isLongFile(file)) {
    return { startSec: 0, endSec: MAX_RECORDING_SEC };
  }
  const month = options.recordedAt.getMonth() + 1;
  const isSpeciesAbsent = await dependencies.locationRanking.createAbsencePredicate(month);
  return findBestExcerpt(await scanFile(dependencies, file, options), isSpeciesAbsent);
}

/** Adds `file`, or its best 30 s, as a pending recording. Returns its id, or null when aborted. */
export async function importRecording(
  dependencies: ImportDependencies,
  file: ImportFile,
  options: ImportOptions,
): Promise<string | null> {
  const { audioDecoder, createUuid, fileStorage, recordingRepository } = dependencies;
  const timeRange = await selectTimeRange(dependencies, file, options);
  if (options.signal.aborted) {
    return null;
  }
  const audio = await audioDecoder
    .decodeAudioFile(file.fileUri, timeRange)
    .catch(throwDamagedError);
  const durationSec = getDurationSec(audio);
  if (durationSec < MIN_RECORDING_SEC - MAX_PADDING_SEC) {
    throw new ImportError('damaged');
  }
  const recording = createPendingRecording({
    id: createUuid(),
    source: 'import',
    format: 'wav',
    createdAt: options.recordedAt.toISOString(),
    durationSec,
  });
  const note = importText.formatNote(file.name, timeRange.startSec).slice(0, MAX_NOTE_LENGTH);
  const wavUri = await writeWavFile(dependencies, audio);
  try {
    if (options.signal.aborted) {
      return null;
    }
    await recordingRepository.addRecording({ ...recording, note }, wavUri);
    return recording.id;
  } finally {
    await fileStorage.deleteFile(wavUri).catch(logError);
  }
}
