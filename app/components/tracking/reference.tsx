import type { ReactNode } from 'react';
import { Divider, Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { trackingTexts } from './texts';

/** The foot of a person's card: the signs that customer and mechanic compare when they meet. */
export function Reference({ code, why }: { code: string; why: string }): ReactNode {
  const say = useSay();
  return (
    <>
      <Divider />
      <Stack gap="none">
        <Inline wrap justify="space-between">
          <Text variant="section">{say(trackingTexts.reference)}</Text>
          <Text variant="header" selectable style={{ letterSpacing: 2 }}>
            {code}
          </Text>
        </Inline>
        <Text variant="caption" color="muted">
          {why}
        </Text>
      </Stack>
    </>
  );
}
