import { hash } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

// NOTIFY rejects a payload of 8000 bytes, which the adapter's default threshold lets through.
const MAX_NOTIFY_BYTES = 7999;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

const prepareStatement = text => ({ name: hash('sha1', text), text });

/**
 * Socket.IO's PostgreSQL adapter. It publishes through `db`, and listens on one connection outside
 * the pool, because it neither handles the errors of a dropped client nor releases it.
 * `events` emits `listening` after each LISTEN, and `failure` when a broadcast may have been lost.
 */
export const createPostgresAdapter = ({ db, databaseUrl, logger }) => {
  const events = new EventEmitter();
  let listenClient = null;
  let isClosed = false;

  const logFailure = error =>
    logger.warn({ err: error }, 'socket adapter failed');

  const reportFailure = error => {
    logFailure(error);
    events.emit('failure');
  };

  // The adapter skips its errorHandler when a broadcast with an attachment fails.
  const runQuery = (text, values) =>
    db.query(prepareStatement(text), values).catch(error => {
      events.emit('failure');
      throw error;
    });

  // The adapter reconnects on `end`, so that listener is removed first.
  const endListenClient = () => listenClient?.removeAllListeners('end').end();

  const connectListenClient = async () => {
    // The adapter retries a rejection forever, even after it is closed.
    if (isClosed) return new Promise(() => {});
    // A drop during LISTEN schedules two reconnects; two clients would double every broadcast.
    endListenClient();
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    listenClient = client;
    client.on('error', logFailure);
    await client.connect();
    // The adapter's only query on this client is LISTEN.
    client.once('drain', () => events.emit('listening'));
    return Object.assign(client, { release: () => {} });
  };

  return {
    events,
    adapter: createAdapter(
      { query: runQuery, connect: connectListenClient },
      {
        payloadThreshold: MAX_NOTIFY_BYTES,
        errorHandler: reportFailure,
      },
    ),
    close: async () => {
      isClosed = true;
      await endListenClient();
    },
  };
};
