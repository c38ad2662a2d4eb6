import type { ClassifierOutput } from '../analysis/classifier';
import { rankMatches } from '../analysis/rankMatches';
import { getDurationSec, WINDOW_HOP_SEC, WINDOW_SEC } from '../analysis/windows';
import { MAX_RECORDING_SEC } from '../constants/limits';
import type { TimeRange } from '../types/recording';
import type { Services } from '../types/services';
import { ImportError, throwDamagedError } from './importError';
import type { ImportFile } from './openImportFile';

/** Ten windows are decoded at a time: 6 MB at 96 kHz. */
const RANGE_HOP_SEC = 10 * WINDOW_HOP_SEC;
/** Ranges overlap as windows do, so that every window lies within one range. */
const RANGE_OVERLAP_SEC = WINDOW_SEC - WINDOW_HOP_SEC;

type ScanServices = Pick<Services, 'audioDecoder' | 'classifier'>;

export type ScanOptions = {
  signal: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress: (fraction: number) => void;
};

/** Analyses the file range by range, until it ends or `signal` aborts. */
export async function scanFile(
  { audioDecoder, classifier }: ScanServices,
  { fileUri, durationSec }: ImportFile,
  { signal, onProgress }: ScanOptions,
): Promise<ClassifierOutput> {
  let scanOutput: ClassifierOutput | undefined;
  for (let startSec = 0; startSec + RANGE_OVERLAP_SEC < durationSec; startSec += RANGE_HOP_SEC) {
    const endSec = Math.min(startSec + RANGE_HOP_SEC + RANGE_OVERLAP_SEC, durationSec);
    const audio = await audioDecoder
      .decodeAudioFile(fileUri, { startSec, endSec })
      .catch(throwDamagedError);
    // The header of a truncated file, or of an MP3 without an index, overstates the duration.
    if (getDurationSec(audio) <= RANGE_OVERLAP_SEC) {
      break;
    }
    const output = await classifier.analyseAudio(audio);
    const windows = output.windows.map((window) => ({
      ...window,
      startSec: startSec + window.startSec,
      endSec: startSec + window.endSec,
    }));
    scanOutput = { ...output, windows: [...(scanOutput?.windows ?? []), ...windows] };
    if (signal.aborted) {
      break;
    }
    onProgress(endSec / durationSec);
  }
  if (!scanOutput) {
    throw new ImportError('damaged');
  }
  return scanOutput;
}

/** Centres the excerpt on the first match's best window, or without a match on the loudest window. */
export function findBestExcerpt(
  output: ClassifierOutput,
  isSpeciesAbsent?: (speciesId: string) => boolean,
): TimeRange {
  const { windows } = output;
  const loudestWindow = windows.reduce((loudest, window) =>
    window.rmsLevel > loudest.rmsLevel ? window : loudest,
  );
  const bestStartSec =
    rankMatches(output, isSpeciesAbsent)[0]?.bestStartSec ?? loudestWindow.startSec;
  const centredStartSec = bestStartSec - (MAX_RECORDING_SEC - WINDOW_SEC) / 2;
  const lastStartSec = windows[windows.length - 1].endSec - MAX_RECORDING_SEC;
  const startSec = Math.max(0, Math.min(centredStartSec, lastStartSec));
  return { startSec, endSec: startSec + MAX_RECORDING_SEC };
}
