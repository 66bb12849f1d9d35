import type { Page } from '@playwright/test';
import type { TestUser } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const CONTROL_ROLES = ['button', 'tab', 'radio'] as const;

export type SceneContext = {
  page: Page;
  user: TestUser;
  createUser: (email?: string) => Promise<TestUser>;
};

/** The accessible name of a control to press, or a function for any other action. */
export type Step = string | RegExp | ((context: SceneContext) => Promise<unknown>);

type ScenePath = string | ((context: SceneContext) => string | Promise<string>);

export type Scene = [name: string, path: ScenePath, ...steps: Step[]];

async function pressControl(page: Page, name: string | RegExp): Promise<void> {
  const dialog = page.getByRole('dialog').last();
  const scope = (await dialog.count()) > 0 ? dialog : page;
  await CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first()
    .tap();
}

/** Closes the open sheets and follows `path` as the browser's history would, without a reload. */
async function navigateInApp(page: Page, path: string): Promise<void> {
  const sheetCount = await page.locator('[aria-modal]').count();
  for (let index = 0; index < sheetCount; index++) await page.keyboard.press('Escape');
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function openScene(context: SceneContext, [, path, ...steps]: Scene): Promise<void> {
  await navigateInApp(context.page, typeof path === 'string' ? path : await path(context));
  await waitForStableDom(context.page);
  // Does not wait for the button, because a snackbar also closes by itself.
  await getButton(context.page, 'Hide message').evaluateAll((buttons: HTMLElement[]) =>
    buttons.forEach((button) => button.click()),
  );
  for (const step of steps) {
    await (typeof step === 'function' ? step(context) : pressControl(context.page, step));
    await waitForStableDom(context.page);
  }
}

/** Resolves once the DOM has been unchanged for several frames: lists measure in several passes. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (stableFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, 5);
}
