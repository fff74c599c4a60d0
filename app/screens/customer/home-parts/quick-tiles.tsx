import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { navigate } from '@/lib/navigation';

export function QuickTiles(): ReactNode {
  const say = useSay();
  return (
    <Inline wrap align="stretch">
      {(['request-call', 'vehicles', 'plans'] as const).map((name) => {
        const { title, ...tile } = destinations[name];
        return (
          <Card key={name} onPress={() => navigate(name)} style={styles.tile}>
            <IconTile {...tile} />
            <Text variant="section" center>
              {say(title)}
            </Text>
          </Card>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // A tile is as wide as its label at least, so large text wraps the row and not the words.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    padding: 0,
  },
});
