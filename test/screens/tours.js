import { readdir } from 'node:fs/promises';

const TOURS_DIRECTORY = new URL('tours/', import.meta.url);

/**
 * Each file in tours/ default-exports `async ({ openPhone, server, inspectScreen })`. It walks through
 * its screens on demo data, and calls `inspectScreen(phone, screenName)` on each.
 */
export const tours = await Promise.all(
  (await readdir(TOURS_DIRECTORY)).map(async fileName => ({
    name: fileName.replace('.js', ''),
    runTour: (await import(new URL(fileName, TOURS_DIRECTORY).href)).default,
  })),
);

const SETTLE_DELAY_MS = 700;

/** Waits for spinners, images and animations. */
export const waitForIdleScreen = async page => {
  await page
    .getByRole('progressbar', { name: 'Loading' })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
};
