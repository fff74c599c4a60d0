import { z } from 'zod';
import { checkRegionName, MAX_BOUNDARY_BYTES } from '../rules/region';
import { textRule } from '../rules/typed-text';
import { id, optionalText, page, pageQuery, point, queryNumber, realPoint, ruled } from './fields';
import { routeTable } from './route';

const multiPolygon = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(z.array(z.array(z.tuple([z.number(), z.number()])))),
});

const region = z.object({
  id,
  name: z.string(),
  active: z.boolean(),
  polygon: multiPolygon.describe('At most about 200 corners; the server judges by the exact outline'),
  centre: point.describe('A point well inside'),
});
export type Region = z.output<typeof region>;

const boundaryFacts = {
  areaKm2: z.number(),
  simplified: z.boolean().describe('Whether `polygon` has less detail than the exact outline'),
  localities: z.int().describe('Ward names that came with the file'),
};

const managedRegion = region.extend({
  ...boundaryFacts,
  approximate: z.boolean().describe('Still the bundled, model-written outline'),
  mechanics: z.int(),
  verifiedMechanics: z.int(),
  openRequests: z.int(),
});
export type ManagedRegion = z.output<typeof managedRegion>;

const boundaryPreview = z.object({
  ...boundaryFacts,
  polygon: multiPolygon,
  shapes: z.int().describe('Wards or other areas in the file'),
  parts: z.int(),
  holes: z.int(),
  waiting: z.int().describe('People inside it who asked to be told'),
  overlaps: z
    .array(
      region.extend({
        share: z.number().describe('Of the smaller of the two, 0 to 1'),
        likeness: z.number().describe('The same, of the larger'),
        leftOut: z.array(z.string()).describe('Up to 20 places in it that the boundary does not hold'),
      }),
    )
    .describe('The likest first'),
});
export type BoundaryPreview = z.output<typeof boundaryPreview>;

const addressLookup = z.object({
  address: z.string().describe('Street, locality and city as far as known; else the coordinates'),
  regionId: id.nullable(),
  regionName: z.string().nullable(),
  nearest: z
    .object({ regionId: id, name: z.string(), distanceM: z.int() })
    .nullable()
    .describe('Where not covered: the nearest active region, if there is one'),
});
export type AddressLookup = z.output<typeof addressLookup>;

const place = point.extend({
  name: z.string(),
  area: z.string().nullable().describe('The locality or city that it lies in'),
  kind: z.enum(['town', 'locality', 'street']),
  covered: z.boolean(),
});
export type Place = z.output<typeof place>;

const demandSpot = point.extend({ name: z.string().nullable(), people: z.int() });
export type DemandSpot = z.output<typeof demandSpot>;

const queryPoint = z.object({
  lat: queryNumber.pipe(point.shape.lat),
  lng: queryNumber.pipe(point.shape.lng),
});
const near = queryPoint.partial().shape;

const boundary = z
  .union([z.string(), z.looseObject({})])
  .describe('Any GeoJSON that holds areas, or the text of a GeoJSON or KML file of at most 10 MB');
const regionForm = z.object({
  name: ruled(checkRegionName),
  polygon: boundary,
  active: z.boolean().optional(),
});
export type RegionForm = z.output<typeof regionForm>;

/** A file's line ends and quotes double in length inside a JSON string. */
const bodyLimit = 2 * MAX_BOUNDARY_BYTES;

const regionQuery = pageQuery.extend({
  search: optionalText(textRule({ min: 0, max: 100 })).describe('Part of a name'),
});
export type RegionQuery = z.output<typeof regionQuery>;

export const coverageRoutes = routeTable({
  'GET /regions': {
    summary: 'Regions, newest first, or nearest first from `lat` and `lng`',
    access: 'signed_in',
    query: regionQuery.extend({ ...near, active: z.stringbool().optional() }),
    reply: page(region),
  },
  'GET /geo/address': {
    summary: 'A point’s address, and whether it is covered',
    access: 'signed_in',
    query: queryPoint.check(realPoint((value) => value)),
    reply: addressLookup,
  },
  'GET /geo/search': {
    summary: 'Towns, localities and streets by name, best match first, then nearest',
    access: 'signed_in',
    query: z.object({ q: ruled(textRule({ max: 300 })), ...near }),
    reply: page(place),
  },
  'POST /waitlist': {
    summary: 'Ask to be told, once, when this place is covered; it is kept to the nearest kilometre',
    access: ['customer'],
    body: point.check(realPoint((value) => value)),
    reply: point.extend({ id }),
    creates: true,
    conflicts: ['already_covered'],
  },
  'DELETE /waitlist/:id': { summary: 'Stop waiting for a place', access: ['customer'] },
  'GET /operator/regions': {
    summary: 'Regions with their mechanics and open requests, newest first',
    access: ['operator'],
    query: regionQuery,
    reply: page(managedRegion),
  },
  'GET /operator/regions/:id': { summary: 'One region', access: ['operator'], reply: managedRegion },
  'POST /operator/regions/preview': {
    summary: 'Read a boundary and say what it overlaps, changing nothing',
    access: ['operator'],
    body: z.object({ polygon: boundary }),
    bodyLimit,
    reply: boundaryPreview,
  },
  'POST /operator/regions': {
    summary: 'Add a region, switched off unless `active`',
    access: ['operator'],
    body: regionForm,
    bodyLimit,
    reply: managedRegion,
    creates: true,
  },
  'PATCH /operator/regions/:id': {
    summary: 'Rename, switch or redraw a region; open requests are left alone',
    access: ['operator'],
    body: regionForm.partial(),
    bodyLimit,
    reply: managedRegion,
  },
  'GET /operator/demand': {
    summary: 'Where people wait for coverage, most people first',
    access: ['operator'],
    query: pageQuery,
    reply: page(demandSpot),
  },
});
