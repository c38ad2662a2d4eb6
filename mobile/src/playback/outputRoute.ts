import type { Unsubscribe } from '../state/store';

export type BluetoothDevice = { id: string; name: string };

export type OutputRoute =
  /** Wired, USB and Bluetooth LE headsets, and hearing aids. */
  | { kind: 'headset' }
  /** A Bluetooth or generic USB device that may be either headphones or a speaker. */
  | { kind: 'bluetooth'; device: BluetoothDevice }
  /** The built-in speaker, cars, AirPlay, HDMI and every unknown route. */
  | { kind: 'loudspeaker' };

export type OutputRouteMonitor = {
  /** The route that media would play through now, not merely a connected device. */
  getOutputRoute: () => OutputRoute;
  /** A listener can be told of a route before `getOutputRoute` returns it. */
  subscribe: (listener: (route: OutputRoute) => void) => Unsubscribe;
};
