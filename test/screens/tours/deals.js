import { expect } from '@playwright/test';
import { buildDemoEmail } from '../../../dev/demo/members.js';

const openLisbonDeals = async phone => {
  await phone.scrollDownTo(phone.getButton('Deals in Lisbon'));
  await phone.tapButton('Deals in Lisbon');
  await expect(phone.getByRole('heading', 'Deals in Lisbon')).toBeVisible();
};

export default async ({ openPhone, server, inspectScreen }) => {
  const phone = await openPhone({ member: { email: buildDemoEmail('ines') } });

  await phone.openTab('Deals');
  await inspectScreen(phone, 'deals');

  await phone.getButton('Reveal code').first().click();
  await phone.getButton(/^Copy code/).waitFor();
  await phone.getByRole('checkbox', 'Seoul').click();
  await phone.getButton('Reveal code').first().click();
  await phone.getButton(/^Copy code/).waitFor();
  await inspectScreen(phone, 'deals-revealed');

  await phone.setOffline(true);
  await phone.getByRole('checkbox', 'My deals').click();
  await inspectScreen(phone, 'deals-offline');
  await phone.setOffline(false);

  await phone.openTab('Guides');
  await phone.getButton('Open the Lisbon guide').last().click();
  await openLisbonDeals(phone);
  await inspectScreen(phone, 'city-deals');
  await phone.tapButton('Back');

  await server.db.query('DELETE FROM deals');
  await openLisbonDeals(phone);
  await phone.getButton('See all deals').waitFor();
  await inspectScreen(phone, 'city-deals-empty');
  await phone.tapButton('See all deals');
  await inspectScreen(phone, 'deals-empty');
};
