import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppVisibility } from '../types/device';

function convertToVisibility(appState: AppStateStatus): AppVisibility {
  return appState === 'background' ? 'background' : 'foreground';
}

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    getVisibility: () => convertToVisibility(AppState.currentState),
    subscribe: (listener) => {
      let visibility = convertToVisibility(AppState.currentState);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (convertToVisibility(appState) !== visibility) {
          visibility = convertToVisibility(appState);
          listener(visibility);
        }
      });
      return () => subscription.remove();
    },
  };
}
