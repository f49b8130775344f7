import { setTimeout as sleep } from 'node:timers/promises';
import { Cron } from 'croner';
import PgBoss from 'pg-boss';

// Bounds the jobs that a killed process repeats.
export const JOB_BATCH_SIZE = 100;
const POLLING_INTERVAL_MS = 500;
const CRON_POLLING_INTERVAL_MS = 60_000;
const STOP_TIMEOUT_MS = 5000;
// A job of a killed process is retried after it expires and the next maintenance run sees it.
const QUEUE_OPTIONS = {
  retryLimit: 8,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: 30,
};
const MAINTENANCE_INTERVAL_SECONDS = 5;

const toExecutor = db => ({
  executeSql: (text, values) => db.query(text, values),
});

/** Resolves when every one of `promises` has settled, or after `timeoutMs`. */
const waitForAll = (promises, timeoutMs) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs).unref();
    Promise.allSettled(promises).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

/** A job definition is `{ name, cron?, run(data, context) }`. A job runs at least once. */
export const createJobQueue = ({ db, logger }) => {
  const boss = new PgBoss({
    db: toExecutor(db),
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    // Its scheduler runs on boss.work; see runWorker.
    schedule: false,
  });
  const workers = [];
  const logQueueError = error =>
    logger.error({ err: error }, 'job queue failed');
  boss.on('error', logQueueError);

  // A failed job is settled separately, so that it does not repeat the rest of its batch.
  const runBatch = async (definition, jobs, context) => {
    const completedIds = [];
    const runJob = async job => {
      try {
        await definition.run(job.data, context);
        completedIds.push(job.id);
      } catch (error) {
        logger.error({ err: error, job: definition.name }, 'job failed');
        await boss.fail(definition.name, job.id).catch(logQueueError);
      }
    };
    await waitForAll(jobs.map(runJob), QUEUE_OPTIONS.expireInSeconds * 1000);
    if (completedIds.length > 0)
      await boss.deleteJob(definition.name, completedIds).catch(logQueueError);
  };

  // Not boss.work: it sleeps between full batches, and it does not handle a rejection of its own
  // completion query, so a database outage during a job terminates the process.
  const runWorker = async (definition, context, signal) => {
    const intervalMs = definition.cron
      ? CRON_POLLING_INTERVAL_MS
      : POLLING_INTERVAL_MS;
    while (!signal.aborted) {
      // fetch resolves to an empty batch while the database is unavailable.
      const jobs = await boss.fetch(definition.name, {
        batchSize: JOB_BATCH_SIZE,
      });
      await runBatch(definition, jobs, context);
      // sleep rejects only on abort, which ends the loop.
      if (jobs.length < JOB_BATCH_SIZE)
        await sleep(intervalMs, undefined, { signal }).catch(() => {});
    }
  };

  // Every process fires, and singletonSeconds discards the repeats while the job is queued.
  const scheduleJob = ({ name, cron }) =>
    new Cron(cron, { timezone: 'UTC', catch: logQueueError }, () =>
      boss.send(name, {}, { singletonSeconds: 60 }),
    );

  return {
    start: async (definitions, context) => {
      await boss.start();
      for (const definition of definitions) {
        await boss.createQueue(definition.name, QUEUE_OPTIONS);
        const abortController = new AbortController();
        workers.push({
          abortController,
          schedule: definition.cron && scheduleJob(definition),
          completion: runWorker(definition, context, abortController.signal),
        });
      }
    },
    /** The job exists only if `transaction` commits. */
    enqueue: (transaction, name, data) =>
      boss.send(name, data, { db: toExecutor(transaction) }),
    /** Queues one job for each element of `dataList`, in one statement. */
    enqueueMany: (transaction, name, dataList) =>
      boss.insert(
        dataList.map(data => ({ name, data })),
        { db: toExecutor(transaction) },
      ),
    stop: async () => {
      for (const { abortController, schedule } of workers) {
        schedule?.stop();
        abortController.abort();
      }
      await waitForAll(
        workers.map(worker => worker.completion),
        STOP_TIMEOUT_MS,
      );
      await boss.stop({ graceful: true, wait: true, timeout: STOP_TIMEOUT_MS });
    },
  };
};
