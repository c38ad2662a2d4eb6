import type { OutputRoute, OutputRouteMonitor } from '../../../mobile/src/playback/outputRoute';
import type { SimulatedDevice } from '../device/simulatedDevice';

const OUTPUT_ROUTES: Record<OutputRoute['kind'], OutputRoute> = {
  loudspeaker: { kind: 'loudspeaker' },
  headset: { kind: 'headset' },
  bluetooth: { kind: 'bluetooth', device: { id: 'preview-bluetooth', name: 'Preview Buds' } },
};

export function createOutputRouteMonitor(device: SimulatedDevice): OutputRouteMonitor {
  function getOutputRoute(): OutputRoute {
    return OUTPUT_ROUTES[device.settings.getState().outputRoute];
  }

  return {
    getOutputRoute,
    subscribe: (listener) =>
      device.subscribeToSetting('outputRoute', () => listener(getOutputRoute())),
  };
}
