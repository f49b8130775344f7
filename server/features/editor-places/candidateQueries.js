import { queryRows } from '../../db/rows.js';
import { NEXT_SORT_ORDER_SQL } from './queries.js';
import { buildSearchPatterns } from './searchKey.js';

// Must equal the length in the candidate index of migration 0005.
const SORT_KEY_LENGTH = 40;
const SORT_KEY_SQL = `left(search_key, ${SORT_KEY_LENGTH})`;
const MATCH_SQL =
  "city_id = $1 AND status = 'candidate' AND search_key LIKE ALL ($2)";

export const listCandidates = (
  db,
  { cityId, query, section, category, after, limit },
) =>
  queryRows(
    db,
    `SELECT id, section, category, name, local_name, address, tags, hours, source_rank,
       ${SORT_KEY_SQL} AS sort_key
     FROM places
     WHERE ${MATCH_SQL}
       AND ($3::text IS NULL OR section = $3) AND ($4::text IS NULL OR category = $4)
       AND ($5::smallint IS NULL OR (source_rank, ${SORT_KEY_SQL}, id) > ($5, $6, $7))
     ORDER BY source_rank, ${SORT_KEY_SQL}, id LIMIT $8`,
    [
      cityId,
      buildSearchPatterns(query),
      section,
      category,
      after?.sourceRank,
      after?.sortKey,
      after?.id,
      limit,
    ],
  );

export const countCandidatesByCategory = async (db, { cityId, query }) => {
  const rows = await queryRows(
    db,
    `SELECT category, count(*) FROM places WHERE ${MATCH_SQL} GROUP BY category`,
    [cityId, buildSearchPatterns(query)],
  );
  return Object.fromEntries(rows.map(row => [row.category, row.count]));
};

/** Appends the candidates among `placeIds` to the guide as drafts, in the given order. */
export const promoteCandidates = (transaction, { cityId, placeIds }) =>
  transaction.query(
    `UPDATE places
     SET status = 'draft', sort_order = ${NEXT_SORT_ORDER_SQL} + array_position($2::uuid[], id)
     WHERE city_id = $1 AND id = ANY($2) AND status = 'candidate'`,
    [cityId, placeIds],
  );
