import { getFieldErrors, getLatestToday } from '@foldline/contract';
import { minBy } from 'es-toolkit';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import {
  getBodySchema,
  type PublicInput,
  type Route,
} from '../routes/defineRoute';
import { ApiError, createNotFoundError } from '../services/ApiError';
import type { ServiceContext } from '../services/context';
import { authenticateRequest } from './authenticate';
import { getClientAddress } from './clientAddress';
import { readJsonBody, readUploadedFile } from './readBody';

/** For a union, the error of the member with the fewest invalid top-level fields. */
function getClosestError(error: z.ZodError): z.ZodError {
  const [issue] = error.issues;
  if (issue?.code !== 'invalid_union' || issue.path.length > 0) return error;
  const closestIssues = minBy(
    issue.errors,
    issues => issues.filter(({ path }) => path.length === 1).length,
  );
  return new z.ZodError(closestIssues ?? error.issues);
}

function parseInput(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  if (result?.error) {
    const error = getClosestError(result.error);
    const message = error.issues[0]?.message ?? 'Check your input';
    throw new ApiError('invalid_input', message, {
      fields: getFieldErrors(error),
    });
  }
  return result?.data;
}

async function readInput(
  route: Route,
  context: ServiceContext,
  request: Request,
  response: Response,
): Promise<PublicInput> {
  const params = route.params?.safeParse(request.params);
  // A malformed id names no record.
  if (params?.error) throw createNotFoundError('item');

  const body = route.fileField
    ? await readUploadedFile(request, response, route.fileField)
    : route.body && (await readJsonBody(request, response));
  const now = context.clock.now();
  return {
    params: params?.data,
    query: parseInput(route.query, request.query),
    body: parseInput(getBodySchema(route, getLatestToday(now)), body),
    clientAddress: getClientAddress(request),
    now,
    context,
  };
}

function sendReply(route: Route, response: Response, reply: unknown): void {
  if (!route.response) {
    response.status(204).end();
  } else if ('contentType' in route.response) {
    const { contentType, cacheControl, fileName } = route.response;
    if (fileName) response.attachment(fileName);
    if (cacheControl) {
      response.set('Cache-Control', cacheControl).vary('Authorization');
    }
    response.type(contentType).send(reply);
  } else {
    response.json(reply);
  }
}

/** Authenticates before it reads the body, then validates and runs `route`. */
export function createRouteHandler(
  route: Route,
  context: ServiceContext,
): RequestHandler {
  return async (request, response) => {
    const reply = route.isPublic
      ? await route.handle(await readInput(route, context, request, response))
      : await route.handle({
          ...(await authenticateRequest(request, context.clock.now())),
          ...(await readInput(route, context, request, response)),
        });
    sendReply(route, response, reply);
  };
}
