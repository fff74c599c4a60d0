import { isStale } from '@shared/rules/fix';
import { statusNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { AGE_TICK_MS } from '@/components/tracking/status-card';
import { Banner } from '@/components/ui/banner';
import { useDuty } from '@/hooks/use-jobs';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import type { Job } from '@/lib/mechanic/job-view';
import { useOwnPosition } from '@/lib/mechanic/own-position';
import { dismissRefusal, useTaps } from '@/lib/mechanic/taps';
import { useSocketReady } from '@/lib/socket';
import { dutyTexts, tapTexts } from './texts';

const stepNames = { ...statusNames, acknowledged: tapTexts.acknowledged, requested: tapTexts.requested };

export function WaitingTaps({ job: { waiting } }: { job: Job }): ReactNode {
  const say = useSay();
  if (waiting.length === 0) return null;
  const steps = waiting.map(({ step }) => say(stepNames[step])).join(', ');
  return <Banner tone="amber" icon="cloud-upload" message={say(tapTexts.waiting, { steps })} />;
}

/** Each stays until it is dismissed, since the mechanic may be riding when it comes. */
export function Refusals(): ReactNode {
  const say = useSay();
  return useTaps(({ refusals }) => refusals).map(({ requestId, ref, cause, message }) => (
    <Banner
      key={requestId}
      tone="red"
      title={say(tapTexts[cause], { ref })}
      message={cause === 'other' ? message : say(tapTexts.tooLate)}
      action={{ label: say(tapTexts.dismiss), onPress: () => dismissRefusal(requestId) }}
    />
  ));
}

/** Says whether the position that should be shared really is. */
export function SharingNotice({ enRoute }: { enRoute: boolean }): ReactNode {
  const say = useSay();
  const now = useNow(AGE_TICK_MS);
  const onDuty = useDuty().data?.onDuty;
  const connected = useSocketReady();
  const denied = useOwnPosition((position) => position.denied);
  const located = useOwnPosition(({ fix }) => fix !== undefined && !isStale(fix.at, now));
  if (!enRoute && !onDuty) return null;
  if (denied) return <Banner tone="red" icon="location-off" message={say(dutyTexts.denied)} />;
  if (!located) return <Banner tone="amber" icon="location-searching" message={say(dutyTexts.noFix)} />;
  if (!enRoute) return null;
  return (
    <Banner
      tone={connected ? 'green' : 'amber'}
      icon="share-location"
      message={say(connected ? dutyTexts.sharing : dutyTexts.paused)}
    />
  );
}
