import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { NavigationContext } from '@react-navigation/native';
import { distanceM, type Point } from '@shared/rules/geo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import NativeMap, { Marker, Polygon, Polyline } from 'react-native-maps';
import type { MapMarker, MapProps } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const here = { lat: 18.52, lng: 73.85 };
const near = { lat: 18.523, lng: 73.853 };
const latLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });
const square = (half: number) =>
  [-half, half, half, -half].map((east, corner) => [here.lng + east, here.lat + (corner < 2 ? -half : half)]);
const areas: MapProps['areas'] = [
  { id: 'pune', kind: 'covered', polygons: [[square(0.004), square(0.001)]] },
];
const mechanic = (point: Point): MapMarker => ({ id: 'm', kind: 'mechanic', label: 'Mechanic', point });
const map = (props: Partial<MapProps>) => <MapView accessibilityLabel="Map" frame={[here]} {...props} />;

const layOut = () =>
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });

function show(props: Partial<MapProps>): void {
  render(map(props));
  layOut();
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;
  jest.restoreAllMocks();
});

test('without a key, iOS shows its own map and Android the plain one', () => {
  show({});
  expect(screen.UNSAFE_queryAllByType(NativeMap)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

describe('the phone’s own map', () => {
  const showOwn = (props: Partial<MapProps>) => {
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'a key';
    show(props);
    fireEvent(screen.UNSAFE_getByType(NativeMap), 'mapReady');
  };
  const lastRegion = () => screen.UNSAFE_getByType(NativeMap).instance.animateToRegion.mock.lastCall[0];

  test('is given the areas with their holes, the route, the markers and a region that holds them', () => {
    showOwn({ frame: [here, near], areas, route: [near, here], markers: [mechanic(near)] });
    const [area, hole] = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props);
    expect(hole.coordinates).toEqual(area.holes[0]);
    expect(area).toMatchObject({
      coordinates: square(0.004).map(([lng, lat]) => ({ latitude: lat, longitude: lng })),
      holes: [expect.any(Array)],
      fillColor: expect.stringMatching(/^#[0-9a-f]{8}$/i),
    });
    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([near, here].map(latLng));
    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: latLng(near),
      draggable: false,
    });
    expect(lastRegion().latitude).toBeCloseTo(18.5215, 4);
    expect(lastRegion().latitudeDelta).toBeGreaterThan(0.003);
  });

  test('moves the pin by a drag or a tap, but not to 0,0 nor for a tap on a marker', () => {
    const onMove = jest.fn();
    showOwn({ pin: { point: here, label: 'Pin', onMove } });
    const [pin, surface] = [screen.UNSAFE_getByType(Marker), screen.UNSAFE_getByType(NativeMap)];
    expect(pin.props.draggable).toBe(true);
    fireEvent(pin, 'dragEnd', { nativeEvent: { coordinate: latLng(near) } });
    fireEvent(pin, 'dragEnd', { nativeEvent: { coordinate: { latitude: 0, longitude: 0 } } });
    fireEvent.press(surface, { nativeEvent: { coordinate: latLng(here) } });
    fireEvent.press(surface, { nativeEvent: { coordinate: latLng(near), action: 'marker-press' } });
    fireEvent(surface, 'poiClick', { nativeEvent: { coordinate: latLng(near), name: 'Petrol pump' } });
    expect(onMove.mock.calls).toEqual([[near], [here], [near]]);
  });

  test('stays where the user put it, zooms from there, and reframes on a new key', () => {
    showOwn({});
    const { instance } = screen.UNSAFE_getByType(NativeMap);
    const panned = { latitude: 19, longitude: 73, latitudeDelta: 0.095, longitudeDelta: 0.1 };
    instance.animateToRegion.mockClear();
    fireEvent(screen.UNSAFE_getByType(NativeMap), 'regionChangeComplete', panned);
    screen.rerender(map({ frame: [near] }));
    expect(instance.animateToRegion).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    expect(lastRegion()).toMatchObject({
      latitude: expect.closeTo(19),
      longitudeDelta: expect.closeTo(0.05),
    });
    screen.rerender(map({ frame: [near], frameKey: 'next' }));
    expect(lastRegion().latitude).toBeCloseTo(near.lat, 5);
  });

  test('glides a mechanic to a new fix, but not under reduced motion', async () => {
    const shownLat = (): number => screen.UNSAFE_getByType(Marker).props.coordinate.latitude;
    showOwn({ markers: [mechanic(here)] });
    screen.rerender(map({ markers: [mechanic(near)] }));
    expect(shownLat()).toBe(here.lat);
    await waitFor(() => expect(shownLat()).toBe(near.lat));

    act(() => useReducedMotion.setState(true, true));
    screen.rerender(map({ markers: [mechanic(here)] }));
    expect(shownLat()).toBe(here.lat);
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    expect(screen.UNSAFE_getByType(NativeMap).instance.animateToRegion.mock.lastCall[1]).toBe(0);
  });

  test('is not made before it has a size, nor kept on Android while its screen is covered', () => {
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'a key';
    const onScreen = (focused: boolean) => (
      <NavigationContext value={{ isFocused: () => focused, addListener: () => () => {} } as any}>
        {map({})}
      </NavigationContext>
    );
    const maps = () => screen.UNSAFE_queryAllByType(NativeMap).length;
    render(onScreen(true));
    expect(maps()).toBe(0);
    layOut();
    expect(maps()).toBe(1);
    screen.rerender(onScreen(false));
    expect(maps()).toBe(Platform.OS === 'ios' ? 1 : 0);
  });

  test('on Android gains features only at its end, and keeps those before the change', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const features = () =>
      screen.UNSAFE_root.findAll(({ type }) => [Polygon, Polyline, Marker].includes(type as any)).map(
        ({ instance }) => instance,
      );
    const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ ...mechanic(here), id })) as MapMarker[];
    showOwn({ areas, markers: [first!, third!] });
    const changes: [Partial<MapProps>, number][] = [
      [{ areas, markers: [first!, second!, third!] }, 3],
      [{ areas, markers: [first!, { ...second!, id: 'd' }, third!] }, 3],
      [{ areas, route: [near, here], markers: [first!, third!] }, 2],
      [{ areas, route: [here, near], markers: [first!, { ...third!, point: near }] }, 5],
    ];
    for (const [props, keptCount] of changes) {
      const before = features();
      screen.rerender(map(props));
      const kept = features().map((feature) => before.includes(feature));
      expect(kept).toEqual(kept.map((_, index) => index < keptCount));
    }
  });

  test('makes a marker afresh when it fades, in a box that the phone keeps', () => {
    showOwn({ markers: [mechanic(here)] });
    const fresh = screen.UNSAFE_getByType(Marker).instance;
    screen.rerender(map({ markers: [{ ...mechanic(here), faded: true }] }));
    const faded = screen.UNSAFE_getByType(Marker);
    expect(faded.instance === fresh).toBe(false);
    expect(faded.findByType(View).props).toMatchObject({ collapsable: false, style: { width: 44 } });
  });

  test('mounts a few dozen views for 2,000 markers', () => {
    const markers = Array.from({ length: 2000 }, (_, index) => ({
      ...mechanic({ lat: 18.4 + (index % 50) / 250, lng: 73.7 + Math.floor(index / 50) / 200 }),
      id: String(index),
    }));
    showOwn({ markers, frame: markers.map(({ point }) => point) });
    const labels = screen
      .UNSAFE_getAllByType(Marker)
      .map(({ props }) => parseInt(props.accessibilityLabel) || 1);
    expect(labels.length).toBeLessThan(40);
    expect(labels.reduce((sum, count) => sum + count)).toBe(2000);
  });
});

