import { queryRow, queryRows } from '../../db/rows.js';

const CURATED_SQL =
  "city_id = $1 AND status IN ('draft', 'published', 'removed')";

/** The sort order after the last place of the city in parameter $1. */
export const NEXT_SORT_ORDER_SQL = `(
  SELECT coalesce(max(sort_order), 0) + 1 FROM places WHERE ${CURATED_SQL})`;

export const listCuratedPlaces = (db, { cityId }) =>
  queryRows(
    db,
    `SELECT * FROM places WHERE ${CURATED_SQL} ORDER BY sort_order, id`,
    [cityId],
  );

export const findPlace = (db, { placeId }) =>
  queryRow(db, 'SELECT * FROM places WHERE id = $1', [placeId]);

export const listPlacesById = (db, { cityId, placeIds }) =>
  queryRows(db, `SELECT * FROM places WHERE ${CURATED_SQL} AND id = ANY($2)`, [
    cityId,
    placeIds,
  ]);

/** `columnValues` maps column names to values. Its keys must not come from a request. */
export const upsertPlace = (transaction, { cityId, placeId, columnValues }) => {
  const columns = Object.keys(columnValues);
  const placeholders = columns.map((_column, index) => `$${index + 3}`);
  return queryRow(
    transaction,
    `INSERT INTO places (city_id, id, sort_order, ${columns})
     VALUES ($1, $2, ${NEXT_SORT_ORDER_SQL}, ${placeholders})
     ON CONFLICT (id) DO UPDATE SET (${columns}) = (${placeholders})
     RETURNING *`,
    [cityId, placeId, ...Object.values(columnValues)],
  );
};

export const detachVenues = (transaction, { neighborhoodId }) =>
  transaction.query(
    'UPDATE places SET neighborhood_id = NULL WHERE neighborhood_id = $1',
    [neighborhoodId],
  );

export const updateStatus = (transaction, { cityId, placeIds, status }) =>
  transaction.query(
    `UPDATE places SET status = $3 WHERE ${CURATED_SQL} AND id = ANY($2)`,
    [cityId, placeIds, status],
  );

/** Sets each place's sort order to its 1-based index in `placeIds`. */
export const updateSortOrders = (transaction, { placeIds }) =>
  transaction.query(
    `UPDATE places SET sort_order = ordinal
     FROM unnest($1::uuid[]) WITH ORDINALITY AS ordered (id, ordinal)
     WHERE places.id = ordered.id AND sort_order <> ordinal`,
    [placeIds],
  );
