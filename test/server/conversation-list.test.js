import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '../../common/limits.js';
import { flushEvents, openChat, sendMessage } from '../support/chat.js';
import {
  createConnectedPair,
  createConnection,
  getBadges,
  listPushes,
  listRequests,
  requestSwap,
  sendSelfie,
} from '../support/connections.js';
import { createSwapPair } from '../support/matching.js';
import { setUpServer } from './support/setUpServer.js';
import { withPostponedJobs } from './support/withPostponedJobs.js';

const server = setUpServer();

const listConversations = async member =>
  (await member.get('/v1/connections')).body.items;

const setStatus = (member, status) =>
  server.db.query('UPDATE users SET status = $2 WHERE id = $1', [
    member.id,
    status,
  ]);

const reportChat = ({ ana, bea, connectionId }) =>
  ana.post('/v1/reports', {
    id: randomUUID(),
    memberId: bea.id,
    reason: 'other',
    connectionId,
    source: 'chat',
  });

/** Opens a chat in which Bea has sent Ana two messages. */
const openUnreadChat = async () => {
  const chat = await openChat(server);
  for (const body of ['First', 'Second'])
    await sendMessage(chat.beaSocket, chat.connectionId, { body });
  return chat;
};

describe('the conversation list', () => {
  test('shows the last message and the unread count from each side', async () => {
    const { ana, bea } = await openUnreadChat();
    expect(await listConversations(ana)).toMatchObject([
      { lastMessage: { preview: 'Second', isOwn: false }, unreadCount: 2 },
    ]);
    expect(await listConversations(bea)).toMatchObject([
      { lastMessage: { preview: 'Second', isOwn: true }, unreadCount: 0 },
    ]);
  });

  test('puts a chat with a new message above a newer connection', async () => {
    const { ana, beaSocket, connectionId } = await openChat(server);
    const newerId = await createConnection(
      server,
      ana,
      await server.createMember(),
      'selfiePending',
    );
    server.clock.setTime(Date.now() + 1000);
    await sendMessage(beaSocket, connectionId);
    expect(await listConversations(ana)).toMatchObject([
      { id: connectionId },
      { id: newerId },
    ]);
  });

  test('drops a member whom she blocked, also after the unblock', async () => {
    const { ana, bea } = await createConnectedPair(server, 'verified');
    await ana.put(`/v1/blocks/${bea.id}`);
    await ana.delete(`/v1/blocks/${bea.id}`);
    expect(await listConversations(ana)).toEqual([]);
  });

  test('refuses to remove an open chat', async () => {
    const { ana, path } = await createConnectedPair(server, 'verified');
    expect((await ana.delete(path)).status).toBe(409);
  });

  test('restores a removed chat when the other member is reinstated', async () => {
    const { ana, bea, path } = await createConnectedPair(server, 'verified');
    await setStatus(bea, 'suspended');
    await ana.delete(path);
    await setStatus(bea, 'active');
    expect(await listConversations(ana)).toMatchObject([{ state: 'verified' }]);
  });
});

test.each([
  ['/v1/connections', 'verified'],
  ['/v1/requests', 'pending'],
])('%s pages rows with equal times once each', async (url, state) => {
  server.clock.setTime(Date.now());
  const viewer = await server.createMember();
  const expectedIds = await Promise.all(
    Array.from({ length: PAGE_SIZE + 3 }, async () =>
      createConnection(server, await server.createMember(), viewer, state),
    ),
  );
  const { body: first } = await viewer.get(url);
  const { body: second } = await viewer.get(
    `${url}?cursor=${first.nextCursor}`,
  );
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    expectedIds.sort(),
  );
  expect(second.nextCursor).toBeNull();
});

