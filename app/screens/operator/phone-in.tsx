import type { Caller } from '@shared/api/dispatch';
import { formatOpening } from '@shared/texts/time';
import { useState, type ReactNode } from 'react';
import { CallerForm } from '@/components/phone-in/caller-form';
import { CallerSearch } from '@/components/phone-in/caller-search';
import { phoneInTexts as texts } from '@/components/phone-in/phone-in.texts';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { destinations } from '@/lib/destinations';
import { useLanguage } from '@/lib/language';
import { replace } from '@/lib/navigation';

export default function PhoneIn(): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const hours = useService().data;
  const [caller, setCaller] = useState<Caller>();
  if (caller) return <CallerForm firstCaller={caller} />;
  return (
    <CallerSearch
      onFound={setCaller}
      onViewRequest={(requestId) => replace('dispatch', { requestId })}
      frame={({ children, footer }) => (
        <Screen title={say(destinations['phone-in'].title)} footer={footer}>
          {hours?.open === false && (
            <Banner
              tone="amber"
              title={formatOpening(language, hours.opensAt, hours.now)}
              message={say(texts.closed)}
            />
          )}
          {children}
        </Screen>
      )}
    />
  );
}
