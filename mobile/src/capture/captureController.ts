import { SILENCE_DB } from '../audio/audioLevels';
import { MAX_RECORDING_SEC } from '../constants/limits';
import type { LocationRanking } from '../location/locationRanking';
import { logError } from '../logging/logError';
import type { RecordingAnalyser } from '../recordings/recordingAnalyser';
import { createEmitter, createStore, type ReadonlyStore, type Unsubscribe } from '../state/store';
import type { Services } from '../types/services';
import type { CaptureProgress } from './audioRecorder';
import type { CaptureReadiness } from './captureReadiness';
import type { MicrophoneLock } from './microphoneLock';
import { saveCapture, type Capture, type SaveDependencies, type SaveOutcome } from './saveCapture';

export const PROGRESS_INTERVAL_MS = 100;
/** A tap this soon after capture started or stopped was aimed at the previous phase. */
const TAP_DEBOUNCE_MS = 400;
const IDLE_PROGRESS: CaptureProgress = { elapsedSec: 0, levelDb: SILENCE_DB };

export type CapturePhase = 'idle' | 'starting' | 'recording' | 'saving';

export type CaptureOutcome = SaveOutcome | { type: 'startFailed' };

export type CaptureController = {
  phase: ReadonlyStore<CapturePhase>;
  /** Apart from `phase`, so that the level meter updates without rendering the screen. */
  progress: ReadonlyStore<CaptureProgress>;
  /** Handles a tap on the record button. Failures arrive as outcomes. */
  toggleCapture: () => Promise<void>;
  /** Does nothing while the microphone is in use. */
  startCapture: () => Promise<void>;
  /** Stops and saves the capture, if one is running. */
  stopCapture: () => Promise<void>;
  subscribeToOutcomes: (listener: (outcome: CaptureOutcome) => void) => Unsubscribe;
};

type Dependencies = SaveDependencies &
  Pick<Services, 'appLifecycle' | 'audioRecorder' | 'classifier' | 'haptics' | 'wakeLock'> & {
    captureReadiness: CaptureReadiness;
    locationRanking: LocationRanking;
    microphoneLock: MicrophoneLock;
    recordingAnalyser: RecordingAnalyser;
  };

export function createCaptureController(dependencies: Dependencies): CaptureController {
  const { appLifecycle, audioRecorder, classifier, haptics, wakeLock } = dependencies;
  const { captureReadiness, locationRanking, microphoneLock, recordingAnalyser } = dependencies;
  const phase = createStore<CapturePhase>('idle');
  const progress = createStore(IDLE_PROGRESS);
  const outcomes = createEmitter<CaptureOutcome>();
  let session: { capture: Capture; stopMonitoring: () => void } | null = null;
  let lastTransitionMs = -Infinity;

  function monitorCapture(capture: Capture): () => void {
    const interval = setInterval(() => {
      progress.setState(capture.activeRecording.readProgress());
      if (progress.getState().elapsedSec >= MAX_RECORDING_SEC) {
        void stopCapture();
      }
    }, PROGRESS_INTERVAL_MS);
    const stopWatchingPosition = locationRanking.watchPosition((position) => {
      capture.position = position;
    });
    const stopWatchingVisibility = appLifecycle.subscribe((visibility) => {
      if (visibility === 'background') {
        void stopCapture();
      }
    });
    wakeLock.acquire().catch(logError);
    return () => {
      clearInterval(interval);
      stopWatchingPosition();
      stopWatchingVisibility();
      wakeLock.release().catch(logError);
    };
  }

  function returnToIdle(): void {
    microphoneLock.release();
    progress.setState(IDLE_PROGRESS);
    phase.setState('idle');
  }

  async function startRecorder(): Promise<void> {
    captureReadiness.refreshReadiness().catch(logError);
    // Loading overlaps the recording, so that analysis can start as soon as the user taps stop.
    classifier.loadModel().catch(logError);
    // Before the recorder starts, because iOS suppresses haptics while it records.
    await haptics.playFeedback('captureStart').catch(logError);
    let wasInterrupted = false;
    const activeRecording = await audioRecorder.startRecording(() => {
      wasInterrupted = true;
      void stopCapture();
    });
    const capture: Capture = { activeRecording, createdAt: new Date().toISOString() };
    session = { capture, stopMonitoring: monitorCapture(capture) };
    lastTransitionMs = performance.now();
    phase.setState('recording');
    if (wasInterrupted || appLifecycle.getVisibility() === 'background') {
      await stopCapture();
    }
  }

  async function startCapture(): Promise<void> {
    if (!microphoneLock.acquire()) {
      return;
    }
    phase.setState('starting');
    try {
      if (await captureReadiness.requestMicrophone()) {
        await startRecorder();
      } else {
        returnToIdle();
      }
    } catch (error) {
      logError(error);
      returnToIdle();
      outcomes.emit({ type: 'startFailed' });
    }
  }

  async function stopCapture(): Promise<void> {
    if (session === null) {
      return;
    }
    const { capture, stopMonitoring } = session;
    session = null;
    stopMonitoring();
    lastTransitionMs = performance.now();
    phase.setState('saving');
    const outcome = await saveCapture(dependencies, capture);
    haptics.playFeedback('captureStop').catch(logError);
    if (outcome.type === 'saved') {
      void recordingAnalyser.analyseRecording(outcome.recordingId);
    }
    returnToIdle();
    outcomes.emit(outcome);
  }

  async function toggleCapture(): Promise<void> {
    if (performance.now() - lastTransitionMs >= TAP_DEBOUNCE_MS) {
      await (session === null ? startCapture() : stopCapture());
    }
  }

  return {
    phase,
    progress,
    toggleCapture,
    startCapture,
    stopCapture,
    subscribeToOutcomes: outcomes.subscribe,
  };
}
