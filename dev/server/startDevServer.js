import http from 'node:http';
import express from 'express';
import { createServer } from '../../server/createServer.js';
import { createServerPushGateway } from '../push/serverGateway.js';

export const DEV_HOST = '127.0.0.1';
const DEV_SETTINGS = {
  appSecret: 'development-only-secret',
  mapStyleUrl: null,
  trustedProxyCount: 0,
};
const API_PATH = /^\/(v1\/|health$)/;

/**
 * Starts the API with the local push gateway on a loopback port. `createPageHandler(httpServer)`
 * returns the middleware for every other path. The remaining `parts` go to `createServer`.
 */
export const startDevServer = async ({
  port,
  settings,
  createPageHandler,
  ...parts
}) => {
  const pushGateway = createServerPushGateway();
  const server = await createServer({
    pushGateway,
    ...parts,
    settings: { ...DEV_SETTINGS, ...settings },
  });

  const pages = express();
  const httpServer = http.createServer((request, response) =>
    (API_PATH.test(request.url) ? server.app : pages)(request, response),
  );
  pushGateway.attach(httpServer, server.context.db);
  if (createPageHandler) pages.use(await createPageHandler(httpServer));
  const boundPort = await server.listen({ host: DEV_HOST, port, httpServer });

  return {
    url: `http://${DEV_HOST}:${boundPort}`,
    context: server.context,
    close: async () => {
      pushGateway.close();
      httpServer.closeAllConnections();
      await server.close();
    },
  };
};
