import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { FieldScrollView } from '@/components/phone/field-scroll-view';
import { navigate } from '@/lib/navigation';
import { endSignIn } from '@/lib/session-store';
import { fill, openApp, reopenApp, tap } from './support/app';
import { people, withServer } from './support/server';

withServer();
afterEach(() => void jest.restoreAllMocks());

const onAndroid = Platform.OS === 'android' ? test : () => undefined;

function moveKeyboard(move: 'Show' | 'Hide', screenY: number) {
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${move}`;
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
}

onAndroid(
  'Back steps through Get Help with its answers kept, then leaves it, then leaves the app',
  async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const back = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await openApp(await people().customer());
    await tap(/Get Help/);
    await tap('Continue');
    await tap(/Battery/, 'radio');
    await tap('Continue');
    await screen.findByText(/^Step 3 of 3/);

    // A screen over the wizard takes Back for itself.
    act(() => navigate('settings'));
    await screen.findByText('Sign out');
    back();
    await screen.findByText(/^Step 3 of 3/);
    back();
    await screen.findByDisplayValue('The battery seems dead');
    back();
    await screen.findByText(/^Step 1 of 3/);
    back();
    await screen.findByText('Hello, Test');
    expect(exitApp).not.toHaveBeenCalled();
    back();
    expect(exitApp).toHaveBeenCalledTimes(1);
  },
);

onAndroid(
  'the plain map’s drag is handled above the scroll view that holds it, also in a sheet',
  async () => {
    const customer = await people().customer();
    const { id } = await customer.ask();
    await openApp(customer);
    act(() => navigate('tracking', { requestId: id }));
    await tap(/^Correct/);
    const kinds: unknown[] = [ScrollView, GestureHandlerRootView, Modal];
    const nearestTwo = screen.UNSAFE_getAllByType(GestureDetector).map((map) => {
      const found = [];
      for (let node = map.parent; node; node = node.parent)
        if (kinds.includes(node.type)) found.push(node.type);
      return found.slice(0, 2);
    });
    expect(nearestTwo).toEqual(Array(2).fill([ScrollView, GestureHandlerRootView]));
  },
);

test('a field’s error and a failed action are each spoken once', async () => {
  const spoken = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await openApp();
  await fill('Mobile number', '5123456789');
  await tap('Send code');
  const problem = await screen.findByRole('alert');
  await fill('Mobile number', '5123456780');
  expect(spoken.mock.calls).toEqual([[problem.props.children]]);

  const customer = await people().customer();
  await customer.ask();
  await openApp(customer);
  act(() => navigate('delete-account'));
  spoken.mockClear();
  await tap(/^Delete/);
  await tap('Delete for good');
  await waitFor(() => expect(spoken.mock.calls).toEqual([[expect.stringContaining('request')]]));
});

test('a screen that opens under an open keyboard makes room for it', async () => {
  const room = () => screen.getByTestId('keyboard-room');
  await openApp();
  await fill('Mobile number', '8123400011');
  moveKeyboard('Show', 500);
  await tap('Send code');
  await screen.findByLabelText('6-digit code');
  fireEvent(room(), 'layout', { nativeEvent: { layout: { y: 24, height: 700 } } });
  expect(room()).toHaveStyle({ paddingBottom: 224 });
  moveKeyboard('Hide', 740);
  expect(room()).toHaveStyle({ paddingBottom: 0 });
});

test('a field that the keyboard would cover is scrolled into view, and one in view is left alone', () => {
  const field = { measureLayout: (_: unknown, found: (...box: number[]) => void) => found(0, 400, 328, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as any);
  render(<FieldScrollView />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.props.innerViewRef.current = {};
  const shrinkTo = (height: number) => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  shrinkTo(600);
  shrinkTo(300);
  expect(scroller.instance.scrollTo.mock.calls).toEqual([[{ y: 236 }]]);
});

test('a question over a sheet is no second modal on iOS, and goes when the sign-in ends', async () => {
  await openApp(await people().operator());
  act(() => navigate('plan-editor'));
  await tap(/^Add/);
  await fill('Name', 'Fleet');
  await tap('Close');
  await screen.findByText('Discard your changes?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await act(() => endSignIn('server'));
  await screen.findByLabelText('Mobile number');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('an app that is installed again is signed out, though the keychain still holds the sign-in', async () => {
  await openApp(await people().customer());
  screen.unmount();
  await AsyncStorage.clear();
  expect(await getItemAsync('sign-in')).not.toBeNull();
  await reopenApp();
  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});
