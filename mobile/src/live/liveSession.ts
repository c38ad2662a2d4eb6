import { getDurationSec } from '../analysis/windows';
import type { PcmAudio } from '../audio/audioDecoder';
import { measureLevelDb, SILENCE_DB } from '../audio/audioLevels';
import type { CaptureProgress } from '../capture/audioRecorder';
import type { CaptureReadiness } from '../capture/captureReadiness';
import type { MicrophoneLock } from '../capture/microphoneLock';
import type { LocationRanking } from '../location/locationRanking';
import { logError } from '../logging/logError';
import { createSerialQueue } from '../state/serialQueue';
import { createStore, type ReadonlyStore } from '../state/store';
import type { Coordinates } from '../types/recording';
import type { Services } from '../types/services';
import { createClipScheduler, type LiveClip } from './clipScheduler';
import { createClipAnalyser, detectSpecies } from './detectSpecies';
import { createLiveBirdList, type BirdListDependencies, type LiveBirdList } from './liveBirdList';

export type StopReason = 'paused' | 'background' | 'interrupted' | 'startFailed' | 'analysisFailed';

export type LivePhase = 'starting' | 'listening' | StopReason;

/** No function rejects: a failure becomes the phase. */
export type LiveSession = {
  phase: ReadonlyStore<LivePhase>;
  /** `elapsedSec` is the total time listened. */
  progress: ReadonlyStore<CaptureProgress>;
  birdList: LiveBirdList;
  startListening: () => Promise<void>;
  /** Releases the microphone and keeps the list. */
  pauseListening: () => Promise<void>;
  /** Releases the microphone and deletes the clips that were not saved. */
  closeSession: () => Promise<void>;
};

type Dependencies = BirdListDependencies &
  Pick<Services, 'appLifecycle' | 'audioStream' | 'classifier' | 'wakeLock'> & {
    captureReadiness: CaptureReadiness;
    locationRanking: LocationRanking;
    microphoneLock: MicrophoneLock;
  };

export function isStopped(phase: LivePhase): phase is StopReason {
  return phase !== 'starting' && phase !== 'listening';
}

export function createLiveSession(dependencies: Dependencies): LiveSession {
  const { appLifecycle, audioStream, classifier, wakeLock } = dependencies;
  const { captureReadiness, locationRanking, microphoneLock } = dependencies;
  const phase = createStore<LivePhase>('starting');
  const progress = createStore<CaptureProgress>({ elapsedSec: 0, levelDb: SILENCE_DB });
  const birdList = createLiveBirdList(dependencies);
  // A stop that is requested during a start takes effect after it.
  const runSerially = createSerialQueue();
  /** Undoes, in reverse order, what the current start has acquired. */
  const cleanups: (() => void | Promise<void>)[] = [];

  async function releaseResources(reason: StopReason): Promise<void> {
    if (cleanups.length === 0) {
      return;
    }
    for (const cleanup of cleanups.splice(0).reverse()) {
      await Promise.resolve().then(cleanup).catch(logError);
    }
    birdList.clearHighlights();
    phase.setState(reason);
  }

  function stopListening(reason: StopReason): Promise<void> {
    return runSerially(() => releaseResources(reason));
  }

  function publishProgress(buffer: PcmAudio): void {
    progress.setState({
      elapsedSec: progress.getState().elapsedSec + getDurationSec(buffer),
      levelDb: measureLevelDb(buffer.samples),
    });
  }

  /** Returns the listener for the stream's buffers. A stop does not wait for a running analysis. */
  function startAnalysis(): (buffer: PcmAudio) => void {
    const analyseClip = createClipAnalyser(classifier);
    let position: Coordinates | undefined;
    let isActive = true;
    cleanups.push(
      locationRanking.watchPosition((nextPosition) => {
        position = nextPosition;
      }),
      () => {
        isActive = false;
      },
    );

    async function processClip(clip: LiveClip): Promise<void> {
      try {
        const output = await analyseClip(clip);
        const month = new Date(clip.createdAt).getMonth() + 1;
        const isSpeciesAbsent = await locationRanking.createAbsencePredicate(month, position);
        if (isActive) {
          await birdList.addDetections(detectSpecies(output, isSpeciesAbsent), clip, position);
        }
      } catch (error) {
        logError(error);
        if (isActive) {
          await stopListening('analysisFailed');
        }
      }
    }
    return createClipScheduler(processClip);
  }

  async function openStream(): Promise<void> {
    if (!(await captureReadiness.requestMicrophone())) {
      return releaseResources('paused');
    }
    captureReadiness.refreshReadiness().catch(logError);
    // Loading overlaps the first window.
    classifier.loadModel().catch(logError);
    const analyseBuffer = startAnalysis();
    const stream = await audioStream.startStream(
      (buffer) => {
        publishProgress(buffer);
        analyseBuffer(buffer);
      },
      () => void stopListening('interrupted'),
    );
    const stopWatchingVisibility = appLifecycle.subscribe((visibility) => {
      if (visibility === 'background') {
        void stopListening('background');
      }
    });
    wakeLock.acquire().catch(logError);
    cleanups.push(wakeLock.release, stopWatchingVisibility, stream.stop);
    phase.setState('listening');
    if (appLifecycle.getVisibility() === 'background') {
      await releaseResources('background');
    }
  }

  async function acquireResources(): Promise<void> {
    if (phase.getState() === 'listening') {
      return;
    }
    if (!microphoneLock.acquire()) {
      phase.setState('startFailed');
      return;
    }
    cleanups.push(microphoneLock.release);
    phase.setState('starting');
    try {
      await openStream();
    } catch (error) {
      logError(error);
      await releaseResources('startFailed');
    }
  }

  return {
    phase,
    progress,
    birdList,
    startListening: () => runSerially(acquireResources),
    pauseListening: () => stopListening('paused'),
    async closeSession() {
      await stopListening('paused');
      await birdList.discardBirds();
    },
  };
}
