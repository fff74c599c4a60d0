import type { Point } from '@shared/rules/geo';
import type { ReactNode } from 'react';
import { EmergencyHelp } from '@/components/emergency-help';
import { Section } from '@/components/ui/layout';
import { useSay } from '@/hooks/use-say';
import { helpTexts } from './texts';

/** Shown wherever the app itself cannot bring a mechanic. */
export function OtherHelp({ point }: { point?: Point }): ReactNode {
  const say = useSay();
  return (
    <Section title={say(helpTexts.otherHelp)}>
      <EmergencyHelp point={point} />
    </Section>
  );
}
