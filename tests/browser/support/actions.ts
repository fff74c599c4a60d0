import type { Locator, Page } from 'playwright-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Text on the screen in front. Covered screens stay in the page, hidden. */
export const shown = (page: Page, text: Name): Locator => page.getByText(text).filter({ visible: true });

export const see = (page: Page, text: Name): Promise<void> => shown(page, text).first().waitFor();

export const gone = (page: Page, text: Name): Promise<void> =>
  shown(page, text).first().waitFor({ state: 'detached' });

/** A string is the control's whole name. */
export const control = (page: Page, name: Name, role: Role = 'button'): Locator =>
  page.getByRole(role, { name, exact: true });

/** Waits for a busy button, which would ignore the press. */
export const tap = (page: Page, name: Name, role?: Role): Promise<void> =>
  control(page, name, role).and(page.locator(':not([aria-busy=true])')).click();

export const fill = (page: Page, label: Name, text: string): Promise<void> =>
  control(page, label, 'textbox').fill(text);
