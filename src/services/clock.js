import { onForeground } from './appState';

const TICK_INTERVAL_MS = 5000;

/** Calls `listener` every few seconds and on a return to the foreground. Returns a function that stops it. */
export const subscribeToClock = listener => {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const removeForegroundListener = onForeground(listener);
  return () => {
    clearInterval(timer);
    removeForegroundListener();
  };
};
