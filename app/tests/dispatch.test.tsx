import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import type { Point } from '@shared/rules/geo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as KeepAwake from 'expo-keep-awake';
import { Dimensions, Linking, Platform, Share } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import * as boardCard from '@/components/console/board-card';
import { boardTexts } from '@/components/console/board.texts';
import * as timeline from '@/components/timeline';
import * as screenFrame from '@/components/ui/screen';
import { serverNow } from '@/lib/clock';
import { navigate } from '@/lib/navigation';
import { detailSource, refresh } from '@/lib/resources/fetching';
import { useEntries } from '@/lib/resources/store';
import { openApp, reopenApp, tap } from './support/app';
import { people, PUNE, withServer } from './support/server';

const mockGps = { at: { lat: 0, lng: 0 }, watchers: new Set<(reading: unknown) => void>() };
const mockReading = () => ({
  coords: { latitude: mockGps.at.lat, longitude: mockGps.at.lng, accuracy: 8 },
  timestamp: Date.now(),
});

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getCurrentPositionAsync: async () => mockReading(),
  async watchPositionAsync(_: unknown, watcher: (reading: unknown) => void) {
    mockGps.watchers.add(watcher);
    watcher(mockReading());
    return { remove: () => mockGps.watchers.delete(watcher) };
  },
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
// Timed refreshes would draw screens at moments of their own.
jest.mock('@/hooks/use-polling', () => ({ usePolling: () => undefined }));
jest.mock('@/hooks/use-reduced-motion', () => ({ useReducedMotion: () => true }));

withServer();
beforeAll(() => void (process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = 'a key'));
afterEach(() => void jest.restoreAllMocks());

const north = (degrees: number) => ({ lat: PUNE.lat + degrees, lng: PUNE.lng });
const latLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });
const marker = (label: string) =>
  screen.UNSAFE_queryAllByType(Marker).find(({ props }) => props.accessibilityLabel === label);

async function layOutMap() {
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 328, height: 240 } },
  });
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'mapReady');
}

/** Watches a screen and one of its parts. The result checks that `change` draws neither of them again. */
function watchRenders(title: string, part: { mock: { calls: unknown[] } }) {
  const frames = jest.spyOn(screenFrame, 'Screen').mock;
  const counts = () => [
    frames.calls.filter(([props]) => props.title === title).length,
    part.mock.calls.length,
  ];
  return async (change: () => Promise<void>) => {
    await waitFor(() =>
      expect(Object.values(useEntries.getState()).some(({ activity }) => activity)).toBe(false),
    );
    const before = counts();
    expect(before).not.toContain(0);
    await change();
    expect(counts()).toEqual(before);
  };
}

test('a customer drags the pin, submits, follows the mechanic’s marker, rings them and rates the job', async () => {
  const staff = people();
  const [customer, mechanic] = await Promise.all([staff.customer(), staff.mechanic()]);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const expectNoRenders = watchRenders('Tracking', jest.spyOn(timeline, 'Timeline'));
  mockGps.at = PUNE;
  await openApp(customer);
  await tap(/Get Help/);
  await tap('Continue');
  await tap(/Battery/, 'radio');
  await tap('Continue');
  await screen.findByText('Covered: Pune');
  await layOutMap();
  const pin = marker('Where the vehicle is')!;
  expect(pin.props).toMatchObject({ coordinate: latLng(PUNE), draggable: true });
  const breakdown = north(-0.001);
  fireEvent(pin, 'dragEnd', { nativeEvent: { coordinate: latLng(breakdown) } });
  await tap('Submit request');
  await screen.findByText('Finding a mechanic');
  const [request] = (await customer.call('GET /requests', { query: {} })).items;
  expect(request).toMatchObject({ ...breakdown, description: 'The battery seems dead' });

  await staff.assign(request, mechanic);
  const advance = (status: 'en_route' | 'arrived' | 'completed') =>
    mechanic.call('POST /requests/:id/status', { params: request, body: { status } });
  await advance('en_route');
  await screen.findByText('Waiting for the mechanic’s position');
  await tap('Call Test Mechanic');
  expect(openUrl).toHaveBeenLastCalledWith(`tel:${mechanic.phone}`);
  await layOutMap();
  expect(marker('Your vehicle')?.props).toMatchObject({ coordinate: latLng(breakdown), draggable: false });

  const socket = await mechanic.socket();
  async function report(point: Point, eta: string) {
    socket.send({ type: 'position', ...point, accuracyM: 8, at: new Date(serverNow()).toISOString() });
    await screen.findByText(eta);
    await waitFor(() => expect(marker('Test Mechanic')?.props.coordinate).toEqual(latLng(point)));
  }
  await report(north(0.02), 'ETA 6 min');
  // Whatever the change of status set off has been fetched by the time this has.
  await act(() => refresh(detailSource(request.id)));
  await expectNoRenders(() => report(north(0.005), 'ETA 2 min'));
  socket.close();

  await advance('arrived');
  await screen.findByText('The mechanic has arrived');
  expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  await advance('completed');
  await tap('5 out of 5 stars', 'radio');
  await tap('Send rating');
  await screen.findByText('Thank you for your rating');
  expect(screen.queryByRole('button', { name: 'Call Test Mechanic' })).toBeNull();
});

