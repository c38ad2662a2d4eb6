import type { SettingsStore } from '../settings/settingsStore';
import { isSpeciesAbsent } from '../species/presence';
import type { Unsubscribe } from '../state/store';
import type { Coordinates } from '../types/recording';
import type { Services } from '../types/services';

const POSITION_TIMEOUT_MS = 5000;

/** The only user of the location services, so that nothing reads a position while it is off. */
export type LocationRanking = {
  /** Asks for permission and turns the setting on if it is granted. Resolves to the new setting. */
  enableLocation: () => Promise<boolean>;
  /** Resolves to undefined when the setting is off or the permission is missing. Never prompts. */
  createAbsencePredicate: (
    month: number,
    position?: Coordinates,
  ) => Promise<((speciesId: string) => boolean) | undefined>;
  watchPosition: (listener: (position: Coordinates) => void) => Unsubscribe;
  /** Resolves to undefined when no position arrives within a few seconds. */
  findPosition: () => Promise<Coordinates | undefined>;
};

type Dependencies = Pick<Services, 'locationPermission' | 'locationProvider'> & {
  settingsStore: SettingsStore;
};

export function createLocationRanking(dependencies: Dependencies): LocationRanking {
  const { locationPermission, locationProvider, settingsStore } = dependencies;

  function watchPosition(listener: (position: Coordinates) => void): Unsubscribe {
    return settingsStore.getState().useLocation
      ? locationProvider.watchPosition(listener)
      : () => {};
  }

  function findPosition(): Promise<Coordinates | undefined> {
    let stopWatching: Unsubscribe;
    let timeout: ReturnType<typeof setTimeout>;
    return new Promise<Coordinates | undefined>((resolve) => {
      timeout = setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS);
      stopWatching = watchPosition(resolve);
    }).finally(() => {
      clearTimeout(timeout);
      stopWatching();
    });
  }

  return {
    watchPosition,
    findPosition,
    async enableLocation() {
      const useLocation = (await locationPermission.request()) === 'granted';
      await settingsStore.updateSettings({ useLocation, hasOfferedLocation: true });
      return useLocation;
    },
    async createAbsencePredicate(month, position) {
      const isAllowed =
        settingsStore.getState().useLocation &&
        (await locationPermission.getStatus()) === 'granted';
      return isAllowed ? (speciesId) => isSpeciesAbsent(speciesId, month, position) : undefined;
    },
  };
}
