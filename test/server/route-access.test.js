import { routes } from '../../server/features/index.js';
import { addTrip } from '../support/matching.js';
import { suspendMember } from '../support/members.js';
import {
  createRouteScenario,
  SESSION_ENDING_ROUTES,
} from './support/routeScenario.js';
import { ROUTE_TABLE } from './support/routeTable.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

// Reads come first, so that no write removes what a read could reveal.
const selectRoutes = predicate =>
  ROUTE_TABLE.filter(predicate)
    .map(row => row.route)
    .sort(
      (first, second) => second.startsWith('GET') - first.startsWith('GET'),
    );

/** Sends each route in turn, and returns those whose response satisfies `predicate`. */
const findRoutes = async (routeNames, sendRoute, predicate) => {
  const matchingRoutes = [];
  for (const route of routeNames) {
    const { status, body } = await sendRoute(route);
    if (predicate({ status, text: JSON.stringify(body) }))
      matchingRoutes.push(route);
  }
  return matchingRoutes;
};

const SCENARIO_ENDING_ROUTES = [
  ...SESSION_ENDING_ROUTES,
  'DELETE /v1/blocks/:memberId',
];
const MEMBER_ROUTES = selectRoutes(
  row => row.access !== 'editor' && !SCENARIO_ENDING_ROUTES.includes(row.route),
);
const NOT_FOUND_ROUTES = selectRoutes(row => row.hiddenMember === 'notFound');
const OMITTING_ROUTES = selectRoutes(row => row.hiddenMember === 'omits');

// Earlier scenarios would fill the first page of Discover.
beforeEach(() => server.db.query('DELETE FROM wish_cities; DELETE FROM trips'));

test('the table lists every route with its access level', () => {
  const serverRoutes = routes.map(
    ({ method, path, access }) => `${method} ${path} ${access}`,
  );
  expect(
    ROUTE_TABLE.map(({ route, access }) => `${route} ${access}`).sort(),
  ).toEqual(serverRoutes.sort());
});

// These write only the row that hides her, so the result depends on visible_members alone.
const insertBlock = (blocker, blocked) =>
  server.db.query(
    'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)',
    [blocker.id, blocked.id],
  );
const removeProfile = member =>
  server.db.query('DELETE FROM profiles WHERE user_id = $1', [member.id]);
const deleteAccount = member => member.delete('/v1/me');

test.each([
  [
    'signed out',
    401,
    ['account', 'member', 'editor'],
    member => member.post('/v1/sign-out'),
  ],
  ['deleted', 401, ['account', 'member', 'editor'], deleteAccount],
  [
    'suspended',
    403,
    ['member', 'editor'],
    member => suspendMember(server, member),
  ],
  ['not onboarded', 403, ['member', 'editor'], removeProfile],
  [
    'not an editor',
    403,
    ['editor'],
    member =>
      server.db.query("UPDATE users SET role = 'member' WHERE id = $1", [
        member.id,
      ]),
  ],
])(
  'a caller who is %s gets %i from every route of level %j',
  async (_description, expectedStatus, accessLevels, changeCaller) => {
    const { caller, sendRoute } = await createRouteScenario(server, {
      role: 'editor',
    });
    await changeCaller(caller);
    const routeNames = selectRoutes(row => accessLevels.includes(row.access));
    expect(
      await findRoutes(
        routeNames,
        sendRoute,
        ({ status }) => status !== expectedStatus,
      ),
    ).toEqual([]);
  },
);

test('a caller without a token gets 401 from every route that is not public', async () => {
  const { sendRoute } = await createRouteScenario(server);
  const routeNames = selectRoutes(row => row.access !== 'public');
  expect(
    await findRoutes(
      routeNames,
      route => sendRoute(route, server.anonymous),
      ({ status }) => status !== 401,
    ),
  ).toEqual([]);
});

describe('a visible member', () => {
  test('is found by every notFound route', async () => {
    const { sendRoute } = await createRouteScenario(server);
    expect(
      await findRoutes(
        NOT_FOUND_ROUTES,
        sendRoute,
        ({ status }) => status === 404,
      ),
    ).toEqual([]);
  });

  test.each(OMITTING_ROUTES)('is listed by %s', async route => {
    const { marker, sendRoute } = await createRouteScenario(server, {
      connectionState: route === 'GET /v1/requests' ? 'pending' : 'verified',
    });
    expect(JSON.stringify((await sendRoute(route)).body)).toContain(marker);
  });

  test('has her birth date, address and unshared trips in no response', async () => {
    const { other, sendRoute } = await createRouteScenario(server);
    await server.db.query(
      "UPDATE profiles SET birth_date = '1971-03-23' WHERE user_id = $1",
      [other.id],
    );
    await addTrip(server, other, { city: 'Oslo' });
    await addTrip(server, other, {
      city: 'Quito',
      visibility: 'private',
      startDate: '2020-01-01',
      endDate: '2020-01-02',
    });
    const secrets = ['1971-03-23', other.email, 'Europe/Oslo', 'Ecuador'];
    expect(
      await findRoutes(MEMBER_ROUTES, sendRoute, ({ text }) =>
        secrets.some(secret => text.includes(secret)),
      ),
    ).toEqual([]);
  });
});

describe.each([
  ['blocked by the caller', ({ caller, other }) => insertBlock(caller, other)],
  ['blocking the caller', ({ caller, other }) => insertBlock(other, caller)],
  ['suspended', ({ other }) => suspendMember(server, other)],
  ['deleted', ({ other }) => deleteAccount(other)],
  ['not onboarded', ({ other }) => removeProfile(other)],
])('a member who is %s', (description, hideMember) => {
  test('is not found', async () => {
    const scenario = await createRouteScenario(server);
    await hideMember(scenario);
    expect(
      await findRoutes(
        NOT_FOUND_ROUTES,
        scenario.sendRoute,
        ({ status }) => status !== 404,
      ),
    ).toEqual([]);
  });

  test.each(['pending', 'verified'])(
    'appears in no response, with a %s connection',
    async connectionState => {
      const scenario = await createRouteScenario(server, { connectionState });
      await hideMember(scenario);
      const expectedRoutes =
        description === 'blocked by the caller' ? ['GET /v1/blocks'] : [];
      expect(
        await findRoutes(MEMBER_ROUTES, scenario.sendRoute, ({ text }) =>
          text.includes(scenario.marker),
        ),
      ).toEqual(expectedRoutes);
    },
  );

  test("is left out of the caller's counts", async () => {
    const scenario = await createRouteScenario(server);
    await hideMember(scenario);
    const { caller } = scenario;
    expect((await caller.get(`/v1/members/${caller.id}`)).body).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
    expect((await caller.get('/v1/badges')).body.totalCount).toBe(0);
  });
});
