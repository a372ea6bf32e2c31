import { randomUUID } from 'node:crypto';
import {
  createPoster,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

const backKey = randomUUID();
const poster = createPoster({
  otherPhotos: [{ imageKey: backKey, displayImageKey: backKey, label: 'back' }],
});

const renderBackPhoto = () =>
  renderScreen('PosterPhotos', {
    params: { posterId: poster.id, imageKey: backKey },
    posters: [poster],
  });

async function removePhoto() {
  await press('Remove this photo');
  await press('Remove photo');
}

test('a scan’s photo has no actions', async () => {
  await renderScreen('PhotoViewer', { params: poster });

  expect(screen.getByText(poster.title)).toBeVisible();
  expect(screen.queryByLabelText('Remove this photo')).toBeNull();
});

test('a photo becomes the cover', async () => {
  const { records } = await renderBackPhoto();
  await press('Make cover');

  expect(records.posters[0]).toMatchObject({
    imageKey: backKey,
    coverLabel: 'back',
  });
});

test('the photo chosen among the thumbnails is relabelled', async () => {
  const { records } = await renderBackPhoto();
  await press('Front, 1 of 2', 'radio');
  await press('Label: Front');
  await press('Detail', 'radio');

  expect(records.posters[0].coverLabel).toBe('detail');
});

test('removing the last photo closes the viewer', async () => {
  const { navigation } = await renderBackPhoto();
  await removePhoto();
  await removePhoto();

  expect(navigation.getCurrentRoute().name).toBe('Collections');
});
