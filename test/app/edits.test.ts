import { randomUUID } from 'node:crypto';
import { NAME_TAKEN_MESSAGE } from '@foldline/contract';
import { runNightlyValuation } from '../../server/src/services/valuation';
import { FOUR_SALES, insertSales } from '../server/market';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

describe('queued edits', () => {
  test('an offline edit shows at once as pending', async () => {
    const { phone, id } = await fixture.createPhoneWithTwoPosters();
    phone.goOffline();

    await phone.editPoster(id, { notes: 'Framed' });

    expect(phone.getPoster(id)).toMatchObject({
      notes: 'Framed',
      isPending: true,
    });
  });

  test('two edits of one poster survive a restart and apply in order', async () => {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    phone.goOffline();
    await phone.editPoster(id, { notes: 'First', seller: 'Ada' });
    await phone.editPoster(id, { notes: 'Second' });

    await phone.restartApp();
    await phone.syncEdits();

    expect(await user.getPoster(id)).toMatchObject({
      notes: 'Second',
      seller: 'Ada',
    });
    expect(phone.getPoster(id)).toEqual(await user.getPoster(id));
  });

  test('only changed fields are queued', async () => {
    const { phone, id } = await fixture.createPhoneWithTwoPosters();
    phone.goOffline();

    await phone.editPoster(id, {
      title: phone.getPoster(id).title,
      tags: [],
      seller: null,
      purchasePriceCents: 0,
    });

    expect(phone.app.editQueue.getQueuedEdits()[0].changes).toEqual({
      purchasePriceCents: 0,
    });
  });

  test('an edit queued overnight does not conflict with the nightly job', async () => {
    const title = 'Night Ferry';
    const {
      phone,
      posterIds: [id],
    } = await fixture.createSignedInPhone([{ title }]);
    phone.goOffline();
    await phone.editPoster(id, { notes: 'Overnight' });

    await insertSales({ title, year: 1975 }, FOUR_SALES);
    fixture.server.clock.advance({ days: 1 });
    await runNightlyValuation(fixture.server.clock.now());
    await phone.syncEdits();

    expect(phone.getPoster(id)).toMatchObject({
      notes: 'Overnight',
      currentValueCents: 250_00,
    });
  });

  test('a refetch before the queue drains does not hide the edit', async () => {
    const { phone, id } = await fixture.createPhoneWithTwoPosters();
    phone.proxy.injectFault('PATCH', { type: 'noResponse' });
    await phone.editPoster(id, { notes: 'Unsent' });

    await phone.app.serverData.refetchAll();

    expect(phone.getPoster(id)).toMatchObject({
      notes: 'Unsent',
      isPending: true,
    });
  });

  test('a list response older than a confirmed edit does not revert it', async () => {
    const { phone, id } = await fixture.createPhoneWithTwoPosters();
    const heldResponse = phone.proxy.holdResponse('GET /sync/posters');
    const refetch = phone.app.serverData.refetchAll();
    const releaseResponse = await heldResponse;
    await phone.editPoster(id, { notes: 'Confirmed' });
    await phone.syncEdits();

    releaseResponse();
    await refetch;

    expect(phone.getPoster(id).notes).toBe('Confirmed');
  });

  test('a form opened before an earlier edit was confirmed does not conflict', async () => {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    phone.goOffline();
    await phone.editPoster(id, { notes: 'First' });
    const original = phone.getPoster(id);
    await phone.syncEdits();

    await phone.app.posters.editPoster(original, { notes: 'Second' });
    await phone.syncEdits();

    expect((await user.getPoster(id)).notes).toBe('Second');
  });

  test('replay resumes after the app is killed with a request in flight', async () => {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    const firstResponse = phone.proxy.holdResponse('PATCH');
    await phone.editPoster(id, { notes: 'One' });
    await phone.editPoster(id, { seller: 'Two' });
    await phone.editPoster(id, { tags: ['three'] });
    const releaseFirstResponse = await firstResponse;
    const secondResponse = phone.proxy.holdResponse('PATCH');
    releaseFirstResponse();
    await secondResponse;

    await phone.restartApp();
    await phone.syncEdits();

    expect(await user.getPoster(id)).toMatchObject({
      notes: 'One',
      seller: 'Two',
      tags: ['three'],
    });
    expect(phone.rejectedEdits).toEqual([]);
  });

  test('with full storage an edit is rejected and not shown', async () => {
    const { phone, id } = await fixture.createPhoneWithTwoPosters();
    phone.device.storage.isFull = true;

    await expect(phone.editPoster(id, { notes: 'Lost' })).rejects.toMatchObject(
      { code: 'storage_full' },
    );

    expect(phone.getPoster(id).notes).toBe('');
  });

  test('with full storage the edits already queued are still sent', async () => {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    phone.goOffline();
    await phone.editPoster(id, { notes: 'First' });
    await phone.editPoster(id, { notes: 'Second' });
    phone.device.storage.isFull = true;

    await phone.syncEdits();

    expect((await user.getPoster(id)).notes).toBe('Second');
  });
});

