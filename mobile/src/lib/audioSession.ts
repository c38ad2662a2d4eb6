import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { logError } from '../logging/logError';
import { createSerialQueue } from '../state/serialQueue';

// setAudioModeAsync resets every field that it is not given.
const PLAYBACK_MODE: AudioMode = {
  allowsRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

type AudioClient = 'player' | 'recorder' | 'stream';

export type AudioSession = {
  addCleanup: (cleanup: () => void) => void;
  /**
   * Runs the cleanups synchronously, newest first, then lets other apps' audio resume. It never
   * rejects, so that a failed cleanup cannot discard a finished recording.
   */
  release: () => Promise<void>;
};

// The process has one system audio session, so this state belongs to the module.
const runSerially = createSerialQueue();
const openSessions = new Set<AudioSession>();

async function activateSession(client: AudioClient): Promise<void> {
  // The stream sets its own category, which excludes Bluetooth microphones.
  if (client === 'stream') {
    return;
  }
  // Android's defaults suffice, and there the call would also switch a phone call to speakerphone.
  if (Platform.OS === 'ios') {
    await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: client === 'recorder' });
  }
  await setIsAudioActiveAsync(true);
}

async function deactivateUnusedSession(): Promise<void> {
  if (openSessions.size === 0) {
    await setIsAudioActiveAsync(false);
  }
}

function openSession(): AudioSession {
  const cleanups: (() => void)[] = [];
  const session: AudioSession = {
    addCleanup: (cleanup) => {
      cleanups.unshift(cleanup);
    },
    release: () => {
      for (const cleanup of cleanups.splice(0)) {
        try {
          cleanup();
        } catch (error) {
          logError(error);
        }
      }
      openSessions.delete(session);
      return runSerially(deactivateUnusedSession).catch(logError);
    },
  };
  openSessions.add(session);
  return session;
}

/** Configures the system for `client` and calls `start`. A failure releases the session. */
export async function startInAudioSession<Result>(
  client: AudioClient,
  start: (session: AudioSession) => Promise<Result>,
): Promise<Result> {
  const session = openSession();
  try {
    await runSerially(() => activateSession(client));
    return await start(session);
  } catch (error) {
    await session.release();
    throw error;
  }
}
