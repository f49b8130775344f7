import { POSTCARD_PUSH_JOB_NAME } from '../../../server/features/postcards/jobs.js';
import { JOB_BATCH_SIZE } from '../../../server/jobQueue.js';
import { insertFollowers, publishPostcard } from '../../support/postcards.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { waitForJobs, waitUntil } from '../../support/waitUntil.js';
import { setUpServer } from '../support/setUpServer.js';

const FOLLOWER_COUNT = JOB_BATCH_SIZE * 5;
const server = setUpServer();
const serverProcesses = [];

afterEach(() => Promise.all(serverProcesses.map(({ kill }) => kill())));

const startWorkerProcess = async () => {
  serverProcesses.push(
    await startServerProcess({ databaseUrl: server.databaseUrl }),
  );
  return serverProcesses.at(-1);
};

/** While `callback` runs, a worker can send pushes but cannot record that it did. */
const blockJobCompletion = async callback => {
  await server.db.query(`
    CREATE FUNCTION wait_for_test_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN OLD; END';
    CREATE TRIGGER wait_for_test_lock BEFORE DELETE ON pgboss.job FOR EACH ROW
      WHEN (OLD.name = '${POSTCARD_PUSH_JOB_NAME}') EXECUTE FUNCTION wait_for_test_lock()`);
  await server.db.runTransaction(async transaction => {
    await transaction.query('SELECT pg_advisory_xact_lock(1)');
    await callback();
  });
};

const expireActiveJobs = () =>
  server.db.query(
    "UPDATE pgboss.job SET started_on = started_on - expire_in WHERE state = 'active'",
  );

test("a postcard's pushes finish after the sending process is killed", async () => {
  // The in-process server only answers requests here.
  await server.context.jobQueue.stop();
  const author = await server.createMember();
  const followerIds = await insertFollowers(server, author, FOLLOWER_COUNT);
  const firstProcess = await startWorkerProcess();

  await blockJobCompletion(async () => {
    await publishPostcard(server, author);
    await waitUntil(() => firstProcess.sentPushes.length > 0);
    await firstProcess.kill();
  });
  const secondProcess = await startWorkerProcess();
  await expireActiveJobs();
  await waitForJobs(server.db, { timeoutMs: 60_000 });

  // An unrecorded push is sent again with the same id, by which a gateway discards it.
  const recipientsByPushId = new Map(
    [...firstProcess.sentPushes, ...secondProcess.sentPushes].map(push => [
      push.payload.id,
      push.userId,
    ]),
  );
  expect(firstProcess.sentPushes.length).toBeLessThanOrEqual(JOB_BATCH_SIZE);
  expect([...recipientsByPushId.values()].sort()).toEqual(followerIds.sort());
}, 120_000);
