import { strFromU8 } from 'fflate';

import type { FileReader } from '../storage/fileStorage';
import { parseJson } from '../storage/storedJson';
import {
  BACKUP_FORMAT_VERSION,
  getPartPath,
  MANIFEST_PATH,
  manifestSchema,
  partSchema,
  type BackupRecord,
} from './backupFormat';
import { BackupError } from './backupTask';
import { listZipEntries, readZipEntry, type ZipEntry } from './zipReader';

/** An absolute path, a drive letter or a parent directory segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export type BackupArchive = {
  records: BackupRecord[];
  getSizeBytes: (path: string) => number;
  readEntry: (path: string) => Promise<Uint8Array>;
};

/** Indexes entries by their path from the manifest, which a second zipping puts in a directory. */
function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const paths = entries.map(({ path }) => path.replace(/\\/g, '/'));
  const unsafePath = paths.find((path) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafePath !== undefined) {
    throw new BackupError('unsafePath', `Entry path ${unsafePath} leaves the archive`);
  }
  const manifestPath = paths.find((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPath === undefined) {
    throw new BackupError('notBackup', `The archive has no ${MANIFEST_PATH}`);
  }
  const prefix = manifestPath.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map<string, ZipEntry>();
  paths.forEach((path, index) => {
    if (path.startsWith(prefix)) {
      entriesByPath.set(path.slice(prefix.length), entries[index]);
    }
  });
  return entriesByPath;
}

/** Reads and validates the records of a backup. Audio is read, and verified, by `readEntry`. */
export async function openBackupArchive(
  reader: FileReader,
  fileSizeBytes: number,
): Promise<BackupArchive> {
  const entriesByPath = indexEntries(await listZipEntries(reader, fileSizeBytes));

  function getEntry(path: string): ZipEntry {
    const entry = entriesByPath.get(path);
    if (!entry) {
      throw new BackupError('damaged', `The archive has no entry ${path}`);
    }
    return entry;
  }

  async function readEntry(path: string): Promise<Uint8Array> {
    return readZipEntry(reader, getEntry(path));
  }

  async function readJson(path: string): Promise<unknown> {
    return parseJson(strFromU8(await readEntry(path)));
  }

  const manifest = manifestSchema.safeParse(await readJson(MANIFEST_PATH));
  if (!manifest.success) {
    throw new BackupError('notBackup', manifest.error.message);
  }
  const { formatVersion, recordingCount } = manifest.data;
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', `formatVersion ${formatVersion} is not supported`);
  }

  const records: BackupRecord[] = [];
  for (let partIndex = 0; records.length < recordingCount; partIndex += 1) {
    const part = partSchema.safeParse(await readJson(getPartPath(partIndex)));
    if (!part.success) {
      throw new BackupError('damaged', part.error.message);
    }
    records.push(...part.data);
  }
  return { records, readEntry, getSizeBytes: (path) => getEntry(path).sizeBytes };
}
