import { isBeforeArrival, isOpen } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { CustomerCard, JobRoute } from '@/components/jobs/job-parts';
import { JobSteps } from '@/components/jobs/job-steps';
import { JobSummary } from '@/components/jobs/job-summary';
import { Refusals, SharingNotice, WaitingTaps } from '@/components/jobs/notices';
import { jobTexts as texts } from '@/components/jobs/texts';
import { NotLoaded } from '@/components/loaded';
import { Timeline } from '@/components/timeline';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { isUnderWay, useJobs } from '@/hooks/use-jobs';
import { useRequest } from '@/hooks/use-request';
import { useSay } from '@/hooks/use-say';
import { withTaps } from '@/lib/mechanic/job-view';
import { useTaps } from '@/lib/mechanic/taps';
import { navigate, type ScreenProps } from '@/lib/navigation';

export default function JobScreen({ route }: ScreenProps<'job'>): ReactNode {
  const { requestId } = route.params;
  const say = useSay();
  const jobs = useJobs().items;
  const detail = useRequest(requestId);
  const taps = useTaps(({ waiting }) => waiting);
  // The list's copy lets a job be opened for the first time without a signal.
  const job = jobs.find(({ id }) => id === requestId) ?? (detail.data && withTaps(detail.data, taps));
  const toJobs = <Button variant="secondary" label={say(texts.toJobs)} onPress={() => navigate('jobs')} />;

  if (!job) {
    const isGone = detail.error?.code === 'not_found';
    return (
      <Screen title={say(texts.job)} footer={isGone && toJobs}>
        <Refusals />
        {isGone ? (
          <EmptyState icon="assignment-return" title={say(texts.gone)} />
        ) : (
          <NotLoaded resource={detail} />
        )}
      </Screen>
    );
  }

  const inHand = isOpen(job.status) && job.status !== 'requested';
  const footer = (
    <>
      <Refusals />
      <WaitingTaps job={job} />
      {inHand ? <JobSteps job={job} underWay={jobs.find(isUnderWay)} /> : toJobs}
    </>
  );
  return (
    <Screen title={say(texts.job)} subtitle={`#${job.ref}`} footer={footer}>
      {job.status === 'cancelled' && <Banner tone="red" title={say(texts.cancelled)} />}
      {job.status === 'en_route' && <SharingNotice enRoute />}
      <Card>
        <JobSummary job={job} />
      </Card>
      {inHand && isBeforeArrival(job.status) && <JobRoute job={job} />}
      {inHand && <CustomerCard job={job} />}
      {detail.data && <Timeline request={detail.data} />}
    </Screen>
  );
}
