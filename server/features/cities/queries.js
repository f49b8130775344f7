import { foldText } from '../../../common/text.js';
import { queryRow, queryRows } from '../../db/rows.js';
import { InputError } from '../../http/errors.js';

const MAX_CODE_POINT = '\u{10FFFF}';

/** SQL for the input of `serializeCity`. `idColumn` is a qualified column that holds a city id. */
export const selectCityJson = idColumn => `(
  SELECT json_build_object('id', id, 'name', name, 'region', region, 'country', country,
    'timeZone', time_zone, 'featured', featured, 'coverId', cover_id)
  FROM cities selected_city WHERE selected_city.id = ${idColumn})`;

export const findCity = (db, { cityId }) =>
  queryRow(db, 'SELECT * FROM cities WHERE id = $1', [cityId]);

/** Returns the city, or throws an InputError for `field`. In a transaction it blocks the city's deletion. */
export const requireCity = async (db, { cityId, field = 'cityId' }) => {
  const city = await queryRow(
    db,
    'SELECT * FROM cities WHERE id = $1 FOR KEY SHARE',
    [cityId],
  );
  if (!city) throw new InputError({ [field]: { code: 'city' } });
  return city;
};

const SEARCH_CITIES_SQL = `
  WITH strong_matches AS (
    (SELECT population, city_id FROM city_names
     WHERE is_primary AND name_key >= $1 AND name_key < $2 ORDER BY population DESC LIMIT $3)
    UNION
    (SELECT population, city_id FROM city_names
     WHERE is_primary IN (true, false) AND name_key = $1 ORDER BY population DESC LIMIT $3)
  ), weak_matches AS (
    SELECT population, city_id FROM city_names
    WHERE NOT is_primary AND name_key >= $1 AND name_key < $2
      AND (SELECT count(*) FROM strong_matches) < $3
    EXCEPT SELECT * FROM strong_matches
    ORDER BY population DESC LIMIT $3
  )
  SELECT id, name, region, country, time_zone, featured, cover_id
  FROM (SELECT 1 AS rank, * FROM strong_matches UNION ALL SELECT 2, * FROM weak_matches) matches
  JOIN cities ON cities.id = matches.city_id
  ORDER BY rank, matches.population DESC, id`;

/**
 * Returns cities largest first, up to `limit` of each kind of match. Alternate names include nicknames
 * and transliterations, so cities that match only by the prefix of one come last.
 */
export const searchCities = (db, { nameKey, limit }) =>
  queryRows(db, { name: 'searchCities', text: SEARCH_CITIES_SQL }, [
    nameKey,
    nameKey + MAX_CODE_POINT,
    limit,
  ]);

/** Makes `cities`, each `{ id, name, alternateNames, population }`, searchable. */
export const insertCityNames = (db, { cities }) => {
  const rows = cities.map(({ id, name, alternateNames, population }) => ({
    id,
    population,
    keys: [...new Set([name, ...alternateNames].map(foldText))].filter(Boolean),
  }));
  return db.query(
    `INSERT INTO city_names (city_id, name_key, is_primary, population)
     SELECT city.id, name.key, name.ordinal = 1, city.population
     FROM json_to_recordset($1) AS city (id uuid, population integer, keys text[]),
       unnest(city.keys) WITH ORDINALITY AS name (key, ordinal)
     ORDER BY name.ordinal = 1, name.key COLLATE "C"`,
    [JSON.stringify(rows)],
  );
};
