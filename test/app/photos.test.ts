import { listPhotos, MAX_RETRY_COUNT } from '@foldline/contract';
import { getPhotoSource } from '../../app/src/services/images';
import { createJpeg } from '../server/photos';
import { setUpFixture } from './support/fixture';
import { toDataUri } from './support/memoryFiles';

const fixture = setUpFixture();

let phone, user, id;
beforeEach(async () => {
  user = await fixture.server.signIn();
  ({ id } = await user.addPoster());
  phone = await signInPhone();
  phone.goOffline();
});

async function signInPhone() {
  const newPhone = await fixture.createPhone();
  await newPhone.signIn(user.email);
  return newPhone;
}

/** Resolves with the image key. */
async function addPhoto(label = 'back', device = phone) {
  const uris = [toDataUri(await createJpeg())];
  await device.app.photos.addPhotos(device.getPoster(id), uris, label);
  return listPhotos(device.getPoster(id)).at(-1).imageKey;
}

async function addPhotoOnAnotherPhone(label) {
  const otherPhone = await signInPhone();
  await addPhoto(label, otherPhone);
  await otherPhone.syncEdits();
}

const changePhoto = change =>
  phone.app.photos.changePhoto(phone.getPoster(id), change);
const fetchLabels = async () =>
  listPhotos(await user.getPoster(id)).map(photo => photo.label);

test('an offline photo and its later changes survive a restart', async () => {
  const imageKey = await addPhoto();
  await changePhoto({ action: 'relabel', imageKey, label: 'detail' });
  await changePhoto({ action: 'setCover', imageKey });

  await phone.restartApp();
  await phone.syncEdits();

  expect(await user.getPoster(id)).toMatchObject({
    imageKey,
    coverLabel: 'detail',
  });
});

test('a cached thumbnail replaces the file of a sent photo', async () => {
  const imageKey = await addPhoto();
  await phone.syncEdits();

  expect(phone.device.photoFiles.files.size).toBe(0);
  expect(
    phone.app.images.getCachedUri(getPhotoSource(imageKey, 'thumbnail')),
  ).toBeDefined();
});

test.each(['POST /images', 'PATCH /posters'])(
  'a lost response to %s adds the photo once',
  async request => {
    await addPhoto();
    phone.proxy.injectFault(request, { type: 'dropResponse' }, 1);
    await phone.syncEdits();

    expect(await fetchLabels()).toEqual(['back']);
  },
);

test('a photo removed while it waits is never uploaded', async () => {
  await changePhoto({ action: 'remove', imageKey: await addPhoto() });
  await phone.syncEdits();

  expect(phone.device.uploader.attemptedUris).toEqual([]);
  expect(phone.rejectedEdits).toEqual([]);
});

test('a photo is added although the edit before it conflicts', async () => {
  await phone.editPoster(id, { notes: 'Mine' });
  await addPhoto();
  await user.editPoster(await user.getPoster(id), { notes: 'Theirs' });
  await phone.syncEdits();

  expect(await fetchLabels()).toEqual(['back']);
});

test('the photos of two phones merge', async () => {
  await addPhoto('back');
  await addPhotoOnAnotherPhone('receipt');
  await phone.syncEdits();

  expect(await fetchLabels()).toEqual(['receipt', 'back']);
});

test('a deletion conflicts with a photo that another phone has added', async () => {
  await phone.app.posters.deletePosters([id]);
  await addPhotoOnAnotherPhone('receipt');
  await phone.syncEdits();

  expect(phone.rejectedEdits).toMatchObject([{ deletesPoster: true }]);
});

test('a deletion does not conflict with this phone’s own photo', async () => {
  await addPhoto();
  await phone.app.posters.deletePosters([id]);
  await phone.syncEdits();

  expect(await user.requestOk('GET', '/posters')).toMatchObject({
    posters: [],
  });
});

describe('an upload that keeps timing out', () => {
  beforeEach(async () => {
    phone.device.uploader.failure = 'timeout';
    phone.timing.uploadTimeoutMs = 10;
    await addPhoto();
    await phone.editPoster(id, { notes: 'Later' });
    await phone.syncEdits();
  });

  test('lets later edits pass after its retries', async () => {
    expect(phone.device.uploader.attemptedUris).toHaveLength(
      1 + MAX_RETRY_COUNT,
    );
    expect(await user.getPoster(id)).toMatchObject({ notes: 'Later' });
  });

  test('keeps its photo to be applied again', async () => {
    phone.device.uploader.failure = null;
    phone.timing.uploadTimeoutMs = 20_000;
    await phone.app.rejectedEdits.applyEditsAgain(
      phone.rejectedEdits[0].editIds,
    );
    await phone.syncEdits();

    expect(await fetchLabels()).toEqual(['back']);
  });

  test('has its file erased with the account', async () => {
    await phone.session.deleteAccount();

    expect(phone.device.photoFiles.files.size).toBe(0);
  });
});
