import type { Account } from '@foldline/contract';
import { createStore } from 'zustand/vanilla';
import { TIMING } from '../../config/timing';
import { createApi } from '../api/endpoints';
import { createHttpClient } from '../api/httpClient';
import { createConnectivity } from '../connectivity';
import type { AppServices } from '../device';
import { createError, hasErrorCode, ignoreError, toAppError } from '../errors';
import { createLifecycle } from '../tasks/lifecycle';
import { createMutex } from '../tasks/scheduling';
import { createCredentials } from './credentials';
import { loadUserServices, type UserServices } from './userServices';

type EndReason = 'signedOut' | 'expired' | 'deleted';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Set while `status` is "signedIn". */
  user: UserServices | null;
  /** Why the previous session ended, if one ended since the app started. */
  endReason: EndReason | null;
}

/** The root of the data layer. Call `restoreSession` once after creating it. */
export function createSession(services: AppServices, timing = TIMING) {
  const lifecycle = createLifecycle();
  const connectivity = createConnectivity(services, timing, lifecycle);
  const credentials = createCredentials(services, lifecycle);
  const app = { services, timing, connectivity };
  const publicApi = createApi(createHttpClient(app));
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    user: null,
    endReason: null,
  }));
  // Opening and closing sessions must not interleave.
  const runExclusive = createMutex();
  let currentToken: string | null = null;

  function createAuthorizedClient(token: string) {
    const onUnauthorized = () =>
      runExclusive(() => expireToken(token)).catch(ignoreError);
    return createHttpClient(app, { token, onUnauthorized });
  }

  async function openSession(token: string, account: Account) {
    const user = await loadUserServices(
      app,
      createAuthorizedClient(token),
      account,
    );
    if (lifecycle.isStopped()) return user.stopSync();
    store.getState().user?.stopSync();
    currentToken = token;
    user.startSync();
    store.setState({ status: 'signedIn', user, endReason: null });
  }

  async function closeSession(
    endReason: EndReason,
    user = store.getState().user,
  ) {
    currentToken = null;
    user?.stopSync();
    await Promise.allSettled([
      credentials.clearSession(),
      endReason !== 'expired' && user?.clearCache(),
      endReason === 'deleted' && user?.clearUnsentWork(),
    ]);
    store.setState({ status: 'signedOut', user: null, endReason });
  }

  async function expireToken(token: string) {
    if (token !== currentToken) return;
    const isDeleted = await credentials.isDeletionUnconfirmed();
    await closeSession(isDeleted ? 'deleted' : 'expired');
  }

  async function openStoredSession() {
    if (store.getState().user) return;
    const token = await credentials.readToken();
    if (!token) return;
    currentToken = token;
    let account = await credentials.readCachedAccount();
    if (!account) {
      account = await createApi(createAuthorizedClient(token)).getAccount();
      await credentials.saveSession(token, account.id);
    }
    await openSession(token, account);
  }

  /** A 401 confirms the deletion through `expireToken`. A 200 disproves it. */
  async function resolveUnconfirmedDeletion() {
    const { user } = store.getState();
    if (!user || !(await credentials.isDeletionUnconfirmed())) return;
    await user.api.getAccount();
    await credentials.setDeletionUnconfirmed(false);
  }

  async function restoreSession() {
    // After a failure the token is kept, and tried again on reconnect.
    await runExclusive(openStoredSession).catch(ignoreError);
    if (store.getState().status === 'restoring')
      store.setState({ status: 'signedOut' });
    await resolveUnconfirmedDeletion().catch(ignoreError);
  }

  connectivity.onReconnect(restoreSession);
  lifecycle.addCleanup(() => store.getState().user?.stopSync());

  return {
    store,
    connectivity,
    restoreSession,
    /** Ends all background work without changing stored data. */
    stopSession: lifecycle.stop,

    async requestCode(email: string) {
      await publicApi.requestCode(email);
    },

    async verifyCode(email: string, code: string) {
      const { token, account } = await publicApi.createSession(email, code);
      await runExclusive(async () => {
        await credentials.saveSession(token, account.id);
        await openSession(token, account);
      }).catch(error => {
        throw toAppError(error);
      });
    },

    /** Works offline. Unsent work stays stored for the user's next sign-in. */
    async signOut() {
      const { user } = store.getState();
      await runExclusive(() => closeSession('signedOut'));
      await user?.api.deleteSession().catch(ignoreError);
    },

    async deleteAccount() {
      // Read first: a concurrent request may get its 401 before this one returns.
      const { user } = store.getState();
      if (!user) return;
      if (!connectivity.isOnline()) throw createError('offline');
      try {
        await user.api.deleteAccount();
      } catch (error) {
        if (hasErrorCode(error, 'offline', 'timeout', 'unavailable')) {
          await credentials.setDeletionUnconfirmed(true);
          resolveUnconfirmedDeletion().catch(ignoreError);
        }
        throw error;
      }
      await runExclusive(() => closeSession('deleted', user));
    },
  };
}

export type Session = ReturnType<typeof createSession>;
