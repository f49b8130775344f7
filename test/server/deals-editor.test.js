import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '../../common/limits.js';
import { buildDealBody, createDeal } from '../support/deals.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let editor;
let member;

beforeEach(async () => {
  server.clock.setTime('2027-06-01T16:00Z');
  await server.db.query('DELETE FROM deals');
  editor = await server.createMember({ role: 'editor' });
  member = await server.createMember();
});

const saveDeal = async (overrides, dealId = randomUUID()) =>
  editor.put(
    `/v1/editor/deals/${dealId}`,
    await buildDealBody(server, overrides),
  );
const readPage = async (query = {}) =>
  (await editor.get(`/v1/editor/deals?${new URLSearchParams(query)}`)).body;
const listMemberDeals = async () => (await member.get('/v1/deals')).body.deals;

test('members see a created deal', async () => {
  await saveDeal({ title: 'Tile workshop' });
  expect(await listMemberDeals()).toMatchObject([{ title: 'Tile workshop' }]);
});

test('a save returns the deal as the list has it', async () => {
  const { body } = await saveDeal();
  expect((await readPage()).items).toEqual([body.deal]);
});

test('five simultaneous creations with one id store one deal', async () => {
  const dealId = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => saveDeal({}, dealId)));
  expect((await readPage()).items).toHaveLength(1);
});

test('an edited code reaches a member who revealed the old one', async () => {
  const dealId = await createDeal(server);
  await member.put(`/v1/redemptions/${dealId}`);
  await saveDeal({ code: 'SAIL25' }, dealId);
  expect((await member.get('/v1/redemptions')).body.redemptions).toMatchObject([
    { code: 'SAIL25' },
  ]);
});

test.each(['code', 'url'])('a blank %s is stored as null', async field => {
  await saveDeal({ [field]: ' ' });
  expect((await readPage()).items).toMatchObject([{ [field]: null }]);
});

test.each([
  [{ url: 'http://example.com' }, 'url', 'dealUrl'],
  [{ url: 'tel:112' }, 'url', 'dealUrl'],
  [{ url: 'https://' }, 'url', 'dealUrl'],
  [{ url: 'https://example.com@example.org' }, 'url', 'dealUrl'],
  [{ url: 'https://example.com/a b' }, 'url', 'dealUrl'],
  [{ code: '', url: '' }, 'code', 'dealCodeOrUrl'],
  [{ title: ' ' }, 'title', 'required'],
  [{ discountText: 'x'.repeat(25) }, 'discountText', 'tooLong'],
  [{ validUntil: '2028-02-31' }, 'validUntil', 'date'],
  [{ validUntil: '9999-12-31' }, 'validUntil', 'date'],
  [{ city: 'Seoul', validUntil: '2027-06-01' }, 'validUntil', 'dealDateInPast'],
  [{ cityId: '00000000-0000-4000-8000-000000000000' }, 'cityId', 'city'],
])('%j is refused at %s', async (overrides, field, code) => {
  const { body } = await saveDeal(overrides);
  expect(body.error.fields).toMatchObject({ [field]: { code } });
});

test('an expired deal can be edited without a new date', async () => {
  const validUntil = '2027-05-01';
  const dealId = await createDeal(server, { validUntil });
  await saveDeal({ validUntil, title: 'Renamed' }, dealId);
  expect((await readPage()).items).toMatchObject([{ title: 'Renamed' }]);
});

test.each([
  [false, 0],
  [true, 1],
])(
  'after setting active to %s, members see %i deals',
  async (active, expectedCount) => {
    const dealId = await createDeal(server, { active: !active });
    await editor.put(`/v1/editor/deals/${dealId}/active`, { active });
    expect(await listMemberDeals()).toHaveLength(expectedCount);
  },
);

test('an unknown deal cannot be activated', async () => {
  const path = `/v1/editor/deals/${randomUUID()}/active`;
  expect((await editor.put(path, { active: true })).status).toBe(404);
});

test('a redeemed deal can be deleted', async () => {
  const dealId = await createDeal(server);
  await member.put(`/v1/redemptions/${dealId}`);
  await editor.delete(`/v1/editor/deals/${dealId}`);
  expect((await readPage()).items).toEqual([]);
});

test('the redemption count counts each member once', async () => {
  const dealId = await createDeal(server);
  for (const client of [member, member, editor])
    await client.put(`/v1/redemptions/${dealId}`);
  expect((await readPage()).items).toMatchObject([{ redemptionCount: 2 }]);
});

test.each(['FORUM', 'laurel', 'walk10', 'rome'])(
  'a search for %s finds one deal',
  async q => {
    await createDeal(server);
    const id = await createDeal(server, {
      city: 'Rome',
      title: 'Forum at dawn',
      provider: 'Laurel Tours',
      code: 'WALK10',
    });
    expect((await readPage({ q })).items).toMatchObject([{ id }]);
  },
);

test('pages neither repeat nor skip deals created at one instant', async () => {
  const dealIds = await Promise.all(
    Array.from({ length: PAGE_SIZE + 3 }, () => createDeal(server)),
  );
  const firstPage = await readPage();
  const secondPage = await readPage({ cursor: firstPage.nextCursor });
  const listedIds = [...firstPage.items, ...secondPage.items].map(
    ({ id }) => id,
  );
  expect(listedIds.toSorted()).toEqual(dealIds.toSorted());
});

test.each([
  ['GET', '/v1/editor/deals'],
  ['PUT', '/v1/editor/deals/:id'],
  ['PUT', '/v1/editor/deals/:id/active'],
  ['DELETE', '/v1/editor/deals/:id'],
  ['GET', '/v1/editor/stays'],
  ['PUT', '/v1/editor/stays/:id/announcement'],
])('%s %s refuses a member', async (method, path) => {
  const { body } = await member.sendRequest(
    method,
    path.replace(':id', randomUUID()),
  );
  expect(body.error.code).toBe('editorOnly');
});
