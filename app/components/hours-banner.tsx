import { phrases } from '@shared/phrase';
import { formatOpening, formatTime } from '@shared/texts/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useSay } from '@/hooks/use-say';
import type { ServiceHours } from '@/hooks/use-service';
import { useLanguage } from '@/lib/language';

const texts = phrases({
  open: { en: 'Open now, until {time}', mr: 'आत्ता सुरू, {time} पर्यंत', hi: 'अभी खुला है, {time} बजे तक' },
  hours: {
    en: 'Mechanics work Monday to Saturday, 9 AM to 6 PM.',
    mr: 'मेकॅनिक सोमवार ते शनिवार, सकाळी 9 ते सायं. 6 काम करतात.',
    hi: 'मैकेनिक सोमवार से शनिवार, सुबह 9 से शाम 6 बजे तक काम करते हैं।',
  },
  hoursInShort: {
    en: 'Mon–Sat, 9 AM to 6 PM',
    mr: 'सोम–शनि, सकाळी 9 ते सायं. 6',
    hi: 'सोम–शनि, सुबह 9 से शाम 6',
  },
  closingSoon: { en: 'Closing at {time}', mr: '{time} वाजता बंद होईल', hi: '{time} बजे बंद होगा' },
  expiryWarning: {
    en: 'A request that has no mechanic by then expires.',
    mr: 'तोपर्यंत मेकॅनिक न मिळालेल्या विनंतीची मुदत संपते.',
    hi: 'तब तक मैकेनिक न मिलने पर अनुरोध समाप्त हो जाता है।',
  },
});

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
