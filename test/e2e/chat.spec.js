import {
  insertMessages,
  listStoredMessages,
  sendMessage,
} from '../support/chat.js';
import { createConnectedPair } from '../support/connections.js';
import { createJpeg } from '../support/images.js';
import { connectSocket } from '../support/sockets.js';
import { expect, test as baseTest } from './support/fixtures.js';

const test = baseTest.extend({
  chat: async ({ server }, provide) =>
    provide(await createConnectedPair(server, 'verified')),
  openChatAs: ({ openPhone, chat }, provide) =>
    provide(async member =>
      openChatWith(
        await openPhone({ member }),
        member === chat.ana ? 'Bea' : 'Ana',
      ),
    ),
});

const openChatWith = async (phone, name) => {
  await phone.openTab('Chats');
  await phone.tapButton(new RegExp(`^${name} ·`));
  await phone.page.getByTestId('message-list').waitFor();
  return phone;
};

const sendText = async (phone, text) => {
  await phone.getField('Message').fill(text);
  await phone.tapButton('Send');
};

const getBubble = (phone, label) => phone.getByRole('article', label);

const scrollUp = async (phone, distance) => {
  await phone.page.getByTestId('message-list').hover();
  await phone.page.mouse.wheel(0, -distance);
};

test('a message arrives in real time, and shows as read', async ({
  openChatAs,
  chat,
}) => {
  const anaPhone = await openChatAs(chat.ana);
  const beaPhone = await openChatAs(chat.bea);
  await sendText(anaPhone, 'Dinner in Monti?');

  await expect(getBubble(beaPhone, 'Ana: Dinner in Monti?')).toBeInViewport();
  await expect(anaPhone.getText(/^\d\d:\d\d · Read$/)).toBeVisible();
});

test('a photo and a text sent offline survive a restart, and arrive once and in order', async ({
  openChatAs,
  server,
  chat,
}) => {
  const phone = await openChatAs(chat.ana);
  await phone.setOffline(true);
  await phone.pickPhoto('Add a photo', {
    name: 'view.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await phone.tapButton('Send');
  await sendText(phone, 'The view from here');
  await getBubble(phone, 'You: The view from here').waitFor();

  await phone.restartApp();
  await openChatWith(phone, 'Bea');
  await expect(phone.getButton('Your photo')).toBeVisible();
  await expect(phone.getText('sending')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText('sending')).toHaveCount(0);
  expect(await listStoredMessages(server, chat.connectionId)).toMatchObject([
    { body: '', imageId: expect.any(String) },
    { body: 'The view from here', imageId: null },
  ]);
});

test('says that the history is missing when only a queued message is on the phone', async ({
  chat,
  openPhone,
}) => {
  const phone = await openPhone({ member: chat.ana });
  await phone.openTab('Chats');
  await phone.getButton(/^Bea ·/).waitFor();
  await phone.setOffline(true);
  await phone.tapButton(/^Bea ·/);
  await sendText(phone, 'On my way');
  await expect(
    phone.getText('Earlier messages need a connection.'),
  ).toBeVisible();
});

test('catches up on what arrived while she was offline', async ({
  openChatAs,
  server,
  chat,
}) => {
  const phone = await openChatAs(chat.ana);
  await phone.setOffline(true);
  await insertMessages(server, { connectionId: chat.connectionId, count: 120 });
  await phone.setOffline(false);
  await expect(getBubble(phone, 'Bea: Message 120')).toBeInViewport();
});

test('reconnects after the server drops her socket', async ({
  openChatAs,
  server,
  chat,
}) => {
  const phone = await openChatAs(chat.ana);
  await sendText(phone, 'Before');
  await phone.getText(/Sent$/).waitFor();
  const accountCheck = phone.page.waitForRequest('**/v1/me');
  server.context.realtime.disconnectUser(chat.ana.id);
  await accountCheck;
  await sendText(phone, 'After');
  await expect
    .poll(() => listStoredMessages(server, chat.connectionId))
    .toHaveLength(2);
});

test('returns to Welcome when her session is revoked during a chat', async ({
  openChatAs,
  server,
  chat,
}) => {
  const phone = await openChatAs(chat.ana);
  await server.db.query('DELETE FROM sessions WHERE user_id = $1', [
    chat.ana.id,
  ]);
  await expect(phone.getButton('Sign in with email')).toBeVisible();
});

test('a block from the menu closes the chat on the other phone', async ({
  openChatAs,
  chat,
}) => {
  const anaPhone = await openChatAs(chat.ana);
  const beaPhone = await openChatAs(chat.bea);
  await anaPhone.tapButton('More options');
  await anaPhone.tapDialogButton('Block');
  await anaPhone.getByRole('dialog', 'Block Bea?').waitFor();
  await anaPhone.tapDialogButton('Block');

  await expect(
    beaPhone.getText('This chat is no longer available'),
  ).toBeVisible();
  await expect(beaPhone.getField('Message')).toHaveCount(0);
});

test.describe('a long chat', () => {
  let phone;
  test.beforeEach(async ({ openChatAs, server, chat }) => {
    await insertMessages(server, {
      connectionId: chat.connectionId,
      count: 130,
    });
    phone = await openChatAs(chat.ana);
    await expect(getBubble(phone, 'Bea: Message 130')).toBeInViewport();
  });

  test('loads older pages as she scrolls, back to the note on meeting in public', async () => {
    await expect(async () => {
      await scrollUp(phone, 1500);
      await expect(phone.getText('Meet in public first')).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [0] });
    await expect(getBubble(phone, 'You: Message 1')).toBeInViewport();
  });

  test('keeps her position when an older page arrives', async () => {
    const heldRoute = new Promise(resolve =>
      phone.page.route(/before=81/, resolve),
    );
    await expect(async () => {
      await scrollUp(phone, 1500);
      await expect(phone.getButton('Load earlier messages')).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [0] });
    await (await heldRoute).continue();

    await getBubble(phone, 'Bea: Message 80').waitFor();
    await expect(getBubble(phone, 'You: Message 81')).toBeInViewport();
  });

  test('follows a new message while she is at the end', async ({
    server,
    chat,
  }) => {
    await sendMessage(await connectSocket(server, chat.bea), chat.connectionId);
    await expect(getBubble(phone, 'Bea: Hello')).toBeInViewport({ ratio: 1 });
  });

  test('offers a jump to a new message while she reads older ones', async ({
    server,
    chat,
  }) => {
    await scrollUp(phone, 1500);
    await phone.getButton('Go to the latest message').waitFor();
    await sendMessage(await connectSocket(server, chat.bea), chat.connectionId);
    await expect(phone.getText('1', { exact: true })).toBeVisible();

    await phone.tapButton('Go to the latest message');
    await expect(getBubble(phone, 'Bea: Hello')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls to her own new message', async () => {
    await scrollUp(phone, 1500);
    await phone.getButton('Go to the latest message').waitFor();
    await sendText(phone, 'Found it');
    await expect(getBubble(phone, 'You: Found it')).toBeInViewport({
      ratio: 1,
    });
  });
});
