import type { RequestDetail } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { Fact } from '@/components/card-parts';
import { MechanicCard } from '@/components/mechanic-card';
import { Eta } from '@/components/tracking/eta';
import { useMoment } from '@/hooks/use-moment';
import { useSay } from '@/hooks/use-say';
import { dispatchTexts as texts } from './dispatch.texts';

export function Holder({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const { id, mechanic, status, acknowledgedAt } = request;
  if (!mechanic) return null;
  return (
    <MechanicCard mechanic={mechanic}>
      {status === 'assigned' && (
        <Fact
          icon="visibility"
          text={
            acknowledgedAt
              ? say(texts.acknowledged, { time: moment(acknowledgedAt) })
              : say(texts.notAcknowledged)
          }
        />
      )}
      {status === 'en_route' && <Eta requestId={id} />}
    </MechanicCard>
  );
}
