import { phrases } from '@shared/phrase';
import type { Point } from '@shared/rules/geo';
import { useState, type ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { EmergencyHelp } from './emergency-help';
import { Button } from './ui/button';
import { Section } from './ui/layout';
import { Sheet } from './ui/sheet';

const texts = phrases({
  otherHelp: { en: 'Other ways to get help', mr: 'मदतीचे इतर मार्ग', hi: 'मदद के दूसरे तरीक़े' },
});

/** Shown wherever the app itself cannot bring a mechanic. */
export function OtherHelp({ point }: { point?: Point }): ReactNode {
  const say = useSay();
  return (
    <Section title={say(texts.otherHelp)}>
      <EmergencyHelp point={point} />
    </Section>
  );
}

/** The same from a footer, for a screen whose end is out of sight. */
export function OtherHelpButton({ point }: { point?: Point }): ReactNode {
  const label = useSay()(texts.otherHelp);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button compact variant="secondary" label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <EmergencyHelp point={point} />
      </Sheet>
    </>
  );
}
