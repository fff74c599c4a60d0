import type { Point } from '@shared/rules/geo';
import type { Page } from 'playwright-core';
import { see, tap } from './actions';

/** From Home to the last step of Get Help, in four taps. */
export async function describeFlatTyre(page: Page): Promise<void> {
  await tap(page, /^Get Help/);
  await tap(page, /Honda Activa/, 'radio');
  await tap(page, /Flat tyre/, 'radio');
  await tap(page, 'Continue');
  await see(page, 'Covered: Pune');
}

export const moveTo = (page: Page, { lat, lng }: Point): Promise<void> =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
