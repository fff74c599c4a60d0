import { canFollow, nextSteps } from '@shared/rules/status';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { statusLooks } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import type { Job } from '@/lib/mechanic/job-view';
import { tapJob, type Move } from '@/lib/mechanic/taps';
import { rest, useResting } from '@/lib/resting';
import { OutcomeSheet } from './outcome-sheet';
import { ReasonSheet } from './reason-sheet';
import { declineReasons, stepTexts as texts } from './texts';

interface JobStepsProps {
  job: Job;
  /** The job that the mechanic is on, if any. No other can be started meanwhile. */
  underWay: Job | undefined;
  /** On a card in the list, where a job that has been accepted is not offered for declining. */
  brief?: boolean;
}

/** The buttons that move a job on. They never wait for the network. */
export function JobSteps({ job, underWay, brief }: JobStepsProps): ReactNode {
  const say = useSay();
  const [asking, setAsking] = useState<Move['step']>();
  const resting = useResting();
  const isNew = job.status === 'assigned' && !job.acknowledgedAt;
  const blocker = job.status === 'assigned' ? underWay : undefined;
  const steps = blocker ? [] : nextSteps(job.status);
  const mayDecline = canFollow(job.status, 'requested') && (isNew || !brief);
  const close = (): void => setAsking(undefined);
  const done = (move: Move): void => {
    close();
    rest();
    tapJob(job, move);
  };

  return (
    <>
      {blocker && !brief && (
        <Text color="muted" center>
          {say(texts.busy, { ref: blocker.ref })}
        </Text>
      )}
      {steps.map((step, index) => (
        <Button
          key={step}
          disabled={resting}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={statusLooks[step].icon}
          label={say(texts[step])}
          onPress={() => (step === 'completed' ? setAsking(step) : done({ step }))}
        />
      ))}
      {(isNew || mayDecline) && (
        <Inline wrap>
          {isNew && (
            <Button
              compact
              variant="secondary"
              label={say(texts.acknowledged)}
              onPress={() => done({ step: 'acknowledged' })}
              style={styles.half}
            />
          )}
          {mayDecline && (
            <Button
              compact
              variant="secondary"
              label={say(texts.requested)}
              onPress={() => setAsking('requested')}
              style={styles.half}
            />
          )}
        </Inline>
      )}
      {asking === 'completed' && <OutcomeSheet onDone={done} onClose={close} />}
      {asking === 'requested' && (
        <ReasonSheet
          destructive
          worksOffline
          title={say(texts.askReason)}
          action={say(texts.handBack)}
          suggestions={Object.values(declineReasons)}
          perform={(reason) => done({ step: 'requested', reason })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
