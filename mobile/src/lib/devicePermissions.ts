import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Permission } from '../types/device';

type PermissionCall = () => Promise<PermissionResponse>;

function createPermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Permission {
  let wasDeclined = false;
  return {
    getStatus: async () => {
      const { status, granted, canAskAgain } = await getPermission();
      // Android reports an expired "Only this time" grant as denied, although it would prompt again.
      return !granted && canAskAgain && !wasDeclined ? 'undetermined' : status;
    },
    request: async () => {
      const { status, granted } = await requestPermission();
      wasDeclined = !granted;
      return status;
    },
  };
}

export function createMicrophonePermission(): Permission {
  return createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
}

export function createLocationPermission(): Permission {
  return createPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync);
}
