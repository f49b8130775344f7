import { promisify } from 'node:util';
import { createMailInbox } from '../../dev/server/mailInbox.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { postgresMediaStore } from '../../server/features/media/postgresMediaStore.js';
import { createLogger } from '../../server/logger.js';
import { closeOnSignal } from '../../server/shutdown.js';
import { systemClock } from '../../server/time.js';

const MEMORY_SAMPLE_INTERVAL_MS = 100;

const sendReport = promisify(process.send.bind(process));

// A test run that is interrupted must not leave this process behind.
process.on('disconnect', () => process.exit(1));

// Sampled, because on Linux maxRSS includes the parent's memory at the fork.
let peakMemoryBytes = process.memoryUsage.rss();
setInterval(() => {
  peakMemoryBytes = Math.max(peakMemoryBytes, process.memoryUsage.rss());
}, MEMORY_SAMPLE_INTERVAL_MS).unref();
process.on('message', () => sendReport({ peakMemoryBytes }));

const server = await startDevServer({
  port: Number(process.env.PORT),
  settings: { databaseUrl: process.env.DATABASE_URL },
  logger: createLogger({ level: process.env.LOG_LEVEL }),
  clock: systemClock,
  mailer: createMailInbox(),
  mediaStore: postgresMediaStore,
  pushGateway: {
    send: (userId, payload) => sendReport({ push: { userId, payload } }),
  },
});
closeOnSignal(server.close);
await sendReport({ url: server.url });
