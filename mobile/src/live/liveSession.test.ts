import { flushPromises } from '../../test/flushPromises';
import { launchRuntime } from '../../test/launchRuntime';
import { createLiveSession } from './liveSession';
import { streamAudio } from './test/streamAudio';

let runtime;
let session;

beforeEach(async () => {
  runtime = await launchRuntime();
  await runtime.locationRanking.enableLocation();
  session = createLiveSession(runtime);
});

function listHeldResources() {
  const resources = {
    stream: runtime.audioStream.isStreaming,
    microphoneLock: runtime.microphoneLock.getState(),
    wakeLock: runtime.device.isScreenAwake,
    location: runtime.locationProvider.watcherCount > 0,
  };
  return Object.keys(resources).filter((name) => resources[name]);
}

/** Returns a function that lets the next analysis finish. */
function delayNextAnalysis() {
  const { analyseAudio } = runtime.classifier;
  let finishAnalysis;
  const delay = new Promise((resolve) => (finishAnalysis = resolve));
  jest
    .spyOn(runtime.classifier, 'analyseAudio')
    .mockImplementationOnce((audio) => delay.then(() => analyseAudio(audio)));
  return finishAnalysis;
}

describe('startListening', () => {
  it('holds the microphone, the wake lock and the location request', async () => {
    await session.startListening();

    expect(listHeldResources()).toEqual(['stream', 'microphoneLock', 'wakeLock', 'location']);
  });

  it('starts one stream for a double tap', async () => {
    const startStream = jest.spyOn(runtime.audioStream, 'startStream');

    await Promise.all([session.startListening(), session.startListening()]);

    expect(startStream).toHaveBeenCalledTimes(1);
    expect(session.phase.getState()).toBe('listening');
  });

  it('does not run beside the recorder', async () => {
    await runtime.captureController.toggleCapture();

    await session.startListening();

    expect(session.phase.getState()).toBe('startFailed');
  });

  it("does not release the recorder's lock", async () => {
    await runtime.captureController.toggleCapture();

    await session.startListening();
    await session.closeSession();

    expect(runtime.microphoneLock.getState()).toBe(true);
  });

  it('holds nothing when the microphone is denied', async () => {
    runtime.microphonePermission.status = 'denied';

    await session.startListening();

    expect(listHeldResources()).toEqual([]);
  });

  it('holds nothing when the stream fails to start', async () => {
    jest.spyOn(runtime.audioStream, 'startStream').mockRejectedValue(new Error('Device busy'));

    await session.startListening();

    expect(session.phase.getState()).toBe('startFailed');
    expect(listHeldResources()).toEqual([]);
  });

  it('stops when the app went to the background during the start', async () => {
    const start = session.startListening();
    runtime.appLifecycle.setVisibility('background');
    await start;

    expect(listHeldResources()).toEqual([]);
  });

  it('blocks playback', async () => {
    runtime.outputRouteMonitor.setOutputRoute({ kind: 'headset' });
    await session.startListening();

    await runtime.playbackController.playClips([
      { trackId: 'track', getFileUri: async () => 'file:///a.wav', startSec: 0, offsetSec: 0 },
    ]);

    expect(runtime.audioPlayer.sounds).toEqual([]);
  });
});

describe.each([
  ['paused', () => session.pauseListening()],
  ['background', () => runtime.appLifecycle.setVisibility('background')],
  ['interrupted', () => runtime.audioStream.interruptStream()],
  [
    'analysisFailed',
    () => {
      jest.spyOn(runtime.classifier, 'analyseAudio').mockRejectedValueOnce(new Error('No memory'));
      return streamAudio(runtime, 1.5);
    },
  ],
])('a stop with reason %s', (expectedPhase, causeStop) => {
  beforeEach(async () => {
    await session.startListening();
    await streamAudio(runtime, 3, { norcar: 0.9 });
    await causeStop();
    await flushPromises();
  });

  it('releases every resource', () => {
    expect(session.phase.getState()).toBe(expectedPhase);
    expect(listHeldResources()).toEqual([]);
  });

  it('keeps the list, without highlights', () => {
    expect(session.birdList.getState()).toMatchObject([{ speciesId: 'norcar', isSinging: false }]);
  });

  it('can be resumed', async () => {
    runtime.appLifecycle.setVisibility('foreground');

    await session.startListening();
    await streamAudio(runtime, 3, { amerob: 0.9 });

    expect(session.birdList.getState()).toHaveLength(2);
  });
});

describe('closeSession', () => {
  it('releases a stream that was still starting', async () => {
    await Promise.all([session.startListening(), session.closeSession()]);

    expect(listHeldResources()).toEqual([]);
  });

  it('releases the microphone lock when the stream fails to stop', async () => {
    const stop = () => Promise.reject(new Error('Stream lost'));
    jest.spyOn(runtime.audioStream, 'startStream').mockResolvedValue({ stop });
    await session.startListening();

    await session.closeSession();

    expect(listHeldResources()).toEqual([]);
  });

  it('lets the recorder start while an analysis is still running', async () => {
    delayNextAnalysis();
    await session.startListening();
    await streamAudio(runtime, 3);

    await session.closeSession();
    await runtime.captureController.toggleCapture();

    expect(runtime.audioRecorder.isRecording).toBe(true);
  });

  it('writes no clip for an analysis that finishes afterwards', async () => {
    const finishAnalysis = delayNextAnalysis();
    await session.startListening();
    await streamAudio(runtime, 3, { norcar: 0.9 });

    await session.closeSession();
    finishAnalysis();
    await flushPromises();

    expect(runtime.disk.files.size).toBe(0);
  });
});
