import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { listAllIds } from '../../support/members.js';
import {
  createAuthorAndFollower,
  insertBareMembers,
  insertBarePostcards,
  insertFollow,
  publishPostcard,
} from '../../support/postcards.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

const listFeedIds = member => listAllIds(member, '/v1/postcards');

describe('authors', () => {
  let follower, followedPostcard, ownPostcard;

  beforeAll(async () => {
    const members = await createAuthorAndFollower(server);
    follower = members.follower;
    server.clock.setTime('2027-06-01T10:00:00Z');
    followedPostcard = await publishPostcard(server, members.author);
    server.clock.setTime('2027-06-01T11:00:00Z');
    ownPostcard = await publishPostcard(server, follower);
    await publishPostcard(server, await server.createMember());
  });

  test('the feed has her own and followed postcards, newest first', async () => {
    expect(await listFeedIds(follower)).toEqual([
      ownPostcard.id,
      followedPostcard.id,
    ]);
  });

  test('includeOwn=false omits her own', async () => {
    const { body } = await follower.get('/v1/postcards?includeOwn=false');

    expect(body.items.map(item => item.id)).toEqual([followedPostcard.id]);
  });

  test("a profile lists only its member's postcards", async () => {
    expect(
      await listAllIds(
        await server.createMember(),
        `/v1/members/${follower.id}/postcards`,
      ),
    ).toEqual([ownPostcard.id]);
  });
});

test.each([
  ['blocks the viewer', 'INSERT INTO blocks VALUES ($1, $2)'],
  ['is blocked by the viewer', 'INSERT INTO blocks VALUES ($2, $1)'],
  [
    'is suspended',
    "UPDATE users SET status = 'suspended' WHERE id = $1 AND id <> $2",
  ],
])('a postcard is hidden everywhere if its author %s', async (_case, sql) => {
  const { author, follower } = await createAuthorAndFollower(server);
  const postcard = await publishPostcard(server, author);
  await server.db.query(sql, [author.id, follower.id]);

  expect(await listFeedIds(follower)).toEqual([]);
  for (const url of [
    `/v1/postcards/${postcard.id}`,
    `/v1/members/${author.id}/postcards`,
    postcard.photoUrl,
    postcard.renderUrl,
  ])
    expect((await follower.get(url)).status).toBe(404);
});

test('an account without a profile cannot read the feed', async () => {
  const account = await server.createMember({ homeCity: null });

  expect((await account.get('/v1/postcards')).status).toBe(403);
});

test('a malformed cursor is refused', async () => {
  const member = await server.createMember();

  expect((await member.get('/v1/postcards?cursor=abc')).status).toBe(400);
});

test('the pages hold each visible followed postcard once, in order, also with equal times', () => {
  const authorsArbitrary = fc.array(
    fc.record({
      relation: fc.constantFrom('followed', 'followed', 'blocked', 'stranger'),
      seconds: fc.array(fc.nat(30), { maxLength: 25, size: 'max' }),
    }),
    { maxLength: 70, size: 'max' },
  );
  return fc.assert(
    fc.asyncProperty(authorsArbitrary, async authors => {
      const viewer = await server.createMember();
      const authorIds = await insertBareMembers(server, authors.length);
      const postcards = [];
      for (const [index, { relation, seconds }] of authors.entries()) {
        const authorId = authorIds[index];
        if (relation !== 'stranger')
          await insertFollow(server, viewer, { id: authorId });
        if (relation === 'blocked')
          await server.db.query('INSERT INTO blocks VALUES ($1, $2)', [
            authorId,
            viewer.id,
          ]);
        for (const second of seconds)
          postcards.push({ id: randomUUID(), authorId, relation, second });
      }
      await insertBarePostcards(
        server,
        `SELECT id, "authorId" AS user_id, to_timestamp(second) AS created_at
         FROM json_to_recordset($2) AS item (id uuid, "authorId" uuid, second integer)`,
        [JSON.stringify(postcards)],
      );

      const expectedIds = postcards
        .filter(postcard => postcard.relation === 'followed')
        .sort(
          (left, right) =>
            right.second - left.second || (left.id < right.id ? 1 : -1),
        )
        .map(postcard => postcard.id);
      expect(await listFeedIds(viewer)).toEqual(expectedIds);
    }),
    { seed: 6, numRuns: 8 },
  );
});
