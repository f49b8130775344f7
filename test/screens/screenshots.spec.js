import { test } from '../e2e/support/fixtures.js';
import { tours, waitForIdleScreen } from './tours.js';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'docs/screens';

const saveScreenshot = async ({ page }, screenName) => {
  await waitForIdleScreen(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${screenName}.png` });
};

test.use({ serverOptions: { template: 'demo' } });

for (const { name, runTour } of tours) {
  test(`Screenshots: ${name}`, ({ openPhone, server }) =>
    runTour({ openPhone, server, inspectScreen: saveScreenshot }));
}
