import { io } from 'socket.io-client';
import { SOCKET_EVENTS } from '../../common/events';
import { ServiceError } from './ServiceError';

const ACK_TIMEOUT_MS = 10_000;
const REFUSAL_RETRY_MS = 3000;

/** Raised on the phone. `refused` means that the server dropped the socket or rejected its handshake. */
export const CHAT_STATUS_EVENTS = {
  connected: 'connected',
  refused: 'refused',
};

/**
 * The chat interface. `subscribe` takes a name of SOCKET_EVENTS or CHAT_STATUS_EVENTS. A request
 * rejects with a ServiceError, whose code is `unreachable` while the socket is disconnected.
 */
export const createChat = ({ baseUrl }) => {
  const subscriptions = new Set();
  let socket = null;
  let retryTimer = null;

  const notifyListeners = (event, payload) => {
    for (const subscription of [...subscriptions]) {
      if (subscription.event === event) subscription.listener(payload);
    }
  };

  // Socket.IO reconnects by itself after a network failure, but not after a refusal.
  const handleClose = () => {
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_MS);
    notifyListeners(CHAT_STATUS_EVENTS.refused);
  };

  const disconnect = () => {
    clearTimeout(retryTimer);
    socket?.off().offAny().disconnect();
    socket = null;
  };

  // Each session has its own socket, so a buffered packet is never sent as another account.
  const connect = token => {
    disconnect();
    socket = io(baseUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
    });
    socket.onAny(notifyListeners);
    socket.on('connect', () => notifyListeners(CHAT_STATUS_EVENTS.connected));
    socket.on('connect_error', handleClose);
    socket.on('disconnect', handleClose);
  };

  const sendRequest = async (event, payload) => {
    const reply =
      socket?.connected &&
      (await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch(() => null));
    if (!reply)
      throw new ServiceError({
        code: 'unreachable',
        message: `${event}: no acknowledgement`,
      });
    if (reply.error) throw new ServiceError(reply.error);
    return reply;
  };

  return {
    connect,
    disconnect,
    /** Returns a function that removes the listener. */
    subscribe: (event, listener) => {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    joinRoom: connectionId =>
      sendRequest(SOCKET_EVENTS.roomJoin, { connectionId }),
    /** `message` is `{ id, connectionId, body, imageId }`. Resolves to the stored message. */
    sendMessage: async message =>
      (await sendRequest(SOCKET_EVENTS.messageSend, message)).message,
    markRead: ({ connectionId, sequenceNo }) =>
      sendRequest(SOCKET_EVENTS.messageRead, { connectionId, sequenceNo }),
  };
};
