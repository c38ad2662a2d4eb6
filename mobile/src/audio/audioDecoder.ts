import type { TimeRange } from '../types/recording';

/** Mono samples from -1 to 1. */
export type PcmAudio = {
  samples: Float32Array;
  sampleRateHz: number;
};

export type AudioInfo = {
  durationSec: number;
  sampleRateHz: number;
  channelCount: number;
};

/** Reads M4A, MP3, WAV and FLAC. Both functions reject when the file is missing or corrupt. */
export type AudioDecoder = {
  readAudioInfo: (fileUri: string) => Promise<AudioInfo>;
  /** Decodes `timeRange`, or the whole file, at the file's sample rate and averages the channels. */
  decodeAudioFile: (fileUri: string, timeRange?: TimeRange) => Promise<PcmAudio>;
};

export type Resampler = {
  /** Band-limited conversion. Returns `audio` itself when it already has `sampleRateHz`. */
  resampleAudio: (audio: PcmAudio, sampleRateHz: number) => Promise<PcmAudio>;
};
