import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Returns the control that opens the task whose title starts with `title`. */
export function getTaskRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`));
}
