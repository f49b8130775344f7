import { randomUUID } from 'node:crypto';
import { MAX_MESSAGES_PER_MINUTE } from '../../common/schemas/chat.js';
import {
  flushEvents,
  listStoredMessages,
  openChat,
  sendMessage,
} from '../support/chat.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createHttpClient } from '../support/httpClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket } from '../support/sockets.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

describe('with a second process', () => {
  let otherProcess;
  beforeAll(async () => {
    otherProcess = await startServerProcess(server);
  });
  afterAll(() => otherProcess.close());

  const openSplitChat = () => openChat(server, { beaServer: otherProcess });

  test('delivers a message', async () => {
    const { anaSocket, beaSocket, connectionId } = await openSplitChat();
    const { message } = await sendMessage(anaSocket, connectionId);
    expect(await beaSocket.waitForEvent('message:new')).toEqual(message);
  });

  test('delivers a broadcast of every size around the NOTIFY limit', async () => {
    const { bea, beaSocket } = await openSplitChat();
    const sizes = Array.from({ length: 400 }, (_, index) => 7650 + index);
    for (const size of sizes)
      server.context.realtime.emitToUser(bea.id, 'text', 'a'.repeat(size));

    await waitUntil(() => beaSocket.getPayloads('text').length >= sizes.length);
    expect(
      beaSocket
        .getPayloads('text')
        .map(text => text.length)
        .sort(),
    ).toEqual(sizes);
  });

  test('tells its sockets to catch up after a broadcast fails', async () => {
    const { anaSocket, beaSocket, connectionId } = await openSplitChat();
    await server.db.query(
      'ALTER TABLE socket_io_attachments ADD CONSTRAINT reject_all CHECK (false) NOT VALID',
    );
    await sendMessage(anaSocket, connectionId, { body: '🧳'.repeat(2000) });
    await beaSocket.waitForEvent('sync:required');
    await server.db.query(
      'ALTER TABLE socket_io_attachments DROP CONSTRAINT reject_all',
    );
    expect(beaSocket.receivedEvents).toEqual([{ event: 'sync:required' }]);
  });

  test('closes the socket of a session that signs out', async () => {
    const { bea, beaSocket } = await openSplitChat();
    const disconnection = new Promise(resolve =>
      beaSocket.once('disconnect', resolve),
    );
    await bea.post('/v1/sign-out');
    expect(await disconnection).toBe('io server disconnect');
  });

  test('shares the message rate limit', async () => {
    const { ana, anaSocket, connectionId } = await openSplitChat();
    const sockets = [anaSocket, await connectSocket(otherProcess, ana)];
    const replies = await Promise.all(
      Array.from({ length: MAX_MESSAGES_PER_MINUTE + 10 }, (_, index) =>
        sendMessage(sockets[index % 2], connectionId),
      ),
    );
    expect(replies.flatMap(({ error }) => error?.code ?? [])).toEqual(
      Array(10).fill('rateLimited'),
    );
  });
});

describe('when a process is killed in the middle of a chat', () => {
  const KILL_AFTER_ACK_COUNT = 10;
  const ids = Array.from({ length: 100 }, () => randomUUID());
  const acknowledgedIds = [];
  let killedProcess;
  let chat;
  let idsStoredAtKill;

  const listStoredIds = async () =>
    (await listStoredMessages(server, chat.connectionId)).map(
      message => message.id,
    );

  beforeAll(async () => {
    killedProcess = await startServerProcess(server);
    chat = await openChat(server, { anaServer: killedProcess });
    await Promise.allSettled(
      ids.map(async id => {
        const { message } = await sendMessage(
          chat.anaSocket,
          chat.connectionId,
          { id },
        );
        acknowledgedIds.push(message.id);
        if (acknowledgedIds.length === KILL_AFTER_ACK_COUNT)
          await killedProcess.kill();
      }),
    );
    idsStoredAtKill = await listStoredIds();

    // Like the outbox, the sender repeats every message that has no acknowledgement.
    const nextSocket = await connectSocket(server, chat.ana);
    for (const id of ids.slice(acknowledgedIds.length))
      await sendMessage(nextSocket, chat.connectionId, { id });
  });
  afterAll(() => killedProcess.kill());

  test('no acknowledged message is lost', () => {
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(KILL_AFTER_ACK_COUNT);
    expect(idsStoredAtKill).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  test('every message is stored once, in order', async () => {
    expect(await listStoredIds()).toEqual(ids);
  });

  test('the other member’s socket goes on receiving', async () => {
    const message = await chat.beaSocket.waitForEvent(
      'message:new',
      ({ id }) => id === ids.at(-1),
    );
    expect(message.sequenceNo).toBe(ids.length);
  });
});

describe('when the database connections are cut', () => {
  let proxy;
  let processes;
  let chat;

  const getHealthStatus = async ({ url }) =>
    (await createHttpClient(url).get('/health')).status;

  const restoreDatabase = async () => {
    proxy.restore();
    await waitForBroadcasts(chat.ana, chat.anaSocket);
    await waitForBroadcasts(chat.bea, chat.beaSocket);
  };

  // Broadcasts are lost until the process of `socket` listens again.
  const waitForBroadcasts = (member, socket) => {
    const marker = randomUUID();
    return waitUntil(() => {
      server.context.realtime.emitToUser(member.id, 'marker', marker);
      return socket.getPayloads('marker').includes(marker);
    });
  };

  beforeAll(async () => {
    proxy = await startDatabaseProxy(server);
    processes = await Promise.all([
      startServerProcess(proxy),
      startServerProcess(proxy),
    ]);
  });
  beforeEach(async () => {
    chat = await openChat(server, {
      anaServer: processes[0],
      beaServer: processes[1],
    });
    proxy.cut();
  });
  afterEach(restoreDatabase);
  afterAll(async () => {
    await Promise.all(processes.map(({ close }) => close()));
    await proxy.close();
  });

  test('a request gets a 503', async () => {
    const client = createHttpClient(processes[0].url, chat.ana.token);
    expect(await client.get(`${chat.path}/messages`)).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
  });

  test('a message gets a 503', async () => {
    const { error } = await sendMessage(chat.anaSocket, chat.connectionId);
    expect(error).toMatchObject({ status: 503, code: 'unavailable' });
  });

  test('a handshake is refused as unavailable, not as unauthorized', async () => {
    await expect(connectSocket(processes[0], chat.ana)).rejects.toMatchObject({
      data: { code: 'unavailable' },
    });
  });

  test('both processes are healthy again afterwards', async () => {
    await restoreDatabase();
    expect(await Promise.all(processes.map(getHealthStatus))).toEqual([
      200, 200,
    ]);
  });

  test('chat between the processes resumes, without doubled events', async () => {
    await restoreDatabase();
    const { message } = await sendMessage(chat.anaSocket, chat.connectionId);
    await chat.beaSocket.waitForEvent('message:new');
    await flushEvents(server, chat.bea, chat.beaSocket);
    expect(chat.beaSocket.getPayloads('message:new')).toEqual([message]);
  });

  test('open sockets are told to catch up afterwards', async () => {
    await restoreDatabase();
    await chat.beaSocket.waitForEvent('sync:required');
    expect(chat.beaSocket.receivedEvents).toContainEqual({
      event: 'sync:required',
    });
  });
});
