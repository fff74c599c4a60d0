import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { navigate } from '@/lib/navigation';

/** A header's button to another of the console's screens. */
export function Shortcut({
  to,
}: {
  to: 'search' | 'phone-in' | 'figures' | 'regions' | 'demand';
}): ReactNode {
  const say = useSay();
  const { icon, title } = destinations[to];
  return <IconButton icon={icon} label={say(title)} onPress={() => navigate(to)} />;
}
