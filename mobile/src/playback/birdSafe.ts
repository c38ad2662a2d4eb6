import type { Settings } from '../settings/settingsStore';
import type { OutputRoute } from './outputRoute';

const LOUDSPEAKER_VOLUME = 0.5;

function isHeadset(route: OutputRoute, { confirmedHeadsets }: Settings): boolean {
  return route.kind === 'bluetooth'
    ? confirmedHeadsets.some(({ id }) => id === route.device.id)
    : route.kind === 'headset';
}

/** Returns the player gain that `route` allows. Zero means that nothing may play. */
export function getAllowedVolume(route: OutputRoute, settings: Settings): number {
  if (isHeadset(route, settings)) {
    return 1;
  }
  return settings.birdSafe ? 0 : LOUDSPEAKER_VOLUME;
}
