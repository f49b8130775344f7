import { once } from 'node:events';
import http from 'node:http';
import { createDatabase } from './db/database.js';
import { prepareDatabase } from './db/prepareDatabase.js';
import { acquireLock } from './db/rows.js';
import { socketHandlers } from './features/chat/socketHandlers.js';
import { createGuideCache } from './features/guides/guideCache.js';
import { jobs, routes } from './features/index.js';
import { createApp } from './http/createApp.js';
import { createJobQueue } from './jobQueue.js';
import { createRateLimits } from './limits/rateLimits.js';
import { createRealtime } from './realtime/createRealtime.js';

const JOB_POOL_SIZE = 3;

/** Prepares the database and starts the job workers. Without `pushGateway`, no push is queued. */
export const createServer = async ({
  settings,
  logger,
  clock,
  mailer,
  mediaStore,
  pushGateway,
}) => {
  const db = createDatabase({ databaseUrl: settings.databaseUrl, logger });
  // Jobs have their own connections, so that a batch never queues ahead of a request.
  const jobDb = createDatabase({
    databaseUrl: settings.databaseUrl,
    logger,
    poolSize: JOB_POOL_SIZE,
  });
  await prepareDatabase({ db, settings, mediaStore, clock, logger });

  const context = {
    settings,
    logger,
    clock,
    mailer,
    mediaStore,
    pushGateway,
    db,
    guideCache: createGuideCache({ db, settings, clock, mediaStore }),
    rateLimits: createRateLimits({ db, settings, clock }),
    jobQueue: createJobQueue({ db: jobDb, logger }),
    realtime: createRealtime({ db, settings, logger }),
  };
  // pg-boss deadlocks when two processes create their queues at once.
  await db.runTransaction(async transaction => {
    await acquireLock(transaction, 'jobQueueStart');
    await context.jobQueue.start(jobs, { ...context, db: jobDb });
  });
  const app = createApp(routes, context);

  return {
    app,
    context,
    /** Resolves to the bound port. `httpServer` lets the caller mount `app` in a server of its own. */
    listen: async ({ host, port, httpServer = http.createServer(app) }) => {
      await context.realtime.start(httpServer, socketHandlers, context);
      await once(httpServer.listen(port, host), 'listening');
      return httpServer.address().port;
    },
    close: async () => {
      await context.realtime.close();
      await context.jobQueue.stop();
      await Promise.all([db.close(), jobDb.close()]);
    },
  };
};
