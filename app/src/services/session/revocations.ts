import { noop } from 'es-toolkit';
import { createApi } from '../api/endpoints';
import { createHttpClient } from '../api/httpClient';
import { hasErrorCode, ignoreError } from '../errors';
import { coalesceCalls } from '../tasks/scheduling';
import type { AppContext } from './userContext';

/** The tokens of ended sessions. Each is kept until the server has revoked it. */
export function createRevocations(app: AppContext) {
  const { revocationStore } = app.services;
  const tokens = new Set<string>();
  const loading = revocationStore
    .getToken()
    .then(
      text => text?.split(' ').forEach(token => tokens.add(token)),
      ignoreError,
    );

  const storeTokens = coalesceCalls(async () => {
    await loading;
    const text = [...tokens].join(' ');
    await (text
      ? revocationStore.setToken(text)
      : revocationStore.clearToken());
  });

  async function revokeToken(token: string) {
    const api = createApi(createHttpClient(app, { token, onRefusal: noop }));
    await api.deleteSession().catch(error => {
      if (!hasErrorCode(error, 'unauthorized', 'account_deleted')) throw error;
    });
    tokens.delete(token);
    await storeTokens();
  }

  return {
    async addToken(token: string) {
      tokens.add(token);
      await storeTokens().catch(ignoreError);
    },

    /** Never rejects. */
    sendRevocations: coalesceCalls(async () => {
      await loading;
      await Promise.allSettled([...tokens].map(revokeToken));
    }),
  };
}
