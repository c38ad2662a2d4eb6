import {
  Accuracy,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  type LocationSubscription,
  watchPositionAsync,
} from 'expo-location';

import type { LocationProvider } from '../location/locationProvider';
import { logError } from '../logging/logError';
import type { Unsubscribe } from '../state/store';
import type { Coordinates } from '../types/recording';

const MAX_POSITION_AGE_MS = 30 * 60_000;

/** Rounds to 0.01 degrees, as displayed. iOS reports an exact fix once Precise Location is on. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function watchPosition(listener: (position: Coordinates) => void): Unsubscribe {
  let isWatching = true;

  function reportLocation({ coords: { latitude, longitude } }: LocationObject): void {
    // Some providers report 0, 0 when they have no fix.
    if (isWatching && (latitude !== 0 || longitude !== 0)) {
      listener({ lat: roundCoordinate(latitude), lon: roundCoordinate(longitude) });
    }
  }

  async function startWatching(): Promise<LocationSubscription | null> {
    if (!(await getForegroundPermissionsAsync()).granted) {
      return null;
    }
    const lastLocation = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    if (lastLocation) {
      reportLocation(lastLocation);
    }
    // A watch, because getCurrentPositionAsync has no timeout and cannot be cancelled.
    const options = { accuracy: Accuracy.Low, mayShowUserSettingsDialog: false };
    return isWatching ? watchPositionAsync(options, reportLocation) : null;
  }

  const pendingSubscription = startWatching().catch(logError);
  return () => {
    if (isWatching) {
      isWatching = false;
      pendingSubscription.then((subscription) => subscription?.remove()).catch(logError);
    }
  };
}

export function createDeviceLocationProvider(): LocationProvider {
  return { watchPosition };
}
