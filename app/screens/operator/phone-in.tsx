import type { Caller } from '@shared/api/dispatch';
import { useState, type ReactNode } from 'react';
import { CallerForm } from '@/components/phone-in/caller-form';
import { CallerSearch } from '@/components/phone-in/caller-search';
import { Screen } from '@/components/ui/screen';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { replace } from '@/lib/navigation';

export default function PhoneIn(): ReactNode {
  const say = useSay();
  const [caller, setCaller] = useState<Caller>();
  if (caller) return <CallerForm firstCaller={caller} />;
  return (
    <CallerSearch
      onFound={setCaller}
      onViewRequest={(requestId) => replace('dispatch', { requestId })}
      frame={(parts) => <Screen title={say(destinations['phone-in'].title)} {...parts} />}
    />
  );
}
