import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ManagedRegion } from '@shared/api/coverage';
import { Badge } from '@/components/ui/badge';
import { FailureBanner } from '@/components/ui/failure-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Inline, Stack } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useSay, type Say } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { navigate } from '@/lib/navigation';
import { texts } from './texts';

export const formatArea = (say: Say, areaKm2: number): string =>
  say(texts.area, { area: areaKm2 < 10 ? areaKm2.toFixed(1) : Math.round(areaKm2) });

async function agreesToSwitch(
  say: Say,
  { name, active, verifiedMechanics }: ManagedRegion,
): Promise<boolean> {
  if (active) {
    const title = say(texts.switchOffTitle, { name });
    return confirm({
      title,
      message: say(texts.switchOffMessage),
      confirmLabel: say(texts.switchOff),
      destructive: true,
    });
  }
  const title = say(texts.switchOnTitle, { name });
  return (
    verifiedMechanics > 0 ||
    confirm({ title, message: say(texts.noMechanic), confirmLabel: say(texts.switchOn) })
  );
}

export function RegionCard({ region }: { region: ManagedRegion }): ReactNode {
  const say = useSay();
  const { id, name, active, verifiedMechanics, mechanics, openRequests } = region;
  const toggle = useAction(async () => {
    if (await agreesToSwitch(say, region)) {
      await api('PATCH /operator/regions/:id', { params: { id }, body: { active: !active } });
    }
  });
  const facts = [
    say(active ? texts.on : texts.off),
    formatArea(say, region.areaKm2),
    region.approximate && say(texts.approximate),
  ];
  return (
    <Stack gap="sm">
      <RowGroup>
        <SwitchRow
          icon="location-city"
          tone={active ? 'green' : 'neutral'}
          title={name}
          subtitle={facts.filter(Boolean).join(' · ')}
          value={active}
          onChange={() => void toggle.run()}
        />
        <Inline style={styles.counts}>
          <Inline wrap grow gap="xs">
            <Badge
              tone={active && verifiedMechanics === 0 ? 'amber' : 'neutral'}
              label={say(texts.mechanics, { verified: verifiedMechanics, all: mechanics })}
            />
            <Badge
              tone={openRequests > 0 ? 'blue' : 'neutral'}
              label={say(texts.openRequests, { count: openRequests })}
            />
          </Inline>
          <IconButton
            icon="edit"
            label={say(texts.edit, { name })}
            onPress={() => navigate('region-editor', { regionId: id })}
          />
        </Inline>
      </RowGroup>
      <FailureBanner failure={toggle.error} onRetry={toggle.retry} />
    </Stack>
  );
}

const styles = StyleSheet.create({ counts: { paddingLeft: space.md, padding: space.sm } });
