import { expect, test } from './support/fixtures.js';
import {
  getPlaceRows,
  openGuide,
  openPlace,
  toggleChip,
} from './support/guides.js';

const STYLE_PATH = '/provider/style.json';
const BLANK_STYLE = { version: 8, sources: {}, layers: [] };

const openCafes = async fixtures => {
  const { phone } = await openGuide(fixtures, 'Lisbon');
  await phone.openTab('Eat & Drink');
  await toggleChip(phone, /^Cafés/);
  return phone;
};

test('The city map keeps the category and shows a card for the tapped pin', async ({
  openPhone,
  server,
}) => {
  const phone = await openCafes({ openPhone, server });
  await phone.tapButton('Map');
  await phone.page
    .locator('.maplibregl-marker')
    .getByRole('button')
    .last()
    .click();

  await expect(getPlaceRows(phone)).toHaveText([/Café ·/]);
});

test.describe('With a map provider', () => {
  test.beforeEach(({ server }) => {
    server.context.settings.mapStyleUrl = server.url + STYLE_PATH;
  });

  test('a place shows the provider’s style', async ({ openPhone, server }) => {
    const phone = await openCafes({ openPhone, server });
    await phone.page.route(`**${STYLE_PATH}`, route =>
      route.fulfill({ json: BLANK_STYLE }),
    );
    await Promise.all([
      phone.page.waitForResponse(`**${STYLE_PATH}`),
      openPlace(phone, 'A Brasileira'),
    ]);

    await expect(
      phone.getText('Map © OpenStreetMap contributors'),
    ).toBeVisible();
  });

  test('a place shows its address alone if the map cannot load', async ({
    openPhone,
    server,
  }) => {
    const phone = await openCafes({ openPhone, server });
    await openPlace(phone, 'A Brasileira');

    await expect(phone.getButton(/^Rua Garrett 120/)).toBeVisible();
    await expect(phone.page.getByTestId('place-map')).toHaveCount(0);
  });

  test('the city map falls back to the sketch if the map cannot load', async ({
    openPhone,
    server,
  }) => {
    const phone = await openCafes({ openPhone, server });
    await phone.tapButton('Map');

    await expect(phone.getText('Sketch map · works offline')).toBeVisible();
  });
});
