import type { Phrase } from '@shared/phrase';
import { test } from 'vitest';
import { queueTexts } from '../../app/components/calls/call-queue.texts';
import { boardTexts } from '../../app/components/console/board.texts';
import { dispatchTexts, stepNames } from '../../app/components/console/dispatch.texts';
import { figureTexts } from '../../app/components/console/figures.texts';
import { planTexts } from '../../app/components/console/plan.texts';
import { stepTexts } from '../../app/components/jobs/texts';
import { phoneInTexts } from '../../app/components/phone-in/phone-in.texts';
import {
  demandTexts,
  editorTexts,
  importTexts,
  texts as regionTexts,
} from '../../app/components/regions/texts';
import { teamTexts } from '../../app/components/team/team.texts';
import { editorTexts as planEditorTexts } from '../../app/screens/operator/plan-parts/plan-editor.texts';
import { PUNE, serverForFile } from '../support';
import { kmlOf, SOLAPUR, squareAround } from '../support/boundaries';
import { fill, LONG, see, sweep, tap, type SweptScreen } from './support';

const server = await serverForFile();
const SWEEP = { timeout: 240_000 };

// Everyone has typed as much as each field takes.
async function wordyCustomer() {
  const customer = await server.customer({ name: LONG.name, regNo: LONG.plate });
  const body = { ...customer.vehicle, make: LONG.make, model: LONG.model };
  await customer.call('PATCH /vehicles/:id', { params: customer.vehicle, body });
  return customer;
}
const [operator, mechanic, caller, ...riders] = await Promise.all([
  server.operator(),
  server.mechanic({ name: LONG.name }),
  ...[1, 2, 3, 4, 5].map(wordyCustomer),
]);
const [waiting, towed, reached, fresh] = await Promise.all(riders.map((rider) => rider.ask(LONG)));
await mechanic.call('POST /duty', { body: { onDuty: true } });
await server.mechanic({ name: LONG.name, verified: false });
for (const [params, steps] of [
  [towed, ['en_route', 'arrived', 'completed']],
  [reached, ['en_route', 'arrived']],
  [fresh, []],
] as const) {
  await server.assign(params, mechanic);
  for (const status of steps)
    await mechanic.call('POST /requests/:id/status', { params, body: { status, outcome: 'needs_tow' } });
}
await riders[0].call('POST /calls', { body: { topic: LONG.topic, note: LONG.description } });
await caller.call('POST /waitlist', { body: SOLAPUR });

const pressing =
  (label: Phrase): SweptScreen['open'] =>
  (page, words) =>
    page
      .getByRole('button', { name: words(label) })
      .first()
      .click();

const findCaller: SweptScreen['open'] = async (page, words) => {
  await fill(page, words(phoneInTexts.phone), caller.phone);
  await tap(page, words(phoneInTexts.find));
  await tap(page, words(phoneInTexts.addVehicle));
};

const chooseFile: SweptScreen['open'] = async (page, words) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, words(importTexts.choose)),
  ]);
  const buffer = Buffer.from(kmlOf({ Pune: squareAround(PUNE) }));
  await chooser.setFiles({ name: 'pune_municipal_corporation_wards.kml', mimeType: 'text/xml', buffer });
  await see(page, words(importTexts.overlaps));
};

const pastTrouble = { fetches: false };

test('the dispatching screens hold in every state', SWEEP, async () => {
  const held = { ...pastTrouble, path: `dispatch/${reached.id}`, ready: dispatchTexts.stepIn };
  const calls = { path: 'calls', ready: queueTexts.record };
  await sweep(server, { as: operator }, [
    { name: 'queue', path: 'queue', ready: waiting.ref },
    { name: 'active', path: 'active', ready: boardTexts.manage },
    { name: 'dispatch', path: `dispatch/${waiting.id}`, ready: dispatchTexts.excluded },
    { name: 'close-job', ...held, open: pressing(stepNames.completed) },
    { name: 'plan-queue', path: 'plan-queue', ready: planTexts.how },
    { name: 'calls', ...calls },
    { name: 'call-result', ...calls, ...pastTrouble, open: pressing(queueTexts.record) },
    { name: 'phone-in', ...pastTrouble, path: 'phone-in', ready: phoneInTexts.find, open: findCaller },
    { name: 'search', path: 'search', ready: /Royal Enfield/ },
    { name: 'figures', path: 'figures', ready: figureTexts.byHour },
  ]);
});

test('the screens for team, regions and plans hold in every state', SWEEP, async () => {
  const plans = { path: 'plan-editor', ready: planEditorTexts.edit };
  const adding = { ...pastTrouble, path: 'mechanic-form', ready: teamTexts.chooseRegion };
  const editing = { path: `region-editor?regionId=${waiting.regionId}`, ready: editorTexts.editOutline };
  await sweep(server, { as: operator }, [
    { name: 'team', path: 'team', ready: /Venkatanarasimha/ },
    { name: 'member', path: `mechanic-form?mechanicId=${mechanic.id}`, ready: teamTexts.remove },
    { name: 'region-sheet', ...adding, open: pressing(teamTexts.chooseRegion) },
    { name: 'regions', path: 'regions', ready: 'Nagpur' },
    { name: 'region-editor', ...editing, open: pressing(editorTexts.editOutline) },
    {
      name: 'region-import',
      ...pastTrouble,
      path: 'region-import',
      ready: regionTexts.importFile,
      open: chooseFile,
    },
    { name: 'demand', path: 'demand', ready: demandTexts.about },
    { name: 'plan-editor', ...plans },
    { name: 'plan-form', ...plans, ...pastTrouble, open: pressing(planEditorTexts.edit) },
  ]);
});

test('the mechanic’s screens hold in every state', SWEEP, async () => {
  const next = { path: `jobs/${fresh.id}`, ready: stepTexts.acknowledged };
  const present = { ...pastTrouble, path: `jobs/${reached.id}`, ready: stepTexts.completed };
  await sweep(server, { as: mechanic, at: { ...PUNE, lat: PUNE.lat + 0.02 } }, [
    { name: 'jobs', path: 'jobs', ready: fresh.ref },
    { name: 'job', ...next },
    { name: 'decline', ...next, ...pastTrouble, open: pressing(stepTexts.requested) },
    { name: 'job-reached', ...present },
    { name: 'outcome', ...present, open: pressing(stepTexts.completed) },
    { name: 'finished-jobs', path: 'finished-jobs', ready: /Royal Enfield/ },
  ]);
});
