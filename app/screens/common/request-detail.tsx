import type { RequestDetail } from '@shared/api/requests';
import { formatPhone } from '@shared/rules/phone';
import type { Role } from '@shared/rules/profile';
import { isOpen } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { detailTexts as texts } from '@/components/history/request-detail.texts';
import { PlaceCard, ProblemCard } from '@/components/history/request-facts';
import { summarise } from '@/components/history/request-summary';
import { Loaded } from '@/components/loaded';
import { MechanicCard } from '@/components/mechanic-card';
import { RatingInput, Stars } from '@/components/rating-input';
import { Timeline } from '@/components/timeline';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useRequest } from '@/hooks/use-request';
import { useSay } from '@/hooks/use-say';
import { dial } from '@/lib/dial';
import { useLanguage } from '@/lib/language';
import { navigate, type ScreenProps } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { shareOrCopy } from '@/lib/share';

const liveScreenOf = { customer: 'tracking', mechanic: 'job', operator: 'dispatch' } as const;

function Sections({ request, role }: { request: RequestDetail; role: Role }): ReactNode {
  const say = useSay();
  const { id, status, rating, mechanic, customer } = request;
  return (
    <>
      <ProblemCard request={request} />
      {role === 'customer' && status === 'completed' && <RatingInput key={id} request={request} />}
      {role !== 'customer' && rating !== null && (
        <RowGroup>
          <Row title={say(texts.rating)} value={<Stars rating={rating} />} />
        </RowGroup>
      )}
      <Timeline request={request} />
      {role === 'operator' && customer && (
        <RowGroup>
          <Row
            icon="call"
            tone="green"
            title={customer.name}
            subtitle={formatPhone(customer.phone)}
            onPress={() => dial(customer.phone)}
          />
        </RowGroup>
      )}
      {role !== 'mechanic' && mechanic && <MechanicCard mechanic={mechanic} />}
      <PlaceCard request={request} />
      {role === 'customer' && (
        <RowGroup>
          <Row
            icon="support-agent"
            tone="blue"
            title={say(texts.askCall)}
            onPress={() => navigate('request-call', { requestId: id })}
          />
        </RowGroup>
      )}
    </>
  );
}

export default function RequestDetailScreen({ route }: ScreenProps<'request-detail'>): ReactNode {
  const { requestId } = route.params;
  const say = useSay();
  const language = useLanguage();
  const role = useSession(({ profile }) => profile?.role ?? 'customer');
  const resource = useRequest(requestId);
  const request = resource.data;

  const nextStep =
    request && isOpen(request.status) ? (
      <Button label={say(texts[role])} onPress={() => navigate(liveScreenOf[role], { requestId })} />
    ) : (
      role === 'customer' && (
        <Button
          label={say(texts.again)}
          icon="replay"
          onPress={() => navigate('get-help', { againFrom: requestId })}
        />
      )
    );

  return (
    <Screen
      title={say(texts.title)}
      subtitle={request && `#${request.ref}`}
      action={
        request && (
          <IconButton
            icon="share"
            label={say(texts.share)}
            onPress={() => shareOrCopy(summarise(language, request))}
          />
        )
      }
      footer={request && nextStep}
    >
      <Loaded resource={resource}>{(loaded) => <Sections request={loaded} role={role} />}</Loaded>
    </Screen>
  );
}
