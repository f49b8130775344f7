import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { loadWorldCities } from '../features/cities/worldCities.js';
import {
  listBundledGuides,
  loadBundledGuide,
} from '../features/guides/bundledGuides.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);

// A concurrent process blocks on the INSERT until this transaction ends, and then skips the bundle.
export const loadBundleOnce = (db, bundleName, loadBundle) =>
  db.runTransaction(async transaction => {
    const { rowCount } = await transaction.query(
      'INSERT INTO loaded_bundles VALUES ($1) ON CONFLICT DO NOTHING',
      [bundleName],
    );
    if (rowCount === 1) await loadBundle(transaction);
  });

/** Migrates the database and loads new bundled content. Safe to run from several processes. */
export const prepareDatabase = async ({
  db,
  settings,
  mediaStore,
  clock,
  logger,
}) => {
  await runner({
    databaseUrl: settings.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  await loadBundleOnce(db, 'cities', loadWorldCities);
  for (const guideName of await listBundledGuides()) {
    await loadBundleOnce(db, `guides/${guideName}`, transaction =>
      loadBundledGuide(transaction, {
        guideName,
        mediaStore,
        now: clock.now(),
      }),
    );
  }
};
