import { buildRecording, storeContribution, storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { moveDocumentsDirectory } from '../../test/fakeStorage';
import { launchRuntime, relaunchRuntime } from '../../test/launchRuntime';

const MINUTE_MS = 60_000;
const SERVER_ERROR = { outcome: 'retryable', message: 'Server error' };

let runtime;
let recording;
let api;

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  services.connectivityMonitor.setOnline(true);
  recording = storeRecording(services.disk);
  api = services.contributionApi;
  runtime = await launchRuntime(services);
});

function advanceMinutes(minuteCount) {
  return jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
}

async function queueRecording(archiveConsent = false) {
  await runtime.uploadQueue.queueContribution(recording, archiveConsent);
  await advanceMinutes(0);
}

function getContributions() {
  return runtime.contributionRepository.getState().contributions;
}

describe('while offline', () => {
  beforeEach(async () => {
    runtime.connectivityMonitor.setOnline(false);
    await queueRecording();
  });

  it('makes no upload', async () => {
    await advanceMinutes(10);
    expect(api.uploads).toEqual([]);
  });

  it('sends on its timer when no connectivity event arrives', async () => {
    runtime.connectivityMonitor.isOnline = async () => true;
    await advanceMinutes(1);
    expect(getContributions()).toMatchObject([{ state: 'sent' }]);
  });

  it('sends on foreground when no connectivity event arrives', async () => {
    runtime.connectivityMonitor.isOnline = async () => true;
    runtime.appLifecycle.setVisibility('foreground');
    await advanceMinutes(0);
    expect(getContributions()).toMatchObject([{ state: 'sent' }]);
  });

  it('sends a consent that was changed while queued', async () => {
    await runtime.uploadQueue.setArchiveConsent(getContributions()[0].id, true);
    runtime.connectivityMonitor.setOnline(true);
    await advanceMinutes(0);
    expect(api.uploads).toMatchObject([{ fields: { archiveConsent: true } }]);
  });

  it('does not send a name that was entered after consent', async () => {
    await runtime.settingsStore.updateSettings({ contributorName: 'Later' });
    runtime.connectivityMonitor.setOnline(true);
    await advanceMinutes(0);
    expect(api.uploads[0].fields.contributorName).toBeUndefined();
  });

  it('sends after an update has moved the documents directory', async () => {
    moveDocumentsDirectory(runtime.disk, 'file:///new-container');
    runtime = await relaunchRuntime(runtime);

    runtime.connectivityMonitor.setOnline(true);
    await advanceMinutes(0);

    expect(getContributions()).toMatchObject([{ state: 'sent' }]);
  });

  it('queues one contribution for each recording', async () => {
    await queueRecording();
    expect(getContributions()).toHaveLength(1);
  });
});

