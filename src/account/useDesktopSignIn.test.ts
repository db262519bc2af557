import { act } from '@testing-library/react-native';

import { advanceTime } from '../../dev/testing/async';
import { createApiError, CURRENT_USER } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import type { ApiErrorCode } from '../api/errors';
import { useSessionStatus } from '../state/useSession';
import { useDesktopSignIn } from './useDesktopSignIn';

const POLL_ROUTE = 'POST /desktop-links/session';

jest.useFakeTimers();

async function renderSignIn() {
  let linkCount = 0;
  const app = await renderHookWithApp(
    () => ({ ...useDesktopSignIn(), status: useSessionStatus() }),
    {
      user: null,
      routes: {
        'POST /desktop-links': () => {
          linkCount += 1;
          return {
            token: 'token',
            secret: 'secret',
            url: `link-${linkCount}`,
            expiresInSeconds: 120,
          };
        },
        [POLL_ROUTE]: () => ({ state: 'pending' }),
      },
    }
  );
  await flushUpdates();

  async function failPolls(code: ApiErrorCode, durationMs: number) {
    app.backend.setRoute(POLL_ROUTE, () => Promise.reject(createApiError(code)));
    await act(() => advanceTime(durationMs));
  }

  return { ...app, failPolls };
}

test('an approval starts the session, also after a failed poll', async () => {
  const { backend, result, failPolls } = await renderSignIn();
  await failPolls('network_unavailable', 2000);

  backend.setRoute(POLL_ROUTE, () => ({
    state: 'approved',
    session: { token: 'new', user: CURRENT_USER },
  }));
  await act(() => advanceTime(1000));

  expect(result.current.status).toBe('signedIn');
});

test.each([
  ['desktop_link_invalid', 1000],
  ['network_unavailable', 121_000],
] as const)('the link expires when polls fail with %s for %d ms', async (code, durationMs) => {
  const { result, failPolls } = await renderSignIn();

  await failPolls(code, durationMs);

  expect(result.current.isExpired).toBe(true);
  expect(result.current.url).toBeUndefined();
});

test('a refresh shows a new link', async () => {
  const { result } = await renderSignIn();

  act(() => result.current.refresh());
  await flushUpdates();

  expect(result.current.url).toBe('link-2');
});

test('the computer adopts the language of the account instead of changing it', async () => {
  const { backend, services } = await renderSignIn();

  backend.setRoute(POLL_ROUTE, () => ({
    state: 'approved',
    session: { token: 'new', user: { ...CURRENT_USER, language: 'th' } },
  }));
  await act(() => advanceTime(1000));

  expect(services.store.getState().preferences.language).toBe('th');
  expect(backend.getRequests('PATCH /me')).toEqual([]);
});
