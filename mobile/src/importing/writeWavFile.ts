import type { PcmAudio } from '../audio/audioDecoder';
import { encodeWavHeader, encodeWavSamples } from '../audio/wav';
import { SAMPLE_RATE_HZ } from '../constants/limits';
import { logError } from '../logging/logError';
import type { FileWriter } from '../storage/fileStorage';
import type { Services } from '../types/services';

/** Each chunk is encoded in a task of its own, which keeps the JS thread responsive. */
const CHUNK_LENGTH = 32_768;

export type WavFileServices = Pick<Services, 'createUuid' | 'fileStorage' | 'resampler'>;

async function writeSamples(writer: FileWriter, samples: Float32Array): Promise<void> {
  try {
    await writer.appendBytes(encodeWavHeader(samples.length, SAMPLE_RATE_HZ));
    for (let index = 0; index < samples.length; index += CHUNK_LENGTH) {
      await writer.appendBytes(encodeWavSamples(samples.subarray(index, index + CHUNK_LENGTH)));
    }
  } finally {
    await writer.close();
  }
}

/** Writes a temporary file at the library's sample rate and returns its URI. A failure leaves none. */
export async function writeWavFile(
  { createUuid, fileStorage, resampler }: WavFileServices,
  audio: PcmAudio,
): Promise<string> {
  const { samples } = await resampler.resampleAudio(audio, SAMPLE_RATE_HZ);
  const fileUri = fileStorage.getTemporaryUri(`${createUuid()}.wav`);
  try {
    await writeSamples(await fileStorage.openWriter(fileUri), samples);
  } catch (error) {
    await fileStorage.deleteFile(fileUri).catch(logError);
    throw error;
  }
  return fileUri;
}
