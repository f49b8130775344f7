import { queryRow, queryRows } from '../../db/rows.js';
import { NotFoundError } from '../../http/errors.js';
import { selectCityJson } from '../cities/queries.js';

/** SQL for the calendar date at `instant` in the city whose id is in `cityIdColumn`. */
export const selectLocalDate = (cityIdColumn, instant) => `(
  SELECT (${instant}::timestamptz AT TIME ZONE time_zone)::date
  FROM cities WHERE cities.id = ${cityIdColumn})`;

/** SQL for the ids of the members who have a verified connection with `userId`. */
export const selectConnectedMemberIds = userId => `(
  SELECT addressee_id FROM connections WHERE requester_id = ${userId} AND state = 'verified'
  UNION ALL
  SELECT requester_id FROM connections WHERE addressee_id = ${userId} AND state = 'verified')`;

// Both read the current time from $2.
const IS_PAST = `trips.end_date < ${selectLocalDate('trips.city_id', '$2')}`;
const TRIP_COLUMNS = `id, start_date, end_date, purpose, visibility, ${IS_PAST} AS is_past,
  ${selectCityJson('trips.city_id')} AS city`;

/** Serializes her trip, wish and profile writes until `transaction` ends. Returns `{ homeCityId }`. */
export const lockProfile = async (transaction, { userId }) => {
  const profile = await queryRow(
    transaction,
    'SELECT home_city_id FROM profiles WHERE user_id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  if (!profile) throw new NotFoundError('Profile');
  return profile;
};

export const listTrips = (db, { userId, now }) =>
  queryRows(
    db,
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE user_id = $1 ORDER BY start_date, id`,
    [userId, now],
  );

/** Returns `{ tripCount, upcomingTripCount }`. */
export const countTrips = (db, { userId, now }) =>
  queryRow(
    db,
    `SELECT count(*) AS trip_count, count(*) FILTER (WHERE NOT ${IS_PAST}) AS upcoming_trip_count
     FROM trips WHERE user_id = $1`,
    [userId, now],
  );

/** Returns the stored trip, or null if `tripId` belongs to another member. */
export const upsertTrip = (
  db,
  { userId, now, tripId, cityId, startDate, endDate, purpose, visibility },
) =>
  queryRow(
    db,
    `INSERT INTO trips (user_id, id, city_id, start_date, end_date, purpose, visibility)
     VALUES ($1, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE
       SET city_id = $4, start_date = $5, end_date = $6, purpose = $7, visibility = $8
       WHERE trips.user_id = $1
     RETURNING ${TRIP_COLUMNS}`,
    [userId, now, tripId, cityId, startDate, endDate, purpose, visibility],
  );

export const deleteTrip = (db, { userId, tripId }) =>
  db.query('DELETE FROM trips WHERE user_id = $1 AND id = $2', [
    userId,
    tripId,
  ]);

/** Lists the ended trips of `memberId` that `viewerId` may see, by month, latest first. */
export const listVisiblePastTrips = (db, { viewerId, memberId, now }) =>
  queryRows(
    db,
    `SELECT id, purpose, to_char(start_date, 'YYYY-MM') AS month,
       ${selectCityJson('trips.city_id')} AS city
     FROM trips
     WHERE user_id = $3 AND ${IS_PAST}
       AND (visibility = 'public'
         OR visibility = 'connections' AND user_id IN ${selectConnectedMemberIds('$1')})
     ORDER BY start_date DESC, id`,
    [viewerId, now, memberId],
  );

export const listWishCities = (db, { userId }) =>
  queryRows(
    db,
    `SELECT cities.* FROM wish_cities JOIN cities ON cities.id = city_id
     WHERE user_id = $1 ORDER BY name, id`,
    [userId],
  );

export const insertWishCity = (db, { userId, cityId }) =>
  db.query(
    'INSERT INTO wish_cities (user_id, city_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, cityId],
  );

export const deleteWishCity = (db, { userId, cityId }) =>
  db.query('DELETE FROM wish_cities WHERE user_id = $1 AND city_id = $2', [
    userId,
    cityId,
  ]);
