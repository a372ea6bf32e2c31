import { act } from '@testing-library/react-native';
import {
  createPoster,
  doubleTap,
  fillField,
  press,
  renderScreen,
  replyWithError,
  screen,
} from '../../../test/screens';

const CONFLICTS = {
  'PATCH /posters/:id': replyWithError('edit_conflict'),
  'DELETE /posters/:id': replyWithError('edit_conflict'),
};

async function renderLostNotes(posters) {
  const { navigation } = await renderScreen('Collections', {
    posters,
    routes: CONFLICTS,
  });
  for (const { id } of posters) {
    act(() => navigation.navigate('EditPoster', { posterId: id }));
    await fillField('Notes', 'Written at the fair');
    await press('Save');
  }
}

test('a card shows the text that lost beside the text that won', async () => {
  await renderLostNotes([createPoster({ notes: 'Written at home' })]);

  expect(screen.getByText('Written at the fair')).toBeVisible();
  expect(screen.getByText('Written at home')).toBeVisible();
});

test('a double tap does not act on the card that moves into its position', async () => {
  await renderLostNotes([createPoster(), createPoster()]);

  await doubleTap('Dismiss', { rendersBetweenTaps: true });

  expect(screen.getAllByText('Dismiss')).toHaveLength(1);
});

test('applying a lost deletion again needs a confirmation', async () => {
  const poster = createPoster();
  const { api } = await renderScreen('PosterDetail', {
    params: { posterId: poster.id },
    posters: [poster],
    routes: CONFLICTS,
  });
  await press(/options|more/i);
  await press(/^Delete/);
  await press('Delete poster');

  await press('Delete anyway');
  expect(api.listRequests('DELETE /posters/:id')).toHaveLength(1);
  await press('Delete poster');

  expect(api.listRequests('DELETE /posters/:id')).toHaveLength(2);
});