describe('failed uploads', () => {
  it('does not count an unreachable server as an attempt', async () => {
    api.result = { outcome: 'unreachable' };
    await queueRecording();
    await advanceMinutes(120);
    expect(getContributions()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('fails at once on a rejection', async () => {
    api.result = { outcome: 'rejected', message: 'Not audio' };
    await queueRecording();
    expect(getContributions()).toMatchObject([{ state: 'failed', lastError: 'Not audio' }]);
  });

  it('retries after 1, 5, 30 and 30 minutes', async () => {
    const startMs = Date.now();
    const uploadMinutes = [];
    api.uploadContribution = async () => {
      uploadMinutes.push((Date.now() - startMs) / MINUTE_MS);
      return SERVER_ERROR;
    };
    await queueRecording();
    await advanceMinutes(200);
    expect(uploadMinutes).toEqual([0, 1, 6, 36, 66]);
  });

  it('fails after 5 attempts', async () => {
    api.result = SERVER_ERROR;
    await queueRecording();
    await advanceMinutes(66);
    expect(getContributions()).toMatchObject([{ state: 'failed', attempts: 5 }]);
  });

  it('resets the attempt count on a manual retry', async () => {
    api.result = SERVER_ERROR;
    await queueRecording();
    await advanceMinutes(66);
    await runtime.uploadQueue.retryContribution(getContributions()[0].id);
    await advanceMinutes(0);
    expect(getContributions()).toMatchObject([{ state: 'queued', attempts: 1 }]);
  });

  it('keeps the retry delay across a relaunch', async () => {
    api.result = SERVER_ERROR;
    await queueRecording();
    runtime = await relaunchRuntime(runtime);
    runtime.connectivityMonitor.setOnline(true);
    await advanceMinutes(0.9);
    expect(getContributions()).toMatchObject([{ state: 'queued' }]);
    await advanceMinutes(0.1);
    expect(getContributions()).toMatchObject([{ state: 'sent' }]);
  });

  it('does not wait for a retry time that was stored before the clock was set back', async () => {
    api.result = SERVER_ERROR;
    await queueRecording();
    jest.setSystemTime(new Date('2020-01-01'));
    await advanceMinutes(1);
    expect(api.uploads).toHaveLength(2);
  });

  it('fails when the audio file is missing', async () => {
    runtime.disk.files.clear();
    await queueRecording();
    expect(getContributions()[0].lastError).toMatch('file is missing');
  });

  it('fixes the consent once an upload has started', async () => {
    api.result = { outcome: 'unreachable' };
    await queueRecording(true);
    const change = runtime.uploadQueue.setArchiveConsent(getContributions()[0].id, false);
    await expect(change).rejects.toThrow('is fixed');
  });
});

describe('deleting the recording', () => {
  async function deleteDuringUpload(result) {
    api.result = new Promise((resolve) => setTimeout(() => resolve(result), 1000));
    await queueRecording();
    await runtime.recordingRepository.deleteRecording(recording.id);
    await advanceMinutes(0.5);
  }

  it('keeps a contribution whose upload in progress then succeeds', async () => {
    await deleteDuringUpload({ outcome: 'sent' });
    expect(getContributions()).toMatchObject([{ state: 'sent' }]);
  });

  it('removes a contribution whose upload in progress then fails', async () => {
    await deleteDuringUpload(SERVER_ERROR);
    expect(getContributions()).toEqual([]);
  });
});

it('resumes an interrupted upload with the same id', async () => {
  const { id } = storeContribution(runtime.disk, recording, { state: 'uploading' });
  runtime = await relaunchRuntime(runtime);
  runtime.connectivityMonitor.setOnline(true);
  await advanceMinutes(0);
  expect(runtime.contributionApi.uploads).toMatchObject([{ fields: { id } }]);
});

it('lists the other contributions beside a corrupt entry', async () => {
  const intact = storeContribution(runtime.disk, recording);
  runtime.disk.values.set('contribution:corrupt', '{"state":"que');

  runtime = await relaunchRuntime(runtime);

  expect(getContributions()).toEqual([intact]);
});

it('keeps queued contributions while the library cannot be read', async () => {
  const services = createFakeServices(runtime.disk);
  storeContribution(services.disk, recording);
  jest.spyOn(services.fileStorage, 'listFileNames').mockRejectedValue(new Error('I/O error'));
  runtime = await launchRuntime(services);
  expect(getContributions()).toMatchObject([{ state: 'queued' }]);
});

it('keeps the contribution of a recording whose entry cannot be repaired', async () => {
  const services = createFakeServices(runtime.disk);
  storeContribution(services.disk, recording);
  services.disk.values.set(`recording:${recording.id}`, '{"state":"sav');
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  runtime = await launchRuntime(services);
  expect(getContributions()).toMatchObject([{ state: 'queued' }]);
});

it('sends only the second consent when the first write failed but was stored', async () => {
  runtime.connectivityMonitor.setOnline(false);
  jest.spyOn(runtime.keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    runtime.disk.values.set(key, value);
    throw new Error('Disk full');
  });
  await expect(queueRecording(true)).rejects.toThrow('Disk full');
  await queueRecording(false);
  runtime = await relaunchRuntime(runtime);
  runtime.connectivityMonitor.setOnline(true);
  await advanceMinutes(0);
  expect(runtime.contributionApi.uploads).toMatchObject([{ fields: { archiveConsent: false } }]);
});

it('refuses an imported recording', async () => {
  const result = runtime.uploadQueue.queueContribution(buildRecording({ source: 'import' }), false);
  await expect(result).rejects.toThrow('cannot be contributed');
});
