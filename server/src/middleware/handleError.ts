import { finished } from 'node:stream';
import { ERROR_STATUS, type ErrorBody } from '@foldline/contract';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { isTransientError } from '../db/isTransientError';
import { ApiError } from '../services/ApiError';
import { createUnreadableRequestError } from './readBody';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // Express throws this for a path with invalid percent-encoding.
  if (error instanceof URIError) return createUnreadableRequestError();
  return isTransientError(error)
    ? new ApiError(
        'unavailable',
        "Foldline isn't available right now. Try again soon.",
      )
    : new ApiError('internal', 'Something went wrong on our side. Try again.');
}

/**
 * Sends `body` at once, but ends the response only after the request. Ending it
 * can close the socket, which a client in mid-upload sees as a broken pipe.
 */
function sendError(
  request: Request,
  response: Response,
  body: ErrorBody,
): void {
  const json = Buffer.from(JSON.stringify(body));
  response.type('json').set('Content-Length', String(json.length)).write(json);
  finished(request.resume(), () => response.end());
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, fields, retryAfterSeconds } = toApiError(error);
    const status = ERROR_STATUS[code];
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    sendError(request, response.status(status), {
      error: { code, message, fields },
    });
  };
}
