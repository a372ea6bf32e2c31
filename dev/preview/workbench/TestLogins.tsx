import type { Session } from '@foldline/contract';
import axios from 'axios';
import { createCredentials } from '../../../app/src/services/session/credentials';
import { createLifecycle } from '../../../app/src/services/tasks/lifecycle';
import { TEST_LOGINS } from '../../testLogins';
import { billing } from '../device/billing';
import { storage, tokenStore } from '../device/storage';

export function TestLogins({ onSignedIn }: { onSignedIn: () => void }) {
  async function signIn(email: string) {
    const { token, account } = (
      await axios.post<Session>('/dev/session', { email })
    ).data;
    await createCredentials(
      { storage, tokenStore },
      createLifecycle(),
    ).saveSession(token, account.id);
    await billing.updateStoreAccount({
      purchaseId: email,
      status: account.entitlement.status,
    });
    onSignedIn();
  }

  return (
    <section>
      <h2>Test logins</h2>
      <div className="logins">
        {Object.values(TEST_LOGINS).map(({ email, label }) => (
          <button key={email} onClick={() => signIn(email)}>
            <b>{label}</b>
            {email}
          </button>
        ))}
      </div>
    </section>
  );
}
