import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { Badge } from './ui/badge';

const texts = phrases({ priority: { en: 'Priority', mr: 'प्राधान्य', hi: 'प्राथमिकता' } });

export function PriorityBadge(): ReactNode {
  const say = useSay();
  return <Badge label={say(texts.priority)} tone="purple" icon="bolt" />;
}
