import type { ReactNode } from 'react';
import { AccountSummary } from '@/components/account-summary';
import { EmergencyButton } from '@/components/emergency-button';
import { RequestCard } from '@/components/request-card';
import { Icon } from '@/components/ui/icon';
import { Divider, Inline, Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { vehicleTexts } from '@/components/vehicle.texts';
import { useOpenRequest } from '@/hooks/use-open-request';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { useVehicles } from '@/hooks/use-vehicles';
import { commonTexts } from '@/lib/common.texts';
import { navigate } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { FeatureButton } from './home-parts/feature-button';
import { texts } from './home-parts/home.texts';
import { DemoClockBanner, HoursBanner } from './home-parts/hours-banner';
import { QuickTiles } from './home-parts/quick-tiles';

/** Get Help waits for no reply: the server has the last word on the hours and on a second request. */
function HelpOrOpenRequest({ closed }: { closed: boolean }): ReactNode {
  const say = useSay();
  const request = useOpenRequest().data;
  if (request) {
    return (
      <Section title={say(texts.yourRequest)}>
        <RequestCard request={request} onPress={() => navigate('tracking', { requestId: request.id })}>
          <Divider />
          <Inline justify="space-between">
            <Text bold color="orange">
              {say(texts.track)}
            </Text>
            <Icon name="chevron-right" color="orange" />
          </Inline>
        </RequestCard>
      </Section>
    );
  }
  return (
    <FeatureButton
      fill="brand"
      icon="build"
      title={say(commonTexts.getHelp)}
      hint={say(closed ? texts.closedHint : texts.getHelpHint)}
      disabled={closed}
      onPress={() => navigate('get-help')}
    />
  );
}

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
  const name = useSession(({ profile }) => profile?.name.split(' ')[0] ?? '');
  const service = useService().data;
  return (
    <Screen title={say(texts.greeting, { name })} action={<EmergencyButton />}>
      <HoursBanner service={service} />
      <HelpOrOpenRequest closed={service?.open === false} />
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
      <AccountSummary />
    </Screen>
  );
}
