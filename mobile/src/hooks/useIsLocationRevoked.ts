import { useEffect, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { logError } from '../logging/logError';
import { useStoreSelector } from './useStore';

/** True while the setting is on although the system no longer grants the permission. */
export function useIsLocationRevoked(): boolean {
  const { appLifecycle, locationPermission, settingsStore } = useRuntime();
  const isLocationOn = useStoreSelector(settingsStore, (settings) => settings.useLocation);
  const [isRevoked, setIsRevoked] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      locationPermission
        .getStatus()
        .then((status) => setIsRevoked(isLocationOn && status !== 'granted'), logError);
    }
    checkPermission();
    return appLifecycle.subscribe(checkPermission);
  }, [appLifecycle, isLocationOn, locationPermission]);

  return isRevoked;
}
