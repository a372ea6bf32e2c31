import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import openApiDocument from '../../../docs/openapi.json';
import { expectError } from '../../../test/server/expectError';
import { HttpClient } from '../../../test/server/HttpClient';
import { createImageForm, createJpeg } from '../../../test/server/photos';
import { uploadSheet } from '../../../test/server/posterImports';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { createPosterEdit, type TestUser } from '../../../test/server/TestUser';
import { createSaleBody } from '../../../test/valuation/ownSales';
import { routes } from '.';
import { queryRows } from '../db/connection';
import { getBodySchema, type Route } from './defineRoute';
import { createOpenApiDocument } from './openApi';

const server = setUpTestServer();

const getRouteName = (route: Route) =>
  `${route.method.toUpperCase()} ${route.path}`;

async function createRecords(user: TestUser) {
  const collection = await user.createCollection('Vintage');
  const poster = await user.createPoster({ collectionId: collection.id });
  const scan = await user.editScan((await user.runScan()).id, {
    manual: { title: 'Tide' },
  });
  const sale = await user.requestOk(
    'POST',
    '/sales',
    createSaleBody({ posterId: poster.id }),
  );
  await user.requestOk('POST', '/close-ups', { imageKey: scan.imageKey });
  const wanted = await user.requestOk('POST', '/wanted-posters', {
    workId: poster.workId,
  });
  const posterImport = await uploadSheet(user, 'Title\nTide');
  return { user, collection, poster, posterImport, scan, sale, wanted };
}
type Records = Awaited<ReturnType<typeof createRecords>>;

let own: Records;
let other: Records;
let jpeg: Buffer;
beforeAll(async () => {
  jpeg = await createJpeg();
  own = await createRecords(await server.signIn());
  other = await createRecords(await server.signIn());
});

describe('without a valid token', () => {
  test('only sign-in and the health check are open', () => {
    expect(routes.filter(route => route.isPublic).map(getRouteName)).toEqual([
      'GET /health',
      'POST /auth/code',
      'POST /auth/session',
    ]);
  });

  test.each(routes.filter(route => !route.isPublic))(
    '$method $path gives 401',
    async ({ method, path }) => {
      for (const client of [
        server.client,
        new HttpClient(server.url, { Authorization: 'Bearer unknown' }),
      ]) {
        expectError(
          await client.request(method, path.replace(/:\w+/, own.poster.id)),
          'unauthorized',
        );
      }
    },
  );
});

