import sharp from 'sharp';
import { addDays, toUtcDate } from '../../common/dates.js';
import { addTrip } from '../support/matching.js';
import {
  insertFollow,
  listPostcardPushes,
  publishPostcard,
} from '../support/postcards.js';
import { waitForJobs } from '../support/waitUntil.js';
import { expect, test } from './support/fixtures.js';
import { composePostcard, waitForPostcard } from './support/postcards.js';

const ROME_POSTCARD = 'Ana’s postcard from Rome';
let author, follower;

test.beforeEach(async ({ server }) => {
  author = await server.createMember();
  follower = await server.createMember({ displayName: 'Carla' });
  await insertFollow(server, follower, author);
});

const openFeed = async (openPhone, member) => {
  const phone = await openPhone({ member });
  await phone.tapButton('Postcards');
  return phone;
};

test('Postcard push', async ({ server, openPhone }) => {
  await publishPostcard(server, author, {
    cityId: await server.findCityId('Seoul'),
  });
  await waitForJobs(server.db);
  const followerPhone = await openFeed(openPhone, follower);
  const authorPhone = await openFeed(openPhone, author);

  await composePostcard(authorPhone, { tips: ['Walk at dawn'] });
  await authorPhone.tapButton('Publish');

  await followerPhone.page
    .getByTestId('push-notice')
    .filter({ hasText: 'Ana posted a new postcard.' })
    .click();
  await expect(followerPhone.getByRole('heading', 'Postcard')).toBeVisible();
  await expect(followerPhone.getText('Walk at dawn')).toBeVisible();
  await followerPhone.tapButton('Back');
  const getTop = async name =>
    (await followerPhone.getButton(name).boundingBox()).y;
  expect(await getTop(ROME_POSTCARD)).toBeLessThan(
    await getTop('Ana’s postcard from Seoul'),
  );
  const { id } = await waitForPostcard(author, 2);
  expect(listPostcardPushes(server, id)).toHaveLength(1);
});

test('Postcard delete', async ({ server, openPhone }) => {
  await publishPostcard(server, author);
  await waitForJobs(server.db);
  const followerPhone = await openFeed(openPhone, follower);
  await expect(followerPhone.getButton(ROME_POSTCARD)).toBeVisible();
  const authorPhone = await openPhone({ member: author });

  await authorPhone.openTab('Profile');
  await authorPhone.tapButton(ROME_POSTCARD);
  await authorPhone.tapButton('More options');
  await authorPhone.tapDialogButton('Delete postcard');
  await authorPhone.tapDialogButton('Delete');

  await expect(authorPhone.getText('Send your first postcard')).toBeVisible();
  await expect(authorPhone.getButton(ROME_POSTCARD)).toHaveCount(0);
  await followerPhone.tapButton('Back');
  await followerPhone.tapButton('Postcards');
  await expect(followerPhone.getText('No mail yet')).toBeVisible();
});

test('An edit renders the postcard again', async ({ server, openPhone }) => {
  const original = await publishPostcard(server, author);
  const phone = await openFeed(openPhone, author);

  await phone.tapButton(ROME_POSTCARD);
  await phone.tapButton('Edit');
  await phone.getByRole('radio', 'Film').click();
  await phone.getField('Tip 1').fill('Go late');
  await phone.tapButton('Save');

  await expect(phone.page.getByRole('listitem')).toHaveText('1Go late');
  const edited = await waitForPostcard(author);
  expect(edited).toMatchObject({
    template: 'film',
    photoUrl: original.photoUrl,
  });
  expect(edited.renderUrl).not.toBe(original.renderUrl);
});

test('Share hands over the rendered image', async ({ server, openPhone }) => {
  await publishPostcard(server, author);
  const phone = await openFeed(openPhone, author);
  await phone.tapButton(ROME_POSTCARD);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton('Share'),
  ]);

  expect(download.suggestedFilename()).toBe('postcard-rome.jpg');
  expect((await sharp(await download.path()).metadata()).width).toBe(1080);
});

test('The postcard form shows each error and keeps her text', async ({
  openPhone,
}) => {
  const caption = '🌸'.repeat(281);
  const phone = await openFeed(openPhone, author);
  await phone.tapButton('New postcard');
  await phone.getField('Caption').fill(caption);
  await phone.tapButton('Publish');

  for (const text of [
    'Choose a photo for your postcard',
    'Choose a past trip or a city',
    'Use 280 characters or fewer',
    '281/280',
  ])
    await expect(phone.getText(text)).toBeVisible();
  await expect(phone.getField('Caption')).toHaveValue(caption);
});

test('The postcard form warns about the city of a current trip', async ({
  server,
  openPhone,
}) => {
  await addTrip(server, author, {
    startDate: addDays(toUtcDate(Date.now()), -2),
  });
  const phone = await openFeed(openPhone, author);
  await composePostcard(phone);

  await expect(phone.getText('Your trip to Rome hasn’t ended')).toBeVisible();
});
