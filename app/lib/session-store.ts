import { create } from 'zustand';
import type { Tokens } from '@shared/api/auth';
import type { Profile } from '@shared/api/profiles';
import { SECOND_MS } from '@shared/rules/india-time';
import { seal, unseal } from './sealed';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secret-store';

const KEY = 'sign-in';
const RENEW_AFTER_SHARE = 0.8;

interface Credentials extends Tokens {
  /** When to renew the access token, on this device's clock. */
  renewAt: number;
}

/** The profile is stored beside the tokens, so that the app opens with no network. */
interface SignIn {
  credentials: Credentials | null;
  profile: Profile | null;
}

interface Session extends SignIn {
  status: 'restoring' | 'signed_out' | 'needs_profile' | 'signed_in';
  /** The server ended the last sign-in; the user did not ask for it. */
  endedByServer: boolean;
}

export const useSession = create<Session>(() => ({
  status: 'restoring',
  credentials: null,
  profile: null,
  endedByServer: false,
}));

export function toCredentials({ accessToken, refreshToken }: Tokens): Credentials {
  const claims = (accessToken.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/');
  const { iat, exp } = JSON.parse(atob(claims)) as { iat: number; exp: number };
  // Only the lifetime is used, since this device's clock may be far from the server's.
  return { accessToken, refreshToken, renewAt: Date.now() + (exp - iat) * SECOND_MS * RENEW_AFTER_SHARE };
}

let lastWrite: Promise<void> = Promise.resolve();

/** Takes effect at once; resolves when stored. If the keystore fails, the sign-in lasts until the app closes. */
export function updateSignIn(change: Partial<SignIn>, endedByServer = false): Promise<void> {
  const { credentials, profile } = { ...useSession.getState(), ...change };
  const status = !credentials ? 'signed_out' : profile ? 'signed_in' : 'needs_profile';
  lastWrite = lastWrite
    .then(() => (credentials ? setItemAsync(KEY, seal({ credentials, profile })) : deleteItemAsync(KEY)))
    .catch(() => undefined);
  useSession.setState({ status, credentials, profile, endedByServer });
  return lastWrite;
}

export const endSignIn = (by: 'user' | 'server'): Promise<void> =>
  updateSignIn({ credentials: null, profile: null }, by === 'server');

export const readStoredSignIn = async (): Promise<SignIn | undefined> =>
  unseal<SignIn>(await getItemAsync(KEY).catch(() => null));
