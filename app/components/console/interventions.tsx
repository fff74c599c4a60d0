import type { RequestDetail } from '@shared/api/requests';
import type { Phrase } from '@shared/phrase';
import { outcomes, type Outcome } from '@shared/rules/request';
import { canFollow, isBeforeArrival } from '@shared/rules/status';
import { outcomeNames } from '@shared/texts/request';
import { useState, type ReactNode } from 'react';
import { confirmChange } from '@/components/jobs/lost-reply';
import { ReasonSheet } from '@/components/jobs/reason-sheet';
import { PinCorrection } from '@/components/tracking/pin-correction';
import { trackingTexts } from '@/components/tracking/texts';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { statusLooks } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { dispatchTexts as texts, stepNames, usualReasons as usual } from './dispatch.texts';

type Step = keyof typeof stepNames;

const steps = Object.keys(stepNames) as Step[];

const reasonsFor: Partial<Record<Step, Phrase[]>> = {
  requested: [usual.noAnswer, usual.late],
  cancelled: [usual.customerAsked, usual.unreachable],
};

/** Advancing, closing, unassigning and cancelling, each with a reason; and moving the pin for a caller. */
export function Interventions({ request }: { request: RequestDetail }): ReactNode {
  const { id, status } = request;
  const say = useSay();
  const [step, setStep] = useState<Step>();
  const [outcome, setOutcome] = useState<Outcome>('fixed');
  const [isMovingPin, setMovingPin] = useState(false);
  // The socket may bring word of a step whose reply was lost.
  if (step === status) setStep(undefined);
  function send(to: Step, reason: string): Promise<unknown> {
    const sending = api('POST /requests/:id/status', {
      params: { id },
      body: { status: to, reason, outcome },
    });
    return confirmChange(id, sending, (request) => request.status === to);
  }
  const possible = steps.filter((to) => canFollow(status, to));
  return (
    <>
      {possible.length > 0 && (
        <Section title={say(texts.stepIn)}>
          <RowGroup>
            {isBeforeArrival(status) && (
              <Row
                icon="edit-location-alt"
                tone="blue"
                title={say(trackingTexts.correctPin)}
                onPress={() => setMovingPin(true)}
              />
            )}
            {possible.map((to) => (
              <Row key={to} {...statusLooks[to]} title={say(stepNames[to])} onPress={() => setStep(to)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {isMovingPin && <PinCorrection request={request} onClose={() => setMovingPin(false)} />}
      {step && (
        <ReasonSheet
          title={say(stepNames[step])}
          suggestions={reasonsFor[step] ?? [usual.phoneDead, usual.confirmed]}
          destructive={step === 'cancelled'}
          perform={(reason) => send(step, reason)}
          onClose={() => setStep(undefined)}
        >
          {step === 'completed' && (
            <Section title={say(texts.outcome)}>
              <Chips
                wrap
                label={say(texts.outcome)}
                options={outcomes.map((value) => ({ value, label: say(outcomeNames[value]) }))}
                value={outcome}
                onChange={setOutcome}
              />
            </Section>
          )}
        </ReasonSheet>
      )}
    </>
  );
}
