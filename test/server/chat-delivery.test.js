import { randomUUID } from 'node:crypto';
import { MAX_MESSAGES_PER_MINUTE } from '../../common/schemas/chat.js';
import {
  flushEvents,
  listStoredMessages,
  openChat,
  sendMessage,
} from '../support/chat.js';
import { listPushes } from '../support/connections.js';
import { suspendMember } from '../support/members.js';
import { connectSocket } from '../support/sockets.js';
import { setUpServer } from './support/setUpServer.js';
import { withPostponedJobs } from './support/withPostponedJobs.js';

const server = setUpServer();

const sendMessages = (socket, connectionId, count) =>
  Promise.all(
    Array.from({ length: count }, () => sendMessage(socket, connectionId)),
  );

describe('pushes', () => {
  test('names the sender and not the text', async () => {
    const { bea, anaSocket, connectionId } = await openChat(server);
    const { message } = await sendMessage(anaSocket, connectionId, {
      body: 'I am at Hotel Aurora',
    });
    expect(await listPushes(server, bea)).toEqual([
      {
        id: message.id,
        type: 'message',
        subjectId: connectionId,
        title: 'Wrenway',
        body: 'Ana sent you a message.',
      },
    ]);
  });

  test.each([
    [
      'she reads the message',
      ({ beaSocket, connectionId }) =>
        beaSocket.sendRequest('message:read', { connectionId, sequenceNo: 1 }),
    ],
    [
      'she turns message pushes off',
      ({ bea }) =>
        server.db.query(
          "UPDATE profiles SET muted_push_types = '{message}' WHERE user_id = $1",
          [bea.id],
        ),
    ],
    [
      'she blocks the sender',
      ({ ana, bea }) => bea.put(`/v1/blocks/${ana.id}`),
    ],
    ['the sender is suspended', ({ ana }) => suspendMember(server, ana)],
    ['the sender deletes her account', ({ ana }) => ana.delete('/v1/me')],
  ])('is dropped if %s before it runs', async (_description, applyChange) => {
    const chat = await openChat(server);
    await withPostponedJobs(server, async () => {
      await sendMessage(chat.anaSocket, chat.connectionId);
      await applyChange(chat);
    });
    expect(await listPushes(server, chat.bea)).toEqual([]);
  });
});

describe('the same message five times, with the replies dropped', () => {
  const sendFiveTimes = async () => {
    const chat = await openChat(server);
    const id = randomUUID();
    const sockets = await Promise.all(
      Array.from({ length: 5 }, () => connectSocket(server, chat.ana)),
    );
    await Promise.all(
      sockets.map(socket => sendMessage(socket, chat.connectionId, { id })),
    );
    return chat;
  };

  test('is one row', async () => {
    const { connectionId } = await sendFiveTimes();
    expect(await listStoredMessages(server, connectionId)).toHaveLength(1);
  });

  test('is one push', async () => {
    const { bea } = await sendFiveTimes();
    expect(await listPushes(server, bea)).toHaveLength(1);
  });

  test('is one unit of the rate limit', async () => {
    const { anaSocket, connectionId } = await sendFiveTimes();
    const replies = await sendMessages(
      anaSocket,
      connectionId,
      MAX_MESSAGES_PER_MINUTE - 1,
    );
    expect(replies.filter(reply => reply.error)).toEqual([]);
  });
});

describe('the rate limit', () => {
  const reachLimit = async () => {
    const chat = await openChat(server);
    server.clock.setTime('2027-06-01T10:00:00Z');
    await sendMessages(
      chat.anaSocket,
      chat.connectionId,
      MAX_MESSAGES_PER_MINUTE,
    );
    return chat;
  };

  test('refuses the next message, and says when she can go on', async () => {
    const { anaSocket, connectionId } = await reachLimit();
    server.clock.setTime('2027-06-01T10:00:59Z');
    const { error } = await sendMessage(anaSocket, connectionId);
    expect(error).toMatchObject({
      code: 'rateLimited',
      retryAt: '2027-06-01T10:01:00.000Z',
    });
  });

  test('accepts a message a minute later', async () => {
    const { anaSocket, connectionId } = await reachLimit();
    server.clock.setTime('2027-06-01T10:01:00Z');
    const { message } = await sendMessage(anaSocket, connectionId);
    expect(message.sequenceNo).toBe(MAX_MESSAGES_PER_MINUTE + 1);
  });
});

describe('Ana blocks Bea while Bea’s socket is open and her queue is full', () => {
  const QUEUE_LENGTH = 25;
  let chat;
  let badgesBefore;
  let replies;
  beforeAll(async () => {
    chat = await openChat(server);
    const { ana, bea, anaSocket, beaSocket, connectionId } = chat;
    for (const socket of [anaSocket, beaSocket])
      await socket.sendRequest('room:join', { connectionId });
    badgesBefore = (await ana.get('/v1/badges')).body;
    await ana.put(`/v1/blocks/${bea.id}`);
    replies = await sendMessages(beaSocket, connectionId, QUEUE_LENGTH);
  });

  test('every message is refused', () => {
    expect(replies.map(reply => reply.error?.code)).toEqual(
      Array(QUEUE_LENGTH).fill('notFound'),
    );
  });

  test('Ana gets no event', async () => {
    await flushEvents(server, chat.ana, chat.anaSocket);
    expect(chat.anaSocket.getPayloads('message:new')).toEqual([]);
  });

  test('Ana gets no push', async () => {
    expect(await listPushes(server, chat.ana)).toEqual([]);
  });

  test('Ana gets no badge', async () => {
    expect(await chat.ana.get('/v1/badges')).toMatchObject({
      status: 200,
      body: badgesBefore,
    });
  });
});

test('a deletion during a burst of messages leaves none of hers', async () => {
  const { ana, anaSocket, beaSocket, connectionId } = await openChat(server);
  const burst = Promise.allSettled([
    sendMessages(anaSocket, connectionId, 100),
  ]);
  await beaSocket.waitForEvent('message:new');
  const { status } = await ana.delete('/v1/me');
  await burst;

  expect(status).toBe(204);
  expect(await listStoredMessages(server, connectionId)).toEqual([]);
});
