import { randomUUID } from 'node:crypto';
import { routes as cityRoutes } from '../../server/features/editor-cities/routes.js';
import { routes as placeRoutes } from '../../server/features/editor-places/routes.js';
import {
  buildCityDetails,
  buildNode,
  createEditedCity,
  importElements,
} from '../support/editor.js';
import { uploadImage } from '../support/images.js';
import { addTrip } from '../support/matching.js';
import { publishPostcard } from '../support/postcards.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const POLICE = { kind: 'police', label: 'Police', number: '133' };

const listCityIds = async (client, path) =>
  (await client.get(path)).body.cities.map(city => city.id);

const searchCityIds = (client, query) =>
  listCityIds(client, `/v1/cities?q=${encodeURIComponent(query)}`);

test.each([...cityRoutes, ...placeRoutes])(
  '$method $path refuses a member',
  async ({ method, path }) => {
    const member = await server.createMember();
    const { body } = await member.sendRequest(
      method,
      path.replace(/:\w+/g, randomUUID()),
    );
    expect(body.error.code).toBe('editorOnly');
  },
);

describe('creating and editing', () => {
  test('a city from the world list is listed once its guide is started', async () => {
    const editor = await server.createMember({ role: 'editor' });
    const cityId = await server.findCityId('Porto');
    expect(await listCityIds(editor, '/v1/editor/cities')).not.toContain(
      cityId,
    );
    await editor.put(`/v1/editor/cities/${cityId}/guide`);
    expect(await listCityIds(editor, '/v1/editor/cities')).toContain(cityId);
  });

  test.each(['vik', 'Vik, Iceland', 'VIK I MYRDAL'])(
    'a city created by hand is found by %j',
    async query => {
      const { editor, cityId, cityPath } = await createEditedCity(server, {
        name: 'Vík',
        localName: 'Vík í Mýrdal',
        countryCode: 'IS',
        timeZone: 'Atlantic/Reykjavik',
        position: '63,4186 -19,0060',
      });
      const foundIds = await searchCityIds(editor, query);
      await editor.delete(cityPath);
      expect(foundIds).toContain(cityId);
    },
  );

  test('a town far from every listed city of its country is accepted', async () => {
    const { city } = await createEditedCity(server, {
      countryCode: 'AU',
      timeZone: 'Australia/Lord_Howe',
      position: '-31.55, 159.08',
    });
    expect(city).toMatchObject({ country: 'Australia', lat: -31.55 });
  });

  test('a repeated create request succeeds', async () => {
    const { editor, city, cityPath } = await createEditedCity(server);
    const { body } = await editor.put(
      cityPath,
      buildCityDetails({ name: city.name }),
    );
    expect(body.city).toEqual(city);
  });

  test('a renamed city of the world list keeps its earlier names', async () => {
    const editor = await server.createMember({ role: 'editor' });
    const cityId = await server.findCityId('Munich');
    await editor.put(
      `/v1/editor/cities/${cityId}`,
      buildCityDetails({ name: 'Isar City' }),
    );
    for (const query of ['isar city', 'munich', 'münchen'])
      expect(await searchCityIds(editor, query)).toContain(cityId);
  });

  test.each([
    [{ name: 'Wien' }, 'cityExists'],
    [{ name: '!!' }, 'cityNameTooShort'],
    [{ countryCode: 'ZZ' }, 'country'],
    [{ timeZone: 'Europe/Atlantis' }, 'timeZone'],
    [{ timeZone: '+01:00' }, 'timeZone'],
    [{ position: '48,2' }, 'positionIncomplete'],
    [{ position: '16.37, 48.21' }, 'positionSwapped'],
    [{ position: '48.21, -16.37' }, 'positionSign'],
  ])('%j is refused with %s', async (details, code) => {
    const editor = await server.createMember({ role: 'editor' });
    const { body } = await editor.put(
      `/v1/editor/cities/${randomUUID()}`,
      buildCityDetails(details),
    );
    expect(body.error.fields[Object.keys(details)[0]].code).toBe(code);
  });

  test('the introduction and cover appear in the guide', async () => {
    const { editor, cityPath, readGuide } = await createEditedCity(server);
    const cover = await uploadImage(editor, 'cover');
    await editor.put(`${cityPath}/introduction`, {
      introduction: 'A ring of cafés.',
      coverId: cover.id,
    });
    expect(await readGuide()).toMatchObject({
      city: { introduction: 'A ring of cafés.', coverUrl: cover.imageUrl },
      coverImage: expect.stringMatching(/^data:image/),
    });
  });

  test("another city's cover is refused", async () => {
    const [first, second] = [
      await createEditedCity(server),
      await createEditedCity(server),
    ];
    const values = {
      introduction: '',
      coverId: (await uploadImage(first.editor, 'cover')).id,
    };
    await first.editor.put(`${first.cityPath}/introduction`, values);
    const { body } = await second.editor.put(
      `${second.cityPath}/introduction`,
      values,
    );
    expect(body.error.fields).toEqual({ coverId: { code: 'image' } });
  });

  test("a member's photo is refused as a cover", async () => {
    const { editor, cityPath } = await createEditedCity(server);
    const photo = await uploadImage(await server.createMember(), 'profile');
    const { body } = await editor.put(`${cityPath}/introduction`, {
      introduction: '',
      coverId: photo.id,
    });
    expect(body.error.fields).toEqual({ coverId: { code: 'image' } });
  });
});

