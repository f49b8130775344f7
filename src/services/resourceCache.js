import { create } from 'zustand';
import { isOnline } from './connectivity';
import { logUnexpectedError, ServiceError } from './ServiceError';
import { getAccountId, onAccountChange } from './session';
import {
  buildCachePrefix,
  listKeys,
  readRecord,
  removeRecords,
  writeRecord,
} from './storage';

// savedAt is null while the data is in memory only.
export const EMPTY_ENTRY = { data: undefined, error: null, savedAt: null };

// Most refreshes return the same data, which then needs no render and no write.
const reuseIfEqual = (previousData, data) =>
  data === previousData || JSON.stringify(data) === JSON.stringify(previousData)
    ? previousData
    : data;

/** The cache-then-network store behind `createResource`, which documents the options. */
export const createResourceCache = ({
  name,
  load,
  scope = 'account',
  toStored = data => data,
}) => {
  const useEntries = create(() => ({}));
  const restorePromises = new Map();
  const activeRefreshes = new Map();
  // A stored record that is still being read is outdated for these keys.
  const changedKeys = new Set();

  const getEntry = key => useEntries.getState()[key] ?? EMPTY_ENTRY;
  const patchEntry = (key, patch) =>
    useEntries.setState({ [key]: { ...getEntry(key), ...patch } });
  const getPrefix = () =>
    `${scope === 'device' ? 'device/' : buildCachePrefix(getAccountId())}${name}/`;

  // Guards an asynchronous step against a sign-out or sign-in that happens before it ends.
  const bindToAccount = key => {
    const accountId = getAccountId();
    const isCurrent = () => accountId === getAccountId();
    return { isCurrent, patch: patch => isCurrent() && patchEntry(key, patch) };
  };

  const readStoredEntry = async key => {
    const entry = bindToAccount(key);
    const record =
      scope === 'memory' ? null : await readRecord(getPrefix() + key);
    if (record && !changedKeys.has(key))
      entry.patch({ data: record.data, savedAt: record.savedAt });
  };

  const restore = (key = '') => {
    if (!restorePromises.has(key))
      restorePromises.set(key, readStoredEntry(key));
    return restorePromises.get(key);
  };

  const setData = async (key, data) => {
    const entry = bindToAccount(key);
    const { data: previousData, error, savedAt } = getEntry(key);
    const isUnchanged = data === previousData;
    changedKeys.add(key);
    if (!isUnchanged || error) patchEntry(key, { data, error: null });
    if (scope === 'memory' || (isUnchanged && savedAt !== null)) return;
    const writtenAt = await writeRecord(
      getPrefix() + key,
      toStored(data),
    ).catch(() => null);
    if (getEntry(key).data !== undefined) entry.patch({ savedAt: writtenAt });
  };

  const remove = async (key = '') => {
    // The response in flight would bring the data back, so it is discarded.
    const refreshState = activeRefreshes.get(key);
    if (refreshState) refreshState.hasLocalChange = true;
    changedKeys.add(key);
    patchEntry(key, EMPTY_ENTRY);
    await removeRecords([getPrefix() + key]);
  };

  const loadEntry = async (key, refreshState) => {
    const entry = bindToAccount(key);
    try {
      if (!isOnline())
        throw new ServiceError({
          code: 'unreachable',
          message: `Resource ${name}: device is offline`,
        });
      if (!getAccountId())
        throw new ServiceError({
          code: 'unauthorized',
          message: `Resource ${name}: no session`,
        });
      const data = await load(key, getEntry(key).data);
      if (entry.isCurrent() && !refreshState.hasLocalChange)
        await setData(key, reuseIfEqual(getEntry(key).data, data));
    } catch (error) {
      logUnexpectedError(error);
      // The member may no longer read this entry, for example after a block.
      const isRevoked = scope !== 'device' && [403, 404].includes(error.status);
      if (isRevoked && entry.isCurrent()) remove(key).catch(() => {});
      entry.patch({ error });
    }
  };

  const runRefresh = async (key, refreshState) => {
    await restore(key);
    while (
      refreshState.isOutdated &&
      activeRefreshes.get(key) === refreshState
    ) {
      Object.assign(refreshState, { isOutdated: false, hasLocalChange: false });
      await loadEntry(key, refreshState);
    }
    if (activeRefreshes.get(key) === refreshState) activeRefreshes.delete(key);
  };

  // A call during a load schedules one more load, because the response in flight can predate the call.
  const refresh = (key = '') => {
    const refreshState = activeRefreshes.get(key) ?? {};
    activeRefreshes.set(key, refreshState);
    refreshState.isOutdated = true;
    refreshState.promise ??= runRefresh(key, refreshState);
    return refreshState.promise;
  };

  const update = async (key, updateData) => {
    const entry = bindToAccount(key);
    if (getEntry(key).data === undefined) await restore(key);
    const data = updateData(getEntry(key).data);
    if (data === getEntry(key).data || !entry.isCurrent() || !getAccountId())
      return;
    // The response in flight would overwrite this change, so it is discarded and loaded again.
    Object.assign(activeRefreshes.get(key) ?? {}, {
      isOutdated: true,
      hasLocalChange: true,
    });
    await setData(key, data);
  };

  const listStoredKeys = async () => {
    const prefix = getPrefix();
    return (await listKeys(prefix)).map(key => key.slice(prefix.length));
  };

  const restoreAll = async () => {
    await Promise.all((await listStoredKeys()).map(key => restore(key)));
  };

  const updateAll = async updateData => {
    await restoreAll();
    const loadedKeys = Object.keys(useEntries.getState()).filter(
      key => getEntry(key).data !== undefined,
    );
    await Promise.all(
      loadedKeys.map(key => update(key, data => updateData(data, key))),
    );
  };

  const removeAll = async () => {
    const keys = new Set([
      ...Object.keys(useEntries.getState()),
      ...(await listStoredKeys()),
    ]);
    await Promise.all([...keys].map(key => remove(key)));
  };

  onAccountChange(() => {
    restorePromises.clear();
    activeRefreshes.clear();
    changedKeys.clear();
    useEntries.setState({}, true);
  });

  return {
    useEntries,
    getData: (key = '') => getEntry(key).data,
    restore,
    restoreAll,
    refresh,
    update,
    updateAll,
    remove,
    removeAll,
  };
};
