import {
  createPoster,
  fillField,
  renderScreen,
  screen,
} from '../../../../test/screens';

const posters = [
  createPoster({ title: 'Spider-Man' }),
  createPoster({ title: 'Jaws', soldPriceCents: 1, soldDate: '2020-05-01' }),
];

test('"spiderman" finds Spider-Man alone', async () => {
  await renderScreen('Search', { posters });
  await fillField('Search your posters', 'spiderman');

  expect(screen.getByText('Spider-Man')).toBeVisible();
  expect(screen.queryByText('Jaws')).toBeNull();
});

test('a sold poster is found and marked', async () => {
  await renderScreen('Search', { posters });
  await fillField('Search your posters', 'jaws');

  expect(screen.getByText('Sold')).toBeVisible();
});
