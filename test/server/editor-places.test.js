import { randomUUID } from 'node:crypto';
import { formatPosition } from '../../common/schemas/position.js';
import { getDayIntervals } from '../../common/schedule.js';
import {
  buildNode,
  createEditedCity,
  importElements,
  SAMPLE_ELEMENTS,
} from '../support/editor.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const NEIGHBORHOOD = {
  name: 'Altstadt',
  section: 'neighborhood',
  category: 'historic',
};

const listNames = places => places.map(place => place.name);

let city;
beforeEach(async () => {
  city = await createEditedCity(server);
});

const importDraft = async tags => {
  await importElements(server, city.cityId, [buildNode(1, tags)]);
  const [{ id }] = await city.listCandidates();
  return (await city.editor.post(`${city.cityPath}/drafts`, { placeIds: [id] }))
    .body.places[0];
};

describe('candidates', () => {
  test.each([
    [{ q: 'LOWENZAHN' }, ['Café Löwenzahn']],
    [{ q: 'blumenstrasse cafe' }, ['Café Löwenzahn']],
    [{ q: 'austrian' }, ['Zum Zaunkönig']],
    [{ q: 'z%g' }, []],
    [{ section: 'seeDo' }, ['Vogelmuseum']],
    [{ category: 'bakery' }, ['Bäckerei Fink']],
  ])('%j finds %j', async (params, expectedNames) => {
    await importElements(server, city.cityId, SAMPLE_ELEMENTS);
    expect(listNames(await city.listCandidates(params))).toEqual(expectedNames);
  });

  test('the category counts follow the search', async () => {
    await importElements(server, city.cityId, SAMPLE_ELEMENTS);
    const { body } = await city.editor.get(
      `${city.cityPath}/candidate-counts?q=am`,
    );
    expect(body.counts).toEqual({ cafe: 1, restaurant: 1 });
  });

  test('a bundled candidate is searchable', async () => {
    const path = `/v1/editor/cities/${await server.findCityId('Lisbon')}/candidates`;
    const [candidate] = (await city.editor.get(path)).body.items;
    const { body } = await city.editor.get(
      `${path}?q=${encodeURIComponent(candidate.name)}`,
    );
    expect(body.items).toContainEqual(candidate);
  });

  test('a notable place is listed first and a chain last', async () => {
    await importElements(server, city.cityId, [
      buildNode(1, { brand: 'Chain' }),
      buildNode(2),
      buildNode(3, { wikidata: 'Q1' }),
    ]);
    expect(listNames(await city.listCandidates())).toEqual([
      'Café 3',
      'Café 2',
      'Café 1',
    ]);
  });

  test('pages hold each of many equally named candidates once', async () => {
    const elements = Array.from({ length: 95 }, (_item, index) =>
      buildNode(index + 1, { name: '찻집'.repeat(100) }),
    );
    await importElements(server, city.cityId, elements);
    const ids = [];
    let cursor = '';
    do {
      const { body } = await city.editor.get(
        `${city.cityPath}/candidates?cursor=${cursor}`,
      );
      ids.push(...body.items.map(item => item.id));
      cursor = body.nextCursor;
    } while (cursor);
    expect([ids.length, new Set(ids).size]).toEqual([95, 95]);
  });

  test('selected candidates become drafts in the order of selection', async () => {
    await importElements(
      server,
      city.cityId,
      [1, 2, 3].map(id => buildNode(id)),
    );
    const [first, , third] = await city.listCandidates();
    await city.editor.post(`${city.cityPath}/drafts`, {
      placeIds: [third.id, first.id],
    });
    expect(await city.listPlaces()).toMatchObject([
      { name: 'Café 3', status: 'draft' },
      { name: 'Café 1', status: 'draft' },
    ]);
  });

  test('selecting a published place again leaves it published', async () => {
    const { id } = await importDraft();
    await city.putPlace({ id });
    await city.editor.post(`${city.cityPath}/drafts`, { placeIds: [id] });
    expect(await city.listPlaces()).toMatchObject([{ status: 'published' }]);
  });
});