describe('Essentials', () => {
  const createEssentialsWriter = async () => {
    const { editor, city, cityPath, readGuide } =
      await createEditedCity(server);
    return {
      putEssentials: changes =>
        editor.put(`${cityPath}/essentials`, {
          ...city.essentials,
          ...changes,
        }),
      readPhones: async () => (await readGuide()).essentials.phones,
    };
  };

  test('a repeated save stores one number', async () => {
    const { putEssentials, readPhones } = await createEssentialsWriter();
    await putEssentials({ phones: [POLICE] });
    expect((await putEssentials({ phones: [POLICE] })).status).toBe(200);
    expect(await readPhones()).toEqual([{ ...POLICE, note: '', sources: [] }]);
  });

  test('a save from an outdated revision overwrites nothing', async () => {
    const { putEssentials, readPhones } = await createEssentialsWriter();
    await putEssentials({ phones: [POLICE] });
    const { body } = await putEssentials({ driverPhrase: 'Bitte hierhin' });
    expect(body.error.code).toBe('essentialsChanged');
    expect(await readPhones()).toMatchObject([POLICE]);
  });

  test('a number that cannot be dialed is refused', async () => {
    const { putEssentials } = await createEssentialsWriter();
    const { body } = await putEssentials({
      phones: [{ ...POLICE, number: '133 or 112' }],
    });
    expect(body.error.fields).toEqual({
      'phones[0].number': { code: 'phoneNumber' },
    });
  });

  test('every bundled guide saves unchanged', async () => {
    const editor = await server.createMember({ role: 'editor' });
    for (const cityId of await listCityIds(editor, '/v1/guides')) {
      const cityPath = `/v1/editor/cities/${cityId}`;
      const { city } = (await editor.get(cityPath)).body;
      expect(
        (await editor.put(`${cityPath}/essentials`, city.essentials)).body,
      ).toEqual({ city });
    }
  });
});

describe('featuring', () => {
  test('a city without a published place cannot be featured', async () => {
    const { editor, cityPath, createPlace } = await createEditedCity(server);
    await createPlace({ status: 'draft' });
    const { body } = await editor.put(`${cityPath}/featured`, {
      featured: true,
    });
    expect(body.error.code).toBe('guideEmpty');
  });

  test('a member reads a guide only while it is featured', async () => {
    const { editor, cityId, cityPath, createPlace } =
      await createEditedCity(server);
    const member = await server.createMember();
    await createPlace();
    const statuses = [];
    for (const featured of [false, true, false]) {
      await editor.put(`${cityPath}/featured`, { featured });
      statuses.push((await member.get(`/v1/guides/${cityId}`)).status);
    }
    expect(statuses).toEqual([404, 200, 404]);
  });

  test('an unfeatured bundled city stays in the console', async () => {
    const editor = await server.createMember({ role: 'editor' });
    const cityId = await server.findCityId('Berlin');
    await editor.put(`/v1/editor/cities/${cityId}/featured`, {
      featured: false,
    });
    expect(await listCityIds(editor, '/v1/editor/cities')).toContain(cityId);
  });
});

describe('deleting', () => {
  test('a city created by hand is erased, and a repeat succeeds', async () => {
    const { editor, city, cityPath, createPlace } =
      await createEditedCity(server);
    await createPlace();
    await editor.delete(cityPath);
    expect((await editor.delete(cityPath)).status).toBe(204);
    expect(await searchCityIds(editor, city.name)).toEqual([]);
  });

  test('a city of the world list loses its guide and stays searchable', async () => {
    const editor = await server.createMember({ role: 'editor' });
    const { city } = await importElements(server, 'Vienna', [buildNode(1)]);
    await editor.delete(`/v1/editor/cities/${city.id}`);
    expect(
      (await editor.get(`/v1/editor/cities/${city.id}`)).body.city
        .candidateCount,
    ).toBe(0);
    expect(await listCityIds(editor, '/v1/editor/cities')).not.toContain(
      city.id,
    );
    expect(await searchCityIds(editor, 'vienna')).toContain(city.id);
  });

  const CITY_USES = {
    homes: (member, cityId) =>
      member.put('/v1/me/profile', { displayName: 'Ana', homeCityId: cityId }),
    trips: (member, cityId) => addTrip(server, member, { cityId }),
    postcards: (member, cityId) => publishPostcard(server, member, { cityId }),
  };

  test.each(Object.keys(CITY_USES))('a city that %s use is kept', async use => {
    const { editor, cityId, cityPath } = await createEditedCity(server);
    await CITY_USES[use](await server.createMember(), cityId);
    expect((await editor.delete(cityPath)).body.error).toMatchObject({
      code: 'cityInUse',
      uses: [use],
    });
    expect((await editor.get(cityPath)).status).toBe(200);
  });
});
