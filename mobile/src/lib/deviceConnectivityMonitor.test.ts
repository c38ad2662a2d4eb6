import { DeviceEventEmitter, NativeModules } from 'react-native';

let isConnected;

// Only the native module is replaced, before the import, so NetInfo's own caching and polling run.
Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    ...NativeModules.RNCNetInfo,
    getCurrentState: async () => ({ type: 'wifi', isConnected }),
  },
});
const { createDeviceConnectivityMonitor } = require('./deviceConnectivityMonitor');

function emitConnectivity(nextIsConnected) {
  isConnected = nextIsConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

beforeEach(() => {
  jest.useFakeTimers();
  isConnected = true;
});

it('sends no reachability request', async () => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));

  createDeviceConnectivityMonitor().subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});

it('reads the current state when no change event arrived', async () => {
  const monitor = createDeviceConnectivityMonitor();
  await monitor.isOnline();
  isConnected = false;

  expect(await monitor.isOnline()).toBe(false);
});

it('counts an unknown state as online', async () => {
  isConnected = null;

  expect(await createDeviceConnectivityMonitor().isOnline()).toBe(true);
});

it('reports each change once', async () => {
  const listener = jest.fn();
  const monitor = createDeviceConnectivityMonitor();
  monitor.subscribe(listener);
  await monitor.isOnline();

  [false, false, true].forEach(emitConnectivity);
  await monitor.isOnline();

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
