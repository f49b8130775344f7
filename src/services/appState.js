import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

// The state can be unknown during launch, which counts as the foreground.
const isInForeground = () =>
  !['background', 'inactive'].includes(AppState.currentState);

export const useIsInForeground = () =>
  useSyncExternalStore(subscribeToAppState, isInForeground);

/** Calls `listener` when the app returns to the foreground. Returns a function that removes it. */
export const onForeground = listener =>
  subscribeToAppState(appState => {
    if (appState === 'active') listener();
  });
