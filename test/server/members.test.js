import { createConnection } from '../support/connections.js';
import { createSwapPair } from '../support/matching.js';
import { createMembers, followMember, getProfile } from '../support/members.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

test("another member's profile and lists have no email address or birth date", async () => {
  const ana = await server.createMember();
  const bea = await server.createMember({ birthDate: '1984-11-23' });
  await followMember(bea, ana);
  for (const path of [
    `/v1/members/${bea.id}`,
    `/v1/members/${ana.id}/followers`,
  ]) {
    const responseText = JSON.stringify((await ana.get(path)).body);
    expect(responseText).toContain(bea.id);
    expect(responseText).not.toMatch(/@|1984-11-23/);
  }
});

test('a profile has the match and the connection of the pair', async () => {
  const [ana, bea] = await createSwapPair(server);
  const connectionId = await createConnection(server, ana, bea, 'pending');
  expect(await getProfile(ana, bea)).toMatchObject({
    match: { kind: 'swap' },
    connection: { id: connectionId, state: 'pending', isRequester: true },
  });
});

describe('the trip count', () => {
  let ana;
  let bea;

  beforeAll(async () => {
    [ana, bea] = await createMembers(server, 2);
    await server.db.query(
      `INSERT INTO trips (user_id, city_id, start_date, end_date, purpose, visibility)
       SELECT $1, $2, current_date + day_offset, current_date + day_offset, 'leisure', visibility
       FROM (VALUES (-30, 'public'), (-20, 'private'), (-10, 'connections'), (10, 'public'))
         trip (day_offset, visibility)`,
      [ana.id, await server.findCityId('Rome')],
    );
  });

  test('covers all of her own trips', async () => {
    expect((await getProfile(ana, ana)).tripCount).toBe(4);
  });

  test('covers only past public trips for a stranger', async () => {
    expect((await getProfile(bea, ana)).tripCount).toBe(1);
  });
});
