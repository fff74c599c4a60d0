import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { splitRouteKey, type Method, type RouteSpec } from '@shared/api/route';
import type { Core } from '../core';
import { notFound } from '../errors';
import { refusalAnswer, send } from './replies';
import { routeHandler, type Identify } from './route-handler';
import { webApp } from './web-app';

// Longer than a proxy's or a phone's usual idle time, so that they, not the server, close first.
const KEEP_ALIVE_MS = 75_000;
const DRAIN_MS = 10_000;
const STALLED_MS = 60_000;
// A 10 MB report has five minutes, which allows for a poor signal.
const timeLimits = { headersTimeout: 20_000, requestTimeout: 300_000, connectionsCheckingInterval: 5000 };

/** A route table with a handler for each of its keys. */
export interface Api {
  routes: Readonly<Record<string, RouteSpec>>;
  handlers: Readonly<Record<string, (call: never) => unknown>>;
}

export interface Listening {
  server: http.Server;
  url: string;
  /** Takes no more connections, and lets the requests in hand finish. */
  drain: () => Promise<void>;
}

function createApp(core: Core, identify: Identify, { routes, handlers }: Api): Express {
  const app = express().disable('x-powered-by').set('trust proxy', core.config.proxyHops);
  // Live reload serves the web app from another port of the same machine.
  if (core.config.mode === 'demo') {
    const allowLocalOrigins = cors({
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      exposedHeaders: 'Retry-After',
    });
    app.use((request, response, next) =>
      request.headers.origin ? allowLocalOrigins(request, response, next) : next(),
    );
  }
  for (const [route, spec] of Object.entries(routes)) {
    const { method, path } = splitRouteKey(route);
    const handle = handlers[route];
    if (!handle) throw new Error(`${route} has no handler.`);
    app[method.toLowerCase() as Lowercase<Method>](path, routeHandler(core, identify, route, spec, handle));
  }
  // Routes answer their own errors. What is left is a path that cannot be decoded, or a missing file.
  const badPath: ErrorRequestHandler = (_error, request, response, _next) =>
    response.headersSent ? response.destroy() : send(response, refusalAnswer(request, notFound()));
  return app
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', webApp(core.config))
    .use((_request, _response, next) => next(notFound()))
    .use(badPath);
}

export async function listen(core: Core, identify: Identify, api: Api): Promise<Listening> {
  const { tls, host, port, ceilings } = core.config;
  const app = createApp(core, identify, api);
  const server = tls
    ? https.createServer({ ...timeLimits, ...tls, handshakeTimeout: timeLimits.headersTimeout }, app)
    : http.createServer(timeLimits, app);
  server.maxConnections = ceilings.connections;
  server.timeout = STALLED_MS;
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(port, host), 'listening');
  return {
    server,
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async drain() {
      // A kept-alive connection turns idle only when its request is answered.
      const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
      const giveUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    },
  };
}
