import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Needs `mockAppState` before the first render. */
export function emitAppState(state: AppStateStatus) {
  appStateListeners.forEach((listener) => listener(state));
}

export function mockAppState() {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
