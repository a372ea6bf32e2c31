import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern only: never the URL, a header or a body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route: string | undefined = request.route?.path;
      logger[route === '/health' ? 'debug' : 'info'](
        {
          method: request.method,
          route,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request',
      );
    });
    next();
  };
}
