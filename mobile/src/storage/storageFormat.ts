import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';

export class UnsupportedStorageFormatError extends Error {}

/** Marks new storage with the current version. Refuses storage that a later release has written. */
export async function checkStorageFormat(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION));
  } else if (Number(storedVersion) > STORAGE_FORMAT_VERSION) {
    throw new UnsupportedStorageFormatError(
      `formatVersion must be at most ${STORAGE_FORMAT_VERSION}, received ${storedVersion}`,
    );
  }
}
