import { createView, InvalidAudioError, readBytes, readFourCc } from './binary';

const AUDIO_CODECS = ['mp4a', 'alac'];
/** Real files have about ten boxes on a level. The limit bounds the work for a crafted file. */
const MAX_SIBLING_BOX_COUNT = 1000;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_64_BITS = 1;

/** A box of the ISO base media file format (ISO/IEC 14496-12), without its header. */
type Box = { type: string; body: Uint8Array };

function readUint32(bytes: Uint8Array, offset: number): number {
  return createView(readBytes(bytes, offset, 4)).getUint32(0);
}

function readUint64(bytes: Uint8Array, offset: number): number {
  return readUint32(bytes, offset) * 2 ** 32 + readUint32(bytes, offset + 4);
}

function readBoxes(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    if (boxes.length === MAX_SIBLING_BOX_COUNT) {
      throw new InvalidAudioError(`has more than ${MAX_SIBLING_BOX_COUNT} sibling boxes`);
    }
    let boxSize = readUint32(bytes, offset);
    let headerSize = 8;
    if (boxSize === SIZE_TO_END_OF_FILE) {
      boxSize = bytes.length - offset;
    } else if (boxSize === SIZE_IN_64_BITS) {
      boxSize = readUint64(bytes, offset + 8);
      headerSize = 16;
    }
    const body = readBytes(bytes, offset + headerSize, boxSize - headerSize);
    boxes.push({ type: readFourCc(bytes, offset + 4), body });
    offset += boxSize;
  }
  return boxes;
}

function listBodies(parent: Uint8Array, type: string): Uint8Array[] {
  return readBoxes(parent)
    .filter((box) => box.type === type)
    .map((box) => box.body);
}

/** Returns the body of the box that `path` names, outermost type first. */
function getBody(root: Uint8Array, ...path: string[]): Uint8Array {
  return path.reduce((parent, type) => {
    const [body] = listBodies(parent, type);
    if (!body) {
      throw new InvalidAudioError(`is truncated or corrupt: it has no ${type} box`);
    }
    return body;
  }, root);
}

function getHandlerType(media: Uint8Array): string {
  return readFourCc(getBody(media, 'hdlr'), 8);
}

function getSoundMedia(movie: Uint8Array): Uint8Array {
  const mediaBodies = listBodies(movie, 'trak').map((track) => getBody(track, 'mdia'));
  if (mediaBodies.some((media) => getHandlerType(media) === 'vide')) {
    throw new InvalidAudioError('contains video');
  }
  const soundMedia = mediaBodies.find((media) => getHandlerType(media) === 'soun');
  if (!soundMedia) {
    throw new InvalidAudioError('has no audio track');
  }
  return soundMedia;
}

/** Returns the total size in bytes of the samples that an `stsz` box lists. */
function sumSampleSizes(sampleSizes: Uint8Array): number {
  const constantSize = readUint32(sampleSizes, 4);
  const sampleCount = readUint32(sampleSizes, 8);
  if (constantSize > 0) {
    return constantSize * sampleCount;
  }
  const table = createView(readBytes(sampleSizes, 12, sampleCount * 4));
  let totalSize = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    totalSize += table.getUint32(index * 4);
  }
  return totalSize;
}

function readMediaDurationSec(mediaHeader: Uint8Array): number {
  const has64BitTimes = mediaHeader[0] === 1;
  const timescale = readUint32(mediaHeader, has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? readUint64(mediaHeader, 24) : readUint32(mediaHeader, 16);
  return duration / timescale;
}

/** Throws InvalidAudioError unless `file` is a complete M4A file with audio and no video. */
export function readM4aDurationSec(file: Uint8Array): number {
  if (listBodies(file, 'moof').length > 0) {
    throw new InvalidAudioError('is a fragmented MP4 stream');
  }
  const media = getSoundMedia(getBody(file, 'moov'));
  const sampleTable = getBody(media, 'minf', 'stbl');
  if (!AUDIO_CODECS.includes(readFourCc(getBody(sampleTable, 'stsd'), 12))) {
    throw new InvalidAudioError('has a codec other than AAC or ALAC');
  }
  const sampleBytes = sumSampleSizes(getBody(sampleTable, 'stsz'));
  if (sampleBytes === 0) {
    throw new InvalidAudioError('has no samples');
  }
  const mediaBytes = listBodies(file, 'mdat').reduce((total, body) => total + body.length, 0);
  if (mediaBytes < sampleBytes) {
    throw new InvalidAudioError(`is truncated: it has ${mediaBytes} of ${sampleBytes} audio bytes`);
  }
  return readMediaDurationSec(getBody(media, 'mdhd'));
}
