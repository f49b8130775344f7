import { existsSync } from 'node:fs';
import os from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DATABASE_MISSING_CODE = '3D000';

/** The local server as the operating system's user. A Unix socket allows peer authentication. */
export const buildLocalDatabaseUrl = databaseName => {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  const url = `postgres://${encodeURIComponent(os.userInfo().username)}@localhost/${databaseName}`;
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
};

export const replaceDatabaseName = (databaseUrl, databaseName) =>
  Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;

/** Runs `callback(client)` on a connection of its own. */
export const withClient = async (databaseUrl, callback) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
};

export const createDatabaseIfMissing = async databaseUrl => {
  try {
    await withClient(databaseUrl, () => {});
  } catch (error) {
    if (error.code !== DATABASE_MISSING_CODE) throw error;
    const databaseName = decodeURIComponent(
      new URL(databaseUrl).pathname.slice(1),
    );
    await withClient(replaceDatabaseName(databaseUrl, 'postgres'), client =>
      client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
      ),
    );
  }
};
