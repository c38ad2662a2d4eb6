export type Unsubscribe = () => void;

export type LoadStatus = 'loading' | 'ready' | 'failed';

/** A value that React reads with `useStore`. The state is replaced, never mutated. */
export type ReadonlyStore<State> = {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
};

export type Store<State> = ReadonlyStore<State> & {
  setState: (state: State) => void;
};

export type Emitter<Event> = {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

export function createStore<State>(initialState: State): Store<State> {
  const changes = createEmitter();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setState: (nextState) => {
      state = nextState;
      changes.emit();
    },
  };
}
