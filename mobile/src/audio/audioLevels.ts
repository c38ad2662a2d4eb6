import type { PcmAudio } from './audioDecoder';

/** The lowest level that a meter reports, in dBFS. */
export const SILENCE_DB = -160;
/** A level needs only a subset of the samples. Reading all of them would block the JS thread. */
const MAX_SAMPLES_PER_SEGMENT = 1000;
const LOUDNESS_SEGMENT_SEC = 0.05;
const TARGET_LOUDNESS = 0.18;
/** About 36 dB. Above it, an excerpt is amplified noise. */
const MAX_GAIN = 60;

/** Splits `samples` into `segmentCount` equal segments and returns the RMS level of each. */
export function measureLevels(samples: Float32Array, segmentCount: number): number[] {
  const segmentLength = Math.floor(samples.length / segmentCount);
  const stride = Math.max(1, Math.floor(segmentLength / MAX_SAMPLES_PER_SEGMENT));
  return Array.from({ length: segmentCount }, (_, segmentIndex) => {
    const endIndex = (segmentIndex + 1) * segmentLength;
    let energy = 0;
    let sampleCount = 0;
    for (let index = segmentIndex * segmentLength; index < endIndex; index += stride) {
      energy += samples[index] * samples[index];
      sampleCount += 1;
    }
    return sampleCount === 0 ? 0 : Math.sqrt(energy / sampleCount);
  });
}

/** Returns the RMS level of `samples` in dBFS. */
export function measureLevelDb(samples: Float32Array): number {
  const [rmsLevel] = measureLevels(samples, 1);
  return Math.max(SILENCE_DB, 20 * Math.log10(rmsLevel));
}

/** Returns the level of the loudest 50 ms, so that the pauses between calls do not count. */
export function measureLoudness({ samples, sampleRateHz }: PcmAudio): number {
  const segmentCount = Math.ceil(samples.length / sampleRateHz / LOUDNESS_SEGMENT_SEC);
  return Math.max(0, ...measureLevels(samples, segmentCount));
}

export function normaliseLoudness(audio: PcmAudio): PcmAudio {
  const gain = Math.min(TARGET_LOUDNESS / measureLoudness(audio), MAX_GAIN);
  return { ...audio, samples: audio.samples.map((sample) => sample * gain) };
}
