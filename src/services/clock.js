import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 5000;

/** Calls `listener` every few seconds and when the app state changes. Returns a function that stops it. */
export const subscribeToClock = listener => {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};
