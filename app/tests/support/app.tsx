import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app';
import { useLanguage } from '@/lib/language';
import { navigationRef } from '@/lib/navigation';
import { forgetResources } from '@/lib/resources/fetching';
import { endSignIn, toCredentials, updateSignIn, useSession } from '@/lib/session-store';
import type { Person } from './server';

/** Starts the whole app from what the phone has stored, as after it was closed. */
export async function reopenApp(): Promise<void> {
  if (navigationRef.isReady()) screen.unmount();
  forgetResources();
  useLanguage.setState('en', true);
  useSession.setState({ status: 'restoring', credentials: null, profile: null });
  render(<App />);
  await waitFor(() => {
    if (!navigationRef.isReady()) throw new Error('The app has not started');
  });
}

/** Starts the whole app on a clean phone, signed in as `person` if one is given. */
export async function openApp(person?: Person): Promise<void> {
  if (navigationRef.isReady()) screen.unmount();
  await AsyncStorage.clear();
  await (person
    ? updateSignIn({ credentials: toCredentials(person), profile: person.profile })
    : endSignIn('user'));
  await reopenApp();
}

/** Waits for an enabled control, and presses it. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
