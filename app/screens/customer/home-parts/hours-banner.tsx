import { formatDate, formatOpening, formatTime } from '@shared/texts/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useSay } from '@/hooks/use-say';
import type { ServiceHours } from '@/hooks/use-service';
import { useLanguage } from '@/lib/language';
import { texts } from './home.texts';

export function HoursBanner({ service }: { service: ServiceHours | undefined }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  if (!service) return <Banner tone="neutral" icon="schedule" title={say(texts.hoursInShort)} />;
  const { open, closingSoon, opensAt, closesAt, now } = service;
  const time = formatTime(language, closesAt);
  if (!open) {
    return (
      <Banner
        tone="amber"
        icon="schedule"
        title={formatOpening(language, opensAt, now)}
        message={say(texts.hours)}
      />
    );
  }
  if (closingSoon) {
    return (
      <Banner
        tone="amber"
        icon="schedule"
        title={say(texts.closingSoon, { time })}
        message={say(texts.expiryWarning)}
      />
    );
  }
  return <Banner tone="green" icon="schedule" title={say(texts.open, { time })} />;
}

export function DemoClockBanner({ now }: { now: number }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const reading = { date: formatDate(language, now), time: formatTime(language, now) };
  return <Banner icon="update" message={say(texts.demoClock, reading)} />;
}
