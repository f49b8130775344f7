import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getCityMinute } from '../../../../common/schedule';

const TICK_INTERVAL_MS = 5000;

const subscribeToClock = listener => {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** Returns the wall clock of the guide's city, and renders again when its minute changes. */
export const useCityMinute = ({ utcOffsets }) =>
  useSyncExternalStore(
    subscribeToClock,
    useCallback(() => getCityMinute(utcOffsets, Date.now()), [utcOffsets]),
  );
