import { buildDemoEmail } from '../../../dev/demo/members.js';

export default async ({ openPhone, server, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('marta') } });
  await phone.openTab('Profile');
  await phone.tapButton(/^Editor console/);

  await phone.tapButton('Deals');
  await inspectScreen(phone, 'editor-deals');
  await phone
    .getButton(/^Options for/)
    .first()
    .click();
  await inspectScreen(phone, 'editor-deal-menu');
  await phone.tapDialogButton('Edit');
  await inspectScreen(phone, 'editor-deal-form');
  await phone.tapButton('Back');

  await phone.getField('Search deals').fill('zzz');
  await phone.getButton('Add a deal').waitFor();
  await inspectScreen(phone, 'editor-deals-empty');
  await phone.tapButton('Add a deal');
  await phone.tapButton('Save deal');
  await phone.getText('Show to members').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'editor-deal-errors');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.tapButton('Stays');
  await phone.getButton('Tell them it’s open').first().click();
  await inspectScreen(phone, 'editor-stays-confirm');
  await phone.tapDialogButton(/^Tell \d+ owners/);
  await phone.getText(/owners told/).waitFor();
  await phone.getText('The news is on its way').waitFor({ state: 'hidden' });
  await inspectScreen(phone, 'editor-stays');
  await phone.tapButton('Back');

  await server.db.query('DELETE FROM stay_interests');
  await phone.tapButton('Stays');
  await phone.getText('No interest yet').waitFor();
  await inspectScreen(phone, 'editor-stays-empty');
};
