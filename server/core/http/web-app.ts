import { Router } from 'express';
import staticCompressed from 'express-static-gzip';
import helmet from 'helmet';
import type { Config } from '../config';

/** Serves the app's web export, with the headers that only pages need. Mounted at /app. */
export function webApp({ webFolder, mode }: Config): Router {
  const isLive = mode === 'live';
  const pageHeaders = helmet({
    strictTransportSecurity: isLive,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'upgrade-insecure-requests': isLive ? [] : null,
      },
    },
  });
  const files = staticCompressed(webFolder, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      // Every script and asset has a hash in its name.
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          /[0-9a-f]{32}/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router()
    .use(pageHeaders, files)
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: webFolder }));
}
