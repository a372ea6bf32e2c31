import type { ErrorCode, IsoDate } from '@foldline/contract';
import { z } from 'zod';
import type { Caller } from '../services/accounts/caller';
import type { ServiceContext } from '../services/context';

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export type FileField = 'image' | 'file';

export const uploadedFileSchema = z.object({
  fileName: z.string(),
  bytes: z.instanceof(Buffer),
});
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

/** Declares a binary response. The handler returns the bytes. */
interface FileResponse {
  contentType: string;
  cacheControl?: string;
  /** Makes the response a download with this name. */
  fileName?: string;
}

type ResponseSpec = z.ZodType | FileResponse | undefined;

type Reply<Response> = Response extends z.ZodType
  ? z.output<Response>
  : Response extends FileResponse
    ? Uint8Array
    : void;

export interface PublicInput<
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  params: Params;
  query: Query;
  body: Body;
  now: Date;
  clientAddress: string;
  context: ServiceContext;
}

export interface Credentials {
  caller: Caller;
  token: string;
}

interface RouteSpec<Params, Query, Body, Response, ExtraInput> {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** A function receives the latest date that is "today" in any time zone. */
  body?: z.ZodType<Body> | ((today: IsoDate) => z.ZodType<Body>);
  /** Makes the body multipart, with an `UploadedFile` in this field. */
  fileField?: FileField;
  /** Without it, the route answers 204. */
  response?: Response;
  /** Error codes beyond those of validation and authentication. */
  errors?: ErrorCode[];
  handle(
    input: PublicInput<Params, Query, Body> & ExtraInput,
  ): Promise<NoInfer<Reply<Response>>>;
}

type AnyRouteSpec<ExtraInput> = RouteSpec<
  unknown,
  unknown,
  unknown,
  ResponseSpec,
  ExtraInput
>;

/** The one declaration behind validation, authentication and OpenAPI. */
export type Route =
  | (AnyRouteSpec<Credentials> & { isPublic: false })
  | (AnyRouteSpec<unknown> & { isPublic: true });

/** Declares a route that requires a session token. */
export function defineRoute<
  Params,
  Query,
  Body,
  Response extends ResponseSpec = undefined,
>(spec: RouteSpec<Params, Query, Body, Response, Credentials>): Route {
  return { ...spec, isPublic: false };
}

export function definePublicRoute<
  Params,
  Query,
  Body,
  Response extends ResponseSpec = undefined,
>(spec: RouteSpec<Params, Query, Body, Response, unknown>): Route {
  return { ...spec, isPublic: true };
}

export function getBodySchema(
  route: Route,
  today: IsoDate,
): z.ZodType | undefined {
  return typeof route.body === 'function' ? route.body(today) : route.body;
}
