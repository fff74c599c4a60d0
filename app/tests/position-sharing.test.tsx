import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { useClockOffset } from '@/lib/clock';
import type { Reading } from '@/lib/mechanic/fix-watcher';
import { followOwnPosition } from '@/lib/mechanic/own-position';
import { sharePosition } from '@/lib/mechanic/share-position';
import { stopAll } from '@/lib/signal';

const START = Date.parse('2027-01-05T04:30:00Z');
const PHONE_AHEAD_MS = 3_600_000;

const mockPhone = {
  connected: true,
  watches: 0,
  sent: [] as { lat: number; at: string; second: number }[],
  report: (_: Reading) => {},
};
const mockSecond = () => (Date.now() - START - PHONE_AHEAD_MS) / 1000;

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('@/lib/wake', () => ({ onWake: () => () => {} }));
jest.mock('@/lib/mechanic/watch-fixes', () => ({
  watchFixes(report: (reading: Reading) => void) {
    mockPhone.watches++;
    mockPhone.report = report;
    return () => {};
  },
}));
jest.mock('@/lib/socket', () => ({
  onSocket: () => () => {},
  sendOnSocket: (message: { lat: number; at: string }) =>
    mockPhone.connected && mockPhone.sent.push({ ...message, second: mockSecond() }) > 0,
}));

const read = (latitude: number, { accuracy = 8, agoMs = 0 } = {}) =>
  mockPhone.report({ coords: { latitude, longitude: 73.85, accuracy }, timestamp: Date.now() - agoMs });

function ride(seconds: number, degreesASecond: number) {
  for (let second = 0; second < seconds; second++) {
    read(18.5 + mockSecond() * degreesASecond);
    jest.advanceTimersByTime(1000);
  }
}

let stop: () => void;
beforeEach(async () => {
  jest.useFakeTimers({ now: START + PHONE_AHEAD_MS });
  Object.assign(mockPhone, { connected: true, watches: 0, sent: [] });
  useClockOffset.setState({ offsetMs: -PHONE_AHEAD_MS });
  stop = stopAll(followOwnPosition(), sharePosition());
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a position is sent every 3 s when moving', () => {
  ride(10, 0.0001);
  expect(mockPhone.sent.map(({ second }) => second)).toEqual([1, 4, 7, 10]);
});

test('a position is sent every 15 s when still', () => {
  ride(35, 0);
  expect(mockPhone.sent.map(({ second }) => second)).toEqual([1, 16, 31]);
});

test('after an outage only the newest fix is sent, dated when it was taken on the server’s clock', () => {
  mockPhone.connected = false;
  ride(60, 0.0001);
  jest.advanceTimersByTime(8 * 60_000);
  mockPhone.connected = true;
  jest.advanceTimersByTime(60_000);
  expect(mockPhone.sent).toMatchObject([{ lat: 18.5 + 59 * 0.0001, at: '2027-01-05T04:30:59.000Z' }]);
});

test('an older fix, a cell tower’s and 0,0 do not replace a good one, and one from the future blocks nothing', () => {
  read(18.4, { agoMs: -1e11 });
  read(18.5);
  read(18.6, { agoMs: 10_000 });
  read(18.7, { accuracy: 1400 });
  mockPhone.report({ coords: { latitude: 0, longitude: 0, accuracy: 1 }, timestamp: Date.now() });
  jest.advanceTimersByTime(5000);
  expect(mockPhone.sent.map(({ lat }) => lat)).toEqual([18.5]);
});

test('a watch that goes quiet is started again', () => {
  ride(30, 0);
  expect(mockPhone.watches).toBe(1);
  jest.advanceTimersByTime(12_000);
  expect(mockPhone.watches).toBe(2);
});
