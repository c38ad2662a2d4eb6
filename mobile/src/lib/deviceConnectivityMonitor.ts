import {
  addEventListener,
  configure,
  type NetInfoState,
  refresh,
} from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '../types/device';

/** An unknown state counts as online, because an upload that finds no server is not an attempt. */
function isOnlineState({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createDeviceConnectivityMonitor(): ConnectivityMonitor {
  // By default NetInfo polls a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // NetInfo's fetch() returns a cached state, which is stale when a change event was missed.
    isOnline: async () => isOnlineState(await refresh()),
    subscribe: (listener) => {
      let wasOnline: boolean | undefined;
      // refresh() also notifies subscribers, so an unchanged state is not passed on.
      return addEventListener((state) => {
        if (isOnlineState(state) !== wasOnline) {
          wasOnline = isOnlineState(state);
          listener(wasOnline);
        }
      });
    },
  };
}
