import AsyncStorage from '@react-native-async-storage/async-storage';
import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { AccessibilityInfo, AppState, Linking, RefreshControl, Share, Vibration } from 'react-native';
import { api, type ApiError } from '@/lib/api';
import { navigate } from '@/lib/navigation';
import { writeEntry } from '@/lib/resources/store';
import { serverAddress } from '@/lib/server-address';
import { signOut } from '@/lib/session';
import { updateSignIn, useSession } from '@/lib/session-store';
import { onSocket, useSocketReady } from '@/lib/socket';
import { fill, openApp, reopenApp, tap } from './support/app';
import { people, withServer, type Person } from './support/server';

withServer();

let operator: Person;
let mechanic: Person;

beforeAll(async () => {
  operator = await people().operator();
  mechanic = await people().mechanic();
});

afterEach(() => {
  axios.interceptors.request.clear();
  axios.interceptors.response.clear();
  jest.clearAllMocks();
});

const newCustomer = () => people().customer();
const connected = () => waitFor(() => expect(useSocketReady.getState()).toBe(true));
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe('the lists', () => {
  test('pulling History down fetches it again, and the spinner then stops', async () => {
    await openApp(await newCustomer());
    await connected();
    await tap(/History/, 'tab');
    await screen.findByText(/^No .* yet/);
    const asked: string[] = [];
    axios.interceptors.request.use((call) => (asked.push(call.url!), call));
    const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
    fireEvent(control(), 'refresh');
    expect(control().props.refreshing).toBe(true);
    await waitFor(() => expect(control().props.refreshing).toBe(false));
    expect(asked).toContainEqual(expect.stringMatching(/\/requests$/));
  });

  test('History and the inbox follow a job live, with a buzz and an announcement for each step', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const customer = await newCustomer();
    const request = await customer.ask();
    await openApp(customer);
    await tap(/History/, 'tab');
    await screen.findByRole('button', { name: /Requested/ });
    await connected();

    await people().assign(request, mechanic);
    await screen.findByRole('button', { name: /Assigned/ });
    await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Test Mechanic'),
    );
    await waitFor(async () => expect(await stored()).toContain(mechanic.profile.phone));

    for (const status of ['en_route', 'arrived', 'completed'] as const) {
      await mechanic.call('POST /requests/:id/status', { params: request, body: { status } });
    }
    await waitFor(async () => expect(await stored()).not.toContain(mechanic.profile.phone));
    await tap(/Rate this job/);
    await tap('4 out of 5 stars', 'radio');
    await tap('Send rating');
    await screen.findByText('Thank you for your rating');
    await tap('Share summary');
    expect(share.mock.calls[0]?.[0].message).toMatch(/MH12AB1234.*Mechanic: Test Mechanic.*Outcome: Fixed/s);

    act(() => navigate('inbox'));
    await waitFor(() => expect(screen.getAllByText('New')).toHaveLength(4));
    await tap('Mark all read');
    await waitFor(() => expect(screen.queryByText('New')).toBeNull());

    await openApp(mechanic);
    act(() => navigate('finished-jobs'));
    await screen.findByLabelText('4 out of 5 stars');
    expect(await stored()).not.toContain(customer.profile.phone);
  });

  test('a call is asked for, claimed, dialled and recorded', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const customer = await newCustomer();
    await openApp(customer);
    await tap(/^Request Call/);
    await fill('Topic', 'Brake noise');
    await tap('Request Call');
    await screen.findByRole('button', { name: /Pending/ });

    await openApp(operator);
    await tap(/Calls/, 'tab');
    // A row takes no tap until it has held its place for a moment.
    await waitFor(() =>
      expect(screen.UNSAFE_getAllByProps({ role: 'article' }).at(-1)).toHaveStyle({ pointerEvents: 'auto' }),
    );
    await tap('Call Test Customer');
    await waitFor(() => expect(openUrl).toHaveBeenCalledWith(`tel:${customer.profile.phone}`));
    await tap('Record result');
    await tap('Save');
    await screen.findByText('Nobody is waiting for a call');
    expect((await customer.call('GET /calls')).items).toMatchObject([{ status: 'called' }]);
  });
});

