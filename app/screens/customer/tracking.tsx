import type { RequestDetail } from '@shared/api/requests';
import { SECOND_MS } from '@shared/rules/india-time';
import { isBeforeArrival, isOpen } from '@shared/rules/status';
import { useEffect, type ReactNode } from 'react';
import { EmergencyButton } from '@/components/emergency-button';
import { discardDraft } from '@/components/get-help/draft';
import { detailTexts } from '@/components/history/request-detail.texts';
import { ProblemCard } from '@/components/history/request-facts';
import { HoursBanner } from '@/components/hours-banner';
import { Loaded } from '@/components/loaded';
import { MechanicCard } from '@/components/mechanic-card';
import { OtherHelp } from '@/components/other-help';
import { RatingInput } from '@/components/rating-input';
import { Timeline } from '@/components/timeline';
import { CancelRequest } from '@/components/tracking/cancel-request';
import { ClosingWarning } from '@/components/tracking/closing-warning';
import { LiveMap } from '@/components/tracking/live-map';
import { Reference } from '@/components/tracking/reference';
import { RequestActions } from '@/components/tracking/request-actions';
import { StatusCard } from '@/components/tracking/status-card';
import { trackingTexts as texts } from '@/components/tracking/texts';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { usePolling } from '@/hooks/use-polling';
import { useRequest } from '@/hooks/use-request';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { navigate, replace, type ScreenProps } from '@/lib/navigation';
import { useOnline } from '@/lib/online';

/** The queue moves when other people's requests do, and no event tells this customer of those. */
const QUEUE_REFRESH_MS = 30 * SECOND_MS;

/** For a request that has ended. */
const isStillStranded = ({ status, outcome }: RequestDetail): boolean =>
  status !== 'completed' || (outcome !== null && outcome !== 'fixed');

function OpenRequest({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const online = useOnline();
  const { id, ref, status, mechanic, vehicle, expiresAt } = request;
  const waiting = isBeforeArrival(status);
  // A draft whose reply was lost has become this request, and must not greet the next breakdown.
  useEffect(() => void discardDraft(), []);
  return (
    <>
      {status === 'requested' && expiresAt && <ClosingWarning expiresAt={expiresAt} />}
      {waiting && <LiveMap request={request} />}
      {mechanic && (
        <MechanicCard mechanic={mechanic}>
          <Reference code={ref} why={say(texts.referenceWhy)} />
        </MechanicCard>
      )}
      {waiting && (
        <Banner
          icon="health-and-safety"
          title={say(texts.safety)}
          message={say(texts[`${vehicle.type}Safety`])}
        />
      )}
      {!online && <OtherHelp point={request} />}
      <Timeline request={request} />
      <RequestActions request={request} />
      <ProblemCard request={request} />
      <CancelRequest requestId={id} allowed={waiting} />
    </>
  );
}

function EndedRequest({ request }: { request: RequestDetail }): ReactNode {
  const service = useService().data;
  const stranded = isStillStranded(request);
  return (
    <>
      {stranded && service?.open === false && <HoursBanner service={service} />}
      {stranded && <OtherHelp point={request} />}
      {request.status === 'completed' && <RatingInput request={request} />}
      {request.mechanic && <MechanicCard mechanic={request.mechanic} />}
      <Timeline request={request} />
      <ProblemCard request={request} />
    </>
  );
}

function WayOn({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const closed = useService().data?.open === false;
  if (closed || !isStillStranded(request)) {
    return <Button variant="secondary" label={say(texts.home)} onPress={() => navigate('home')} />;
  }
  return (
    <Button
      icon="replay"
      label={say(detailTexts.again)}
      onPress={() => replace('get-help', { againFrom: request.id })}
    />
  );
}

export default function Tracking({ route }: ScreenProps<'tracking'>): ReactNode {
  const say = useSay();
  const resource = useRequest(route.params.requestId);
  const { data: request, error } = resource;
  usePolling(resource, request?.status === 'requested' ? QUEUE_REFRESH_MS : null);

  const ended = request && !isOpen(request.status);
  return (
    <Screen
      // The end of a job is shown from the top, wherever the customer had scrolled to.
      key={ended ? 'ended' : 'open'}
      title={say(texts.title)}
      subtitle={request && `#${request.ref}`}
      action={<EmergencyButton />}
      footer={ended && <WayOn request={request} />}
    >
      <Loaded resource={resource}>
        {(loaded) => (
          <>
            <StatusCard request={loaded} />
            {ended ? <EndedRequest request={loaded} /> : <OpenRequest request={loaded} />}
          </>
        )}
      </Loaded>
      {!request && error && <OtherHelp />}
    </Screen>
  );
}
