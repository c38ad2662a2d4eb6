import { Platform } from 'react-native';

import { setAppState } from '../../test/mocks/appState';
import {
  audioSystem,
  beginCall,
  BUILT_IN_MICROPHONE,
  endCall,
  enterBackground,
  IS_IOS,
  isMicrophoneOpen,
  openCaptureSession,
  resetAudioSystem,
} from '../../test/mocks/audioSystem';
import { fileSystem } from '../../test/mocks/expoFileSystem';
import { createDeviceAudioDecoder } from './deviceAudioDecoder';
import { createDeviceAudioRecorder } from './deviceAudioRecorder';
import { createDeviceFileStorage } from './deviceFileStorage';

jest.mock('expo-audio', () => require('../../test/mocks/expoAudio'));
jest.mock('expo-file-system', () => require('../../test/mocks/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('../../test/mocks/expoFileSystem'));
jest.mock('../../modules/yardsong-audio', () => require('../../test/mocks/yardsongAudio'));

const fileStorage = createDeviceFileStorage();
const recorder = createDeviceAudioRecorder({
  audioDecoder: createDeviceAudioDecoder(),
  fileStorage,
});
const onInterrupted = jest.fn();

async function recordAudio(durationSec) {
  const recording = await recorder.startRecording(onInterrupted);
  jest.advanceTimersByTime(durationSec * 1000);
  return recording;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  onInterrupted.mockClear();
  resetAudioSystem();
});

describe('a running recording', () => {
  let recording;

  afterEach(() => recording.stop());

  it('is mono 22.05 kHz AAC without noise suppression', async () => {
    recording = await recordAudio(1);

    expect(audioSystem.recorders[0].options).toMatchObject({
      extension: '.m4a',
      sampleRate: 22_050,
      numberOfChannels: 1,
      bitRate: 48_000,
      ...(IS_IOS
        ? { outputFormat: 'aac ' }
        : { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'voice_recognition' }),
    });
  });

  it('uses the built-in microphone when earbuds are connected', async () => {
    audioSystem.inputs.push({ uid: '2', name: 'Earbuds', type: 'BluetoothHFP' });

    recording = await recordAudio(1);

    expect(audioSystem.recorders[0].inputUid).toBe(BUILT_IN_MICROPHONE.uid);
  });

  it('starts on Android 9, which cannot select an input', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);

    recording = await recordAudio(1);

    expect(isMicrophoneOpen()).toBe(true);
  });

  it('leaves the speakerphone off', async () => {
    recording = await recordAudio(1);

    expect(audioSystem.isSpeakerphoneOn).toBe(false);
  });

  it('reports the elapsed time', async () => {
    recording = await recordAudio(4);

    expect(recording.readProgress().elapsedSec).toBe(4);
  });

  it('reports the same level on both platforms', async () => {
    recording = await recordAudio(4);

    expect(recording.readProgress().levelDb).toBe(-30);
  });

  it('continues in the inactive app state', async () => {
    recording = await recordAudio(1);

    setAppState('inactive');
    jest.advanceTimersByTime(1000);

    expect(onInterrupted).not.toHaveBeenCalled();
  });

  it("continues when it silences another app's capture", async () => {
    openCaptureSession(true);

    recording = await recordAudio(1);

    expect(onInterrupted).not.toHaveBeenCalled();
  });

  if (!IS_IOS) {
    it('continues after a brief silencing', async () => {
      recording = await recordAudio(1);

      beginCall();
      jest.advanceTimersByTime(100);
      endCall();
      jest.advanceTimersByTime(1000);

      expect(onInterrupted).not.toHaveBeenCalled();
    });
  }

  it('reports a call once', async () => {
    recording = await recordAudio(8);

    beginCall();
    jest.advanceTimersByTime(1000);

    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('keeps its elapsed time after a call', async () => {
    recording = await recordAudio(8);

    beginCall();
    jest.advanceTimersByTime(5000);

    expect(recording.readProgress().elapsedSec).toBeCloseTo(8, 0);
  });

  it('reports backgrounding without waiting for a timer', async () => {
    recording = await recordAudio(2);

    enterBackground();

    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('reports a media server failure', async () => {
    recording = await recordAudio(8);

    audioSystem.recorders[0].failMediaServer();
    jest.advanceTimersByTime(100);

    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('works after another app took the microphone from the previous one', async () => {
    const previousRecording = await recordAudio(4);
    beginCall();
    await previousRecording.stop();
    endCall();

    recording = await recordAudio(5);

    expect(recording.readProgress().elapsedSec).toBe(5);
  });
});

describe('stop', () => {
  it('returns the file of an interrupted recording', async () => {
    const recording = await recordAudio(8);
    beginCall();

    const fileUri = await recording.stop();

    expect(await fileStorage.getFileInfo(fileUri)).toMatchObject({ sizeBytes: 3 });
  });

  it('returns the original file after a media server failure', async () => {
    const recording = await recordAudio(8);
    audioSystem.recorders[0].failMediaServer();

    expect(await recording.stop()).toMatch(/recording-0\.m4a$/);
  });

  it('returns a different file for each recording', async () => {
    const firstUri = await (await recordAudio(3)).stop();
    const secondUri = await (await recordAudio(3)).stop();

    expect(secondUri).not.toBe(firstUri);
  });

  it('leaves no microphone, audio session or timer active', async () => {
    await (await recordAudio(5)).stop();

    expect(isMicrophoneOpen()).toBe(false);
    expect(audioSystem.isSessionActive).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('keeps the progress readable', async () => {
    const recording = await recordAudio(5);

    await recording.stop();

    expect(recording.readProgress()).toEqual({ elapsedSec: 5, levelDb: -160 });
  });

  it('is not reported as an interruption', async () => {
    const stopping = (await recordAudio(5)).stop();

    jest.advanceTimersByTime(1000);
    await stopping;

    expect(onInterrupted).not.toHaveBeenCalled();
  });

  it('rejects and leaves no file when the disk is full', async () => {
    const recording = await recordAudio(5);
    fileSystem.availableBytes = 0;

    await expect(recording.stop()).rejects.toThrow('no audio samples');
    expect(fileSystem.files.size).toBe(0);
  });

  it('releases the microphone when the native call rejects', async () => {
    const recording = await recordAudio(5);
    audioSystem.permissionStatus = 'denied';

    await expect(recording.stop()).rejects.toThrow('permission');
    expect(isMicrophoneOpen()).toBe(false);
  });
});

describe('startRecording', () => {
  it('rejects and releases the audio session when the microphone is busy', async () => {
    audioSystem.isMicrophoneBusy = true;

    await expect(recorder.startRecording(onInterrupted)).rejects.toThrow('to start');
    expect(audioSystem.isSessionActive).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});
