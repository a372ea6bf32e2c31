import { waitUntil } from '../server/waitUntil';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();
const PLAN_ID = 'premium.monthly';

const getPlan = phone => phone.app.serverData.getAccount().plan;

test.each([
  ['purchased', 'subscribed', 'premium'],
  ['cancelled', 'cancelled', 'free'],
  ['refused', 'refused', 'free'],
])(
  'the store result "%s" gives "%s" and the %s plan',
  async (purchaseOutcome, status, plan) => {
    const { phone } = await fixture.createSignedInPhone();
    await phone.device.billing.updateStoreAccount({ purchaseOutcome });

    expect(await phone.app.purchases.subscribeToPlan(PLAN_ID)).toMatchObject({
      status,
    });
    expect(getPlan(phone)).toBe(plan);
  },
);

test.each([
  ['active', 'subscribed', 'premium'],
  ['grace', 'grace', 'premium'],
  ['expired', 'expired', 'free'],
  ['none', 'nothing_to_restore', 'free'],
])(
  'restoring the entitlement "%s" gives "%s" and the %s plan',
  async (storeStatus, status, plan) => {
    const { phone } = await fixture.createSignedInPhone();
    await phone.device.billing.updateStoreAccount({ status: storeStatus });

    expect(await phone.app.purchases.restorePurchases()).toMatchObject({
      status,
    });
    expect(getPlan(phone)).toBe(plan);
  },
);

test('a build without billing says that subscriptions are not available', async () => {
  const { phone } = await fixture.createSignedInPhone();
  phone.device.billing = null;
  await phone.restartApp();

  expect(await phone.app.purchases.restorePurchases()).toEqual({
    status: 'unavailable',
    message: 'Subscriptions are not available yet.',
  });
});

test("another account's purchase is refused and not sent again", async () => {
  const owner = await fixture.server.signIn();
  await owner.setEntitlement({ purchaseId: owner.id });
  const { phone } = await fixture.createSignedInPhone();
  await phone.device.billing.updateStoreAccount({
    purchaseId: owner.id,
    status: 'active',
  });

  expect(await phone.app.purchases.restorePurchases()).toEqual({
    status: 'refused',
    message: expect.stringContaining('another Foldline account'),
  });
  expect(phone.app.purchases.outboxStore.getState().items).toEqual([]);
});

test('an undelivered proof is kept and sent after a restart', async () => {
  const { phone, user } = await fixture.createSignedInPhone();
  phone.goOffline();
  expect(await phone.app.purchases.subscribeToPlan(PLAN_ID)).toMatchObject({
    status: 'undelivered',
  });
  // Leaves the outbox as the only source of the proof.
  await phone.device.billing.updateStoreAccount({ status: 'none' });

  await phone.restartApp();
  await phone.goOnline();
  await waitUntil(() => getPlan(phone) === 'premium');

  expect((await user.getAccount()).plan).toBe('premium');
});

test('a proof whose response is lost is sent again', async () => {
  const { phone } = await fixture.createSignedInPhone();
  phone.proxy.injectFault('POST /entitlement', { type: 'dropResponse' }, 1);

  await phone.app.purchases.subscribeToPlan(PLAN_ID);
  await waitUntil(() => getPlan(phone) === 'premium');

  expect(phone.proxy.countRequests('POST /entitlement')).toBe(2);
});

test('full storage does not block a purchase', async () => {
  const { phone } = await fixture.createSignedInPhone();
  phone.device.storage.isFull = true;

  expect(await phone.app.purchases.subscribeToPlan(PLAN_ID)).toMatchObject({
    status: 'subscribed',
  });
});

test('a renewal in the store reaches the server without a restore', async () => {
  const { phone, user } = await fixture.createSignedInPhone();
  await phone.app.purchases.subscribeToPlan(PLAN_ID);
  const { purchaseId } = await phone.device.billing.readStoreAccount();
  await user.setEntitlement({ purchaseId, status: 'expired' });

  await phone.app.serverData.account.refetchData();
  await waitUntil(() => getPlan(phone) === 'premium');

  expect((await user.getAccount()).plan).toBe('premium');
});
