import { readdir } from 'node:fs/promises';
import { loadBundleOnce } from '../../server/db/prepareDatabase.js';
import { queryRow } from '../../server/db/rows.js';
import {
  buildDemoEmail,
  DEMO_CITY_GEONAMES_IDS,
  DEMO_MEMBERS,
} from './members.js';

const SEEDS_DIRECTORY = new URL('seeds/', import.meta.url);

/** Returns `{ memberIds, cityIds }` by demo key. A deleted member or city has no id. */
export const findDemoIds = async db => {
  const ids = { memberIds: {}, cityIds: {} };
  for (const key of Object.keys(DEMO_MEMBERS)) {
    ids.memberIds[key] = (
      await queryRow(db, 'SELECT id FROM users WHERE email = $1', [
        buildDemoEmail(key),
      ])
    )?.id;
  }
  for (const [key, geonamesId] of Object.entries(DEMO_CITY_GEONAMES_IDS)) {
    ids.cityIds[key] = (
      await queryRow(db, 'SELECT id FROM cities WHERE geonames_id = $1', [
        geonamesId,
      ])
    )?.id;
  }
  return ids;
};

/**
 * Runs the files in seeds/ in name order. A file exports `seedOnce(context, ids)`, which runs once per
 * database with a transaction as `context.db`, and may export `refreshSeed(context, ids)`, which runs
 * on every start.
 */
export const seedDemoData = async context => {
  for (const fileName of (await readdir(SEEDS_DIRECTORY)).sort()) {
    const { seedOnce, refreshSeed } = await import(
      new URL(fileName, SEEDS_DIRECTORY).href
    );
    await loadBundleOnce(context.db, `demo/${fileName}`, async transaction =>
      seedOnce({ ...context, db: transaction }, await findDemoIds(transaction)),
    );
    await refreshSeed?.(context, await findDemoIds(context.db));
  }
};
