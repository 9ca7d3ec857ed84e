import type { Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Clicks the first control whose accessible name contains `name`. */
export function clickControl(page: Page, role: Role, name: string | RegExp): Promise<void> {
  return page.getByRole(role, { name }).first().click();
}

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return clickControl(page, 'button', name);
}
