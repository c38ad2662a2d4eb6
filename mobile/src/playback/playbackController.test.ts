import { launchRuntime } from '../../test/launchRuntime';

const EARBUDS = { id: 'AA:BB', name: 'Earbuds' };

let runtime;
let notices;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await launchRuntime();
  runtime.outputRouteMonitor.setOutputRoute({ kind: 'headset' });
  notices = [];
  runtime.playbackController.subscribeToNotices(({ type }) => notices.push(type));
});

function playFiles(...fileUris) {
  return runtime.playbackController.playClips(
    fileUris.map((uri) => ({
      trackId: uri,
      getFileUri: async () => uri,
      startSec: 0,
      offsetSec: 0,
    })),
  );
}

function getAudibleSounds() {
  return runtime.audioPlayer.getAudibleSounds();
}

describe('starting', () => {
  it('plays at full volume on a headset', async () => {
    await playFiles('a');
    expect(getAudibleSounds()).toMatchObject([{ volume: 1 }]);
  });

  it('refuses the loudspeaker in Bird-Safe mode', async () => {
    runtime.outputRouteMonitor.setOutputRoute({ kind: 'loudspeaker' });
    await playFiles('a');
    expect(getAudibleSounds()).toEqual([]);
    expect(notices).toEqual(['headphonesRequired']);
  });

  it('caps the loudspeaker at 0.5 when Bird-Safe is off', async () => {
    runtime.outputRouteMonitor.setOutputRoute({ kind: 'loudspeaker' });
    await runtime.settingsStore.updateSettings({ birdSafe: false });
    await playFiles('a');
    expect(getAudibleSounds()).toMatchObject([{ volume: 0.5 }]);
  });

  it('refuses a Bluetooth device other than the confirmed one', async () => {
    await runtime.settingsStore.updateSettings({ confirmedHeadsets: [EARBUDS] });
    const device = { id: 'CC:DD', name: 'Patio' };
    runtime.outputRouteMonitor.setOutputRoute({ kind: 'bluetooth', device });
    await playFiles('a');
    expect(notices).toEqual(['unconfirmedDevice']);
  });

  it('reads the route after loading has changed the audio session', async () => {
    runtime.outputRouteMonitor.getOutputRoute = () => ({
      kind: runtime.audioPlayer.sounds.length === 0 ? 'headset' : 'loudspeaker',
    });
    await playFiles('a');
    expect(getAudibleSounds()).toEqual([]);
  });

  it('refuses to play during capture', async () => {
    await runtime.captureController.toggleCapture();
    await playFiles('a');
    expect(notices).toEqual(['microphoneInUse']);
  });

  it('reports a file that cannot be loaded', async () => {
    jest.spyOn(runtime.audioPlayer, 'loadSound').mockRejectedValue(new Error('Missing file'));
    await playFiles('a');
    expect(notices).toEqual(['failed']);
  });

  it('plays the next clip when the first finishes', async () => {
    await playFiles('a', 'b');
    getAudibleSounds()[0].emitEvent({ type: 'finished' });
    await jest.advanceTimersByTimeAsync(0);
    expect(getAudibleSounds()).toMatchObject([{ fileUri: 'b' }]);
  });

  it('stops the first sound when a second starts', async () => {
    await playFiles('a');
    await playFiles('b');
    expect(getAudibleSounds()).toMatchObject([{ fileUri: 'b' }]);
  });
});

describe('releasing the player, so that the system cannot resume it', () => {
  it.each([
    ['headset removal', () => runtime.outputRouteMonitor.setOutputRoute({ kind: 'loudspeaker' })],
    [
      'an announced headset removal',
      () => runtime.outputRouteMonitor.announceOutputRoute({ kind: 'loudspeaker' }),
    ],
    ['backgrounding', () => runtime.appLifecycle.setVisibility('background')],
    ['an interruption', () => getAudibleSounds()[0].emitEvent({ type: 'interrupted' })],
    ['the start of capture', () => runtime.captureController.toggleCapture()],
  ])('happens on %s', async (_name, triggerEvent) => {
    await playFiles('a');
    await triggerEvent();
    expect(runtime.audioPlayer.sounds).toMatchObject([{ isReleased: true }]);
  });
});
