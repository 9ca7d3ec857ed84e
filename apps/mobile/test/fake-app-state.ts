import { AppState, type AppStateStatus } from 'react-native';

/** Replaces the preset's inert AppState mock. Returns the function that emits a state change. */
export function installFakeAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };

  return (status) => {
    AppState.currentState = status;
    for (const listener of [...listeners]) listener(status);
  };
}
