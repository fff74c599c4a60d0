import { distanceM } from '@shared/rules/geo';
import { isBeforeArrival } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { Fact } from '@/components/card-parts';
import { RequestHeading } from '@/components/request-heading';
import { StatusBadge } from '@/components/status-badge';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { formatDistance } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import type { Job } from '@/lib/mechanic/job-view';
import { useOwnPosition } from '@/lib/mechanic/own-position';
import { jobTexts, tapTexts } from './texts';

function Distance({ job }: { job: Job }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const distance = useOwnPosition(({ fix }) => fix && formatDistance(language, distanceM(fix, job)));
  return distance ? <Fact icon="near-me" text={say(jobTexts.away, { distance })} /> : null;
}

function Standing({ job: { status, outcome, acknowledgedAt } }: { job: Job }): ReactNode {
  const say = useSay();
  if (status === 'requested') return <Badge label={say(tapTexts.requested)} />;
  if (status === 'assigned' && !acknowledgedAt) return <Badge label={say(jobTexts.fresh)} tone="orange" />;
  return <StatusBadge status={status} outcome={outcome} />;
}

/** What broke and where. In the list it is `brief`, and leads on to the job. */
export function JobSummary({ job, brief }: { job: Job; brief?: boolean }): ReactNode {
  const { description, address, landmark, status } = job;
  const lines = brief ? 2 : undefined;
  return (
    <Stack gap="sm">
      <RequestHeading request={job} standing={<Standing job={job} />} />
      {description ? <Text numberOfLines={lines}>{description}</Text> : null}
      <Stack gap="xs">
        {address ? <Fact icon="place" text={address} lines={lines} /> : null}
        {landmark ? <Fact icon="signpost" text={landmark} lines={lines} /> : null}
        {brief && (
          <Inline wrap>
            {isBeforeArrival(status) && <Distance job={job} />}
            <Inline gap="none" style={{ marginLeft: 'auto' }}>
              <Text variant="caption" color="muted" bold>
                #{job.ref}
              </Text>
              <Icon name="chevron-right" color="muted" />
            </Inline>
          </Inline>
        )}
      </Stack>
    </Stack>
  );
}
