import { randomUUID } from 'node:crypto';
import { SOCKET_EVENTS } from '../../common/events.js';
import { queryRows } from '../../server/db/rows.js';
import { createConnectedPair } from './connections.js';
import { connectSocket } from './sockets.js';

/** Returns a connected pair with `anaSocket` and `beaSocket`, on `anaServer` and `beaServer`. */
export const openChat = async (
  server,
  { state = 'verified', anaServer = server, beaServer = server } = {},
) => {
  const pair = await createConnectedPair(server, state);
  return {
    ...pair,
    anaSocket: await connectSocket(anaServer, pair.ana),
    beaSocket: await connectSocket(beaServer, pair.bea),
  };
};

/** Resolves to the acknowledgement, `{ message }` or `{ error }`. */
export const sendMessage = (socket, connectionId, fields) =>
  socket.sendRequest(SOCKET_EVENTS.messageSend, {
    id: randomUUID(),
    connectionId,
    body: 'Hello',
    ...fields,
  });

export const listStoredMessages = (server, connectionId) =>
  queryRows(
    server.db,
    'SELECT * FROM messages WHERE connection_id = $1 ORDER BY sequence_no',
    [connectionId],
  );

/** Fills an empty chat with `count` read messages, "Message 1" onward, from alternating senders. */
export const insertMessages = (server, { connectionId, count }) =>
  server.db.query(
    `INSERT INTO messages (id, connection_id, sender_id, sequence_no, body, sent_at, read_at)
     SELECT gen_random_uuid(), id, CASE sequence_no % 2 WHEN 1 THEN requester_id ELSE addressee_id END,
       sequence_no, 'Message ' || sequence_no, now() - ($2 - sequence_no + 1) * interval '1 minute', now()
     FROM connections, generate_series(1, $2::integer) sequence_no WHERE id = $1`,
    [connectionId, count],
  );

/** Resolves once `socket` has every event that `server` broadcast to `member` before this call. */
export const flushEvents = async (server, member, socket) => {
  const marker = randomUUID();
  server.context.realtime.emitToUser(member.id, 'marker', marker);
  await socket.waitForEvent('marker', payload => payload === marker);
};
