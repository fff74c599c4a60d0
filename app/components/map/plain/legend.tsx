import { metresPerPixel, type Camera } from '@shared/map/projection';
import { STREETS_CREDIT } from '@shared/map/tiles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { formatDistance } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { texts } from '../texts';

const LONGEST_BAR_PX = 64;

/** The largest 1, 2 or 5 times a power of ten that is at most `metres`. */
function roundLength(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find((times) => times * power <= metres) ?? 1);
}

/** The scale bar, and the credit that OpenStreetMap's licence asks for wherever its streets show. */
export function Legend({ camera, credited }: { camera: Camera; credited: boolean }): ReactNode {
  const { colors } = useTheme();
  const say = useSay();
  const metres = roundLength(metresPerPixel(camera) * LONGEST_BAR_PX);
  const distance = formatDistance(useLanguage(), metres);
  const plate = [styles.plate, { backgroundColor: colors.card }];
  return (
    <View style={styles.legend}>
      <View accessible role="img" aria-label={say(texts.scale, { distance })} style={plate}>
        <View style={[styles.bar, { width: metres / metresPerPixel(camera), borderColor: colors.muted }]} />
        <Text variant="caption" color="muted" allowFontScaling={false}>
          {distance}
        </Text>
      </View>
      {credited && (
        <Text variant="caption" color="muted" allowFontScaling={false} style={plate}>
          {STREETS_CREDIT}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 2,
    pointerEvents: 'none',
  },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: 6,
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
});
