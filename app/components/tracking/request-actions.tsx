import type { RequestDetail } from '@shared/api/requests';
import { isBeforeArrival } from '@shared/rules/status';
import { useState, type ReactNode } from 'react';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Row, RowGroup } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { serverAddress } from '@/lib/server-address';
import { shareOrCopy } from '@/lib/share';
import { toast } from '@/lib/toast';
import { PinCorrection } from './pin-correction';
import { trackingTexts as texts } from './texts';

/** What the customer can do about an open request, short of cancelling it. */
export function RequestActions({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const params = { id: request.id };
  const [correcting, setCorrecting] = useState(false);
  const link = useResource('GET /requests/:id/link', { params }, { hints: [] });
  const sharing = useAction(async (wanted: boolean) => {
    if (wanted) {
      const { path } = await api('POST /requests/:id/link', { params });
      void shareOrCopy(say(texts.shareMessage, { link: `${serverAddress()}${path}` }));
    } else {
      await api('DELETE /requests/:id/link', { params });
      toast(say(texts.stopped));
    }
    await link.refresh();
  });
  const canCorrect = isBeforeArrival(request.status);
  const place = [request.address, request.landmark].filter(Boolean).join(' · ');

  return (
    <>
      <RowGroup>
        {canCorrect ? (
          <Row
            icon="edit-location-alt"
            title={say(texts.correctPin)}
            subtitle={place}
            lines={3}
            onPress={() => setCorrecting(true)}
          />
        ) : (
          <Row icon="place" title={request.address} subtitle={request.landmark ?? undefined} />
        )}
        <Row
          icon="share"
          tone="blue"
          title={say(texts.share)}
          subtitle={say(texts.shareWhy)}
          onPress={() => sharing.run(true)}
        />
        {link.data?.path ? (
          <Row icon="link-off" tone="red" title={say(texts.stopSharing)} onPress={() => sharing.run(false)} />
        ) : null}
      </RowGroup>
      <FailureBanner failure={sharing.error} onRetry={sharing.retry} />
      {correcting && canCorrect && <PinCorrection request={request} onClose={() => setCorrecting(false)} />}
    </>
  );
}
