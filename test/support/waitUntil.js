import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `readValue` until it resolves to a truthy value, and returns that value. */
export const waitUntil = async (readValue, { timeoutMs = 20_000 } = {}) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${readValue}`);
};

/** Resolves when no job is running or due, not counting periodic jobs, which alone have `singleton_on`. */
export const waitForJobs = (db, options) =>
  waitUntil(async () => {
    const { rowCount } = await db.query(
      `SELECT FROM pgboss.job
       WHERE state < 'completed' AND start_after < now() + interval '1 minute'
         AND singleton_on IS NULL`,
    );
    return rowCount === 0;
  }, options);
