import { withClient } from '../../dev/server/localDatabase.js';
import { createTestDatabase } from '../support/databases.js';
import { startServerProcess } from '../support/serverProcess.js';

test('processes that create the job queues at once all start', async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  await withClient(databaseUrl, client =>
    client.query('DROP SCHEMA pgboss CASCADE'),
  );

  const results = await Promise.allSettled(
    Array.from({ length: 3 }, () => startServerProcess({ databaseUrl })),
  );
  await Promise.all(results.map(({ value }) => value?.close()));
  await drop();

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
