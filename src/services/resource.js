import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { createResourceCache, EMPTY_ENTRY } from './resourceCache';

const refreshListeners = new Set();

/** Reloads the resources of the focused screen. Other screens reload when they regain focus. */
export const refreshResources = () =>
  refreshListeners.forEach(listener => listener());

/**
 * Returns a hook, `useResource(key)`, that shows stored data at once and reloads it on mount, on
 * screen focus, on reconnect and when the app returns to the foreground. A null `key` loads nothing.
 *
 * - `load(key, previousData)` resolves to the data.
 * - `scope` is account (stored, erased at sign-out), device (stored, kept) or memory (not stored).
 * - `toStored(data)` reduces what is written to storage.
 *
 * The hook also has the cache's functions: `refresh(key)`, `update(key, updateData)`,
 * `updateAll(updateData)`, `remove(key)` and `getData(key)`. A resource without keys uses ''.
 */
export const createResource = options => {
  const cache = createResourceCache(options);

  const useResource = (key = '') => {
    const entry = cache.useEntries(entries => entries[key] ?? EMPTY_ENTRY);
    const navigation = useContext(NavigationContext);
    const refresh = useCallback(() => cache.refresh(key), [key]);

    useEffect(() => {
      if (key === null) return undefined;
      const refreshIfFocused = () =>
        (navigation?.isFocused() ?? true) && refresh();
      refresh();
      refreshListeners.add(refreshIfFocused);
      const removeFocusListener = navigation?.addListener('focus', refresh);
      return () => {
        refreshListeners.delete(refreshIfFocused);
        removeFocusListener?.();
      };
    }, [key, navigation, refresh]);

    return { ...entry, refresh };
  };

  return Object.assign(useResource, cache);
};
