import { randomUUID } from 'node:crypto';
import type { RouteKey } from '@shared/api/routes';
import { newPhone, PUNE, requestBody } from '../../support';
import { people, photo, uploadOf, type Who, type World } from './world';

/** Who may use a route, stated apart from the route table, and a good input that concerns `owner`. */
export type RouteCase = [allowed: readonly Who[], input?: (world: World) => any];

const anyone = people;
const verified = people.filter((who) => who !== 'nobody');
const members = verified.filter((who) => who !== 'newcomer');
const customers = ['owner', 'stranger'] as const;
const mechanics = ['mechanic', 'former'] as const;
const owner = ['owner'] as const;
const operator = ['operator'] as const;
const onTheJob = ['mechanic', 'owner', 'operator'] as const;

const body = (value: object) => () => ({ body: value });
const query = (value: object) => () => ({ query: value });
/** The path's parameters come from a record that is made first. */
const about = (make: (world: World) => unknown, value?: object) => async (world: World) => ({
  params: await make(world),
  body: value,
});

const request = (world: World) => world.request;
const queued = (world: World) => world.stranger.ask();
const call = (world: World) => world.owner.call('POST /calls', { body: { topic: 'Billing' } });
const claimedCall = async (world: World) =>
  world.operator.call('POST /operator/calls/:id/claim', { params: await call(world) });
const notification = async (world: World) => (await world.owner.call('GET /notifications')).items[0];
const spareVehicle = (world: World) => world.owner.call('POST /vehicles', { body: vehicle });
const region = (world: World) => world.operator.call('POST /operator/regions', { body: newRegion() });
const waiting = (world: World) => world.owner.call('POST /waitlist', { body: uncovered });

async function finished(world: World) {
  for (const status of ['en_route', 'arrived', 'completed'] as const) await world.advance(status);
  return world.request;
}
async function queuedWithMechanicOnDuty(world: World) {
  await world.former.call('POST /duty', { body: { onDuty: true } });
  return queued(world);
}
async function thread({ owner }: World) {
  return { id: (await owner.call('POST /assistant/messages', { body: { text: 'P0301' } })).threadId };
}
async function attachment({ owner }: World) {
  const { path } = await owner.call('POST /assistant/attachments', { body: uploadOf(photo) });
  return { id: path.split('/').at(-1) };
}
async function link({ owner, request }: World) {
  const { path } = await owner.call('POST /requests/:id/link', { params: request });
  return { token: path!.split('/').at(-1) };
}
async function plan({ operator }: World) {
  return { planId: (await operator.call('POST /operator/plans', { body: newPlan() })).id };
}
async function purchase({ owner }: World) {
  const { storeProductId } = (await owner.call('GET /plans')).items[0]!;
  return { body: { storeProductId, receipt: `local:${randomUUID()}` } };
}
const refreshToken = (world: World) => ({ body: { refreshToken: world.former.refreshToken } });

const vehicle = { type: 'car', make: 'Tata', model: 'Nexon', year: 2022, regNo: 'MH12XY0002' } as const;
const uncovered = { lat: 16.7, lng: 74.24 };
const trip = { fromLat: 18.5, fromLng: 73.8, toLat: PUNE.lat, toLng: PUNE.lng };
// prettier-ignore
const polygon = { type: 'Polygon', coordinates: [[[75, 17], [75.1, 17], [75.1, 17.1], [75, 17]]] };
const newRegion = () => ({ name: randomUUID(), polygon });
const newPlan = () => ({
  name: 'Test plan',
  period: 'month' as const,
  benefits: ['Priority'],
  storeProductId: `test.${Date.now()}`,
});
const newMechanic = ({ regionId }: World) => ({
  body: { phone: newPhone(), name: 'Test Mechanic', regionId, vehicleTypes: ['bike'] },
});

