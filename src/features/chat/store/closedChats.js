import { useConversations } from '../../connections/store/useConversations';
import { useTimeline } from './useTimeline';

// A closed chat is never opened again, so nothing else would remove its messages from the phone.

/** A refresh erases the timeline if the server answers that the chat is not found. */
export const eraseIfClosed = async ({ connectionId }) => {
  await useTimeline.restore(connectionId);
  if (useTimeline.getData(connectionId))
    await useTimeline.refresh(connectionId);
};

/** Erases the chats that closed while she was offline. Returns a function that stops watching. */
export const watchClosedChats = () =>
  useConversations.useEntries.subscribe(() => {
    for (const { id, state } of useConversations.getData()?.items ?? []) {
      if (state === 'unavailable') eraseIfClosed({ connectionId: id });
    }
  });
