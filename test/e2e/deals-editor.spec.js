import { addDays, toUtcDate } from '../../common/dates.js';
import { createDeal } from '../support/deals.js';
import { createOwner } from '../support/stays.js';
import { openDealsTab } from './support/deals.js';
import { expect, test } from './support/fixtures.js';

const openConsoleArea = async (fixtures, areaName) => {
  const phone = await openDealsTab({ ...fixtures, role: 'editor' });
  await phone.openTab('Profile');
  await phone.tapButton(/^Editor console/);
  await phone.tapButton(areaName);
  return phone;
};

const chooseDealAction = async (phone, actionName) => {
  await phone.tapButton('Options for Sunset sail');
  await phone.tapDialogButton(actionName);
};

const listLiveDeals = async ({ member }) =>
  (await member.get('/v1/deals')).body.deals;

test('An editor creates a deal', async ({ openPhone, server }) => {
  const phone = await openConsoleArea({ openPhone, server }, 'Deals');
  const validUntil = addDays(toUtcDate(Date.now()), 30);

  await phone.tapButton('New deal');
  await phone.pickCity('City', 'Rome');
  await phone.getField('Title').fill('Forum walk');
  await phone.getField('Provider').fill('Sample Tours');
  await phone.getField('Discount').fill('€10 off');
  await phone.getField('Code').fill('FORUM10');
  await phone.getField('Valid until').fill(validUntil);
  await phone.tapButton('Save deal');

  await expect(phone.page.getByTestId('editor-deal')).toContainText(
    'Forum walk',
  );
  expect(await listLiveDeals(phone)).toMatchObject([
    { title: 'Forum walk', validUntil },
  ]);
});

test('A link clears the error of a missing code', async ({
  openPhone,
  server,
}) => {
  const phone = await openConsoleArea({ openPhone, server }, 'Deals');
  await phone.tapButton('New deal');
  await phone.tapButton('Save deal');
  await phone.getText('Add a code or a link').waitFor();

  await phone.getField('Link').fill('https://example.com/forum');

  await expect(phone.getText('Add a code or a link')).toHaveCount(0);
});

test('An editor edits a deal', async ({ openPhone, server }) => {
  await createDeal(server, { url: null });
  const phone = await openConsoleArea({ openPhone, server }, 'Deals');

  await chooseDealAction(phone, 'Edit');
  await phone.getField('Discount').fill('35% off');
  await phone.tapButton('Save deal');

  await expect(phone.page.getByTestId('editor-deal')).toContainText('35% off');
});

test('An editor switches a deal off', async ({ openPhone, server }) => {
  await createDeal(server);
  const phone = await openConsoleArea({ openPhone, server }, 'Deals');

  await chooseDealAction(phone, 'Switch off');

  await expect(phone.page.getByTestId('editor-deal')).toContainText(
    'Switched off',
  );
  expect(await listLiveDeals(phone)).toEqual([]);
});

test('An editor deletes a deal', async ({ openPhone, server }) => {
  await createDeal(server);
  const phone = await openConsoleArea({ openPhone, server }, 'Deals');

  await chooseDealAction(phone, 'Delete');
  await phone.getText('Delete this deal?').waitFor();
  await phone.tapDialogButton('Delete');

  await expect(phone.getText('No deals yet')).toBeVisible();
  expect(await listLiveDeals(phone)).toEqual([]);
});

test('An editor announces that Stays is open', async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const phone = await openConsoleArea({ openPhone, server }, 'Stays');

  await phone.tapButton('Tell them it’s open');
  await phone.tapDialogButton('Tell 1 owner');

  await expect(phone.page.getByTestId('stay-city')).toContainText(
    '1 owner told',
  );
  await expect
    .poll(() =>
      server.mailer.listMails().filter(({ to }) => to === owner.email),
    )
    .toHaveLength(1);
});
