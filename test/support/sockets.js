import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

const ACK_TIMEOUT_MS = 20_000;

/**
 * Resolves to a connected Socket.IO client of `member`, or rejects with the handshake error, whose
 * `data` is the API error. The client does not reconnect, so it ends with `server`. It also has:
 * - `receivedEvents`: every `{ event, payload }` so far.
 * - `getPayloads(event)`: the payloads of one event so far.
 * - `waitForEvent(event, isMatch?)`: resolves to the first matching payload, past or future.
 * - `sendRequest(event, payload)`: resolves to the acknowledgement.
 */
export const connectSocket = async (server, member) => {
  const socket = io(server.url, {
    auth: { token: member.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const receivedEvents = [];
  socket.onAny((event, payload) => receivedEvents.push({ event, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });

  const getPayloads = event =>
    receivedEvents
      .filter(received => received.event === event)
      .map(received => received.payload);

  return Object.assign(socket, {
    receivedEvents,
    getPayloads,
    waitForEvent: async (event, isMatch = () => true) => {
      await waitUntil(() => getPayloads(event).some(isMatch));
      return getPayloads(event).find(isMatch);
    },
    sendRequest: (event, payload) =>
      socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload),
  });
};
