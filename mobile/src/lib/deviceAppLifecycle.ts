import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppVisibility } from '../types/device';

function toVisibility(appState: AppStateStatus): AppVisibility {
  return appState === 'background' ? 'background' : 'foreground';
}

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    getVisibility: () => toVisibility(AppState.currentState),
    subscribe: (listener) => {
      let visibility = toVisibility(AppState.currentState);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (toVisibility(appState) !== visibility) {
          visibility = toVisibility(appState);
          listener(visibility);
        }
      });
      return () => subscription.remove();
    },
  };
}
