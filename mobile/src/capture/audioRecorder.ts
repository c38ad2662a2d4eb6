import type { PcmAudio } from '../audio/audioDecoder';

export type CaptureProgress = {
  elapsedSec: number;
  /** Input level in dBFS, from -160 to 0. */
  levelDb: number;
};

export type ActiveRecording = {
  /** `elapsedSec` is the duration captured so far. It keeps its last value after an interruption. */
  readProgress: () => CaptureProgress;
  /** Releases the microphone, also when it rejects, and returns the URI of a temporary file. */
  stop: () => Promise<string>;
};

export type AudioRecorder = {
  /** `onInterrupted` reports that the system ended capture. The caller still calls `stop`. */
  startRecording: (onInterrupted: () => void) => Promise<ActiveRecording>;
};

export type ActiveStream = {
  stop: () => Promise<void>;
};

/** Live microphone samples. It never runs beside AudioRecorder. */
export type AudioStream = {
  /** Each buffer carries its own sample rate, which the device chooses. */
  startStream: (
    onBuffer: (buffer: PcmAudio) => void,
    onInterrupted: () => void,
  ) => Promise<ActiveStream>;
};