describe('the cache', () => {
  async function cacheHistory() {
    const customer = await newCustomer();
    await customer.ask();
    await openApp(customer);
    await tap(/History/, 'tab');
    await waitFor(async () => expect(await stored()).toMatch(/GET \/requests \[\].*Shivajinagar/));
  }

  test('shows History after a cold start with no network, and is wiped on sign-out', async () => {
    await cacheHistory();
    const address = process.env.EXPO_PUBLIC_API_URL;
    // A path that the server does not serve keeps the socket down too.
    process.env.EXPO_PUBLIC_API_URL = `${address}/unreachable`;
    axios.interceptors.request.use(() => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK')));
    try {
      await reopenApp();
      await tap(/History/, 'tab');
      await screen.findByText('You are offline');
      await screen.findByText(/^Last updated 10:0\d AM$/);
      expect(screen.getByRole('button', { name: /Shivajinagar/ })).toBeTruthy();

      await act(signOut);
      await waitFor(async () => expect(await stored()).not.toContain('account:'));
    } finally {
      process.env.EXPO_PUBLIC_API_URL = address;
    }
  });

  test('stays within its bounds, keeping the newest', async () => {
    await cacheHistory();
    act(() => {
      for (let count = 1; count <= 100; count++) {
        const data = { id: `call-${count}-`, note: 'x'.repeat(30_000) };
        writeEntry(data.id, { route: 'GET /calls/:id', cached: true, data });
      }
    });
    await waitFor(async () => expect((await stored()).includes('call-100-')).toBe(true));
    expect((await stored()).length).toBeLessThan(410_000);
    expect(await stored()).toContain('Shivajinagar');
  });

  test('is dropped when damaged', async () => {
    await cacheHistory();
    screen.unmount();
    const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith(':cache'))!;
    await AsyncStorage.setItem(key, (await AsyncStorage.getItem(key))!.replaceAll('"vehicle"', '"vehicel"'));
    await reopenApp();
    await tap(/History/, 'tab');
    await screen.findByRole('button', { name: /MH12AB1234/ });
  });
});

describe('the sign-in', () => {
  /** Leaves the app holding a token that the server refuses, and counts renewals from then on. */
  async function spoilToken(refreshToken?: string) {
    const { credentials } = useSession.getState();
    screen.unmount();
    await updateSignIn({
      credentials: { ...credentials!, accessToken: 'spoilt', ...(refreshToken && { refreshToken }) },
    });
    const renewals = jest.fn();
    axios.interceptors.request.use((request) => (request.url === '/auth/refresh' && renewals(), request));
    return renewals;
  }

  test('five calls get 401 at once: one refresh, and all succeed', async () => {
    await openApp(await newCustomer());
    const renewals = await spoilToken();
    const profiles = await Promise.all(Array.from({ length: 5 }, () => api('GET /me')));
    expect(profiles.map(({ name }) => name)).toEqual(Array(5).fill('Test Customer'));
    expect(renewals).toHaveBeenCalledTimes(1);
  });

  test('the refresh reply is lost: still signed in, and the next call succeeds', async () => {
    await openApp(await newCustomer());
    await spoilToken();
    axios.interceptors.response.use((reply) =>
      reply.config.url === '/auth/refresh'
        ? Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'))
        : reply,
    );
    expect(await api('GET /me').catch((error: ApiError) => error.code)).toBe('offline');
    expect(useSession.getState().status).toBe('signed_in');
    axios.interceptors.response.clear();
    expect(await api('GET /me')).toMatchObject({ role: 'customer' });
  });

  test('ends when the server rejects the refresh token', async () => {
    await openApp(await newCustomer());
    await spoilToken('unknown');
    await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
    expect(useSession.getState()).toMatchObject({ status: 'signed_out', endedByServer: true });
  });

  test('ends when the renewed token is refused too', async () => {
    await openApp(await newCustomer());
    await connected();
    const spoiling = axios.interceptors.request.use((request) => {
      if (request.url === '/me') request.headers.Authorization = 'Bearer spoilt';
      return request;
    });
    await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
    axios.interceptors.request.eject(spoiling);
    await waitFor(() => expect(useSession.getState().status).toBe('signed_out'));
  });

  test('is renewed before it expires, on the open socket', async () => {
    const customer = await newCustomer();
    await openApp(customer);
    await connected();
    await act(() => updateSignIn({ credentials: { ...useSession.getState().credentials!, renewAt: 1 } }));
    await waitFor(() =>
      expect(useSession.getState().credentials?.refreshToken).not.toBe(customer.refreshToken),
    );
    expect(useSocketReady.getState()).toBe(true);
  });
});

test('on return to the foreground the app reconnects and fetches what it missed', async () => {
  const customer = await newCustomer();
  await openApp(customer);
  await connected();
  const fetched = jest.fn();
  axios.interceptors.request.use((request) => (fetched(request.url), request));
  const ready = new Promise((resolve) => onSocket('ready', resolve));
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
  await ready;
  await waitFor(() => expect(fetched).toHaveBeenCalledWith('/requests'));
});

test('a release build refuses a server without TLS', () => {
  const release = jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  const address = serverAddress();
  release.restore();
  expect([address, serverAddress()]).toEqual([null, process.env.EXPO_PUBLIC_API_URL]);
});
