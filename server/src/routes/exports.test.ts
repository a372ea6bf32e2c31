import { parse } from 'csv-parse/sync';
import { setUpTestServer } from '../../../test/server/setUpTestServer';

const server = setUpTestServer();

test.each([
  ['', '2027-01-09'],
  ['?timeZone=America/Los_Angeles', '2027-01-08'],
])(
  'an export with the query %p dates an evening in California %s',
  async (query, expected) => {
    server.clock.set(new Date('2027-01-09T02:00:00Z'));
    const user = await server.signIn();
    await user.addPoster();

    const csv = await user.requestOk('GET', `/exports/posters.csv${query}`);

    expect(parse(csv, { bom: true, columns: true })).toMatchObject([
      { 'Added on': expected },
    ]);
  },
);

test('an unknown time zone is refused', async () => {
  const user = await server.signIn();
  const reply = await user.request('GET', '/exports/posters.csv?timeZone=Mars');
  expect(reply.status).toBe(400);
});

test("a sold poster leaves its collection's count", async () => {
  const user = await server.signIn();
  await user.editPoster(await user.addPoster(), {
    soldPriceCents: 90_00,
    soldDate: '2024-03-23',
  });
  expect(await user.listCollections()).toMatchObject([
    { posterCount: 0, totalCents: 0 },
  ]);
});

test("the account keeps the owner's name for the report", async () => {
  const user = await server.signIn();
  await user.requestOk('PATCH', '/me', { ownerName: 'Maren Holt' });
  expect((await user.getAccount()).ownerName).toBe('Maren Holt');
});
