import {
  buildLocation,
  emitLocation,
  locationSystem,
  resetLocationSystem,
} from '../../test/mocks/expoLocation';
import { createDeviceLocationProvider } from './deviceLocationProvider';

jest.mock('expo-location', () => require('../../test/mocks/expoLocation'));

const provider = createDeviceLocationProvider();
const listener = jest.fn();

async function startWatching() {
  const stopWatching = provider.watchPosition(listener);
  await jest.runAllTimersAsync();
  return stopWatching;
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
  resetLocationSystem();
});

it('reports the last known position, then a new fix', async () => {
  locationSystem.lastKnownLocation = buildLocation(42, -76);

  await startWatching();
  emitLocation(43, -77);

  expect(listener.mock.calls).toEqual([[{ lat: 42, lon: -76 }], [{ lat: 43, lon: -77 }]]);
});

it("ignores yesterday's position", async () => {
  locationSystem.lastKnownLocation = buildLocation(42, -76, 86_400_000);

  await startWatching();

  expect(listener).not.toHaveBeenCalled();
});

it('rounds a precise fix to 0.01 degrees', async () => {
  await startWatching();

  emitLocation(42.4440123, -76.5069456);

  expect(listener).toHaveBeenCalledWith({ lat: 42.44, lon: -76.51 });
});

it('never reports 0, 0', async () => {
  await startWatching();

  emitLocation(0, 0);

  expect(listener).not.toHaveBeenCalled();
});

it.each(['undetermined', 'denied', 'granted'])(
  'shows no prompt when the permission is %s',
  async (status) => {
    locationSystem.permissionStatus = status;

    await startWatching();

    expect(locationSystem.promptCount).toBe(0);
  },
);

it('reports nothing after the permission was revoked', async () => {
  locationSystem.lastKnownLocation = buildLocation(42, -76);
  locationSystem.permissionStatus = 'denied';

  await startWatching();

  expect(listener).not.toHaveBeenCalled();
});

it('ends the location request when stopped', async () => {
  const stopWatching = await startWatching();

  stopWatching();
  await jest.runAllTimersAsync();

  expect(locationSystem.watchCallbacks.size).toBe(0);
});

it('ends a location request that was still starting when stopped', async () => {
  const stopWatching = provider.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(10);

  stopWatching();
  await jest.runAllTimersAsync();

  expect(locationSystem.watchCallbacks.size).toBe(0);
});
