import { createJobQueue } from '../../server/jobQueue.js';
import { createLogger } from '../../server/logger.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const JOB_NAME = 'record-value';
let jobQueue, recordedValues, isDatabaseDown, refusedQueryCount;

beforeEach(async () => {
  recordedValues = [];
  isDatabaseDown = false;
  refusedQueryCount = 0;
  const db = {
    query: async (text, values) => {
      if (!isDatabaseDown) return server.db.query(text, values);
      refusedQueryCount++;
      throw new Error('Connection terminated');
    },
  };
  const recordValue = ({ value, stopsDatabase }) => {
    recordedValues.push(value);
    if (stopsDatabase) isDatabaseDown = true;
  };
  jobQueue = createJobQueue({ db, logger: createLogger({ level: 'silent' }) });
  await jobQueue.start([{ name: JOB_NAME, run: recordValue }], {});
});
afterEach(() => jobQueue.stop());

const runJob = async data => {
  await jobQueue.enqueue(server.db, JOB_NAME, data);
  await waitUntil(() => recordedValues.includes(data.value));
};

test('jobs of a rolled-back transaction do not run', async () => {
  await expect(
    server.db.runTransaction(async transaction => {
      await jobQueue.enqueue(transaction, JOB_NAME, { value: 1 });
      await jobQueue.enqueueMany(transaction, JOB_NAME, [{ value: 2 }]);
      throw new Error('Rollback');
    }),
  ).rejects.toThrow('Rollback');
  await runJob({ value: 3 });

  expect(recordedValues).toEqual([3]);
});

test('the worker continues after a database outage during a job', async () => {
  await runJob({ value: 1, stopsDatabase: true });
  await waitUntil(() => refusedQueryCount > 2);
  isDatabaseDown = false;
  await runJob({ value: 2 });

  expect(recordedValues).toEqual([1, 2]);
});

test('a periodic job is queued after the database refused it once', async () => {
  const name = 'periodic-job';
  let insertCount = 0;
  const db = {
    query: async (text, values) => {
      const isInsert = text.includes('INSERT INTO') && values?.includes(name);
      if (isInsert && ++insertCount === 1)
        throw new Error('Connection terminated');
      return server.db.query(text, values);
    },
  };
  const loggedErrors = [];
  const periodicQueue = createJobQueue({
    db,
    logger: { error: ({ err }) => loggedErrors.push(err.message) },
  });
  const countJobs = async () =>
    (await server.db.query('SELECT FROM pgboss.job WHERE name = $1', [name]))
      .rowCount;

  await periodicQueue.start([{ name, cron: '* * * * * *', run: () => {} }], {});
  await waitUntil(async () => (await countJobs()) > 0).finally(
    periodicQueue.stop,
  );

  expect(loggedErrors).toEqual(['Connection terminated']);
});
