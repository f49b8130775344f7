import { queryRows } from '../../server/db/rows.js';
import {
  buildExport,
  buildNode,
  createEditedCity,
  importContent,
  importElements,
  VIENNA,
} from '../support/editor.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const CAFE_TAGS = { amenity: 'cafe', name: 'Café Amsel' };
const LISBON = { lat: 38.71, lon: -9.14 };
const CORNERS = [
  { lat: 48.2, lon: 16.3 },
  { lat: 48.22, lon: 16.32 },
];
const CORNER_NODES = CORNERS.map((corner, index) => ({
  type: 'node',
  id: index + 1,
  ...corner,
}));
const CENTER = { lat: 48.21, lon: 16.31 };

let city;
beforeEach(async () => {
  city = await createEditedCity(server);
});

const importIntoCity = elements =>
  importElements(server, city.cityId, elements);

const listRows = (cityId = city.cityId) =>
  queryRows(
    server.db,
    'SELECT * FROM places WHERE city_id = $1 ORDER BY source_id, id',
    [cityId],
  );

test('node 7 and way 7 are stored once each, and way 8 is skipped for its missing position', async () => {
  const elements = [
    buildNode(7),
    { type: 'way', id: 7, center: VIENNA, tags: CAFE_TAGS },
    { type: 'way', id: 8, nodes: [81, 82], tags: CAFE_TAGS },
  ];
  const skippedRecords = [{ sourceId: 'way/8', skipReason: 'noPosition' }];
  expect(await importIntoCity(elements)).toMatchObject({
    addedCount: 2,
    skippedRecords,
  });
  expect(await importIntoCity(elements)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
    skippedRecords,
  });
  expect((await listRows()).map(row => row.sourceId)).toEqual([
    'node/7',
    'way/7',
  ]);
});

describe('positions', () => {
  test.each([
    [
      'a way with its nodes',
      [{ type: 'way', nodes: [1, 2, 1] }, ...CORNER_NODES],
    ],
    ['a way with geometry', [{ type: 'way', geometry: [null, ...CORNERS] }]],
    [
      'a way with bounds',
      [
        {
          type: 'way',
          bounds: { minlat: 48.2, minlon: 16.3, maxlat: 48.22, maxlon: 16.32 },
        },
      ],
    ],
    [
      'a way repeated without tags',
      [{ type: 'way' }, { type: 'way', id: 9, nodes: [1, 2] }, ...CORNER_NODES],
    ],
    [
      'a relation that contains a way and itself',
      [
        {
          type: 'relation',
          members: [
            { type: 'way', ref: 5 },
            { type: 'relation', ref: 9 },
          ],
        },
        { type: 'way', id: 5, nodes: [1, 2] },
        ...CORNER_NODES,
      ],
    ],
  ])(
    '%s is stored at its center',
    async (_description, [element, ...parts]) => {
      await importIntoCity([{ ...element, id: 9, tags: CAFE_TAGS }, ...parts]);
      expect(await listRows()).toMatchObject([CENTER]);
    },
  );

  const ring = CORNERS.map(({ lat, lon }) => [lon, lat]);
  test.each([
    ['Point', [CENTER.lon, CENTER.lat]],
    ['LineString', ring],
    ['Polygon', [ring]],
    ['MultiPolygon', [[ring]]],
  ])('a GeoJSON %s is stored at its center', async (type, coordinates) => {
    const feature = {
      properties: { '@id': 'way/9', ...CAFE_TAGS },
      geometry: { type, coordinates },
    };
    await importContent(
      server,
      city.cityId,
      JSON.stringify({ features: [feature] }),
    );
    expect(await listRows()).toMatchObject([{ sourceId: 'way/9', ...CENTER }]);
  });
});

