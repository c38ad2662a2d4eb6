import type { PcmAudio } from '../audio/audioDecoder';
import type { TimeRange } from '../types/recording';

export const WINDOW_SEC = 3;
export const WINDOW_HOP_SEC = 1.5;

/** A longer remainder after the last whole window gets a window aligned to the end. */
const MAX_UNCOVERED_SEC = 0.25;

/** Returns the analysis windows in order. Audio shorter than `windowSec` is one short window. */
export function splitIntoWindows(durationSec: number, windowSec: number = WINDOW_SEC): TimeRange[] {
  if (durationSec <= windowSec) {
    return durationSec > 0 ? [{ startSec: 0, endSec: durationSec }] : [];
  }
  const windows: TimeRange[] = [];
  for (let startSec = 0; startSec + windowSec <= durationSec; startSec += WINDOW_HOP_SEC) {
    windows.push({ startSec, endSec: startSec + windowSec });
  }
  if (durationSec - windows[windows.length - 1].endSec > MAX_UNCOVERED_SEC) {
    windows.push({ startSec: durationSec - windowSec, endSec: durationSec });
  }
  return windows;
}

export function getDurationSec({ samples, sampleRateHz }: PcmAudio): number {
  return samples.length / sampleRateHz;
}
