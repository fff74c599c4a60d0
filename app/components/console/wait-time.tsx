import { SECOND_MS } from '@shared/rules/india-time';
import type { ReactNode } from 'react';
import { Fact } from '@/components/card-parts';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { boardTexts as texts } from './board.texts';

export function WaitTime({ since }: { since: string }): ReactNode {
  const say = useSay();
  const duration = formatDuration(useLanguage(), useNow(5 * SECOND_MS) - Date.parse(since));
  return <Fact icon="timer" text={say(texts.waited, { duration })} />;
}
