import type { Tokens } from '@shared/api/auth';
import type { Profile } from '@shared/api/profiles';
import { MINUTE_MS } from '@shared/rules/india-time';
import type { Page } from 'playwright-core';
import { seal } from '../../../app/lib/sealed';

export type SignedIn = Tokens & { profile: Profile };

/** Stores a sign-in as the app would, only once, so that a reload keeps what the app has since stored or removed. */
export async function startSignedIn(
  page: Page,
  { accessToken, refreshToken, profile }: SignedIn,
): Promise<void> {
  const credentials = { accessToken, refreshToken, renewAt: Date.now() + 10 * MINUTE_MS };
  await page.addInitScript(`if (location.protocol === 'http:' && !sessionStorage.seeded) {
    Object.assign(sessionStorage, { seeded: 'yes', 'sign-in': ${JSON.stringify(seal({ credentials, profile }))} });
  }`);
}
