import { randomUUID } from 'node:crypto';
import {
  MAX_TRIP_COUNT,
  MAX_UPCOMING_TRIP_COUNT,
} from '../../common/schemas/trips.js';
import { createConnection } from '../support/connections.js';
import { addTrip, buildTrip } from '../support/matching.js';
import { setUpServer } from './support/setUpServer.js';

const PAST_DATES = { startDate: '2020-06-01', endDate: '2020-06-05' };

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.createMember();
});

const putTrip = async (fields, tripId = randomUUID()) =>
  member.put(`/v1/trips/${tripId}`, await buildTrip(server, fields));

const listTrips = async (owner = member) =>
  (await owner.get('/v1/trips')).body.trips;

describe('her own trips', () => {
  test('a saved trip is listed with its calendar dates', async () => {
    const fields = {
      ...PAST_DATES,
      purpose: 'business',
      visibility: 'private',
    };
    await putTrip(fields);
    expect(await listTrips()).toMatchObject([
      { ...fields, city: { name: 'Rome' }, isPast: true },
    ]);
  });

  test('a repeated request stores one trip', async () => {
    const tripId = randomUUID();
    await Promise.all(Array.from({ length: 5 }, () => putTrip({}, tripId)));
    expect(await listTrips()).toHaveLength(1);
  });

  test('an edit replaces the trip', async () => {
    const { id } = await addTrip(server, member);
    await putTrip({ city: 'Seoul' }, id);
    expect(await listTrips()).toMatchObject([{ id, city: { name: 'Seoul' } }]);
  });

  test('a deleted trip is not listed', async () => {
    const { id } = await addTrip(server, member);
    await member.delete(`/v1/trips/${id}`);
    expect(await listTrips()).toEqual([]);
  });

  test.each([
    ['edit', tripId => putTrip({ city: 'Seoul' }, tripId)],
    ['delete', tripId => member.delete(`/v1/trips/${tripId}`)],
  ])("she cannot %s another member's trip", async (_name, changeTrip) => {
    const owner = await server.createMember();
    const { id } = await addTrip(server, owner);
    await changeTrip(id);
    expect(await listTrips(owner)).toMatchObject([{ city: { name: 'Rome' } }]);
  });

  test.each([
    ['Seoul', '2027-06-05T14:59:00Z', false],
    ['Seoul', '2027-06-05T15:00:00Z', true],
    ['Los Angeles', '2027-06-06T06:59:00Z', false],
    ['Los Angeles', '2027-06-06T07:00:00Z', true],
  ])('1–5 June in %s at %s has isPast %s', async (city, time, isPast) => {
    const dates = { startDate: '2027-06-01', endDate: '2027-06-05' };
    server.clock.setTime(time);
    expect((await putTrip({ city, ...dates })).body.trip).toMatchObject({
      ...dates,
      isPast,
    });
  });

  test('PostgreSQL knows the time zone of every city', async () => {
    const { rows } = await server.db.query(
      'SELECT time_zone FROM cities EXCEPT SELECT name FROM pg_timezone_names',
    );
    expect(rows).toEqual([]);
  });
});

describe('validation', () => {
  test.each([
    ['2027-06-01', '2027-06-01'],
    ['2027-01-01', '2027-12-31'],
  ])('%s to %s is accepted', async (startDate, endDate) => {
    expect((await putTrip({ startDate, endDate })).status).toBe(200);
  });

  test.each([
    [
      { startDate: '2027-06-02', endDate: '2027-06-01' },
      'endDate',
      'endBeforeStart',
    ],
    [
      { startDate: '2027-01-01', endDate: '2028-01-01' },
      'endDate',
      'tripTooLong',
    ],
    [
      { startDate: '2028-01-01', endDate: '2028-12-31' },
      'endDate',
      'tripTooLong',
    ],
    [{ startDate: '2027-02-31' }, 'startDate', 'date'],
    [{ startDate: '9999-01-01', endDate: '9999-01-02' }, 'startDate', 'date'],
    [{ startDate: null }, 'startDate', 'startDateRequired'],
    [{ startDate: ['2027-06-01'] }, 'startDate', 'invalid'],
    [{ endDate: undefined }, 'endDate', 'endDateRequired'],
    [{ visibility: undefined }, 'visibility', 'visibilityRequired'],
    [{ purpose: 'pilgrimage' }, 'purpose', 'invalid'],
    [{ cityId: '00000000-0000-4000-8000-000000000000' }, 'cityId', 'city'],
  ])('%j is refused on %s with %s', async (fields, fieldName, code) => {
    expect((await putTrip(fields)).body.error.fields[fieldName].code).toBe(
      code,
    );
  });
});

describe.each([
  ['tripLimit', MAX_TRIP_COUNT, PAST_DATES],
  ['upcomingTripLimit', MAX_UPCOMING_TRIP_COUNT, {}],
])('at the %s', (errorCode, maxCount, dates) => {
  let trip;

  beforeEach(async () => {
    trip = await addTrip(server, member, dates);
    const columns =
      'user_id, city_id, start_date, end_date, purpose, visibility';
    await server.db.query(
      `INSERT INTO trips (${columns})
       SELECT ${columns} FROM trips, generate_series(2, $2) WHERE id = $1`,
      [trip.id, maxCount],
    );
  });

  test('one more trip is refused', async () => {
    expect((await putTrip(dates)).body.error.code).toBe(errorCode);
    expect(await listTrips()).toHaveLength(maxCount);
  });

  test('an edit is accepted', async () => {
    expect((await putTrip({ ...dates, city: 'Seoul' }, trip.id)).status).toBe(
      200,
    );
  });
});

describe("another member's trips", () => {
  let viewer;

  beforeEach(async () => {
    viewer = await server.createMember();
  });

  const listVisibleTrips = async () =>
    (await viewer.get(`/v1/members/${member.id}/trips`)).body.trips;

  test('a past public trip has its month and no dates', async () => {
    const { id } = await addTrip(server, member, PAST_DATES);
    expect(await listVisibleTrips()).toEqual([
      {
        id,
        city: expect.objectContaining({ name: 'Rome' }),
        month: '2020-06',
        purpose: 'leisure',
      },
    ]);
  });

  test('current and upcoming trips are hidden, also from a connection', async () => {
    server.clock.setTime('2020-06-05T12:00:00Z');
    await createConnection(server, viewer, member, 'verified');
    await addTrip(server, member, PAST_DATES);
    await addTrip(server, member);
    expect(await listVisibleTrips()).toEqual([]);
  });

  test.each([
    ['connections', 'pending', 0],
    ['connections', 'selfiePending', 0],
    ['connections', 'verified', 1],
    ['private', 'verified', 0],
  ])(
    'visibility %s with a %s connection lists %i',
    async (visibility, state, expectedCount) => {
      await createConnection(server, viewer, member, state);
      await addTrip(server, member, { ...PAST_DATES, visibility });
      expect(await listVisibleTrips()).toHaveLength(expectedCount);
    },
  );
});
