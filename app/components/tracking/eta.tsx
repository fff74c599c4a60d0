import { SECOND_MS } from '@shared/rules/india-time';
import { describeEta } from '@shared/texts/tracking';
import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLivePosition } from '@/hooks/use-live-position';
import { useNow } from '@/hooks/use-now';
import { useLanguage } from '@/lib/language';

export const AGE_TICK_MS = 5 * SECOND_MS;

export function Eta({ requestId }: { requestId: string }): ReactNode {
  const { eta, note } = describeEta(useLanguage(), useLivePosition(requestId), useNow(AGE_TICK_MS));
  return (
    <Stack gap="none">
      {eta ? <Text variant="headline">{eta}</Text> : null}
      <Text>{note}</Text>
    </Stack>
  );
}
