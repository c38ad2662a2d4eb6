import type { ActiveRecording, AudioRecorder } from '../../../mobile/src/capture/audioRecorder';
import { MAX_RECORDING_SEC } from '../../../mobile/src/constants/limits';
import { logError } from '../../../mobile/src/logging/logError';
import { createSerialQueue } from '../../../mobile/src/state/serialQueue';
import { createStore, type ReadonlyStore } from '../../../mobile/src/state/store';
import type { PhoneConnection } from './phoneConnection';

const TIMER_INTERVAL_MS = 100;

export type WatchNotice = 'saved' | 'tooShort' | 'failed';

/** `elapsedSec` is absent while idle. */
type CaptureState = { elapsedSec?: number; notice?: WatchNotice };

type Capture = {
  activeRecording: ActiveRecording;
  recordedAtMs: number;
  timer: ReturnType<typeof setInterval>;
};

/** Neither function rejects. */
export type WatchRecorder = ReadonlyStore<CaptureState> & {
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
};

export function createWatchRecorder(
  audioRecorder: AudioRecorder,
  { outbox, sendDueFiles }: PhoneConnection,
): WatchRecorder {
  const store = createStore<CaptureState>({});
  const runSerially = createSerialQueue();
  let capture: Capture | null = null;

  function runTask(task: () => Promise<void>): Promise<void> {
    return runSerially(task).catch((error: unknown) => {
      logError(error);
      store.setState({ notice: 'failed' });
    });
  }

  function updateTimer(activeRecording: ActiveRecording): void {
    const { elapsedSec } = activeRecording.readProgress();
    store.setState({ elapsedSec });
    if (elapsedSec >= MAX_RECORDING_SEC) {
      void runTask(stopCapture);
    }
  }

  async function startCapture(): Promise<void> {
    if (capture || (await outbox.isFull())) {
      return;
    }
    const activeRecording = await audioRecorder.startRecording(() => void runTask(stopCapture));
    const timer = setInterval(() => updateTimer(activeRecording), TIMER_INTERVAL_MS);
    capture = { activeRecording, recordedAtMs: Date.now(), timer };
    store.setState({ elapsedSec: 0 });
  }

  async function stopCapture(): Promise<void> {
    if (!capture) {
      return;
    }
    const { activeRecording, recordedAtMs, timer } = capture;
    capture = null;
    clearInterval(timer);
    const durationMs = Math.round(activeRecording.readProgress().elapsedSec * 1000);
    const metadata = { id: crypto.randomUUID(), recordedAtMs, durationMs };
    const outcome = await outbox.addRecording(await activeRecording.stop(), metadata);
    store.setState({ notice: outcome === 'empty' ? 'failed' : outcome });
    await sendDueFiles();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    startRecording: () => runTask(startCapture),
    stopRecording: () => runTask(stopCapture),
  };
}
