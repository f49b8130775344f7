import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { seedDemoData } from '../../dev/demo/seedDemoData.js';
import {
  buildLocalDatabaseUrl,
  replaceDatabaseName,
  withClient,
} from '../../dev/server/localDatabase.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { postgresMediaStore } from '../../server/features/media/postgresMediaStore.js';
import { createLogger } from '../../server/logger.js';
import { systemClock } from '../../server/time.js';

// A template is rebuilt when a file in one of its source directories changes.
const BASE_SOURCES = [
  'server/db',
  'server/data',
  'server/features/cities',
  'server/features/guides',
];
const TEMPLATE_SOURCES = {
  base: BASE_SOURCES,
  demo: [...BASE_SOURCES, 'dev/demo', 'dev/art'],
};

const ADMIN_URL = process.env.DATABASE_URL ?? buildLocalDatabaseUrl('postgres');
const CHECKOUT_ID = createHash('sha1')
  .update(process.cwd())
  .digest('hex')
  .slice(0, 8);

const runAdminQuery = (text, values) =>
  withClient(ADMIN_URL, client => client.query(text, values));

const buildTemplateName = templateKind =>
  `wrenway_template_${CHECKOUT_ID}_${templateKind}`;

const hashDirectories = async directories => {
  const hash = createHash('sha1');
  for (const directory of directories) {
    for (const fileName of (
      await readdir(directory, { recursive: true })
    ).sort()) {
      if (path.extname(fileName))
        hash.update(await readFile(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex');
};

/** Builds the `base` template (migrations, cities and guides) or the `demo` one (base and demo data). */
export const prepareTemplate = async templateKind => {
  const name = buildTemplateName(templateKind);
  const sourceHash = await hashDirectories(TEMPLATE_SOURCES[templateKind]);
  const { rowCount } = await runAdminQuery(
    "SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2",
    [name, sourceHash],
  );
  if (rowCount === 1) return;

  await runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  await runAdminQuery(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateKind === 'base' ? 'template0' : buildTemplateName('base')}`,
  );
  const server = await startDevServer({
    port: 0,
    settings: { databaseUrl: replaceDatabaseName(ADMIN_URL, name) },
    logger: createLogger({ level: 'error' }),
    clock: systemClock,
    mediaStore: postgresMediaStore,
  });
  try {
    if (templateKind === 'demo') await seedDemoData(server.context);
    await server.context.db.query('VACUUM ANALYZE');
  } finally {
    await server.close();
  }
  await runAdminQuery(`COMMENT ON DATABASE ${name} IS '${sourceHash}'`);
};

/** Returns `{ databaseUrl, drop }` for a copy of the `base` or `demo` template, or for an `empty` database. */
export const createTestDatabase = async (templateKind = 'base') => {
  const name = `wrenway_test_${CHECKOUT_ID}_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${templateKind === 'empty' ? 'template0' : buildTemplateName(templateKind)}`,
  );
  return {
    databaseUrl: replaceDatabaseName(ADMIN_URL, name),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
