import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../types/device';

const WAKE_LOCK_TAG = 'yardsong';

export function createDeviceWakeLock(): WakeLock {
  return {
    acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG),
    release: () => deactivateKeepAwake(WAKE_LOCK_TAG),
  };
}
