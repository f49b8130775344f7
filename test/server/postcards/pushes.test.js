import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import {
  fanOutPostcard,
  POSTCARD_PUSH_JOB_NAME,
} from '../../../server/features/postcards/jobs.js';
import { JOB_BATCH_SIZE } from '../../../server/jobQueue.js';
import {
  createAuthorAndFollower,
  insertBarePostcards,
  insertFollowers,
  listPostcardPushes,
  publishPostcard,
} from '../../support/postcards.js';
import { waitForJobs } from '../../support/waitUntil.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();
let author, follower;

beforeEach(async () => {
  ({ author, follower } = await createAuthorAndFollower(server));
});
afterEach(() => jest.restoreAllMocks());

const listRecipientIds = async postcardId => {
  await waitForJobs(server.db);
  return listPostcardPushes(server, postcardId)
    .map(push => push.userId)
    .sort();
};

test('each follower gets exactly one push, and nobody else gets one', async () => {
  const followerIds = await insertFollowers(server, author, JOB_BATCH_SIZE * 2);
  await server.createMember();
  const { id } = await publishPostcard(server, author);

  expect(await listRecipientIds(id)).toEqual(
    [follower.id, ...followerIds].sort(),
  );
});

test('the push names the author, and no city or caption', async () => {
  const { id } = await publishPostcard(server, author);
  await waitForJobs(server.db);

  expect(listPostcardPushes(server, id)[0].payload).toEqual({
    id: expect.any(String),
    type: 'postcard',
    subjectId: id,
    title: 'Wrenway',
    body: 'Ana posted a new postcard.',
  });
});

test('a follower who turned postcard pushes off gets none', async () => {
  await server.db.query(
    "UPDATE profiles SET muted_push_types = '{postcard}' WHERE user_id = $1",
    [follower.id],
  );
  const { id } = await publishPostcard(server, author);

  expect(await listRecipientIds(id)).toEqual([]);
});

test('a repeated fan-out job sends no second push', async () => {
  const { id } = await publishPostcard(server, author);
  await waitForJobs(server.db);
  await fanOutPostcard({ postcardId: id }, server.context);

  expect(await listRecipientIds(id)).toEqual([follower.id]);
});

test('a gateway failure repeats only the failed push', async () => {
  const followerIds = await insertFollowers(server, author, 3);
  jest.spyOn(server.context.logger, 'error').mockImplementation(() => {});
  jest
    .spyOn(server.pushGateway, 'send')
    .mockRejectedValueOnce(new Error('Gateway unavailable'));
  const { id } = await publishPostcard(server, author);

  expect(await listRecipientIds(id)).toEqual(
    [follower.id, ...followerIds].sort(),
  );
});

describe('a queued push', () => {
  // The push job and `changeSql` commit together, so the job always runs after the change.
  const queuePushAndChange = async changeSql => {
    const postcardId = randomUUID();
    await insertBarePostcards(
      server,
      'SELECT $2::uuid AS id, $3::uuid AS user_id, now() AS created_at',
      [postcardId, author.id],
    );
    await server.db.runTransaction(async transaction => {
      await server.context.jobQueue.enqueue(
        transaction,
        POSTCARD_PUSH_JOB_NAME,
        {
          id: randomUUID(),
          type: 'postcard',
          actorId: author.id,
          recipientId: follower.id,
          subjectId: postcardId,
        },
      );
      await transaction.query(changeSql, [author.id]);
    });
    return postcardId;
  };

  test('is delivered after an unrelated change', async () => {
    const postcardId = await queuePushAndChange(
      "UPDATE profiles SET bio = 'Hello' WHERE user_id = $1",
    );

    expect(await listRecipientIds(postcardId)).toEqual([follower.id]);
  });

  test.each([
    [
      'the author is blocked',
      'INSERT INTO blocks SELECT follower_id, followee_id FROM follows WHERE followee_id = $1',
    ],
    [
      'the author is suspended',
      "UPDATE users SET status = 'suspended' WHERE id = $1",
    ],
    ['the follower is removed', 'DELETE FROM follows WHERE followee_id = $1'],
    ['the postcard is deleted', 'DELETE FROM postcards WHERE user_id = $1'],
  ])('gives no push and no feed item after %s', async (_case, changeSql) => {
    const postcardId = await queuePushAndChange(changeSql);

    expect(await listRecipientIds(postcardId)).toEqual([]);
    expect((await follower.get('/v1/postcards')).body.items).toEqual([]);
  });
});
