// Follows AudioModule, AudioRecorder, AudioStream and AudioPlayer in expo-audio's Swift and Kotlin.
import { Platform } from 'react-native';

import { audioSystem, IS_IOS, openCaptureSession } from './audioSystem';
import { addFile, fileSystem, getInfoAsync, Paths } from './expoFileSystem';
import { createSharedObject } from './sharedObject';

export const SOUND_DURATION_SEC = 6;
export const BUFFERING_MS = 250;

export const AudioQuality = { MAX: 0x7f };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export async function getRecordingPermissionsAsync() {
  const status = audioSystem.permissionStatus;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestRecordingPermissionsAsync() {
  audioSystem.promptCount += 1;
  if (audioSystem.permissionStatus === 'undetermined') {
    audioSystem.permissionStatus = 'granted';
  }
  return getRecordingPermissionsAsync();
}

export async function setAudioModeAsync(mode) {
  if (IS_IOS && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('playsInSilentMode == false and allowsRecording == true cannot be set on iOS');
  }
  audioSystem.mode = mode;
  audioSystem.isSpeakerphoneOn = !IS_IOS && !mode.shouldRouteThroughEarpiece;
}

export async function setIsAudioActiveAsync(isActive: boolean) {
  audioSystem.isSessionActive = isActive;
  audioSystem.isPlaybackEnabled = IS_IOS || isActive;
  if (!isActive) {
    const { players, recorders } = audioSystem;
    (IS_IOS ? [...players, ...recorders] : players).forEach((client) => client.suspend());
  }
}

function checkPermission() {
  if (audioSystem.permissionStatus !== 'granted') {
    throw new Error('Recording permission has not been granted');
  }
}

/** A client whose position advances in the `running` state. Suspending emits no event. */
function createClient() {
  let startedAtMs = 0;
  const client = {
    state: 'idle',
    offsetSec: 0,
    getPositionSec: () =>
      client.offsetSec + (client.state === 'running' ? (Date.now() - startedAtMs) / 1000 : 0),
    setState(state: string) {
      client.offsetSec = client.getPositionSec();
      client.state = state;
      startedAtMs = Date.now();
    },
    suspend: () => client.state === 'running' && client.setState('paused'),
    resume: () => client.state === 'paused' && client.setState('running'),
  };
  return client;
}

function AudioRecorder(constructorOptions) {
  const client = Object.assign(createClient(), { options: constructorOptions, inputUid: '' });
  const fileName = `recording-${audioSystem.recorders.length}${constructorOptions.extension}`;
  const uri = Paths.join(Paths.cache, IS_IOS ? 'ExpoAudio' : 'Audio', fileName);
  let closeCaptureSession = () => {};

  function closeMicrophone() {
    client.setState('stopped');
    closeCaptureSession();
  }

  const members = {
    uri: '',
    get isRecording() {
      return client.state === 'running';
    },
    get currentTime() {
      return client.state === 'stopped' ? 0 : client.getPositionSec();
    },
    async prepareToRecordAsync({ ios, android, ...commonOptions }) {
      client.options = { ...commonOptions, ...(IS_IOS ? ios : android) };
      client.inputUid = audioSystem.inputs.at(-1).uid;
      members.uri = uri;
      addFile(uri, []);
    },
    getAvailableInputs: () => audioSystem.inputs,
    setInput(uid: string) {
      if (!IS_IOS && Platform.Version <= 28) {
        throw new Error('Setting the audio input is not supported');
      }
      client.inputUid = uid;
    },
    record() {
      checkPermission();
      if (IS_IOS ? !audioSystem.mode.allowsRecording : audioSystem.isMicrophoneBusy) {
        throw new Error('The recorder failed to start');
      }
      // iOS ignores the result of AVAudioRecorder.record().
      if (!audioSystem.isMicrophoneBusy) {
        client.setState('running');
        closeCaptureSession = openCaptureSession();
      }
    },
    // The same sound, as average power on iOS and as its peak on Android.
    getStatus: () => (members.isRecording ? { metering: IS_IOS ? -30 : -20 } : {}),
    // Resolves even when the container cannot be completed.
    async stop() {
      checkPermission();
      addFile(uri, fileSystem.availableBytes === 0 ? [] : [1, 2, 3]);
      closeMicrophone();
    },
  };
  const { sharedObject, emit } = createSharedObject(members, closeMicrophone);
  client.failMediaServer = () => {
    members.uri = IS_IOS ? `${uri}.replacement` : uri;
    emit('recordingStatusUpdate', { isFinished: true, hasError: !IS_IOS, url: null });
  };
  audioSystem.recorders.push(client);
  return sharedObject;
}

function AudioStream() {
  const client = createClient();
  let closeCaptureSession = () => {};
  const { sharedObject, emit } = createSharedObject({
    async start() {
      checkPermission();
      client.setState('running');
      closeCaptureSession = openCaptureSession();
    },
    stop() {
      client.setState('stopped');
      closeCaptureSession();
    },
  });
  client.emitBuffer = (samples: number[], sampleRate = 22_050, channels = 1) => {
    if (client.state === 'running') {
      emit('audioStreamBuffer', { data: Float32Array.from(samples).buffer, sampleRate, channels });
    }
  };
  audioSystem.streams.push(client);
  return sharedObject;
}

export const AudioModule = { AudioRecorder, AudioStream };

export function createAudioPlayer({ uri }, { updateInterval, keepAudioSessionActive = false }) {
  const client = Object.assign(createClient(), { volume: 1 });
  let progressTimer;

  function emitStatus(overrides = {}) {
    emit('playbackStatusUpdate', { ...members.currentStatus, ...overrides });
  }

  function emitProgress() {
    if (client.state === 'running') {
      const didJustFinish = client.getPositionSec() >= SOUND_DURATION_SEC;
      client.setState(didJustFinish ? 'stopped' : 'running');
      // Events reach JavaScript after the native state has changed.
      setTimeout(() => emitStatus({ didJustFinish }));
    }
  }

  const members = {
    isLoaded: false,
    set volume(volume: number) {
      client.volume = volume;
    },
    get currentStatus() {
      return {
        currentTime: client.getPositionSec(),
        duration: SOUND_DURATION_SEC,
        playing: client.state === 'running',
        isBuffering: client.state === 'buffering',
        isLoaded: members.isLoaded,
        didJustFinish: false,
        error: null,
      };
    },
    async seekTo(positionSec: number, toleranceBeforeMs = Infinity) {
      client.offsetSec = IS_IOS ? Math.max(0, positionSec - toleranceBeforeMs / 1000) : positionSec;
      setTimeout(emitStatus);
    },
    play() {
      if (audioSystem.isPlaybackEnabled) {
        client.setState('buffering');
        setTimeout(() => client.state === 'buffering' && client.setState('running'), BUFFERING_MS);
        progressTimer = setInterval(emitProgress, updateInterval);
      }
    },
    pause() {
      // A player that the system suspended stays marked for resuming.
      client.setState(client.state === 'paused' ? 'paused' : 'stopped');
      if (IS_IOS && !keepAudioSessionActive) {
        setTimeout(() => setIsAudioActiveAsync(false), 100);
      }
    },
    remove() {
      client.resume = () => {};
    },
  };
  const { sharedObject, emit } = createSharedObject(members, () => clearInterval(progressTimer));
  client.emitStatus = emitStatus;
  audioSystem.players.push(client);
  void getInfoAsync(uri).then(({ exists }) => {
    members.isLoaded = exists;
    emitStatus(exists ? {} : { error: 'Source error' });
  });
  return sharedObject;
}
