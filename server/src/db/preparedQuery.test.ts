import {
  createTestDatabase,
  type TestDatabase,
} from '../../../test/server/database';
import { insertPosters, insertUser } from '../../../test/server/records';
import { runInParallel } from '../../../test/server/runInParallel';
import { Poster } from './models/Poster';
import { queryPreparedRows } from './preparedQuery';
import { queryModels } from './queryModels';

let database: TestDatabase;
beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

test('binds a repeated parameter by name', async () => {
  expect(
    await queryPreparedRows('SELECT $quote::text || $title || $quote AS text', {
      title: '$1 Movie',
      quote: "'",
    }),
  ).toEqual([{ text: "'$1 Movie'" }]);
});

test('refuses a missing parameter', async () => {
  await expect(queryPreparedRows('SELECT $title', {})).rejects.toThrow(
    'bind lacks $title',
  );
});

test('returns the connection to the pool after a failure', async () => {
  await runInParallel(11, () =>
    expect(
      queryPreparedRows('SELECT 1 / $divisor', { divisor: 0 }),
    ).rejects.toThrow('division by zero'),
  );
});

test('queryModels gives the same instance as Sequelize', async () => {
  const [{ id }] = await insertPosters((await insertUser()).id, [
    { purchaseDate: '2024-03-23', purchasePriceCents: 2 ** 40, tags: ['noir'] },
  ]);

  const [poster] = await queryModels(Poster, 'WHERE id = $id', { id });

  expect(poster.get()).toEqual((await Poster.findByPk(id)).get());
  expect(poster.changed()).toBe(false);
});
