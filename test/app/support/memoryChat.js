import { EventEmitter } from 'node:events';
import { SOCKET_EVENTS } from '../../../common/events';
import { CHAT_STATUS_EVENTS } from '../../../src/services/chat';
import { ServiceError } from '../../../src/services/ServiceError';

/**
 * An in-memory implementation of the chat interface, with the server's event names. A test also has:
 * - `messages`, `readReceipts` and `joinedRooms`: what has been stored or requested.
 * - `sendError`: while set to an API error, every send is refused with it.
 * - `storeMessage(fields)`: stores a message without an event, as if the event was lost.
 * - `emit(event, payload)`: raises an event if the app is connected.
 */
export const createMemoryChat = () => {
  const emitter = new EventEmitter();
  const messages = [];
  let accountId = null;

  const assertConnected = () => {
    if (!accountId)
      throw new ServiceError({
        code: 'unreachable',
        message: 'Chat is disconnected',
      });
  };

  const storeMessage = ({ imageId, ...fields }) => {
    const sequenceNo =
      messages.filter(
        ({ connectionId }) => connectionId === fields.connectionId,
      ).length + 1;
    const message = {
      id: `message-${messages.length + 1}`,
      sequenceNo,
      body: '',
      imageUrl: imageId ? `/v1/media/${imageId}` : null,
      imageSize: imageId ? { width: 400, height: 300 } : null,
      sentAt: new Date().toISOString(),
      readAt: null,
      ...fields,
    };
    messages.push(message);
    return message;
  };

  const chat = {
    messages,
    readReceipts: [],
    joinedRooms: [],
    sendError: null,
    storeMessage,
    emit: (event, payload) => {
      if (accountId) emitter.emit(event, payload);
    },

    connect: token => {
      // The fake accounts server issues `token-<accountId>`.
      accountId = token.replace('token-', '');
      chat.emit(CHAT_STATUS_EVENTS.connected);
    },
    disconnect: () => {
      accountId = null;
    },
    subscribe: (event, listener) => {
      emitter.on(event, listener);
      return () => {
        emitter.off(event, listener);
      };
    },
    joinRoom: async connectionId => {
      assertConnected();
      chat.joinedRooms.push(connectionId);
    },
    sendMessage: async fields => {
      assertConnected();
      if (chat.sendError) {
        chat.emit(SOCKET_EVENTS.messageError, {
          event: SOCKET_EVENTS.messageSend,
          id: fields.id,
          error: chat.sendError,
        });
        throw new ServiceError(chat.sendError);
      }
      const message =
        messages.find(({ id }) => id === fields.id) ??
        storeMessage({ ...fields, senderId: accountId });
      chat.emit(SOCKET_EVENTS.messageNew, message);
      return message;
    },
    markRead: async position => {
      assertConnected();
      const receipt = { ...position, readerId: accountId };
      chat.readReceipts.push(receipt);
      chat.emit(SOCKET_EVENTS.messageRead, receipt);
    },
  };
  return chat;
};