describe('tags', () => {
  test.each([
    [{ amenity: 'bank;pub' }, { section: 'eatDrink', category: 'bar' }],
    [
      { amenity: 'place_of_worship', tourism: 'attraction' },
      { section: 'seeDo', category: 'worship' },
    ],
    [{ amenity: undefined, place: 'quarter' }, { section: 'neighborhood' }],
    [
      { name: '광장시장', 'name:en': 'Gwangjang Market' },
      { name: 'Gwangjang Market', localName: '광장시장' },
    ],
    [
      { name: 'Amsel', 'name:en': 'Blackbird' },
      { name: 'Amsel', localName: null },
    ],
    [{ name: ' Cafe\u0301\u0000\nAmsel ' }, { name: 'Café Amsel' }],
    [
      { 'addr:street': 'Graben', 'addr:housenumber': '4' },
      { address: 'Graben 4' },
    ],
    [{ 'addr:housenumber': '4', 'addr:city': 'Wien' }, { address: '' }],
    [
      { 'diet:vegan': 'only', wheelchair: 'yes', outdoor_seating: 'patio' },
      { tags: ['vegan', 'stepFree', 'terrace'] },
    ],
    [
      { 'diet:vegan': 'no', wheelchair: 'limited', outdoor_seating: 'no' },
      { tags: [] },
    ],
    [{ opening_hours: '24/7' }, { hours: '24/7', hoursSeen: 2025, seen: 2025 }],
  ])('%j is stored as %j', async (tags, expectedColumns) => {
    await importIntoCity([buildNode(1, tags)]);
    expect(await listRows()).toMatchObject([expectedColumns]);
  });

  test.each([
    [
      'GB',
      { 'addr:street': 'George Street', 'addr:housenumber': '14' },
      '14 George Street',
    ],
    [
      'JP',
      {
        'addr:city': '港区',
        'addr:quarter': '六本木',
        'addr:neighbourhood': '3丁目',
        'addr:block_number': '8',
        'addr:housenumber': '15',
      },
      '港区六本木3丁目8-15',
    ],
  ])(
    'an address in %s follows the local order',
    async (countryCode, tags, address) => {
      const { cityId } = await createEditedCity(server, { countryCode });
      await importElements(server, cityId, [buildNode(1, tags)]);
      expect(await listRows(cityId)).toMatchObject([{ address }]);
    },
  );

  test.each([
    ['noCategory', buildNode(2, { amenity: 'pharmacy' })],
    ['noName', buildNode(2, { name: ' ' })],
    ['noSourceId', buildNode(-2)],
    ['noPosition', buildNode(2, {}, { lat: 91, lon: 16 })],
    ['inaccessible', buildNode(2, { access: 'private' })],
    ['tooFar', buildNode(2, {}, LISBON)],
    ['duplicate', buildNode(1)],
  ])(
    'an element is skipped with the reason %s',
    async (skipReason, element) => {
      expect(await importIntoCity([buildNode(1), element])).toMatchObject({
        addedCount: 1,
        skippedRecords: [{ skipReason }],
      });
    },
  );
});

describe('a later import', () => {
  test('updates a candidate', async () => {
    await importIntoCity([buildNode(1), buildNode(2)]);
    const result = await importIntoCity([buildNode(1, { name: 'Renamed' })]);
    expect(result).toMatchObject({ addedCount: 0, updatedCount: 1 });
    expect(await listRows()).toMatchObject([
      { name: 'Renamed' },
      { name: 'Café 2' },
    ]);
  });

  test.each(['draft', 'published', 'removed'])(
    'leaves a %s place as it is',
    async status => {
      await importIntoCity([buildNode(1)]);
      const [{ id }] = await listRows();
      await city.putPlace({ id });
      await city.putStatus([id], status);
      const editedRows = await listRows();
      const { skippedRecords } = await importIntoCity([
        buildNode(1, { name: 'Renamed' }),
      ]);
      expect(skippedRecords).toEqual([
        { sourceId: 'node/1', skipReason: 'curated' },
      ]);
      expect(await listRows()).toEqual(editedRows);
    },
  );

  test('leaves a bundled candidate as it is', async () => {
    const cityId = await server.findCityId('Lisbon');
    const bundledRows = await listRows(cityId);
    const [type, id] = bundledRows
      .find(row => row.status === 'candidate' && row.sourceId)
      .sourceId.split('/');
    await importElements(server, cityId, [
      { ...buildNode(Number(id), {}, LISBON), type },
    ]);
    expect(await listRows(cityId)).toEqual(bundledRows);
  });
});

test('concurrent imports add each place once', async () => {
  const results = await Promise.all([
    importIntoCity([buildNode(1)]),
    importIntoCity([buildNode(1)]),
  ]);
  expect(results.map(result => result.addedCount).sort()).toEqual([0, 1]);
});

test('a database failure on the last of many places stores none', async () => {
  await server.db.query(
    "ALTER TABLE places ADD CONSTRAINT injected_failure CHECK (name <> 'Café 2500')",
  );
  const elements = Array.from({ length: 2500 }, (_item, index) =>
    buildNode(index + 1),
  );
  await expect(importIntoCity(elements)).rejects.toThrow('injected_failure');
  expect(await listRows()).toEqual([]);
});

test('a byte-order mark and CRLF change nothing', async () => {
  const content = buildExport([buildNode(1)]);
  await importContent(server, city.cityId, content);
  const result = await importContent(
    server,
    city.cityId,
    `\ufeff${content.replaceAll('\n', '\r\n')}`,
  );
  expect(result).toMatchObject({ unchangedCount: 1, skippedRecords: [] });
});
