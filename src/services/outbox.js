import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isOnline, onReconnect } from './connectivity';
import { getDevice } from './runtime';
import { logUnexpectedError, ServiceError } from './ServiceError';
import { getAccountId, onAccountChange } from './session';
import {
  buildOutboxPrefix,
  listKeys,
  readRecord,
  removeRecords,
  writeRecord,
} from './storage';

const RETRY_INTERVAL_MS = 5000;

// `enqueueOutboxItem` builds the items. `status` is sending or failed, and a failed item has an `error`.
const useOutbox = create(() => ({ items: [] }));
const activeQueues = new Set();
let senders = null;

onAccountChange(() => useOutbox.setState({ items: [] }));

const getItems = () => useOutbox.getState().items;

const filterByQueue = (items, queue) =>
  items.filter(item => item.queue === queue);

export const listOutboxItems = queue => filterByQueue(getItems(), queue);

const setItems = items =>
  useOutbox.setState({
    items: items.sort((first, second) => first.sequence - second.sequence),
  });

const getOtherItems = itemId => getItems().filter(item => item.id !== itemId);

const saveItem = async (accountId, item) => {
  await writeRecord(buildOutboxPrefix(accountId) + item.id, item);
  if (accountId === getAccountId()) setItems([...getOtherItems(item.id), item]);
};

const removePhotos = photos =>
  Promise.allSettled(
    Object.values(photos).map(photo => getDevice().files.remove(photo)),
  );

const deleteItem = async (accountId, item) => {
  setItems(getOtherItems(item.id));
  await removeRecords([buildOutboxPrefix(accountId) + item.id]);
  await removePhotos(item.photos);
};

const readStoredItems = async accountId => {
  const records = await Promise.all(
    (await listKeys(buildOutboxPrefix(accountId))).map(readRecord),
  );
  return records.filter(Boolean).map(record => record.data);
};

const changeItem = (itemId, changes) => {
  const item = getItems().find(({ id }) => id === itemId);
  if (!item) return;
  const changedItem = { ...item, ...changes };
  setItems([...getOtherItems(itemId), changedItem]);
  // If this write fails, the stored item keeps its previous status and its content.
  writeRecord(buildOutboxPrefix(getAccountId()) + itemId, changedItem).catch(
    () => {},
  );
};

const isServerFailure = ({ status }) => status === 429 || status >= 500;

/** Resolves to false if the queue must pause until the next flush. */
const sendItem = async item => {
  const accountId = getAccountId();
  try {
    await senders[item.kind](item);
  } catch (error) {
    if (error.isTransient) return false;
    logUnexpectedError(error);
    if (item.hasManualRetry) {
      changeItem(item.id, {
        status: 'failed',
        error: { code: error.code, details: error.details },
      });
      return true;
    }
    if (isServerFailure(error)) return false;
  }
  await deleteItem(accountId, item).catch(logUnexpectedError);
  return true;
};

const flushQueue = async queue => {
  if (activeQueues.has(queue)) return;
  activeQueues.add(queue);
  while (senders && isOnline()) {
    const nextItem = listOutboxItems(queue).find(
      item => item.status === 'sending',
    );
    if (!nextItem || !(await sendItem(nextItem))) break;
  }
  activeQueues.delete(queue);
};

export const flushOutbox = () =>
  Promise.all(getItems().map(item => flushQueue(item.queue)));

let lastSequence = 0;
let lastWrite = Promise.resolve();

const storeNewItem = async (accountId, item) => {
  const photos = {};
  try {
    for (const [name, photo] of Object.entries(item.photos))
      photos[name] = await getDevice().files.persist(photo);
    await saveItem(accountId, { ...item, photos });
  } catch (error) {
    await removePhotos(photos);
    throw new ServiceError({
      code: 'storageFull',
      message: `Outbox write failed: ${error.message}`,
    });
  }
};

/**
 * Stores an item and its `photos` (name to photo), then sends it. Items of one `queue` are sent in
 * order. Resolves once the item is stored, and rejects if it could not be.
 *
 * With `hasManualRetry`, a refused item stays as failed for its screen to offer a retry. Any other
 * item is retried while the server fails, and is dropped if the server refuses the request itself.
 */
export const enqueueOutboxItem = async ({
  kind,
  queue = kind,
  payload,
  photos = {},
  hasManualRetry = false,
}) => {
  lastSequence =
    Math.max(lastSequence, getItems().at(-1)?.sequence ?? 0, Date.now()) + 1;
  const item = {
    id: uuid.v4(),
    kind,
    queue,
    sequence: lastSequence,
    createdAt: new Date().toISOString(),
    payload,
    photos,
    hasManualRetry,
    status: 'sending',
  };
  const accountId = getAccountId();
  // Writes are chained, so that a text cannot overtake a photo that is still being copied.
  const write = lastWrite.then(() => storeNewItem(accountId, item));
  lastWrite = write.catch(() => {});
  await write;
  flushQueue(queue);
};

export const retryOutboxItem = itemId => {
  changeItem(itemId, { status: 'sending', error: undefined });
  return flushOutbox();
};

export const discardOutboxItem = item => deleteItem(getAccountId(), item);

export const eraseOutbox = async accountId => {
  // An item whose photo is still being copied would otherwise be stored after the erasure.
  await lastWrite;
  await Promise.all(
    (await readStoredItems(accountId)).map(item => deleteItem(accountId, item)),
  );
  await removeRecords(await listKeys(buildOutboxPrefix(accountId)));
};

export const useOutboxItems = queue =>
  useOutbox(useShallow(({ items }) => filterByQueue(items, queue)));

/**
 * Restores and sends the signed-in account's items. `sendersByKind` maps each kind to an idempotent
 * `send(item)`. Returns a function that stops sending.
 */
export const startOutbox = sendersByKind => {
  const accountId = getAccountId();
  let isStopped = false;
  readStoredItems(accountId).then(storedItems => {
    if (isStopped || accountId !== getAccountId()) return;
    const storedIds = new Set(storedItems.map(item => item.id));
    setItems([
      ...storedItems,
      ...getItems().filter(item => !storedIds.has(item.id)),
    ]);
    senders = sendersByKind;
    flushOutbox();
  });
  const removeReconnectListener = onReconnect(flushOutbox);
  const retryTimer = setInterval(flushOutbox, RETRY_INTERVAL_MS);
  return () => {
    isStopped = true;
    senders = null;
    removeReconnectListener();
    clearInterval(retryTimer);
  };
};
