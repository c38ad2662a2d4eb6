import { createView, InvalidAudioError, readBytes, readFourCc } from './binary';

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
/** Real files have fewer than ten chunks. The limit bounds the work for a crafted file. */
const MAX_CHUNK_COUNT = 100;
/** Integer PCM, floating-point PCM and WAVE_FORMAT_EXTENSIBLE. */
const PCM_FORMAT_TAGS = [1, 3, 0xfffe];
const BIT_DEPTHS = [8, 16, 24, 32, 64];

function getChunkBody(file: Uint8Array, chunkId: string): Uint8Array {
  let offset = RIFF_HEADER_SIZE;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset < file.length; index += 1) {
    const bodySize = createView(readBytes(file, offset, CHUNK_HEADER_SIZE)).getUint32(4, true);
    if (readFourCc(file, offset) === chunkId) {
      return readBytes(file, offset + CHUNK_HEADER_SIZE, bodySize);
    }
    // Chunks are padded to an even size.
    offset += CHUNK_HEADER_SIZE + bodySize + (bodySize % 2);
  }
  throw new InvalidAudioError(`is truncated or corrupt: it has no ${chunkId.trim()} chunk`);
}

/** Throws InvalidAudioError unless `file` is a complete PCM WAV file. */
export function readWavDurationSec(file: Uint8Array): number {
  const format = createView(readBytes(getChunkBody(file, 'fmt '), 0, 16));
  const formatTag = format.getUint16(0, true);
  const channelCount = format.getUint16(2, true);
  const sampleRateHz = format.getUint32(4, true);
  const frameSize = format.getUint16(12, true);
  const bitDepth = format.getUint16(14, true);
  if (!PCM_FORMAT_TAGS.includes(formatTag) || !BIT_DEPTHS.includes(bitDepth)) {
    throw new InvalidAudioError('has a codec other than PCM');
  }
  if (channelCount === 0 || sampleRateHz === 0 || frameSize !== (channelCount * bitDepth) / 8) {
    throw new InvalidAudioError('has an inconsistent fmt chunk');
  }
  const frameCount = Math.floor(getChunkBody(file, 'data').length / frameSize);
  if (frameCount === 0) {
    throw new InvalidAudioError('has no samples');
  }
  return frameCount / sampleRateHz;
}
