// These tests run the production web build, which has the service worker.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { test as base, expect } from './support/fixtures';
import { getButton, getHeading, getTaskRow } from './support/locators';
import { startServerProcess } from './support/serverProcess';
import { createTasks, fetchTask } from './support/taskData';

const DARK_BACKGROUND = 'rgb(10, 13, 17)';

type Release = { url: string; projectDirectory: string };

const test = base.extend<object, { release: Release }>({
  release: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const projectDirectory = await mkdtemp(join(tmpdir(), 'nowlane-release-'));
      const webDirectory = join(projectDirectory, 'dist');
      await cp('mobile/dist', webDirectory, { recursive: true });
      const { url, stopServer } = await startServerProcess({ WEB_DIRECTORY: webDirectory });
      await use({ url, projectDirectory });
      await stopServer();
      await rm(projectDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  baseURL: ({ release }, use) => use(release.url),
});

test.describe.configure({ mode: 'default' });

async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

async function addTask(page: Page, text: string): Promise<void> {
  await page.getByRole('navigation').getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill(text);
  await getButton(page, 'Save').click();
}

test('acceptance 7: a task added offline survives a restart and reaches a second device', async ({
  page,
  context,
  user,
  openApp,
  createDevice,
}) => {
  const secondPage = await createDevice();
  await openApp(secondPage, user);
  await openApp(page, user);
  await waitForServiceWorker(page);
  const banner = page.getByText(/^Offline/);

  await context.setOffline(true);
  await addTask(page, 'Buy stamps');
  await expect(getTaskRow(page, 'Buy stamps')).toBeVisible();
  await expect(banner).toBeVisible();
  await page.reload();
  await expect(getTaskRow(page, 'Buy stamps')).toBeVisible();
  await expect(banner).toBeVisible();
  await expect(getTaskRow(secondPage, 'Buy stamps')).toBeHidden();

  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect(getTaskRow(secondPage, 'Buy stamps')).toBeVisible();
});

test('an edit appears on a second device through the live channel', async ({
  page,
  user,
  openApp,
  createDevice,
}) => {
  await createTasks(user, ['Buy stamps']);
  const path = `/task/${(await fetchTask(user, 'Buy stamps')).id}`;
  const secondPage = await createDevice();
  const socketPromise = secondPage.waitForEvent('websocket');
  await openApp(secondPage, user, path);
  const socket = await socketPromise;
  await openApp(page, user, path);

  const framePromise = socket.waitForEvent('framereceived');
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy envelopes');
  await framePromise;
  await expect(secondPage.getByRole('textbox', { name: 'Title' })).toHaveValue('Buy envelopes');
  expect(socket.isClosed()).toBe(false);
});

test('deep links start offline with their fonts, and the cache holds no API response', async ({
  page,
  context,
  user,
  openApp,
}) => {
  await createTasks(user, ['Buy stamps']);
  const { id } = await fetchTask(user, 'Buy stamps');
  await openApp(page, user);
  await waitForServiceWorker(page);
  await Promise.all([page.waitForResponse(/\/sync/), page.reload()]);

  await context.setOffline(true);
  await page.goto('/calendar');
  await expect(getHeading(page, 'Calendar')).toBeVisible();
  await page.goto(`/task/${id}`);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Buy stamps');
  const fontNames = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).family)),
  );
  expect(fontNames).toEqual(expect.arrayContaining(['feather', 'Manrope_700Bold']));

  const cachedPaths = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedPaths).toContain('/index.html');
  expect(cachedPaths.filter((path) => !existsSync(join('mobile/dist', path)))).toEqual([]);
});

test('the page has a valid manifest and is dark before the app loads', async ({
  page,
  context,
  user,
  openApp,
  createDevice,
}) => {
  const darkPage = await createDevice();
  await darkPage.emulateMedia({ colorScheme: 'dark' });
  await darkPage.route('**/_expo/**', (route) => route.abort());
  await darkPage.goto('/');
  await expect(darkPage.locator('html')).toHaveCSS('background-color', DARK_BACKGROUND);

  await openApp(page, user, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('background-color', DARK_BACKGROUND);
  // The first state change is to `interactive`, which precedes the app's deferred scripts.
  await page.addInitScript(() =>
    document.addEventListener('readystatechange', () => {
      const root = document.documentElement;
      root.dataset.initialBackground ??= getComputedStyle(root).backgroundColor;
    }),
  );
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-initial-background', DARK_BACKGROUND);

  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data!);
  expect(manifest).toMatchObject({ name: 'Nowlane', display: 'standalone' });
  for (const { src } of manifest.icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});

test('a new release waits while the app is in use and runs after the next start', async ({
  page,
  user,
  openApp,
  release,
}) => {
  await openApp(page, user, '/search');
  await waitForServiceWorker(page);
  await page.getByRole('searchbox').fill('stamps');

  await appendFile(join(release.projectDirectory, 'dist/index.html'), '<meta name="next-release">');
  execFileSync(process.execPath, [resolve('mobile/buildServiceWorker.mjs')], {
    cwd: release.projectDirectory,
  });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.getByRole('searchbox')).toHaveValue('stamps');

  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('meta[name=next-release]')).toBeAttached();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the start bundle is at most 0.7 MB after gzip', async ({ request }) => {
  const html = await (await request.get('/index.html')).text();
  const paths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  expect(paths).toContainEqual(expect.stringContaining('/index-'));
  let byteCount = 0;
  for (const path of paths) byteCount += gzipSync(await (await request.get(path)).body()).length;
  expect(byteCount).toBeLessThanOrEqual(700_000);
});
