import { PAGE_SIZE } from '../../common/limits.js';
import { MAX_STAY_INTEREST_COUNT } from '../../common/schemas/stays.js';
import {
  announceStays,
  createOwner,
  listStayInterests,
  registerStayInterest,
} from '../support/stays.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let member;

beforeEach(async () => {
  await server.db.query('DELETE FROM stay_interests');
  member = await server.createMember();
});

const registerInterest = overrides =>
  registerStayInterest(server, member, overrides);

const listCityIds = async cityCount => {
  const { rows } = await server.db.query(
    'SELECT id FROM cities ORDER BY population DESC LIMIT $1',
    [cityCount],
  );
  return rows.map(row => row.id);
};

const registerInCities = cityIds =>
  Promise.all(cityIds.map(cityId => registerInterest({ cityId })));

describe('an interest', () => {
  test('is listed after registration', async () => {
    await registerInterest({
      city: 'Rome',
      propertyType: 'house',
      contactPreference: 'push',
    });
    expect(await listStayInterests(member)).toMatchObject([
      {
        city: { name: 'Rome' },
        propertyType: 'house',
        contactPreference: 'push',
        openedAt: null,
      },
    ]);
  });

  test('is not listed for another member', async () => {
    await createOwner(server);
    expect(await listStayInterests(member)).toEqual([]);
  });

  test('is stored once for five simultaneous requests', async () => {
    await Promise.all(Array.from({ length: 5 }, () => registerInterest()));
    expect(await listStayInterests(member)).toHaveLength(1);
  });

  test('sets the contact preference of her interests in that city only', async () => {
    await registerInterest({ city: 'Rome' });
    await registerInterest();
    await registerInterest({
      propertyType: 'house',
      contactPreference: 'push',
    });
    const preferences = (await listStayInterests(member)).map(
      ({ city, contactPreference }) => `${city.name} ${contactPreference}`,
    );
    expect(preferences.toSorted()).toEqual([
      'Lisbon push',
      'Lisbon push',
      'Rome email',
    ]);
  });

  test.each([
    ['propertyType', 'castle'],
    ['propertyType', null],
    ['contactPreference', 'sms'],
    ['cityId', '00000000-0000-4000-8000-000000000000'],
  ])('with %s %j is refused at that field', async (field, value) => {
    const { body } = await registerInterest({ [field]: value });
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  test('can be withdrawn', async () => {
    const [{ id }] = (await registerInterest()).body.stayInterests;
    await member.delete(`/v1/stay-interests/${id}`);
    expect(await listStayInterests(member)).toEqual([]);
  });

  test('cannot be withdrawn by another member', async () => {
    const [{ id }] = (await registerInterest()).body.stayInterests;
    const otherMember = await server.createMember();
    await otherMember.delete(`/v1/stay-interests/${id}`);
    expect(await listStayInterests(member)).toHaveLength(1);
  });

  test('is deleted with her profile', async () => {
    await registerInterest();
    await announceStays(server);
    await server.db.query('DELETE FROM profiles WHERE user_id = $1', [
      member.id,
    ]);
    expect((await server.db.query('SELECT FROM stay_interests')).rowCount).toBe(
      0,
    );
  });

  test('is deleted with its city', async () => {
    await registerInterest({ city: 'Zermatt' });
    await announceStays(server, 'Zermatt');
    await server.db.query("DELETE FROM cities WHERE name = 'Zermatt'");
    expect(await listStayInterests(member)).toEqual([]);
  });
});

describe('the limit on interests', () => {
  test('holds under simultaneous requests', async () => {
    const responses = await registerInCities(
      await listCityIds(MAX_STAY_INTEREST_COUNT + 2),
    );
    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(['stayInterestLimit', 'stayInterestLimit']);
    expect(await listStayInterests(member)).toHaveLength(
      MAX_STAY_INTEREST_COUNT,
    );
  });

  test('does not refuse a repeated request', async () => {
    const cityIds = await listCityIds(MAX_STAY_INTEREST_COUNT);
    await registerInCities(cityIds);
    expect((await registerInterest({ cityId: cityIds[0] })).status).toBe(200);
  });
});

describe('interest by city', () => {
  const readPage = async (cursor = '') => {
    const editor = await server.createMember({ role: 'editor' });
    return (await editor.get(`/v1/editor/stays?cursor=${cursor}`)).body;
  };

  test('counts owners and properties, most owners first', async () => {
    await createOwner(server);
    await createOwner(server, { city: 'Rome' });
    await registerInterest({ city: 'Rome' });
    await registerInterest({ city: 'Rome', propertyType: 'house' });
    expect((await readPage()).items).toMatchObject([
      {
        city: { name: 'Rome' },
        ownerCount: 2,
        propertyCounts: { room: 2, apartment: 0, house: 1 },
      },
      { city: { name: 'Lisbon' }, ownerCount: 1 },
    ]);
  });

  test('counts an owner who registered after the announcement as waiting', async () => {
    await createOwner(server);
    await announceStays(server);
    await createOwner(server);
    expect((await readPage()).items).toMatchObject([
      { ownerCount: 2, waitingCount: 1 },
    ]);
  });

  test('identifies no owner', async () => {
    await registerInterest();
    expect(JSON.stringify(await readPage())).not.toMatch(
      new RegExp(`${member.id}|${member.email}`),
    );
  });

  test('has pages that neither repeat nor skip cities with equal counts', async () => {
    const cityIds = await listCityIds(PAGE_SIZE + 2);
    await Promise.all(cityIds.map(cityId => createOwner(server, { cityId })));
    const { items, nextCursor } = await readPage();
    items.push(...(await readPage(nextCursor)).items);
    expect(items.map(({ id }) => id).toSorted()).toEqual(cityIds.toSorted());
  });
});
