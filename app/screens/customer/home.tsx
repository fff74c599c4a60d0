import { givenName } from '@shared/rules/profile';
import type { ReactNode } from 'react';
import { EmergencyButton } from '@/components/emergency-button';
import { HoursBanner } from '@/components/hours-banner';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useLargeText } from '@/components/ui/use-large-text';
import { vehicleTexts } from '@/components/vehicle.texts';
import { useAction } from '@/hooks/use-action';
import { useOpenRequest } from '@/hooks/use-open-request';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { useVehicles } from '@/hooks/use-vehicles';
import { commonTexts } from '@/lib/common.texts';
import { navigate } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { tabTexts } from '@/navigation/tabs.texts';
import { AccountSummary } from './home-parts/account-summary';
import { FeatureButton } from './home-parts/feature-button';
import { texts } from './home-parts/home.texts';
import { DemoClockBanner, StaleBanner, StrandedBanner } from './home-parts/notices';
import { OpenRequest } from './home-parts/open-request';
import { QuickTiles } from './home-parts/quick-tiles';

function FirstVehiclePrompt(): ReactNode {
  const say = useSay();
  const { data, items } = useVehicles();
  if (!data || items.length > 0) return null;
  return (
    <RowGroup>
      <Row
        icon="add"
        title={say(vehicleTexts.none)}
        subtitle={say(vehicleTexts.noneHint)}
        onPress={() => navigate('vehicle-form')}
      />
    </RowGroup>
  );
}

export default function Home(): ReactNode {
  const say = useSay();
  const name = useSession(({ profile }) => givenName(profile?.name ?? ''));
  // A greeting in large text would take two lines that never scroll away.
  const title = useLargeText() ? say(tabTexts.home) : say(texts.greeting, { name });
  const hours = useService();
  const request = useOpenRequest();
  const plan = useResource('GET /subscription');
  const wallet = useResource('GET /wallet', { query: { limit: 1 } });
  const parts = [request, hours, plan, wallet];
  const refreshAll = (): Promise<unknown> => Promise.all(parts.map(({ refresh }) => refresh()));
  const pull = useAction(refreshAll);
  const retry = useAction(refreshAll);
  const service = hours.data;
  const closed = service?.open === false;

  return (
    <Screen
      title={title}
      action={<EmergencyButton />}
      refresh={{ refreshing: pull.pending, onRefresh: pull.run }}
    >
      <HoursBanner service={service} />
      {request.data === null && <StrandedBanner />}
      {/* Get Help waits for no reply: the server has the last word on the hours and on a second request. */}
      {request.data ? (
        <OpenRequest request={request.data} />
      ) : (
        <FeatureButton
          fill="brand"
          icon="build"
          title={say(commonTexts.getHelp)}
          hint={say(closed ? texts.closedHint : texts.getHelpHint)}
          disabled={closed}
          onPress={() => navigate('get-help')}
        />
      )}
      <StaleBanner error={parts.find(({ error }) => error)?.error} retry={retry} />
      {service?.demo?.clockMoved && <DemoClockBanner now={service.now} />}
      <FeatureButton
        fill="assistant"
        icon="auto-awesome"
        title={say(texts.askAssistant)}
        hint={say(texts.askAssistantHint)}
        onPress={() => navigate('chat')}
      />
      <QuickTiles />
      <FirstVehiclePrompt />
      <AccountSummary plan={plan} wallet={wallet} />
    </Screen>
  );
}