describe("with another user's ids", () => {
  /** For each route, one [path, body] per id that a client can send. */
  const REQUESTS: Record<string, () => [string, object?][]> = {
    'POST /images': () => [
      [`/images?imageKey=${other.poster.imageKey}`, createImageForm(jpeg)],
    ],
    'GET /images/:imageKey': () => [
      [`/images/${other.poster.imageKey}`],
      [`/images/${other.poster.imageKey}?size=thumbnail`],
    ],
    'POST /scans': () => [
      ['/scans', { id: other.scan.id, imageKey: own.scan.imageKey }],
      ['/scans', { id: randomUUID(), imageKey: other.scan.imageKey }],
    ],
    'GET /scans/:id': () => [[`/scans/${other.scan.id}`]],
    'PATCH /scans/:id': () => [
      [`/scans/${other.scan.id}`, { manual: { title: 'Changed' } }],
    ],
    'POST /scans/:id/retry': () => [[`/scans/${other.scan.id}/retry`]],
    'DELETE /scans/:id': () => [[`/scans/${other.scan.id}`]],
    'POST /close-ups': () => [
      ['/close-ups', { imageKey: other.scan.imageKey }],
    ],
    'GET /close-ups/:id': () => [[`/close-ups/${other.scan.imageKey}`]],
    'GET /scans/:id/printing-check': () => [
      [`/scans/${other.scan.id}/printing-check`],
      [`/scans/${own.scan.id}/printing-check?closeUpId=${other.scan.imageKey}`],
    ],
    'GET /posters/:id/printing-check': () => [
      [`/posters/${other.poster.id}/printing-check`],
      [
        `/posters/${own.poster.id}/printing-check?closeUpId=${other.scan.imageKey}`,
      ],
    ],
    'POST /collections': () => [
      ['/collections', { id: other.collection.id, name: 'Changed' }],
    ],
    'PATCH /collections/:id': () => [
      [
        `/collections/${other.collection.id}`,
        { editId: randomUUID(), changes: { name: 'Changed' } },
      ],
    ],
    'DELETE /collections/:id': () => [
      [`/collections/${other.collection.id}?editId=${randomUUID()}`],
    ],
    'POST /posters': () => [
      ['/posters', { scanId: other.scan.id, collectionId: own.collection.id }],
      ['/posters', { scanId: own.scan.id, collectionId: other.collection.id }],
    ],
    'POST /poster-imports/:id/preview': () => [
      [`/poster-imports/${other.posterImport.id}/preview`, {}],
    ],
    'POST /poster-imports/:id/apply': () => [
      [
        `/poster-imports/${other.posterImport.id}/apply`,
        { collectionId: own.collection.id },
      ],
      [
        `/poster-imports/${own.posterImport.id}/apply`,
        { collectionId: other.collection.id },
      ],
    ],
    'DELETE /poster-imports/:id': () => [
      [`/poster-imports/${other.posterImport.id}`],
    ],
    'GET /posters/:id': () => [[`/posters/${other.poster.id}`]],
    'PATCH /posters/:id': () => [
      [
        `/posters/${other.poster.id}`,
        createPosterEdit(other.poster, { notes: 'Changed' }),
      ],
      [
        `/posters/${own.poster.id}`,
        createPosterEdit(own.poster, { collectionId: other.collection.id }),
      ],
    ],
    'PATCH /posters/:id/photos': () =>
      [
        [other, own],
        [own, other],
      ].map(([posterOwner, imageOwner]) => [
        `/posters/${posterOwner.poster.id}/photos`,
        {
          editId: randomUUID(),
          change: {
            action: 'add',
            imageKey: imageOwner.scan.imageKey,
            label: 'back',
          },
        },
      ]),
    'DELETE /posters/:id': () => [
      [`/posters/${other.poster.id}?editId=${randomUUID()}`],
    ],
    'GET /posters/:id/valuation': () => [
      [`/posters/${other.poster.id}/valuation`],
    ],
    'POST /posters/:id/refresh-value': () => [
      [`/posters/${other.poster.id}/refresh-value`],
    ],
    'GET /posters/:id/trend': () => [[`/posters/${other.poster.id}/trend`]],
    'GET /posters/:id/sales': () => [[`/posters/${other.poster.id}/sales`]],
    'GET /scans/:id/sales': () => [[`/scans/${other.scan.id}/sales`]],
    'GET /catalog/works/:id/valuation': () => [
      [`/catalog/works/${other.poster.workId}/valuation`],
    ],
    'GET /catalog/works/:id/trend': () => [
      [`/catalog/works/${other.poster.workId}/trend`],
    ],
    'GET /trends': () => [[`/trends?collectionId=${other.collection.id}`]],
    'POST /wanted-posters': () => [
      ['/wanted-posters', { workId: other.poster.workId }],
    ],
    'DELETE /wanted-posters/:id': () => [
      [`/wanted-posters/${other.wanted.id}`],
    ],
    'GET /scans/:id/card.jpg': () => [[`/scans/${other.scan.id}/card.jpg`]],
    'GET /posters/:id/card.jpg': () => [
      [`/posters/${other.poster.id}/card.jpg`],
    ],
    'GET /catalog/works/:id/sales': () => [
      [`/catalog/works/${other.poster.workId}/sales`],
    ],
    'POST /sales': () => [
      ['/sales', createSaleBody({ posterId: other.poster.id })],
      ['/sales', createSaleBody({ scanId: other.scan.id })],
      [
        '/sales',
        createSaleBody({ id: other.sale.id, posterId: own.poster.id }),
      ],
    ],
    'GET /posters/:id/share': () => [[`/posters/${other.poster.id}/share`]],
    'POST /posters/:id/share': () => [[`/posters/${other.poster.id}/share`]],
    'DELETE /posters/:id/share': () => [[`/posters/${other.poster.id}/share`]],
    'GET /sales/:id/share': () => [[`/sales/${other.sale.id}/share`]],
    'POST /sales/:id/share': () => [[`/sales/${other.sale.id}/share`]],
    'DELETE /sales/:id/share': () => [[`/sales/${other.sale.id}/share`]],
    'DELETE /sales/:id': () => [[`/sales/${other.sale.id}`]],
    'GET /exports/posters.csv': () => [
      [`/exports/posters.csv?collectionId=${other.collection.id}`],
    ],
    'GET /exports/posters.xlsx': () => [
      [`/exports/posters.xlsx?collectionId=${other.collection.id}`],
    ],
    'GET /exports/report.pdf': () => [
      [`/exports/report.pdf?collectionId=${other.collection.id}`],
    ],
  };
  /** A catalog work has no owner, and a cursor is only a sort position. */
  const ROUTES_WITH_UNOWNED_IDS = [
    'GET /catalog/works/:id/thumbnail',
    'GET /posters',
  ];

  const readRecords = ({ user }: Records) =>
    Promise.all(
      ['/collections', '/posters', '/scans'].map(path =>
        user.requestOk('GET', path),
      ),
    );

  function acceptsId(route: Route) {
    return [
      route.params,
      route.query,
      route.fileField ? undefined : getBodySchema(route, '2030-01-01'),
    ].some(
      schema =>
        schema &&
        JSON.stringify(z.toJSONSchema(schema, { io: 'input' })).includes(
          '"uuid"',
        ),
    );
  }

  test('every route that accepts an id is covered', () => {
    expect(routes.filter(acceptsId).map(getRouteName).sort()).toEqual(
      [...Object.keys(REQUESTS), ...ROUTES_WITH_UNOWNED_IDS].sort(),
    );
  });

  test.each(Object.keys(REQUESTS))(
    '%s gives 404 and changes nothing',
    async routeName => {
      const recordsBefore = await readRecords(other);
      for (const [path, body] of REQUESTS[routeName]()) {
        expectError(
          await own.user.request(routeName.split(' ')[0], path, body),
          'not_found',
        );
      }
      expect(await readRecords(other)).toEqual(recordsBefore);
    },
  );

  test("lists hold only the caller's records", async () => {
    await own.user.setEntitlement();
    const listedText = JSON.stringify([
      await readRecords(own),
      await own.user.requestOk('GET', '/trends'),
    ]);
    expect(listedText).not.toMatch(
      new RegExp(
        [other.collection.id, other.poster.id, other.scan.id].join('|'),
      ),
    );
  });
});

