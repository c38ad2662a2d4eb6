import { YardsongAudio } from '../../modules/yardsong-audio';
import type { Unsubscribe } from '../state/store';
import { createDeviceAppLifecycle } from './deviceAppLifecycle';

export const POLL_INTERVAL_MS = 100;
/** A route change can silence a capture briefly. */
const MIN_SILENCED_POLL_COUNT = 3;

/**
 * Calls `onStopped` once, when `hasStopped` returns true or the app enters the background.
 * expo-audio pauses without an event and later resumes by itself, so its state must be polled.
 */
export function watchForStop(hasStopped: () => boolean, onStopped: () => void): Unsubscribe {
  const interval = setInterval(() => reportStopIf(hasStopped()), POLL_INTERVAL_MS);
  // Timers do not run in the background.
  const unsubscribe = createDeviceAppLifecycle().subscribe((visibility) =>
    reportStopIf(visibility === 'background'),
  );

  function stopWatching(): void {
    clearInterval(interval);
    unsubscribe();
  }

  function reportStopIf(isStopped: boolean): void {
    if (isStopped) {
      stopWatching();
      onStopped();
    }
  }

  return stopWatching;
}

/**
 * Call before capture starts. Polling the result tells whether Android has given the microphone to
 * a call or another app. Android does not name a session's owner, so earlier sessions are ignored.
 */
export function createSilencingCheck(): () => boolean {
  const earlierIds = YardsongAudio.getCaptureSessions().map(({ id }) => id);
  let silencedPollCount = 0;
  return () => {
    const hasSilencedSession = YardsongAudio.getCaptureSessions().some(
      ({ id, isSilenced }) => isSilenced && !earlierIds.includes(id),
    );
    silencedPollCount = hasSilencedSession ? silencedPollCount + 1 : 0;
    return silencedPollCount >= MIN_SILENCED_POLL_COUNT;
  };
}
