import { queryRow, queryRows } from '../../db/rows.js';
import { SESSION_USER_SQL } from '../sign-in/queries.js';

/** `findSessionUser` plus the state of a guide, so that a cached guide costs one round trip. */
export const findGuideReader = (db, { tokenHash, cityId }) =>
  queryRow(
    db,
    {
      name: 'findGuideReader',
      text: `SELECT reader.*, cities.guide_version, cities.featured AS is_guide_featured
             FROM (${SESSION_USER_SQL}) reader LEFT JOIN cities ON cities.id = $2`,
    },
    [tokenHash, cityId],
  );

export const listFeaturedCities = db =>
  queryRows(
    db,
    `SELECT id, name, region, country, time_zone, featured, cover_id,
       (SELECT count(*) FROM places WHERE city_id = cities.id AND status = 'published') AS place_count,
       ARRAY(SELECT name_key FROM city_names WHERE city_id = cities.id) AS name_keys
     FROM cities WHERE featured ORDER BY name`,
  );

export const listPublishedPlaces = (db, { cityId }) =>
  queryRows(
    db,
    "SELECT * FROM places WHERE city_id = $1 AND status = 'published' ORDER BY sort_order, id",
    [cityId],
  );
