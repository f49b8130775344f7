import { randomUUID } from 'node:crypto';
import { createDeal } from '../support/deals.js';
import { addTrip } from '../support/matching.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let member;

beforeEach(async () => {
  server.clock.setTime('2027-06-01T16:00Z');
  await server.db.query('DELETE FROM deals');
  member = await server.createMember({ homeCity: 'Lisbon' });
});

const readCatalog = async () => (await member.get('/v1/deals')).body;
const listDealIds = async () => (await readCatalog()).deals.map(({ id }) => id);
const listCityNames = async () =>
  (await readCatalog()).cities.map(({ name }) => name);
const redeemDeal = dealId => member.put(`/v1/redemptions/${dealId}`);
const listRedemptions = async (client = member) =>
  (await client.get('/v1/redemptions')).body.redemptions;
const countRedemptions = async () =>
  (await server.db.query('SELECT FROM redemptions')).rowCount;

describe('the list', () => {
  test('has the offer and its expiry instant, without the code or link', async () => {
    const id = await createDeal(server, { validUntil: '2027-06-30' });
    expect((await readCatalog()).deals).toEqual([
      {
        id,
        cityId: await server.findCityId('Lisbon'),
        title: 'Sunset sail',
        provider: 'Sample Tours',
        discountText: '20% off',
        validUntil: '2027-06-30',
        expiresAt: '2027-06-30T23:00:00.000Z',
        hasCode: true,
      },
    ]);
  });

  test('has no code or link after a reveal', async () => {
    await redeemDeal(await createDeal(server));
    expect(JSON.stringify(await readCatalog())).not.toMatch(/SAIL20|https/);
  });

  test('at 16:00 UTC on 1 June, has a deal valid until that day in Lisbon but not in Seoul', async () => {
    const validUntil = '2027-06-01';
    await createDeal(server, { city: 'Seoul', validUntil });
    const lisbonDealId = await createDeal(server, { validUntil });
    expect(await listDealIds()).toEqual([lisbonDealId]);
  });

  test('has a deal whose last day has ended in UTC but not in its city', async () => {
    server.clock.setTime('2027-06-02T09:00Z');
    const dealId = await createDeal(server, {
      city: 'Honolulu',
      validUntil: '2027-06-01',
    });
    expect(await listDealIds()).toEqual([dealId]);
  });

  test('omits an inactive deal and its city', async () => {
    await createDeal(server, { active: false });
    expect(await readCatalog()).toEqual({ cities: [], deals: [] });
  });

  test('is refused before onboarding', async () => {
    const newcomer = await server.createMember({ homeCity: null });
    expect((await newcomer.get('/v1/deals')).status).toBe(403);
  });
});

describe('the order of cities', () => {
  const DEFAULT_ORDER = ['Lisbon', 'Berlin', 'Rome', 'Seoul'];

  const insertTrip = ({
    traveler = member,
    city,
    startDate,
    endDate = startDate,
  }) => addTrip(server, traveler, { city, startDate, endDate });

  beforeEach(() =>
    Promise.all(DEFAULT_ORDER.map(city => createDeal(server, { city }))),
  );

  test('is her home city, then by name', async () => {
    expect(await listCityNames()).toEqual(DEFAULT_ORDER);
  });

  test('starts with her coming trips, soonest first', async () => {
    await insertTrip({ city: 'Rome', startDate: '2027-08-01' });
    await insertTrip({ city: 'Seoul', startDate: '2027-07-01' });
    expect(await listCityNames()).toEqual([
      'Seoul',
      'Rome',
      'Lisbon',
      'Berlin',
    ]);
  });

  test('applies to the deals', async () => {
    await insertTrip({ city: 'Rome', startDate: '2027-08-01' });
    const { cities, deals } = await readCatalog();
    expect(deals.map(deal => deal.cityId)).toEqual(cities.map(city => city.id));
  });

  test('ignores a trip that has ended in its city', async () => {
    await insertTrip({
      city: 'Seoul',
      startDate: '2027-05-28',
      endDate: '2027-06-01',
    });
    expect(await listCityNames()).toEqual(DEFAULT_ORDER);
  });

  test('ignores the trips of other members', async () => {
    const traveler = await server.createMember();
    await insertTrip({ traveler, city: 'Seoul', startDate: '2027-07-01' });
    expect(await listCityNames()).toEqual(DEFAULT_ORDER);
  });
});

describe('a reveal', () => {
  test('returns the code and link', async () => {
    const dealId = await createDeal(server);
    expect((await redeemDeal(dealId)).body.redemption).toMatchObject({
      dealId,
      code: 'SAIL20',
      url: 'https://example.com/sail',
    });
  });

  test('is recorded once for five simultaneous requests', async () => {
    const dealId = await createDeal(server);
    const responses = await Promise.all(Array(5).fill(dealId).map(redeemDeal));
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(await countRedemptions()).toBe(1);
  });

  test.each([
    ['expired', { city: 'Seoul', validUntil: '2027-06-01' }],
    ['inactive', { active: false }],
  ])('of an %s deal is refused and not recorded', async (_state, overrides) => {
    const dealId = await createDeal(server, overrides);
    expect((await redeemDeal(dealId)).status).toBe(404);
    expect(await countRedemptions()).toBe(0);
  });

  test('of an unknown deal is refused', async () => {
    expect((await redeemDeal(randomUUID())).status).toBe(404);
  });
});

describe('a redemption', () => {
  let dealId;

  beforeEach(async () => {
    dealId = await createDeal(server, { validUntil: '2027-06-01' });
    await createDeal(server, { code: 'UNREVEALED' });
    await redeemDeal(dealId);
  });

  test('is listed in her other session', async () => {
    const otherSession = await server.signInAs(member.email);
    expect(await listRedemptions(otherSession)).toMatchObject([
      { dealId, code: 'SAIL20' },
    ]);
  });

  test('is not listed for another member', async () => {
    expect(await listRedemptions(await server.createMember())).toEqual([]);
  });

  test('is not listed from midnight in the city', async () => {
    server.clock.setTime('2027-06-01T23:00Z');
    expect(await listRedemptions()).toEqual([]);
  });

  test('is not listed while its deal is inactive', async () => {
    await server.db.query('UPDATE deals SET active = false');
    expect(await listRedemptions()).toEqual([]);
  });

  test('is deleted with her profile', async () => {
    await server.db.query('DELETE FROM profiles WHERE user_id = $1', [
      member.id,
    ]);
    expect(await countRedemptions()).toBe(0);
  });
});

test('deleting a city deletes its redeemed deals', async () => {
  await redeemDeal(await createDeal(server, { city: 'Zermatt' }));
  await server.db.query("DELETE FROM cities WHERE name = 'Zermatt'");
  expect((await server.db.query('SELECT FROM deals')).rowCount).toBe(0);
});
