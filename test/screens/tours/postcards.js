import { buildDemoEmail } from '../../../dev/demo/members.js';
import { drawDemoPhoto } from '../../../dev/demo/postcards/images.js';
import { composePostcard, refuseUploads } from '../../e2e/support/postcards.js';

export default async ({ openPhone, server, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('ines') } });
  await phone.openTab('Followed');
  await phone.getButton('See all postcards').waitFor();
  await inspectScreen(phone, 'postcard-strip');
  await phone.tapButton('See all postcards');
  await inspectScreen(phone, 'postcards');
  await phone.tapButton('Margaret’s postcard from Rome');
  await inspectScreen(phone, 'postcard');
  await phone.tapButton('Back');

  await phone.tapButton('New postcard');
  await inspectScreen(phone, 'postcard-form-empty');
  await phone.tapButton('Back');
  await composePostcard(phone, {
    photo: await drawDemoPhoto({ picture: 'beach' }),
    template: 'stamp',
    chipLabel: /^Barcelona ·/,
    caption: 'One last swim before the flight home.',
    tips: ['Go before nine, and the beach is yours.'],
  });
  await phone.getText('Other members can see').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'postcard-form-tips');
  await phone.getText('Trip or city').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'postcard-form');

  await phone.setOffline(true);
  await phone.tapButton('Publish');
  await phone.getText('Waiting to send').waitFor();
  await inspectScreen(phone, 'postcards-offline');
  const allowUploads = await refuseUploads(phone);
  await phone.setOffline(false);
  await phone.getButton('Retry').waitFor();
  await inspectScreen(phone, 'postcards-failed');
  await phone.tapButton('Back');

  await phone.openTab('Profile');
  await phone.getButton('Inês’s postcard from Tokyo').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'postcard-grid');
  await phone.tapButton('Inês’s postcard from Rome');
  await inspectScreen(phone, 'postcard-own');
  await phone.tapButton('Back');
  await phone.tapButton('See all postcards');
  await allowUploads();
  await phone.tapButton('Retry');
  await phone.page.getByTestId('pending-postcard').waitFor({ state: 'hidden' });
  await inspectScreen(phone, 'postcards-own');

  const newPhone = await openPhone({
    member: await server.createMember(),
  });
  await newPhone.tapButton('Postcards');
  await inspectScreen(newPhone, 'postcards-empty');
};
