import { buildDemoEmail } from '../../../dev/demo/members.js';
import { announceStays } from '../../support/stays.js';

export default async ({ openPhone, server, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('ines') } });

  await phone.openTab('Deals');
  await phone.tapButton('Stays');
  await inspectScreen(phone, 'stays');

  await phone.tapButton('Register interest');
  await inspectScreen(phone, 'stays-form-errors');

  await phone.getByRole('radio', 'Room').click();
  await phone.getByRole('radio', /^Email/).click();
  await phone.setOffline(true);
  await phone.getButton('Register interest').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'stays-offline');
  await phone.setOffline(false);

  await phone.tapButton('Register interest');
  await phone.getButton('Register another place').waitFor();
  await inspectScreen(phone, 'stays-registered');

  await announceStays(server);
  await phone.tapButton('Back');
  await phone.tapButton('Stays');
  await phone.getText('Now open in Lisbon').waitFor();
  await inspectScreen(phone, 'stays-open');
};
