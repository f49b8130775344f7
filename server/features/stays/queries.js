import { PAGE_SIZE } from '../../../common/limits.js';
import { queryRows } from '../../db/rows.js';
import { selectCityJson } from '../cities/queries.js';

const HAS_NOTICE_FAILED =
  '(notice.next_attempt_at IS NULL AND NOT notice.is_delivered)';

export const listStayInterests = (db, { userId }) =>
  queryRows(
    db,
    `SELECT interest.id, property_type, contact_preference, notice.created_at AS opened_at,
       ${selectCityJson('interest.city_id')} AS city
     FROM stay_interests interest LEFT JOIN stay_notices notice USING (user_id, city_id)
     WHERE user_id = $1 ORDER BY interest.created_at, interest.id`,
    [userId],
  );

/** An owner gets one notice for each city, so `contactPreference` applies to all her interests in `cityId`. */
export const upsertStayInterest = async (
  transaction,
  { userId, cityId, propertyType, contactPreference, now },
) => {
  await transaction.query(
    `INSERT INTO stay_interests (user_id, city_id, property_type, contact_preference, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [userId, cityId, propertyType, contactPreference, now],
  );
  await transaction.query(
    'UPDATE stay_interests SET contact_preference = $3 WHERE user_id = $1 AND city_id = $2',
    [userId, cityId, contactPreference],
  );
};

/** Deletes the notice with her last interest in a city, so that no row links her to that city. */
export const deleteStayInterest = async (
  transaction,
  { userId, interestId },
) => {
  await transaction.query(
    'DELETE FROM stay_interests WHERE id = $1 AND user_id = $2',
    [interestId, userId],
  );
  await transaction.query(
    `DELETE FROM stay_notices
     WHERE user_id = $1 AND city_id NOT IN (SELECT city_id FROM stay_interests WHERE user_id = $1)`,
    [userId],
  );
};

/** Counts the interests of active members by city, most owners first. An owner whose notice failed is waiting. */
export const listStayCities = (db, { cursor }) =>
  queryRows(
    db,
    `SELECT totals.*, ${selectCityJson('totals.city_id')} AS city
     FROM (
       SELECT city_id, count(DISTINCT user_id) AS owner_count,
         count(DISTINCT user_id) FILTER (WHERE notice.id IS NULL OR ${HAS_NOTICE_FAILED}) AS waiting_count,
         max(notice.created_at) FILTER (WHERE NOT ${HAS_NOTICE_FAILED}) AS announced_at,
         json_build_object(
           'room', count(*) FILTER (WHERE property_type = 'room'),
           'apartment', count(*) FILTER (WHERE property_type = 'apartment'),
           'house', count(*) FILTER (WHERE property_type = 'house')) AS property_counts
       FROM stay_interests LEFT JOIN stay_notices notice USING (user_id, city_id)
       JOIN users ON users.id = user_id AND status = 'active'
       GROUP BY city_id) totals
     WHERE $1::bigint IS NULL OR (owner_count, city_id) < ($1, $2)
     ORDER BY owner_count DESC, city_id DESC LIMIT $3`,
    [cursor?.ownerCount, cursor?.id, PAGE_SIZE + 1],
  );

/** Creates a notice for each active owner in `cityId` who has none, and restarts the failed ones. */
export const insertStayNotices = (db, { cityId, now }) =>
  db.query(
    `INSERT INTO stay_notices AS notice (user_id, city_id, created_at, next_attempt_at)
     SELECT user_id, $1, $2, $2 FROM profiles JOIN users ON users.id = user_id
     WHERE status = 'active' AND user_id IN (SELECT user_id FROM stay_interests WHERE city_id = $1)
     ORDER BY user_id FOR KEY SHARE OF profiles
     ON CONFLICT (user_id, city_id) DO UPDATE SET created_at = $2, next_attempt_at = $2, attempt_count = 0
     WHERE ${HAS_NOTICE_FAILED}`,
    [cityId, now],
  );

/**
 * Returns up to `limit` due notices of active owners, and schedules their retry with exponential
 * backoff. That also keeps other workers from claiming them during the delivery.
 */
export const claimStayNotices = (
  db,
  { limit, maxAttempts, retryDelayMinutes, now },
) =>
  queryRows(
    db,
    `WITH due AS (
       SELECT notice.id, users.email FROM stay_notices notice JOIN users ON users.id = user_id
       WHERE next_attempt_at <= $1 AND status = 'active'
       ORDER BY next_attempt_at LIMIT $2 FOR UPDATE OF notice SKIP LOCKED)
     UPDATE stay_notices notice
     SET attempt_count = attempt_count + 1,
       next_attempt_at = CASE WHEN attempt_count + 1 < $3
         THEN $1 + make_interval(mins => $4) * 2 ^ attempt_count END
     FROM due WHERE notice.id = due.id
     RETURNING notice.id, user_id, email,
       (SELECT name FROM cities WHERE id = notice.city_id) AS city_name,
       (SELECT contact_preference FROM stay_interests
        WHERE user_id = notice.user_id AND city_id = notice.city_id LIMIT 1)`,
    [now, limit, maxAttempts, retryDelayMinutes],
  );

export const completeStayNotice = (db, { noticeId }) =>
  db.query(
    'UPDATE stay_notices SET next_attempt_at = NULL, is_delivered = true WHERE id = $1',
    [noticeId],
  );
