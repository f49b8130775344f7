import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../common/dates.js';
import { MAX_REQUESTS_PER_DAY } from '../../common/schemas/connections.js';
import {
  getBadges,
  getStoredState,
  listPushes,
  listRequests,
  requestSwap,
} from '../support/connections.js';
import { addTrip, createSwapPair } from '../support/matching.js';
import { waitForJobs } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let ana;
let bora;

beforeEach(async () => {
  [ana, bora] = await createSwapPair(server);
});

/** Sends Ana's request to Bo-ra. Returns `{ id, path }`. */
const createRequest = async () => {
  const { id } = (await requestSwap(ana, bora)).body.connection;
  return { id, path: `/v1/connections/${id}` };
};

const countRows = async (table, column) =>
  (await server.db.query(`SELECT FROM ${table} WHERE ${column} = $1`, [ana.id]))
    .rowCount;

const blockAndUnblock = async (blocker, member) => {
  await blocker.put(`/v1/blocks/${member.id}`);
  await blocker.delete(`/v1/blocks/${member.id}`);
};

describe('a request', () => {
  test('reaches the addressee with the requester and the match', async () => {
    await createRequest();
    expect(await listRequests(bora, 'received')).toMatchObject([
      {
        state: 'pending',
        isRequester: false,
        member: { id: ana.id },
        match: { kind: 'swap', score: 100, memberCity: { name: 'Lisbon' } },
      },
    ]);
  });

  test('is listed as sent for the requester only', async () => {
    const { id } = await createRequest();
    expect(await listRequests(ana, 'sent')).toMatchObject([{ id }]);
    expect(await listRequests(bora, 'sent')).toEqual([]);
  });

  test('sent five times leaves one row, one push and one unit of the limit', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => requestSwap(ana, bora)),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(await countRows('connections', 'requester_id')).toBe(1);
    expect(await countRows('daily_actions', 'user_id')).toBe(1);
    expect(await listPushes(server, bora)).toMatchObject([
      { type: 'request', subjectId: responses[0].body.connection.id },
    ]);
  });

  test('needs a match of its own kind', async () => {
    const { status, body } = await ana.post('/v1/connections', {
      memberId: bora.id,
      kind: 'sameDestination',
    });
    expect([status, body.error.code]).toEqual([409, 'noMatch']);
  });

  test('stops showing the dates of a trip that became private', async () => {
    await addTrip(server, ana);
    await addTrip(server, bora);
    await ana.post('/v1/connections', {
      memberId: bora.id,
      kind: 'sameDestination',
    });
    await server.db.query(
      "UPDATE trips SET visibility = 'private' WHERE user_id = $1",
      [ana.id],
    );
    expect(await listRequests(bora, 'received')).toMatchObject([
      { match: null },
    ]);
  });

  test('to herself is invalid', async () => {
    expect((await requestSwap(ana, ana)).status).toBe(400);
  });

  test('to a member who blocks her gets the same reply as an unknown id', async () => {
    await bora.put(`/v1/blocks/${ana.id}`);
    const { status, body } = await requestSwap(ana, bora);
    expect(status).toBe(404);
    expect(body).toEqual((await requestSwap(ana, { id: randomUUID() })).body);
  });

  test('after an unblock starts a new connection and leaves the old one blocked', async () => {
    const first = await createRequest();
    await bora.put(`${first.path}/acceptance`);
    await blockAndUnblock(bora, ana);
    const second = await createRequest();
    expect(await getStoredState(server, first.id)).toBe('blocked');
    expect(await getStoredState(server, second.id)).toBe('pending');
  });

  test.each([
    ['GET', ''],
    ['PUT', '/acceptance'],
    ['PUT', '/decline'],
    ['DELETE', '/request'],
  ])('is not found for a third member: %s %s', async (method, suffix) => {
    const { path } = await createRequest();
    const outsider = await server.createMember();
    expect((await outsider.sendRequest(method, path + suffix)).status).toBe(
      404,
    );
  });
});

describe('an acceptance', () => {
  test('opens the gate', async () => {
    const { path } = await createRequest();
    expect(
      (await bora.put(`${path}/acceptance`)).body.connection,
    ).toMatchObject({
      state: 'selfiePending',
      gate: { stage: 'capture' },
    });
  });

  test('pushes once when repeated', async () => {
    const { path } = await createRequest();
    await Promise.all([1, 2, 3].map(() => bora.put(`${path}/acceptance`)));
    expect(await listPushes(server, ana)).toMatchObject([
      { type: 'acceptance' },
    ]);
  });

  test('by the requester is refused', async () => {
    const { id, path } = await createRequest();
    expect((await ana.put(`${path}/acceptance`)).status).toBe(409);
    expect(await getStoredState(server, id)).toBe('pending');
  });
});

