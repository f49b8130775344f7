import { createServer } from './createServer.js';
import { postgresMediaStore } from './features/media/postgresMediaStore.js';
import { createLogger } from './logger.js';
import { readSettings } from './settings.js';
import { closeOnSignal } from './shutdown.js';
import { createSmtpMailer } from './smtpMailer.js';
import { systemClock } from './time.js';

try {
  const settings = readSettings(process.env);
  const logger = createLogger();
  const server = await createServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    mediaStore: postgresMediaStore,
  });
  const port = await server.listen(settings);
  closeOnSignal(server.close);
  logger.info({ host: settings.host, port }, 'listening');
} catch (error) {
  console.error(`Server startup failed: ${error.message || error.code}`);
  process.exit(1);
}
