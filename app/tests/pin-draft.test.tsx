import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { getCurrentPositionAsync, type LocationObject } from 'expo-location';
import type { Point } from '@shared/rules/geo';
import { createPinStore } from '@/components/pin-picker/pin-store';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getCurrentPositionAsync: jest.fn(),
}));

// The order of replies is what is tested, so they come on a fake clock: the further north, the slower.
jest.mock('@/lib/api', () => ({
  api: (_: string, { query }: { query: Point }) =>
    new Promise((resolve) =>
      setTimeout(resolve, query.lat * 100, { address: `At ${query.lat}`, regionId: 'pune' }),
    ),
}));

const [a, b, device] = [30, 10, 20].map((lat) => ({ lat, lng: 74 })) as [Point, Point, Point];
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

function startWithFix(afterMs: number, { lat, lng }: Point, accuracy = 8) {
  const fix = { coords: { latitude: lat, longitude: lng, accuracy } } as LocationObject;
  jest
    .mocked(getCurrentPositionAsync)
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, afterMs, fix)));
  const pin = createPinStore('device').getState;
  pin().locate();
  return pin;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('dragged to A, then B: A’s address and a GPS fix come late, and B is sent with B’s address', async () => {
  const pin = startWithFix(900, device);
  pin().moveTo(a);
  await pass(500);
  pin().moveTo(b);
  const sending = pin().confirm();
  await pass(5000);
  expect(await sending).toEqual({ ...b, address: 'At 10' });
  expect(pin()).toMatchObject({ point: b, address: 'At 10' });
});

test('after 10 s without a fix the pin is set by hand, but a later fix still helps one who has not', async () => {
  const pin = startWithFix(30_000, device);
  await pass(9999);
  expect(pin().device).toBe('locating');
  await pass(1);
  expect(pin()).toMatchObject({ device: 'unavailable', point: null });
  expect(await pin().confirm()).toBeNull();
  await pass(25_000);
  expect(pin()).toMatchObject({ point: device, verdict: 'covered' });
});

test('0,0 from the GPS or the map is no place, and the pin stays', async () => {
  const pin = startWithFix(100, { lat: 0, lng: 0 });
  await pass(100);
  expect(pin()).toMatchObject({ device: 'unavailable', verdict: 'unset' });
  pin().moveTo(b);
  pin().moveTo({ lat: 0, lng: 0 });
  await pass(2000);
  expect(pin()).toMatchObject({ point: b, verdict: 'covered' });
});

test('a rough fix that comes after the tap on Submit is shown before it is sent', async () => {
  const pin = startWithFix(1000, device, 1400);
  const sending = pin().confirm();
  await pass(4000);
  expect(await sending).toBeNull();
  expect(pin().roughM).toBe(1400);
  expect(await pin().confirm()).toEqual({ ...device, address: 'At 20' });
});