describe('a withdrawn request', () => {
  let path;
  beforeEach(async () => {
    ({ path } = await createRequest());
    await ana.delete(`${path}/request`);
  });

  test('leaves both lists', async () => {
    expect(await listRequests(ana, 'sent')).toEqual([]);
    expect(await listRequests(bora, 'received')).toEqual([]);
  });

  test('cannot be accepted', async () => {
    expect((await bora.put(`${path}/acceptance`)).status).toBe(404);
  });

  test('is not accepted by a request in the other direction', async () => {
    expect((await requestSwap(bora, ana)).body.connection).toMatchObject({
      state: 'pending',
      isRequester: true,
    });
  });

  test.each([
    ['within a day', 0, 1],
    ['a day later', DAY_MS, 2],
  ])(
    'resent %s (%i ms) makes %i pushes in total',
    async (_name, delayMs, expectedCount) => {
      server.clock.setTime(Date.now() + delayMs);
      await createRequest();
      expect(await listPushes(server, bora)).toHaveLength(expectedCount);
    },
  );

  test('can be sent again', async () => {
    await createRequest();
    expect(await listRequests(bora, 'received')).toHaveLength(1);
  });
});

describe('a decline', () => {
  let path;
  let sentRequests;
  beforeEach(async () => {
    ({ path } = await createRequest());
    sentRequests = await listRequests(ana, 'sent');
    await waitForJobs(server.db);
    await bora.put(`${path}/decline`);
  });

  test('changes nothing that the requester can read', async () => {
    expect(await listRequests(ana, 'sent')).toEqual(sentRequests);
    expect((await ana.get(path)).body.connection).toEqual(sentRequests[0]);
  });

  test('sends no push', async () => {
    expect(await listPushes(server, ana)).toEqual([]);
  });

  test.each([
    ['a repeat', async () => {}],
    ['a withdrawal', () => ana.delete(`${path}/request`)],
    ['a block and an unblock', () => blockAndUnblock(ana, bora)],
  ])(
    'keeps a new request from the addressee after %s',
    async (_name, prepare) => {
      await prepare();
      expect((await requestSwap(ana, bora)).body.connection.state).toBe(
        'pending',
      );
      expect(await listRequests(bora, 'received')).toEqual([]);
      expect((await getBadges(bora)).totalCount).toBe(0);
      expect(await listPushes(server, bora)).toHaveLength(1);
    },
  );

  test('lets the member who declined start again', async () => {
    await requestSwap(bora, ana);
    expect(await listRequests(ana, 'received')).toMatchObject([
      { member: { id: bora.id } },
    ]);
  });
});

describe('simultaneous calls', () => {
  test('crossed requests accept each other', async () => {
    const [first, second] = await Promise.all([
      requestSwap(ana, bora),
      requestSwap(bora, ana),
    ]);
    const { id } = first.body.connection;
    expect(second.body.connection.id).toBe(id);
    expect(await getStoredState(server, id)).toBe('selfiePending');
  });

  test.each([
    ['a withdrawal', path => ana.delete(`${path}/request`)],
    ['a decline', path => bora.put(`${path}/decline`)],
  ])(
    'of an acceptance and %s, exactly one succeeds',
    async (_name, sendOtherCall) => {
      const { path } = await createRequest();
      const responses = await Promise.all([
        bora.put(`${path}/acceptance`),
        sendOtherCall(path),
      ]);
      expect(responses.filter(({ status }) => status < 300)).toHaveLength(1);
    },
  );

  test('a block wins over an acceptance', async () => {
    const { id, path } = await createRequest();
    await Promise.all([
      bora.put(`${path}/acceptance`),
      ana.put(`/v1/blocks/${bora.id}`),
    ]);
    expect(await getStoredState(server, id)).toBe('blocked');
  });

  test('no request survives a block', async () => {
    await Promise.all([
      requestSwap(ana, bora),
      bora.put(`/v1/blocks/${ana.id}`),
    ]);
    await bora.delete(`/v1/blocks/${ana.id}`);
    expect(await listRequests(bora, 'received')).toEqual([]);
  });
});

describe('the daily limit', () => {
  const EXCESS_COUNT = 5;
  let startTime;
  let responses;

  beforeEach(async () => {
    startTime = Date.now();
    server.clock.setTime(startTime);
    const pairs = await Promise.all(
      Array.from({ length: MAX_REQUESTS_PER_DAY + EXCESS_COUNT }, () =>
        createSwapPair(server),
      ),
    );
    responses = await Promise.all(
      pairs.map(([, addressee]) => requestSwap(ana, addressee)),
    );
  });

  test('admits 20 of 25 simultaneous requests', async () => {
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(
      EXCESS_COUNT,
    );
    expect(await countRows('connections', 'requester_id')).toBe(20);
  });

  test('says when she can go on', async () => {
    expect((await requestSwap(ana, bora)).body.error).toMatchObject({
      code: 'requestLimit',
      retryAt: new Date(startTime + DAY_MS).toISOString(),
    });
  });

  test('still counts a withdrawn request', async () => {
    const [{ id }] = await listRequests(ana, 'sent');
    await ana.delete(`/v1/connections/${id}/request`);
    expect((await requestSwap(ana, bora)).status).toBe(429);
  });

  test('ends exactly 24 hours later', async () => {
    server.clock.setTime(startTime + DAY_MS - 1);
    expect((await requestSwap(ana, bora)).status).toBe(429);
    server.clock.setTime(startTime + DAY_MS);
    expect((await requestSwap(ana, bora)).status).toBe(200);
  });

  test('does not apply to a crossed request', async () => {
    await requestSwap(bora, ana);
    expect((await requestSwap(ana, bora)).body.connection.state).toBe(
      'selfiePending',
    );
  });
});
