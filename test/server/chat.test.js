import { randomUUID } from 'node:crypto';
import {
  MAX_MESSAGE_LENGTH,
  MESSAGE_PAGE_SIZE,
} from '../../common/schemas/chat.js';
import {
  insertMessages,
  listStoredMessages,
  openChat,
  sendMessage,
} from '../support/chat.js';
import { uploadImage } from '../support/images.js';
import { connectSocket } from '../support/sockets.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const listNumbers = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const getSequenceNos = messages => messages.map(message => message.sequenceNo);

describe('sending', () => {
  test('delivers a message to a socket in the room once', async () => {
    const { anaSocket, beaSocket, connectionId } = await openChat(server);
    await beaSocket.sendRequest('room:join', { connectionId });
    const first = await sendMessage(anaSocket, connectionId, { body: 'Olá' });
    const second = await sendMessage(anaSocket, connectionId);

    await beaSocket.waitForEvent(
      'message:new',
      ({ id }) => id === first.message.id,
    );
    await beaSocket.waitForEvent(
      'message:new',
      ({ id }) => id === second.message.id,
    );
    expect(beaSocket.getPayloads('message:new')).toHaveLength(2);
  });

  test('delivers a message to a socket with no chat open', async () => {
    const { ana, anaSocket, beaSocket, connectionId } = await openChat(server);
    await sendMessage(anaSocket, connectionId, { body: ' Olá \n' });
    expect(await beaSocket.waitForEvent('message:new')).toMatchObject({
      connectionId,
      senderId: ana.id,
      sequenceNo: 1,
      body: 'Olá',
      imageUrl: null,
      readAt: null,
    });
  });

  test('delivers a message to the sender’s other phone', async () => {
    const { ana, anaSocket, connectionId } = await openChat(server);
    const otherSocket = await connectSocket(
      server,
      await server.signInAs(ana.email),
    );
    const { message } = await sendMessage(anaSocket, connectionId);
    expect(await otherSocket.waitForEvent('message:new')).toEqual(message);
  });

  test('stores the unacknowledged messages of one socket in the order sent', async () => {
    const { anaSocket, connectionId } = await openChat(server);
    const bodies = listNumbers(1, 30).map(String);
    await Promise.all(
      bodies.map(body => sendMessage(anaSocket, connectionId, { body })),
    );
    const messages = await listStoredMessages(server, connectionId);
    expect(messages.map(message => message.body)).toEqual(bodies);
  });

  test('numbers simultaneous messages of both members without gaps', async () => {
    const { anaSocket, beaSocket, connectionId } = await openChat(server);
    await Promise.all(
      listNumbers(1, 40).map(number =>
        sendMessage(number % 2 ? anaSocket : beaSocket, connectionId),
      ),
    );
    expect(
      getSequenceNos(await listStoredMessages(server, connectionId)),
    ).toEqual(listNumbers(1, 40));
  });

  test('keeps the times in order when the clock moves back', async () => {
    const { anaSocket, connectionId } = await openChat(server);
    server.clock.setTime('2027-06-01T10:00:05Z');
    await sendMessage(anaSocket, connectionId);
    server.clock.setTime('2027-06-01T10:00:00Z');
    const { message } = await sendMessage(anaSocket, connectionId);
    expect(message.sentAt).toBe('2027-06-01T10:00:05.000Z');
  });

  test('counts the length in code points', async () => {
    const { anaSocket, connectionId } = await openChat(server);
    const body = '🧳'.repeat(MAX_MESSAGE_LENGTH);
    const { message } = await sendMessage(anaSocket, connectionId, { body });
    expect(message.body).toBe(body);
  });

  test.each([
    ['blank', ' \n ', 'required'],
    ['too long', 'a'.repeat(MAX_MESSAGE_LENGTH + 1), 'tooLong'],
    ['NUL', 'a\0b', 'invalidCharacters'],
    ['lone surrogate', '\ud800', 'invalidCharacters'],
    ['binary', Buffer.from([97, 0]), 'invalid'],
  ])('refuses a body that is %s', async (_description, body, code) => {
    const { anaSocket, connectionId } = await openChat(server);
    const { error } = await sendMessage(anaSocket, connectionId, { body });
    expect(error.fields.body.code).toBe(code);
  });

  test('refuses the id of a message in another chat without revealing it', async () => {
    const first = await openChat(server);
    const second = await openChat(server);
    const { message } = await sendMessage(first.anaSocket, first.connectionId);
    expect(
      await sendMessage(second.anaSocket, second.connectionId, {
        id: message.id,
      }),
    ).toEqual({
      error: expect.objectContaining({ fields: { id: { code: 'invalid' } } }),
    });
  });
});

