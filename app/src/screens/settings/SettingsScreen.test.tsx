import { Linking, Platform } from 'react-native';
import {
  fillField,
  press,
  renderScreen,
  screen,
} from '../../../../test/screens';

async function confirmDeletion() {
  await press('Delete account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await press('Delete account');
}

test('deleting the account returns to Sign-in', async () => {
  await renderScreen('Settings');

  await confirmDeletion();

  expect(screen.getByText('Your account has been deleted.')).toBeVisible();
});

test('Cancel is disabled while the deletion runs', async () => {
  await renderScreen('Settings', {
    routes: { 'DELETE /account': () => new Promise(() => {}) },
  });

  await confirmDeletion();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('Restore while offline says that it needs a connection', async () => {
  const { device } = await renderScreen('Settings', { isOnline: false });
  await device.billing.updateStoreAccount({ status: 'expired' });

  await press('Restore purchases');

  expect(screen.getByText(/needs a connection/)).toBeVisible();
});

function renderWithProduct(productId) {
  const entitlement = { productId, status: 'active', expiresAt: null };
  return renderScreen('Settings', {
    account: { plan: 'premium', entitlement },
  });
}

test("a subscriber reaches the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderWithProduct('premium.yearly');

  await press('Manage subscription');

  expect(new URL(openUrl.mock.lastCall[0]).host).toBe(
    Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com',
  );
});

test('a plan that the operator granted has no store page', async () => {
  await renderWithProduct('operator-grant');

  expect(screen.queryByText('Manage subscription')).toBeNull();
});
