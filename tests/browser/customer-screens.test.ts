import { test } from 'vitest';
import { callTexts } from '../../app/components/calls/calls.texts';
import { helpTexts } from '../../app/components/get-help/texts';
import { trackingTexts } from '../../app/components/tracking/texts';
import { vehicleTexts } from '../../app/components/vehicle.texts';
import { commonTexts } from '../../app/lib/common.texts';
import { texts as authTexts } from '../../app/screens/auth/auth.texts';
import { deletionTexts } from '../../app/screens/common/delete-account.texts';
import { texts as settingsTexts } from '../../app/screens/common/settings.texts';
import { chatTexts } from '../../app/screens/customer/chat-parts/chat.texts';
import { plansTexts } from '../../app/screens/customer/plan-parts/plans.texts';
import { rewardTexts } from '../../app/screens/customer/rewards.texts';
import { newPhone, PUNE, serverForFile } from '../support';
import { fill, LONG, see, sweep, tap, type SweptScreen } from './support';

const server = await serverForFile({ parts: { demo: { clockMoved: false } } });
const SWEEP = { timeout: 240_000 };

/** A subscriber who has typed as much as every field takes, with a job that needed a tow. */
async function wordyCustomer() {
  const customer = await server.customer({ name: LONG.name, regNo: LONG.plate });
  const mechanic = await server.mechanic({ name: LONG.name });
  await customer.call('PATCH /vehicles/:id', {
    params: customer.vehicle,
    body: { ...customer.vehicle, make: LONG.make, model: LONG.model },
  });
  async function job(...steps: ('en_route' | 'arrived' | 'completed')[]) {
    const params = await server.assign(await customer.ask(LONG), mechanic);
    for (const status of steps) {
      const body = { status, outcome: status === 'completed' ? ('needs_tow' as const) : null };
      await mechanic.call('POST /requests/:id/status', { params, body });
    }
    return params;
  }
  return { customer, mechanic, job, towed: await job('en_route', 'arrived', 'completed') };
}

const toProblem: SweptScreen['open'] = async (page, words) => {
  await tap(page, /Royal Enfield/, 'radio');
  await see(page, words(helpTexts.askProblem));
  await page.getByRole('radio').first().click();
  await fill(page, words(helpTexts.description), LONG.description);
};

test('the sign-in screens hold in every state', SWEEP, async () => {
  const toCode: SweptScreen['open'] = async (page, words) => {
    await fill(page, words(authTexts.phone), newPhone());
    await tap(page, words(authTexts.sendCode));
    await see(page, words(authTexts.codeTitle));
  };
  const start = { path: '', ready: authTexts.promise, fetches: false };
  await sweep(server, {}, [
    { ...start, name: 'phone' },
    { ...start, name: 'sos', open: (page) => page.getByRole('button').first().click() },
    { ...start, name: 'code', open: toCode },
    {
      ...start,
      name: 'profile-setup',
      async open(page, words) {
        await toCode(page, words);
        await fill(page, words(authTexts.code), '123456');
        await see(page, words(authTexts.profileSubtitle));
      },
    },
  ]);
});

test('the screens from a breakdown to its end hold in every state', SWEEP, async () => {
  const { customer, mechanic, job, towed } = await wordyCustomer();
  const visit = { as: customer, at: PUNE };
  const wizard = { path: 'get-help', ready: /Royal Enfield/ };
  await sweep(server, visit, [
    { name: 'home', path: '', ready: '₹0' },
    { ...wizard, name: 'help-vehicle' },
    { ...wizard, name: 'help-problem', fetches: false, open: toProblem },
    {
      ...wizard,
      name: 'help-place',
      fetches: false,
      async open(page, words) {
        await toProblem(page, words);
        await tap(page, words(commonTexts.continue));
        await see(page, /: Pune$/);
      },
    },
    { name: 'tracking-ended', path: `tracking/${towed.id}`, ready: LONG.description, fetches: false },
  ]);

  const request = await job('en_route');
  const socket = await mechanic.socket();
  socket.send({
    type: 'position',
    lat: PUNE.lat + 0.02,
    lng: PUNE.lng,
    at: new Date(server.clock.now()).toISOString(),
  });
  await sweep(server, visit, [
    { name: 'home-request', path: '', ready: `#${request.ref}`, fetches: false },
    { name: 'tracking', path: `tracking/${request.id}`, ready: trackingTexts.reference },
    ...([trackingTexts.cancel, trackingTexts.correctPin] as const).map((action): SweptScreen => ({
      name: `tracking-${action.en.split(' ')[0]?.toLowerCase()}`,
      path: `tracking/${request.id}`,
      ready: action,
      fetches: false,
      open: (page, words) => tap(page, new RegExp(`^${words(action)}`)),
    })),
  ]);
});

test('the customer’s other screens hold in every state', SWEEP, async () => {
  const { customer, towed } = await wordyCustomer();
  const call = await customer.call('POST /calls', {
    body: { topic: LONG.topic, note: LONG.description, requestId: towed.id },
  });
  const { threadId } = await customer.call('POST /assistant/messages', { body: { text: LONG.description } });
  await sweep(server, { as: customer }, [
    { name: 'history', path: 'history', ready: `#${towed.ref}` },
    { name: 'history-calls', path: 'history?tab=calls', ready: LONG.topic },
    { name: 'request-detail', path: `requests/${towed.id}`, ready: LONG.description },
    { name: 'call-detail', path: `calls/${call.id}`, ready: LONG.topic },
    { name: 'request-call', path: 'request-call', ready: callTexts.alreadyPending, fetches: false },
    { name: 'inbox', path: 'inbox', ready: /Venkatanarasimha/ },
    { name: 'assistant', path: 'assistant', ready: /टायर/ },
    { name: 'chat-new', path: 'chat', ready: chatTexts.welcome, fetches: false },
    { name: 'chat', path: `chat?threadId=${threadId}`, ready: LONG.description },
    { name: 'vehicles', path: 'vehicles', ready: LONG.plate },
    { name: 'vehicle-form', path: `vehicle-form?vehicleId=${customer.vehicle.id}`, ready: vehicleTexts.save },
    { name: 'plans', path: 'plans', ready: plansTexts.restore },
    { name: 'refer', path: 'refer', ready: rewardTexts.joined },
    { name: 'wallet', path: 'wallet', ready: rewardTexts.balance },
    { name: 'account', path: 'account', ready: LONG.name, fetches: false },
    { name: 'settings', path: 'settings', ready: settingsTexts.signOut, fetches: false },
    { name: 'delete-account', path: 'delete-account', ready: deletionTexts.start, fetches: false },
  ]);
});