describe('saving a place', () => {
  test('a repeated create stores one place, without a source id', async () => {
    const id = randomUUID();
    await Promise.all([city.putPlace({ id }), city.putPlace({ id })]);
    const { places } = await city.readGuide();
    expect(places.map(place => [place.id, place.sourceId])).toEqual([
      [id, undefined],
    ]);
  });

  test('a draft needs no tip or address, and stays out of the guide', async () => {
    const { status } = await city.putPlace({
      status: 'draft',
      tip: '',
      address: '',
    });
    expect(status).toBe(200);
    expect((await city.readGuide()).places).toEqual([]);
  });

  test.each([
    [{ tip: '  ' }, 'requiredToPublish'],
    [{ address: '' }, 'requiredToPublish'],
    [{ tip: 'a'.repeat(241) }, 'tooLong'],
    [{ category: 'museum' }, 'category'],
    [{ hours: 'most evenings' }, 'hours'],
    [{ position: '16.3721, 48.2085' }, 'positionSwapped'],
    [{ position: '48.2085, -16.3721' }, 'positionTooFar'],
    [
      { neighborhoodId: '00000000-0000-4000-8000-000000000000' },
      'neighborhood',
    ],
    [{ goodFor: 'a, b, c, d, e', ...NEIGHBORHOOD }, 'tooMany'],
  ])('%j is refused with %s', async (values, code) => {
    const { body } = await city.putPlace(values);
    expect(body.error.fields[Object.keys(values)[0]].code).toBe(code);
  });

  test("a venue ignores a neighborhood's fields, even invalid ones", async () => {
    const place = await city.createPlace({ goodFor: 'a, b, c, d, e' });
    expect([place.name, place.goodFor]).toEqual(['Café Amsel', undefined]);
  });

  test("another city's place is not found", async () => {
    const { id } = await (await createEditedCity(server)).createPlace();
    expect((await city.putPlace({ id })).status).toBe(404);
  });

  test('a neighborhood that changes section releases its venues', async () => {
    const neighborhood = await city.createPlace(NEIGHBORHOOD);
    const venue = await city.createPlace({ neighborhoodId: neighborhood.id });
    expect(venue.neighborhoodId).toBe(neighborhood.id);
    await city.putPlace({
      id: neighborhood.id,
      section: 'seeDo',
      category: 'walk',
    });
    expect((await city.listPlaces())[1]).not.toHaveProperty('neighborhoodId');
  });

  test('every bundled place saves unchanged', async () => {
    const { editor } = city;
    for (const { id: cityId } of (await editor.get('/v1/guides')).body.cities) {
      const path = `/v1/editor/cities/${cityId}/places`;
      for (const place of (await editor.get(path)).body.places) {
        const { body } = await editor.put(`${path}/${place.id}`, {
          ...place,
          position: formatPosition(place),
        });
        expect(body).toEqual({ place });
      }
    }
  });
});

describe('hours', () => {
  test("the preview starts on the city's current day", async () => {
    // Saturday 23:30 in UTC is Sunday in Vienna.
    server.clock.setTime('2027-06-05T23:30:00Z');
    const { body } = await city.editor.get(
      `${city.cityPath}/schedule?hours=Su 10:00-14:00`,
    );
    expect(getDayIntervals(body.schedule, body.today)).toEqual([[600, 840]]);
  });

  test('changed hours are listed in the current year', async () => {
    const { id } = await importDraft({ opening_hours: '08:00-18:00' });
    server.clock.setTime('2031-06-05T12:00:00Z');
    expect(
      (await city.createPlace({ id, hours: '09:00-18:00' })).hoursSeen,
    ).toBe(2031);
  });

  test('unchanged imported hours are kept with their year, even if indefinite', async () => {
    const { id, hours } = await importDraft({
      opening_hours: 'sunrise-sunset',
    });
    expect(await city.createPlace({ id, hours })).toMatchObject({
      hours: 'sunrise-sunset',
      hoursSeen: 2025,
    });
  });
});

describe('status and order', () => {
  test('one incomplete draft stops the whole selection from being published', async () => {
    const complete = await city.createPlace({ status: 'draft' });
    const incomplete = await city.createPlace({
      status: 'draft',
      name: 'Fink',
      tip: '',
    });
    const { body } = await city.putStatus(
      [complete.id, incomplete.id],
      'published',
    );
    expect(body.error).toMatchObject({ code: 'placeIncomplete', name: 'Fink' });
    expect((await city.readGuide()).places).toEqual([]);
  });

  test('a removed place leaves the guide and keeps its tip', async () => {
    const { id, tip } = await city.createPlace();
    await city.putStatus([id], 'removed');
    expect((await city.readGuide()).places).toEqual([]);
    expect(await city.listPlaces()).toMatchObject([{ status: 'removed', tip }]);
  });

  test.each([
    ['C', 'A', ['C', 'A', 'B']],
    ['A', 'C', ['B', 'A', 'C']],
    ['A', null, ['B', 'C', 'A']],
  ])(
    'moving %s before %s twice gives %j',
    async (movedName, beforeName, expectedNames) => {
      const idsByName = {};
      for (const name of ['A', 'B', 'C'])
        idsByName[name] = (await city.createPlace({ name })).id;
      const movePlace = () =>
        city.editor.put(
          `${city.cityPath}/places/${idsByName[movedName]}/order`,
          { beforePlaceId: idsByName[beforeName] ?? null },
        );
      await Promise.all([movePlace(), movePlace()]);
      expect(listNames((await city.readGuide()).places)).toEqual(expectedNames);
    },
  );
});
