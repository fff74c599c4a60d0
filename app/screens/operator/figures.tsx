import type { Figures, Spread } from '@shared/api/dispatch';
import { MINUTE_MS } from '@shared/rules/india-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HourChart, OutcomeBars } from '@/components/console/charts';
import { figureTexts as texts } from '@/components/console/figures.texts';
import { RegionFilter } from '@/components/console/region-filter';
import { useRegionQuery } from '@/components/console/use-board';
import { Loaded } from '@/components/loaded';
import { Card } from '@/components/ui/card';
import { Inline, Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/use-large-text';
import { space } from '@/constants/tokens';
import { usePolling } from '@/hooks/use-polling';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';

function Tile({ name, value, note }: { name: string; value: string | number; note: string }): ReactNode {
  const hasLargeText = useLargeText();
  return (
    <Card style={[styles.tile, hasLargeText && styles.whole]}>
      <Text variant="section" color="muted">
        {name}
      </Text>
      <Text variant="headline">{value}</Text>
      <Text variant="caption" color="muted">
        {note}
      </Text>
    </Card>
  );
}

function Report({ figures }: { figures: Figures }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const { requests, endings, hours } = figures;
  if (requests === 0)
    return <EmptyState icon="bar-chart" title={say(texts.none)} message={say(texts.noneWhy)} />;

  const duration = (minutes: number): string => formatDuration(language, minutes * MINUTE_MS);
  const describe = ({ medianMin, p90Min }: Spread) =>
    medianMin === null || p90Min === null
      ? { value: '–', note: say(texts.unmeasured) }
      : { value: duration(medianMin), note: say(texts.mostWithin, { duration: duration(p90Min) }) };
  return (
    <>
      <Inline wrap align="stretch">
        <Tile
          name={say(texts.requests)}
          value={requests}
          note={say(texts.stillOpen, { count: endings.open })}
        />
        {(['toAssign', 'toArrive', 'etaError'] as const).map((measure) => (
          <Tile key={measure} name={say(texts[measure])} {...describe(figures[measure])} />
        ))}
      </Inline>
      <Text variant="caption" color="muted">
        {say(texts.medians)}
      </Text>
      <Section title={say(texts.byHour)}>
        <Card>
          <HourChart hours={hours} />
        </Card>
      </Section>
      <Section title={say(texts.outcomes)}>
        <Card>
          <OutcomeBars endings={endings} requests={requests} />
        </Card>
      </Section>
    </>
  );
}

export default function FiguresScreen(): ReactNode {
  const say = useSay();
  const resource = useResource('GET /operator/figures', { query: useRegionQuery() }, { hints: ['requests'] });
  usePolling(resource);
  return (
    <Screen title={say(destinations.figures.title)} subtitle={say(texts.today)}>
      <Inline>
        <RegionFilter />
      </Inline>
      <Loaded resource={resource}>{(figures) => <Report figures={figures} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 140, gap: 0, padding: space.md },
  whole: { flexBasis: '100%' },
});
