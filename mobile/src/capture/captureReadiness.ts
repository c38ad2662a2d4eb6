import { LOW_STORAGE_BYTES } from '../constants/limits';
import { createStore, type ReadonlyStore } from '../state/store';
import type { Services } from '../types/services';

export type ReadinessState = {
  isMicrophoneDenied: boolean;
  isStorageLow: boolean;
};

export type CaptureReadiness = ReadonlyStore<ReadinessState> & {
  refreshReadiness: () => Promise<void>;
  /** Resolves to whether the microphone may be used. */
  requestMicrophone: () => Promise<boolean>;
};

export function createCaptureReadiness({
  fileStorage,
  microphonePermission,
}: Pick<Services, 'fileStorage' | 'microphonePermission'>): CaptureReadiness {
  const store = createStore<ReadinessState>({ isMicrophoneDenied: false, isStorageLow: false });
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async refreshReadiness() {
      const availableBytes = await fileStorage.getAvailableBytes();
      store.setState({
        isMicrophoneDenied: (await microphonePermission.getStatus()) === 'denied',
        isStorageLow: availableBytes !== null && availableBytes < LOW_STORAGE_BYTES,
      });
    },
    async requestMicrophone() {
      const isGranted =
        (await microphonePermission.getStatus()) === 'granted' ||
        (await microphonePermission.request()) === 'granted';
      store.setState({ ...store.getState(), isMicrophoneDenied: !isGranted });
      return isGranted;
    },
  };
}
