import { deleteAccount } from '../../server/features/account/deleteAccount.js';
import { deleteCity } from '../../server/features/editor-cities/queries.js';
import { waitUntil } from '../support/waitUntil.js';
import { createRouteScenario } from './support/routeScenario.js';
import { ROUTE_TABLE } from './support/routeTable.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();

const WRITE_ROWS = ROUTE_TABLE.filter(
  ({ route, access }) => !route.startsWith('GET') && access !== 'public',
);

const hasBlockedQuery = async () => {
  const { rowCount } = await server.db.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
};

/** Commits `runDeletion(transaction)` once `sendRequest` has finished or waits for a lock. */
const sendBeforeCommit = async (runDeletion, sendRequest) => {
  let pendingResponse;
  await server.db.runTransaction(async transaction => {
    await runDeletion(transaction);
    let isAnswered = false;
    pendingResponse = sendRequest().finally(() => {
      isAnswered = true;
    });
    await waitUntil(() => isAnswered || hasBlockedQuery());
  });
  return pendingResponse;
};

const deleteAccountIn = (transaction, user) =>
  deleteAccount(
    { user },
    {
      ...server.context,
      db: { runTransaction: callback => callback(transaction) },
    },
  );

test.each(WRITE_ROWS.filter(row => row.access !== 'editor'))(
  '$route during the deletion of the caller’s account is no server error',
  async ({ route }) => {
    const { caller, sendRoute } = await createRouteScenario(server);
    const { status } = await sendBeforeCommit(
      transaction => deleteAccountIn(transaction, caller),
      () => sendRoute(route),
    );
    expect(status).toBeLessThan(500);
  },
);

test.each(
  WRITE_ROWS.filter(row => /:cityId|:placeId|stay-interests$/.test(row.route)),
)(
  '$route during the deletion of its city is no server error',
  async ({ route }) => {
    const { params, sendRoute } = await createRouteScenario(server, {
      role: 'editor',
    });
    const { status } = await sendBeforeCommit(
      transaction => deleteCity(transaction, params),
      () => sendRoute(route),
    );
    expect(status).toBeLessThan(500);
  },
);
