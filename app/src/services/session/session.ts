import type { Account } from '@foldline/contract';
import { createStore } from 'zustand/vanilla';
import { TIMING } from '../../config/timing';
import { createApi } from '../api/endpoints';
import { createHttpClient } from '../api/httpClient';
import { createConnectivity } from '../connectivity';
import type { AppServices } from '../device';
import { ignoreError, toAppError, type AppError } from '../errors';
import { createLifecycle } from '../tasks/lifecycle';
import { createMutex } from '../tasks/scheduling';
import { createCredentials } from './credentials';
import { createRevocations } from './revocations';
import { loadUserServices, type UserServices } from './userServices';

type EndReason = 'signedOut' | 'expired' | 'deleted';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Set while signed in, and after an expiry, so that screens keep their state. */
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
  const revocations = createRevocations(app);
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    user: null,
    endReason: null,
  }));
  // Opening and closing sessions must not interleave.
  const runExclusive = createMutex();
  let currentToken: string | null = null;

  function createAuthorizedClient(token: string) {
    return createHttpClient(app, {
      token,
      onRefusal: (refusedToken, error) =>
        void runExclusive(() => handleRefusal(refusedToken, error)),
    });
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

  function resumeSession(token: string, user: UserServices) {
    currentToken = token;
    user.resumeSync(token);
    store.setState({ status: 'signedIn', endReason: null });
  }

  async function closeSession(
    endReason: 'signedOut' | 'deleted',
    user = store.getState().user,
  ) {
    currentToken = null;
    user?.stopSync();
    await Promise.allSettled([
      credentials.clearSession(),
      user?.clearCache(),
      endReason === 'deleted' && user?.clearUnsentWork(),
    ]);
    store.setState({ status: 'signedOut', user: null, endReason });
  }

  async function handleRefusal(token: string, { code }: AppError) {
    if (token !== currentToken) return;
    if (code === 'account_deleted') return closeSession('deleted');
    currentToken = null;
    store.getState().user?.pauseSync();
    await credentials.clearSession().catch(ignoreError);
    store.setState({ status: 'signedOut', endReason: 'expired' });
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

  async function restoreSession() {
    // After a failure the token is kept, and tried again on reconnect.
    await runExclusive(openStoredSession).catch(ignoreError);
    if (store.getState().status === 'restoring')
      store.setState({ status: 'signedOut' });
    await revocations.sendRevocations();
  }

  connectivity.onReconnect(restoreSession);
  lifecycle.addCleanup(() => store.getState().user?.stopSync());

  return {
    store,
    connectivity,
    restoreSession,
    /** Ends all background work without changing stored data. */
    stopSession: lifecycle.stop,

    async handleForeground() {
      if (!connectivity.isOnline()) await connectivity.probeServer();
      void revocations.sendRevocations();
      await store.getState().user?.runSyncTasks();
    },

    async requestCode(email: string) {
      await publicApi.requestCode(email);
    },

    async verifyCode(email: string, code: string) {
      const { token, account } = await publicApi.createSession(email, code);
      await runExclusive(async () => {
        await credentials.saveSession(token, account.id);
        const { user } = store.getState();
        if (user?.userId === account.id) resumeSession(token, user);
        else await openSession(token, account);
      }).catch(error => {
        throw toAppError(error);
      });
    },

    /** Works offline. Unsent work stays stored for the user's next sign-in. */
    async signOut() {
      await runExclusive(async () => {
        if (currentToken) await revocations.addToken(currentToken);
        await closeSession('signedOut');
      });
      await revocations.sendRevocations();
    },

    async deleteAccount() {
      // Read first: a concurrent request may get its 401 before this one returns.
      const { user } = store.getState();
      if (!user) return;
      await user.api.deleteAccount().catch(error => {
        // If only the response was lost, this request gets "account_deleted".
        void user.serverData.account.refetchData();
        throw error;
      });
      await runExclusive(() => closeSession('deleted', user));
    },
  };
}

export type Session = ReturnType<typeof createSession>;
