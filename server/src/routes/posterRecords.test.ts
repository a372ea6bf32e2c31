import { randomUUID } from 'node:crypto';
import { listPhotos, MAX_PHOTOS_PER_POSTER } from '@foldline/contract';
import { expectError } from '../../../test/server/expectError';
import {
  FOUR_SALES,
  insertSales,
  insertWork,
} from '../../../test/server/market';
import { createImageForm, createJpeg } from '../../../test/server/photos';
import { applySheet, uploadSheet } from '../../../test/server/posterImports';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { createPosterEdit } from '../../../test/server/TestUser';

const server = setUpTestServer();

let user;
beforeAll(async () => {
  await insertSales(await insertWork({ title: 'Harbor of Glass' }), FOUR_SALES);
});
beforeEach(async () => {
  user = await server.signIn();
});

const requestChange = (poster, change, editId = randomUUID()) =>
  user.request('PATCH', `/posters/${poster.id}/photos`, { editId, change });

async function addPhoto(poster, label = 'back') {
  const imageKey = await user.uploadImage();
  return requestChange(poster, { action: 'add', imageKey, label });
}

describe('photos', () => {
  test('an added photo causes no conflict for an older edit', async () => {
    const poster = await user.addPoster();
    await addPhoto(poster);
    expect(await user.editPoster(poster, { notes: 'Torn' })).toMatchObject({
      notes: 'Torn',
      otherPhotos: [{ label: 'back' }],
    });
  });

  test('a repeated edit does not bring back a removed photo', async () => {
    const poster = await user.addPoster();
    const imageKey = await user.uploadImage();
    const addition = { action: 'add', imageKey, label: 'front' };
    const editId = randomUUID();
    await requestChange(poster, addition, editId);
    await requestChange(poster, { action: 'remove', imageKey });

    const { body } = await requestChange(poster, addition, editId);

    expect(listPhotos(body)).toEqual([]);
  });

  test('a photo over the limit is refused', async () => {
    const poster = await user.addPoster();
    for (let index = 0; index < MAX_PHOTOS_PER_POSTER; index += 1) {
      expect((await addPhoto(poster)).status).toBe(200);
    }
    expectError(await addPhoto(poster), 'quota_exceeded');
  });

  test('an image that is not one of its photos cannot be the cover', async () => {
    const change = { action: 'setCover', imageKey: await user.uploadImage() };
    expectError(
      await requestChange(await user.addPoster(), change),
      'not_found',
    );
  });

  test('a repeated upload keeps the image of its key', async () => {
    const imageKey = randomUUID();
    const uploadJpeg = jpeg =>
      user.requestOk(
        'POST',
        `/images?imageKey=${imageKey}`,
        createImageForm(jpeg),
      );
    await uploadJpeg(await createJpeg(200, 300));
    const expectedBytes = await user.requestOk('GET', `/images/${imageKey}`);

    await uploadJpeg(await createJpeg(300, 200));

    expect(await user.requestOk('GET', `/images/${imageKey}`)).toEqual(
      expectedBytes,
    );
  });

  test('undoing an import keeps a poster whose photos changed', async () => {
    const posterImport = await uploadSheet(user, 'Title\nTide\nDusk');
    await applySheet(user, posterImport.id);
    const { posters } = await user.requestOk('GET', '/posters');
    await addPhoto(posters[0]);

    expect(
      await user.requestOk('DELETE', `/poster-imports/${posterImport.id}`),
    ).toEqual({ removedCount: 1, keptCount: 1 });
  });
});

describe.each([
  ['relabelled as a receipt', { action: 'relabel', label: 'receipt' }],
  ['relabelled as a certificate', { action: 'relabel', label: 'certificate' }],
  ['removed', { action: 'remove' }],
])('a scanned cover that is %s', (_description, change) => {
  let poster;
  const changeCover = () =>
    requestChange(poster, { ...change, imageKey: poster.imageKey });

  beforeEach(async () => {
    server.recognizer.defaultResult = {
      straightenedJpeg: await createJpeg(200, 300),
    };
    poster = await user.createPoster({ edition: 'Original' });
  });

  test('cannot be shared', async () => {
    await changeCover();
    expectError(
      await user.request('POST', `/posters/${poster.id}/share`),
      'invalid_state',
    );
  });

  test('is withdrawn from sharing', async () => {
    await user.requestOk('POST', `/posters/${poster.id}/share`);
    await changeCover();
    expect(await user.requestOk('GET', `/posters/${poster.id}/share`)).toEqual({
      status: 'private',
      imageKey: null,
    });
  });

  test('is not read for the share card', async () => {
    await changeCover();
    const readMedia = jest.spyOn(server.mediaStore, 'read').mockClear();
    await user.requestOk('GET', `/posters/${poster.id}/card.jpg`);
    expect(readMedia).not.toHaveBeenCalled();
  });
});

describe('a sale', () => {
  const SALE = { soldPriceCents: 300_00, soldDate: '2020-05-01' };
  const createSoldPoster = async () =>
    user.editPoster(await user.addPoster(), SALE);

  test.each(Object.keys(SALE))('with only %s is refused', async field => {
    const poster = await user.addPoster();
    const edit = createPosterEdit(poster, { [field]: SALE[field] });
    expectError(
      await user.request('PATCH', `/posters/${poster.id}`, edit),
      'invalid_input',
    );
  });

  test.each(Object.keys(SALE))('is undone by clearing %s', async field => {
    expect(
      await user.editPoster(await createSoldPoster(), { [field]: null }),
    ).toMatchObject({ soldPriceCents: null, soldDate: null });
  });

  test('keeps its date when its price is corrected', async () => {
    expect(
      await user.editPoster(await createSoldPoster(), { soldPriceCents: 0 }),
    ).toMatchObject({ ...SALE, soldPriceCents: 0 });
  });

  test('takes the poster out of its collection’s total', async () => {
    await createSoldPoster();
    expect(await user.listCollections()).toMatchObject([
      { posterCount: 0, totalCents: 0 },
    ]);
  });

  test('takes the poster out of Trends', async () => {
    await user.setEntitlement();
    const keptPoster = await user.addPoster();
    await createSoldPoster();
    expect(await user.requestOk('GET', '/trends')).toMatchObject({
      rows: [{ posterId: keptPoster.id }],
    });
  });
});
