import { useState, type ReactNode } from 'react';
import { distanceM, type Point } from '@shared/rules/geo';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api, ApiError } from '@/lib/api';
import { texts } from './texts';

const SAME_PLACE_M = 500;

/** Takes, and takes back, the customer's consent to be told when a place is covered. */
export function TellMe({ point }: { point: Point }): ReactNode {
  const say = useSay();
  const [wait, setWait] = useState<{ id: string; askedAt: Point } | null>(null);
  const waitHere = wait && distanceM(wait.askedAt, point) < SAME_PLACE_M ? wait : null;
  const toggle = useAction(async () => {
    if (waitHere) {
      await api('DELETE /waitlist/:id', { params: { id: waitHere.id } }).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
      });
      setWait(null);
    } else {
      const { id } = await api('POST /waitlist', { body: point });
      setWait({ id, askedAt: point });
    }
  });
  const action = { onPress: toggle.run, loading: toggle.pending };
  return (
    <Stack gap="xs">
      {waitHere ? (
        <Banner tone="green" message={say(texts.willTell)} action={{ ...action, label: say(texts.undo) }} />
      ) : (
        <Button {...action} compact variant="secondary" icon="notifications-none" label={say(texts.tellMe)} />
      )}
      <Text variant="caption" color="muted" center>
        {say(texts.consent)}
      </Text>
      <FailureBanner failure={toggle.error} />
    </Stack>
  );
}
