import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '../state/store';

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** Renders only when the selected value changes. `select` must not build a new object. */
export function useStoreSelector<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
