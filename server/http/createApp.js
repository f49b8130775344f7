import express from 'express';
import helmet from 'helmet';
import { API_HEADER } from '../../common/apiHeader.js';
import { UUID_PATTERN } from '../../common/schemas/fields.js';
import { assertAccess, authenticateToken, readBearerToken } from './access.js';
import { NotFoundError, toApiError } from './errors.js';
import { parseInput } from './parseInput.js';

const parseJsonBody = express.json({ limit: '100kb' });

// Logs the route pattern only: URLs and headers contain tokens, member ids and city searches.
const createRequestLogger = logger => (request, response, next) => {
  const startTime = performance.now();
  response.on('finish', () =>
    logger.info(
      {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      },
      'request',
    ),
  );
  next();
};

const setApiHeaders = (_request, response, next) => {
  response.set({ [API_HEADER]: '1', 'Cache-Control': 'no-store' });
  next();
};

// Runs before the body is read, so an unauthorized upload is never buffered.
const createGuard =
  (route, { db }) =>
  async (request, response, next) => {
    const { params } = request;
    for (const [name, value] of Object.entries(params)) {
      if (!UUID_PATTERN.test(value)) throw new NotFoundError(name);
    }
    if (route.access !== 'public') {
      response.locals.user = await authenticateToken(
        db,
        readBearerToken(request),
        { findUser: route.findUser, params },
      );
      assertAccess(response.locals.user, route.access);
    }
    next();
  };

const createHandler = (route, context) => async (request, response) => {
  const result = await route.handle(
    {
      user: response.locals.user,
      params: request.params,
      query: route.query && parseInput(route.query, { ...request.query }),
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    },
    context,
  );
  if (response.headersSent) return;
  if (result === undefined) response.status(204).end();
  else response.json(result);
};

/** Builds the Express app from route definitions, which docs/architecture.md describes. */
export const createApp = (routes, context) => {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet(), setApiHeaders, createRequestLogger(context.logger));

  for (const route of routes) {
    const bodyParsers = route.body ? [route.parseBody ?? parseJsonBody] : [];
    app[route.method.toLowerCase()](
      route.path,
      createGuard(route, context),
      ...bodyParsers,
      createHandler(route, context),
    );
  }

  app.use(() => {
    throw new NotFoundError('Route');
  });
  app.use((error, _request, response, _next) => {
    const apiError = toApiError(error, context.logger);
    response.status(apiError.status).json({ error: apiError });
  });
  return app;
};
