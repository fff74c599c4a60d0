import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { useMoment } from '@/hooks/use-moment';
import type { Resource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { useOnline } from '@/lib/online';
import { Fact } from './card-parts';
import { Banner } from './ui/banner';

const texts = phrases({
  asOf: { en: 'Last updated {time}', mr: 'शेवटचे अपडेट: {time}', hi: 'आख़िरी अपडेट: {time}' },
});

/** Dates a copy that may be out of date: offline, or after a failed refresh. Otherwise it shows nothing. */
export function LastUpdated({ resource }: { resource: Resource<unknown> }): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const online = useOnline();
  const { updatedAt, error, refresh } = resource;
  if (updatedAt === undefined || (online && !error)) return null;
  const asOf = say(texts.asOf, { time: moment(updatedAt) });
  // The offline banner already gives the cause and a retry.
  if (!online) return <Fact icon="history" text={asOf} />;
  const action = { label: say(commonTexts.retry), onPress: refresh };
  return <Banner tone="amber" title={asOf} message={error?.message} action={action} />;
}
