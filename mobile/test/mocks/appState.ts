import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

/** React Native's own mock never calls a listener. */
export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
