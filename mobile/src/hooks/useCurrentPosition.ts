import { useCallback } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import type { Coordinates } from '../types/recording';
import { useAsyncValue } from './useAsyncValue';
import { useStoreSelector } from './useStore';

/** Returns undefined while location is off or no position has arrived. */
export function useCurrentPosition(): Coordinates | undefined {
  const { locationRanking, settingsStore } = useRuntime();
  const isLocationOn = useStoreSelector(settingsStore, (settings) => settings.useLocation);
  const findPosition = useCallback(
    async () => (isLocationOn ? await locationRanking.findPosition() : undefined),
    [isLocationOn, locationRanking],
  );
  return useAsyncValue(findPosition).value;
}
