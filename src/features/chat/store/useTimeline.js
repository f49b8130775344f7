import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import {
  appendMessage,
  applyReadReceipt,
  getFirstSequenceNo,
  hasReceived,
  mergePage,
} from '../timeline';

const MAX_STORED_MESSAGE_COUNT = 200;

const fetchPage = (connectionId, before) =>
  getApi().get(`/v1/connections/${connectionId}/messages`, {
    params: { before },
  });

/** The messages of a chat, keyed by connection id. A refresh catches up from the newest page. */
export const useTimeline = createResource({
  name: 'timelines',
  load: async (connectionId, timeline) => {
    const page = await fetchPage(connectionId);
    return timeline ? mergePage(timeline, page) : page;
  },
  toStored: timeline => ({
    ...timeline,
    messages: timeline.messages.slice(-MAX_STORED_MESSAGE_COUNT),
  }),
});

export const isClosedEntry = entry => entry?.error?.code === 'notFound';

export const isChatClosed = connectionId =>
  isClosedEntry(useTimeline.useEntries.getState()[connectionId]);

const updateTimeline = (connectionId, updateData) =>
  useTimeline.update(
    connectionId,
    timeline => timeline && updateData(timeline),
  );

export const loadEarlierMessages = async connectionId => {
  const shownTimeline = useTimeline.getData(connectionId);
  if (!shownTimeline) return useTimeline.refresh(connectionId);
  const page = await fetchPage(connectionId, getFirstSequenceNo(shownTimeline));
  return updateTimeline(connectionId, timeline => mergePage(timeline, page));
};

export const isInTimeline = message =>
  hasReceived(useTimeline.getData(message.connectionId), message);

/** Events can be lost or reordered, so a message that is not the next one reloads the newest page. */
export const receiveMessage = async message => {
  await updateTimeline(message.connectionId, timeline =>
    appendMessage(timeline, message),
  );
  if (!isInTimeline(message)) await useTimeline.refresh(message.connectionId);
};

export const receiveReadReceipt = receipt =>
  updateTimeline(receipt.connectionId, timeline =>
    applyReadReceipt(timeline, receipt),
  );
