import { randomUUID } from 'node:crypto';
import { addDays, toUtcDate } from '../../common/dates.js';
import { expect, test } from './support/fixtures.js';
import {
  closeGuide,
  getPlaceRows,
  openGuide,
  openPlace,
  reopenGuide,
  toggleChip,
} from './support/guides.js';

const API_URL = /\/(v1\/|health)/;

test('Guides offline', async ({ openPhone, server }) => {
  const { phone } = await openGuide({ openPhone, server }, 'Lisbon');
  await closeGuide(phone, 'Lisbon');

  await phone.page.route(API_URL, route => route.abort());
  await phone.restartApp();
  await reopenGuide(phone, 'Lisbon');
  await phone.openTab('Eat & Drink');
  await toggleChip(phone, /^Cafés/);

  await expect(
    phone.getText('You’re offline. Showing the guide saved on'),
  ).toBeVisible();
  await expect(phone.getText('A Brasileira')).toBeVisible();
});

test('A Wi-Fi login page counts as offline', async ({ openPhone, server }) => {
  const { phone } = await openGuide({ openPhone, server }, 'Lisbon');
  await closeGuide(phone, 'Lisbon');

  await phone.page.route(API_URL, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Airport Wi-Fi</h1>' }),
  );
  await reopenGuide(phone, 'Lisbon');

  await expect(
    phone.getText('You’re offline. Showing the guide saved on'),
  ).toBeVisible();
});

test('Late arrival', async ({ openPhone, server }) => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  const { phone } = await openGuide({ openPhone, server }, 'Rome', {
    timezoneId: 'America/Los_Angeles',
  });
  await closeGuide(phone, 'Rome');

  await test.step('she lands three months later at 23:00, in airplane mode', async () => {
    await phone.setOffline(true);
    await phone.page.route(API_URL, route => route.abort());
    await phone.page.clock.setFixedTime('2027-06-03T21:00:00Z');
    await phone.restartApp();
    await reopenGuide(phone, 'Rome');
    await expect(phone.getText('Italy · 23:00 there')).toBeVisible();
  });

  await test.step('she has the emergency number', async () => {
    await phone.tapButton('Essentials');
    await phone.tapButton('Call 112');
    await expect(phone.getText('the dialer with 112')).toBeVisible();
  });

  await test.step('she learns how to get into town', async () => {
    await phone.openTab('Arriving late');
    await expect(phone.getText('Leonardo Express')).toBeVisible();
    await phone.tapButton('Back');
  });

  await test.step('she finds a vegetarian dinner that is open now', async () => {
    await phone.openTab('Eat & Drink');
    for (const chipName of ['Open now', 'Vegetarian', /^Restaurants/])
      await toggleChip(phone, chipName);
    await expect(
      getPlaceRows(phone).filter({ hasNotText: 'Open until' }),
    ).toHaveCount(0);
    await openPlace(phone, 'Il Margutta');
  });

  await test.step('she sees where it is', async () => {
    await expect(phone.getText('Sketch map · works offline')).toBeVisible();
    await expect(phone.page.locator('.maplibregl-marker').last()).toBeVisible();
  });

  await test.step('she shows the address to a driver', async () => {
    await phone.tapButton('Show a driver');
    await expect(phone.getText('Mi porti a questo indirizzo')).toBeVisible();
    await expect(phone.getText('Via Margutta')).toBeVisible();
  });
});

test('The guide of her next trip is stored without being opened', async ({
  openPhone,
  server,
}) => {
  const member = await server.createMember();
  const startDate = addDays(toUtcDate(Date.now()), 10);
  await member.put(`/v1/trips/${randomUUID()}`, {
    cityId: await server.findCityId('Rome'),
    startDate,
    endDate: startDate,
    purpose: 'leisure',
    visibility: 'private',
  });
  const phone = await openPhone({ member });
  await phone.openTab('Guides');

  await expect(phone.getText('Your next trip')).toBeVisible();
  await expect(phone.getButton('On this phone. Remove Rome')).toBeVisible();
});

test('The city clock ignores the time zone of the phone', async ({
  openPhone,
  server,
}) => {
  await server.db.query("UPDATE places SET hours = '09:00-18:00'");
  const { phone } = await openGuide({ openPhone, server }, 'Seoul', {
    timezoneId: 'Europe/Lisbon',
  });
  await phone.page.clock.setFixedTime('2027-06-01T03:00:00Z');
  await phone.openTab('See & Do');

  await expect(phone.getText('12:00 there')).toBeVisible();
  await expect(getPlaceRows(phone).first()).toContainText('Open until 18:00');
});

test('A category chip shows as many places as it counts', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Lisbon');
  await phone.openTab('Eat & Drink');
  const chip = phone.getByRole('checkbox', /^Markets/);
  const expectedCount = Number(
    (await chip.getAttribute('aria-label')).split(' ')[1],
  );
  await chip.click();

  await expect(getPlaceRows(phone)).toContainText(
    Array(expectedCount).fill('Market ·'),
  );
  await expect(getPlaceRows(phone)).toHaveCount(expectedCount);
});

test('On a small phone, scrolling reaches the last place of a section', async ({
  openPhone,
  server,
}) => {
  const { phone, member } = await openGuide({ openPhone, server }, 'Rome', {
    viewport: { width: 320, height: 568 },
  });
  const { places } = (
    await member.get(`/v1/guides/${await server.findCityId('Rome')}`)
  ).body;
  const { tip } = places.findLast(place => place.section === 'neighborhood');

  await phone.scrollDownTo(phone.getText(tip));

  await expect(phone.getText(tip)).toBeInViewport();
});

