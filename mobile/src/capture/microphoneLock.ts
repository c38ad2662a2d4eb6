import { createStore, type ReadonlyStore } from '../state/store';

/** The state is true while the recorder or live listening holds the microphone. */
export type MicrophoneLock = ReadonlyStore<boolean> & {
  /** Returns false when the lock is already held. */
  acquire: () => boolean;
  release: () => void;
};

export function createMicrophoneLock(): MicrophoneLock {
  const store = createStore(false);
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    acquire() {
      if (store.getState()) {
        return false;
      }
      store.setState(true);
      return true;
    },
    release: () => store.setState(false),
  };
}
