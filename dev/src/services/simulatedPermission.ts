import type { Permission, PermissionStatus } from '../../../mobile/src/types/device';
import type { SimulatedDevice } from '../device/simulatedDevice';

/** A permission that the panel sets. The first request is granted without a prompt. */
export function createSimulatedPermission(
  device: SimulatedDevice,
  settingName: 'microphonePermission' | 'locationPermission',
): Permission {
  function getStatus(): Promise<PermissionStatus> {
    return Promise.resolve(device.settings.getState()[settingName]);
  }

  return {
    getStatus,
    async request() {
      if ((await getStatus()) === 'undetermined') {
        device.updateSettings({ [settingName]: 'granted' });
      }
      return getStatus();
    },
  };
}
