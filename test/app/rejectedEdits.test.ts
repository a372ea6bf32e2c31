import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

async function setUpConflict() {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  phone.goOffline();
  await phone.editPoster(id, { notes: 'Mine', purchasePriceCents: 120050 });
  await user.editPoster(await user.getPoster(id), { notes: 'Theirs' });
  await phone.syncEdits();
  return { phone, user, id };
}

test('the server wins a conflict', async () => {
  const { phone, id } = await setUpConflict();

  expect(phone.getPoster(id)).toMatchObject({
    notes: 'Theirs',
    purchasePriceCents: null,
  });
});

test('a rejection is reported once', async () => {
  const { phone, user, id, otherId } =
    await fixture.createPhoneWithTwoPosters();
  const listener = jest.fn();
  phone.app.rejectedEdits.onRejection(listener);
  phone.goOffline();
  await phone.editPoster(id, { notes: 'Mine' });
  await phone.editPoster(otherId, { notes: 'Accepted' });
  await user.editPoster(await user.getPoster(id), { notes: 'Theirs' });

  await phone.syncEdits();

  expect(listener.mock.calls).toEqual([['Harbor of Glass']]);
});

test('the text that lost is still shown after a restart', async () => {
  const { phone } = await setUpConflict();

  await phone.restartApp();

  expect(phone.rejectedEdits).toMatchObject([
    {
      targetName: 'Harbor of Glass',
      reason: expect.stringContaining('another device'),
      changes: [
        { label: 'Purchase price', text: '$1,200.50' },
        { label: 'Notes', text: 'Mine' },
      ],
      canApplyAgain: true,
    },
  ]);
});

test('applying again overwrites the version that won', async () => {
  const { phone, user, id } = await setUpConflict();

  await phone.app.rejectedEdits.applyEditsAgain(phone.rejectedEdits[0].editIds);
  await phone.syncEdits();

  expect((await user.getPoster(id)).notes).toBe('Mine');
  expect(phone.rejectedEdits).toEqual([]);
});

describe('several lost edits of one poster', () => {
  async function setUpLostEdits() {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    phone.goOffline();
    await phone.editPoster(id, { notes: 'Older', seller: 'Ada' });
    await phone.editPoster(id, { notes: 'Newer' });
    await user.editPoster(await user.getPoster(id), { notes: 'Theirs' });
    await phone.syncEdits();
    return { phone, user, id };
  }

  test('are one entry with the newest text beside the text that won', async () => {
    const { phone } = await setUpLostEdits();

    expect(phone.rejectedEdits).toMatchObject([
      {
        changes: [
          { label: 'Seller', text: 'Ada', currentText: 'Left blank' },
          { label: 'Notes', text: 'Newer', currentText: 'Theirs' },
        ],
      },
    ]);
  });

  test('are applied again in their order', async () => {
    const { phone, user, id } = await setUpLostEdits();

    await phone.app.rejectedEdits.applyEditsAgain(
      phone.rejectedEdits[0].editIds,
    );
    await phone.syncEdits();

    expect(await user.getPoster(id)).toMatchObject({
      notes: 'Newer',
      seller: 'Ada',
    });
  });
});

test('a dismissed edit does not return', async () => {
  const { phone } = await setUpConflict();

  await phone.app.rejectedEdits.dismissEdits(phone.rejectedEdits[0].editIds);
  await phone.restartApp();

  expect(phone.rejectedEdits).toEqual([]);
});

test('a change that arrived while the form was open is not overwritten', async () => {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  const original = phone.getPoster(id);
  await user.editPoster(original, { notes: 'Theirs' });
  await phone.app.serverData.refetchAll();

  await phone.app.posters.editPoster(original, { notes: 'Mine' });
  await phone.syncEdits();

  expect((await user.getPoster(id)).notes).toBe('Theirs');
});

test('a change hidden by a pending edit is not overwritten by the next edit', async () => {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  phone.proxy.injectFault('PATCH', { type: 'dropRequest' });
  await phone.editPoster(id, { notes: 'Mine' });
  await user.editPoster(await user.getPoster(id), { notes: 'Theirs' });
  await phone.app.serverData.refetchAll();

  await phone.editPoster(id, { notes: 'Mine again' });
  phone.proxy.clearFaults();
  await phone.syncEdits();

  expect((await user.getPoster(id)).notes).toBe('Theirs');
});

test('a change between a lost response and its retry is not overwritten', async () => {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  const heldResponse = phone.proxy.holdResponse('PATCH');
  await phone.editPoster(id, { seller: 'Ada' });
  await phone.editPoster(id, { notes: 'Mine' });
  await heldResponse;
  await user.editPoster(await user.getPoster(id), { notes: 'Theirs' });

  await phone.restartApp();
  await phone.syncEdits();

  expect((await user.getPoster(id)).notes).toBe('Theirs');
  expect(phone.rejectedEdits).toMatchObject([{ changes: [{ text: 'Mine' }] }]);
});

test('an edit of a deleted poster does not block the queue', async () => {
  const { phone, user, id, otherId } =
    await fixture.createPhoneWithTwoPosters();
  phone.goOffline();
  await phone.editPoster(id, { notes: 'Too late' });
  await phone.editPoster(otherId, { notes: 'Applied' });
  await user.requestOk('DELETE', `/posters/${id}`);

  await phone.syncEdits();

  expect(phone.rejectedEdits).toMatchObject([
    { targetId: id, canApplyAgain: false },
  ]);
  expect(phone.records.posters).toEqual([
    { ...(await user.getPoster(otherId)), notes: 'Applied' },
  ]);
});

test('an edit that always gets a 500 does not block the queue', async () => {
  const { phone, user, id, otherId } =
    await fixture.createPhoneWithTwoPosters();
  phone.proxy.injectFault(`PATCH /posters/${id}`, {
    type: 'respond',
    status: 500,
  });

  await phone.editPoster(id, { notes: 'Fails' });
  await phone.editPoster(otherId, { notes: 'Applied' });
  await phone.syncEdits();

  expect(phone.rejectedEdits).toMatchObject([
    { targetId: id, canApplyAgain: true },
  ]);
  expect((await user.getPoster(otherId)).notes).toBe('Applied');
});

test("a proxy's 404 page does not count as a completed delete", async () => {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  phone.proxy.injectFault(
    'DELETE',
    { type: 'respond', status: 404, body: '<html>' },
    1,
  );

  await phone.app.posters.deletePosters([id]);
  await phone.syncEdits();

  expect((await user.request('GET', `/posters/${id}`)).status).toBe(404);
});

test('a conflict names copy details, the decade and a sale', async () => {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  phone.goOffline();
  await phone.editPoster(id, {
    decade: 1970,
    backing: 'linen',
    location: 'Study',
    soldPriceCents: 300_50,
    soldDate: '2020-05-01',
  });
  await user.editPoster(await user.getPoster(id), { location: 'Attic' });

  await phone.syncEdits();

  expect(phone.rejectedEdits[0].changes).toMatchObject([
    { label: 'Decade', text: '1970s' },
    { label: 'Backing', text: 'Linen-backed' },
    { label: 'Kept in', text: 'Study', currentText: 'Attic' },
    { label: 'Sold for', text: '$300.50' },
    { label: 'Sold on', text: 'May 1, 2020' },
  ]);
});
