import { ApiError } from '../../src/api/errors';
import { createApiError } from './fixtures';

export interface StubRequest {
  body: Record<string, unknown>;
  params: Record<string, string>;
  query: Record<string, string>;
}

/** Returns the response body, or undefined for 204. A thrown `ApiError` is sent as the response. */
export type RouteHandler = (request: StubRequest) => unknown;

/** Handlers by method and OpenAPI path, such as `GET /rooms/{roomId}`. */
export type Routes = Record<string, RouteHandler>;

function matchRoute(routeKey: string, requestLine: string): StubRequest['params'] | undefined {
  const pattern = routeKey.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(requestLine);
  return match ? { ...match.groups } : undefined;
}

function createResponse(status: number, body: unknown): Response {
  return new Response(body === undefined ? null : JSON.stringify(body), { status });
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the request was aborted')));
  });
}

/** Creates a `fetch` that answers from `routes` and records each request. */
export function createStubRouter(routes: Routes) {
  const requests: (StubRequest & { requestLine: string })[] = [];

  async function handleRequest(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    const requestLine = `${request.method} ${url.pathname}`;
    const body = JSON.parse((await request.text()) || '{}') as StubRequest['body'];
    const query = Object.fromEntries(url.searchParams);
    requests.push({ requestLine, body, query, params: {} });
    for (const [routeKey, handler] of Object.entries(routes)) {
      const params = matchRoute(routeKey, requestLine);
      if (params) {
        return handler({ body, query, params });
      }
    }
    throw createApiError('not_found');
  }

  return {
    async fetch(request: Request): Promise<Response> {
      try {
        const body = await Promise.race([handleRequest(request), rejectOnAbort(request.signal)]);
        return createResponse(body === undefined ? 204 : 200, body);
      } catch (error) {
        if (!(error instanceof ApiError) || error.code === 'network_unavailable') {
          throw error;
        }
        const { status = 400, code, message, fields, retryAfterSeconds } = error;
        return createResponse(status, { code, message, fields, retryAfterSeconds });
      }
    },
    setRoute(routeKey: string, handler: RouteHandler) {
      routes[routeKey] = handler;
    },
    getRequests: (routeKey: string): StubRequest[] =>
      requests.flatMap(({ requestLine, body, query }) => {
        const params = matchRoute(routeKey, requestLine);
        return params ? [{ body, query, params }] : [];
      }),
    getRequestCount: () => requests.length,
  };
}
