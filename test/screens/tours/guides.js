import { buildDemoEmail } from '../../../dev/demo/members.js';

export default async ({ openPhone, inspectScreen }) => {
  const phone = await openPhone({
    member: { email: buildDemoEmail('ines') },
    permissions: ['geolocation'],
    geolocation: { latitude: 38.7118, longitude: -9.1385 },
  });
  const openFirstPlace = () =>
    phone.page.getByTestId('place-row').getByRole('button').first().click();

  await phone.openTab('Guides');
  await phone.getButton('Open the Lisbon guide').last().click();
  await phone.getButton('Essentials').waitFor();
  await inspectScreen(phone, 'city');

  await openFirstPlace();
  await inspectScreen(phone, 'neighborhood');
  await phone.tapButton('Back');

  await phone.tapButton('Essentials');
  await inspectScreen(phone, 'essentials');
  await phone.openTab('Arriving late');
  await inspectScreen(phone, 'essentials-arriving');
  await phone.openTab('Phrases');
  await inspectScreen(phone, 'essentials-phrases');
  await phone.tapButton('Back');

  await phone.setOffline(true);
  await phone.openTab('Eat & Drink');
  await phone.getByRole('checkbox', 'Nearest first').click();
  await phone
    .getText(/\d+ m$/)
    .first()
    .waitFor();
  await phone.tapButton('Filters');
  await inspectScreen(phone, 'city-filters');
  await phone.tapDialogButton(/^Show/);
  await phone
    .getButton(/^Save /)
    .first()
    .click();
  await inspectScreen(phone, 'city-offline');

  await openFirstPlace();
  await inspectScreen(phone, 'place');
  await phone.tapButton('Show a driver');
  await inspectScreen(phone, 'show-a-driver');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.tapButton('Map');
  await phone.openTab('All');
  await phone.page
    .locator('.maplibregl-marker')
    .getByRole('button')
    .first()
    .dispatchEvent('click');
  await inspectScreen(phone, 'city-map');
  await phone.tapButton('Back');

  await phone.tapButton('Search Lisbon');
  await phone.getField('Search Lisbon').fill('belem');
  await inspectScreen(phone, 'city-search');
  await phone.getField('Search Lisbon').fill('zzz');
  await inspectScreen(phone, 'city-search-empty');
  await phone.tapButton('Back');
  await phone.tapButton('Back');

  await phone.setOffline(false);
  await phone.getField('Search cities').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'guides');
  await phone.tapButton('Saved places');
  await inspectScreen(phone, 'saved-places');
};
