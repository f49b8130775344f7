import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import express from 'express';
import { createServer as createViteServer } from 'vite';
import { createLogger } from '../server/logger.js';
import { readSettings } from '../server/settings.js';
import { closeOnSignal } from '../server/shutdown.js';
import { systemClock } from '../server/time.js';
import { viteConfig } from './browser/viteConfig.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { createFileMediaStore } from './server/fileMediaStore.js';
import {
  buildLocalDatabaseUrl,
  createDatabaseIfMissing,
} from './server/localDatabase.js';
import { createMailInbox } from './server/mailInbox.js';
import { DEV_HOST, startDevServer } from './server/startDevServer.js';

// Outside the checkout, because every checkout on this computer shares the dev database.
const MEDIA_DIRECTORY = path.join(os.homedir(), '.wrenway-dev', 'media');

const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

const assertPortAvailable = async port => {
  const probe = net.createServer();
  try {
    await once(probe.listen(port, DEV_HOST), 'listening');
    await once(probe.close(), 'close');
  } catch (error) {
    throw new Error(
      `Port ${port} is not available (${error.code}): stop the program that uses it, or set PORT to another one.`,
    );
  }
};

const assertDatabaseAvailable = async databaseUrl => {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}): start it with a role "${os.userInfo().username}" that may create databases, or set DATABASE_URL.`,
    );
  }
};

const startDevelopment = async () => {
  const {
    databaseUrl = buildLocalDatabaseUrl('wrenway_dev'),
    port,
    mapStyleUrl,
  } = readSettings(process.env, []);
  await assertPortAvailable(port);
  await assertDatabaseAvailable(databaseUrl);

  const mailer = createMailInbox({
    onMail: ({ to, subject, code }) =>
      console.log(
        code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`,
      ),
  });
  let vite;
  const server = await startDevServer({
    port,
    settings: { databaseUrl, mapStyleUrl },
    logger: createLogger({ level: 'warn' }),
    clock: systemClock,
    mailer,
    mediaStore: createFileMediaStore(MEDIA_DIRECTORY),
    createPageHandler: async httpServer => {
      vite = await createViteServer({
        ...viteConfig,
        server: {
          middlewareMode: true,
          hmr: { server: httpServer },
          warmup: { clientFiles: ['main.jsx'] },
        },
      });
      return [
        express
          .Router()
          .get('/dev/mail', (_request, response) =>
            response.json(mailer.listMails()),
          ),
        vite.middlewares,
      ];
    },
  });
  closeOnSignal(async () => {
    await vite.close();
    await server.close();
  });
  await seedDemoData(server.context);
  console.log(`Wrenway is running at ${server.url}`);
};

await startDevelopment().catch(error => exitWithMessage(error.message));
