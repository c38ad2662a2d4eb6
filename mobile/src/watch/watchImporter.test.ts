import { createFakeServices } from '../../test/fakeServices';
import { flushPromises } from '../../test/flushPromises';
import { launchRuntime } from '../../test/launchRuntime';
import { pairFakeWatch, RECORDED_AT } from './test/fakeWatch';

let services;
let watch;
let runtime;

beforeEach(() => {
  services = createFakeServices();
  watch = pairFakeWatch(services);
});

function getRecordings() {
  return runtime.recordingRepository.getState().recordings;
}

function listInbox() {
  return services.fileStorage.listFileNames(services.watchInbox.directoryUri);
}

describe('a file that arrives before JavaScript starts', () => {
  beforeEach(() => watch.deliverFile(watch.recordFile()));

  it('is imported once and analysed at launch', async () => {
    runtime = await launchRuntime(services);
    expect(getRecordings()).toMatchObject([{ source: 'watch', status: 'analysed' }]);
  });

  it('stays on the watch while the library cannot be read', async () => {
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));
    await launchRuntime(services);
    expect(watch.getWaitingCount()).toBe(1);
  });
});

describe('a file that arrives while the app runs', () => {
  beforeEach(async () => {
    runtime = await launchRuntime(services);
  });

  async function deliverFile(file) {
    watch.deliverFile(file);
    await flushPromises();
    return file;
  }

  function deliverTruncatedFile(file) {
    return deliverFile({ ...file, bytes: file.bytes.slice(0, -1) });
  }

  async function returnToForeground() {
    services.appLifecycle.setVisibility('foreground');
    await flushPromises();
  }

  it('is pending, with the id, time and duration that the watch gave it', async () => {
    const { id } = await deliverFile(watch.recordFile());
    expect(getRecordings()).toMatchObject([
      { id, createdAt: RECORDED_AT, durationSec: 10, source: 'watch', status: 'pending' },
    ]);
  });

  it('is acknowledged', async () => {
    await deliverFile(watch.recordFile());
    expect(watch.getWaitingCount()).toBe(0);
  });

  it('is analysed when the app returns to the foreground', async () => {
    await deliverFile(watch.recordFile());
    await returnToForeground();
    expect(getRecordings()).toMatchObject([{ status: 'analysed' }]);
  });

  it('is imported once when it is announced twice', async () => {
    const file = watch.recordFile();
    await Promise.all([deliverFile(file), deliverFile(file)]);
    expect(getRecordings()).toHaveLength(1);
  });

  it('leaves the recording unchanged when it is delivered again', async () => {
    const file = await deliverFile(watch.recordFile());
    await runtime.recordingRepository.updateRecording(file.id, { note: 'By the pond' });
    await deliverFile(file);
    expect(getRecordings()).toMatchObject([{ note: 'By the pond' }]);
  });

  it('is acknowledged and removed from the inbox when it is delivered again', async () => {
    const file = await deliverFile(watch.recordFile());
    await deliverFile(file);
    expect(watch.getWaitingCount()).toBe(0);
    expect(await listInbox()).toEqual([]);
  });

  it('does not bring a deleted recording back', async () => {
    const file = await deliverFile(watch.recordFile());
    await runtime.recordingRepository.deleteRecording(file.id);
    await deliverFile(file);
    expect(getRecordings()).toEqual([]);
  });

  it('is neither imported nor acknowledged when it is truncated', async () => {
    await deliverTruncatedFile(watch.recordFile());
    expect(getRecordings()).toEqual([]);
    expect(watch.getWaitingCount()).toBe(1);
  });

  it('is imported when it follows a truncated copy', async () => {
    const file = watch.recordFile();
    await deliverTruncatedFile(file);
    await deliverFile(file);
    expect(getRecordings()).toHaveLength(1);
  });

  it('is not acknowledged when its record cannot be written', async () => {
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await deliverFile(watch.recordFile());
    expect(watch.getWaitingCount()).toBe(1);
  });

  it('is imported on the next return to the foreground after a failed write', async () => {
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await deliverFile(watch.recordFile());
    await returnToForeground();
    expect(getRecordings()).toHaveLength(1);
  });

  it('is listed as failed when it is complete but corrupt', async () => {
    await deliverFile(watch.recordFile(Uint8Array.of(1, 2, 3)));
    await returnToForeground();
    expect(getRecordings()).toMatchObject([{ status: 'failed' }]);
  });

  it('stays in the inbox when its name has an unknown format', async () => {
    await deliverFile({ fileName: 'unknown.m4a', bytes: Uint8Array.of(1) });
    expect(await listInbox()).toEqual(['unknown.m4a']);
  });
});
