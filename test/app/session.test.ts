import { HttpClient } from '../server/HttpClient';
import { createEmail } from '../server/records';
import { waitUntil } from '../server/waitUntil';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

function createTokenClient(phone) {
  return new HttpClient(fixture.server.url, {
    Authorization: `Bearer ${phone.device.tokenStore.token}`,
  });
}

describe('sign-in', () => {
  test('a wrong code is reported without the 401 handling', async () => {
    const phone = await fixture.createPhone();
    const email = createEmail();
    await phone.session.requestCode(email);
    const wrongCode =
      fixture.server.mailer.getLatestCode(email) === '000000'
        ? '111111'
        : '000000';

    await expect(
      phone.session.verifyCode(email, wrongCode),
    ).rejects.toMatchObject({ code: 'invalid_code' });

    expect(phone.state).toMatchObject({ status: 'signedOut', endReason: null });
  });

  test('an invalid address is reported on its field', async () => {
    const phone = await fixture.createPhone();

    await expect(phone.session.requestCode('nobody')).rejects.toMatchObject({
      fields: { email: 'Enter a valid e-mail address' },
    });
  });

  test('a slow server gives a timeout', async () => {
    const phone = await fixture.createPhone();
    phone.timing.requestTimeoutMs = 20;
    phone.proxy.injectFault('POST /auth/code', { type: 'noResponse' });

    await expect(
      phone.session.requestCode(createEmail()),
    ).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('a token with no cache', () => {
  test("loads its user's records", async () => {
    const { phone } = await fixture.createSignedInPhone([{}]);
    phone.device.storage.values.clear();

    await phone.restartApp();
    await phone.app.serverData.refetchAll();

    expect(phone.records.posters).toHaveLength(1);
  });

  test('shows Sign-in while offline, and resumes on reconnect', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    phone.goOffline();
    phone.device.storage.values.clear();
    await phone.restartApp();
    expect(phone.state.status).toBe('signedOut');

    await phone.goOnline();

    expect((await waitUntil(() => phone.state.user)).userId).toBe(user.id);
  });

  test('is cleared when the server refuses it', async () => {
    const phone = await fixture.createPhone();
    phone.device.tokenStore.token = 'revoked';

    await phone.restartApp();
    await waitUntil(() => phone.state.endReason);

    expect(phone.device.tokenStore.token).toBeNull();
  });
});

describe('a 401 with unsent work', () => {
  async function setUpExpiredSession() {
    const {
      phone,
      user,
      posterIds: [posterId],
    } = await fixture.createSignedInPhone([{}]);
    phone.goOffline();
    await phone.editPoster(posterId, { notes: 'Unsent' });
    const scanId = await phone.startScan();
    await createTokenClient(phone).requestOk('DELETE', '/auth/session');
    await phone.goOnline();
    await waitUntil(() => phone.state.status === 'signedOut');
    return { phone, user, posterId, scanId };
  }

  test('clears the token', async () => {
    const { phone } = await setUpExpiredSession();

    expect(phone.state.endReason).toBe('expired');
    expect(phone.device.tokenStore.token).toBeNull();
  });

  test('the work is sent when the same user signs in', async () => {
    const { phone, user, posterId, scanId } = await setUpExpiredSession();

    await phone.signIn(user.email);
    await phone.app.runSyncTasks();

    expect((await user.getPoster(posterId)).notes).toBe('Unsent');
    expect((await user.getScan(scanId)).status).toBe('identified');
  });

  test('another user neither sees nor sends the work', async () => {
    const { phone } = await setUpExpiredSession();

    await phone.signIn(createEmail());
    await phone.app.runSyncTasks();

    expect(phone.records.posters).toEqual([]);
    expect(phone.scansToReview).toEqual([]);
    expect(phone.rejectedEdits).toEqual([]);
    expect(phone.device.uploader.attemptedUris).toEqual([]);
  });

  test("the work outlasts the deletion of another user's account", async () => {
    const { phone, user, posterId, scanId } = await setUpExpiredSession();
    await phone.signIn(createEmail());
    await phone.session.deleteAccount();

    await phone.signIn(user.email);
    await phone.app.runSyncTasks();

    expect((await user.getPoster(posterId)).notes).toBe('Unsent');
    expect((await user.getScan(scanId)).status).toBe('identified');
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const { phone } = await fixture.createSignedInPhone();
    const client = createTokenClient(phone);

    await phone.session.signOut();

    expect((await client.request('GET', '/me')).status).toBe(401);
  });

  test('offline, revokes the token on reconnect, even after a restart', async () => {
    const { phone } = await fixture.createSignedInPhone();
    const client = createTokenClient(phone);
    phone.goOffline();
    await phone.session.signOut();
    await phone.restartApp();

    await phone.goOnline();
    await waitUntil(() => phone.device.revocationStore.token === null);

    expect((await client.request('GET', '/me')).status).toBe(401);
    expect(phone.state.status).toBe('signedOut');
  });

  test('offline, clears the cache and keeps unsent edits', async () => {
    const { phone, posterIds } = await fixture.createSignedInPhone([{}]);
    phone.goOffline();
    await phone.editPoster(posterIds[0], { notes: 'Unsent' });

    await phone.session.signOut();

    expect(await phone.device.storage.getAllKeys()).toEqual([
      expect.stringContaining('/edits/'),
    ]);
  });

  test('a late 401 for the old token does not end the next session', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    const previousApi = phone.app.api;
    await phone.session.signOut();
    await phone.signIn(user.email);

    await expect(previousApi.getAccount()).rejects.toMatchObject({
      code: 'unauthorized',
    });
    await phone.app.serverData.refetchAll();

    expect(phone.state.status).toBe('signedIn');
  });
});

describe('account deletion', () => {
  function expectEmptyDevice({ device }) {
    expect(device.tokenStore.token).toBeNull();
    expect([...device.storage.values.keys()]).toEqual([]);
    expect(device.photoFiles.files.size).toBe(0);
    expect(
      [...device.imageLoader.imagesByUser.values()].flatMap(images => [
        ...images.keys(),
      ]),
    ).toEqual([]);
  }

  test('leaves nothing on the phone, even with a scan and an edit in flight', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    const poster = await user.createPoster();
    await phone.app.serverData.refetchAll();
    await phone.app.images.prefetchThumbnails();
    const heldResponse = phone.proxy.holdResponse('PATCH');
    await phone.editPoster(poster.id, { notes: 'In flight' });
    const releaseResponse = await heldResponse;
    fixture.server.recognizer.hold();
    await phone.waitForScanStage(await phone.startScan(), 'identifying');
    const workInFlight = phone.app.runSyncTasks();

    await phone.session.deleteAccount();
    releaseResponse();
    await workInFlight;

    expect(phone.state).toMatchObject({
      status: 'signedOut',
      endReason: 'deleted',
    });
    expectEmptyDevice(phone);
  });

  test("erases the user's other phone, with its unsent work", async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    const poster = await user.createPoster();
    await phone.app.serverData.refetchAll();
    await phone.app.images.prefetchThumbnails();
    phone.goOffline();
    await phone.editPoster(poster.id, { notes: 'Unsent' });
    await phone.startScan();
    await user.requestOk('DELETE', '/account');

    await phone.goOnline();
    await waitUntil(() => phone.state.endReason === 'deleted');

    expectEmptyDevice(phone);
  });

  test('completes on the phone when its response is lost', async () => {
    const { phone } = await fixture.createSignedInPhone([{}]);
    phone.proxy.injectFault('DELETE /account', { type: 'dropResponse' });

    await expect(phone.session.deleteAccount()).rejects.toThrow();
    await waitUntil(() => phone.state.endReason === 'deleted');

    expectEmptyDevice(phone);
  });

  test('needs a connection, and then deletes nothing', async () => {
    const { phone } = await fixture.createSignedInPhone([{}]);
    phone.goOffline();

    await expect(phone.session.deleteAccount()).rejects.toMatchObject({
      code: 'offline',
    });
    await phone.restartApp();

    expect(phone.records.posters).toHaveLength(1);
  });
});
