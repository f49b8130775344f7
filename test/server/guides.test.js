import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { prepareDatabase } from '../../server/db/prepareDatabase.js';
import { createHttpClient } from '../support/httpClient.js';
import { setUpServer } from './support/setUpServer.js';

const CITY_NAMES = ['Barcelona', 'Berlin', 'Lisbon', 'Rome', 'Seoul', 'Tokyo'];

const server = setUpServer();
let member;

beforeEach(async () => {
  member = await server.createMember();
});

const buildGuidePath = async cityName =>
  `/v1/guides/${await server.findCityId(cityName)}`;
const readGuide = async (cityName, client = member) =>
  (await client.get(await buildGuidePath(cityName))).body;

test('the six bundled cities are featured', async () => {
  expect(
    (await member.get('/v1/guides')).body.cities.map(city => city.name),
  ).toEqual(CITY_NAMES);
});

test('a guide contains its cover', async () => {
  expect((await readGuide('Lisbon')).coverImage).toMatch(
    /^data:image\/webp;base64,/,
  );
});

test('a guide omits candidate places', async () => {
  const { city, places } = await readGuide('Rome');
  const { rows } = await server.db.query(
    'SELECT DISTINCT status FROM places WHERE city_id = $1 AND id = ANY($2)',
    [city.id, places.map(place => place.id)],
  );
  expect(rows).toEqual([{ status: 'published' }]);
});

test.each(CITY_NAMES)('%s is under 100 KB on the wire', async cityName => {
  const request = http.get(server.url + (await buildGuidePath(cityName)), {
    headers: {
      Authorization: `Bearer ${member.token}`,
      'Accept-Encoding': 'gzip',
    },
  });
  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(200);
  expect((await buffer(response)).length).toBeLessThan(100_000);
});

test('an unchanged guide answers 304', async () => {
  const path = await buildGuidePath('Lisbon');
  const { headers } = await member.get(path);
  expect(
    (await member.get(path, { 'If-None-Match': headers.get('etag') })).status,
  ).toBe(304);
});

test('a change reaches another server on its next request', async () => {
  const { settings, logger, clock, mediaStore } = server.context;
  const otherServer = await startDevServer({
    port: 0,
    settings,
    logger,
    clock,
    mediaStore,
  });
  try {
    const client = createHttpClient(otherServer.url, member.token);
    const [place] = (await readGuide('Berlin', client)).places;
    await server.db.query("UPDATE places SET tip = 'Edited' WHERE id = $1", [
      place.id,
    ]);
    expect((await readGuide('Berlin', client)).places[0].tip).toBe('Edited');
  } finally {
    await otherServer.close();
  }
});

test('a member cannot read an unfeatured city', async () => {
  expect((await readGuide('Porto')).error.code).toBe('notFound');
});

test('an editor can preview an unfeatured city', async () => {
  expect(
    (await readGuide('Porto', await server.createMember({ role: 'editor' })))
      .city.name,
  ).toBe('Porto');
});

test("a later start keeps editors' changes and removals", async () => {
  const [editedPlace, removedPlace] = (await readGuide('Tokyo')).places;
  await server.db.query("UPDATE places SET tip = 'Edited' WHERE id = $1", [
    editedPlace.id,
  ]);
  await server.db.query('DELETE FROM places WHERE id = $1', [removedPlace.id]);
  const editedGuide = await readGuide('Tokyo');

  await prepareDatabase(server.context);

  expect(await readGuide('Tokyo')).toEqual(editedGuide);
});

describe('saved places', () => {
  let savedPlace;
  const listSavedPlaces = async client =>
    (await client.get('/v1/saved-places')).body.savedPlaces;

  beforeEach(async () => {
    const { city, places } = await readGuide('Seoul');
    savedPlace = { cityId: city.id, placeId: places[0].id };
    await member.put(`/v1/saved-places/${savedPlace.placeId}`);
  });

  test('saving twice stores one', async () => {
    await member.put(`/v1/saved-places/${savedPlace.placeId}`);
    expect(await listSavedPlaces(member)).toEqual([savedPlace]);
  });

  test('can be removed', async () => {
    await member.delete(`/v1/saved-places/${savedPlace.placeId}`);
    expect(await listSavedPlaces(member)).toEqual([]);
  });

  test('belong to one account', async () => {
    expect(await listSavedPlaces(await server.createMember())).toEqual([]);
  });
});
