import { createDeviceWakeLock } from './deviceWakeLock';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

it('keeps the screen on only between acquire and release', async () => {
  const wakeLock = createDeviceWakeLock();

  await wakeLock.acquire();
  expect(mockActiveTags.size).toBe(1);

  await wakeLock.release();
  expect(mockActiveTags.size).toBe(0);
});
