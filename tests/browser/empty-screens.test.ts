import type { Phrase } from '@shared/phrase';
import { test } from 'vitest';
import { queueTexts } from '../../app/components/calls/call-queue.texts';
import { callTexts } from '../../app/components/calls/calls.texts';
import { boardTexts } from '../../app/components/console/board.texts';
import { figureTexts } from '../../app/components/console/figures.texts';
import { planTexts } from '../../app/components/console/plan.texts';
import { historyTexts } from '../../app/components/history/history.texts';
import { jobTexts } from '../../app/components/jobs/texts';
import { demandTexts } from '../../app/components/regions/texts';
import { teamTexts } from '../../app/components/team/team.texts';
import { vehicleTexts } from '../../app/components/vehicle.texts';
import { inboxTexts } from '../../app/screens/common/inbox.texts';
import { chatTexts } from '../../app/screens/customer/chat-parts/chat.texts';
import { newPhone, serverForFile } from '../support';
import { sweep } from './support';
import type { SignedIn } from './support/signed-in';

const server = await serverForFile();

const sweepEmpty = (as: SignedIn, screens: Record<string, Phrase>) =>
  sweep(
    server,
    { as },
    Object.entries(screens).map(([path, ready]) => ({
      name: `empty-${path.replace(/\W+/g, '-')}`,
      path,
      ready,
      fetches: false,
    })),
  );

test('on the first day, every list says that it is empty', { timeout: 240_000 }, async () => {
  await sweepEmpty(await server.signIn(newPhone()), {
    history: historyTexts.empty,
    'history?tab=calls': callTexts.empty,
    assistant: chatTexts.none,
    inbox: inboxTexts.empty,
    vehicles: vehicleTexts.none,
    'get-help': vehicleTexts.save,
  });
  await sweepEmpty(await server.operator(), {
    queue: boardTexts.nobodyWaiting,
    active: boardTexts.noJobs,
    calls: queueTexts.nonePending,
    team: teamTexts.none,
    'plan-queue': planTexts.nothing,
    figures: figureTexts.none,
    search: historyTexts.empty,
    demand: demandTexts.none,
  });
  await sweepEmpty(await server.mechanic(), { jobs: jobTexts.none, 'finished-jobs': historyTexts.noJobs });
});
