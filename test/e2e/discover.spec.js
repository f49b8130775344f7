import { PAGE_SIZE } from '../../common/limits.js';
import {
  addTrip,
  addWishCity,
  createSwapPair,
  listAllCards,
} from '../support/matching.js';
import { failReads } from './support/failReads.js';
import { expect, test } from './support/fixtures.js';
import { getMatchCards } from './support/matching.js';

test('Swap matching', async ({ server, openPhone }) => {
  const ana = await server.createMember({ homeCity: 'Lisbon' });
  const bora = await server.createMember({
    displayName: 'Bo-ra',
    homeCity: 'Seoul',
  });
  await addWishCity(server, bora, 'Lisbon');
  const phone = await openPhone({ member: ana });
  await expect(
    phone.getText('Add a trip or a wish city to see matches.'),
  ).toBeVisible();

  await phone.tapButton('Add a wish city');
  await phone.pickCity('Add a wish city', 'Seoul');
  await phone.getButton('Remove Seoul').waitFor();
  await phone.tapButton('Back');

  await expect(getMatchCards(phone)).toHaveText([
    /Bo-ra.*Her Seoul for your Lisbon/,
  ]);
});

test('No date overlap', async ({ server, openPhone }) => {
  const time = '2027-05-01T12:00:00Z';
  server.clock.setTime(time);
  const createTraveler = async (displayName, startDate, endDate) => {
    const member = await server.createMember({ displayName });
    await addTrip(server, member, { city: 'Rome', startDate, endDate });
    return member;
  };
  const ana = await createTraveler('Ana', '2027-06-01', '2027-06-05');
  await createTraveler('Bea', '2027-06-06', '2027-06-09');
  await createTraveler('Cleo', '2027-06-05', '2027-06-09');

  const phone = await openPhone({ member: ana, time });
  await phone.openTab('Same destination');

  await expect(getMatchCards(phone)).toHaveText([
    /Cleo.*Rome, 5 June.*1 day together/,
  ]);
  await expect(phone.getText('Bea', { exact: true })).toHaveCount(0);
});

test('Scrolling loads the second page', async ({ server, openPhone }) => {
  const [ana] = await createSwapPair(server);
  for (let index = 0; index < PAGE_SIZE; index++) {
    const member = await server.createMember({
      displayName: `Member ${index}`,
      homeCity: 'Seoul',
    });
    await addWishCity(server, member, 'Lisbon');
  }
  const { member } = (await listAllCards(ana, 'swaps'))[PAGE_SIZE];
  const phone = await openPhone({ member: ana });
  await getMatchCards(phone).first().hover();

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 5000);
      return phone.getText(member.displayName, { exact: true }).count();
    })
    .toBe(1);
});

test.describe('A match card', () => {
  let phone;

  test.beforeEach(async ({ server, openPhone }) => {
    const pair = await createSwapPair(server);
    for (const member of pair) await addTrip(server, member);
    phone = await openPhone({ member: pair[0] });
    await getMatchCards(phone).waitFor();
  });

  test('shows a sent request in every segment', async () => {
    await phone.tapButton('Connect');
    await phone.getButton('Requested').waitFor();
    await phone.openTab('Same destination');
    await expect(getMatchCards(phone)).toHaveText([/together.*Requested/]);
  });

  test('appears in Followed after a follow', async () => {
    await phone.tapButton(/^Follow\b/);
    await phone.getText('Following').waitFor();
    await phone.openTab('Followed');
    await expect(getMatchCards(phone)).toHaveText([/Bo-ra/]);
  });

  test('shows a follow from her profile when reloads fail', async () => {
    await phone.tapButton(/^Bo-ra/);
    await phone.getText('Past trips', { exact: true }).waitFor();
    await failReads(phone);
    await phone.tapButton('Follow');
    await phone.getButton('Following').waitFor();
    await phone.tapButton('Back');
    await expect(getMatchCards(phone)).toHaveText([/Following/]);
  });

  test('stays after an offline restart, with its actions disabled', async () => {
    await phone.setOffline(true);
    await phone.restartApp();
    await expect(phone.getText('You’re offline')).toBeVisible();
    for (const name of ['Connect', /^Follow\b/, 'Report Bo-ra'])
      await expect(phone.getButton(name)).toBeDisabled();
  });

  test('leaves the stored segments when she blocks the member', async () => {
    await phone.tapButton(/^Bo-ra/);
    await phone.tapButton('More options');
    await phone.tapDialogButton(/^Block/);
    await phone.tapDialogButton('Block');
    await phone.getText('Where to next?').waitFor();
    await phone.setOffline(true);
    await phone.openTab('Same destination');
    await expect(phone.getText('Where to next?')).toBeVisible();
  });
});
