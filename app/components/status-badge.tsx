import type { Phrase } from '@shared/phrase';
import type { Outcome } from '@shared/rules/request';
import type { Status } from '@shared/rules/status';
import { outcomeNames, statusNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { statusLooks, type Look } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { Badge } from './ui/badge';

interface Standing {
  status: Status;
  outcome?: Outcome | null;
}

/** A job that ended without a repair is named by its outcome, and never looks like a success. */
export function describeStatus({ status, outcome }: Standing): Look & { name: Phrase } {
  return status === 'completed' && outcome && outcome !== 'fixed'
    ? { name: outcomeNames[outcome], icon: 'priority-high', tone: 'amber' }
    : { name: statusNames[status], ...statusLooks[status] };
}

export function StatusBadge(standing: Standing): ReactNode {
  const say = useSay();
  const { name, tone } = describeStatus(standing);
  return <Badge label={say(name)} tone={tone} />;
}
