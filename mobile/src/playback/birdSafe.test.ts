import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';

import { launchRuntime } from '../../test/launchRuntime';

const EARBUDS = { id: 'AA:BB', name: 'Earbuds' };
const SPEAKER = { id: 'CC:DD', name: 'Patio speaker' };
const CLIP = { trackId: 'a', getFileUri: async () => 'a', startSec: 0, offsetSec: 0 };

const changeRoute = (route) => (runtime) => runtime.outputRouteMonitor.setOutputRoute(route);
const emitEvent = (type) => (runtime) => runtime.audioPlayer.sounds.at(-1)?.emitEvent({ type });

const ACTIONS = {
  play: (runtime) => runtime.playbackController.playClips([CLIP]),
  playSequence: (runtime) => runtime.playbackController.playClips([CLIP, CLIP]),
  finish: emitEvent('finished'),
  interrupt: emitEvent('interrupted'),
  headset: changeRoute({ kind: 'headset' }),
  earbuds: changeRoute({ kind: 'bluetooth', device: EARBUDS }),
  loudspeaker: changeRoute({ kind: 'loudspeaker' }),
  bluetoothSpeaker: changeRoute({ kind: 'bluetooth', device: SPEAKER }),
  background: (runtime) => runtime.appLifecycle.setVisibility('background'),
  foreground: (runtime) => runtime.appLifecycle.setVisibility('foreground'),
  startCapture: (runtime) => runtime.captureController.toggleCapture(),
  stopCapture: (runtime) => runtime.captureController.stopCapture(),
  toggleBirdSafe: ({ settingsStore }) =>
    settingsStore.updateSettings({ birdSafe: !settingsStore.getState().birdSafe }),
};

/** Each step is an action and the number of microtasks that run before the next action. */
const STEPS = array(tuple(constantFrom(...Object.keys(ACTIONS)), nat(8)), {
  minLength: 40,
  maxLength: 80,
});

function getLoudspeakerVolume({ audioPlayer, outputRouteMonitor }) {
  const route = outputRouteMonitor.getOutputRoute();
  const isLoudspeaker = route.kind === 'loudspeaker' || route.device === SPEAKER;
  const volume = audioPlayer.getAudibleSounds().reduce((sum, sound) => sum + sound.volume, 0);
  return isLoudspeaker ? volume : 0;
}

it('keeps loudspeakers silent with Bird-Safe on, and at most 0.5 with it off', async () => {
  jest.useFakeTimers();
  const observedVolumes = new Set();

  async function runSteps(steps) {
    const runtime = await launchRuntime();
    await runtime.settingsStore.updateSettings({ confirmedHeadsets: [EARBUDS] });
    for (const [actionName, microtaskCount] of steps) {
      jest.advanceTimersByTime(500);
      ACTIONS[actionName](runtime);
      for (let index = 0; index <= microtaskCount; index += 1) {
        const volume = getLoudspeakerVolume(runtime);
        observedVolumes.add(volume);
        if (volume > 0) {
          expect(volume).toBeLessThanOrEqual(runtime.settingsStore.getState().birdSafe ? 0 : 0.5);
        }
        await Promise.resolve();
      }
    }
    runtime.stopRuntime();
  }

  await assert(asyncProperty(STEPS, runSteps), { seed: 20_270_108, numRuns: 500 });
  expect(observedVolumes).toEqual(new Set([0, 0.5]));
});
