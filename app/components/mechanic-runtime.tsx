import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { useDuty, useJobs } from '@/hooks/use-jobs';
import { followOwnPosition } from '@/lib/mechanic/own-position';
import { keepSendingTaps } from '@/lib/mechanic/send-taps';
import { sharePosition } from '@/lib/mechanic/share-position';

/** The app gets positions only in the foreground, so the screen must not sleep on the way. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** What runs for a signed-in mechanic whichever screen is shown. */
export function MechanicRuntime(): ReactNode {
  const jobs = useJobs().items;
  const onDuty = useDuty().data?.onDuty ?? false;
  const enRoute = jobs.some(({ status }) => status === 'en_route');
  const shares = onDuty || enRoute;
  // Off duty, the position only measures the distance to each job, and stays on the phone.
  const locates = shares || jobs.length > 0;

  useEffect(() => keepSendingTaps(), []);
  useEffect(() => (locates ? followOwnPosition() : undefined), [locates]);
  useEffect(() => (shares ? sharePosition() : undefined), [shares]);
  // A browser drops its wake lock when the tab is hidden, so the lock is taken again on return.
  return useForeground() && enRoute && <KeepAwake />;
}
