import { isClosingSoon, isServiceOpen } from '@shared/rules/hours';
import { MINUTE_MS } from '@shared/rules/india-time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useMoment } from '@/hooks/use-moment';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { trackingTexts } from './texts';

export function ClosingWarning({ expiresAt }: { expiresAt: string }): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const now = useNow(MINUTE_MS);
  if (isServiceOpen(now) && !isClosingSoon(now)) return null;
  return (
    <Banner tone="red" icon="schedule" message={say(trackingTexts.closing, { time: moment(expiresAt) })} />
  );
}
