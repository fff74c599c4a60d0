import { formatDate, formatTime } from '@shared/texts/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import type { Action } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { useSetbacks } from '@/hooks/use-setbacks';
import type { ApiError } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { texts } from './home.texts';

export function DemoClockBanner({ now }: { now: number }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const reading = { date: formatDate(language, now), time: formatTime(language, now) };
  return <Banner icon="update" message={say(texts.demoClock, reading)} />;
}

/** One banner for whichever of Home's parts failed. Offline, the screen's own banner says so. */
export function StaleBanner({ error, retry }: { error: ApiError | undefined; retry: Action<[]> }): ReactNode {
  const say = useSay();
  const online = useOnline();
  if (!error || !online) return null;
  const action = { label: say(commonTexts.retry), onPress: retry.run, loading: retry.pending };
  return <Banner tone="amber" title={say(texts.stale)} message={error.message} action={action} />;
}

/** The last request ended with nobody coming, and the customer may not have seen it. */
export function StrandedBanner(): ReactNode {
  const say = useSay();
  const { items, lastRequestId, dismiss } = useSetbacks();
  const [latest] = items;
  if (!latest?.requestId || latest.requestId !== lastRequestId) return null;
  const { requestId, title, body } = latest;
  function open(): void {
    items.forEach(dismiss);
    navigate('tracking', { requestId });
  }
  return (
    <Banner tone="red" title={title} message={body} action={{ label: say(texts.whatNow), onPress: open }} />
  );
}
