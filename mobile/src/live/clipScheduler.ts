import { WINDOW_HOP_SEC, WINDOW_SEC } from '../analysis/windows';
import type { PcmAudio } from '../audio/audioDecoder';
import type { TimeRange } from '../types/recording';
import { createAudioHistory } from './audioHistory';

/** Five windows: a whole song, and the three windows that a score averages. */
const CLIP_SEC = 9;

/** The newest window of the stream and the audio before it, from 3 s to `CLIP_SEC` in all. */
export type LiveClip = TimeRange & { audio: PcmAudio; createdAt: string };

/**
 * Returns a buffer listener that calls `processClip` whenever a window completes, one call at a
 * time. Of the windows that complete during a call, all but the newest are skipped.
 * `processClip` must not reject.
 */
export function createClipScheduler(
  processClip: (clip: LiveClip) => Promise<void>,
): (buffer: PcmAudio) => void {
  const history = createAudioHistory(CLIP_SEC + WINDOW_HOP_SEC);
  let isProcessing = false;
  let processedEndSec = 0;

  return (buffer) => {
    history.appendBuffer(buffer);
    const heldRange = history.getTimeRange();
    const endSec = Math.floor(heldRange.endSec / WINDOW_HOP_SEC) * WINDOW_HOP_SEC;
    const firstStartSec = Math.ceil(heldRange.startSec / WINDOW_HOP_SEC) * WINDOW_HOP_SEC;
    const startSec = Math.max(firstStartSec, endSec - CLIP_SEC);
    if (isProcessing || endSec === processedEndSec || endSec - startSec < WINDOW_SEC) {
      return;
    }
    isProcessing = true;
    processedEndSec = endSec;
    const audio = history.readAudio({ startSec, endSec });
    const createdAt = new Date(Date.now() - (heldRange.endSec - startSec) * 1000).toISOString();
    void processClip({ startSec, endSec, audio, createdAt }).finally(() => {
      isProcessing = false;
    });
  };
}
