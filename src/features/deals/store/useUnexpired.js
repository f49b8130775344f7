import { useMemo, useSyncExternalStore } from 'react';
import { subscribeToClock } from '../../../services/clock';

const NO_ITEMS = [];

// The server converts the city's midnight to `expiresAt`, because Hermes lacks reliable time zones.
export const hasExpired = ({ expiresAt }) =>
  Date.parse(expiresAt) <= Date.now();

export const removeExpired = items => items.filter(item => !hasExpired(item));

/** Returns the `items` whose `expiresAt` is in the future, and renders again when one expires. */
export const useUnexpired = (items = NO_ITEMS) => {
  const expiredCount = useSyncExternalStore(
    subscribeToClock,
    () => items.filter(hasExpired).length,
  );
  return useMemo(
    () => (expiredCount === 0 ? items : removeExpired(items)),
    [items, expiredCount],
  );
};
