import { announceStays, registerStayInterest } from '../support/stays.js';
import { openDealsTab } from './support/deals.js';
import { expect, test } from './support/fixtures.js';

test('Stays interest', async ({ openPhone, server }) => {
  const phone = await openDealsTab({ openPhone, server });
  await phone.tapButton('Stays are coming soon');

  await phone.pickCity('City', 'Rome');
  await phone.getByRole('radio', 'Apartment').click();
  await phone.getByRole('radio', /^Email/).click();
  await phone.tapButton('Register interest');

  await expect(
    phone.getByRole('heading', 'We’ll notify you.'),
  ).toBeInViewport();
  expect(
    (await server.db.query('SELECT * FROM stay_interests')).rows,
  ).toMatchObject([
    {
      user_id: phone.member.id,
      city_id: await server.findCityId('Rome'),
      property_type: 'apartment',
      contact_preference: 'email',
    },
  ]);
});

test('An owner withdraws her registration', async ({ openPhone, server }) => {
  const phone = await openDealsTab({ openPhone, server });
  await registerStayInterest(server, phone.member);
  await phone.tapButton('Stays');

  await phone.tapButton('Withdraw your room in Lisbon');
  await phone.tapDialogButton('Withdraw');

  await expect(phone.page.getByTestId('stay-interest')).toHaveCount(0);
  expect((await server.db.query('SELECT FROM stay_interests')).rowCount).toBe(
    0,
  );
});

test('A Stays push opens her registration', async ({ openPhone, server }) => {
  const phone = await openDealsTab({ openPhone, server });
  await registerStayInterest(server, phone.member, {
    contactPreference: 'push',
  });

  await announceStays(server);
  await phone.page.getByTestId('push-notice').click();

  await expect(phone.page.getByTestId('stay-interest')).toContainText(
    'Open since',
  );
});
