import { SAMPLE_RATE_HZ } from '../constants/limits';
import type { FileWriter } from '../storage/fileStorage';
import { writeTemporaryFile } from '../storage/writeTemporaryFile';
import type { Services } from '../types/services';
import type { PcmAudio } from './audioDecoder';
import { encodeWavHeader, encodeWavSamples } from './wav';

/** Each chunk is encoded in a task of its own, which keeps the JS thread responsive. */
const CHUNK_LENGTH = 32_768;
/** -40 dBFS. Below it, 16-bit quantisation noise lowers the scores. */
const MIN_PEAK_LEVEL = 0.01;

export type WavFileServices = Pick<Services, 'createUuid' | 'fileStorage' | 'resampler'>;

/** Returns 1, unless floating-point audio is too loud or too quiet for 16 bits. */
function calculateGain(samples: Float32Array): number {
  let peakLevel = 0;
  // Comparisons, because a call to Math.abs or Math.max per sample is slow on Hermes.
  for (let index = 0, sampleCount = samples.length; index < sampleCount; index += 1) {
    const sample = samples[index];
    if (sample > peakLevel || -sample > peakLevel) {
      peakLevel = Math.abs(sample);
    }
  }
  return peakLevel === 0 ? 1 : Math.min(1, Math.max(MIN_PEAK_LEVEL, peakLevel)) / peakLevel;
}

async function writeSamples(writer: FileWriter, samples: Float32Array): Promise<void> {
  const gain = calculateGain(samples);
  await writer.appendBytes(encodeWavHeader(samples.length, SAMPLE_RATE_HZ));
  for (let index = 0; index < samples.length; index += CHUNK_LENGTH) {
    const chunk = samples.subarray(index, index + CHUNK_LENGTH).map((sample) => sample * gain);
    await writer.appendBytes(encodeWavSamples(chunk));
  }
}

/** Writes a temporary file at the library's sample rate and returns its URI. A failure leaves none. */
export async function writeWavFile(
  { createUuid, fileStorage, resampler }: WavFileServices,
  audio: PcmAudio,
): Promise<string> {
  const { samples } = await resampler.resampleAudio(audio, SAMPLE_RATE_HZ);
  return writeTemporaryFile(fileStorage, `${createUuid()}.wav`, (writer) =>
    writeSamples(writer, samples),
  );
}
