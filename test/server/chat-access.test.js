import { randomUUID } from 'node:crypto';
import {
  flushEvents,
  listStoredMessages,
  openChat,
  sendMessage,
} from '../support/chat.js';
import { uploadImage } from '../support/images.js';
import { suspendMember } from '../support/members.js';
import { connectSocket } from '../support/sockets.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const CLIENT_EVENTS = ['room:join', 'message:send', 'message:read'];

// Valid for every event, because unknown keys are dropped.
const buildPayload = connectionId => ({
  id: randomUUID(),
  connectionId,
  body: 'Hello',
  sequenceNo: 1,
});

// Changes the database only, as if the broadcast that closes her sockets had been lost.
const revokeSessions = ({ id }) =>
  server.db.query('DELETE FROM sessions WHERE user_id = $1', [id]);

const openChatWithImage = async () => {
  const chat = await openChat(server);
  const image = await uploadImage(chat.ana, 'chat');
  await sendMessage(chat.anaSocket, chat.connectionId, { imageId: image.id });
  return { ...chat, image };
};

describe.each(CLIENT_EVENTS)('%s', event => {
  const getErrorCode = async ({ anaSocket, connectionId }) =>
    (await anaSocket.sendRequest(event, buildPayload(connectionId))).error
      ?.code;

  test('is accepted in a verified connection', async () => {
    expect(await getErrorCode(await openChat(server))).toBeUndefined();
  });

  test.each(['pending', 'declined', 'selfiePending', 'blocked'])(
    'is refused in a %s connection',
    async state => {
      expect(await getErrorCode(await openChat(server, { state }))).toBe(
        'notFound',
      );
    },
  );

  test.each([
    [
      'her session is revoked',
      ({ ana }) => revokeSessions(ana),
      'unauthorized',
    ],
    ['she is suspended', ({ ana }) => suspendMember(server, ana), 'suspended'],
    [
      'the other member is suspended',
      ({ bea }) => suspendMember(server, bea),
      'notFound',
    ],
  ])(
    'is refused on an open socket after %s',
    async (_description, applyChange, expectedCode) => {
      const chat = await openChat(server);
      await applyChange(chat);
      expect(await getErrorCode(chat)).toBe(expectedCode);
    },
  );
});

test('replies with an error event to a message before the selfies are confirmed', async () => {
  const { anaSocket, connectionId } = await openChat(server, {
    state: 'selfiePending',
  });
  const payload = buildPayload(connectionId);
  anaSocket.emit('message:send', payload);

  expect(await anaSocket.waitForEvent('message:error')).toMatchObject({
    event: 'message:send',
    id: payload.id,
    error: { code: 'notFound' },
  });
  expect(await listStoredMessages(server, connectionId)).toEqual([]);
});

test('drops an idle socket whose session is revoked', async () => {
  const { ana, anaSocket } = await openChat(server);
  const disconnection = new Promise(resolve =>
    anaSocket.once('disconnect', resolve),
  );
  await revokeSessions(ana);
  expect(await disconnection).toBe('io server disconnect');
});

test('serves a chat image to the other member', async () => {
  const { bea, image } = await openChatWithImage();
  expect((await bea.get(image.imageUrl)).status).toBe(200);
});

describe.each([
  ['a third member', 'member'],
  ['an editor', 'editor'],
])('%s', (_description, role) => {
  let chat;
  let outsider;
  let socket;
  beforeAll(async () => {
    chat = await openChatWithImage();
    outsider = await server.createMember({ role });
    socket = await connectSocket(server, outsider);
  });

  test('cannot fetch a chat image', async () => {
    expect((await outsider.get(chat.image.imageUrl)).status).toBe(404);
  });

  test('cannot read the messages', async () => {
    expect((await outsider.get(`${chat.path}/messages`)).status).toBe(404);
  });

  test.each(CLIENT_EVENTS)('is refused %s', async event => {
    const { error } = await socket.sendRequest(
      event,
      buildPayload(chat.connectionId),
    );
    expect(error.code).toBe('notFound');
  });

  test('receives no message after asking to join the room', async () => {
    await socket.sendRequest('room:join', buildPayload(chat.connectionId));
    const { message } = await sendMessage(chat.anaSocket, chat.connectionId);
    await chat.beaSocket.waitForEvent(
      'message:new',
      ({ id }) => id === message.id,
    );
    await flushEvents(server, outsider, socket);
    expect(socket.getPayloads('message:new')).toEqual([]);
  });
});

describe('a signed-out caller', () => {
  let chat;
  beforeAll(async () => {
    chat = await openChatWithImage();
    await chat.bea.post('/v1/sign-out');
  });

  describe.each([
    ['no token', () => server.anonymous],
    ['a revoked token', () => chat.bea],
  ])('with %s', (_description, getCaller) => {
    test('cannot fetch a chat image', async () => {
      expect((await getCaller().get(chat.image.imageUrl)).status).toBe(401);
    });

    test('cannot read the messages', async () => {
      expect((await getCaller().get(`${chat.path}/messages`)).status).toBe(401);
    });

    test('cannot connect to join a room', async () => {
      await expect(connectSocket(server, getCaller())).rejects.toMatchObject({
        data: { code: 'unauthorized' },
      });
    });
  });
});

test('refuses the handshake of an account that has not finished onboarding', async () => {
  const account = await server.createMember({ homeCity: null });
  await expect(connectSocket(server, account)).rejects.toMatchObject({
    data: { code: 'onboardingRequired' },
  });
});
