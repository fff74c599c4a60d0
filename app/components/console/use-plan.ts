import type { PlanResult, Proposal, QueuePlan } from '@shared/api/dispatch';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction, type Action } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { planTexts as texts } from './plan.texts';
import { useRegionQuery } from './use-board';

interface Planning {
  plan: QueuePlan | undefined;
  accepted: Proposal[];
  /** Set when some of the plan was refused. */
  result: PlanResult | undefined;
  toggle: (proposal: Proposal) => void;
  propose: Action<[]>;
  confirm: Action<[]>;
}

/** The plan is fetched only when asked for, never live: what is confirmed is what the operator has read. */
export function usePlan(): Planning {
  const say = useSay();
  const query = useRegionQuery();
  const [plan, setPlan] = useState<QueuePlan>();
  const [skipped, setSkipped] = useState<readonly string[]>([]);
  const [result, setResult] = useState<PlanResult>();
  const accepted = plan?.proposals.filter(({ request }) => !skipped.includes(request.id)) ?? [];

  const confirm = useAction(async () => {
    const assignments = accepted.map(({ request, mechanic }) => ({
      requestId: request.id,
      mechanicId: mechanic.mechanicId,
    }));
    const reply = await api('POST /operator/queue/plan', { body: { assignments } });
    if (reply.refused.length > 0) return setResult(reply);
    toast(say(texts.assigned, { count: reply.assigned }));
    goBack();
  });
  const propose = useAction(async () => {
    confirm.reset();
    setPlan(undefined);
    setResult(undefined);
    setPlan(await api('GET /operator/queue/plan', { query }));
  });
  const start = useEffectEvent(() => void propose.run());
  useEffect(() => start(), []);

  const toggle = ({ request: { id } }: Proposal): void =>
    setSkipped(skipped.includes(id) ? skipped.filter((other) => other !== id) : [...skipped, id]);
  return { plan, accepted, result, toggle, propose, confirm };
}
