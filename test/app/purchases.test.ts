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

describe('a second account on the same phone', () => {
  async function setUpUndeliveredPurchase(other) {
    const { phone, user: buyer } = await fixture.createSignedInPhone();
    phone.goOffline();
    await phone.app.purchases.subscribeToPlan(PLAN_ID);
    await phone.session.signOut();
    await phone.goOnline();
    await phone.signIn(other.email);
    await phone.app.runSyncTasks();
    return { phone, buyer };
  }

  test.each(['none', 'expired'])(
    'with the entitlement "%s" does not get an undelivered purchase',
    async status => {
      const other = await fixture.server.signIn();
      await other.setEntitlement({ status });

      await setUpUndeliveredPurchase(other);

      expect((await other.getAccount()).plan).toBe('free');
    },
  );

  test('leaves an undelivered purchase for its buyer', async () => {
    const { phone, buyer } = await setUpUndeliveredPurchase(
      await fixture.server.signIn(),
    );
    await phone.session.signOut();

    await phone.signIn(buyer.email);
    await phone.app.runSyncTasks();

    expect((await buyer.getAccount()).plan).toBe('premium');
  });

  test('takes the purchase from its holder by Restore', async () => {
    const holder = await fixture.server.signIn();
    await holder.setEntitlement({ purchaseId: holder.id });
    const { phone } = await fixture.createSignedInPhone();
    await phone.device.billing.updateStoreAccount({
      purchaseId: holder.id,
      status: 'active',
    });

    await phone.app.purchases.restorePurchases();

    expect(getPlan(phone)).toBe('premium');
    expect((await holder.getAccount()).plan).toBe('free');
  });
});

test('Restore while offline needs a connection and promises nothing', async () => {
  const { phone } = await fixture.createSignedInPhone();
  await phone.device.billing.updateStoreAccount({ status: 'expired' });
  phone.goOffline();

  await expect(phone.app.purchases.restorePurchases()).rejects.toMatchObject({
    code: 'offline',
  });

  expect(phone.app.purchases.outboxStore.getState().items).toEqual([]);
});

test('a purchase during which the app was closed is sent at the next start', async () => {
  const { phone, user } = await fixture.createSignedInPhone();
  const purchase = jest
    .spyOn(phone.device.billing, 'purchase')
    .mockReturnValue(new Promise(() => {}));
  void phone.app.purchases.subscribeToPlan(PLAN_ID);
  await waitUntil(() => purchase.mock.lastCall);
  await phone.device.billing.updateStoreAccount({ status: 'active' });

  await phone.restartApp();
  await phone.app.runSyncTasks();

  expect((await user.getAccount()).plan).toBe('premium');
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
