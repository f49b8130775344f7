import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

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

  /** Runs `callback(transaction)` in a transaction, and returns its result. */
  const runTransaction = async callback => {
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
    query: (statement, values) => pool.query(statement, values),
    runTransaction,
    close: () => pool.end(),
  };
};
