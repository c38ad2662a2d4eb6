// The state behind the expo-audio mock, and the system events that its AudioModule handles.
import { Platform } from 'react-native';

import { resetAppState, setAppState } from './appState';
import { resetFileSystem } from './expoFileSystem';
import { audioHardware, resetAudioHardware } from './yardsongAudio';

export const IS_IOS = Platform.OS === 'ios';
export const BUILT_IN_MICROPHONE = { uid: '1', name: 'Phone', type: 'MicrophoneBuiltIn' };

function createAudioSystem() {
  return {
    permissionStatus: 'granted',
    promptCount: 0,
    mode: {} as Record<string, unknown>,
    isSessionActive: false,
    /** Android ignores play() after setIsAudioActiveAsync(false). */
    isPlaybackEnabled: true,
    isSpeakerphoneOn: false,
    isMicrophoneBusy: false,
    /** The system records from the last one unless the app selects another. */
    inputs: [BUILT_IN_MICROPHONE],
    recorders: [],
    streams: [],
    players: [],
  };
}

export const audioSystem = createAudioSystem();

export function resetAudioSystem() {
  Object.assign(audioSystem, createAudioSystem());
  resetAppState();
  resetAudioHardware();
  resetFileSystem();
}

let nextCaptureSessionId = 1;

/** Returns the function that ends the session. */
export function openCaptureSession(isSilenced = false) {
  const session = { id: nextCaptureSessionId++, isSilenced };
  if (!IS_IOS) {
    audioHardware.captureSessions.push(session);
  }
  return () => {
    audioHardware.captureSessions = audioHardware.captureSessions.filter(
      (other) => other !== session,
    );
  };
}

export function isMicrophoneOpen() {
  return [...audioSystem.recorders, ...audioSystem.streams].some(({ state }) =>
    ['running', 'paused'].includes(state),
  );
}

export function getAudibleVolumes() {
  return audioSystem.players.filter(({ state }) => state === 'running').map(({ volume }) => volume);
}

/** iOS interrupts every client. Android pauses players, and feeds silence to captures. */
export function beginCall() {
  const { players, recorders, streams } = audioSystem;
  (IS_IOS ? [...players, ...recorders, ...streams] : players).forEach((client) => client.suspend());
  audioHardware.captureSessions.forEach((session) => (session.isSilenced = true));
}

/** expo-audio resumes without checking the route. */
export function endCall() {
  [...audioSystem.players, ...audioSystem.recorders].forEach((client) => client.resume());
  audioHardware.captureSessions.forEach((session) => (session.isSilenced = false));
}

export function enterBackground() {
  [...audioSystem.players, ...audioSystem.recorders].forEach((client) => client.suspend());
  setAppState('background');
}

export function enterForeground() {
  [...audioSystem.players, ...audioSystem.recorders].forEach((client) => client.resume());
  setAppState('active');
}
