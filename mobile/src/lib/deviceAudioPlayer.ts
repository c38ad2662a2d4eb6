import { type AudioPlayer as NativePlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import type { AudioPlayer, Sound, SoundEvent } from '../playback/audioPlayer';
import { type AudioSession, startInAudioSession } from './audioSession';
import { watchForStop } from './interruptions';

const PROGRESS_INTERVAL_MS = 100;
const LOAD_TIMEOUT_MS = 10_000;
const END_TOLERANCE_SEC = 0.05;

function isPaused({ playing, isBuffering }: AudioStatus): boolean {
  return !playing && !isBuffering;
}

function isAtEnd({ currentTime, duration }: AudioStatus): boolean {
  return currentTime >= duration - END_TOLERANCE_SEC;
}

function waitUntilLoaded(session: AudioSession, player: NativePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`The player did not load the file within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
      if (error) {
        reject(new Error(error));
      } else if (isLoaded) {
        resolve();
      }
    });
    session.addCleanup(() => {
      clearTimeout(timeout);
      subscription.remove();
    });
    if (player.isLoaded) {
      resolve();
    }
  });
}

function monitorPlayer(
  session: AudioSession,
  player: NativePlayer,
  listener: (event: SoundEvent) => void,
): void {
  function endPlayback(event: SoundEvent): void {
    // expo-audio would resume a paused player by itself, on whatever route is current then.
    void session.release();
    listener(event);
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      endPlayback({ type: 'failed', error: new Error(status.error) });
    } else if (status.didJustFinish) {
      endPlayback({ type: 'finished' });
    } else if (status.mediaServicesDidReset) {
      endPlayback({ type: 'interrupted' });
    } else if (status.playing) {
      listener({ type: 'progress', positionSec: status.currentTime });
    }
  });
  session.addCleanup(() => subscription.remove());
  session.addCleanup(
    watchForStop(
      () => isPaused(player.currentStatus),
      // A poll can observe the end of the file before didJustFinish is delivered.
      () => endPlayback({ type: isAtEnd(player.currentStatus) ? 'finished' : 'interrupted' }),
    ),
  );
}

async function loadPlayer(
  session: AudioSession,
  fileUri: string,
  startSec: number,
  listener: (event: SoundEvent) => void,
): Promise<Sound> {
  const player = createAudioPlayer(
    { uri: fileUri },
    // Otherwise pause() deactivates the iOS session 100 ms later, even under a new recorder.
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let isReleased = false;
  session.addCleanup(() => {
    isReleased = true;
    // On Android, release() is asynchronous and leaves the player in the list of those to resume.
    player.pause();
    player.remove();
    player.release();
  });
  // A headset's play button can start a loaded Android player.
  player.volume = 0;
  await waitUntilLoaded(session, player);
  // The default tolerance on iOS is unlimited.
  await player.seekTo(startSec, 0, 0);

  return {
    play: (volume) => {
      if (!isReleased) {
        monitorPlayer(session, player, listener);
        player.volume = volume;
        player.play();
      }
    },
    release: () => void session.release(),
  };
}

export function createDeviceAudioPlayer(): AudioPlayer {
  return {
    loadSound: (fileUri, startSec, listener) =>
      startInAudioSession('player', (session) => loadPlayer(session, fileUri, startSec, listener)),
  };
}
