import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { createTestDatabase } from '../support/databases.js';
import { createHttpClient } from '../support/httpClient.js';
import { createRouteScenario } from './support/routeScenario.js';
import { ROUTE_TABLE } from './support/routeTable.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const runProgram = promisify(execFile);
const dumpPath = path.join(os.tmpdir(), `wrenway-${randomUUID()}.dump`);
let restoredDatabase, restoredServer;

afterAll(async () => {
  await restoredServer?.close();
  await restoredDatabase?.drop();
  await rm(dumpPath, { force: true });
});

test('a dump restored into a new database serves the same data and images', async () => {
  const { caller, sendRoute } = await createRouteScenario(server, {
    role: 'editor',
  });
  restoredDatabase = await createTestDatabase('empty');
  const { databaseUrl } = restoredDatabase;

  await runProgram('pg_dump', [
    '--format=custom',
    '--compress=0',
    `--file=${dumpPath}`,
    server.databaseUrl,
  ]);
  await runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);

  const { logger, clock, mediaStore } = server.context;
  restoredServer = await startDevServer({
    port: 0,
    settings: { databaseUrl },
    logger,
    clock,
    mediaStore,
  });
  const restoredClient = createHttpClient(restoredServer.url, caller.token);
  for (const { route } of ROUTE_TABLE.filter(row =>
    row.route.startsWith('GET'),
  )) {
    expect([route, (await sendRoute(route, restoredClient)).body]).toEqual([
      route,
      (await sendRoute(route)).body,
    ]);
  }
}, 120_000);
