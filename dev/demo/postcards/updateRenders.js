// Publishes each demo postcard through the app and saves its render, so that seeding needs no browser.
// Usage: node dev/demo/postcards/updateRenders.js
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findCity } from '../../../server/features/cities/queries.js';
import { createPhone } from '../../../test/e2e/support/phone.js';
import {
  composePostcard,
  waitForPostcard,
} from '../../../test/e2e/support/postcards.js';
import {
  buildPreview,
  createPreviewHandler,
  findChromium,
  PHONE_VIEWPORT,
} from '../../../test/support/browser.js';
import { prepareTemplate } from '../../../test/support/databases.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { findDemoIds } from '../seedDemoData.js';
import { DEMO_POSTCARDS } from './demoPostcards.js';
import { drawDemoPhoto, getRenderPath } from './images.js';

await Promise.all([buildPreview(), prepareTemplate('base')]);
const server = await startTestServer({
  createPageHandler: createPreviewHandler,
});
const browser = await chromium.launch({ executablePath: findChromium() });

try {
  const { cityIds } = await findDemoIds(server.db);
  for (const [postcardKey, postcard] of Object.entries(DEMO_POSTCARDS)) {
    const [, cityKey] = postcardKey.split('-');
    const city = await findCity(server.db, { cityId: cityIds[cityKey] });
    const author = await server.createMember({ homeCity: city.name });
    const page = await browser.newPage({ viewport: PHONE_VIEWPORT });
    const phone = createPhone(page, server);
    await phone.openApp();
    await phone.signIn(author.email);
    await phone.tapButton('Postcards');
    await composePostcard(phone, {
      ...postcard,
      chipLabel: city.name,
      photo: await drawDemoPhoto(postcard),
    });
    await phone.tapButton('Publish');
    const { renderUrl } = await waitForPostcard(author);
    const { body } = await author.get(renderUrl);
    await writeFile(getRenderPath(postcardKey), body);
    await page.close();
  }
} finally {
  await browser.close();
  await server.close();
}
