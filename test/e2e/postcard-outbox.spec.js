import { addTrip } from '../support/matching.js';
import { publishPostcard } from '../support/postcards.js';
import { expect, test } from './support/fixtures.js';
import {
  composePostcard,
  listOwnPostcards,
  refuseUploads,
  waitForPostcard,
} from './support/postcards.js';

const TRIP_CHIP = 'Rome · May 2020';
let author, trip, phone, pendingCard;

test.beforeEach(async ({ server, openPhone }) => {
  author = await server.createMember();
  trip = await addTrip(server, author, {
    startDate: '2020-05-01',
    endDate: '2020-05-05',
  });
  phone = await openPhone({ member: author });
  pendingCard = phone.page.getByTestId('pending-postcard');
  await phone.tapButton('Postcards');
  await phone.getText('No mail yet').waitFor();
});

const publishTripPostcard = async () => {
  await composePostcard(phone, { chipLabel: TRIP_CHIP, caption: 'Ciao' });
  await phone.tapButton('Publish');
};

const expectOnePublished = async expectedPostcard => {
  await expect(phone.page.getByTestId('postcard')).toHaveCount(1);
  await expect(pendingCard).toHaveCount(0);
  expect(await listOwnPostcards(author)).toMatchObject([expectedPostcard]);
};

test('An offline postcard survives a restart and is published once', async () => {
  await phone.setOffline(true);
  await publishTripPostcard();
  await expect(pendingCard).toContainText('Waiting to send');

  await phone.restartApp();
  await phone.tapButton('Postcards');
  await expect(pendingCard).toContainText('Waiting to send');
  await phone.setOffline(false);

  await expectOnePublished({ tripId: trip.id, caption: 'Ciao' });
});

test('Offline, the form offers her home city and the cities of stored guides', async () => {
  await phone.tapButton('Back');
  await phone.openTab('Guides');
  await phone.tapButton('Open the Seoul guide');
  await phone.getButton('Essentials').waitFor();
  await phone.tapButton('Back');
  await phone.setOffline(true);
  await phone.openTab('Discover');
  await phone.tapButton('Postcards');
  await phone.tapButton('New postcard');

  await expect(phone.getByRole('radio', 'Lisbon')).toBeVisible();
  await expect(phone.getByRole('radio', 'Seoul')).toBeVisible();
});

test('A failed postcard upload offers a retry', async () => {
  const allowUploads = await refuseUploads(phone);
  await publishTripPostcard();
  await expect(pendingCard).toContainText('Not sent');
  expect(await listOwnPostcards(author)).toEqual([]);

  await allowUploads();
  await phone.tapButton('Retry');

  await expectOnePublished({ caption: 'Ciao' });
});

test('A refused postcard can be corrected without retyping', async () => {
  await composePostcard(phone, { chipLabel: TRIP_CHIP, tips: ['Go early'] });
  await author.delete(`/v1/trips/${trip.id}`);
  await phone.tapButton('Publish');
  await expect(pendingCard).toContainText('That trip has changed');

  await phone.tapButton('Edit');
  await phone.pickCity('Trip or city', 'Rome');
  await phone.tapButton('Publish');

  await expectOnePublished({ tripId: null, tips: ['Go early'] });
});

test('Discarding a postcard whose response was lost deletes it', async () => {
  await phone.page.route('**/v1/postcards', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await phone.setOffline(true);
    return route.abort();
  });
  await publishTripPostcard();
  await waitForPostcard(author);
  await expect(pendingCard).toContainText('Waiting to send');
  await phone.page.unrouteAll({ behavior: 'wait' });

  await phone.tapButton('Discard');
  await phone.tapDialogButton('Discard');
  await expect(pendingCard).toHaveCount(0);
  await phone.setOffline(false);

  await expect.poll(() => listOwnPostcards(author)).toEqual([]);
});

test('A postcard over the daily limit stays on the phone', async ({
  server,
}) => {
  await Promise.all(
    Array.from({ length: 10 }, () => publishPostcard(server, author)),
  );
  await publishTripPostcard();

  await expect(pendingCard).toContainText(
    /That’s 10 postcards in a day. You can post again \w+ at \d/,
  );
});
