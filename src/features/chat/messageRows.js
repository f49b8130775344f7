import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from '../../../common/dates';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

const getOwnStatus = (message, readPosition) =>
  message.sequenceNo <= readPosition ? 'read' : 'sent';

const buildStoredRow = (message, { partnerId, readPositions }) => {
  const isOwn = message.senderId !== partnerId;
  return {
    id: message.id,
    isOwn,
    body: message.body,
    image: message.imageUrl && {
      imageUrl: message.imageUrl,
      ...message.imageSize,
    },
    time: Date.parse(message.sentAt),
    status: isOwn
      ? getOwnStatus(message, readPositions[partnerId])
      : 'received',
  };
};

const buildQueuedRow = outboxItem => ({
  id: outboxItem.id,
  isOwn: true,
  body: outboxItem.payload.body,
  image: outboxItem.photos.image,
  time: Date.parse(outboxItem.createdAt),
  status: outboxItem.status,
  outboxItem,
});

// A queued message can be older than the stored one above it; it then starts no day.
const startsNewDay = (previousRow, row) =>
  !previousRow ||
  (row.time > previousRow.time && !isSameDay(row.time, previousRow.time));

const isSameGroup = (row, nextRow) =>
  nextRow?.status === row.status &&
  row.status !== 'failed' &&
  nextRow.time - row.time < GROUP_INTERVAL_MS &&
  !startsNewDay(row, nextRow);

/**
 * Lists the stored messages, then the queued ones. `status` is received, sending, failed, sent or
 * read. Consecutive messages with one status form a group, whose last row shows the time and status.
 */
export const buildMessageRows = ({ timeline, outboxItems, partnerId }) => {
  const { messages = [], readPositions } = timeline ?? {};
  const storedIds = new Set(messages.map(message => message.id));
  const rows = [
    ...messages.map(message =>
      buildStoredRow(message, { partnerId, readPositions }),
    ),
    ...outboxItems.filter(item => !storedIds.has(item.id)).map(buildQueuedRow),
  ];
  return rows.map((row, index) => ({
    ...row,
    startsDay: startsNewDay(rows[index - 1], row),
    endsGroup: !isSameGroup(row, rows[index + 1]),
  }));
};
