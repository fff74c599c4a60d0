import { z } from 'zod';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from '../map/projection';
import { mapThemes, tilesAcross } from '../map/tiles';
import { etaSources } from '../rules/geo';
import { point, queryNumber, realPoint } from './fields';
import { routeTable } from './route';

const lat = queryNumber.pipe(point.shape.lat);
const lng = queryNumber.pipe(point.shape.lng);

const trip = z.object({ fromLat: lat, fromLng: lng, toLat: lat, toLng: lng }).check(
  realPoint(({ fromLat, fromLng }) => ({ lat: fromLat, lng: fromLng }), 'fromLat'),
  realPoint(({ toLat, toLng }) => ({ lat: toLat, lng: toLng }), 'toLat'),
);

const eta = z.object({ etaMin: z.int(), source: z.enum(etaSources) });

const tileIndex = queryNumber.pipe(z.int().min(0).max(tilesAcross(MAX_ZOOM)));

export const travelRoutes = routeTable({
  'GET /eta': {
    summary: 'Travel time by road, or else the straight-line fallback',
    access: 'signed_in',
    query: trip,
    reply: eta,
  },
  'GET /route': {
    summary: 'The travel time with the way to take',
    access: 'signed_in',
    query: trip,
    reply: eta.extend({
      path: z
        .array(z.int())
        .describe(
          'Steps of latitude and longitude by turns, from 0,0, in 0.00001 degrees. Empty with the fallback.',
        ),
    }),
  },
});

export const basemapRoutes = routeTable({
  'GET /map': {
    summary: 'The version of the plain map’s tiles, and whether they show OpenStreetMap’s streets',
    access: 'public',
    reply: z.object({ version: z.string(), streets: z.boolean() }),
  },
  'GET /map/tile': {
    summary: 'A square of the plain map, 512 pixels wide, in Web Mercator',
    access: 'public',
    query: z.object({
      theme: z.enum(mapThemes),
      zoom: queryNumber.pipe(z.number().min(MIN_ZOOM).max(MAX_ZOOM).multipleOf(ZOOM_STEP)),
      x: tileIndex,
      y: tileIndex,
      version: z.string().optional(),
    }),
    download: 'image/svg+xml',
  },
});

export const routingRoutes = { ...travelRoutes, ...basemapRoutes };
