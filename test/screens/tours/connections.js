import { drawPortrait } from '../../../dev/art/portraits.js';
import { insertDrawing } from '../../../dev/demo/insertMember.js';
import { buildDemoEmail } from '../../../dev/demo/members.js';
import { openConversation } from '../../e2e/support/conversations.js';
import { requestSwap, sendSelfie } from '../../support/connections.js';
import { createSwapPair } from '../../support/matching.js';

const LONG_NAME = 'Maria Alexandrina de Vasconcelos Pereira';

const tourDemoMember = async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({
    member: { email: buildDemoEmail('ines') },
    permissions: ['camera'],
  });
  await phone.openTab('Chats');
  await inspectScreen(phone, 'chats');
  await phone.openTab('Requests');
  await inspectScreen(phone, 'chats-requests');
  await phone.openTab('Sent');
  await inspectScreen(phone, 'chats-sent');
  await phone.openTab('Connections');

  await openConversation(phone, 'Yuki');
  await inspectScreen(phone, 'gate-camera');
  await phone.tapButton('Take selfie');
  await inspectScreen(phone, 'gate-preview');
  for (const [displayName, screenName] of [
    ['Priya', 'gate-waiting'],
    ['Nadia', 'gate-confirmed'],
    ['Laia', 'gate-review'],
  ]) {
    await phone.tapButton('Back');
    await openConversation(phone, displayName);
    await inspectScreen(phone, screenName);
  }

  await phone.tapButton('Back');
  await phone.setOffline(true);
  await inspectScreen(phone, 'chats-offline');
  await openConversation(phone, 'Laia');
  await inspectScreen(phone, 'gate-offline');
};

const tourNewMember = async ({ openPhone, server, inspectScreen }) => {
  const [member, requester] = await createSwapPair(server, [
    {},
    { displayName: LONG_NAME },
  ]);
  // Push notices would cover the header.
  await server.db.query(
    "UPDATE profiles SET muted_push_types = '{request,selfie}'",
  );
  const phone = await openPhone({ member, permissions: ['geolocation'] });
  await phone.openTab('Chats');
  await inspectScreen(phone, 'chats-empty');

  const { id } = (await requestSwap(requester, member)).body.connection;
  await phone.tapButton(/^1 request to answer/);
  await inspectScreen(phone, 'chats-request-no-photo');
  await phone.tapButton('Accept');
  await phone.getButton('Open settings').waitFor();
  await inspectScreen(phone, 'gate-denied');

  const imageId = await insertDrawing(server.context, {
    svg: drawPortrait(15, { isSelfie: true }),
    kind: 'selfie',
    ownerId: requester.id,
  });
  await requester.put(`/v1/connections/${id}/selfie`, { imageId });
  await sendSelfie(member, id);
  await phone.getButton('Report').waitFor();
  await inspectScreen(phone, 'gate-no-photo');

  await requester.delete('/v1/me');
  await phone.getButton('Remove from my chats').waitFor();
  await inspectScreen(phone, 'chat-closed');
};

export default async tour => {
  await tourDemoMember(tour);
  await tourNewMember(tour);
};
