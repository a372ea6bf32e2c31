import {
  createPoster,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const posters = [
  createPoster({
    title: 'Jaws',
    purchasePriceCents: 100_25,
    soldPriceCents: 80_00,
    soldDate: '2020-05-01',
  }),
  createPoster({
    title: 'Alien',
    purchasePriceCents: null,
    soldPriceCents: 500_00,
    soldDate: '2021-05-01',
  }),
  createPoster({ title: 'Vertigo' }),
];

test('Collections leads to the sold posters, the latest first', async () => {
  await renderScreen('Collections', { posters });
  await press('Sold, 2 posters');

  expect(
    screen
      .getAllByText(/^(Jaws|Alien|Vertigo)$/)
      .map(text => text.props.children),
  ).toEqual(['Alien', 'Jaws']);
});

test('the realized gain leaves out a poster with no purchase price', async () => {
  await renderScreen('Sold', { posters });

  expect(screen.getByText('Realized loss')).toBeVisible();
  expect(screen.getAllByText('−$20.25')).toHaveLength(2);
  expect(screen.getByText(/^on 1 of 2 posters/)).toBeVisible();
});

test('with nothing sold, it says how to sell', async () => {
  await renderScreen('Sold');

  expect(screen.getByText('Nothing sold')).toBeVisible();
});
