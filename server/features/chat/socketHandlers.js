import { SOCKET_EVENTS } from '../../../common/events.js';
import {
  messageSchema,
  readReceiptSchema,
  roomSchema,
} from '../../../common/schemas/chat.js';
import { MESSAGE_PUSH_JOB_NAME } from './jobs.js';
import {
  markMessagesRead,
  requireChatPartner,
  storeMessage,
} from './queries.js';
import { serializeMessage } from './serializers.js';

const joinRoom = async (
  { user, socket, payload: { connectionId } },
  { db, realtime },
) => {
  await requireChatPartner(db, { memberId: user.id, connectionId });
  realtime.joinRoom(socket, connectionId);
};

const sendMessage = async (
  { user, payload },
  { db, clock, pushGateway, realtime },
) => {
  const row = await storeMessage(db, {
    ...payload,
    sessionId: user.sessionId,
    now: clock.now(),
    pushQueueName: pushGateway ? MESSAGE_PUSH_JOB_NAME : null,
  });
  const message = serializeMessage(row);
  // A repeat is broadcast too: the process that stored it may have stopped before its broadcast.
  realtime.emitToChat(
    { connectionId: row.connectionId, memberIds: [user.id, row.partnerId] },
    SOCKET_EVENTS.messageNew,
    message,
  );
  return { message };
};

const markRead = async (
  { user, payload: { connectionId, sequenceNo } },
  { db, clock, realtime },
) => {
  const partnerId = await requireChatPartner(db, {
    memberId: user.id,
    connectionId,
  });
  const readAt = clock.now();
  const lastSequenceNo = await markMessagesRead(db, {
    connectionId,
    senderId: partnerId,
    sequenceNo,
    now: readAt,
  });
  if (lastSequenceNo === null) return;
  realtime.emitToChat(
    { connectionId, memberIds: [user.id, partnerId] },
    SOCKET_EVENTS.messageRead,
    { connectionId, readerId: user.id, sequenceNo: lastSequenceNo, readAt },
  );
};

export const socketHandlers = [
  { event: SOCKET_EVENTS.roomJoin, schema: roomSchema, handle: joinRoom },
  {
    event: SOCKET_EVENTS.messageSend,
    schema: messageSchema,
    checksSession: true,
    handle: sendMessage,
  },
  {
    event: SOCKET_EVENTS.messageRead,
    schema: readReceiptSchema,
    handle: markRead,
  },
];
