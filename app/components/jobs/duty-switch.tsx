import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { RowGroup } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/hooks/use-action';
import { useDuty } from '@/hooks/use-jobs';
import { useMoment } from '@/hooks/use-moment';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { dutyTexts as texts } from './texts';

export function DutySwitch(): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const { data: duty, refresh } = useDuty();
  const change = useAction(async (onDuty: boolean) => {
    await api('POST /duty', { body: { onDuty } });
    await refresh();
  });
  if (!duty) return null;
  const { onDuty, dutyEndsAt, regionName: region, verified } = duty;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="engineering"
          tone={onDuty ? 'green' : 'neutral'}
          title={say(texts.onDuty)}
          subtitle={
            onDuty && dutyEndsAt ? say(texts.on, { time: moment(dutyEndsAt) }) : say(texts.off, { region })
          }
          value={onDuty}
          disabled={change.pending}
          onChange={change.run}
        />
      </RowGroup>
      <FailureBanner failure={change.error} />
      {!verified && <Banner tone="amber" message={say(texts.unverified)} />}
    </>
  );
}
