import { isStale } from '@shared/rules/fix';
import { SECOND_MS } from '@shared/rules/india-time';
import { statusNames } from '@shared/texts/request';
import { useEffect, useState, type ReactNode } from 'react';
import { AGE_TICK_MS } from '@/components/tracking/eta';
import { Banner } from '@/components/ui/banner';
import { useDuty } from '@/hooks/use-jobs';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import type { Job } from '@/lib/mechanic/job-view';
import { useOwnPosition } from '@/lib/mechanic/own-position';
import { useOnline } from '@/lib/online';
import { rest, useResting } from '@/lib/resting';
import { useSocketReady } from '@/lib/socket';
import { dutyTexts, tapTexts } from './texts';
import type { JobNotice } from './use-job-notices';

const stepNames = { ...statusNames, acknowledged: tapTexts.acknowledged, requested: tapTexts.requested };

/** On a good connection a tap is sent within this time, and a notice would only flicker. */
const QUICK_SEND_MS = SECOND_MS;

export const WaitingTaps = ({ job: { waiting } }: { job: Job }): ReactNode =>
  waiting.length > 0 && <WaitingNotice waiting={waiting} />;

function WaitingNotice({ waiting }: Pick<Job, 'waiting'>): ReactNode {
  const say = useSay();
  const online = useOnline();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUICK_SEND_MS);
    return () => clearTimeout(timer);
  }, []);
  if (online && !isSlow) return null;
  const steps = waiting.map(({ step }) => say(stepNames[step])).join(', ');
  return <Banner tone="amber" icon="cloud-upload" message={say(tapTexts.waiting, { steps })} />;
}

/** Each stays until it is dismissed, since the mechanic may be riding when it comes. They take turns, to leave room. */
export function JobNotices({ notices: [notice] }: { notices: readonly JobNotice[] }): ReactNode {
  const say = useSay();
  const resting = useResting();
  if (!notice) return null;
  const { title, message, dismiss } = notice;
  function onPress(): void {
    rest();
    dismiss();
  }
  const action = { label: say(tapTexts.dismiss), onPress, disabled: resting };
  return <Banner tone="red" title={title} message={message} action={action} />;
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
