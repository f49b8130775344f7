import { sendMessage } from '../support/chat.js';
import {
  createConnectedPair,
  listPushes,
  requestSwap,
} from '../support/connections.js';
import { createSwapPair } from '../support/matching.js';
import { connectSocket } from '../support/sockets.js';
import { openConversation, readStorage } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';

const expectBadge = (phone, count) =>
  expect(
    phone.getByRole('tab', count ? `Chats, ${count} new` : 'Chats'),
  ).toBeVisible();

/** Shows Ana's Chats tab while Bea sends two messages. Returns the pair and Ana's `phone`. */
const receiveTwoMessages = async ({ server, openPhone }) => {
  const pair = await createConnectedPair(server, 'verified');
  const phone = await openPhone({ member: pair.ana });
  await phone.openTab('Chats');
  await phone.getText('Say hello').waitFor();
  const socket = await connectSocket(server, pair.bea);
  for (const body of ['Hello', 'Are you there?'])
    await sendMessage(socket, pair.connectionId, { body });
  await expectBadge(phone, 2);
  return { ...pair, phone };
};

test('A tapped push notice opens the request', async ({
  server,
  openPhone,
}) => {
  const [ana, bora] = await createSwapPair(server);
  const phone = await openPhone({ member: bora });
  await phone.getButton('Connect').waitFor();
  await requestSwap(ana, bora);
  await phone.page.getByTestId('push-notice').click();
  await expect(phone.getByRole('heading', 'Request')).toBeVisible();
  await phone.tapButton('Accept');
  await expect(phone.getByRole('heading', 'Selfie check')).toBeVisible();
});

test('Denied push leaves badges only', async ({ server, openPhone }) => {
  const [ana, bora] = await createSwapPair(server);
  const phone = await openPhone();
  await phone.page.evaluate(() =>
    localStorage.setItem('phone-1/denyPush', 'true'),
  );
  await phone.signIn(bora.email);
  await expectBadge(phone, 0);
  await requestSwap(ana, bora);
  expect(await listPushes(server, bora)).toHaveLength(1);
  await expectBadge(phone, 1);
  // No retry: a notice dismisses itself, so a retrying assertion would always pass.
  expect(await phone.page.getByTestId('push-notice').count()).toBe(0);
});

test('Going back from an accepted request shows the new connection', async ({
  server,
  openPhone,
}) => {
  const { bea } = await createConnectedPair(server, 'pending');
  const phone = await openPhone({ member: bea });
  await phone.openTab('Chats');
  await phone.openTab('Requests');
  await phone.tapButton('Accept');
  await phone.tapButton('Back');
  await expect(phone.getButton(/^Ana · Send your selfie/)).toBeVisible();
});

test('A declined request leaves the list and the badge', async ({
  server,
  openPhone,
}) => {
  const { bea } = await createConnectedPair(server, 'pending');
  const phone = await openPhone({ member: bea });
  await phone.openTab('Chats');
  await phone.tapButton(/^1 request to answer/);
  await phone.tapButton('Decline');
  await phone.tapDialogButton('Decline');
  await expect(phone.getText('No requests to answer')).toBeVisible();
  await expectBadge(phone, 0);
});

test('A request withdrawn in Chats can be sent again from Discover', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createSwapPair(server);
  const phone = await openPhone({ member: ana });
  await phone.tapButton('Connect');
  await phone.getButton('Requested').waitFor();
  await phone.openTab('Chats');
  await phone.openTab('Sent');
  await phone.tapButton('Withdraw');
  await phone.tapDialogButton('Withdraw');
  await expect(phone.getText('No requests waiting')).toBeVisible();
  await phone.openTab('Discover');
  await expect(phone.getButton('Connect')).toBeEnabled();
});

test('The list and the badge follow new and read messages', async ({
  server,
  openPhone,
}) => {
  const { phone } = await receiveTwoMessages({ server, openPhone });
  await phone.tapButton(/^Bea · Are you there\? · 2 unread/);
  await phone.getText('Hello').waitFor();
  await phone.tapButton('Back');
  await expectBadge(phone, 0);
});

test('A deleted account clears the badge and closes the chat', async ({
  server,
  openPhone,
}) => {
  const { phone, bea } = await receiveTwoMessages({ server, openPhone });
  await bea.delete('/v1/me');
  await expectBadge(phone, 0);
  await openConversation(phone, 'Closed chat');
  await expect(phone.getText('This chat is no longer available')).toBeVisible();
});

test('A member who was blocked can still report the chat', async ({
  server,
  openPhone,
}) => {
  const { phone, ana, bea } = await receiveTwoMessages({ server, openPhone });
  await bea.put(`/v1/blocks/${ana.id}`);
  await openConversation(phone, 'Closed chat');
  await phone.tapButton('Report');
  await phone.getByRole('radio', /^Harassment/).click();
  await phone.tapButton('Send report');
  await expect(phone.getText('Report sent')).toBeVisible();
  const { rows } = await server.db.query('SELECT target_user_id FROM reports');
  expect(rows).toEqual([{ target_user_id: bea.id }]);
});

test('A closed chat can be removed', async ({ server, openPhone }) => {
  const { ana } = await createConnectedPair(server, 'blocked');
  const phone = await openPhone({ member: ana });
  await openConversation(phone, 'Closed chat');
  await phone.tapButton('Remove from my chats');
  await phone.tapDialogButton('Remove');
  await expect(phone.getText('No connections yet')).toBeVisible();
});

test('A block removes the member from the stored lists while Chats is off screen', async ({
  server,
  openPhone,
}) => {
  const { ana, bea } = await createConnectedPair(server, 'verified');
  const phone = await openPhone({ member: ana });
  await openConversation(phone, 'Bea');
  await phone.tapButton('Back');
  await phone.openTab('Guides');
  expect(await readStorage(phone)).toContain(bea.id);
  await ana.put(`/v1/blocks/${bea.id}`);
  await expect.poll(() => readStorage(phone)).not.toContain(bea.id);
});
