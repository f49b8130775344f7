import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { test } from '../e2e/support/fixtures.js';
import { tours, waitForIdleScreen } from './tours.js';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'docs/screens';

const saveScreenshot = async ({ page }, screenName) => {
  await waitForIdleScreen(page);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot())
    .png({ palette: true, effort: 2 })
    .toFile(`${OUTPUT_DIRECTORY}/${screenName}.png`);
};

test.use({ serverOptions: { template: 'demo' } });

for (const { name, runTour } of tours) {
  test(`Screenshots: ${name}`, ({ openPhone, server }) =>
    runTour({ openPhone, server, inspectScreen: saveScreenshot }));
}
