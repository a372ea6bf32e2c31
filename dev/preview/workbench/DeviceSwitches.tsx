import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { createProof, type StoreAccount } from '../../billing/localBilling';
import { billing } from '../device/billing';
import { tokenStore } from '../device/storage';
import { useSwitches } from '../device/switches';

const SWITCHES = [
  { field: 'isOffline', label: 'Offline' },
  { field: 'isCameraAllowed', label: 'Camera permission' },
] as const;

const STORE_FIELDS = [
  {
    field: 'status',
    label: 'Entitlement',
    options: ['none', 'active', 'grace', 'expired'],
  },
  {
    field: 'purchaseOutcome',
    label: 'Next purchase is',
    options: ['purchased', 'cancelled', 'refused'],
  },
] as const;

/** Stands in for the store's notification: the app has no proof for "none". */
async function reportPurchase(account: StoreAccount) {
  const token = await tokenStore.getToken();
  if (!token) return;
  await axios.post(
    '/api/entitlement',
    { proof: createProof(account) },
    { headers: { Authorization: `Bearer ${token}` } },
  );
}

export function DeviceSwitches({
  onEntitlementChange,
}: {
  onEntitlementChange: () => void;
}) {
  const switches = useSwitches();
  const storeAccount = useQuery({
    queryKey: ['store'],
    queryFn: billing.readStoreAccount,
    refetchInterval: 1000,
  });

  async function changeStoreField(field: string, value: string) {
    const account = await billing.updateStoreAccount({ [field]: value });
    await storeAccount.refetch();
    if (field !== 'status') return;
    await reportPurchase(account);
    onEntitlementChange();
  }

  return (
    <section>
      <h2>Phone and store</h2>
      {SWITCHES.map(({ field, label }) => (
        <label key={field} className="row">
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={switches[field]}
            onChange={event =>
              useSwitches.setState({ [field]: event.target.checked })
            }
          />
        </label>
      ))}
      {STORE_FIELDS.map(({ field, label, options }) => (
        <label key={field} className="row">
          {label}
          <select
            value={storeAccount.data?.[field] ?? options[0]}
            onChange={event => changeStoreField(field, event.target.value)}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
