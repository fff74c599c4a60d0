import { isStale } from '@shared/rules/fix';
import { distanceM, type Point } from '@shared/rules/geo';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { useRouteLine } from '@/components/map/use-route-line';
import { Badge } from '@/components/ui/badge';
import { Inline } from '@/components/ui/layout';
import { useLargeText } from '@/components/ui/use-large-text';
import { space } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { formatAge, formatDistance } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { AGE_TICK_MS } from './eta';
import { trackingTexts as texts } from './texts';

/** The map cannot show a longer trip whole, and its middle would show neither end. */
const WIDEST_VIEW_M = 300_000;

interface TripMapProps {
  breakdown: Point;
  breakdownLabel: string;
  /** `at` is on the server's clock. */
  mechanic: (Point & { at: string | number }) | null | undefined;
  mechanicLabel: string;
}

/** The mechanic's way to the breakdown, as both of them see it. */
export function TripMap({
  breakdown: { lat, lng },
  breakdownLabel,
  mechanic,
  mechanicLabel,
}: TripMapProps): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const now = useNow(AGE_TICK_MS);
  const hasLargeText = useLargeText();
  const seenAt = mechanic ? new Date(mechanic.at).getTime() : now;
  const faded = isStale(seenAt, now);
  const markers = useMemo((): MapMarker[] => {
    const goal = { id: 'breakdown', kind: 'customer', point: { lat, lng }, label: breakdownLabel } as const;
    if (!mechanic) return [goal];
    const point = { lat: mechanic.lat, lng: mechanic.lng };
    return [goal, { id: 'mechanic', kind: 'mechanic', point, label: mechanicLabel, faded }];
  }, [lat, lng, breakdownLabel, mechanic, mechanicLabel, faded]);
  const metres = mechanic ? distanceM(mechanic, { lat, lng }) : undefined;
  // The view closes in each time the distance halves, and otherwise stays where the user left it.
  const closeness = metres === undefined ? 'alone' : Math.round(Math.log2(Math.max(metres, 200)));

  return (
    <View>
      <MapView
        accessibilityLabel={say(texts.map)}
        frame={metres && metres > WIDEST_VIEW_M ? [{ lat, lng }] : markers.map(({ point }) => point)}
        frameKey={`${lat},${lng},${closeness}`}
        markers={markers}
        route={useRouteLine(mechanic, { lat, lng })}
        style={styles.map}
      />
      {metres !== undefined && (
        <Inline style={hasLargeText ? styles.below : styles.pill}>
          <Badge
            tone={faded ? 'amber' : 'green'}
            icon={faded ? 'history' : 'my-location'}
            label={say(texts.away, {
              distance: formatDistance(language, metres),
              age: formatAge(language, now - seenAt),
            })}
          />
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  // In large text the pill would hide a marker.
  below: { marginTop: space.sm },
  // Clear of the map's own buttons on the right.
  pill: { position: 'absolute', top: space.sm, left: space.sm, right: 64, pointerEvents: 'none' },
});
