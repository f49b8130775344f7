// A timeline, like a page from the server, is `{ messages, readPositions }`. Its messages have
// consecutive sequence numbers, oldest first, so none can be shown twice, out of order or after a gap.

const getLastSequenceNo = ({ messages }) => messages.at(-1)?.sequenceNo ?? 0;

export const getFirstSequenceNo = ({ messages }) =>
  messages[0]?.sequenceNo ?? 1;

export const hasEarlierMessages = timeline => getFirstSequenceNo(timeline) > 1;

export const hasReceived = (timeline, message) =>
  timeline !== undefined && message.sequenceNo <= getLastSequenceNo(timeline);

/** Returns `timeline` itself unless `message` is the next one. */
export const appendMessage = (timeline, message) =>
  message.sequenceNo === getLastSequenceNo(timeline) + 1
    ? { ...timeline, messages: [...timeline.messages, message] }
    : timeline;

/** A read position only moves forward. */
export const applyReadReceipt = (timeline, { readerId, sequenceNo }) =>
  sequenceNo <= timeline.readPositions[readerId]
    ? timeline
    : {
        ...timeline,
        readPositions: { ...timeline.readPositions, [readerId]: sequenceNo },
      };

const mergeMessages = (timeline, page) => {
  const [earlier, later] =
    getFirstSequenceNo(page) < getFirstSequenceNo(timeline)
      ? [page, timeline]
      : [timeline, page];
  const lastSequenceNo = getLastSequenceNo(earlier);
  // The messages before a gap are dropped, and load again as she scrolls.
  if (getFirstSequenceNo(later) > lastSequenceNo + 1) return later.messages;
  return [
    ...earlier.messages,
    ...later.messages.filter(message => message.sequenceNo > lastSequenceNo),
  ];
};

export const mergePage = (timeline, page) =>
  Object.entries(page.readPositions).reduce(
    (merged, [readerId, sequenceNo]) =>
      applyReadReceipt(merged, { readerId, sequenceNo }),
    { ...timeline, messages: mergeMessages(timeline, page) },
  );

export const listUnreadMessages = ({ messages, readPositions }, readerId) =>
  messages.filter(
    message =>
      message.senderId !== readerId &&
      message.sequenceNo > readPositions[readerId],
  );
