import { storeSettings } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';

let services;
let runtime;
let outcomes;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  storeSettings(services.disk, { useLocation: true });
  runtime = await launchRuntime(services);
  outcomes = [];
  runtime.captureController.subscribeToOutcomes(({ type }) => outcomes.push(type));
});

async function tapRecordButton(durationSec = 0) {
  await runtime.captureController.toggleCapture();
  await jest.advanceTimersByTimeAsync(durationSec * 1000);
}

async function recordAudio(durationSec) {
  await tapRecordButton(durationSec);
  await tapRecordButton();
}

function getRecordings() {
  return runtime.recordingRepository.getState().recordings;
}

describe('duration limits', () => {
  it('saves a recording of exactly 3 s', async () => {
    await recordAudio(3);
    expect(getRecordings()).toMatchObject([{ durationSec: 3, source: 'phone' }]);
  });

  it('leaves no file for a recording under 3 s', async () => {
    await recordAudio(2.9);
    expect(services.disk.files.size).toBe(0);
  });

  it('ignores a tap that coincides with the 30 s limit', async () => {
    await recordAudio(30);
    expect(getRecordings()).toHaveLength(1);
    expect(services.audioRecorder.isRecording).toBe(false);
  });
});

describe('double taps', () => {
  it('keeps recording after a double tap on start', async () => {
    await recordAudio(0.15);
    expect(services.audioRecorder.isRecording).toBe(true);
  });

  it('starts one recorder when the second tap arrives during startup', async () => {
    jest.spyOn(services.audioRecorder, 'startRecording');
    await Promise.all([tapRecordButton(), tapRecordButton()]);
    expect(services.audioRecorder.startRecording).toHaveBeenCalledTimes(1);
  });

  it('starts no second recording after a double tap on stop', async () => {
    await recordAudio(5);
    await tapRecordButton(30);
    expect(outcomes).toEqual(['saved']);
  });
});

describe.each([
  ['a lost microphone', () => services.audioRecorder.interruptRecording()],
  ['backgrounding', () => services.appLifecycle.setVisibility('background')],
])('%s', (_name, interruptCapture) => {
  async function interruptCaptureAfter(durationSec) {
    await tapRecordButton(durationSec);
    interruptCapture();
    await jest.advanceTimersByTimeAsync(1000);
  }

  it('saves and analyses the first 8 s', async () => {
    await interruptCaptureAfter(8);
    expect(getRecordings()).toMatchObject([{ durationSec: 8, status: 'analysed' }]);
  });

  it('reports 2 s as too short', async () => {
    await interruptCaptureAfter(2);
    expect(outcomes).toEqual(['tooShort']);
  });

  it('allows the next recording', async () => {
    await interruptCaptureAfter(8);
    services.appLifecycle.setVisibility('foreground');
    await recordAudio(5);
    expect(outcomes).toEqual(['saved', 'saved']);
  });
});

describe('failures', () => {
  it.each([
    ['the file is empty', () => (services.audioRecorder.buildFileBytes = () => new Uint8Array())],
    [
      'the move fails',
      () => jest.spyOn(services.fileStorage, 'moveFile').mockRejectedValue('full'),
    ],
    [
      'the write fails',
      () => jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue('full'),
    ],
  ])('keeps no entry and no file when %s', async (_name, injectFault) => {
    injectFault();
    await recordAudio(5);
    expect(outcomes).toEqual(['saveFailed']);
    expect([...services.disk.values.keys()].sort()).toEqual(['formatVersion', 'settings']);
    expect(services.disk.files.size).toBe(0);
  });

  it('allows the next recording after the recorder failed to start', async () => {
    jest.spyOn(services.audioRecorder, 'startRecording').mockRejectedValueOnce(new Error('busy'));
    await tapRecordButton();
    await recordAudio(5);
    expect(outcomes).toEqual(['startFailed', 'saved']);
  });
});

describe('device resources', () => {
  function getActiveResources() {
    const { audioRecorder, device, locationProvider } = services;
    return [audioRecorder.isRecording, device.isScreenAwake, locationProvider.watcherCount > 0];
  }

  it('holds the microphone, wake lock and location request during capture', async () => {
    await tapRecordButton(1);
    expect(getActiveResources()).toEqual([true, true, true]);
  });

  it('releases the microphone, wake lock and location request after stop', async () => {
    await recordAudio(5);
    expect(getActiveResources()).toEqual([false, false, false]);
  });

  it('loads the model before stop', async () => {
    await tapRecordButton(1);
    expect(services.classifier.isLoaded).toBe(true);
  });

  it('gives haptic feedback on start and on stop', async () => {
    await recordAudio(5);
    expect(services.device.hapticEvents).toEqual(['captureStart', 'captureStop']);
  });
});

describe('location', () => {
  it('stores the position that arrives during capture', async () => {
    services.locationProvider.position = { lat: 42.4, lon: -76.5 };
    await recordAudio(5);
    expect(getRecordings()).toMatchObject([{ lat: 42.4, lon: -76.5 }]);
  });

  it('stores no coordinates without a position fix', async () => {
    await recordAudio(5);
    expect(getRecordings()[0]).not.toHaveProperty('lat');
  });

  it('stores no coordinates when the setting is off', async () => {
    services.locationProvider.position = { lat: 42.4, lon: -76.5 };
    await runtime.settingsStore.updateSettings({ useLocation: false });
    await recordAudio(5);
    expect(getRecordings()[0]).not.toHaveProperty('lat');
  });
});
