import type { RequestDetail } from '@shared/api/requests';
import { isStale } from '@shared/rules/fix';
import { fallbackEtaMin, type Point } from '@shared/rules/geo';
import { iso } from '@shared/rules/india-time';
import { describeEta, type Sighting } from '@shared/texts/tracking';
import type { ReactNode } from 'react';
import { AGE_TICK_MS } from '@/components/tracking/eta';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useLanguage } from '@/lib/language';
import { useOwnPosition } from '@/lib/mechanic/own-position';

/** The ETA that the customer is shown. Before setting off, or with no signal, it is estimated on the phone. */
export function JobEta({ place, detail }: { place: Point; detail: RequestDetail | undefined }): ReactNode {
  const language = useLanguage();
  const now = useNow(AGE_TICK_MS);
  const fix = useOwnPosition((position) => position.fix);
  const sightings: (Sighting | null | undefined)[] = [
    detail?.position && { ...detail, at: detail.position.at },
    fix && { at: iso(fix.at), etaMin: fallbackEtaMin(fix, place), etaSource: 'fallback' },
  ];
  const fresh = sightings.find((seen) => seen && seen.etaMin !== null && !isStale(Date.parse(seen.at), now));
  if (!fresh) return null;
  const { eta, note } = describeEta(language, fresh, now);
  return (
    <Card tone="blue" style={{ gap: 0 }}>
      <Text variant="headline">{eta}</Text>
      <Text>{note}</Text>
    </Card>
  );
}
