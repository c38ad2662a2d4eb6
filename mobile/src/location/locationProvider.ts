import type { Unsubscribe } from '../state/store';
import type { Coordinates } from '../types/recording';

export type LocationProvider = {
  /**
   * Reports a recent known position, then new coarse fixes, until the returned function is called.
   * It never prompts, and reports nothing without permission or a fix.
   */
  watchPosition: (listener: (position: Coordinates) => void) => Unsubscribe;
};
