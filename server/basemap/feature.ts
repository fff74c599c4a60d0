import { setImmediate } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { basemapRoutes } from '@shared/api/routing';
import type { MapTheme, Tile } from '@shared/map/tiles';
import { unavailable } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import type { Coverage } from '../coverage/coverage';
import { ranks } from '../coverage/gazetteer';
import type { Roads } from '../routing/roads';
import { openPlaceNames, type PlaceNames } from './place-names';
import { drawTile } from './draw-tile';

/** Raise this when the drawing changes, since phones keep a version's tiles for good. */
const STYLE = 1;
const LONGEST_QUEUE = 500;
const CACHE_BYTES = 16 * 1024 * 1024;

export function basemapFeature({
  roads,
  coverage,
}: {
  roads: Roads;
  coverage: Coverage;
}): Handlers<typeof basemapRoutes> {
  const zipped = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (tile) => tile.length,
  });
  const oneAtATime = pLimit(1);

  let held: { version: string; names: PlaceNames } | undefined;
  function placeNames(): PlaceNames {
    const { version, gazetteer } = coverage.atlas();
    if (held?.version !== version) {
      const places = gazetteer.localities.map(({ name, lat, lng, source }) => ({
        name,
        lat,
        lng,
        rank: ranks[source],
      }));
      held = { version, names: openPlaceNames(places) };
    }
    return held.names;
  }

  const currentVersion = (): string => `${STYLE}-${roads.version() ?? 'bare'}-${placeNames().version}`;

  const keyOf = ({ zoom, x, y }: Tile, theme: MapTheme): string =>
    `${currentVersion()} ${theme} ${zoom} ${x} ${y}`;

  /** One tile to a turn of the event loop, so that a burst of them cannot hold up live tracking. */
  function draw(tile: Tile, theme: MapTheme): Promise<Buffer> {
    if (oneAtATime.pendingCount >= LONGEST_QUEUE) throw unavailable();
    return oneAtATime(async () => {
      await setImmediate();
      const key = keyOf(tile, theme);
      const body = zipped.get(key) ?? gzipSync(drawTile(tile, theme, placeNames(), roads.streets()));
      zipped.set(key, body);
      return body;
    });
  }

  return {
    'GET /map': () => ({ version: currentVersion(), streets: roads.streets() !== undefined }),

    async 'GET /map/tile'({ query: { theme, version, ...tile }, headers }) {
      const body = zipped.get(keyOf(tile, theme)) ?? (await draw(tile, theme));
      const takesGzip = headers['accept-encoding']?.includes('gzip');
      return {
        type: 'image/svg+xml; charset=utf-8',
        body: takesGzip ? body : gunzipSync(body),
        headers: {
          'Cache-Control': `public, max-age=${version === currentVersion() ? '31536000, immutable' : '60'}`,
          'Content-Security-Policy': "default-src 'none'",
          Vary: 'Accept-Encoding',
          ...(takesGzip && { 'Content-Encoding': 'gzip' }),
        },
      };
    },
  };
}
