import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

async function measureSyncBytes(phone) {
  const byteCount = phone.proxy.getResponseByteCount();
  await phone.app.serverData.refetchAll();
  return phone.proxy.getResponseByteCount() - byteCount;
}

async function setUpPosters() {
  const setup = await fixture.createSignedInPhone(Array(30).fill({}));
  await setup.phone.app.runSyncTasks();
  return setup;
}

test('a sync with no change moves under 5 KB', async () => {
  const { phone } = await setUpPosters();

  expect(await measureSyncBytes(phone)).toBeLessThan(5_000);
});

test('a sync after one edit elsewhere moves only that poster', async () => {
  const { phone, user, posterIds } = await setUpPosters();
  await user.editPoster(phone.getPoster(posterIds[0]), { notes: 'Elsewhere' });

  expect(await measureSyncBytes(phone)).toBeLessThan(5_000);
  expect(phone.getPoster(posterIds[0]).notes).toBe('Elsewhere');
});

test('a restart continues from the stored cursor', async () => {
  const { phone } = await setUpPosters();
  const countFullSyncs = () =>
    phone.proxy.countRequests('GET /sync/posters') -
    phone.proxy.countRequests('GET /sync/posters?cursor=');
  const fullSyncCount = countFullSyncs();

  await phone.restartApp();
  await phone.app.serverData.refetchAll();

  expect(countFullSyncs()).toBe(fullSyncCount);
});

test('a change that full storage could not keep is loaded again after a restart', async () => {
  const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
  await user.editPoster(phone.getPoster(id), { notes: 'Elsewhere' });
  phone.device.storage.isFull = true;
  await phone.app.serverData.refetchAll();

  await phone.restartApp();
  await phone.app.serverData.refetchAll();

  expect(phone.getPoster(id).notes).toBe('Elsewhere');
});

test('a corrupt chunk of posters causes a full sync', async () => {
  const { phone, user } = await setUpPosters();
  phone.device.storage.values.set(`user/${user.id}/posters/7`, '{"vers');

  await phone.restartApp();
  await phone.app.serverData.refetchAll();

  expect(phone.records.posters).toHaveLength(30);
});
