import type { AppLifecycle } from '../../../mobile/src/types/device';
import type { SimulatedDevice } from '../device/simulatedDevice';

/** Follows the panel, not the tab, so that a recording continues while another tab plays a bird. */
export function createAppLifecycle({ visibility }: SimulatedDevice): AppLifecycle {
  return {
    getVisibility: visibility.getState,
    subscribe: (listener) => visibility.subscribe(() => listener(visibility.getState())),
  };
}
