import type { ServiceRequest } from '@shared/api/requests';
import type { Phrase } from '@shared/phrase';
import { outcomes, type Outcome } from '@shared/rules/request';
import { canFollow } from '@shared/rules/status';
import { outcomeNames } from '@shared/texts/request';
import { useState, type ReactNode } from 'react';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { statusLooks } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { dispatchTexts as texts, stepNames, usualReasons as usual } from './dispatch.texts';
import { ReasonSheet } from './reason-sheet';

type Step = keyof typeof stepNames;

const steps = Object.keys(stepNames) as Step[];

const reasonsFor: Partial<Record<Step, Phrase[]>> = {
  requested: [usual.noAnswer, usual.late],
  cancelled: [usual.customerAsked, usual.unreachable],
};

/** Advancing, closing, unassigning and cancelling, each with a reason. */
export function Interventions({ request: { id, status } }: { request: ServiceRequest }): ReactNode {
  const say = useSay();
  const [step, setStep] = useState<Step>();
  const [outcome, setOutcome] = useState<Outcome>('fixed');
  const possible = steps.filter((to) => canFollow(status, to));
  return (
    <>
      {possible.length > 0 && (
        <Section title={say(texts.stepIn)}>
          <RowGroup>
            {possible.map((to) => (
              <Row key={to} {...statusLooks[to]} title={say(stepNames[to])} onPress={() => setStep(to)} />
            ))}
          </RowGroup>
        </Section>
      )}
      {step && (
        <ReasonSheet
          title={say(stepNames[step])}
          suggestions={reasonsFor[step] ?? [usual.phoneDead, usual.confirmed]}
          destructive={step === 'cancelled'}
          perform={(reason) =>
            api('POST /requests/:id/status', { params: { id }, body: { status: step, reason, outcome } })
          }
          onClose={() => setStep(undefined)}
        >
          {step === 'completed' && (
            <Chips
              wrap
              label={say(texts.outcome)}
              options={outcomes.map((value) => ({ value, label: say(outcomeNames[value]) }))}
              value={outcome}
              onChange={setOutcome}
            />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
