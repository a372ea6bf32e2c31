import * as contract from '@foldline/contract';
import { z } from 'zod';
import { getBodySchema, type Route } from './defineRoute';

const COMPONENTS = {
  Account: contract.accountSchema,
  Candidate: contract.candidateSchema,
  Collection: contract.collectionSchema,
  CollectionList: contract.collectionListSchema,
  Error: contract.errorBodySchema,
  Estimate: contract.estimateSchema,
  Grade: contract.gradeSchema,
  Description: contract.descriptionSchema,
  Kind: contract.kindSchema,
  Poster: contract.posterSchema,
  PosterPage: contract.posterPageSchema,
  PosterSyncPage: contract.posterSyncPageSchema,
  Rarity: contract.raritySchema,
  Sale: contract.saleSchema,
  Scan: contract.scanSchema,
  ScanList: contract.scanListSchema,
  Session: contract.sessionSchema,
  Valuation: contract.valuationSchema,
};

/** Leaves "not in the future" open, so the document does not age. */
const UNBOUNDED_TODAY = '9999-12-31';

const registry = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries(COMPONENTS)) {
  registry.add(schema, { id });
}

const getComponentUri = (id: string) => `#/components/schemas/${id}`;

/** Removes the keywords that repeat what `format` and `integer` already say. */
function removeRedundantKeywords({
  jsonSchema,
}: {
  jsonSchema: z.core.JSONSchema.BaseSchema;
}): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

function toJsonSchema(
  schema: z.ZodType,
  io: 'input' | 'output',
): z.core.JSONSchema.BaseSchema {
  const id = registry.get(schema)?.id;
  if (id) return { $ref: getComponentUri(id) };
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    override: removeRedundantKeywords,
  });
  return jsonSchema;
}

function describeJson(schema: z.ZodType, io: 'input' | 'output') {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(
  schema: z.ZodType | undefined,
  location: 'path' | 'query',
) {
  const { properties = {}, required = [] } = schema
    ? toJsonSchema(schema, 'input')
    : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeRequestBody(route: Route) {
  const { fileField } = route;
  if (fileField) {
    const schema = {
      type: 'object',
      required: [fileField],
      properties: { [fileField]: { type: 'string', format: 'binary' } },
    };
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  const schema = getBodySchema(route, UNBOUNDED_TODAY);
  return schema && { required: true, content: describeJson(schema, 'input') };
}

function describeSuccess({ response }: Route) {
  if (!response) return { 204: { description: 'Success' } };
  const content =
    'contentType' in response
      ? { [response.contentType]: {} }
      : describeJson(response, 'output');
  return { 200: { description: 'Success', content } };
}

function describeErrors(route: Route) {
  const codes = new Set(route.errors);
  if (route.body || route.query) codes.add('invalid_input');
  if (route.body) codes.add('too_large');
  if (route.params) codes.add('not_found');
  if (!route.isPublic) codes.add('unauthorized').add('account_deleted');
  return Object.fromEntries(
    [...codes].map(code => {
      const status = contract.ERROR_STATUS[code];
      const description = [...codes]
        .filter(other => contract.ERROR_STATUS[other] === status)
        .join(', ');
      return [
        status,
        {
          description,
          content: describeJson(contract.errorBodySchema, 'output'),
        },
      ];
    }),
  );
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const pathItem = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    pathItem[route.method] = {
      summary: route.summary,
      security: route.isPublic ? [] : undefined,
      parameters: [
        ...describeParameters(route.params, 'path'),
        ...describeParameters(route.query, 'query'),
      ],
      requestBody: describeRequestBody(route),
      responses: { ...describeSuccess(route), ...describeErrors(route) },
    };
  }
  const { schemas } = z.toJSONSchema(registry, {
    uri: getComponentUri,
    override: removeRedundantKeywords,
  });
  return {
    openapi: '3.1.0',
    info: {
      title: 'Foldline API',
      version: '1.1.0',
      description: 'See api.md for sign-in, errors, limits and retries.',
    },
    security: [{ sessionToken: [] }],
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        Object.entries(schemas).map(([name, { $schema, $id, ...schema }]) => [
          name,
          schema,
        ]),
      ),
    },
  };
}
