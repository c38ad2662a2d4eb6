import { createCaptureController, type CaptureController } from '../capture/captureController';
import { createCaptureReadiness, type CaptureReadiness } from '../capture/captureReadiness';
import { createMicrophoneLock, type MicrophoneLock } from '../capture/microphoneLock';
import {
  createContributionRepository,
  type ContributionRepository,
} from '../contributions/contributionRepository';
import { startUploadQueue, type UploadQueue } from '../contributions/uploadQueue';
import { createLocationRanking, type LocationRanking } from '../location/locationRanking';
import { logError } from '../logging/logError';
import { createPlaybackController, type PlaybackController } from '../playback/playbackController';
import { createRecordingAnalyser, type RecordingAnalyser } from '../recordings/recordingAnalyser';
import {
  createRecordingRepository,
  type RecordingRepository,
} from '../recordings/recordingRepository';
import { loadSettingsStore, type SettingsStore } from '../settings/settingsStore';
import { checkStorageFormat } from '../storage/storageFormat';
import type { Services } from '../types/services';
import { startWatchImporter } from '../watch/watchImporter';

/** The device services and the domain objects built on them. One exists for the life of the app. */
export type AppRuntime = Services & {
  captureController: CaptureController;
  captureReadiness: CaptureReadiness;
  contributionRepository: ContributionRepository;
  locationRanking: LocationRanking;
  microphoneLock: MicrophoneLock;
  playbackController: PlaybackController;
  recordingAnalyser: RecordingAnalyser;
  recordingRepository: RecordingRepository;
  settingsStore: SettingsStore;
  uploadQueue: UploadQueue;
  /** Runs at launch and on each return to the foreground. Never rejects. */
  resumePendingWork: () => Promise<void>;
  stopRuntime: () => void;
};

/** Resolves as soon as the user can record. The library loads afterwards. */
export async function startAppRuntime(services: Services): Promise<AppRuntime> {
  await checkStorageFormat(services.keyValueStorage);
  const settingsStore = await loadSettingsStore(services);
  // Before capture is possible, because the recorder writes a temporary file.
  await services.fileStorage.deleteTemporaryFiles().catch(logError);

  const captureReadiness = createCaptureReadiness(services);
  const recordingRepository = createRecordingRepository(services);
  const core = {
    ...services,
    captureReadiness,
    contributionRepository: createContributionRepository(services.keyValueStorage),
    locationRanking: createLocationRanking({ ...services, settingsStore }),
    microphoneLock: createMicrophoneLock(),
    recordingRepository,
    settingsStore,
  };
  const recordingAnalyser = createRecordingAnalyser(core);
  const captureController = createCaptureController({ ...core, recordingAnalyser });
  const playbackController = createPlaybackController(core);
  const uploadQueue = startUploadQueue(core);
  const watchImporter = startWatchImporter(core);

  async function resumePendingWork(): Promise<void> {
    captureReadiness.refreshReadiness().catch(logError);
    await recordingRepository.loadRecordings().catch(logError);
    await watchImporter.importInbox();
    await Promise.all([
      uploadQueue.processQueue(),
      recordingAnalyser.analyseUnfinishedRecordings(),
    ]);
  }

  const stopWatchingVisibility = services.appLifecycle.subscribe((visibility) => {
    if (visibility === 'foreground') {
      void resumePendingWork();
    }
  });
  void resumePendingWork();

  return {
    ...core,
    captureController,
    playbackController,
    recordingAnalyser,
    uploadQueue,
    resumePendingWork,
    stopRuntime() {
      stopWatchingVisibility();
      uploadQueue.stopQueue();
      watchImporter.stopImporter();
      playbackController.stopPlayback();
      void captureController.stopCapture();
    },
  };
}
