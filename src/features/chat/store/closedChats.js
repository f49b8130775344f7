import { getDevice } from '../../../services/runtime';
import { logUnexpectedError } from '../../../services/ServiceError';
import { useConnection } from '../../connections/store/useConnection';
import { useConversations } from '../../connections/store/useConversations';
import { discardQueuedMessages, hasQueuedMessages } from './outgoingMessages';
import { drafts } from './useDraft';
import { isClosedEntry, useTimeline } from './useTimeline';

// A closed chat is never opened again, so nothing else would remove its content from the phone.

const readStoredData = async (cache, connectionId) => {
  await cache.restore(connectionId);
  return cache.getData(connectionId);
};

/** Reloads a chat that has content on the phone. A not-found response erases that content. */
export const eraseIfClosed = async ({ connectionId }) => {
  const hasContent =
    (await readStoredData(useTimeline, connectionId)) ||
    (await readStoredData(drafts, connectionId)) ||
    hasQueuedMessages(connectionId);
  if (hasContent) await useTimeline.refresh(connectionId);
};

// The stored connection holds the other member and a preview of the last message.
const refreshStoredConnection = async connectionId => {
  const connection = await readStoredData(useConnection, connectionId);
  if (connection?.member) await useConnection.refresh(connectionId);
};

// The list is the only sign of a chat that closed while the phone was offline.
const checkListedChats = () => {
  for (const { id, state } of useConversations.getData()?.items ?? []) {
    if (state !== 'unavailable') continue;
    eraseIfClosed({ connectionId: id });
    refreshStoredConnection(id);
  }
};

const eraseUnsentContent = connectionId =>
  Promise.all([
    drafts.remove(connectionId),
    discardQueuedMessages(connectionId),
  ]);

const handleTimelineChange = (entries, previousEntries) => {
  for (const [connectionId, entry] of Object.entries(entries)) {
    const previousEntry = previousEntries[connectionId];
    if (isClosedEntry(entry) && entry !== previousEntry)
      eraseUnsentContent(connectionId).catch(logUnexpectedError);
    // The image cache cannot remove only the photos of the erased messages.
    if (previousEntry?.data && !entry.data)
      getDevice().imageCache.clearDownloads().catch(logUnexpectedError);
  }
};

/** Erases the messages, draft and outbox items of a chat that is known to be closed. */
export const eraseChat = connectionId =>
  Promise.all([
    useTimeline.remove(connectionId),
    eraseUnsentContent(connectionId),
  ]);

/** Erases each chat that the server reports as closed. Returns a function that stops watching. */
export const watchClosedChats = () => {
  const subscriptions = [
    useConversations.useEntries.subscribe(checkListedChats),
    useTimeline.useEntries.subscribe(handleTimelineChange),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