describe('the badge', () => {
  test('counts a request for its addressee only', async () => {
    const { ana, bea } = await createConnectedPair(server, 'pending');
    expect(await getBadges(bea)).toMatchObject({
      requestCount: 1,
      totalCount: 1,
    });
    expect((await getBadges(ana)).totalCount).toBe(0);
  });

  test('counts a gate only when it is her turn', async () => {
    const { ana, bea, connectionId } = await createConnectedPair(
      server,
      'selfiePending',
    );
    await sendSelfie(ana, connectionId);
    expect(await getBadges(bea)).toMatchObject({ gateCount: 1, totalCount: 1 });
    expect((await getBadges(ana)).totalCount).toBe(0);
  });

  test('counts unread messages', async () => {
    const { ana } = await openUnreadChat();
    expect(await getBadges(ana)).toMatchObject({
      unreadCount: 2,
      totalCount: 2,
    });
  });

  test('ignores a request from a suspended member', async () => {
    const { ana, bea } = await createConnectedPair(server, 'pending');
    await setStatus(ana, 'suspended');
    expect((await getBadges(bea)).totalCount).toBe(0);
    expect(await listRequests(bea, 'received')).toEqual([]);
  });
});

describe.each([
  ['deletes her account', ({ bea }) => bea.delete('/v1/me')],
  ['blocks', ({ ana, bea }) => bea.put(`/v1/blocks/${ana.id}`)],
  ['is suspended', ({ bea }) => setStatus(bea, 'suspended')],
])('when the sender of two unread messages %s', (_name, endChat) => {
  let chat;
  beforeEach(async () => {
    chat = await openUnreadChat();
    await endChat(chat);
  });

  test('the badge is 0', async () => {
    expect((await getBadges(chat.ana)).totalCount).toBe(0);
  });

  test('the chat is unavailable, with no name, message or reason', async () => {
    const expected = { id: chat.connectionId, state: 'unavailable' };
    expect(await listConversations(chat.ana)).toEqual([expected]);
    expect((await chat.ana.get(chat.path)).body.connection).toEqual({
      ...expected,
      reportableMemberId: chat.bea.id,
    });
  });

  test('the chat can be reported', async () => {
    expect((await reportChat(chat)).status).toBe(204);
  });

  test('the chat can be removed', async () => {
    await chat.ana.delete(chat.path);
    expect(await listConversations(chat.ana)).toEqual([]);
  });
});

test('a gate that the other member blocked can be reported', async () => {
  const pair = await createConnectedPair(server, 'selfiePending');
  await pair.bea.put(`/v1/blocks/${pair.ana.id}`);
  expect((await reportChat(pair)).status).toBe(204);
});

describe('events', () => {
  test('a selfie emits selfie:state to both members', async () => {
    const { ana, anaSocket, beaSocket, connectionId } = await openChat(server, {
      state: 'selfiePending',
    });
    await sendSelfie(ana, connectionId);
    for (const socket of [anaSocket, beaSocket])
      expect(await socket.waitForEvent('selfie:state')).toEqual({
        connectionId,
      });
  });

  test('a decline emits nothing to the requester', async () => {
    const { ana, bea, anaSocket, beaSocket, path } = await openChat(server, {
      state: 'pending',
    });
    await bea.put(`${path}/decline`);
    await beaSocket.waitForEvent('connections:changed');
    await flushEvents(server, ana, anaSocket);
    expect(anaSocket.receivedEvents).toMatchObject([{ event: 'marker' }]);
  });
});

describe('a queued request push', () => {
  test.each([
    ['is still visible', 1, async () => {}],
    [
      'is blocked',
      0,
      (author, recipient) => recipient.put(`/v1/blocks/${author.id}`),
    ],
    ['is suspended', 0, author => setStatus(author, 'suspended')],
  ])(
    'whose author %s is delivered %i times',
    async (_name, expectedCount, changeAuthor) => {
      const [author, recipient] = await createSwapPair(server);
      await withPostponedJobs(server, async () => {
        await requestSwap(author, recipient);
        await changeAuthor(author, recipient);
      });
      expect(await listPushes(server, recipient)).toHaveLength(expectedCount);
    },
  );

  test('of a muted type leaves the badge only', async () => {
    const [author, recipient] = await createSwapPair(server);
    await server.db.query(
      "UPDATE profiles SET muted_push_types = '{request}' WHERE user_id = $1",
      [recipient.id],
    );
    await requestSwap(author, recipient);
    expect(await listPushes(server, recipient)).toEqual([]);
    expect((await getBadges(recipient)).totalCount).toBe(1);
  });
});
