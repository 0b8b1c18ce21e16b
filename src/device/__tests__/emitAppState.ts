import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listener that was last added to React Native's mock of AppState. */
export function emitAppState(status: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(status);
}
