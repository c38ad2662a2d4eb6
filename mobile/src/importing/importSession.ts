import { LOW_STORAGE_BYTES } from '../constants/limits';
import { logError } from '../logging/logError';
import type { RecordingAnalyser } from '../recordings/recordingAnalyser';
import { createSerialQueue } from '../state/serialQueue';
import { createStore, type ReadonlyStore } from '../state/store';
import type { Services } from '../types/services';
import { ImportError, type ImportFailure } from './importError';
import { importRecording, type ImportDependencies } from './importRecording';
import { openImportFile, type ImportFile } from './openImportFile';

export type ImportState =
  | { phase: 'idle' }
  | { phase: 'opening' }
  | { phase: 'ready'; file: ImportFile; recordedAt: Date }
  | { phase: 'importing'; file: ImportFile; fraction: number }
  | { phase: 'failed'; failure: ImportFailure };

/** No function rejects: a failure becomes the state. */
export type ImportSession = ReadonlyStore<ImportState> & {
  chooseFile: () => Promise<void>;
  setRecordedAt: (recordedAt: Date) => void;
  /** Resolves to the id of the new recording, or to null when none was added. */
  startImport: () => Promise<string | null>;
  /** Returns to `ready`, with the same file and date. */
  cancelImport: () => void;
  /** Cancels the import, deletes the temporary copy of the file and returns to `idle`. */
  closeSession: () => Promise<void>;
};

type Dependencies = ImportDependencies &
  Pick<Services, 'filePicker'> & { recordingAnalyser: RecordingAnalyser };

export function createImportSession(dependencies: Dependencies): ImportSession {
  const { filePicker, fileStorage, recordingAnalyser } = dependencies;
  const store = createStore<ImportState>({ phase: 'idle' });
  // Closing waits in this queue, so that it deletes the file only after its last use.
  const runSerially = createSerialQueue();
  let abortController = new AbortController();
  let temporaryUri: string | null = null;

  async function deleteTemporaryFile(): Promise<void> {
    if (temporaryUri !== null) {
      await fileStorage.deleteFile(temporaryUri).catch(logError);
      temporaryUri = null;
    }
  }

  async function identifyFailure(error: unknown, fallback: ImportFailure): Promise<ImportFailure> {
    if (error instanceof ImportError) {
      return error.failure;
    }
    // The platforms share no error code for a full disk.
    const availableBytes = await fileStorage.getAvailableBytes().catch(logError);
    return (availableBytes ?? Infinity) < LOW_STORAGE_BYTES ? 'diskFull' : fallback;
  }

  async function reportFailure(error: unknown, fallback: ImportFailure): Promise<void> {
    logError(error);
    await deleteTemporaryFile();
    store.setState({ phase: 'failed', failure: await identifyFailure(error, fallback) });
  }

  async function pickAndOpenFile(previousState: ImportState): Promise<void> {
    try {
      const pickedFile = await filePicker.pickFile('audio');
      if (pickedFile === null) {
        store.setState(previousState);
        return;
      }
      await deleteTemporaryFile();
      const file = await openImportFile(dependencies, pickedFile);
      temporaryUri = file.fileUri;
      store.setState({ phase: 'ready', file, recordedAt: file.suggestedDate });
    } catch (error) {
      await reportFailure(error, 'unreadable');
    }
  }

  async function runImport(file: ImportFile, recordedAt: Date): Promise<string | null> {
    try {
      const recordingId = await importRecording(dependencies, file, {
        recordedAt,
        signal: abortController.signal,
        onProgress: (fraction) => store.setState({ phase: 'importing', file, fraction }),
      });
      if (recordingId === null) {
        store.setState({ phase: 'ready', file, recordedAt });
      } else {
        void recordingAnalyser.analyseRecording(recordingId);
        await deleteTemporaryFile();
      }
      return recordingId;
    } catch (error) {
      await reportFailure(error, 'unknown');
      return null;
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async chooseFile() {
      const state = store.getState();
      if (state.phase !== 'opening' && state.phase !== 'importing') {
        store.setState({ phase: 'opening' });
        await runSerially(() => pickAndOpenFile(state));
      }
    },
    setRecordedAt(recordedAt) {
      const state = store.getState();
      if (state.phase === 'ready') {
        // A date picker keeps the time of day, which for today may still be ahead.
        store.setState({ ...state, recordedAt: recordedAt > new Date() ? new Date() : recordedAt });
      }
    },
    async startImport() {
      const state = store.getState();
      if (state.phase !== 'ready') {
        return null;
      }
      abortController = new AbortController();
      store.setState({ phase: 'importing', file: state.file, fraction: 0 });
      return runSerially(() => runImport(state.file, state.recordedAt));
    },
    cancelImport: () => abortController.abort(),
    async closeSession() {
      abortController.abort();
      await runSerially(deleteTemporaryFile);
      store.setState({ phase: 'idle' });
    },
  };
}