test.each([
  ['an unknown path', 'GET', '/nothing', undefined, 'not_found'],
  ['a malformed id', 'GET', '/posters/12', undefined, 'not_found'],
  ['a malformed escape', 'GET', '/posters/%E0', undefined, 'invalid_input'],
  [
    'a repeated query parameter',
    'GET',
    '/posters?cursor=1&cursor=2',
    undefined,
    'invalid_input',
  ],
  ['malformed JSON', 'POST', '/collections', '{"name":', 'invalid_input'],
  ['a missing body', 'POST', '/collections', undefined, 'invalid_input'],
  [
    'JSON over 100 KB',
    'POST',
    '/collections',
    { name: 'x'.repeat(200_000) },
    'too_large',
  ],
] as const)(
  '%s is refused as JSON',
  async (_name, method, path, body, code) => {
    expectError(await own.user.request(method, path, body), code);
  },
);

test('logs hold no token, code, address or note, even from a failed query', async () => {
  const user = await server.signIn();
  const poster = await user.createPoster();
  await queryRows(
    "ALTER TABLE posters ADD CONSTRAINT injected_fault CHECK (notes = '') NOT VALID",
  );
  const reply = await user.request(
    'PATCH',
    `/posters/${poster.id}?token=${user.session.token}`,
    createPosterEdit(poster, { notes: 'Behind the piano' }),
  );
  await queryRows('ALTER TABLE posters DROP CONSTRAINT injected_fault');

  expectError(reply, 'internal');
  const log = server.logLines.join('');
  expect(log).toContain('injected_fault');
  for (const secret of [user.session.token, user.email, 'piano']) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(
    new RegExp(`\\b${server.mailer.getLatestCode(user.email)}\\b`),
  );
});

test('docs/openapi.json is current (npm run docs:openapi)', () => {
  expect(openApiDocument).toEqual(createOpenApiDocument(routes));
});
