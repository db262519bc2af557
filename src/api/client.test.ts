import { advanceTime, createDeferred } from '../../dev/testing/async';
import { createApiError, CURRENT_USER } from '../../dev/testing/fixtures';
import { createStubRouter, type RouteHandler } from '../../dev/testing/stubRouter';
import { createApi } from './api';
import { REQUEST_TIMEOUT_MS } from './client';

const serverUrl = 'http://server.test';

function createApiWithHandler(handler: RouteHandler, onUnauthorized?: () => void) {
  const { fetch } = createStubRouter({ 'GET /me': handler });
  return createApi({ serverUrl, fetch, token: 'token', onUnauthorized });
}

jest.useFakeTimers();

test('a request carries the bearer token', async () => {
  const fetch = async (request: Request) =>
    new Response(JSON.stringify({ id: request.headers.get('Authorization') }));

  const user = await createApi({ serverUrl, fetch, token: 'secret' }).account.get();

  expect(user.id).toBe('Bearer secret');
});

test('a refusal keeps its code, fields and retry delay', async () => {
  const details = { fields: { email: 'email_taken' }, retryAfterSeconds: 30 } as const;
  const api = createApiWithHandler(() => Promise.reject(createApiError('rate_limited', details)));

  await expect(api.account.get()).rejects.toMatchObject({ code: 'rate_limited', ...details });
});

test('a request without a response fails with network_unavailable at the timeout', async () => {
  const api = createApiWithHandler(() => createDeferred().promise);

  const result = api.account.get().catch(error => error);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'network_unavailable' });
});

test.each([200, 401, 502])('an HTML page with status %d counts as no connection', async status => {
  const onUnauthorized = jest.fn();
  const fetch = async () => new Response('<html>Wi-Fi sign-in</html>', { status });
  const api = createApi({ serverUrl, fetch, token: 'token', onUnauthorized });

  await expect(api.account.get()).rejects.toMatchObject({ code: 'network_unavailable' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a response that arrives after close is not returned', async () => {
  const response = createDeferred<Response>();
  const api = createApi({ serverUrl, fetch: () => response.promise });

  const result = api.account.get();
  api.close();
  response.resolve(new Response(JSON.stringify(CURRENT_USER)));

  await expect(result).rejects.toMatchObject({ code: 'network_unavailable' });
});
