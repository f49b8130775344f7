import { addTrip } from '../support/matching.js';
import { expect, test } from './support/fixtures.js';
import { fillTripForm } from './support/matching.js';

const TIME = '2027-05-01T12:00:00Z';
const JUNE_TRIP = {
  city: 'Rome',
  startDate: '2027-06-01',
  endDate: '2027-06-05',
};
const HOST_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

let member;

test.beforeEach(async ({ server }) => {
  server.clock.setTime(TIME);
  member = await server.createMember();
});

test.afterEach(() => {
  process.env.TZ = HOST_TIME_ZONE;
});

// The server runs in this process, so TZ sets its time zone.
const openTrips = async (openPhone, timezoneId = HOST_TIME_ZONE) => {
  process.env.TZ = timezoneId;
  const phone = await openPhone({ member, time: TIME, timezoneId });
  await phone.tapButton('Your trips and wish cities');
  return phone;
};

test('A trip on 1–5 June keeps its dates in Seoul and in Los Angeles', async ({
  openPhone,
}) => {
  const seoulPhone = await openTrips(openPhone, 'Asia/Seoul');
  await seoulPhone.tapButton('Add a trip');
  await fillTripForm(seoulPhone, JUNE_TRIP);
  await seoulPhone.tapButton('Save trip');
  await expect(seoulPhone.getText('1–5 June · 5 days · Leisure')).toBeVisible();

  const losAngelesPhone = await openTrips(openPhone, 'America/Los_Angeles');
  await losAngelesPhone.tapButton(/1–5 June/);
  await losAngelesPhone.getByRole('radio', 'Business').click();
  await losAngelesPhone.tapButton('Save trip');
  await expect(
    losAngelesPhone.getText('1–5 June · 5 days · Business'),
  ).toBeVisible();
});

test('A reversed date range shows an error until the start date is corrected', async ({
  openPhone,
}) => {
  const phone = await openTrips(openPhone);
  const error = phone.getText(
    'The end date must be on or after the start date',
  );
  await phone.tapButton('Add a trip');
  await fillTripForm(phone, { ...JUNE_TRIP, startDate: '2027-06-09' });
  await expect(error).toBeVisible();
  await phone.getField('Start date').fill('2027-06-01');
  await expect(error).toHaveCount(0);
});

test('A trip with unsaved edits can be deleted from its form', async ({
  server,
  openPhone,
}) => {
  await addTrip(server, member, JUNE_TRIP);
  const phone = await openTrips(openPhone);
  await phone.tapButton(/1–5 June/);
  await phone.getByRole('radio', 'Business').click();
  await phone.tapButton('Delete trip');
  await phone.tapDialogButton('Delete');
  await expect(phone.getText('No trips yet')).toBeVisible();
});
