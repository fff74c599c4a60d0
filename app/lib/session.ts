import type { Profile } from '@shared/api/profiles';
import type { RouteInput } from '@shared/api/routes';
import { wipeAbandonedAccounts, wipeAccount } from './account-storage';
import { api } from './api';
import { keepVerifyingPurchases } from './billing/verify-purchase';
import { useQuestion } from './confirm';
import { useLanguage } from './language';
import { followPositions } from './live-positions';
import { restoreAlertSwitch } from './push/alert-switch';
import { watchReachability } from './reachability';
import { keepCacheWritten, restoreCache } from './resources/cache';
import { forgetResources } from './resources/fetching';
import { followServer } from './resources/watching';
import { endSignIn, readStoredSignIn, toCredentials, updateSignIn, useSession } from './session-store';
import { stopAll } from './signal';
import { eventsMissed, keepSocketOpen, onSocket } from './socket';
import { retrySignOut, tellServerOfSignOut } from './unsent-sign-out';

export { useSession };

export async function signIn(phone: string, code: string): Promise<void> {
  const { profile, ...tokens } = await api('POST /auth/otp/verify', { body: { phone, code } });
  await updateSignIn({ credentials: toCredentials(tokens), profile });
}

/** Keeps the server's profile, unless the account changed while it was on its way. */
async function adopt(fetching: Promise<Profile>): Promise<void> {
  const accountId = useSession.getState().profile?.id;
  const profile = await fetching;
  const now = useSession.getState();
  const isNews = JSON.stringify(profile) !== JSON.stringify(now.profile);
  if (now.credentials && now.profile?.id === accountId && isNews) await updateSignIn({ profile });
}

export const setUpProfile = (body: RouteInput<'POST /me'>['body']): Promise<void> =>
  adopt(api('POST /me', { body }));

export const updateProfile = (body: RouteInput<'PATCH /me'>['body']): Promise<void> =>
  adopt(api('PATCH /me', { body }));

/** Signs out at once, also offline, and wipes what the device holds of the account. */
export async function signOut(): Promise<void> {
  const refreshToken = useSession.getState().credentials?.refreshToken;
  if (refreshToken) tellServerOfSignOut(refreshToken);
  await endSignIn('user');
}

/**
 * Keeps the profile current, and tells it this device's language at the start and on each choice.
 * Another device's choice is not answered, or the two would overrule each other for ever.
 */
function followProfile(): () => void {
  let isLanguageShared = false;

  async function synchronise(): Promise<void> {
    await adopt(api('GET /me'));
    const language = useLanguage.getState();
    if (!isLanguageShared && useSession.getState().profile?.language !== language)
      await updateProfile({ language });
    isLanguageShared = language === useLanguage.getState();
  }

  // It runs again on every connect, so a failure needs no handling.
  const trySynchronising = (): void => void synchronise().catch(() => undefined);

  return stopAll(
    eventsMissed.listen(trySynchronising),
    onSocket('changed', ({ topic }) => topic === 'me' && trySynchronising()),
    useLanguage.subscribe(() => {
      isLanguageShared = false;
      trySynchronising();
    }),
  );
}

const runAccount = (): (() => void) =>
  stopAll(keepCacheWritten(), followPositions(), followProfile(), keepVerifyingPurchases(), keepSocketOpen());

/** Runs the socket and cache of whoever is signed in. A new role starts afresh, as a new account does. */
function followAccount(): () => void {
  let stopAccount: (() => void) | undefined;
  const stop = useSession.subscribe(({ profile }, { profile: before }) => {
    if (stopAccount && profile?.id === before?.id && profile?.role === before?.role) return;
    stopAccount?.();
    if (before && stopAccount) {
      // A question that was put to one account must not stay on screen for the next.
      useQuestion.getState()?.answer(false);
      forgetResources();
      void wipeAccount(before.id);
    }
    stopAccount = profile ? runAccount() : undefined;
  });
  return stopAll(stop, () => stopAccount?.());
}

/** Restores the last sign-in from the device alone, then keeps the app in step with the server. */
export function startSession(): () => void {
  let running = true;
  async function restore(): Promise<void> {
    const { credentials = null, profile = null } = (await readStoredSignIn()) ?? {};
    await Promise.all([restoreAlertSwitch(), profile && restoreCache(profile.id)]);
    if (!running) return;
    if (credentials) await updateSignIn({ credentials, profile });
    else useSession.setState({ status: 'signed_out', credentials, profile });
    await wipeAbandonedAccounts(profile?.id);
  }
  void restore();
  return stopAll(
    () => (running = false),
    watchReachability(),
    retrySignOut(),
    followServer(),
    followAccount(),
  );
}
