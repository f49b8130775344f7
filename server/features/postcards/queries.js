import { queryRow } from '../../db/rows.js';

const listPostcardValues = postcard => [
  postcard.postcardId,
  postcard.userId,
  postcard.cityId,
  postcard.tripId,
  postcard.photoId,
  postcard.renderId,
  postcard.caption,
  postcard.tips,
  postcard.template,
];

export const findOwnPostcard = (db, { postcardId, userId }) =>
  queryRow(db, 'SELECT * FROM postcards WHERE id = $1 AND user_id = $2', [
    postcardId,
    userId,
  ]);

/** Returns null if `postcardId` is taken. */
export const insertPostcard = (db, { now, ...postcard }) =>
  queryRow(
    db,
    `INSERT INTO postcards
       (id, user_id, city_id, trip_id, photo_id, render_id, caption, tips, template, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [...listPostcardValues(postcard), now],
  );

export const updatePostcard = (db, postcard) =>
  db.query(
    `UPDATE postcards
     SET city_id = $3, trip_id = $4, photo_id = $5, render_id = $6, caption = $7, tips = $8,
       template = $9
     WHERE id = $1 AND user_id = $2`,
    listPostcardValues(postcard),
  );

/** Returns the deleted row, or null if `userId` has no such postcard. */
export const replaceWithTombstone = (db, { postcardId, userId }) =>
  queryRow(
    db,
    `WITH deleted AS (DELETE FROM postcards WHERE id = $1 AND user_id = $2 RETURNING *),
       tombstone AS (INSERT INTO deleted_postcards (user_id, id) SELECT user_id, id FROM deleted)
     SELECT * FROM deleted`,
    [postcardId, userId],
  );

export const findTombstone = (db, { postcardId, userId }) =>
  queryRow(
    db,
    'SELECT id FROM deleted_postcards WHERE id = $1 AND user_id = $2',
    [postcardId, userId],
  );

export const findOtherPostcardWithImage = (db, { postcardId, imageId }) =>
  queryRow(
    db,
    'SELECT id FROM postcards WHERE (photo_id = $2 OR render_id = $2) AND id <> $1',
    [postcardId, imageId],
  );

/** In a transaction it blocks the trip's deletion. */
export const findOwnTrip = (db, { tripId, userId, cityId }) =>
  queryRow(
    db,
    'SELECT end_date FROM trips WHERE id = $1 AND user_id = $2 AND city_id = $3 FOR KEY SHARE',
    [tripId, userId, cityId],
  );
