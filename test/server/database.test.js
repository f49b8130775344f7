import { acquireLock, queryRows } from '../../server/db/rows.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

test('both transactions of a deadlock commit', async () => {
  const acquiredNames = new Set();
  const lockInOrder = (firstName, secondName) =>
    server.db.runTransaction(async transaction => {
      await acquireLock(transaction, firstName);
      acquiredNames.add(firstName);
      await waitUntil(() => acquiredNames.has(secondName));
      await acquireLock(transaction, secondName);
      return firstName;
    });

  expect(
    await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]),
  ).toEqual(['a', 'b']);
});

test('every foreign key to a table with deletions has an index', async () => {
  const tablesWithoutDeletions = ['users', 'reports', 'moderation_actions'];
  const unindexedKeys = await queryRows(
    server.db,
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND connamespace = 'public'::regnamespace
       AND confrelid <> ALL ($1::regclass[])
       AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`,
    [tablesWithoutDeletions],
  );
  expect(unindexedKeys).toEqual([]);
});
