import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { checkAddress } from '@shared/rules/request';
import { MapView } from '@/components/map/map-view';
import { OtherHelp } from '@/components/other-help';
import { areaOf, frameOf } from '@/components/regions/on-map';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { Inline, Section, Stack } from '@/components/ui/layout';
import { TextField } from '@/components/ui/text-field';
import { useSay } from '@/hooks/use-say';
import { useSession } from '@/lib/session';
import { DeviceStatus, Verdict } from './pin-status';
import { PlaceSearch } from './place-search';
import { TellMe } from './tell-me';
import { texts } from './texts';
import { useNearbyRegions } from './use-nearby-regions';
import type { PinDraft } from './use-pin-draft';

interface PinPickerProps {
  draft: PinDraft;
  /** The server's complaint about the address. */
  error?: string;
}

/** Someone this far from any region more likely asks for a vehicle that is elsewhere, so the cities come first. */
const FAR_M = 300_000;

function AddressField({ draft, error }: PinPickerProps): ReactNode {
  const say = useSay();
  const checked = checkAddress(draft.address);
  const found = draft.verdict === 'covered' ? draft.lookup?.address : undefined;
  return (
    <Stack gap="none" align="stretch">
      <TextField
        label={say(texts.address)}
        value={draft.address}
        onChangeText={draft.typeAddress}
        autoComplete="off"
        error={draft.refused && !checked.ok ? say(checked.problem) : error}
      />
      {found && !draft.address.includes(found) && (
        <Button
          compact
          variant="plain"
          label={say(texts.useFound, { address: found })}
          onPress={draft.takeFoundAddress}
        />
      )}
    </Stack>
  );
}

/** Sets where the vehicle is, and says before anything is sent whether a mechanic can come there. */
export function PinPicker({ draft, error }: PinPickerProps): ReactNode {
  const say = useSay();
  const isCustomer = useSession(({ profile }) => profile?.role === 'customer');
  const { point, lookup, device, moveTo, jumpTo } = draft;
  const regions = useNearbyRegions(point);
  const areas = useMemo(() => regions.map(areaOf), [regions]);
  // Goes by the last answer, so that the page holds still while the next is on its way.
  const isOutside = lookup?.regionId === null;
  const isFar = (lookup?.nearest?.distanceM ?? 0) > FAR_M;
  const cities = regions.length > 0 && (isOutside || !point) && (
    <Section title={say(texts.cities)}>
      <Inline wrap>
        {regions.map(({ id, name, centre }) => (
          <Chip
            key={id}
            label={name}
            icon="location-city"
            onPress={() => jumpTo({ ...centre, kind: 'town' })}
          />
        ))}
      </Inline>
    </Section>
  );
  const locate = (
    <IconButton
      icon="my-location"
      tone="blue"
      label={say(texts.locate)}
      onPress={draft.locate}
      disabled={device === 'locating'}
    />
  );

  return (
    <Stack>
      <PlaceSearch near={point} onChoose={jumpTo} beside={isCustomer && locate} />
      <DeviceStatus draft={draft} />
      <MapView
        accessibilityLabel={say(texts.map)}
        style={styles.map}
        frame={point ? [point] : frameOf(areas.slice(0, 1))}
        frameKey={`${draft.jumps} ${point ? '' : areas.length}`}
        areas={areas}
        pin={point ? { point, label: say(texts.pin), onMove: moveTo } : undefined}
        onPress={point ? undefined : jumpTo}
      />
      <Verdict draft={draft} />
      {point && !isOutside && <AddressField draft={draft} error={error} />}
      {isFar && cities}
      {point && isOutside && isCustomer && <TellMe point={point} />}
      {!isFar && cities}
      {point && isOutside && isCustomer && <OtherHelp point={point} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
