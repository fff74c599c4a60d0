import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { useSession } from '@/lib/session';
import { fill, openApp, reopenApp, tap } from './support/app';
import { signIn, withServer } from './support/server';

withServer();

test('a new user signs in, stays signed in, and signs out', async () => {
  await openApp();
  await fill('Mobile number', '081234 56789');
  await tap('Send code');
  await fill('6-digit code', '000000');
  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  await fill('6-digit code', '123456');
  await fill('Your name', 'Sample Rider');
  await tap('Continue');
  expect(await screen.findByText('Hello, Sample')).toBeOnTheScreen();

  const refreshToken = useSession.getState().credentials?.refreshToken ?? 'none';
  await waitFor(async () => expect(await getItemAsync('sign-in')).toContain(refreshToken));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    refreshToken,
  );

  await reopenApp();
  await tap('Account', 'tab');
  await tap('Settings');
  await tap('Sign out');
  await tap('Yes, sign out');
  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  await waitFor(async () => expect(await getItemAsync('sign-in')).toBeNull());
});

test('the language is remembered', async () => {
  await openApp();
  await tap('मराठी', 'radio');
  await reopenApp();
  expect(await screen.findByRole('button', { name: 'कोड पाठवा' })).toBeOnTheScreen();
});

test('a vehicle is added, edited and deleted', async () => {
  const customer = await signIn('+918123400001');
  const saved = async () => (await customer.call('GET /vehicles')).items;
  await openApp(customer);
  await tap('Vehicles');
  await tap('Add vehicle');
  await tap('Car', 'radio');
  await fill('Registration number', 'mh-12-ab-1234');
  await fill('Make', 'Tata');
  await fill('Model', 'Nexon');
  await fill('Year', '21');
  await tap('Save vehicle');
  expect(await screen.findByText(/four digits/)).toBeOnTheScreen();
  await fill('Year', '2021');
  await tap('Save vehicle');

  await tap(/Tata Nexon/);
  await fill('Model', 'Punch');
  await tap('Save vehicle');
  await tap(/Tata Punch/);
  expect(await saved()).toMatchObject([{ type: 'car', model: 'Punch', year: 2021, regNo: 'MH12AB1234' }]);

  await tap('Delete vehicle');
  await tap('Delete');
  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
  expect(await saved()).toEqual([]);
});

test('the swipe back closes a screen, but asks before losing typed text', async () => {
  const swipeBack = (event: string) =>
    fireEvent(screen.getByLabelText('Make'), event, { nativeEvent: { dismissCount: 1 } });
  await openApp(await signIn('+918123400002'));
  await tap(/No vehicles yet/);
  await screen.findByLabelText('Make');
  swipeBack('dismissed');

  await tap(/No vehicles yet/);
  await fill('Make', 'Bajaj');
  swipeBack('nativeDismissCancelled');
  await tap('Keep editing');
  expect(await screen.findByDisplayValue('Bajaj')).toBeOnTheScreen();
});
