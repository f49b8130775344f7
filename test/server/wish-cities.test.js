import { randomUUID } from 'node:crypto';
import { MAX_WISH_CITY_COUNT } from '../../common/schemas/trips.js';
import { queryRows } from '../../server/db/rows.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.createMember({ homeCity: 'Lisbon' });
});

const buildWishPath = async cityName =>
  `/v1/wish-cities/${await server.findCityId(cityName)}`;

const putWish = async cityName => member.put(await buildWishPath(cityName));

const putWishesConcurrently = async cityCount => {
  const cities = await queryRows(
    server.db,
    'SELECT id FROM cities ORDER BY population DESC LIMIT $1',
    [cityCount],
  );
  return Promise.all(
    cities.map(({ id }) => member.put(`/v1/wish-cities/${id}`)),
  );
};

const listWishNames = async () =>
  (await member.get('/v1/wish-cities')).body.cities.map(city => city.name);

test('wishes are listed once each, by name', async () => {
  for (const cityName of ['Seoul', 'Rome', 'Seoul']) await putWish(cityName);
  expect(await listWishNames()).toEqual(['Rome', 'Seoul']);
});

test('a removed wish is not listed', async () => {
  for (const cityName of ['Seoul', 'Rome']) await putWish(cityName);
  await member.delete(await buildWishPath('Seoul'));
  expect(await listWishNames()).toEqual(['Rome']);
});

test('her home city is refused', async () => {
  expect((await putWish('Lisbon')).body.error.code).toBe('wishIsHomeCity');
});

test('an unknown city is refused', async () => {
  expect((await member.put(`/v1/wish-cities/${randomUUID()}`)).status).toBe(
    400,
  );
});

test('concurrent requests cannot exceed the limit', async () => {
  const responses = await putWishesConcurrently(MAX_WISH_CITY_COUNT + 1);
  expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([
    'wishCityLimit',
  ]);
  expect(await listWishNames()).toHaveLength(MAX_WISH_CITY_COUNT);
});

test('a retry at the limit is accepted', async () => {
  await putWishesConcurrently(MAX_WISH_CITY_COUNT);
  const [response] = await putWishesConcurrently(1);
  expect(response.status).toBe(200);
});

test('moving to a wish city removes that wish only', async () => {
  for (const cityName of ['Seoul', 'Rome']) await putWish(cityName);
  await member.put('/v1/me/profile', {
    displayName: 'Ana',
    homeCityId: await server.findCityId('Seoul'),
  });
  expect(await listWishNames()).toEqual(['Rome']);
});
