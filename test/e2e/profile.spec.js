import { createJpeg } from '../support/images.js';
import { createSwapPair } from '../support/matching.js';
import { followMember, listAllIds } from '../support/members.js';
import { failReads } from './support/failReads.js';
import { expect, test } from './support/fixtures.js';
import { getMatchCards } from './support/matching.js';

/** Signs Ana in on her Profile tab. Bo-ra matches and follows her. */
const openProfile = async ({ openPhone, server }) => {
  const [ana, bora] = await createSwapPair(server);
  await followMember(bora, ana);
  const phone = await openPhone({ member: ana });
  await expect(getMatchCards(phone)).toContainText('Bo-ra');
  await phone.openTab('Profile');
  return { phone, ana, bora };
};

const openFollower = async phone => {
  await phone.tapButton('1 Follower');
  await phone.tapButton(/^Bo-ra/);
};

test('An edit shows on her profile', async ({ openPhone, server }) => {
  const { phone } = await openProfile({ openPhone, server });
  await phone.tapButton('Edit profile');
  await phone.pickPhoto('Add a photo', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await phone.getField('Display name').fill('Ana Maria');
  await phone.pickCity('Home city', 'Seoul');
  await phone.tapButton('Save');
  await expect(phone.getByRole('heading', 'Ana Maria')).toBeVisible();
  await expect(phone.getButton('Enlarge profile photo')).toBeVisible();
});

test('Following a member updates both counts', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openProfile({ openPhone, server });
  await openFollower(phone);
  await phone.tapButton('Follow');
  await expect(phone.getButton('1 Follower')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await expect(phone.getButton('1 Following')).toBeVisible();
});

test('She removes a follower', async ({ openPhone, server }) => {
  const { phone } = await openProfile({ openPhone, server });
  await phone.tapButton('1 Follower');
  await phone.tapButton('Remove Bo-ra');
  await phone.tapDialogButton('Remove');
  await expect(phone.getText('No followers yet')).toBeVisible();
});

test('A removed follower leaves the list when reloads fail', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openProfile({ openPhone, server });
  await phone.tapButton('1 Follower');
  await phone.tapButton('Remove Bo-ra');
  await failReads(phone);
  await phone.tapDialogButton('Remove');
  await expect(phone.getText('No followers yet')).toBeVisible();
});

test('A trips section that failed to load can be retried', async ({
  openPhone,
  server,
}) => {
  const { phone, bora } = await openProfile({ openPhone, server });
  const restoreReads = await failReads(phone, `**/v1/members/${bora.id}/trips`);
  await openFollower(phone);
  await phone.getButton(/^That didn’t load/).waitFor();
  await restoreReads();
  await phone.tapButton(/^That didn’t load/);
  await expect(phone.getText('No past trips to show yet.')).toBeVisible();
});

test('A blocked member leaves the cards stored on the phone', async ({
  openPhone,
  server,
}) => {
  const { phone } = await openProfile({ openPhone, server });
  await openFollower(phone);
  await phone.tapButton('More options');
  await phone.tapDialogButton('Block');
  await expect(phone.getText('Block Bo-ra?')).toBeVisible();
  await phone.tapDialogButton('Block');
  await expect(phone.getText('You blocked Bo-ra.')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await expect(
    phone.getText('Add a trip or a wish city to see matches.'),
  ).toBeVisible();
});

test('A report can block as well', async ({ openPhone, server }) => {
  const { phone, ana, bora } = await openProfile({ openPhone, server });
  await openFollower(phone);
  await phone.tapButton('More options');
  await phone.tapDialogButton('Report');
  await phone.getByRole('checkbox', 'Block her as well').click();
  await phone.getByRole('radio', /^Fake profile/).click();
  await phone.tapButton('Send report');
  await expect(phone.getButton('Edit profile')).toBeVisible();
  expect(await listAllIds(ana, '/v1/blocks')).toEqual([bora.id]);
});
