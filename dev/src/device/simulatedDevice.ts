import {
  createEmitter,
  createStore,
  type Emitter,
  type ReadonlyStore,
  type Store,
  type Unsubscribe,
} from '../../../mobile/src/state/store';
import type { AppVisibility } from '../../../mobile/src/types/device';
import {
  createFakeContributionServer,
  type FakeContributionServer,
} from '../../fakeContributionServer';
import { type DeviceSettings, loadDeviceSettings, saveDeviceSettings } from './deviceSettings';

export type NoticeKind = 'noMicrophone' | 'headphonesRequired';

export type ShareRequest = {
  fileName: string;
  mimeType: string;
  caption?: string;
  downloadUrl: string;
  onClose: () => void;
};

/** The state that the panel and the browser stand-ins share. */
export type SimulatedDevice = {
  settings: ReadonlyStore<DeviceSettings>;
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  /** Calls `listener` when the value of the setting `name` changes. */
  subscribeToSetting: (name: keyof DeviceSettings, listener: () => void) => Unsubscribe;
  visibility: Store<AppVisibility>;
  /** A phone call, which ends capture and playback. */
  interruptions: Emitter<void>;
  fakeServer: FakeContributionServer;
  /** Emits after each response of the fake server. */
  fakeServerResponses: Emitter<void>;
  isPanelOpen: Store<boolean>;
  notice: Store<NoticeKind | null>;
  shareRequest: Store<ShareRequest | null>;
};

export function createSimulatedDevice(): SimulatedDevice {
  const settings = createStore(loadDeviceSettings());
  return {
    settings,
    updateSettings(changes) {
      settings.setState({ ...settings.getState(), ...changes });
      saveDeviceSettings(settings.getState());
    },
    subscribeToSetting(name, listener) {
      let value = settings.getState()[name];
      return settings.subscribe(() => {
        if (settings.getState()[name] !== value) {
          value = settings.getState()[name];
          listener();
        }
      });
    },
    visibility: createStore<AppVisibility>('foreground'),
    interruptions: createEmitter(),
    fakeServer: createFakeContributionServer(),
    fakeServerResponses: createEmitter(),
    isPanelOpen: createStore(false),
    notice: createStore<NoticeKind | null>(null),
    shareRequest: createStore<ShareRequest | null>(null),
  };
}
