import { createDatabase } from '../db/database.js';
import { prepareDatabase } from '../db/prepareDatabase.js';
import { postgresMediaStore } from '../features/media/postgresMediaStore.js';
import { createLogger } from '../logger.js';
import { readSettings } from '../settings.js';
import { systemClock } from '../time.js';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

const runWithDatabase = async callback => {
  const settings = readSettings(process.env, ['DATABASE_URL']);
  const logger = createLogger({ level: 'error' });
  const db = createDatabase({ databaseUrl: settings.databaseUrl, logger });
  const context = {
    db,
    settings,
    logger,
    clock: systemClock,
    mediaStore: postgresMediaStore,
  };
  try {
    // Fails with one line for a wrong DATABASE_URL, where the migration runner prints a stack trace.
    await db.query('SELECT 1');
    await prepareDatabase(context);
    return await callback(context);
  } finally {
    await db.close();
  }
};

/**
 * Runs the npm script `name` on the migrated database at DATABASE_URL. `run(args, context)` receives
 * one argument for each of `argumentNames`, and resolves to the text to print. The message of an error
 * that it throws goes to stderr.
 */
export const runCommand = async ({ name, argumentNames, run }) => {
  const args = process.argv.slice(2);
  if (args.length !== argumentNames.length) {
    console.error(`Usage: npm run ${name} -- ${argumentNames.join(' ')}`);
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }
  try {
    console.log(await runWithDatabase(context => run(args, context)));
  } catch (error) {
    console.error(`${name} failed: ${error.message || error.code}`);
    process.exitCode = FAILURE_EXIT_CODE;
  }
};
