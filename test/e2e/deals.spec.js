import { addDays } from '../../common/dates.js';
import { getLocalDate } from '../../server/time.js';
import { createDeal } from '../support/deals.js';
import { expect, test } from './support/fixtures.js';
import { openDealsTab } from './support/deals.js';

const getDealTitles = phone =>
  phone.page.getByTestId('deal-card').getByRole('heading');

test('Expired deal', async ({ openPhone, server }) => {
  const today = getLocalDate(new Date(), 'Europe/Lisbon');
  await createDeal(server, {
    title: 'Tram ride',
    validUntil: addDays(today, -1),
  });
  await createDeal(server, { title: 'Sunset sail' });

  const phone = await openDealsTab({ openPhone, server });

  await expect(getDealTitles(phone)).toHaveText(['Sunset sail']);
});

test('A stored deal expires offline by its city’s date', async ({
  openPhone,
  server,
}) => {
  const time = '2027-06-01T14:00Z';
  const validUntil = '2027-06-01';
  server.clock.setTime(time);
  await createDeal(server, { title: 'Sunset sail', validUntil });
  await createDeal(server, { title: 'Palace walk', city: 'Seoul', validUntil });
  const phone = await openDealsTab({
    openPhone,
    server,
    time,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(getDealTitles(phone)).toHaveCount(2);

  await phone.setOffline(true);
  await phone.page.clock.setSystemTime('2027-06-01T16:00Z');
  await phone.restartApp();
  await phone.openTab('Deals');

  await expect(getDealTitles(phone)).toHaveText(['Sunset sail']);
});

test('A revealed code can be copied offline after a restart', async ({
  openPhone,
  server,
}) => {
  await createDeal(server, { code: 'SAIL20' });
  const phone = await openDealsTab({
    openPhone,
    server,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.tapButton('Reveal code');
  await phone.getText('SAIL20').waitFor();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Deals');
  await phone.tapButton('Copy code SAIL20');

  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('SAIL20');
});
