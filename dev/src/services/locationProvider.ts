import type { LocationProvider } from '../../../mobile/src/location/locationProvider';
import type { Coordinates } from '../../../mobile/src/types/recording';
import type { DeviceSettings } from '../device/deviceSettings';
import type { SimulatedDevice } from '../device/simulatedDevice';

const POSITIONS: Record<DeviceSettings['position'], Coordinates | null> = {
  ithaca: { lat: 42.44, lon: -76.5 },
  miami: { lat: 25.76, lon: -80.19 },
  tucson: { lat: 32.22, lon: -110.97 },
  seattle: { lat: 47.61, lon: -122.33 },
  london: { lat: 51.51, lon: -0.13 },
  none: null,
};

export function createLocationProvider(device: SimulatedDevice): LocationProvider {
  return {
    watchPosition(listener) {
      function reportPosition(): void {
        const { locationPermission, position } = device.settings.getState();
        const coordinates = POSITIONS[position];
        if (locationPermission === 'granted' && coordinates) {
          listener(coordinates);
        }
      }

      // A phone never reports its first fix synchronously.
      const firstFixTimer = setTimeout(reportPosition);
      const unsubscribe = device.subscribeToSetting('position', reportPosition);
      return () => {
        clearTimeout(firstFixTimer);
        unsubscribe();
      };
    },
  };
}
