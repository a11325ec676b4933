import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function followAppState(onChange: () => void) {
  const listening = AppState.addEventListener('change', onChange);
  return () => listening.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export const useInFront = () =>
  useSyncExternalStore(
    followAppState,
    () => AppState.currentState !== 'background',
  );
