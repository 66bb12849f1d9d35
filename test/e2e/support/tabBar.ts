import type { Page } from '@playwright/test';

export async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation').getByRole('button', { name }).click();
}
