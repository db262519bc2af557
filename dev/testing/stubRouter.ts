import { ApiError } from '../../src/api/errors';
import type { Schemas } from '../../src/api/types';
import { createApiError } from './fixtures';

export interface StubRequest {
  body: Record<string, unknown>;
  params: Record<string, string>;
  query: Record<string, string>;
  authorization?: string | null;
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

/** Reads a JSON body, or the parts of a multipart body as text. */
async function readBody(request: Request): Promise<StubRequest['body']> {
  const text = await request.text();
  if (!request.headers.get('Content-Type')?.startsWith('multipart/')) {
    return JSON.parse(text || '{}') as StubRequest['body'];
  }
  const parts = [...text.matchAll(/; name="(\w+)".*?\r\n\r\n(.*?)\r\n--/gs)];
  return Object.fromEntries(parts.map(([, name = '', content]) => [name, content]));
}

function createResponse(status: number, body: unknown): Response {
  return new Response(body === undefined ? null : JSON.stringify(body), { status });
}

/** Rethrows an `error` that stands for a failed connection instead of a refusal. */
function createErrorBody(error: unknown) {
  if (!(error instanceof ApiError) || error.code === 'network_unavailable') {
    throw error;
  }
  const { code, message, fields, retryAfterSeconds } = error;
  return { code, message, fields, retryAfterSeconds } as Schemas['Error'];
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the request was aborted')));
  });
}

/** Creates a `fetch` that answers from `routes` and records each request. */
export function createStubRouter(routes: Routes) {
  const requests: (StubRequest & { requestLine: string })[] = [];

  function callRoute(requestLine: string, request: Omit<StubRequest, 'params'>): unknown {
    requests.push({ ...request, requestLine, params: {} });
    for (const [routeKey, handler] of Object.entries(routes)) {
      const params = matchRoute(routeKey, requestLine);
      if (params) {
        return handler({ ...request, params });
      }
    }
    throw createApiError('not_found');
  }

  async function handleRequest(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    return callRoute(`${request.method} ${url.pathname}`, {
      body: await readBody(request),
      query: Object.fromEntries(url.searchParams),
      authorization: request.headers.get('Authorization'),
    });
  }

  return {
    /** Answers a socket event from the route `EMIT <eventName>`. */
    async acknowledgeEvent(eventName: string, payload: object) {
      try {
        return {
          result: await callRoute(`EMIT ${eventName}`, { body: { ...payload }, query: {} }),
        };
      } catch (error) {
        return { error: createErrorBody(error) };
      }
    },
    async fetch(request: Request): Promise<Response> {
      try {
        const body = await Promise.race([handleRequest(request), rejectOnAbort(request.signal)]);
        return createResponse(body === undefined ? 204 : 200, body);
      } catch (error) {
        const body = createErrorBody(error);
        return createResponse((error as ApiError).status ?? 400, body);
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
    /** Counts HTTP requests only. */
    getRequestCount: () =>
      requests.filter(({ requestLine }) => !requestLine.startsWith('EMIT ')).length,
  };
}
