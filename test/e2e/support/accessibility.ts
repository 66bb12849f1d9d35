import { expect, type Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';

/** Fails on a serious or critical axe violation in the current state of `page`. */
export async function expectAccessible(page: Page): Promise<void> {
  if (await page.evaluate("typeof axe === 'undefined'")) await page.evaluate(axe.source);
  // Polling lets entrance animations finish; their partial opacity fails the contrast rule.
  await expect
    .poll(async () => {
      const { violations } = await page.evaluate<AxeResults>(
        "axe.run({ resultTypes: ['violations'] })",
      );
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    })
    .toEqual([]);
}
