import { TimeoutError } from 'es-toolkit';
import { waitUntil } from '../server/waitUntil';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

describe('a stale report that the device has no network', () => {
  test.each([
    ['a return to the foreground', phone => phone.session.handleForeground()],
    ['Retry', phone => phone.app.serverData.refetchAll()],
  ])('ends with %s', async (_name, runAction) => {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    phone.device.network.setConnected(false);
    await phone.editPoster(id, { notes: 'Queued' });

    await runAction(phone);
    await waitUntil(() => !phone.getPoster(id).isPending);

    expect((await user.getPoster(id)).notes).toBe('Queued');
  });

  test('ends unprompted at the slow interval', async () => {
    const { phone, user, id } = await fixture.createPhoneWithTwoPosters();
    phone.timing.disconnectedProbeIntervalMs = 50;
    phone.device.network.setConnected(false);

    await phone.editPoster(id, { notes: 'Queued' });
    await waitUntil(() => !phone.getPoster(id).isPending);

    expect((await user.getPoster(id)).notes).toBe('Queued');
  });
});

test.each([
  [new TimeoutError(), 'timeout'],
  [new Error('Connection reset'), 'interrupted'],
])('online, an export that fails with %s reports "%s"', async (error, code) => {
  const { phone } = await fixture.createSignedInPhone();
  jest.spyOn(phone.device.sharing, 'shareDownload').mockRejectedValue(error);

  await expect(phone.app.shareExport({ format: 'csv' })).rejects.toMatchObject({
    code,
  });
});
