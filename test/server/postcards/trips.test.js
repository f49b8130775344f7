import { queryRow } from '../../../server/db/rows.js';
import { buildPostcardBody, publishPostcard } from '../../support/postcards.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();
const TRIP_ERROR = { tripId: { code: 'postcardTrip' } };
let author;

beforeEach(async () => {
  author = await server.createMember();
  // Midnight in Rome, after the trip's last day.
  server.clock.setTime('2027-06-05T22:00:00Z');
});

const insertRomeTrip = async ({
  member = author,
  visibility = 'public',
} = {}) =>
  (
    await queryRow(
      server.db,
      `INSERT INTO trips (user_id, city_id, start_date, end_date, purpose, visibility)
       VALUES ($1, $2, '2027-06-01', '2027-06-05', 'leisure', $3) RETURNING id`,
      [member.id, await server.findCityId('Rome'), visibility],
    )
  ).id;

const getFieldErrors = async overrides => {
  const body = await buildPostcardBody(server, author, overrides);
  return (await author.post('/v1/postcards', body)).body.error?.fields;
};

const readAsStranger = async ({ id }) => {
  const stranger = await server.createMember();
  return (await stranger.get(`/v1/postcards/${id}`)).body.postcard;
};

test("a trip is refused until it has ended by the destination's date", async () => {
  const tripId = await insertRomeTrip();
  server.clock.setTime('2027-06-05T21:59:59Z');

  expect(await getFieldErrors({ tripId })).toEqual(TRIP_ERROR);
});

test("another member's trip is refused", async () => {
  const tripId = await insertRomeTrip({ member: await server.createMember() });

  expect(await getFieldErrors({ tripId })).toEqual(TRIP_ERROR);
});

test('a trip to another city is refused', async () => {
  const tripId = await insertRomeTrip();
  const cityId = await server.findCityId('Seoul');

  expect(await getFieldErrors({ tripId, cityId })).toEqual(TRIP_ERROR);
});

test.each([
  ['public', '2027-06'],
  ['connections', null],
  ['private', null],
])('the month of a %s trip is %s', async (visibility, expectedMonth) => {
  const tripId = await insertRomeTrip({ visibility });
  const postcard = await publishPostcard(server, author, { tripId });

  expect((await readAsStranger(postcard)).tripMonth).toBe(expectedMonth);
});

test('a stranger receives no date and no trip id', async () => {
  const tripId = await insertRomeTrip();
  const postcard = await publishPostcard(server, author, { tripId });

  expect(JSON.stringify(await readAsStranger(postcard))).not.toMatch(
    new RegExp(`2027-06-|${tripId}`),
  );
});

test('a linked trip that moves into the future shows no month', async () => {
  const tripId = await insertRomeTrip();
  const postcard = await publishPostcard(server, author, { tripId });
  await server.db.query(
    "UPDATE trips SET start_date = '2027-08-01', end_date = '2027-08-05' WHERE id = $1",
    [tripId],
  );

  expect((await readAsStranger(postcard)).tripMonth).toBeNull();
});

test('a postcard outlives its trip', async () => {
  const tripId = await insertRomeTrip();
  const postcard = await publishPostcard(server, author, { tripId });
  await server.db.query('DELETE FROM trips WHERE id = $1', [tripId]);

  expect((await readAsStranger(postcard)).city.name).toBe('Rome');
});
