import { Platform } from 'react-native';

import { audioHardware, emitRouteChange, resetAudioHardware } from '../../test/mocks/yardsongAudio';
import { createDeviceOutputRouteMonitor } from './deviceOutputRouteMonitor';

jest.mock('../../modules/yardsong-audio', () => require('../../test/mocks/yardsongAudio'));

const HEADPHONES = Platform.select({ ios: 'Headphones', android: 4 });
const SPEAKER = Platform.select({ ios: 'Speaker', android: 2 });
const monitor = createDeviceOutputRouteMonitor();
const listener = jest.fn();

function selectOutput(type) {
  audioHardware.outputDevices.devices = [{ type, name: '', address: '' }];
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  resetAudioHardware();
  selectOutput(HEADPHONES);
});

it('reads the route anew on every call', () => {
  monitor.getOutputRoute();
  selectOutput(SPEAKER);

  expect(monitor.getOutputRoute()).toEqual({ kind: 'loudspeaker' });
});

it('reports removed headphones once', () => {
  monitor.subscribe(listener);

  selectOutput(SPEAKER);
  emitRouteChange();
  jest.advanceTimersByTime(1000);

  expect(listener.mock.calls).toEqual([[{ kind: 'loudspeaker' }]]);
});

it('reports the loudspeaker on the advance notice, before the route changes', () => {
  monitor.subscribe(listener);

  emitRouteChange(true);
  jest.advanceTimersByTime(1000);

  expect(listener.mock.calls).toEqual([[{ kind: 'loudspeaker' }]]);
});

it('reports nothing after unsubscribing', () => {
  monitor.subscribe(listener)();

  selectOutput(SPEAKER);
  emitRouteChange();
  jest.advanceTimersByTime(1000);

  expect(listener).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('reports a switch to the loudspeaker for which the system sends no event', () => {
    monitor.subscribe(listener);

    selectOutput(SPEAKER);
    jest.advanceTimersByTime(200);

    expect(listener).toHaveBeenCalledWith({ kind: 'loudspeaker' });
  });
}
