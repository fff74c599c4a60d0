import type { RequestDetail } from '@shared/api/requests';
import { SECOND_MS } from '@shared/rules/india-time';
import type { ReactNode } from 'react';
import { Fact } from '@/components/card-parts';
import { MechanicCard } from '@/components/mechanic-card';
import { useMoment } from '@/hooks/use-moment';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { formatAge } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { dispatchTexts as texts } from './dispatch.texts';
import { describeEta } from './wording';

export function Holder({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const moment = useMoment();
  const now = useNow(10 * SECOND_MS);
  const { mechanic, status, acknowledgedAt, position } = request;
  if (!mechanic) return null;
  const seen = position && say(texts.seen, { age: formatAge(language, now - Date.parse(position.at)) });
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
      {status === 'en_route' && (
        <Fact icon="near-me" text={[describeEta(language, request), seen].filter(Boolean).join(' · ')} />
      )}
    </MechanicCard>
  );
}
