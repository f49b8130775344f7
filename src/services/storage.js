import { getDevice } from './runtime';

const FORMAT_VERSION = 1;

export const buildCachePrefix = accountId => `account/${accountId}/cache/`;

export const buildOutboxPrefix = accountId => `account/${accountId}/outbox/`;

/** Resolves to `{ data, savedAt }`, or to null if `key` is missing, truncated or unreadable. */
export const readRecord = async key => {
  try {
    const record = JSON.parse(await getDevice().storage.getItem(key));
    return record?.formatVersion === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
};

/** Writes one value, so an interrupted write leaves the previous record whole. Resolves to `savedAt`. */
export const writeRecord = async (key, data) => {
  const savedAt = Date.now();
  await getDevice().storage.setItem(
    key,
    JSON.stringify({ formatVersion: FORMAT_VERSION, savedAt, data }),
  );
  return savedAt;
};

export const listKeys = async prefix =>
  (await getDevice().storage.getAllKeys()).filter(key =>
    key.startsWith(prefix),
  );

export const removeRecords = keys => getDevice().storage.removeMany(keys);
