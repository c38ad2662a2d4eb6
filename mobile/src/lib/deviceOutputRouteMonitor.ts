import { Platform } from 'react-native';

import { YardsongAudio } from '../../modules/yardsong-audio';
import type { OutputRoute, OutputRouteMonitor } from '../playback/outputRoute';
import type { Unsubscribe } from '../state/store';
import { classifyOutputRoute } from './classifyOutputRoute';

const ROUTE_POLL_INTERVAL_MS = 200;

function getOutputRoute(): OutputRoute {
  return classifyOutputRoute(YardsongAudio.getOutputDevices());
}

function subscribeToRoute(listener: (route: OutputRoute) => void): Unsubscribe {
  let previousRoute = getOutputRoute();

  function reportRoute(): void {
    previousRoute = getOutputRoute();
    listener(previousRoute);
  }

  function reportChangedRoute(): void {
    if (JSON.stringify(getOutputRoute()) !== JSON.stringify(previousRoute)) {
      reportRoute();
    }
  }

  const subscription = YardsongAudio.addListener('onRouteChange', ({ isBecomingNoisy }) => {
    if (isBecomingNoisy) {
      listener({ kind: 'loudspeaker' });
    } else {
      reportRoute();
    }
  });
  // Android sends apps no event when the user selects another output among the connected ones.
  const interval =
    Platform.OS === 'android' ? setInterval(reportChangedRoute, ROUTE_POLL_INTERVAL_MS) : undefined;

  return () => {
    subscription.remove();
    clearInterval(interval);
  };
}

export function createDeviceOutputRouteMonitor(): OutputRouteMonitor {
  return { getOutputRoute, subscribe: subscribeToRoute };
}
