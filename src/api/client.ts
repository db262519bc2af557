import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

export type Fetch = (request: Request) => Promise<Response>;

export interface ApiClientOptions {
  serverUrl: string;
  fetch: Fetch;
  token?: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized?: () => void;
}

interface HttpResult<Data> {
  data?: Data;
  error?: Schemas['Error'];
  response: Response;
}

export interface ApiClient {
  http: Client<paths>;
  /** Runs one `http` call under the timeout. Returns its body or throws an `ApiError`. */
  send<Data>(call: (signal: AbortSignal) => Promise<HttpResult<Data>>): Promise<Data>;
  /** Fails every pending and later request, so that no response outlives its session. */
  close(): void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, fetch, token, onUnauthorized } = options;
  const pendingControllers = new Set<AbortController>();
  let isClosed = false;

  function assertOpen() {
    if (isClosed) {
      throw new Error('the API client is closed');
    }
  }

  async function runWithTimeout<Result>(call: (signal: AbortSignal) => Promise<Result>) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    pendingControllers.add(controller);
    try {
      assertOpen();
      const result = await call(controller.signal);
      assertOpen();
      return result;
    } catch (cause) {
      const message = `no usable response from ${serverUrl}`;
      throw new ApiError({ code: 'network_unavailable', message, cause });
    } finally {
      clearTimeout(timer);
      pendingControllers.delete(controller);
    }
  }

  return {
    http: createClient<paths>({
      baseUrl: serverUrl,
      fetch: request => fetch(request),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    }),

    async send<Data>(call: (signal: AbortSignal) => Promise<HttpResult<Data>>) {
      const { data, error, response } = await runWithTimeout(call);
      if (response.ok) {
        return data as Data;
      }
      const { status } = response;
      if (!error?.code) {
        // A proxy or a captive portal answered in place of the server.
        const message = `the response with status ${status} has no error code`;
        throw new ApiError({ code: 'network_unavailable', message, status });
      }
      if (error.code === 'unauthorized') {
        onUnauthorized?.();
      }
      throw new ApiError({ ...error, status });
    },

    close() {
      isClosed = true;
      pendingControllers.forEach(controller => controller.abort());
    },
  };
}
