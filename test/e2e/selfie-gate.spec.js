import { API_HEADER } from '../../common/apiHeader.js';
import {
  createConnectedPair,
  getStoredState,
  sendSelfie,
} from '../support/connections.js';
import { createSwapPair } from '../support/matching.js';
import { openConversation, readStorage } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';

const takeAndSendSelfie = async phone => {
  await phone.tapButton('Take selfie');
  await phone.tapButton('Send selfie');
};

/** Opens Ana's gate with Bea. Returns the pair and Ana's `phone`. */
const openGate = async ({ server, openPhone, hasSelfies }) => {
  const pair = await createConnectedPair(server, 'selfiePending');
  if (hasSelfies)
    for (const member of [pair.ana, pair.bea])
      await sendSelfie(member, pair.connectionId);
  const phone = await openPhone({ member: pair.ana, permissions: ['camera'] });
  await openConversation(phone, 'Bea');
  return { ...pair, phone };
};

test('Chat lock', async ({ server, openPhone }) => {
  const { phone } = await openGate({ server, openPhone });
  await expect(phone.getByRole('heading', 'Selfie check')).toBeVisible();
  await expect(phone.getButton('Take selfie')).toBeEnabled();
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
});

test('Chat unlock', async ({ server, openPhone }) => {
  const members = await createSwapPair(server);
  const [anaPhone, boraPhone] = await Promise.all(
    members.map(member => openPhone({ member, permissions: ['camera'] })),
  );
  await anaPhone.tapButton('Connect');
  await boraPhone.openTab('Chats');
  await boraPhone.openTab('Requests');
  await boraPhone.tapButton('Accept');
  await anaPhone.tapButton('Selfie check');

  await takeAndSendSelfie(anaPhone);
  await expect(anaPhone.getText('Waiting for Bo-ra’s selfie')).toBeVisible();
  await takeAndSendSelfie(boraPhone);
  await expect(anaPhone.getByRole('img', 'Bo-ra’s selfie')).toBeVisible();
  await anaPhone.tapButton('This matches her profile');
  await expect(anaPhone.getText('Waiting for Bo-ra to confirm')).toBeVisible();
  await boraPhone.tapButton('This matches her profile');

  await expect(boraPhone.getField('Message')).toBeVisible();
  await anaPhone.getField('Message').fill('Dinner in Alfama?');
  await anaPhone.tapButton('Send');
  await expect(boraPhone.getText('Dinner in Alfama?')).toBeVisible();
});

test('Selfie rejection', async ({ server, openPhone }) => {
  const { phone, bea, connectionId } = await openGate({
    server,
    openPhone,
    hasSelfies: true,
  });
  const beaPhone = await openPhone({ member: bea });
  await openConversation(beaPhone, 'Ana');

  await phone.tapButton('Report');
  await phone.getByRole('radio', /^Fake profile/).click();
  await phone.tapButton('Send report');
  await expect(
    beaPhone.getText('This chat is no longer available'),
  ).toBeVisible();
  await expect(phone.getText('No connections yet')).toBeVisible();
  expect(await getStoredState(server, connectionId)).toBe('blocked');

  const editorPhone = await openPhone({
    member: await server.createMember({ displayName: 'Marta', role: 'editor' }),
  });
  await editorPhone.openTab('Profile');
  await editorPhone.tapButton(/^Editor console/);
  await editorPhone.tapButton(/^Report/);
  await expect(editorPhone.getText('Bea', { exact: true })).toBeVisible();
  await expect(editorPhone.getText('Fake profile')).toBeVisible();
});

test('A denied camera shows the explainer, and starts once allowed', async ({
  server,
  openPhone,
}) => {
  const { ana } = await createConnectedPair(server, 'selfiePending');
  // Chromium denies every permission that the list omits.
  const phone = await openPhone({ member: ana, permissions: ['geolocation'] });
  await openConversation(phone, 'Bea');
  await expect(phone.getText('Wrenway needs your camera')).toBeVisible();
  await expect(phone.getButton('Take selfie')).toHaveCount(0);
  await phone.tapButton('Open settings');
  await expect(phone.getText('opens the app’s settings')).toBeVisible();

  await phone.page.context().grantPermissions(['camera']);
  await phone.tapButton('Try again');
  await expect(phone.getButton('Take selfie')).toBeEnabled();
});

test('A failed upload blocks the send and offers a retry', async ({
  server,
  openPhone,
}) => {
  const { phone, bea, path } = await openGate({ server, openPhone });
  await phone.page.route('**/v1/media', route => route.abort());
  await takeAndSendSelfie(phone);
  await expect(phone.page.getByRole('alert')).toContainText('can’t be reached');
  expect((await bea.get(path)).body.connection.gate.hasOtherSelfie).toBe(false);

  await phone.page.unroute('**/v1/media');
  await phone.tapButton('Retry');
  await expect(phone.getText('Waiting for Bea’s selfie')).toBeVisible();
});

test('A viewed selfie is not stored on the phone', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openGate({ server, openPhone, hasSelfies: true });
  await expect(phone.getByRole('img', 'Bea’s selfie')).toBeVisible();
  const storedText = await readStorage(phone);
  expect(storedText).toContain('selfiePending');
  expect(storedText).not.toContain('data:image');
});

test('A selfie that has not loaded cannot be confirmed', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openGate({ server, openPhone, hasSelfies: true });
  await phone.tapButton('Back');
  await phone.page.route('**/other-selfie', route =>
    route.fulfill({
      status: 503,
      headers: { [API_HEADER]: '1' },
      json: { error: { code: 'unavailable' } },
    }),
  );
  await openConversation(phone, 'Bea');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await expect(phone.getButton('This matches her profile')).toBeDisabled();

  await phone.page.unroute('**/other-selfie');
  await phone.tapButton('Try again');
  await expect(phone.getButton('This matches her profile')).toBeEnabled();
});

test('The gate says when the other member has no profile photo', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openGate({ server, openPhone, hasSelfies: true });
  await expect(phone.getText('Bea has no profile photo')).toBeVisible();
});

test('The gate invites a member without a profile photo to add one', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openGate({ server, openPhone });
  await phone.tapButton(/^Add a profile photo/);
  await expect(phone.getByRole('heading', 'Edit profile')).toBeVisible();
});
