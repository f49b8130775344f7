import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const DEADLOCK_CODE = '40P01';
const MAX_DEADLOCK_ATTEMPTS = 3;

const types = new pg.TypeOverrides();
// pg's default parser converts DATE to local midnight, which shifts the day between time zones.
types.setTypeParser(pg.types.builtins.DATE, value => value);
types.setTypeParser(pg.types.builtins.INT8, Number);

const CONNECTION_ERROR_CODE =
  /^(08|53|57P|55000$|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
// pg reports these failures without a code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export const isConnectionError = error =>
  CONNECTION_ERROR_CODE.test(error.code ?? '') ||
  CONNECTION_ERROR_MESSAGE.test(error.message);

// Cascades lock rows in no fixed order: two members who follow each other can deadlock by deleting
// their accounts at once. PostgreSQL then rolls one transaction back, and it is safe to repeat.
const retryOnDeadlock = async runAttempt => {
  for (let attemptNo = 1; ; attemptNo++) {
    try {
      return await runAttempt();
    } catch (error) {
      if (error.code !== DEADLOCK_CODE || attemptNo === MAX_DEADLOCK_ATTEMPTS)
        throw error;
    }
  }
};

export const createDatabase = ({ databaseUrl, logger, poolSize = 9 }) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An unhandled error event on the pool or on a checked-out client terminates the process.
  const logConnectionError = error =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const attemptTransaction = async callback => {
    const client = await pool.connect();
    let isBroken = false;
    try {
      await client.query('BEGIN');
      const result = await callback(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isBroken = true;
      });
      throw error;
    } finally {
      client.release(isBroken);
    }
  };

  return {
    query: (statement, values) =>
      retryOnDeadlock(() => pool.query(statement, values)),
    /** Returns the result of `callback(transaction)`, which runs again after a deadlock. */
    runTransaction: callback =>
      retryOnDeadlock(() => attemptTransaction(callback)),
    close: () => pool.end(),
  };
};
