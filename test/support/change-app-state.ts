import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** React Native's mock of AppState has no current state and delivers no events. */
export function installAppStateMock() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return act(async () => listeners.forEach((listener) => listener(state)));
}
