import type { PcmAudio } from './audioDecoder';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

function writeAscii(view: DataView, offset: number, text: string): void {
  [...text].forEach((character, index) => view.setUint8(offset + index, character.charCodeAt(0)));
}

/** Returns the header of a mono 16-bit PCM WAV file that holds `sampleCount` samples. */
export function encodeWavHeader(sampleCount: number, sampleRateHz: number): Uint8Array {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const view = new DataView(new ArrayBuffer(HEADER_BYTES));
  writeAscii(view, 0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  writeAscii(view, 8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(view, 36, 'data');
  view.setUint32(40, dataBytes, true);
  return new Uint8Array(view.buffer);
}

/** Returns `samples` as little-endian 16-bit integers, clamped to full scale. */
export function encodeWavSamples(samples: Float32Array): Uint8Array {
  const integers = new Int16Array(samples.length);
  for (let index = 0, sampleCount = samples.length; index < sampleCount; index += 1) {
    const sample = samples[index];
    // Comparisons, because a call to Math.min or Math.max per sample is slow on Hermes.
    integers[index] = (sample > 1 ? 1 : sample < -1 ? -1 : sample) * FULL_SCALE;
  }
  return new Uint8Array(integers.buffer);
}

export function encodeWav({ samples, sampleRateHz }: PcmAudio): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  bytes.set(encodeWavHeader(samples.length, sampleRateHz));
  bytes.set(encodeWavSamples(samples), HEADER_BYTES);
  return bytes;
}
