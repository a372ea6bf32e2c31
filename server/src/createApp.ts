import express, { type Express } from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './middleware/handleError';
import { createRouteHandler } from './middleware/handleRoute';
import { createRequestLogger } from './middleware/logRequests';
import type { Route } from './routes/defineRoute';
import { createNotFoundError } from './services/ApiError';
import type { ServiceContext } from './services/context';

export function createApp(
  routes: Route[],
  context: ServiceContext,
  trustedProxies: string[],
): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  // Replies are either uncacheable or immutable, so hashing them gains nothing.
  app.disable('etag');
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    app[route.method](route.path, createRouteHandler(route, context));
  }
  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
