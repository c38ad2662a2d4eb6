import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../../assets/fonts/fontAssets';
import { logError } from '../logging/logError';
import { startAppRuntime, type AppRuntime } from '../runtime/appRuntime';
import type { Services } from '../types/services';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown; retryStartup: () => void };

export function useAppStartup(services: Services): Startup {
  const [hasFonts, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const runtimePromise = startAppRuntime(services);
    runtimePromise.then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) => {
        logError(error);
        setStartup({ status: 'failed', error, retryStartup: () => setRetryCount(retryCount + 1) });
      },
    );
    return () => {
      runtimePromise.then((runtime) => runtime.stopRuntime(), logError);
    };
  }, [services, retryCount]);

  useEffect(() => {
    if (fontError) {
      logError(fontError);
    }
  }, [fontError]);

  return hasFonts || fontError ? startup : { status: 'loading' };
}
