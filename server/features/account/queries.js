import { queryRow } from '../../db/rows.js';
import { selectCityJson } from '../cities/queries.js';

const NOTICE_SQL = `
  SELECT json_build_object('id', id, 'reason', reason, 'message', message, 'createdAt', created_at)
  FROM moderation_actions WHERE target_user_id = $1`;

export const getAccount = (db, { userId }) =>
  queryRow(
    db,
    `SELECT users.id, users.email, users.role, users.status, profiles.*,
       ${selectCityJson('profiles.home_city_id')} AS home_city,
       (${NOTICE_SQL} AND action = 'warn' AND acknowledged_at IS NULL
        ORDER BY created_at LIMIT 1) AS warning,
       (${NOTICE_SQL} AND action = 'suspend' AND users.status = 'suspended'
        ORDER BY created_at DESC LIMIT 1) AS suspension
     FROM users LEFT JOIN profiles ON profiles.user_id = users.id
     WHERE users.id = $1`,
    [userId],
  );

/** Does nothing if the profile exists, so a repeated request cannot change the birth date. */
export const insertProfile = (
  db,
  { userId, displayName, birthDate, homeCityId, bio, photoId },
) =>
  db.query(
    `INSERT INTO profiles (user_id, display_name, birth_date, home_city_id, bio, photo_id)
     SELECT id, $2, $3, $4, $5, $6 FROM users WHERE id = $1 AND status = 'active' FOR SHARE
     ON CONFLICT DO NOTHING`,
    [userId, displayName, birthDate, homeCityId, bio, photoId],
  );

/** Returns `{ previousPhotoId }`. */
export const updateProfile = (
  db,
  { userId, displayName, homeCityId, bio, photoId },
) =>
  queryRow(
    db,
    `UPDATE profiles SET display_name = $2, home_city_id = $3, bio = $4, photo_id = $5
     FROM (SELECT photo_id FROM profiles WHERE user_id = $1 FOR NO KEY UPDATE) previous
     WHERE user_id = $1
     RETURNING previous.photo_id AS previous_photo_id`,
    [userId, displayName, homeCityId, bio, photoId],
  );

export const acknowledgeWarning = (db, { userId, warningId, now }) =>
  db.query(
    `UPDATE moderation_actions SET acknowledged_at = $3
     WHERE id = $2 AND target_user_id = $1 AND action = 'warn' AND acknowledged_at IS NULL`,
    [userId, warningId, now],
  );
