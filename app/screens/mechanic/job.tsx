import { isBeforeArrival, isOpen } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { CustomerCard } from '@/components/jobs/customer-card';
import { JobEta } from '@/components/jobs/job-eta';
import { JobRoute } from '@/components/jobs/job-route';
import { JobSteps } from '@/components/jobs/job-steps';
import { JobSummary } from '@/components/jobs/job-summary';
import { JobNotices, SharingNotice, WaitingTaps } from '@/components/jobs/notices';
import { jobTexts as texts } from '@/components/jobs/texts';
import { useJobNotices } from '@/components/jobs/use-job-notices';
import { NotLoaded } from '@/components/loaded';
import { Timeline } from '@/components/timeline';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { isUnderWay, useJobs } from '@/hooks/use-jobs';
import { usePolling } from '@/hooks/use-polling';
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
  // Positions are not sent back to their mechanic, so the ETA is read again.
  usePolling(detail, job?.status === 'en_route' ? undefined : null);
  const notices = useJobNotices(requestId);
  const toJobs = <Button variant="secondary" label={say(texts.toJobs)} onPress={() => navigate('jobs')} />;

  if (!job) {
    const isGone = detail.error?.code === 'not_found';
    return (
      <Screen title={say(texts.job)} footer={isGone && toJobs}>
        <JobNotices notices={notices} />
        {isGone ? (
          <EmptyState icon="assignment-return" title={say(texts.gone)} />
        ) : (
          <NotLoaded resource={detail} />
        )}
      </Screen>
    );
  }

  const inHand = isOpen(job.status) && job.status !== 'requested';
  const underWay = jobs.find(isUnderWay);
  const isAhead = inHand && isBeforeArrival(job.status);
  const footer = (
    <>
      <JobNotices notices={notices} />
      <WaitingTaps job={job} />
      {inHand ? <JobSteps job={job} underWay={underWay} /> : toJobs}
    </>
  );
  return (
    <Screen title={say(texts.job)} subtitle={`#${job.ref}`} footer={footer}>
      {job.status === 'cancelled' && <Banner tone="red" title={say(texts.cancelled)} />}
      {isAhead && (underWay ?? job) === job && <JobEta place={job} detail={detail.data} />}
      {job.status === 'en_route' && <SharingNotice enRoute />}
      <Card>
        <JobSummary job={job} />
      </Card>
      {isAhead && <JobRoute job={job} />}
      {inHand && <CustomerCard job={job} />}
      {detail.data && <Timeline request={detail.data} />}
    </Screen>
  );
}
