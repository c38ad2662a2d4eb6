// fflate either needs the whole archive in memory or finds the end of an entry by searching its
// content for a signature, and it verifies no checksum. This reader uses the central directory.
import { buf as computeCrc32 } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import type { FileReader } from '../storage/fileStorage';
import { BackupError } from './backupTask';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const DEFLATE_METHOD = 8;
/** Over ten times the largest recording, and above the directory of the largest backup. */
const MAX_BLOCK_BYTES = 16_000_000;

export type ZipEntry = {
  path: string;
  method: number;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
};

function checkIntegrity(isIntact: boolean, message: string): void {
  if (!isIntact) {
    throw new BackupError('damaged', message);
  }
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecordAt(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  return (
    offset + record.byteCount <= view.byteLength &&
    view.getUint32(offset, true) === record.signature
  );
}

async function readBlock(
  reader: FileReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  checkIntegrity(byteCount <= MAX_BLOCK_BYTES, `byteCount ${byteCount} exceeds ${MAX_BLOCK_BYTES}`);
  return reader.readBytes(offset, byteCount);
}

async function readDirectory(reader: FileReader, fileSizeBytes: number): Promise<Uint8Array> {
  const tailOffset = Math.max(0, fileSizeBytes - END_RECORD.byteCount - MAX_COMMENT_BYTES);
  const tail = createView(await readBlock(reader, tailOffset, fileSizeBytes - tailOffset));
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (hasRecordAt(tail, offset, END_RECORD)) {
      return readBlock(
        reader,
        tail.getUint32(offset + 16, true),
        tail.getUint32(offset + 12, true),
      );
    }
  }
  const head = createView(await readBlock(reader, 0, LOCAL_HEADER.byteCount));
  const failure = hasRecordAt(head, 0, LOCAL_HEADER) ? 'damaged' : 'notBackup';
  throw new BackupError(failure, 'The file has no end of central directory record');
}

export async function listZipEntries(
  reader: FileReader,
  fileSizeBytes: number,
): Promise<ZipEntry[]> {
  const directory = await readDirectory(reader, fileSizeBytes);
  const view = createView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.length) {
    checkIntegrity(hasRecordAt(view, offset, DIRECTORY_HEADER), `No header at offset ${offset}`);
    const pathOffset = offset + DIRECTORY_HEADER.byteCount;
    const pathEnd = pathOffset + view.getUint16(offset + 28, true);
    const extraAndCommentBytes =
      view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
    entries.push({
      path: strFromU8(directory.subarray(pathOffset, pathEnd), true),
      method: view.getUint16(offset + 10, true),
      crc32: view.getInt32(offset + 16, true),
      compressedBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = pathEnd + extraAndCommentBytes;
  }
  return entries;
}

function inflateEntry({ path, sizeBytes }: ZipEntry, compressed: Uint8Array): Uint8Array {
  checkIntegrity(sizeBytes <= MAX_BLOCK_BYTES, `Entry ${path} exceeds ${MAX_BLOCK_BYTES} bytes`);
  try {
    return inflateSync(compressed, { out: new Uint8Array(sizeBytes) });
  } catch (error) {
    throw new BackupError('damaged', `Entry ${path} cannot be inflated: ${String(error)}`);
  }
}

/** Returns the content of `entry` after verifying its checksum. */
export async function readZipEntry(reader: FileReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = createView(await readBlock(reader, entry.headerOffset, LOCAL_HEADER.byteCount));
  checkIntegrity(hasRecordAt(header, 0, LOCAL_HEADER), `Entry ${entry.path} has no local header`);
  const pathAndExtraBytes = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.byteCount + pathAndExtraBytes;
  const stored = await readBlock(reader, dataOffset, entry.compressedBytes);
  const content = entry.method === DEFLATE_METHOD ? inflateEntry(entry, stored) : stored;
  checkIntegrity(computeCrc32(content) === entry.crc32, `Entry ${entry.path} has a wrong CRC-32`);
  return content;
}
