import PgBoss from 'pg-boss';

const BATCH_SIZE = 500;
const POLLING_INTERVAL_SECONDS = 0.5;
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

/** A job definition is `{ name, cron?, run(data, context) }`. A job runs at least once. */
export const createJobQueue = ({ db, logger }) => {
  const boss = new PgBoss({
    db: toExecutor(db),
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', error => logger.error({ err: error }, 'job queue failed'));

  // Each job is settled separately, so that one failure does not repeat the rest of its batch.
  const runJob = async (definition, job, context) => {
    try {
      await definition.run(job.data, context);
      await boss.deleteJob(definition.name, job.id);
    } catch (error) {
      logger.error({ err: error, job: definition.name }, 'job failed');
      await boss.fail(definition.name, job.id);
    }
  };

  return {
    start: async (definitions, context) => {
      await boss.start();
      for (const definition of definitions) {
        await boss.createQueue(definition.name, QUEUE_OPTIONS);
        if (definition.cron)
          await boss.schedule(definition.name, definition.cron);
        await boss.work(
          definition.name,
          {
            batchSize: BATCH_SIZE,
            pollingIntervalSeconds: definition.cron
              ? 60
              : POLLING_INTERVAL_SECONDS,
          },
          jobs =>
            Promise.all(jobs.map(job => runJob(definition, job, context))),
        );
      }
    },
    /** The job exists only if `transaction` commits. */
    enqueue: (transaction, name, data) =>
      boss.send(name, data, { db: toExecutor(transaction) }),
    stop: () => boss.stop({ graceful: true, wait: true, timeout: 5000 }),
  };
};