test('A scrolled list mounts rows before they reach the screen', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Rome');
  const countRowsBelowScreen = () =>
    getPlaceRows(phone).evaluateAll(
      rows =>
        rows.filter(row => row.getBoundingClientRect().top > window.innerHeight)
          .length,
    );
  await phone.openTab('Eat & Drink');

  await phone.page.mouse.wheel(0, 600);
  await expect(phone.getByRole('tab', 'Eat & Drink')).not.toBeInViewport();

  await expect.poll(countRowsBelowScreen).toBeGreaterThan(0);
});

test('The end of a section links to the deals of its city', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Rome');

  await phone.scrollDownTo(phone.getButton('Deals in Rome'));
  await phone.tapButton('Deals in Rome');

  await expect(phone.getByRole('heading', 'Deals in Rome')).toBeVisible();
});

test('The rows stay below the chips when the offline banner appears', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Rome');
  const measureGap = async () => {
    const chip = await phone.getByRole('checkbox', /^All/).boundingBox();
    const row = await getPlaceRows(phone).first().boundingBox();
    return row.y - chip.y;
  };
  const expectedGap = await measureGap();

  await phone.setOffline(true);
  await phone.getText('Showing the guide saved on').waitFor();

  await expect.poll(measureGap).toBe(expectedGap);
});

test('The filter sheet stays open when a filter leaves no place', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Rome');
  await phone.openTab('Eat & Drink');
  await phone.tapButton('Filters');
  const savedChip = phone.page
    .getByRole('dialog')
    .getByRole('checkbox', { name: 'Saved' });

  await savedChip.click();

  await expect(getPlaceRows(phone)).toHaveCount(0);
  await expect(savedChip).toBeChecked();
});

test('Search finds a place by its local script', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openGuide({ openPhone, server }, 'Seoul');
  await phone.tapButton('Search Seoul');
  await phone.getField('Search Seoul').fill('광장시장');

  await expect(getPlaceRows(phone)).toHaveText([/Gwangjang Market/]);
});

test('No result offers to clear the filters', async ({ openPhone, server }) => {
  const { phone } = await openGuide({ openPhone, server }, 'Berlin');
  await phone.openTab('Eat & Drink');
  await toggleChip(phone, 'Saved');
  await phone.tapButton('Clear filters');

  await expect(getPlaceRows(phone).first()).toBeVisible();
});

test('A place saved offline survives a restart and syncs on reconnect', async ({
  openPhone,
  server,
}) => {
  const { phone, member } = await openGuide({ openPhone, server }, 'Lisbon');
  await phone.setOffline(true);
  await phone.tapButton('Save Baixa');
  await phone.getButton('Remove Baixa from saved').waitFor();

  await phone.restartApp();
  await phone.openTab('Guides');
  await phone.tapButton('Saved places');
  await expect(getPlaceRows(phone)).toHaveText([/Baixa/]);
  await phone.setOffline(false);

  await expect
    .poll(async () => (await member.get('/v1/saved-places')).body.savedPlaces)
    .toHaveLength(1);
});

test.describe('Nearest first', () => {
  const BESIDE_A_BRASILEIRA = {
    permissions: ['geolocation'],
    geolocation: { latitude: 38.71069, longitude: -9.14201 },
  };

  test('puts the closest place on top', async ({ openPhone, server }) => {
    const { phone } = await openGuide(
      { openPhone, server },
      'Lisbon',
      BESIDE_A_BRASILEIRA,
    );
    await phone.openTab('Eat & Drink');
    await toggleChip(phone, 'Nearest first');

    await expect(
      getPlaceRows(phone).filter({ hasText: /A Brasileira.* · 0 m/ }),
    ).toBeInViewport({ ratio: 0.9 });
  });

  test('puts her position in no request', async ({ openPhone, server }) => {
    const { phone } = await openGuide(
      { openPhone, server },
      'Lisbon',
      BESIDE_A_BRASILEIRA,
    );
    await phone.openTab('Eat & Drink');
    const requestTexts = [];
    phone.page.on('request', request =>
      requestTexts.push(request.url() + request.postData()),
    );
    await toggleChip(phone, 'Nearest first');
    await openPlace(phone, 'A Brasileira');
    await phone.getText('0 m away').waitFor();

    expect(requestTexts.filter(text => text.includes('38.71'))).toEqual([]);
  });

  test('explains a denied permission', async ({ openPhone, server }) => {
    const { phone } = await openGuide({ openPhone, server }, 'Lisbon', {
      permissions: [],
    });
    await phone.openTab('Eat & Drink');
    await toggleChip(phone, 'Nearest first');

    await expect(
      phone.getText('Your position never leaves this phone'),
    ).toBeVisible();
  });
});

test('The address of a place can be copied', async ({ openPhone, server }) => {
  const { phone } = await openGuide({ openPhone, server }, 'Lisbon', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.openTab('Eat & Drink');
  await toggleChip(phone, /^Cafés/);
  await openPlace(phone, 'A Brasileira');
  await phone.tapButton(/Tap to copy/);

  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Rua Garrett 120.*, Lisbon$/);
});
