import { splitRouteKey } from '@shared/api/route';
import type { RouteInput, RouteKey, RouteReply } from '@shared/api/routes';

export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

export interface Client {
  /** Resolves with the reply's body, and throws unless it is a success. */
  call: <Key extends RouteKey>(route: Key, input?: RouteInput<Key>) => Promise<RouteReply<Key>>;
  /** Resolves with any reply; the input is not held to the route's types. */
  attempt: (route: string, input?: any) => Promise<Reply>;
}

export function clientOf(url: string, accessToken?: string): Client {
  const attempt: Client['attempt'] = async (
    route,
    { params, query = {}, body, idempotencyKey, headers } = {},
  ) => {
    const { method, path } = splitRouteKey(route);
    const search = new URLSearchParams(Object.entries<any>(query).filter(([, value]) => value != null));
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(
      `${url}${path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}?${search}`,
      {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(isJson && { 'Content-Type': 'application/json' }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...headers,
        },
      },
    );
    const repliesJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: repliesJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    attempt,
    async call(route, input) {
      const { status, body } = await attempt(route, input);
      if (status >= 300) throw new Error(`${route} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  };
}
