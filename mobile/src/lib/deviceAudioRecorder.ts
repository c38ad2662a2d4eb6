import {
  AudioModule,
  AudioQuality,
  type AudioRecorder as NativeRecorder,
  IOSOutputFormat,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import { SILENCE_DB } from '../audio/audioLevels';
import type { ActiveRecording, AudioRecorder, CaptureProgress } from '../capture/audioRecorder';
import { SAMPLE_RATE_HZ } from '../constants/limits';
import { logError } from '../logging/logError';
import type { Services } from '../types/services';
import { type AudioSession, startInAudioSession } from './audioSession';
import { createSilencingCheck, watchForStop } from './interruptions';

/** Android meters the peak and iOS the average power. Outdoor sound peaks about this much higher. */
const CREST_FACTOR_DB = 10;
/** `setInput` throws on earlier Android versions. */
const INPUT_SELECTION_API_LEVEL = 29;

const RECORDING_OPTIONS: Omit<RecordingOptions, 'web'> = {
  extension: '.m4a',
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: 1,
  // The presets' 128 kbit/s exceeds what AAC encoders accept for one channel at this sample rate.
  bitRate: 48_000,
  isMeteringEnabled: true,
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
  // The default source applies noise suppression, which removes bird song.
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'voice_recognition' },
};

type RecorderMonitor = { readProgress: () => CaptureProgress; stopMonitoring: () => void };

type Dependencies = Pick<Services, 'audioDecoder' | 'fileStorage'>;

function createNativeRecorder(): NativeRecorder {
  // Unlike prepareToRecordAsync, the constructor expects the platform's options at the top level.
  const { ios, android, ...commonOptions } = RECORDING_OPTIONS;
  const platformOptions = Platform.OS === 'ios' ? ios : android;
  return new AudioModule.AudioRecorder({ ...commonOptions, ...platformOptions });
}

/** Connected earbuds would otherwise record, with a narrow band and from inside a pocket or ear. */
function selectBuiltInMicrophone(recorder: NativeRecorder): void {
  if (Platform.OS === 'android' && Platform.Version < INPUT_SELECTION_API_LEVEL) {
    return;
  }
  const input = recorder.getAvailableInputs().find(({ type }) => type === 'MicrophoneBuiltIn');
  if (input) {
    recorder.setInput(input.uid);
  }
}

function readLevelDb(recorder: NativeRecorder): number {
  const { metering = SILENCE_DB } = recorder.getStatus();
  const averageDb = Platform.OS === 'android' ? metering - CREST_FACTOR_DB : metering;
  return Math.min(0, Math.max(SILENCE_DB, averageDb));
}

function monitorRecorder(recorder: NativeRecorder, onInterrupted: () => void): RecorderMonitor {
  const isSilenced = createSilencingCheck();
  let isCapturing = true;
  let hasFinished = false;
  let elapsedSec = 0;

  function updateElapsedSec(): void {
    // iOS resets currentTime to 0 when the system stops the recorder.
    elapsedSec = Math.max(elapsedSec, recorder.currentTime);
  }

  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    hasFinished ||= isFinished;
  });
  const stopWatching = watchForStop(
    () => {
      updateElapsedSec();
      return hasFinished || !recorder.isRecording || isSilenced();
    },
    () => {
      updateElapsedSec();
      isCapturing = false;
      onInterrupted();
    },
  );

  return {
    readProgress: () => {
      if (!isCapturing) {
        return { elapsedSec, levelDb: SILENCE_DB };
      }
      updateElapsedSec();
      return { elapsedSec, levelDb: readLevelDb(recorder) };
    },
    stopMonitoring: () => {
      isCapturing = false;
      stopWatching();
      subscription.remove();
    },
  };
}

export function createDeviceAudioRecorder({
  audioDecoder,
  fileStorage,
}: Dependencies): AudioRecorder {
  async function finishRecording(
    session: AudioSession,
    recorder: NativeRecorder,
    fileUri: string,
  ): Promise<string> {
    try {
      await recorder.stop();
      // stop() also resolves when the container could not be completed, as on a full disk.
      await audioDecoder.readAudioInfo(fileUri);
      return fileUri;
    } catch (error) {
      await fileStorage.deleteFile(fileUri).catch(logError);
      throw error;
    } finally {
      await session.release();
    }
  }

  async function startRecorder(
    session: AudioSession,
    onInterrupted: () => void,
  ): Promise<ActiveRecording> {
    const recorder = createNativeRecorder();
    session.addCleanup(() => recorder.release());
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    // Read once, because a reset of the iOS media services points `uri` at a new, empty file.
    const fileUri = recorder.uri;
    selectBuiltInMicrophone(recorder);
    const { readProgress, stopMonitoring } = monitorRecorder(recorder, onInterrupted);
    session.addCleanup(stopMonitoring);
    recorder.record();
    if (!fileUri || !recorder.isRecording) {
      throw new Error('The system refused to start the recorder');
    }
    return {
      readProgress,
      stop: () => {
        stopMonitoring();
        return finishRecording(session, recorder, fileUri);
      },
    };
  }

  return {
    startRecording: (onInterrupted) =>
      startInAudioSession('recorder', (session) => startRecorder(session, onInterrupted)),
  };
}
