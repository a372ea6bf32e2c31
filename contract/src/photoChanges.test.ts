import { applyPhotoChange } from './photoChanges';
import { listPhotos, posterPhotosSchema } from './photos';

const NO_PHOTOS = posterPhotosSchema.parse({
  imageKey: null,
  displayImageKey: null,
});

const createAddition = (imageKey, label) => ({
  action: 'add',
  imageKey,
  label,
});
const applyChanges = (changes, poster = NO_PHOTOS) =>
  changes.reduce(applyPhotoChange, poster);

test('the first front becomes the cover', () => {
  const poster = applyChanges([
    createAddition('a', 'receipt'),
    createAddition('b', 'front'),
    createAddition('c', 'front'),
  ]);
  expect(poster.imageKey).toBe('b');
});

test('a receipt does not replace a removed cover', () => {
  const poster = applyChanges([
    createAddition('a', 'front'),
    createAddition('b', 'receipt'),
    { action: 'remove', imageKey: 'a' },
  ]);
  expect(poster).toMatchObject({
    imageKey: null,
    otherPhotos: [{ imageKey: 'b' }],
  });
});

test('a replaced cover keeps its straightened image', () => {
  const poster = applyChanges(
    [createAddition('b', 'back'), { action: 'setCover', imageKey: 'b' }],
    { ...NO_PHOTOS, imageKey: 'a', displayImageKey: 'straightened' },
  );
  expect(listPhotos(poster)).toEqual([
    { imageKey: 'b', displayImageKey: 'b', label: 'back' },
    { imageKey: 'a', displayImageKey: 'straightened', label: 'front' },
  ]);
});

test('an image is added only once', () => {
  const addition = createAddition('a', 'back');
  expect(listPhotos(applyChanges([addition, addition]))).toHaveLength(1);
});
