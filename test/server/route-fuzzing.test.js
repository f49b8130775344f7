import fc from 'fast-check';
import { routes } from '../../server/features/index.js';
import { waitForJobs } from '../support/waitUntil.js';
import { hashTables } from './support/hashTables.js';
import {
  createRouteScenario,
  SESSION_ENDING_ROUTES,
} from './support/routeScenario.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let scenario;

beforeEach(async () => {
  scenario = await createRouteScenario(server, { role: 'editor' });
  await waitForJobs(server.db);
});

const ROUTES = routes
  .map(({ method, path, body, query }) => ({
    name: `${method} ${path}`,
    pattern: path,
    bodyFields: Object.keys(body?.fields ?? {}),
    queryFields: Object.keys(query?.fields ?? {}),
  }))
  .filter(route => !SESSION_ENDING_ROUTES.includes(route.name));

// A place in any other section ignores these.
const NEIGHBORHOOD_FIELDS = ['character', 'evening', 'goodFor'];

const embedInText = fragment =>
  fc.tuple(fc.string(), fc.string()).map(parts => parts.join(fragment));

// No field of any route accepts these.
const INVALID_VALUES = {
  NUL: embedInText('\0'),
  'a lone surrogate': embedInText('\ud83d'),
  'a huge string': fc
    .integer({ min: 20_000, max: 200_000 })
    .map(length => 'x'.repeat(length)),
  'deep nesting': fc
    .integer({ min: 10, max: 2000 })
    .map(depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth))),
  'an object': fc.dictionary(
    fc.constantFrom('toString', 'constructor', 'length', '$gt'),
    fc.integer(),
    { minKeys: 1 },
  ),
};

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid(),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(
    null,
    '',
    [],
    [null],
    [{}],
    -1,
    1e308,
    2 ** 31,
    true,
    '0000-00-00',
    '%',
    '\\',
  ),
);

const sendRequest = async ({ method, path, body }) => ({
  request: `${method} ${path} ${JSON.stringify(body)}`.slice(0, 400),
  status: (await scenario.caller.sendRequest(method, path, { body })).status,
});

const sendAll = async requests => {
  const results = [];
  for (const request of requests) results.push(await sendRequest(request));
  return results;
};

/** For each body field of each route, returns valid requests with that field replaced by samples of `values`. */
const buildBodyVariants = (values, sampleCount) =>
  ROUTES.flatMap(({ name, bodyFields }) =>
    bodyFields.map(field => ({ field, request: scenario.buildRequest(name) })),
  ).flatMap(({ field, request }, index) =>
    fc.sample(values, { seed: index, numRuns: sampleCount }).map(value => ({
      ...request,
      body: {
        ...request.body,
        ...(NEIGHBORHOOD_FIELDS.includes(field) && {
          section: 'neighborhood',
          category: 'historic',
        }),
        [field]: value,
      },
    })),
  );

const findServerErrors = results =>
  results.filter(({ status }) => status >= 500);

test.each(Object.entries(INVALID_VALUES))(
  '%s in any body field is refused and changes nothing',
  async (_description, values) => {
    const hashes = await hashTables(server.db);
    const results = await sendAll(buildBodyVariants(values, 2));
    expect(
      results.filter(({ status }) => ![400, 413].includes(status)),
    ).toEqual([]);
    expect(await hashTables(server.db)).toEqual(hashes);
  },
);

test('random values in any body field cause no server error', async () => {
  expect(
    findServerErrors(await sendAll(buildBodyVariants(anyValue, 15))),
  ).toEqual([]);
});

test('random whole bodies are refused', async () => {
  const bodies = fc.sample(fc.jsonValue(), { seed: 1, numRuns: 20 });
  const requests = ROUTES.filter(route => route.bodyFields.length > 0).flatMap(
    ({ name }) =>
      bodies.map(body => ({ ...scenario.buildRequest(name), body })),
  );
  expect(
    (await sendAll(requests)).filter(({ status }) => status !== 400),
  ).toEqual([]);
});

test('random query strings and cursors cause no server error', async () => {
  const cursor = fc
    .record({ time: anyValue, id: fc.uuid(), score: anyValue })
    .map(keys => Buffer.from(JSON.stringify(keys)).toString('base64url'));
  const texts = [
    '%00',
    '%ED%A0%BD',
    '%',
    '9'.repeat(40),
    'x'.repeat(5000),
    ...fc.sample(
      fc.oneof(fc.string({ unit: 'grapheme' }).map(encodeURIComponent), cursor),
      { seed: 1, numRuns: 16 },
    ),
  ];
  const requests = ROUTES.flatMap(({ name, queryFields }) => {
    const { method, path } = scenario.buildRequest(name);
    return queryFields.flatMap(field =>
      [...texts, `a&${field}=b`].map(text => ({
        method,
        path: `${path}?${field}=${text}`,
      })),
    );
  });
  expect(findServerErrors(await sendAll(requests))).toEqual([]);
});

test('malformed and unknown ids cause no server error', async () => {
  const ids = [
    '%00',
    '%ED%A0%BD',
    '-1',
    "'",
    'x'.repeat(5000),
    scenario.caller.id,
    ...fc.sample(fc.uuid(), { seed: 1, numRuns: 2 }),
  ];
  const requests = ROUTES.filter(route => route.pattern.includes(':')).flatMap(
    ({ name, pattern }) =>
      ids.map(id => ({
        ...scenario.buildRequest(name),
        path: pattern.replace(/:\w+/g, id),
      })),
  );
  expect(findServerErrors(await sendAll(requests))).toEqual([]);
});

test('extra keys in a valid body change no role or status', async () => {
  scenario = await createRouteScenario(server);
  const { users } = await hashTables(server.db);
  const requests = ROUTES.map(({ name }) => scenario.buildRequest(name)).filter(
    request => request.body,
  );
  await sendAll(
    requests.map(request => ({
      ...request,
      body: {
        role: 'editor',
        status: 'suspended',
        userId: scenario.other.id,
        ...request.body,
      },
    })),
  );
  expect((await hashTables(server.db)).users).toBe(users);
});
