import { countries } from 'countries-list';
import { foldText } from '../../../common/text.js';
import { queryRow, queryRows } from '../../db/rows.js';
import { NotFoundError } from '../../http/errors.js';
import { insertCityNames } from '../cities/queries.js';

const EDITOR_CITY_SQL = `
  SELECT cities.*, md5(essentials::text) AS essentials_revision, counts.*
  FROM cities, LATERAL (
    SELECT count(*) FILTER (WHERE status = 'candidate') AS candidate_count,
      count(*) FILTER (WHERE status = 'draft') AS draft_count,
      count(*) FILTER (WHERE status = 'published') AS published_count
    FROM places WHERE city_id = cities.id) counts`;

export const listEditorCities = db =>
  queryRows(
    db,
    `${EDITOR_CITY_SQL} WHERE featured OR is_draft ORDER BY featured, name, id`,
  );

const queryCity = async (db, statement, cityId) => {
  const city = await queryRow(db, statement, [cityId]);
  if (!city) throw new NotFoundError('City');
  return city;
};

export const getEditorCity = (db, { cityId }) =>
  queryCity(db, `${EDITOR_CITY_SQL} WHERE id = $1`, cityId);

/**
 * Runs `callback(transaction, city)` with the city's row locked. The triggers on `places` update that
 * row, so locking it first prevents deadlocks between concurrent edits.
 */
export const withLockedCity = (db, cityId, callback) =>
  db.runTransaction(async transaction =>
    callback(
      transaction,
      await queryCity(
        transaction,
        'SELECT * FROM cities WHERE id = $1 FOR NO KEY UPDATE',
        cityId,
      ),
    ),
  );

/** Lists the cities whose primary or alternate name equals `name`, primary and largest first. */
export const listCitiesByName = (db, { name }) =>
  queryRows(
    db,
    `SELECT id, name, region, country, country_code, lat, lon, is_primary
     FROM city_names JOIN cities ON cities.id = city_id
     WHERE is_primary IN (true, false) AND name_key = $1
     ORDER BY is_primary DESC, cities.population DESC, id`,
    [foldText(name)],
  );

export const upsertCity = (transaction, city) =>
  queryRow(
    transaction,
    `INSERT INTO cities
       (id, name, local_name, region, country, country_code, time_zone, lat, lon, is_draft)
     VALUES ($1, $2, NULLIF($3, ''), NULLIF($4, ''), $5, $6, $7, $8, $9, true)
     ON CONFLICT (id) DO UPDATE SET name = $2, local_name = excluded.local_name,
       region = excluded.region, country = $5, country_code = $6, time_zone = $7, lat = $8, lon = $9
     RETURNING *`,
    [
      city.cityId,
      city.name,
      city.localName,
      city.region,
      countries[city.countryCode].name,
      city.countryCode,
      city.timeZone,
      city.lat,
      city.lon,
    ],
  );

/** A city of the world list stays searchable by its earlier names. */
export const replaceCityNames = async (transaction, { city }) => {
  const previousNames = await queryRows(
    transaction,
    'DELETE FROM city_names WHERE city_id = $1 RETURNING name_key',
    [city.id],
  );
  const alternateNames = [
    city.localName ?? '',
    ...(city.geonamesId ? previousNames.map(row => row.nameKey) : []),
  ];
  await insertCityNames(transaction, { cities: [{ ...city, alternateNames }] });
};

export const startGuide = (db, { cityId }) =>
  db.query(
    'UPDATE cities SET is_draft = true WHERE id = $1 AND NOT (featured OR is_draft)',
    [cityId],
  );

export const updateIntroduction = (db, { cityId, introduction, coverId }) =>
  db.query('UPDATE cities SET introduction = $2, cover_id = $3 WHERE id = $1', [
    cityId,
    introduction,
    coverId,
  ]);

/** Returns false if the stored Essentials are neither at `revision` nor already equal to `essentials`. */
export const updateEssentials = async (
  db,
  { cityId, essentials, revision },
) => {
  const { rowCount } = await db.query(
    `UPDATE cities SET essentials = $2
     WHERE id = $1 AND (md5(essentials::text) = $3 OR essentials = $2)`,
    [cityId, essentials, revision],
  );
  return rowCount === 1;
};

export const updateFeatured = (db, { cityId, featured }) =>
  db.query('UPDATE cities SET featured = $2, is_draft = NOT $2 WHERE id = $1', [
    cityId,
    featured,
  ]);

/** Returns which of homes, trips and postcards reference the city. Counts could identify a member. */
export const listCityUses = async (db, { cityId }) => {
  const uses = await queryRow(
    db,
    `SELECT EXISTS (SELECT FROM profiles WHERE home_city_id = $1) AS homes,
       EXISTS (SELECT FROM trips WHERE city_id = $1) AS trips,
       EXISTS (SELECT FROM postcards WHERE city_id = $1) AS postcards`,
    [cityId],
  );
  return Object.keys(uses).filter(name => uses[name]);
};

/** Returns the city or null. Blocks new references to it until the transaction ends. */
export const lockCityForDeletion = (transaction, { cityId }) =>
  queryRow(transaction, 'SELECT * FROM cities WHERE id = $1 FOR UPDATE', [
    cityId,
  ]);

export const deleteCity = (db, { cityId }) =>
  db.query('DELETE FROM cities WHERE id = $1', [cityId]);

export const deleteGuide = async (transaction, { cityId }) => {
  await transaction.query('DELETE FROM places WHERE city_id = $1', [cityId]);
  await transaction.query(
    `UPDATE cities SET featured = false, is_draft = false, cover_id = NULL,
       introduction = DEFAULT, essentials = DEFAULT
     WHERE id = $1`,
    [cityId],
  );
};
