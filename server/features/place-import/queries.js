import { queryRows } from '../../db/rows.js';

const BATCH_SIZE = 2000;

/** Maps each source id of the city to whether its place is curated. A bundled candidate has a tip. */
export const findCurationStates = async (db, { cityId }) => {
  const rows = await queryRows(
    db,
    `SELECT source_id, status <> 'candidate' OR tip <> '' AS is_curated
     FROM places WHERE city_id = $1 AND source_id IS NOT NULL`,
    [cityId],
  );
  return new Map(rows.map(row => [row.sourceId, row.isCurated]));
};

/** Writes `candidates`, results of `buildCandidate`. Returns the number of inserted or changed rows. */
export const upsertCandidates = async (transaction, { cityId, candidates }) => {
  const columns = Object.keys(candidates[0] ?? {});
  const qualifyColumns = table => columns.map(column => `${table}.${column}`);
  let writtenCount = 0;
  for (let index = 0; index < candidates.length; index += BATCH_SIZE) {
    const { rowCount } = await transaction.query(
      `INSERT INTO places (city_id, status, ${columns})
       SELECT $1, 'candidate', ${columns} FROM json_populate_recordset(NULL::places, $2)
       ON CONFLICT (city_id, source_id) DO UPDATE SET (${columns}) = (${qualifyColumns('excluded')})
       WHERE (${qualifyColumns('places')}) IS DISTINCT FROM (${qualifyColumns('excluded')})`,
      [cityId, JSON.stringify(candidates.slice(index, index + BATCH_SIZE))],
    );
    writtenCount += rowCount;
  }
  return writtenCount;
};
