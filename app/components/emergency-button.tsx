import { phrases } from '@shared/phrase';
import { useState, type ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { EmergencyHelp } from './emergency-help';
import { IconButton } from './ui/icon-button';
import { Sheet } from './ui/sheet';

const texts = phrases({ title: { en: 'Emergency help', mr: 'आपत्कालीन मदत', hi: 'आपातकालीन मदद' } });

/** The SOS button of a header. It needs neither a sign-in nor a network. */
export function EmergencyButton(): ReactNode {
  const say = useSay();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="sos" tone="red" label={say(texts.title)} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={say(texts.title)} onClose={() => setOpen(false)}>
        <EmergencyHelp />
      </Sheet>
    </>
  );
}
