import type { Position } from '@shared/api/requests';
import { isStale } from '@shared/rules/fix';
import { SECOND_MS } from '@shared/rules/india-time';
import { categoryNames, statusNames } from '@shared/texts/request';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MapArea, MapMarker } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { areaOf, frameOf } from '@/components/regions/on-map';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Stack } from '@/components/ui/layout';
import { useNow } from '@/hooks/use-now';
import { useOnScreen } from '@/hooks/use-on-screen';
import { usePolling } from '@/hooks/use-polling';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';
import { onSocket } from '@/lib/socket';
import { boardTexts as texts } from './board.texts';
import { useRegionQuery } from './use-board';

const REDRAW_MS = 5 * SECOND_MS;
/** A map with more is fetched less often, so that its traffic stays level. Mechanics still move by the socket. */
const MARKERS_A_REDRAW = 1000;
const MOST_OUTLINES = 100;

function useMoves(): Readonly<Record<string, Position>> {
  const onScreen = useOnScreen();
  const [moves, setMoves] = useState({});
  useEffect(() => {
    if (!onScreen) return undefined;
    return onSocket('mechanics.moved', ({ items }) =>
      setMoves((held) => ({ ...held, ...Object.fromEntries(items.map((item) => [item.mechanicId, item])) })),
    );
  }, [onScreen]);
  return moves;
}

function useOutlines(regionId: string | undefined): { areas: MapArea[]; hasMore: boolean } {
  const query = { active: 'true', limit: MOST_OUTLINES };
  const all = useResource('GET /regions', regionId ? null : { query }, { cached: false }).data;
  const one = useResource('GET /operator/regions/:id', regionId ? { params: { id: regionId } } : null).data;
  const areas = useMemo(() => (one ? [one] : (all?.items ?? [])).map(areaOf), [one, all]);
  return { areas, hasMore: Boolean(all?.nextCursor) };
}

export function LiveMap(): ReactNode {
  const say = useSay();
  const now = useNow(REDRAW_MS);
  const { regionId } = useRegionQuery();
  // In a rush the reply is large and requests change many times a second, so it follows a timer and not each change.
  const live = useResource('GET /operator/map', { query: { regionId } }, { hints: [], cached: false });
  const count = live.data ? live.data.requests.length + live.data.mechanics.length : 0;
  usePolling(live, REDRAW_MS * Math.max(1, Math.ceil(count / MARKERS_A_REDRAW)));
  const moves = useMoves();
  const { areas, hasMore } = useOutlines(regionId);

  const markers = useMemo((): MapMarker[] => {
    const { requests = [], mechanics = [] } = live.data ?? {};
    return [
      ...requests.map(({ id, ref, status, category, lat, lng }): MapMarker => ({
        id,
        kind: 'customer',
        point: { lat, lng },
        label: `#${ref} · ${say(categoryNames[category])} · ${say(statusNames[status])}`,
        onPress: () => navigate('dispatch', { requestId: id }),
      })),
      ...mechanics.map(({ mechanicId, name, ...fetched }): MapMarker => {
        const moved = moves[mechanicId];
        const point = moved && moved.at > fetched.at ? moved : fetched;
        return {
          id: mechanicId,
          kind: 'mechanic',
          point,
          label: name,
          faded: isStale(Date.parse(point.at), now),
          onPress: () => navigate('mechanic-form', { mechanicId }),
        };
      }),
    ];
  }, [live.data, moves, now, say]);

  return (
    <Stack grow>
      {!live.error?.isNetwork && <FailureBanner failure={live.error} onRetry={live.refresh} />}
      {live.data?.partial ? (
        <Banner tone="amber" message={say(texts.markersLeftOut)} />
      ) : (
        hasMore && <Banner message={say(texts.outlinesLeftOut, { count: MOST_OUTLINES })} />
      )}
      <MapView
        accessibilityLabel={say(texts.liveMap)}
        frame={markers.length > 0 ? markers.map(({ point }) => point) : frameOf(areas)}
        frameKey={`${regionId} ${areas.length} ${markers.length > 0}`}
        areas={areas}
        markers={markers}
        style={styles.map}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
