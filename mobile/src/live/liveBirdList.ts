import { writeWavFile, type WavFileServices } from '../audio/writeWavFile';
import { logError } from '../logging/logError';
import { createPendingRecording } from '../recordings/pendingRecording';
import type { RecordingAnalyser } from '../recordings/recordingAnalyser';
import type { RecordingRepository } from '../recordings/recordingRepository';
import { createSerialQueue } from '../state/serialQueue';
import { createStore, type ReadonlyStore } from '../state/store';
import type { Coordinates, Recording } from '../types/recording';
import type { LiveClip } from './clipScheduler';
import type { LiveDetection } from './detectSpecies';

export type ClipStatus = 'unsaved' | 'saved' | 'saveFailed' | 'writeFailed';

export type LiveBird = Pick<LiveDetection, 'speciesId' | 'confidence' | 'isUnusual'> & {
  isSinging: boolean;
  lastHeardAt: string;
  clipStatus: ClipStatus;
  /** Set once the clip is in the library. */
  recordingId?: string;
};

/** The state lists the most recently added species first. No function rejects. */
export type LiveBirdList = ReadonlyStore<readonly LiveBird[]> & {
  /** Updates the list at once. Resolves when `clip` is on disk for each species that it improves. */
  addDetections: (
    detections: LiveDetection[],
    clip: LiveClip,
    position?: Coordinates,
  ) => Promise<void>;
  clearHighlights: () => void;
  /** Moves the species' best clip into the library, once. Resolves to whether it did. */
  saveClip: (speciesId: string) => Promise<boolean>;
  /** Removes the species whose saved recording has been deleted, so that it can be heard anew. */
  removeSavedBird: (recordingId: string) => void;
  /** Empties the list and deletes the clips that were not saved. */
  discardBirds: () => Promise<void>;
};

export type BirdListDependencies = WavFileServices & {
  recordingAnalyser: RecordingAnalyser;
  recordingRepository: RecordingRepository;
};

type StoredClip = { fileUri: string; clipScore: number; recording: Recording };

export function canSaveClip({ clipStatus }: LiveBird): boolean {
  return clipStatus === 'unsaved' || clipStatus === 'saveFailed';
}

export function createLiveBirdList(dependencies: BirdListDependencies): LiveBirdList {
  const { createUuid, fileStorage, recordingAnalyser, recordingRepository } = dependencies;
  const store = createStore<readonly LiveBird[]>([]);
  const storedClips = new Map<string, StoredClip>();
  // Replacing, saving and deleting a clip never overlap.
  const runSerially = createSerialQueue();

  function findBird(speciesId: string): LiveBird | undefined {
    return store.getState().find((bird) => bird.speciesId === speciesId);
  }

  function updateBird(speciesId: string, changes: Partial<LiveBird>): void {
    const birds = store.getState();
    store.setState(
      birds.map((bird) => (bird.speciesId === speciesId ? { ...bird, ...changes } : bird)),
    );
  }

  function clearHighlights(): void {
    for (const { speciesId } of store.getState().filter(({ isSinging }) => isSinging)) {
      updateBird(speciesId, { isSinging: false });
    }
  }

  function highlightBird({ speciesId, confidence, isUnusual }: LiveDetection): void {
    const changes = { isSinging: true, lastHeardAt: new Date().toISOString() };
    if (findBird(speciesId)) {
      updateBird(speciesId, changes);
    } else {
      store.setState([
        { speciesId, confidence, isUnusual, clipStatus: 'unsaved', ...changes },
        ...store.getState(),
      ]);
    }
  }

  /** Writes a new file before it deletes the previous one, so that a failed write loses nothing. */
  async function storeClipIfBetter(
    { speciesId, clipScore, confidence, isUnusual }: LiveDetection,
    { audio, createdAt, startSec, endSec }: LiveClip,
    position?: Coordinates,
  ): Promise<void> {
    const previousClip = storedClips.get(speciesId);
    const isSaved = findBird(speciesId)?.clipStatus === 'saved';
    if (isSaved || (previousClip && previousClip.clipScore >= clipScore)) {
      return;
    }
    try {
      const fileUri = await writeWavFile(dependencies, audio);
      const recording = createPendingRecording({
        id: createUuid(),
        source: 'phone',
        format: 'wav',
        createdAt,
        durationSec: endSec - startSec,
        position,
      });
      storedClips.set(speciesId, { fileUri, clipScore, recording });
      updateBird(speciesId, { confidence, isUnusual, clipStatus: 'unsaved' });
      if (previousClip) {
        await fileStorage.deleteFile(previousClip.fileUri);
      }
    } catch (error) {
      logError(error);
      if (!previousClip) {
        updateBird(speciesId, { clipStatus: 'writeFailed' });
      }
    }
  }

  async function saveClip(speciesId: string): Promise<boolean> {
    const storedClip = storedClips.get(speciesId);
    if (!storedClip) {
      return false;
    }
    const { recording, fileUri } = storedClip;
    try {
      await recordingRepository.addRecording(recording, fileUri);
    } catch (error) {
      logError(error);
      updateBird(speciesId, { clipStatus: 'saveFailed' });
      return false;
    }
    storedClips.delete(speciesId);
    updateBird(speciesId, { clipStatus: 'saved', recordingId: recording.id });
    void recordingAnalyser.analyseRecording(recording.id);
    return true;
  }

  async function discardBirds(): Promise<void> {
    store.setState([]);
    for (const { fileUri } of storedClips.values()) {
      await fileStorage.deleteFile(fileUri).catch(logError);
    }
    storedClips.clear();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    addDetections(detections, clip, position) {
      const listedDetections = detections.filter(
        ({ isListable, speciesId }) => isListable || findBird(speciesId),
      );
      clearHighlights();
      listedDetections.forEach(highlightBird);
      return runSerially(async () => {
        for (const detection of listedDetections) {
          await storeClipIfBetter(detection, clip, position);
        }
      });
    },
    clearHighlights,
    saveClip: (speciesId) => runSerially(() => saveClip(speciesId)),
    removeSavedBird: (id) =>
      store.setState(store.getState().filter(({ recordingId }) => recordingId !== id)),
    discardBirds: () => runSerially(discardBirds),
  };
}
