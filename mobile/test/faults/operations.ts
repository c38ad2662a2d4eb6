import { BACKUP_ACTIONS } from '../../src/backup/backupActions';
import { canChangeConsent } from '../../src/contributions/contributionRules';
import type { AppRuntime } from '../../src/runtime/appRuntime';
import { createSequentialUuid } from '../factories';
import type { FakeServices } from '../fakeServices';
import { buildBackupBytes, buildWatchCopy, type Environment, type WatchCopy } from './environment';

const CAPTURE_SEC = 5;
const LONGEST_RETRY_DELAY_MS = 30 * 60_000;

export type Context = Environment & { runtime: AppRuntime & FakeServices };

/** Runs `operate` only when the user can see the model's recording at `recordingIndex`. */
function targetRecording(operate) {
  return async (context: Context, { recordingIndex = 0, ...parameters }) => {
    const { model, runtime } = context;
    const expected = model.recordings.at(recordingIndex);
    const recording = runtime.recordingRepository
      .getState()
      .recordings.find((candidate) => model.findRecording(candidate) === expected);
    if (recording) {
      const contribution = runtime.contributionRepository
        .getState()
        .contributions.find(({ recordingId }) => recordingId === recording.id);
      await operate({ ...context, expected, recording, contribution }, parameters);
    }
  };
}

function editRecording({ model, runtime, expected, recording }, changes) {
  return model.trackWrite(expected, changes, () =>
    runtime.recordingRepository.updateRecording(recording.id, changes),
  );
}

function deliverWatchCopies({ disk, runtime }: Context, copies: WatchCopy[]) {
  for (const { fileName, audio } of copies) {
    disk.files.set(`${runtime.watchInbox.directoryUri}/${fileName}`, audio);
  }
  runtime.device.announceWatchFile();
}

/** What the user, the watch and the network do. Each tells the model what to expect. */
export const OPERATIONS = {
  async recordOnPhone({ model, runtime: { audioRecorder, captureController } }: Context) {
    if (captureController.phase.getState() !== 'idle') {
      return;
    }
    jest.advanceTimersByTime(1000);
    await captureController.toggleCapture();
    const createdAt = new Date().toISOString();
    const expected = model.addRecording({ source: 'phone', createdAt, durationSec: CAPTURE_SEC });
    audioRecorder.buildFileBytes = () => expected.audio;
    jest.advanceTimersByTime(CAPTURE_SEC * 1000);
    const unsubscribe = captureController.subscribeToOutcomes(({ type }) => {
      if (type === 'saved') {
        model.requireValues(expected, { isPresent: true });
      }
    });
    await captureController.stopCapture();
    unsubscribe();
  },

  analyseRecording: targetRecording(async ({ model, runtime, expected, recording }) => {
    await runtime.recordingAnalyser.analyseRecording(recording.id);
    if (runtime.recordingRepository.getRecording(recording.id)?.status === 'analysed') {
      model.requireValues(expected, { hasMatches: true });
    }
  }),

  confirmSpecies: targetRecording((target, { confirmedSpeciesId }) =>
    editRecording(target, { confirmedSpeciesId }),
  ),

  writeNote: targetRecording((target, { note }) => editRecording(target, { note })),

  deleteRecording: targetRecording(({ backupRecords, model, runtime, expected, recording }) => {
    // Only a restore may bring the recording back, and then with the values of the backup.
    const { note, confirmedSpeciesId } = backupRecords.get(expected)?.recording ?? recording;
    return model.trackWrite(expected, { isPresent: false, note, confirmedSpeciesId }, () =>
      runtime.recordingRepository.deleteRecording(recording.id),
    );
  }),

  queueContribution: targetRecording(async (target, { archiveConsent }) => {
    const { model, runtime, expected, recording, contribution } = target;
    if (!contribution && runtime.contributionRepository.getState().status === 'ready') {
      await model.trackWrite(expected, { archiveConsent }, () =>
        runtime.uploadQueue.queueContribution(recording, archiveConsent),
      );
    }
  }),

  changeConsent: targetRecording(async ({ model, runtime, expected, contribution }) => {
    if (contribution && canChangeConsent(contribution)) {
      const archiveConsent = !contribution.archiveConsent;
      const change = model.trackWrite(expected, { archiveConsent }, () =>
        runtime.uploadQueue.setArchiveConsent(contribution.id, archiveConsent),
      );
      // The app refuses the change when a concurrent upload starts first.
      await change.catch((error) => expect(error.message).toMatch('is fixed'));
    }
  }),

  async retryContributions({ runtime: { contributionRepository, uploadQueue } }: Context) {
    const { contributions } = contributionRepository.getState();
    for (const { id } of contributions.filter(({ state }) => state === 'failed')) {
      await uploadQueue.retryContribution(id);
    }
  },

  async recordOnWatch(context: Context) {
    const expected = context.model.addRecording({
      id: createSequentialUuid(),
      source: 'watch',
      createdAt: '2026-05-15T06:30:00.000Z',
      durationSec: CAPTURE_SEC,
    });
    // The watch has reported the recording as saved, and sends it until the phone acknowledges it.
    context.model.requireValues(expected, { isPresent: true });
    context.watchCopies.push(buildWatchCopy(expected));
    deliverWatchCopies(context, context.watchCopies.slice(-1));
  },

  async resendUnacknowledgedFiles(context: Context) {
    const copies = context.watchCopies.filter(({ isAcknowledged }) => !isAcknowledged);
    deliverWatchCopies(context, copies);
  },

  /** The watch does this when the acknowledgements were lost. */
  async resendAllFiles(context: Context) {
    deliverWatchCopies(context, context.watchCopies);
  },

  async restoreBackup(context: Context) {
    const { backupRecords, disk, model, runtime } = context;
    const bytes = buildBackupBytes(context);
    const fileUri = runtime.fileStorage.getTemporaryUri(createSequentialUuid());
    disk.files.set(fileUri, bytes);
    runtime.device.pickedFile = { fileUri, name: 'backup.zip', sizeBytes: bytes.length };
    const missingRecordings = [...backupRecords.keys()].filter(
      ({ metadata }) => !runtime.recordingRepository.getRecording(metadata.id),
    );
    backupRecords.forEach(({ contribution }, expected) =>
      model.allowValues(expected, {
        isPresent: true,
        archiveConsent: contribution?.archiveConsent,
      }),
    );
    await BACKUP_ACTIONS.restore(runtime, () => {});
    missingRecordings.forEach((expected) => model.requireValues(expected, { isPresent: true }));
  },

  async setNetworkState({ runtime, server }: Context, { networkState }) {
    server.networkState = networkState;
    runtime.connectivityMonitor.setOnline(networkState !== 'offline');
  },

  async enterForeground({ runtime }: Context) {
    runtime.appLifecycle.setVisibility('foreground');
  },

  async skipRetryDelay({ runtime }: Context) {
    if (runtime.captureController.phase.getState() === 'idle') {
      jest.advanceTimersByTime(LONGEST_RETRY_DELAY_MS);
    }
  },
};

export type Operation = {
  name: keyof typeof OPERATIONS;
  /** The operation starts after this many calls of its step, or earlier when the app is idle. */
  startCallIndex?: number;
  recordingIndex?: number;
  note?: string;
  confirmedSpeciesId?: string;
  archiveConsent?: boolean;
  networkState?: Environment['server']['networkState'];
};