test('signed out, emergency help opens only the dialler and the share sheet', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  mockGps.at = PUNE;
  await openApp();
  await tap('Emergency help');
  for (const name of [/Call 112/, /Call 1033/, /Call support/, /Share my coordinates/]) await tap(name);
  expect(openUrl.mock.calls.flat()).toEqual(['tel:112', 'tel:1033', 'tel:+919000000000']);
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('18.53080, 73.84750') }),
  );
});

test('a mechanic shares their position only on the way, and taps made offline survive a restart', async () => {
  const { customer, mechanic, request } = await people().job();
  const heard = await customer.socket();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockGps.at = north(0.02);
  await openApp(mechanic);
  await screen.findByText('2.2 km away');
  expect(KeepAwake.useKeepAwake).not.toHaveBeenCalled();
  act(() => navigate('job', { requestId: request.id }));
  await tap('Mark en route');
  expect(await heard.next('mechanic.position')).toMatchObject({ ...north(0.02), etaMin: 6 });
  expect(KeepAwake.useKeepAwake).toHaveBeenCalled();
  await layOutMap();
  expect([marker('You'), marker('Breakdown')].map((shown) => shown?.props.coordinate)).toEqual(
    [north(0.02), PUNE].map(latLng),
  );
  await tap(/Open in a maps app/);
  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=18.53080,73.84750'
      : 'geo:18.53080,73.84750?q=18.53080,73.84750',
  );

  const noSignal = jest
    .spyOn(axios, 'request')
    .mockRejectedValue(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  await tap('Mark arrived');
  await tap('Mark working');
  await screen.findByText('Waiting to send: Arrived, Working');
  await reopenApp();
  await screen.findByText('Waiting to send: Arrived, Working');
  noSignal.mockRestore();
  await heard.next('request.status', ({ status }) => status === 'in_progress');

  await tap('Mark completed');
  await tap(/Not fixed/, 'radio');
  await tap('Close job');
  await screen.findByText('No jobs right now');
  const { events, outcome } = await customer.call('GET /requests/:id', { params: request });
  expect([outcome, ...events.slice(2).map(({ status }) => status)]).toEqual([
    'not_fixed',
    'en_route',
    'arrived',
    'in_progress',
    'completed',
  ]);
  await waitFor(() => expect(mockGps.watchers.size).toBe(0));
  heard.close();
});

test('on the operator’s live map a position moves the marker, and draws neither the screen nor its list', async () => {
  const { customer, mechanic, request } = await people().job('en_route');
  const [heard, socket] = await Promise.all([customer.socket(), mechanic.socket()]);
  const report = (point: Point) =>
    socket.send({ type: 'position', ...point, accuracyM: 8, at: new Date(serverNow()).toISOString() });
  const moved = (point: Point) =>
    waitFor(() => expect(marker('Test Mechanic')?.props.coordinate).toEqual(latLng(point)));
  const expectNoRenders = watchRenders(boardTexts.activeTitle.en, jest.spyOn(boardCard, 'BoardCard'));
  report(north(0.004));
  await heard.next('mechanic.position');
  heard.close();
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 1200 } });
  await openApp(await people().operator());
  await tap(/Active/, 'tab');
  await screen.findByText(`#${request.ref}`);
  await layOutMap();
  report(north(0.003));
  await moved(north(0.003));
  await expectNoRenders(() => (report(north(0.002)), moved(north(0.002))));
  socket.close();
});
