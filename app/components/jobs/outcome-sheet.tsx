import { outcomes, type Outcome } from '@shared/rules/request';
import { outcomeNames } from '@shared/texts/request';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { useSay } from '@/hooks/use-say';
import type { Move } from '@/lib/mechanic/taps';
import { stepTexts as texts } from './texts';

interface OutcomeSheetProps {
  onDone: (move: Move) => void;
  onClose: () => void;
}

export function OutcomeSheet({ onDone, onClose }: OutcomeSheetProps): ReactNode {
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