describe('a response lost after the server committed', () => {
  const WRITES = [
    [
      'poster edit',
      'PATCH /posters',
      (phone, id) => phone.editPoster(id, { notes: 'Once' }),
    ],
    [
      'move',
      'PATCH /posters',
      (phone, id, collectionId) =>
        phone.app.posters.movePosters([id], collectionId),
    ],
    [
      'poster delete',
      'DELETE /posters',
      (phone, id) => phone.app.posters.deletePosters([id]),
    ],
    [
      'collection create',
      'POST /collections',
      phone => phone.app.collections.createCollection({ name: 'New' }),
    ],
    [
      'collection rename',
      'PATCH /collections',
      (phone, _id, collectionId) =>
        phone.app.collections.renameCollection(
          { id: collectionId, name: 'Noir' },
          { name: 'New' },
        ),
    ],
    [
      'collection delete',
      'DELETE /collections',
      (phone, _id, collectionId) =>
        phone.app.collections.deleteCollection(collectionId),
    ],
  ];

  function summarizeRecords({ collections, posters }) {
    return {
      names: new Set(collections.map(({ name }) => name)),
      posters: posters.map(({ id, notes, collectionId }) => ({
        id,
        notes,
        collectionId,
      })),
    };
  }

  test.each(WRITES)(
    '%s is repeated without a conflict',
    async (_name, request, write) => {
      const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
      const collection = await user.createCollection('Noir');
      await phone.app.serverData.refetchAll();
      phone.proxy.injectFault(request, { type: 'dropResponse' }, 1);

      await write(phone, id, collection.id);
      const expected = summarizeRecords(phone.records);
      await phone.syncEdits();
      await phone.app.serverData.refetchAll();

      expect(phone.proxy.countRequests(request)).toBe(2);
      expect(phone.rejectedEdits).toEqual([]);
      expect(summarizeRecords(phone.records)).toEqual(expected);
    },
  );
});

describe('collections', () => {
  test('posters can be moved into a collection created offline', async () => {
    const { phone, user, id, otherId } =
      await fixture.createPhoneWithTwoPosters();
    phone.goOffline();

    const collectionId = await phone.app.collections.createCollection({
      name: 'Noir',
      theme: 'Crime',
    });
    await phone.app.posters.movePosters([id, otherId], collectionId);
    await phone.syncEdits();

    expect((await user.listCollections())[0]).toMatchObject({
      name: 'Noir',
      theme: 'Crime',
      posterCount: 2,
    });
    expect(phone.records.collections).toMatchObject([
      { name: 'Noir', posterCount: 2 },
    ]);
  });

  test('deleting a collection offline shows its posters in Unsorted', async () => {
    const { phone, id, otherId } = await fixture.createPhoneWithTwoPosters();
    const collectionId = await phone.app.collections.createCollection({
      name: 'Noir',
    });
    await phone.app.posters.movePosters([id, otherId], collectionId);
    await phone.syncEdits();
    phone.goOffline();

    await phone.app.collections.deleteCollection(collectionId);

    expect(phone.records.collections).toMatchObject([
      { isUnsorted: true, posterCount: 2 },
    ]);
  });

  test('a rename keeps the theme that another phone set', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    const original = await user.createCollection('Noir', 'Crime');
    await user.requestOk('PATCH', `/collections/${original.id}`, {
      editId: randomUUID(),
      changes: { theme: 'Shadows' },
    });

    await phone.app.collections.renameCollection(original, {
      name: 'Film Noir',
      theme: 'Crime',
    });
    await phone.syncEdits();

    expect((await user.listCollections())[0]).toMatchObject({
      name: 'Film Noir',
      theme: 'Shadows',
    });
  });

  test('a duplicate name is refused at once, also offline', async () => {
    const { phone } = await fixture.createSignedInPhone();
    phone.goOffline();
    await phone.app.collections.createCollection({ name: 'Noir' });

    await expect(
      phone.app.collections.createCollection({ name: ' NOIR ' }),
    ).rejects.toMatchObject({
      fields: { name: NAME_TAKEN_MESSAGE },
    });
  });

  test('two simultaneous creations with one name make one collection', async () => {
    const { phone } = await fixture.createSignedInPhone();
    phone.goOffline();

    await Promise.allSettled([
      phone.app.collections.createCollection({ name: 'Noir' }),
      phone.app.collections.createCollection({ name: 'Noir' }),
    ]);

    expect(phone.records.collections).toHaveLength(1);
  });

  test('a name that another device took first is reported', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    phone.goOffline();
    await phone.app.collections.createCollection({ name: 'Noir' });
    const { id } = await user.createCollection('noir');

    await phone.syncEdits();

    expect(phone.rejectedEdits).toMatchObject([
      { targetName: 'Noir', canApplyAgain: false },
    ]);
    expect(phone.records.collections).toMatchObject([{ id }]);
  });
});
