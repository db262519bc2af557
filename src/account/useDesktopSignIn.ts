import { useCallback, useEffect, useState } from 'react';

import type { Api } from '../api/api';
import { getErrorCode, isTransientError, type ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import { useNativeModules } from '../native/NativeModulesContext';
import { useServices } from '../state/ServicesContext';

const POLL_INTERVAL_MS = 1000;

interface LinkState {
  /** The content of the QR code, while it is valid. */
  url?: string;
  expiresAtMs?: number;
  isExpired: boolean;
  error: ApiError | null;
}

const LOADING_STATE: LinkState = { isExpired: false, error: null };

/** Polls until the link is approved. Returns undefined once it expires or `signal` aborts. */
async function waitForSession(
  desktopLinks: Api['desktopLinks'],
  { token, secret }: Schemas['DesktopLink'],
  expiresAtMs: number,
  signal: AbortSignal
) {
  while (!signal.aborted) {
    try {
      const { session } = await desktopLinks.collectSession({ token, secret });
      if (session) {
        return session;
      }
    } catch (error) {
      if (getErrorCode(error) === 'desktop_link_invalid' || Date.now() >= expiresAtMs) {
        return undefined;
      }
      if (!isTransientError(error)) {
        throw error;
      }
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return undefined;
}

/** Creates a link for a phone to approve, and starts the session that the approval releases. */
export function useDesktopSignIn(): LinkState & { refresh(): void } {
  const { session } = useServices();
  const deviceName = useNativeModules().device.name;
  const [state, setState] = useState(LOADING_STATE);
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(fields: Partial<LinkState>) {
      if (!signal.aborted) {
        setState({ ...LOADING_STATE, ...fields });
      }
    }

    async function signIn() {
      const link = await session.desktopLinks.create({ deviceName });
      const expiresAtMs = Date.now() + link.expiresInSeconds * 1000;
      updateState({ url: link.url, expiresAtMs });
      const collected = await waitForSession(session.desktopLinks, link, expiresAtMs, signal);
      if (collected) {
        await session.startLinkedSession(collected);
      } else {
        updateState({ isExpired: true });
      }
    }

    signIn().catch((error: ApiError) => updateState({ error }));
    return () => controller.abort();
  }, [session, deviceName, refreshCount]);

  const refresh = useCallback(() => {
    setState(LOADING_STATE);
    setRefreshCount(count => count + 1);
  }, []);
  return { ...state, refresh };
}
