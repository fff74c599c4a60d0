import { phrases } from '@shared/phrase';
import { formatPhone } from '@shared/rules/phone';
import type { Role } from '@shared/rules/profile';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { destinations, type Destination } from '@/lib/destinations';
import { navigate } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { tabTexts } from '@/navigation/tabs.texts';

const staffNames = phrases({
  mechanic: { en: 'Mechanic', mr: 'मेकॅनिक', hi: 'मैकेनिक' },
  operator: { en: 'Operator', mr: 'ऑपरेटर', hi: 'ऑपरेटर' },
});

const groupsOf: Record<Role, Destination[][]> = {
  customer: [['vehicles', 'request-call'], ['plans', 'wallet', 'refer'], ['settings']],
  mechanic: [['finished-jobs'], ['settings']],
  operator: [['search', 'phone-in', 'figures'], ['regions', 'demand', 'plan-editor'], ['settings']],
};

export default function Account(): ReactNode {
  const say = useSay();
  const profile = useSession((session) => session.profile);
  if (!profile) return null;
  return (
    <Screen title={say(tabTexts.account)}>
      <Card>
        <Inline gap="lg">
          <Avatar name={profile.name} size={56} />
          <Stack gap="none" grow>
            <Text variant="header">{profile.name}</Text>
            <Inline wrap>
              <Text color="muted">{formatPhone(profile.phone)}</Text>
              {profile.role !== 'customer' && <Badge tone="blue" label={say(staffNames[profile.role])} />}
            </Inline>
          </Stack>
        </Inline>
      </Card>
      {groupsOf[profile.role].map((group) => (
        <RowGroup key={group.join()}>
          {group.map((name) => (
            <Row
              key={name}
              {...destinations[name]}
              title={say(destinations[name].title)}
              onPress={() => navigate(name)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