describe('images', () => {
  test('sends an image without text, with its size', async () => {
    const { ana, anaSocket, connectionId } = await openChat(server);
    const image = await uploadImage(ana, 'chat', { width: 60, height: 80 });
    const { message } = await sendMessage(anaSocket, connectionId, {
      body: undefined,
      imageId: image.id,
    });
    expect(message).toMatchObject({
      body: '',
      imageUrl: image.imageUrl,
      imageSize: { width: 60, height: 80 },
    });
  });

  test.each([
    ['an unknown image', async () => ({ id: randomUUID() })],
    ['the other member’s image', ({ bea }) => uploadImage(bea, 'chat')],
    ['a selfie', ({ ana }) => uploadImage(ana, 'selfie')],
    [
      'an image that was sent before',
      async ({ ana, anaSocket, connectionId }) => {
        const image = await uploadImage(ana, 'chat');
        await sendMessage(anaSocket, connectionId, { imageId: image.id });
        return image;
      },
    ],
  ])('refuses %s', async (_description, createImage) => {
    const chat = await openChat(server);
    const { id: imageId } = await createImage(chat);
    const { error } = await sendMessage(chat.anaSocket, chat.connectionId, {
      imageId,
    });
    expect(error.fields).toEqual({ imageId: { code: 'image' } });
  });
});

describe('read state', () => {
  const openChatWithUnreadMessages = async () => {
    const chat = await openChat(server);
    for (const body of ['One', 'Two', 'Three'])
      await sendMessage(chat.anaSocket, chat.connectionId, { body });
    return chat;
  };

  test('tells the sender how far the other member has read', async () => {
    const { bea, anaSocket, beaSocket, connectionId } =
      await openChatWithUnreadMessages();
    await beaSocket.sendRequest('message:read', {
      connectionId,
      sequenceNo: 2,
    });
    expect(await anaSocket.waitForEvent('message:read')).toMatchObject({
      connectionId,
      readerId: bea.id,
      sequenceNo: 2,
    });
  });

  test('returns both read positions with a page', async () => {
    const { ana, bea, beaSocket, connectionId, path } =
      await openChatWithUnreadMessages();
    await beaSocket.sendRequest('message:read', {
      connectionId,
      sequenceNo: 2,
    });
    const { body } = await ana.get(`${path}/messages`);
    expect(body.readPositions).toEqual({ [ana.id]: 3, [bea.id]: 2 });
  });

  test('limits a receipt to the messages that exist', async () => {
    const { anaSocket, beaSocket, connectionId } =
      await openChatWithUnreadMessages();
    await beaSocket.sendRequest('message:read', {
      connectionId,
      sequenceNo: 999,
    });
    expect((await anaSocket.waitForEvent('message:read')).sequenceNo).toBe(3);
  });

  test('does not let the sender mark her own messages', async () => {
    const { anaSocket, connectionId } = await openChatWithUnreadMessages();
    await anaSocket.sendRequest('message:read', {
      connectionId,
      sequenceNo: 3,
    });
    const messages = await listStoredMessages(server, connectionId);
    expect(messages.map(message => message.readAt)).toEqual([null, null, null]);
  });
});

describe('history', () => {
  test('returns the newest page, oldest message first', async () => {
    const { ana, connectionId, path } = await openChat(server);
    await insertMessages(server, {
      connectionId,
      count: MESSAGE_PAGE_SIZE + 10,
    });
    const { body } = await ana.get(`${path}/messages`);
    expect(getSequenceNos(body.messages)).toEqual(
      listNumbers(11, MESSAGE_PAGE_SIZE + 10),
    );
  });

  test('returns the page before a sequence number', async () => {
    const { ana, connectionId, path } = await openChat(server);
    await insertMessages(server, { connectionId, count: 20 });
    const { body } = await ana.get(`${path}/messages?before=11`);
    expect(getSequenceNos(body.messages)).toEqual(listNumbers(1, 10));
  });

  test.each(['0', 'abc', '1.5', '99999999999'])(
    'refuses before=%s',
    async before => {
      const { ana, path } = await openChat(server);
      expect((await ana.get(`${path}/messages?before=${before}`)).status).toBe(
        400,
      );
    },
  );
});
