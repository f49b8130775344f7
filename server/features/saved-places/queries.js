import { queryRows } from '../../db/rows.js';

export const listSavedPlaces = (db, { userId }) =>
  queryRows(
    db,
    `SELECT place_id, city_id FROM saved_places JOIN places ON places.id = place_id
     WHERE user_id = $1 AND status = 'published'`,
    [userId],
  );

/** Does nothing for a place that was unpublished while the change was queued on the phone. */
export const insertSavedPlace = (db, { userId, placeId }) =>
  db.query(
    `INSERT INTO saved_places (user_id, place_id)
     SELECT $1, id FROM places WHERE id = $2 AND status = 'published' FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [userId, placeId],
  );

export const deleteSavedPlace = (db, { userId, placeId }) =>
  db.query('DELETE FROM saved_places WHERE user_id = $1 AND place_id = $2', [
    userId,
    placeId,
  ]);
