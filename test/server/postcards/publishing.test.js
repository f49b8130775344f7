import { randomUUID } from 'node:crypto';
import { uploadImage } from '../../support/images.js';
import {
  buildPostcardBody,
  createAuthorAndFollower,
  listPostcardPushes,
  publishPostcard,
} from '../../support/postcards.js';
import { waitForJobs } from '../../support/waitUntil.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();
let author;

beforeEach(async () => {
  ({ author } = await createAuthorAndFollower(server));
});

const postPostcard = async overrides =>
  author.post(
    '/v1/postcards',
    await buildPostcardBody(server, author, overrides),
  );

const getFieldErrors = async overrides =>
  (await postPostcard(overrides)).body.error?.fields;

const countRows = async tableName =>
  (
    await server.db.query(`SELECT FROM ${tableName} WHERE user_id = $1`, [
      author.id,
    ])
  ).rowCount;

const runConcurrently = (callCount, call) =>
  Promise.all(Array.from({ length: callCount }, () => call()));

describe('content', () => {
  test('a published postcard has its author, city, caption, tips and template', async () => {
    const content = {
      caption: '서울의 봄 🌸\nagain',
      tips: ['a, "b" {c}', 'NULL'],
      template: 'film',
    };
    expect(await publishPostcard(server, author, content)).toMatchObject({
      ...content,
      author: { id: author.id },
      city: { name: 'Rome' },
      aspectRatio: 1.5,
    });
  });

  test('lengths count code points', async () => {
    const content = {
      caption: '🌸'.repeat(280),
      tips: Array(5).fill('🌸'.repeat(140)),
    };
    expect(await publishPostcard(server, author, content)).toMatchObject(
      content,
    );
  });

  test.each([
    ['caption', 'tooLong', { caption: 'a'.repeat(281) }],
    ['tips', 'tooMany', { tips: Array(6).fill('a') }],
    ['tips[0]', 'tooLong', { tips: ['a'.repeat(141)] }],
    ['tips[0]', 'required', { tips: [' '] }],
    ['tips[0]', 'required', { tips: [null] }],
    ['template', 'invalid', { template: 'polaroid' }],
    ['cityId', 'city', { cityId: randomUUID() }],
    ['photoId', 'image', { photoId: randomUUID() }],
  ])('%s is refused as %s', async (field, code, overrides) => {
    expect(await getFieldErrors(overrides)).toMatchObject({
      [field]: { code },
    });
  });
});

describe('images', () => {
  test('a render narrower than 1,080 pixels is refused', async () => {
    const { id } = await uploadImage(author, 'postcard', { width: 1079 });
    expect(await getFieldErrors({ renderId: id })).toEqual({
      renderId: { code: 'renderTooNarrow', min: 1080 },
    });
  });

  test("another member's image is refused", async () => {
    const { id } = await uploadImage(await server.createMember(), 'postcard');
    expect(await getFieldErrors({ photoId: id })).toHaveProperty('photoId');
  });

  test('a selfie is refused as the photo', async () => {
    const { id } = await uploadImage(author, 'selfie');
    expect(await getFieldErrors({ photoId: id })).toHaveProperty('photoId');
  });

  test("one postcard's render is refused as the photo of another", async () => {
    const first = await buildPostcardBody(server, author);
    await author.post('/v1/postcards', first);
    expect(await getFieldErrors({ photoId: first.renderId })).toHaveProperty(
      'photoId',
    );
  });
});

describe('repeated requests', () => {
  test('the same postcard five times is one row, one push and one unit of the limit', async () => {
    const body = await buildPostcardBody(server, author);
    const responses = await runConcurrently(5, () =>
      author.post('/v1/postcards', body),
    );
    await waitForJobs(server.db);

    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(await countRows('postcards')).toBe(1);
    expect(listPostcardPushes(server, body.id)).toHaveLength(1);
    expect(await countRows('daily_actions')).toBe(1);
  });

  test('a repeat after the deletion does not publish again', async () => {
    const { id } = await publishPostcard(server, author);
    await author.delete(`/v1/postcards/${id}`);

    expect((await postPostcard({ id })).status).toBe(410);
    expect(await countRows('postcards')).toBe(0);
  });

  test("the id of another member's postcard is refused and not counted", async () => {
    const { id } = await publishPostcard(server, await server.createMember());

    expect(await getFieldErrors({ id })).toEqual({ id: { code: 'invalid' } });
    expect(await countRows('daily_actions')).toBe(0);
  });
});

describe('daily limit', () => {
  const reachLimit = () => {
    server.clock.setTime('2027-06-01T22:00:00Z');
    return runConcurrently(10, () => publishPostcard(server, author));
  };

  test('of 15 simultaneous postcards, 10 are published', async () => {
    const bodies = await runConcurrently(15, () =>
      buildPostcardBody(server, author),
    );
    const responses = await Promise.all(
      bodies.map(body => author.post('/v1/postcards', body)),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
    expect(await countRows('postcards')).toBe(10);
  });

  test('the refusal says when she can post again', async () => {
    await reachLimit();
    server.clock.setTime('2027-06-02T21:59:59Z');

    expect((await postPostcard()).body.error).toMatchObject({
      code: 'postcardLimit',
      retryAt: '2027-06-02T22:00:00.000Z',
    });
  });

  test('she can post again after 24 hours', async () => {
    await reachLimit();
    server.clock.setTime('2027-06-02T22:00:00Z');

    expect((await postPostcard()).status).toBe(200);
  });

  test('a deleted postcard still counts', async () => {
    const [{ id }] = await reachLimit();
    await author.delete(`/v1/postcards/${id}`);

    expect((await postPostcard()).status).toBe(429);
  });
});
