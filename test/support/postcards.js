import { randomUUID } from 'node:crypto';
import { RENDER_WIDTH } from '../../common/schemas/postcards.js';
import { queryRows } from '../../server/db/rows.js';
import { uploadImage } from './images.js';

/** Uploads both images as `author`, and returns the body of `POST /v1/postcards`. */
export const buildPostcardBody = async (server, author, overrides) => ({
  id: randomUUID(),
  cityId: await server.findCityId('Rome'),
  photoId: (await uploadImage(author, 'postcard')).id,
  renderId: (
    await uploadImage(author, 'postcard', { width: RENDER_WIDTH, height: 720 })
  ).id,
  caption: 'Golden hour',
  tips: ['Go early'],
  template: 'classic',
  ...overrides,
});

export const publishPostcard = async (server, author, overrides) => {
  const { status, body } = await author.post(
    '/v1/postcards',
    await buildPostcardBody(server, author, overrides),
  );
  if (status !== 200)
    throw new Error(`Publish returned ${status}: ${body.error.message}`);
  return body.postcard;
};

export const insertFollow = (server, follower, followee) =>
  server.db.query(
    'INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2)',
    [follower.id, followee.id],
  );

export const createAuthorAndFollower = async server => {
  const author = await server.createMember({ displayName: 'Ana' });
  const follower = await server.createMember({ displayName: 'Carla' });
  await insertFollow(server, follower, author);
  return { author, follower };
};

/** Inserts `memberCount` members without sessions, and returns their ids. */
export const insertBareMembers = async (server, memberCount) => {
  const rows = await queryRows(
    server.db,
    `WITH accounts AS (
       INSERT INTO users (email)
       SELECT gen_random_uuid() || '@example.test' FROM generate_series(1, $1) RETURNING id)
     INSERT INTO profiles (user_id, display_name, birth_date, home_city_id)
     SELECT id, 'Member', '1990-01-01', $2 FROM accounts RETURNING user_id`,
    [memberCount, await server.findCityId('Lisbon')],
  );
  return rows.map(row => row.userId);
};

/** Returns the ids of `followerCount` new followers of `author`. */
export const insertFollowers = async (server, author, followerCount) => {
  const followerIds = await insertBareMembers(server, followerCount);
  await server.db.query(
    'INSERT INTO follows (follower_id, followee_id) SELECT unnest($1::uuid[]), $2',
    [followerIds, author.id],
  );
  return followerIds;
};

export const listPostcardPushes = (server, postcardId) =>
  server.pushGateway.sentPushes.filter(
    push => push.payload.subjectId === postcardId,
  );

/**
 * Inserts a postcard without image files for each `(id, user_id, created_at)` row of `sourceSql`,
 * whose `values` start at $2.
 */
export const insertBarePostcards = async (server, sourceSql, values) =>
  server.db.query(
    `WITH source AS (
       SELECT *, gen_random_uuid() AS photo_id, gen_random_uuid() AS render_id FROM (${sourceSql}) item
     ), images AS (
       INSERT INTO media (id, owner_id, kind, width, height, created_at)
       SELECT unnest(ARRAY[photo_id, render_id]), user_id, 'postcard', 1080, 1080, created_at
       FROM source)
     INSERT INTO postcards (id, user_id, city_id, photo_id, render_id, template, created_at)
     SELECT id, user_id, $1, photo_id, render_id, 'classic', created_at FROM source`,
    [await server.findCityId('Rome'), ...values],
  );
