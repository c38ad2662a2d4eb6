import { contributionText } from '../i18n/contributionText';
import { logError } from '../logging/logError';
import type { RecordingRepository } from '../recordings/recordingRepository';
import type { SettingsStore } from '../settings/settingsStore';
import { createSerialQueue } from '../state/serialQueue';
import type { Contribution } from '../types/contribution';
import type { Recording } from '../types/recording';
import type { Services } from '../types/services';
import type { UploadResult } from './contributionApi';
import type { ContributionRepository } from './contributionRepository';
import {
  applyUploadResult,
  buildContributionDetails,
  canChangeConsent,
  canContribute,
  getUploadDelayMs,
} from './contributionRules';

/** The delay before another try when an upload is due but the server could not be reached. */
const POLL_INTERVAL_MS = 60_000;

export type UploadQueue = {
  queueContribution: (recording: Recording, archiveConsent: boolean) => Promise<void>;
  /** Rejects once an upload of the contribution has started. */
  setArchiveConsent: (id: string, archiveConsent: boolean) => Promise<void>;
  retryContribution: (id: string) => Promise<void>;
  /** Uploads everything that is due, oldest first, then sets the timer. Never rejects. */
  processQueue: () => Promise<void>;
  stopQueue: () => void;
};

type Dependencies = Pick<Services, 'connectivityMonitor' | 'contributionApi' | 'fileStorage'> & {
  contributionRepository: ContributionRepository;
  recordingRepository: RecordingRepository;
  settingsStore: SettingsStore;
};

export function startUploadQueue(dependencies: Dependencies): UploadQueue {
  const { connectivityMonitor, contributionApi, fileStorage } = dependencies;
  const { contributionRepository, recordingRepository, settingsStore } = dependencies;
  const { updateContribution } = contributionRepository;
  const runSerially = createSerialQueue();
  let uploadingId: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Excludes the upload in progress: if it succeeds, the user has to see that it was sent. */
  function isOrphaned({ id, recordingId, state }: Contribution): boolean {
    return (
      state !== 'sent' &&
      id !== uploadingId &&
      recordingRepository.getState().status === 'ready' &&
      !recordingRepository.getRecording(recordingId)
    );
  }

  async function removeOrphanedContributions(): Promise<void> {
    const { contributions } = contributionRepository.getState();
    for (const { id, recordingId } of contributions.filter(isOrphaned)) {
      // A recording is also absent from the library while its entry cannot be read or repaired.
      if (await recordingRepository.wasDeleted(recordingId)) {
        await contributionRepository.removeContributions(
          (current) => current.id === id && isOrphaned(current),
        );
      }
    }
  }

  async function sendContribution(contribution: Contribution): Promise<UploadResult> {
    const { id, recordingId, archiveConsent, details } = contribution;
    const recording = recordingRepository.getRecording(recordingId);
    const audioUri = recording && recordingRepository.getAudioUri(recording);
    if (!audioUri || !(await fileStorage.getFileInfo(audioUri))) {
      return { outcome: 'rejected', message: contributionText.missingFile };
    }
    return contributionApi.uploadContribution({ id, archiveConsent, ...details }, audioUri);
  }

  /** Resolves to false when the server could not be reached. */
  async function attemptUpload(id: string): Promise<boolean> {
    uploadingId = id;
    try {
      const contribution = await updateContribution(id, (current) => ({
        ...current,
        state: 'uploading',
        hasUploadStarted: true,
      }));
      if (!contribution) {
        return true;
      }
      const result = await sendContribution(contribution);
      await updateContribution(id, (current) => applyUploadResult(current, result, Date.now()));
      return result.outcome !== 'unreachable';
    } finally {
      uploadingId = null;
      await removeOrphanedContributions();
    }
  }

  async function uploadDueContributions(): Promise<void> {
    await contributionRepository.loadContributions();
    await removeOrphanedContributions();
    while (!isStopped && recordingRepository.getState().status === 'ready') {
      const { contributions } = contributionRepository.getState();
      const dueContribution = contributions.find(
        (candidate) => getUploadDelayMs(candidate, Date.now()) === 0,
      );
      if (
        !dueContribution ||
        !(await connectivityMonitor.isOnline()) ||
        !(await attemptUpload(dueContribution.id))
      ) {
        return;
      }
    }
  }

  function scheduleNextRun(): void {
    clearTimeout(timer);
    const delaysMs = contributionRepository
      .getState()
      .contributions.flatMap((contribution) => getUploadDelayMs(contribution, Date.now()) ?? [])
      .map((delayMs) => (delayMs === 0 ? POLL_INTERVAL_MS : delayMs));
    if (!isStopped && delaysMs.length > 0) {
      timer = setTimeout(() => void processQueue(), Math.min(...delaysMs));
    }
  }

  async function processQueue(): Promise<void> {
    await runSerially(uploadDueContributions).catch(logError);
    scheduleNextRun();
  }

  const subscriptions = [
    connectivityMonitor.subscribe(() => void processQueue()),
    recordingRepository.subscribeToDeletions(() => {
      removeOrphanedContributions().catch(logError);
    }),
  ];

  return {
    processQueue,
    async queueContribution(recording, archiveConsent) {
      if (!canContribute(recording)) {
        throw new Error(`A recording with source ${recording.source} cannot be contributed`);
      }
      await contributionRepository.addContribution({
        // One id for each recording, so that neither storage nor the server can hold it twice.
        id: recording.id,
        recordingId: recording.id,
        archiveConsent,
        state: 'queued',
        attempts: 0,
        queuedAt: new Date().toISOString(),
        hasUploadStarted: false,
        details: buildContributionDetails(recording, settingsStore.getState()),
      });
      void processQueue();
    },
    async setArchiveConsent(id, archiveConsent) {
      await updateContribution(id, (current) => {
        if (!canChangeConsent(current)) {
          throw new Error(`archiveConsent of contribution ${id} is fixed: its upload has started`);
        }
        return { ...current, archiveConsent };
      });
    },
    async retryContribution(id) {
      await updateContribution(id, (current) =>
        current.state === 'failed'
          ? { ...current, state: 'queued', attempts: 0, lastError: undefined }
          : current,
      );
      void processQueue();
    },
    stopQueue() {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
