import type { FileReader } from '../storage/fileStorage';
import { ImportError } from './importError';

type Container = {
  format: 'm4a' | 'mp3' | 'wav' | 'flac';
  /** When the recorder created the file, where the container states it. */
  createdAt?: Date;
};

/** Covers the longest structure that is read here, an extensible WAV format chunk. */
const HEADER_BYTES = 48;
/** Bounds the search in a damaged file. */
const MAX_CHUNK_COUNT = 32;
const CHUNK_HEADER_BYTES = 8;
const RIFF_HEADER_BYTES = 12;
const ID3_HEADER_BYTES = 10;
const WAV_EXTENSIBLE_TAG = 0xfffe;
/** By format tag: 1 is integer PCM and 3 is floating point. */
const WAV_BIT_DEPTHS: Partial<Record<number, number[]>> = { 1: [16, 24, 32], 3: [32] };
const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);

/** Bytes beyond the end of the file are zero. */
async function readHeader(reader: FileReader, offset: number): Promise<DataView> {
  const bytes = new Uint8Array(HEADER_BYTES);
  bytes.set(await reader.readBytes(offset, HEADER_BYTES));
  return new DataView(bytes.buffer);
}

function hasSignature(header: DataView, offset: number, signature: string): boolean {
  return [...signature].every(
    (character, index) => header.getUint8(offset + index) === character.charCodeAt(0),
  );
}

async function checkWavChunks(reader: FileReader, sizeBytes: number): Promise<void> {
  let offset = RIFF_HEADER_BYTES;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset < sizeBytes; index += 1) {
    const chunk = await readHeader(reader, offset);
    if (hasSignature(chunk, 0, 'fmt ')) {
      const isExtensible = chunk.getUint16(8, true) === WAV_EXTENSIBLE_TAG;
      const formatTag = chunk.getUint16(isExtensible ? 32 : 8, true);
      if (!WAV_BIT_DEPTHS[formatTag]?.includes(chunk.getUint16(22, true))) {
        throw new ImportError('unsupportedWavEncoding');
      }
    } else if (hasSignature(chunk, 0, 'data')) {
      if (offset + CHUNK_HEADER_BYTES >= sizeBytes) {
        throw new ImportError('empty');
      }
      return;
    }
    const contentBytes = chunk.getUint32(4, true);
    // A chunk is padded to an even length.
    offset += CHUNK_HEADER_BYTES + contentBytes + (contentBytes % 2);
  }
  throw new ImportError('damaged');
}

/** Returns the offset of the content of the first box of `boxType` from `startOffset`. */
async function findMp4Box(
  reader: FileReader,
  boxType: string,
  startOffset: number,
  sizeBytes: number,
): Promise<number | undefined> {
  let offset = startOffset;
  for (let index = 0; index < MAX_CHUNK_COUNT && offset < sizeBytes; index += 1) {
    const box = await readHeader(reader, offset);
    if (hasSignature(box, 4, boxType)) {
      return offset + CHUNK_HEADER_BYTES;
    }
    const hasLargeSize = box.getUint32(0) === 1;
    offset += hasLargeSize ? box.getUint32(8) * 2 ** 32 + box.getUint32(12) : box.getUint32(0);
  }
  return undefined;
}

async function readMp4CreationDate(
  reader: FileReader,
  sizeBytes: number,
): Promise<Date | undefined> {
  const movieOffset = await findMp4Box(reader, 'moov', 0, sizeBytes);
  const headerOffset = movieOffset && (await findMp4Box(reader, 'mvhd', movieOffset, sizeBytes));
  if (!headerOffset) {
    return undefined;
  }
  const header = await readHeader(reader, headerOffset);
  // Version 1 has a 64-bit time, whose upper half is zero until 2040.
  const creationSec = header.getUint32(header.getUint8(0) === 1 ? 8 : 4);
  return new Date(MP4_EPOCH_MS + creationSec * 1000);
}

/** The length is stored in four bytes of seven bits each. */
function getId3TagBytes(header: DataView): number {
  const contentBytes = [6, 7, 8, 9].reduce((sum, offset) => sum * 128 + header.getUint8(offset), 0);
  return ID3_HEADER_BYTES + contentBytes;
}

/** Identifies a file by its content. Throws an ImportError for a format that cannot be imported. */
export async function readContainer(reader: FileReader, sizeBytes: number): Promise<Container> {
  const header = await readHeader(reader, 0);
  if (hasSignature(header, 4, 'ftyp')) {
    return { format: 'm4a', createdAt: await readMp4CreationDate(reader, sizeBytes) };
  }
  if (hasSignature(header, 0, 'RIFF') && hasSignature(header, 8, 'WAVE')) {
    await checkWavChunks(reader, sizeBytes);
    return { format: 'wav' };
  }
  const hasId3Tag = hasSignature(header, 0, 'ID3');
  const stream = hasId3Tag ? await readHeader(reader, getId3TagBytes(header)) : header;
  if (hasSignature(stream, 0, 'fLaC')) {
    return { format: 'flac' };
  }
  // Eleven synchronisation bits and Layer III. Raw AAC differs only in the layer bits.
  const isMp3Frame = (stream.getUint16(0) & 0xffe6) === 0xffe2;
  // Some tag editors leave padding that the tag's length does not include.
  const isPadding = hasId3Tag && stream.getUint8(0) === 0;
  if (isMp3Frame || isPadding) {
    return { format: 'mp3' };
  }
  throw new ImportError('unsupportedFormat');
}
