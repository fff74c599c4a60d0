import { checkReason, outcomes, type Outcome } from '@shared/rules/request';
import { outcomeNames } from '@shared/texts/request';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useSay } from '@/hooks/use-say';
import type { Move } from '@/lib/mechanic/taps';
import { declineReasons, stepTexts as texts } from './texts';

interface SheetProps {
  onDone: (move: Move) => void;
  onClose: () => void;
}

export function OutcomeSheet({ onDone, onClose }: SheetProps): ReactNode {
  const say = useSay();
  const [outcome, setOutcome] = useState<Outcome>('fixed');
  const footer = <Button label={say(texts.close)} onPress={() => onDone({ step: 'completed', outcome })} />;
  return (
    <Sheet visible title={say(texts.askOutcome)} onClose={onClose} footer={footer}>
      <Stack gap="sm" role="radiogroup" aria-label={say(texts.askOutcome)}>
        {outcomes.map((option) => (
          <OptionRow
            key={option}
            title={say(outcomeNames[option])}
            selected={option === outcome}
            onPress={() => setOutcome(option)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export function DeclineSheet({ onDone, onClose }: SheetProps): ReactNode {
  const say = useSay();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const checked = checkReason(typed);
  const reason = checked.ok ? checked.value : '';
  const options = Object.values(declineReasons).map((phrase) => ({ value: say(phrase), label: say(phrase) }));
  const decline = (): void => (reason ? onDone({ step: 'requested', reason }) : setTried(true));
  return (
    <Sheet
      visible
      title={say(texts.askReason)}
      onClose={onClose}
      footer={<Button variant="danger" label={say(texts.handBack)} onPress={decline} />}
    >
      <Chips<string> wrap label={say(texts.askReason)} options={options} value={typed} onChange={setTyped} />
      <TextField
        label={say(texts.ownReason)}
        value={typed}
        onChangeText={setTyped}
        error={tried && !reason ? say(checked.ok ? texts.needsReason : checked.problem) : undefined}
      />
    </Sheet>
  );
}
