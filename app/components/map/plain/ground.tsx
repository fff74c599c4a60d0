import { toPixel } from '@shared/map/projection';
import { nearestTileZoom, TILE_PX, tilesInView, tileUrl, type Tile } from '@shared/map/tiles';
import { Image, type ImageProps } from 'expo-image';
import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { backoffMs } from '@/lib/backoff';
import { serverAddress } from '@/lib/server-address';
import type { MapProps } from '../map-types';
import type { MapViewState } from '../use-map-view';
import { areasPicture, routePicture } from './overlay-svg';

/** How far the last zoom's tiles may be stretched, to stand in until the present ones load. */
const STAND_IN_ZOOMS = 2;
const REMEMBERED_TILES = 48;

type Drawn = Pick<MapProps, 'areas' | 'route'>;

const keyOf = ({ zoom, x, y }: Tile): string => `${zoom}/${x}/${y}`;

function Picture({ uri, ...props }: { uri: string } & ImageProps): ReactNode {
  return (
    uri !== '' && <Image source={uri} style={styles.tile} accessibilityLabel="" loading="eager" {...props} />
  );
}

/** A tile that failed is asked for again, ever less often. */
function ServerTile({ uri, onLoad }: { uri: string; onLoad: () => void }): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) return;
    const timer = setTimeout(() => {
      setFailed(false);
      setAttempt(attempt + 1);
    }, backoffMs(attempt));
    return () => clearTimeout(timer);
  }, [failed, attempt]);
  return <Picture key={attempt} uri={uri} onLoad={onLoad} onError={() => setFailed(true)} />;
}

const Overlay = memo(function Overlay({ areas, route, zoom, x, y }: Tile & Drawn): ReactNode {
  const theme = useTheme();
  const areasUri = useMemo(
    () => areasPicture(areas ?? [], { zoom, x, y }, theme),
    [areas, zoom, x, y, theme],
  );
  return (
    <>
      <Picture uri={areasUri} cachePolicy="none" />
      <Picture uri={routePicture(route ?? [], { zoom, x, y }, theme)} cachePolicy="none" />
    </>
  );
});

/** Scaled rather than resized, since Android decodes a picture again when its size changes. */
function Placed({
  tile,
  view,
  children,
}: {
  tile: Tile;
  view: MapViewState;
  children: ReactNode;
}): ReactNode {
  const { camera, size } = view;
  const scale = 2 ** (camera.zoom - tile.zoom);
  const middle = toPixel(camera.centre, camera.zoom);
  const transform = [
    { translateX: tile.x * TILE_PX * scale - Math.round(middle.x - size.width / 2) },
    { translateY: tile.y * TILE_PX * scale - Math.round(middle.y - size.height / 2) },
    { scale },
  ];
  return <View style={[styles.tile, { transform }]}>{children}</View>;
}

/** The server's tiles, and over them the areas and the route, which need no server. */
export function Ground({
  view,
  version,
  ...drawn
}: Drawn & { view: MapViewState; version?: string }): ReactNode {
  const { dark } = useTheme();
  const tiles = tilesInView(view.camera, view.size, nearestTileZoom(view.camera.zoom));

  // The newest tiles to have loaded. Those of another zoom stay beneath until the view is whole again.
  const [loaded, setLoaded] = useState<Tile[]>([]);
  const missing = tiles.some((tile) => !loaded.some((other) => keyOf(other) === keyOf(tile)));
  const lastZoom = loaded.find(({ zoom }) => zoom !== tiles[0]?.zoom)?.zoom ?? Infinity;
  const standIns =
    missing && Math.abs(lastZoom - view.camera.zoom) <= STAND_IN_ZOOMS
      ? loaded.filter(({ zoom }) => zoom === lastZoom)
      : [];
  const noteLoaded = (tile: Tile): void =>
    setLoaded((before) =>
      [tile, ...before.filter((other) => keyOf(other) !== keyOf(tile))].slice(0, REMEMBERED_TILES),
    );

  return (
    <View aria-hidden style={styles.ground}>
      {version !== undefined &&
        [...standIns, ...tiles].map((tile) => (
          <Placed key={keyOf(tile)} tile={tile} view={view}>
            <ServerTile
              uri={`${serverAddress()}${tileUrl(tile, dark ? 'dark' : 'light', version)}`}
              onLoad={() => noteLoaded(tile)}
            />
          </Placed>
        ))}
      {tiles.map((tile) => (
        <Placed key={keyOf(tile)} tile={tile} view={view}>
          <Overlay {...tile} {...drawn} />
        </Placed>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: { position: 'absolute', width: TILE_PX, height: TILE_PX, transformOrigin: 'top left' },
});
