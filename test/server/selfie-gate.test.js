import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../common/dates.js';
import { eraseExpiredSelfies } from '../../server/features/selfies/jobs.js';
import {
  createConnectedPair,
  createConnection,
  getStoredState,
  listPushes,
  sendSelfie,
} from '../support/connections.js';
import { uploadImage } from '../support/images.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
let ana;
let bea;
let connectionId;
let path;

beforeEach(async () => {
  ({ ana, bea, connectionId, path } = await createConnectedPair(
    server,
    'selfiePending',
  ));
});

/** Returns Ana's image, then Bea's. */
const sendBothSelfies = async () => {
  const responses = await Promise.all(
    [ana, bea].map(member => sendSelfie(member, connectionId)),
  );
  return responses.map(({ image }) => image);
};

const confirmSelfie = member => member.put(`${path}/confirmation`);

const getGate = async member => (await member.get(path)).body.connection.gate;

/** Tries every route that serves a selfie, and returns the distinct status codes. */
const fetchSelfies = async (client, images) => {
  const urls = [`${path}/other-selfie`, ...images.map(image => image.imageUrl)];
  const responses = await Promise.all(urls.map(url => client.get(url)));
  return [...new Set(responses.map(({ status }) => status))];
};

describe('sending a selfie', () => {
  test('moves the sender on, and tells the other member that it is in', async () => {
    await sendSelfie(ana, connectionId);
    expect(await getGate(ana)).toEqual({
      stage: 'awaitingSelfie',
      hasOtherSelfie: false,
    });
    expect(await getGate(bea)).toEqual({
      stage: 'capture',
      hasOtherSelfie: true,
    });
  });

  test('five times succeeds with one push', async () => {
    const { id: imageId } = await uploadImage(ana, 'selfie');
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => ana.put(`${path}/selfie`, { imageId })),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(await listPushes(server, bea)).toMatchObject([
      { type: 'selfie', subjectId: connectionId },
    ]);
  });

  test('takes no replacement', async () => {
    await sendSelfie(ana, connectionId);
    expect((await sendSelfie(ana, connectionId)).body.error.code).toBe(
      'selfieAlreadySent',
    );
  });

  test('to two gates at once succeeds for one only', async () => {
    const otherId = await createConnection(
      server,
      ana,
      await server.createMember(),
      'selfiePending',
    );
    const { id: imageId } = await uploadImage(ana, 'selfie');
    const responses = await Promise.all(
      [connectionId, otherId].map(id =>
        ana.put(`/v1/connections/${id}/selfie`, { imageId }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    ['a profile upload', () => uploadImage(ana, 'profile')],
    ['the other member’s upload', () => uploadImage(bea, 'selfie')],
  ])('refuses %s', async (_name, createUpload) => {
    const { id: imageId } = await createUpload();
    expect(
      (await ana.put(`${path}/selfie`, { imageId })).body.error.fields,
    ).toEqual({ imageId: { code: 'image' } });
  });

  test.each([
    ['pending', 409],
    ['declined', 409],
    ['verified', 409],
    ['blocked', 404],
  ])('in state %s returns %i', async (state, expectedStatus) => {
    const pair = await createConnectedPair(server, state);
    expect((await sendSelfie(pair.ana, pair.connectionId)).status).toBe(
      expectedStatus,
    );
  });
});

describe('a confirmation', () => {
  test('is refused until both selfies are in', async () => {
    await sendSelfie(ana, connectionId);
    expect((await confirmSelfie(ana)).status).toBe(409);
    expect((await confirmSelfie(bea)).status).toBe(409);
  });

  test('repeated by one member does not open the chat', async () => {
    await sendBothSelfies();
    await confirmSelfie(ana);
    await confirmSelfie(ana);
    expect((await getGate(ana)).stage).toBe('awaitingConfirmation');
  });

  test('by one member changes nothing that the other can read', async () => {
    await sendBothSelfies();
    const { body: expected } = await bea.get(path);
    await confirmSelfie(ana);
    expect((await bea.get(path)).body).toEqual(expected);
  });

  test('by both at once opens the chat', async () => {
    await sendBothSelfies();
    await Promise.all([ana, bea].map(confirmSelfie));
    expect(await getStoredState(server, connectionId)).toBe('verified');
  });

  test('that opens the chat pushes to the member who was waiting', async () => {
    await sendBothSelfies();
    await confirmSelfie(ana);
    await confirmSelfie(bea);
    expect(await listPushes(server, ana)).toHaveLength(2);
    expect(await listPushes(server, bea)).toHaveLength(1);
  });

  test('loses to a simultaneous block', async () => {
    await sendBothSelfies();
    await confirmSelfie(ana);
    await Promise.all([confirmSelfie(bea), ana.put(`/v1/blocks/${bea.id}`)]);
    expect(await getStoredState(server, connectionId)).toBe('blocked');
  });
});

describe('fetching a selfie', () => {
  test('gives a participant the other member’s image', async () => {
    await sendSelfie(ana, connectionId);
    const image = await uploadImage(bea, 'selfie', { background: 'blue' });
    await bea.put(`${path}/selfie`, { imageId: image.id });
    const { body: content } = await ana.get(`${image.imageUrl}?size=medium`);
    expect((await ana.get(`${path}/other-selfie`)).body.dataUri).toBe(
      `data:image/webp;base64,${content.toString('base64')}`,
    );
  });

  test('forbids caching', async () => {
    await sendBothSelfies();
    const { status, headers } = await ana.get(`${path}/other-selfie`);
    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  test.each([
    ['a third member', 404, () => server.createMember()],
    ['an editor', 404, () => server.createMember({ role: 'editor' })],
    ['a signed-out caller', 401, () => server.anonymous],
  ])('as %s returns %i', async (_name, expectedStatus, createClient) => {
    const images = await sendBothSelfies();
    expect(await fetchSelfies(await createClient(), images)).toEqual([
      expectedStatus,
    ]);
  });

  test('fails for a participant who uploaded but has not sent her own', async () => {
    const { image } = await sendSelfie(ana, connectionId);
    await uploadImage(bea, 'selfie');
    expect(await fetchSelfies(bea, [image])).toEqual([404]);
  });

  test('fails for both members and the editor after a rejection', async () => {
    const images = await sendBothSelfies();
    await bea.post('/v1/reports', {
      id: randomUUID(),
      memberId: ana.id,
      reason: 'fake',
      connectionId,
      source: 'selfie',
    });
    const editor = await server.createMember({ role: 'editor' });
    for (const client of [ana, bea, editor])
      expect(await fetchSelfies(client, images)).toEqual([404]);
  });

  test('still fails after a block is lifted', async () => {
    const images = await sendBothSelfies();
    await bea.put(`/v1/blocks/${ana.id}`);
    await bea.delete(`/v1/blocks/${ana.id}`);
    expect(await fetchSelfies(ana, images)).toEqual([404]);
  });
});

/** Runs the retention job at `time`, and returns how many of `images` remain. */
const countImagesAt = async (time, images) => {
  server.clock.setTime(time);
  await eraseExpiredSelfies(null, server.context);
  const { rowCount } = await server.db.query(
    'SELECT DISTINCT media_id FROM media_files WHERE media_id = ANY($1)',
    [images.map(image => image.id)],
  );
  return rowCount;
};

describe('retention', () => {
  const RETENTION_MS = 7 * DAY_MS;
  let images;
  let closingTime;

  beforeEach(async () => {
    images = await sendBothSelfies();
    closingTime = Date.now() + 3 * DAY_MS;
    server.clock.setTime(closingTime);
  });

  const countImagesAfter = elapsedMs =>
    countImagesAt(closingTime + elapsedMs, images);

  test.each([
    ['both confirm', () => Promise.all([ana, bea].map(confirmSelfie))],
    ['a block', () => ana.put(`/v1/blocks/${bea.id}`)],
  ])('ends 7 days after %s', async (_name, closeGate) => {
    await closeGate();
    expect(await countImagesAfter(RETENTION_MS - 1)).toBe(2);
    expect(await countImagesAfter(RETENTION_MS)).toBe(0);
  });

  test('of the remaining selfie ends 7 days after the other account is deleted', async () => {
    await bea.delete('/v1/me');
    expect(await countImagesAfter(0)).toBe(1);
    expect(await countImagesAfter(RETENTION_MS)).toBe(0);
  });

  test('is not extended by a later block', async () => {
    await Promise.all([ana, bea].map(confirmSelfie));
    server.clock.setTime(closingTime + DAY_MS);
    await ana.put(`/v1/blocks/${bea.id}`);
    expect(await countImagesAfter(RETENTION_MS)).toBe(0);
  });

  test('does not start while the gate is open', async () => {
    expect(await countImagesAfter(2 * RETENTION_MS)).toBe(2);
  });
});

describe('an idle gate', () => {
  const MAX_IDLE_MS = 30 * DAY_MS;
  let startTime;

  beforeEach(() => {
    startTime = Date.now();
    server.clock.setTime(startTime);
  });

  const resetGate = () => {
    server.clock.setTime(startTime + MAX_IDLE_MS);
    return eraseExpiredSelfies(null, server.context);
  };

  test('loses an unanswered selfie after 30 days', async () => {
    const { image } = await sendSelfie(ana, connectionId);
    expect(await countImagesAt(startTime + MAX_IDLE_MS - 1, [image])).toBe(1);
    expect(await countImagesAt(startTime + MAX_IDLE_MS, [image])).toBe(0);
  });

  test('counts the days from the later selfie', async () => {
    const { image } = await sendSelfie(ana, connectionId);
    server.clock.setTime(startTime + DAY_MS);
    await sendSelfie(bea, connectionId);
    expect(await countImagesAt(startTime + MAX_IDLE_MS, [image])).toBe(1);
  });

  test('returns both members to the camera', async () => {
    await sendBothSelfies();
    await resetGate();
    const expected = { stage: 'capture', hasOtherSelfie: false };
    expect([await getGate(ana), await getGate(bea)]).toEqual([
      expected,
      expected,
    ]);
  });

  test('needs both confirmations again after its reset', async () => {
    await sendBothSelfies();
    await confirmSelfie(ana);
    await resetGate();
    await sendBothSelfies();
    await confirmSelfie(bea);
    expect(await getStoredState(server, connectionId)).toBe('selfiePending');
    await confirmSelfie(ana);
    expect(await getStoredState(server, connectionId)).toBe('verified');
  });
});
