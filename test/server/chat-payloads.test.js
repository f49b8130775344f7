import fc from 'fast-check';
import { SOCKET_EVENTS } from '../../common/events.js';
import { socketHandlers } from '../../server/features/chat/socketHandlers.js';
import { MAX_PENDING_EVENT_COUNT } from '../../server/realtime/bindHandlers.js';
import {
  flushEvents,
  listStoredMessages,
  openChat,
  sendMessage,
} from '../support/chat.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const RUN_OPTIONS = { seed: 20270601, numRuns: 300, endOnFailure: true };
const HANDLED_EVENTS = socketHandlers.map(handler => handler.event);

const nestValue = depth =>
  depth === 0 ? 'leaf' : { body: nestValue(depth - 1) };

const anyValue = fc.oneof(
  fc.jsonValue(),
  fc.uuid(),
  fc.string({ unit: 'binary' }),
  fc.uint8Array().map(bytes => Buffer.from(bytes)),
  fc.constantFrom(
    '\0',
    '\ud800',
    'x'.repeat(10_000),
    nestValue(50),
    { toString: 1 },
    [],
    2 ** 31,
    -1,
    1e308,
    null,
  ),
);

const buildPayloads = connectionIds =>
  fc.oneof(
    anyValue,
    fc.record(
      {
        connectionId: connectionIds,
        id: fc.oneof(fc.uuid(), anyValue),
        body: anyValue,
        imageId: anyValue,
        sequenceNo: anyValue,
        senderId: anyValue,
        role: fc.constant('editor'),
      },
      { requiredKeys: ['connectionId', 'id'] },
    ),
  );

describe.each(HANDLED_EVENTS)('random payloads on %s', event => {
  test('are refused and change nothing outside her chat', async () => {
    const { anaSocket } = await openChat(server);
    const otherChat = await openChat(server);
    await sendMessage(otherChat.anaSocket, otherChat.connectionId);
    const messagesBefore = await listStoredMessages(
      server,
      otherChat.connectionId,
    );

    const connectionIds = fc.oneof(
      fc.constant(otherChat.connectionId),
      anyValue,
    );
    await fc.assert(
      fc.asyncProperty(buildPayloads(connectionIds), async payload => {
        const { error } = await anaSocket.sendRequest(event, payload);
        expect([400, 404]).toContain(error.status);
      }),
      RUN_OPTIONS,
    );
    expect(await listStoredMessages(server, otherChat.connectionId)).toEqual(
      messagesBefore,
    );
  });

  test('cause no server error inside her chat', async () => {
    const { anaSocket, connectionId } = await openChat(server);
    await fc.assert(
      fc.asyncProperty(
        buildPayloads(fc.constant(connectionId)),
        async payload => {
          const { error } = await anaSocket.sendRequest(event, payload);
          expect([undefined, 400]).toContain(error?.status);
        },
      ),
      RUN_OPTIONS,
    );
  });
});

test('ignores server-only and unknown events from a client', async () => {
  const { bea, anaSocket, beaSocket, connectionId } = await openChat(server);
  const events = [...Object.values(SOCKET_EVENTS), 'error', '__proto__'].filter(
    event => !HANDLED_EVENTS.includes(event),
  );
  for (const payload of fc.sample(buildPayloads(fc.constant(connectionId)), {
    ...RUN_OPTIONS,
    numRuns: 20,
  }))
    events.forEach(event => anaSocket.emit(event, payload));

  expect(await anaSocket.sendRequest('room:join', { connectionId })).toEqual(
    {},
  );
  await flushEvents(server, bea, beaSocket);
  expect(beaSocket.receivedEvents.map(received => received.event)).toEqual([
    'marker',
  ]);
});

test('takes the sender, number and read state from the server, not the payload', async () => {
  const { ana, bea, anaSocket, connectionId } = await openChat(server);
  const { message } = await sendMessage(anaSocket, connectionId, {
    senderId: bea.id,
    sequenceNo: 9,
    readAt: '2020-01-01',
  });
  expect(message).toMatchObject({
    senderId: ana.id,
    sequenceNo: 1,
    readAt: null,
  });
});

test('closes a socket that sends an oversized packet', async () => {
  const { anaSocket, connectionId } = await openChat(server);
  await expect(
    sendMessage(anaSocket, connectionId, { body: 'x'.repeat(200_000) }),
  ).rejects.toThrow('disconnected');
});

test('refuses events beyond a socket’s backlog limit', async () => {
  const { anaSocket, connectionId } = await openChat(server);
  const reply = await server.db.runTransaction(async transaction => {
    // The send waits for this lock, and the other events wait behind it.
    await transaction.query(
      'SELECT FROM connections WHERE id = $1 FOR UPDATE',
      [connectionId],
    );
    anaSocket.emit('message:send', {
      id: connectionId,
      connectionId,
      body: 'Hello',
    });
    for (let index = 1; index < MAX_PENDING_EVENT_COUNT; index++)
      anaSocket.emit('room:join');
    return anaSocket.sendRequest('room:join', { connectionId });
  });
  await anaSocket.waitForEvent('message:new');
  expect(reply.error.code).toBe('rateLimited');
});
