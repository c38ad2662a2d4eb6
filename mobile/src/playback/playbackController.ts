import type { MicrophoneLock } from '../capture/microphoneLock';
import { logError } from '../logging/logError';
import type { SettingsStore } from '../settings/settingsStore';
import { createEmitter, createStore, type ReadonlyStore, type Unsubscribe } from '../state/store';
import type { Services } from '../types/services';
import type { Sound, SoundEvent } from './audioPlayer';
import { getAllowedVolume } from './birdSafe';
import type { BluetoothDevice, OutputRoute } from './outputRoute';

export type Clip = {
  /** The recording or reference sample that the clip belongs to. */
  trackId: string;
  getFileUri: () => Promise<string>;
  /** Where playback starts within the file. */
  startSec: number;
  /** Where the file starts within the track. Above zero only for an excerpt. */
  offsetSec: number;
};

export type PlaybackState = {
  trackId: string;
  positionSec: number;
  /** True when several clips play in turn. */
  isSequence: boolean;
} | null;

export type PlaybackNotice =
  | { type: 'headphonesRequired' }
  | { type: 'unconfirmedDevice'; device: BluetoothDevice; clips: Clip[] }
  | { type: 'microphoneInUse' }
  | { type: 'failed' };

/** The only user of AudioPlayer, so that every sound follows the Bird-Safe rule. */
export type PlaybackController = ReadonlyStore<PlaybackState> & {
  /** Stops the current sound and plays `clips` in turn. Refusals and failures arrive as notices. */
  playClips: (clips: Clip[]) => Promise<void>;
  stopPlayback: () => void;
  subscribeToNotices: (listener: (notice: PlaybackNotice) => void) => Unsubscribe;
};

type Dependencies = Pick<Services, 'appLifecycle' | 'audioPlayer' | 'outputRouteMonitor'> & {
  microphoneLock: MicrophoneLock;
  settingsStore: SettingsStore;
};

/** One clip, from the start of loading until it stops. */
type Session = {
  clips: Clip[];
  isSequence: boolean;
  subscriptions: Unsubscribe[];
  announcedRoute?: OutputRoute;
  output?: { sound: Sound; volume: number };
};

export function createPlaybackController(dependencies: Dependencies): PlaybackController {
  const { appLifecycle, audioPlayer, microphoneLock, outputRouteMonitor, settingsStore } =
    dependencies;
  const store = createStore<PlaybackState>(null);
  const notices = createEmitter<PlaybackNotice>();
  let currentSession: Session | null = null;

  function stopPlayback(): void {
    const session = currentSession;
    currentSession = null;
    session?.output?.sound.release();
    session?.subscriptions.forEach((unsubscribe) => unsubscribe());
    store.setState(null);
  }

  function stopWithNotice(notice: PlaybackNotice): void {
    stopPlayback();
    notices.emit(notice);
  }

  /** Android announces a removed headset before it reports the new route, so both must allow it. */
  function readAllowedVolume({ announcedRoute }: Session): number {
    const route = outputRouteMonitor.getOutputRoute();
    const settings = settingsStore.getState();
    return Math.min(
      getAllowedVolume(route, settings),
      getAllowedVolume(announcedRoute ?? route, settings),
    );
  }

  function enforceVolumeLimit(session: Session): void {
    if (session.output && session.output.volume > readAllowedVolume(session)) {
      stopPlayback();
    }
  }

  function monitorSession(session: Session): Unsubscribe[] {
    return [
      outputRouteMonitor.subscribe((route) => {
        session.announcedRoute = route;
        enforceVolumeLimit(session);
      }),
      settingsStore.subscribe(() => enforceVolumeLimit(session)),
      microphoneLock.subscribe(stopPlayback),
      appLifecycle.subscribe((visibility) => {
        if (visibility === 'background') {
          stopPlayback();
        }
      }),
    ];
  }

  function publishPosition({ clips: [clip], isSequence }: Session, filePositionSec: number): void {
    const positionSec = clip.offsetSec + filePositionSec;
    store.setState({ trackId: clip.trackId, positionSec, isSequence });
  }

  function handleSoundEvent(session: Session, event: SoundEvent): void {
    if (session !== currentSession) {
      return;
    }
    if (event.type === 'progress') {
      publishPosition(session, event.positionSec);
    } else if (event.type === 'finished' && session.clips.length > 1) {
      void startSession(session.clips.slice(1), session.isSequence);
    } else if (event.type === 'failed') {
      logError(event.error);
      stopWithNotice({ type: 'failed' });
    } else {
      stopPlayback();
    }
  }

  /** Reads the route only now, because loading changes the audio session and with it the route. */
  function playIfAllowed(session: Session, sound: Sound): void {
    const volume = readAllowedVolume(session);
    session.output = { sound, volume };
    if (volume > 0) {
      sound.play(volume);
      return;
    }
    const route = session.announcedRoute ?? outputRouteMonitor.getOutputRoute();
    stopWithNotice(
      route.kind === 'bluetooth'
        ? { type: 'unconfirmedDevice', device: route.device, clips: session.clips }
        : { type: 'headphonesRequired' },
    );
  }

  async function startSession(clips: Clip[], isSequence: boolean): Promise<void> {
    stopPlayback();
    if (microphoneLock.getState()) {
      notices.emit({ type: 'microphoneInUse' });
      return;
    }
    if (appLifecycle.getVisibility() === 'background') {
      return;
    }
    const [clip] = clips;
    const session: Session = { clips, isSequence, subscriptions: [] };
    session.subscriptions = monitorSession(session);
    currentSession = session;
    publishPosition(session, clip.startSec);
    try {
      const fileUri = await clip.getFileUri();
      if (session !== currentSession) {
        return;
      }
      const sound = await audioPlayer.loadSound(fileUri, clip.startSec, (event) =>
        handleSoundEvent(session, event),
      );
      if (session === currentSession) {
        playIfAllowed(session, sound);
      } else {
        sound.release();
      }
    } catch (error) {
      logError(error);
      if (session === currentSession) {
        stopWithNotice({ type: 'failed' });
      }
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    playClips: (clips) => startSession(clips, clips.length > 1),
    stopPlayback,
    subscribeToNotices: notices.subscribe,
  };
}
