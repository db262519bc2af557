import createLimiter from 'p-limit';

import { isTransientError } from '../api/errors';
import type { TokenStore } from '../native/tokenStore';
import { coalesceRuns } from '../state/coalesce';

const SEPARATOR = ' ';

/** Keeps signed-out tokens in `tokenStore` until the server has answered `revokeToken` for each. */
export function createTokenRevoker(
  tokenStore: TokenStore,
  revokeToken: (token: string) => Promise<unknown>
) {
  const pendingTokens = new Set<string>();
  const revokedTokens = new Set<string>();
  const limit = createLimiter(1);

  /** Merges the stored tokens into `pendingTokens`, and stores the result. */
  async function mergeStoredTokens() {
    const storedText = (await tokenStore.getToken()) ?? '';
    storedText
      .split(SEPARATOR)
      .filter(token => token && !revokedTokens.has(token))
      .forEach(token => pendingTokens.add(token));
    const text = [...pendingTokens].join(SEPARATOR);
    if (text !== storedText) {
      await (text ? tokenStore.setToken(text) : tokenStore.clearToken());
    }
  }

  function syncStore() {
    return limit(mergeStoredTokens).catch((error: unknown) =>
      console.warn('signed-out tokens were not read or stored', error)
    );
  }

  const revokeAll = coalesceRuns(async () => {
    await syncStore();
    for (const token of [...pendingTokens]) {
      const shouldRetry = await revokeToken(token).then(() => false, isTransientError);
      if (!shouldRetry) {
        pendingTokens.delete(token);
        revokedTokens.add(token);
        await syncStore();
      }
    }
  });

  return {
    revokePendingTokens: () => void revokeAll(),
    /** Resolves once `token` is stored, without waiting for the server. */
    async addToken(token: string) {
      pendingTokens.add(token);
      await syncStore();
      void revokeAll();
    },
  };
}