// prettier-ignore
export const routeCases: Partial<Record<RouteKey, RouteCase>> = {
  'GET /health': [anyone],
  'GET /service': [anyone],
  'GET /openapi.json': [anyone],
  'GET /map': [anyone],
  'GET /map/tile': [anyone, query({ theme: 'light', zoom: 10, x: 1, y: 1 })],
  'GET /track/:token': [anyone, about(link)],
  'GET /metrics': [[]],
  'POST /auth/otp/request': [anyone, () => ({ body: { phone: newPhone() } })],
  'POST /auth/otp/verify': [anyone, () => ({ body: { phone: newPhone(), code: '123456' } })],
  'POST /auth/refresh': [anyone, refreshToken],
  'POST /auth/sign-out': [anyone, refreshToken],

  'POST /me': [verified, body({ name: 'Test Customer' })],
  'GET /me': [members],
  'PATCH /me': [members, body({ textAlerts: true })],
  'DELETE /me': [verified],
  'GET /vehicles': [customers],
  'POST /vehicles': [customers, body(vehicle)],
  'PATCH /vehicles/:id': [owner, about(spareVehicle, { year: 2020 })],
  'DELETE /vehicles/:id': [owner, about(spareVehicle)],

  'GET /requests': [members],
  'GET /request-counts': [[...customers, ...mechanics]],
  'POST /requests': [['stranger'], ({ stranger }) => ({ body: requestBody(stranger.vehicle.id) })],
  'GET /requests/:id': [onTheJob, about(request)],
  'POST /requests/:id/status': [['mechanic', 'operator'], about(request, { status: 'en_route', reason: 'Phone died' })],
  'POST /requests/:id/pin': [['owner', 'operator'], (world) => ({ params: world.request, body: world.pin })],
  'POST /requests/:id/acknowledge': [['mechanic'], about(request)],
  'POST /requests/:id/rating': [owner, about(finished, { rating: 5 })],
  'GET /requests/:id/link': [owner, about(request)],
  'POST /requests/:id/link': [owner, about(request)],
  'DELETE /requests/:id/link': [owner, about(request)],
  'GET /jobs': [mechanics],
  'GET /duty': [mechanics],
  'POST /duty': [mechanics, body({ onDuty: true })],

  'GET /notifications': [members],
  'GET /notifications/missed': [members],
  'GET /notification-count': [members],
  'POST /notifications/read-all': [members],
  'POST /notifications/:id/read': [owner, about(notification)],
  'GET /calls': [customers],
  'POST /calls': [customers, body({ topic: 'Billing' })],
  'GET /calls/:id': [owner, about(call)],
  'POST /calls/:id/withdraw': [owner, about(call)],

  'GET /regions': [verified],
  'GET /geo/address': [verified, query(PUNE)],
  'GET /geo/search': [verified, query({ q: 'Kothrud' })],
  'GET /eta': [verified, query(trip)],
  'GET /route': [verified, query(trip)],
  'POST /waitlist': [customers, body(uncovered)],
  'DELETE /waitlist/:id': [owner, about(waiting)],

  'POST /assistant/messages': [owner, async (world) => ({ body: { threadId: (await thread(world)).id, text: 'P0420' } })],
  'GET /assistant/threads': [customers],
  'GET /assistant/threads/:id/messages': [owner, about(thread)],
  'POST /assistant/attachments': [customers, () => ({ body: uploadOf(photo) })],
  'GET /assistant/attachments/:id': [owner, about(attachment)],
  'GET /plans': [members],
  'GET /subscription': [customers],
  'POST /subscriptions/verify': [customers, purchase],
  'GET /wallet': [customers],
  'GET /referrals': [customers],

  'GET /operator/queue': [operator],
  'GET /operator/requests/:id/candidates': [operator, about(queued)],
  'POST /operator/requests/:id/assign': [operator, async (world) => ({ params: await queued(world), body: { mechanicId: world.former.id } })],
  'POST /operator/requests/:id/assign-best': [operator, about(queuedWithMechanicOnDuty)],
  'GET /operator/active': [operator],
  'GET /operator/alerts': [operator],
  'GET /operator/expired': [operator],
  'GET /operator/summary': [operator],
  'GET /operator/map': [operator],
  'GET /operator/figures': [operator],
  'GET /operator/queue/plan': [operator],
  'POST /operator/queue/plan': [operator, async (world) => ({ body: { assignments: [{ requestId: (await queued(world)).id, mechanicId: world.former.id }] } })],
  'POST /operator/callers/find': [operator, ({ owner }) => ({ body: { phone: owner.phone } })],
  'POST /operator/callers/:id/vehicles': [operator, about((world) => world.owner, { type: 'car', make: 'Tata', model: 'Nexon', year: 2022, regNo: 'MH12CD4321' })],
  'POST /operator/requests': [operator, ({ stranger }) => ({ body: { ...requestBody(stranger.vehicle.id), customerId: stranger.id } })],
  'GET /operator/mechanics': [operator],
  'GET /operator/mechanics/:id': [operator, about((world) => world.former)],
  'DELETE /operator/mechanics/:id': [operator, about((world) => world.former)],
  'POST /operator/mechanics': [operator, newMechanic],
  'PATCH /operator/mechanics/:id': [operator, about((world) => world.former, { verified: true })],
  'GET /operator/regions': [operator],
  'GET /operator/regions/:id': [operator, about((world) => ({ id: world.regionId }))],
  'POST /operator/regions/preview': [operator, body({ polygon })],
  'POST /operator/regions': [operator, () => ({ body: newRegion() })],
  'PATCH /operator/regions/:id': [operator, about(region, { active: false })],
  'GET /operator/demand': [operator],
  'GET /operator/calls': [operator],
  'POST /operator/calls/:id/claim': [operator, about(call)],
  'DELETE /operator/calls/:id/claim': [operator, about(claimedCall)],
  'PATCH /operator/calls/:id': [operator, about(call, { status: 'called' })],
  'POST /operator/plans': [operator, () => ({ body: newPlan() })],
  'PATCH /operator/plans/:planId': [operator, about(plan, { name: 'Renamed' })],
  'GET /operator/audit': [operator],
};
