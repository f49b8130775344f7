import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { createResourceCache, EMPTY_ENTRY } from './resourceCache';

const refreshListeners = new Set();

/** Reloads the resources of the focused screen. Other screens reload when they regain focus. */
export const refreshResources = () =>
  refreshListeners.forEach(listener => listener());

// `navigation` is undefined outside a screen.
const subscribeToRefreshTriggers = (navigation, refresh) => {
  const isFocused = () => navigation?.isFocused() ?? true;
  const refreshIfFocused = () => isFocused() && refresh();
  refreshListeners.add(refreshIfFocused);

  // A new screen also gets a focus event, which would repeat the load of its mount.
  let hasBeenCovered = !isFocused();
  const removeBlurListener = navigation?.addListener('blur', () => {
    hasBeenCovered = true;
  });
  const removeFocusListener = navigation?.addListener(
    'focus',
    () => hasBeenCovered && refresh(),
  );

  return () => {
    refreshListeners.delete(refreshIfFocused);
    removeBlurListener?.();
    removeFocusListener?.();
  };
};

/**
 * Returns a hook, `useResource(key)`, that shows stored data at once and reloads it on mount, on
 * screen focus, on reconnect and when the app returns to the foreground. A null `key` loads nothing.
 *
 * - `load(key, previousData)` resolves to the data.
 * - `scope` is account (stored, erased at sign-out), device (stored, kept) or memory (not stored).
 * - `toStored(data)` reduces what is written to storage.
 *
 * The hook also has the cache's functions: `refresh(key)`, `update(key, updateData)`,
 * `updateAll(updateData)`, `remove(key)`, `removeAll()` and `getData(key)`. A resource without keys
 * uses ''.
 */
export const createResource = options => {
  const cache = createResourceCache(options);

  const useResource = (key = '') => {
    const entry = cache.useEntries(entries => entries[key] ?? EMPTY_ENTRY);
    const navigation = useContext(NavigationContext);
    const refresh = useCallback(() => cache.refresh(key), [key]);

    useEffect(() => {
      if (key === null) return undefined;
      refresh();
      return subscribeToRefreshTriggers(navigation, refresh);
    }, [key, navigation, refresh]);

    return { ...entry, refresh };
  };

  return Object.assign(useResource, cache);
};
