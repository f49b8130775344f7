import { findChromium } from '../support/browser.js';
import { createConnectedPair } from '../support/connections.js';
import { openConversation } from './support/conversations.js';
import { expect, test } from './support/fixtures.js';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream'],
  },
});

test('The preview captures from a webcam, then releases it', async ({
  server,
  openPhone,
}) => {
  const { ana } = await createConnectedPair(server, 'selfiePending');
  const phone = await openPhone({ member: ana, permissions: ['camera'] });
  await openConversation(phone, 'Bea');
  await expect(phone.getButton('Take selfie')).toBeEnabled();
  const stream = await phone.page
    .locator('video')
    .evaluateHandle(video => video.srcObject);

  await phone.tapButton('Take selfie');
  await expect(phone.getByRole('img', 'Your selfie')).toBeVisible();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});
