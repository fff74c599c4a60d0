import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DutySwitch } from '@/components/jobs/duty-switch';
import { JobSteps } from '@/components/jobs/job-steps';
import { JobSummary } from '@/components/jobs/job-summary';
import { JobNotices, SharingNotice, WaitingTaps } from '@/components/jobs/notices';
import { jobTexts as texts } from '@/components/jobs/texts';
import { useJobNotices } from '@/components/jobs/use-job-notices';
import { Loaded } from '@/components/loaded';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { isUnderWay, useJobs } from '@/hooks/use-jobs';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import type { Job } from '@/lib/mechanic/job-view';
import { navigate } from '@/lib/navigation';

function JobCard({ job, underWay }: { job: Job; underWay: Job | undefined }): ReactNode {
  return (
    <Card selected={job === underWay}>
      <Touchable onPress={() => navigate('job', { requestId: job.id })} style={styles.summary}>
        <JobSummary job={job} brief />
      </Touchable>
      <JobSteps job={job} underWay={underWay} brief />
      <WaitingTaps job={job} />
    </Card>
  );
}

export default function Jobs(): ReactNode {
  const say = useSay();
  const jobs = useJobs();
  const notices = useJobNotices();
  const pull = useAction(jobs.refresh);
  const underWay = jobs.items.find(isUnderWay);
  const finished = destinations['finished-jobs'];
  return (
    <Screen
      // A job that is started moves to the top, and the list follows it there.
      key={underWay?.id}
      footer={notices.length > 0 && <JobNotices notices={notices} />}
      title={say(texts.jobs)}
      action={
        <IconButton icon="history" label={say(finished.title)} onPress={() => navigate('finished-jobs')} />
      }
      refresh={{ refreshing: pull.pending, onRefresh: pull.run }}
    >
      <DutySwitch />
      <SharingNotice enRoute={underWay?.status === 'en_route'} />
      <Loaded resource={jobs}>
        {() =>
          jobs.items.length === 0 ? (
            <EmptyState icon="handyman" title={say(texts.none)} message={say(texts.noneWhy)} />
          ) : (
            jobs.items.map((job) => <JobCard key={job.id} job={job} underWay={underWay} />)
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { margin: -space.sm, padding: space.sm, borderRadius: radius.control },
});
