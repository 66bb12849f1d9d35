import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { signInThroughInbox } from '../../../dev/demo/inboxClient';
import { createEmail } from '../../support/email';
import { openHeadlessAccount, type HeadlessAccount } from '../../support/headlessAccount';

export { expect };

/** Chromium logs these itself for requests that a test causes to fail. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection)/;

/** An account with one device that runs under Node, for arranging and inspecting server state. */
export type TestUser = HeadlessAccount & { email: string };

type Fixtures = {
  createUser: (email?: string) => Promise<TestUser>;
  /** A new account. */
  user: TestUser;
  /** Signs `page` in, without the Sign in screen, and loads `path`. */
  openApp: (page: Page, user: { email: string }, path?: string) => Promise<void>;
  /** Returns a page in a new browser profile. */
  createDevice: () => Promise<Page>;
  /** Every test fails on an uncaught exception, a console error or a console warning. */
  watchConsole: (context: BrowserContext) => void;
};

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_BASE_URL,

  watchConsole: [
    async ({ context }, use) => {
      const problems: string[] = [];
      function watchConsole(watchedContext: BrowserContext): void {
        watchedContext.on('weberror', (error) => problems.push(error.error().stack ?? ''));
        watchedContext.on('console', (message) => {
          const isProblem = ['error', 'warning'].includes(message.type());
          if (isProblem && !NETWORK_FAILURE_PATTERN.test(message.text()))
            problems.push(message.text());
        });
      }
      watchConsole(context);
      await use(watchConsole);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  async createUser({ baseURL, timezoneId }, use) {
    const accounts: HeadlessAccount[] = [];
    await use(async (email = createEmail()) => {
      const account = await openHeadlessAccount(
        baseURL!,
        await signInThroughInbox(baseURL!, email, timezoneId!),
      );
      accounts.push(account);
      return { ...account, email };
    });
    await Promise.all(accounts.map((account) => account.closeAccount()));
  },

  async user({ createUser }, use) {
    await use(await createUser());
  },

  async openApp({ baseURL, timezoneId }, use) {
    await use(async (page, { email }, path = '/') => {
      const { token, user } = await signInThroughInbox(baseURL!, email, timezoneId!);
      await page.goto('/health');
      await page.evaluate(
        (json) => localStorage.setItem('nowlane.credentials', json),
        JSON.stringify({ token, userId: user.id }),
      );
      await page.goto(path);
      await page.getByRole('button').first().waitFor();
    });
  },

  async createDevice({ browser, watchConsole }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watchConsole(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