describe('the plain map', () => {
  const showPlain = (props: Partial<MapProps>) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    show(props);
  };

  /** A drag of 50 points to the right. At this zoom a point is about 4.5 m. */
  const dragFrom = (x: number, y: number) =>
    act(() =>
      fireGestureHandler(getByGestureTestId('map-pan'), [
        { state: 2, x, y },
        { state: 4, x, y, translationX: 0, translationY: 0 },
        { state: 4, x: x + 50, y, translationX: 50, translationY: 0 },
        { state: 5, velocityX: 0, velocityY: 0 },
      ]),
    );
  const tapMiddle = () =>
    fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { locationX: 150, locationY: 150 } });

  test('a drag on the pin moves the pin, and a drag elsewhere the map', () => {
    const onMove = jest.fn<(point: Point) => void>();
    showPlain({ pin: { point: here, label: 'Pin', onMove } });
    dragFrom(150, 130);
    expect(onMove.mock.lastCall?.[0].lng).toBeGreaterThan(here.lng);
    expect(distanceM(here, onMove.mock.lastCall![0])).toBeCloseTo(226, -1);

    dragFrom(20, 250);
    expect(onMove).toHaveBeenCalledTimes(1);
    tapMiddle();
    expect(onMove.mock.lastCall?.[0].lng).toBeLessThan(here.lng);
    expect(distanceM(here, onMove.mock.lastCall![0])).toBeCloseTo(226, -1);
  });

  test('a pinch zooms, as the scale bar shows', () => {
    showPlain({});
    screen.getByLabelText('Scale: 200 m');
    const pinch = [1, 1, 4].map((scale) => ({ scale, focalX: 150, focalY: 150 }));
    act(() => fireGestureHandler(getByGestureTestId('map-pinch'), pinch));
    screen.getByLabelText('Scale: 50 m');
  });

  test('a screen reader can move the pin', () => {
    const onMove = jest.fn<(point: Point) => void>();
    showPlain({ pin: { point: here, label: 'Pin', onMove } });
    fireEvent(screen.getByRole('button', { name: 'Pin' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'north' },
    });
    expect(onMove.mock.lastCall?.[0].lat).toBeGreaterThan(here.lat);
  });

  test('areas and the route are drawn without any server', () => {
    showPlain({ areas, route: [here, near] });
    const pictures = screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => atob(props.source.replace('data:image/svg+xml;base64,', '')));
    expect(pictures.some((svg) => svg.includes('fill-rule="evenodd"'))).toBe(true);
    expect(pictures.some((svg) => svg.includes('stroke-width="5"'))).toBe(true);
  });
});
