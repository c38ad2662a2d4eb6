import { logError } from '../logging/logError';
import { createPendingRecording } from '../recordings/pendingRecording';
import type { RecordingRepository } from '../recordings/recordingRepository';
import { createSerialQueue } from '../state/serialQueue';
import type { Services } from '../types/services';
import { parseWatchFileName, type WatchFile } from './watchFileName';

type WatchImporter = {
  /** Moves each complete file into the library as a pending recording. Never rejects. */
  importInbox: () => Promise<void>;
  stopImporter: () => void;
};

type Dependencies = Pick<Services, 'fileStorage' | 'watchInbox'> & {
  recordingRepository: RecordingRepository;
};

/** Imports the inbox whenever a file arrives. The protocol is described in docs/watch.md. */
export function startWatchImporter(dependencies: Dependencies): WatchImporter {
  const { fileStorage, recordingRepository, watchInbox } = dependencies;
  const runSerially = createSerialQueue();

  async function wasImported(id: string): Promise<boolean> {
    await recordingRepository.loadRecordings();
    return recordingRepository.getRecording(id) !== undefined || recordingRepository.wasDeleted(id);
  }

  function addToLibrary(file: WatchFile, fileUri: string): Promise<void> {
    const recording = createPendingRecording({
      id: file.id,
      createdAt: new Date(file.recordedAtMs).toISOString(),
      durationSec: file.durationMs / 1000,
      source: 'watch',
      format: file.format,
    });
    return recordingRepository.addRecording(recording, fileUri);
  }

  async function importFile(fileName: string): Promise<void> {
    const file = parseWatchFileName(fileName);
    if (file === null) {
      return;
    }
    const fileUri = `${watchInbox.directoryUri}/${fileName}`;
    const fileInfo = await fileStorage.getFileInfo(fileUri);
    if (fileInfo === null) {
      return;
    }
    if (fileInfo.sizeBytes !== file.sizeBytes) {
      // The watch still has the file. On iOS its next attempt fails for as long as the name is taken.
      await fileStorage.deleteFile(fileUri);
      return;
    }
    if (await wasImported(file.id)) {
      await fileStorage.deleteFile(fileUri);
    } else {
      await addToLibrary(file, fileUri);
    }
    watchInbox.acknowledgeFile(fileName);
  }

  async function importFiles(): Promise<void> {
    for (const fileName of await fileStorage.listFileNames(watchInbox.directoryUri)) {
      await importFile(fileName).catch(logError);
    }
  }

  function importInbox(): Promise<void> {
    return runSerially(importFiles).catch(logError);
  }

  return { importInbox, stopImporter: watchInbox.subscribe(() => void importInbox()) };
}
