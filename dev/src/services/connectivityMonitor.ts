import { createEmitter } from '../../../mobile/src/state/store';
import type { ConnectivityMonitor } from '../../../mobile/src/types/device';
import type { SimulatedDevice } from '../device/simulatedDevice';

export function createConnectivityMonitor(device: SimulatedDevice): ConnectivityMonitor {
  const changes = createEmitter<boolean>();
  // Only events count: navigator.onLine is false on a machine that has just the loopback interface.
  let isBrowserOnline = true;

  function isOnline(): boolean {
    return isBrowserOnline && device.settings.getState().connectivity === 'online';
  }

  function handleBrowserEvent(event: Event): void {
    isBrowserOnline = event.type === 'online';
    changes.emit(isOnline());
  }

  window.addEventListener('online', handleBrowserEvent);
  window.addEventListener('offline', handleBrowserEvent);
  device.subscribeToSetting('connectivity', () => changes.emit(isOnline()));
  return { isOnline: () => Promise.resolve(isOnline()), subscribe: changes.subscribe };
}
