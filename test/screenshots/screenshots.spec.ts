// `npm run screenshots` saves each scene of scenes.ts as screenshots/<device>-<theme>/<scene>.png,
// and fails on a serious axe violation or a console warning. SCENES is a regular expression that
// selects scenes by name: `SCENES='^(today|focus)' npm run screenshots`.
//
// docs/images/phone.png joins the phone scenes today (dark), quick-add (light), focus (dark) and
// plan-schedule (light). docs/images/tablet.png is the tablet scene today (light). Both are
// captured with PIXEL_RATIO=2 and reduced to a palette of 256 colours.
import type { Page } from '@playwright/test';
import { expectAccessible } from '../e2e/support/accessibility';
import { expect, test } from '../e2e/support/fixtures';
import { openScene, VIEWPORTS, waitForStableDom } from './sceneDriver';
import { SCENE_GROUPS } from './scenes';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENE_PATTERN = new RegExp(process.env.SCENES ?? '');

/** Consecutive variants differ in one setting. The audits cover each device and each theme. */
const VARIANTS = [
  { device: 'phone', colorScheme: 'light', isAudited: true },
  { device: 'phone', colorScheme: 'dark', isAudited: false },
  { device: 'tablet', colorScheme: 'dark', isAudited: true },
  { device: 'tablet', colorScheme: 'light', isAudited: false },
] as const;

async function captureVariants(page: Page, sceneName: string): Promise<void> {
  for (const { device, colorScheme, isAudited } of VARIANTS) {
    await page.setViewportSize(VIEWPORTS[device]);
    await page.emulateMedia({ colorScheme });
    await waitForStableDom(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${device}-${colorScheme}/${sceneName}.png`,
      animations: 'disabled',
    });
    if (isAudited) await expectAccessible(page);
  }
}

for (const [groupName, { email, isSignedOut, scenes }] of Object.entries(SCENE_GROUPS)) {
  const selectedScenes = scenes.filter(([name]) => SCENE_PATTERN.test(name));
  if (selectedScenes.length === 0) continue;

  test(groupName, async ({ page, createUser, openApp }) => {
    const user = await createUser(email);
    await user.requireSync();
    await (isSignedOut ? page.goto('/') : openApp(page, user));

    for (const scene of selectedScenes) {
      const [name] = scene;
      // A failed scene fails the run without preventing the scenes after it.
      await test
        .step(name, async () => {
          await page.setViewportSize(VIEWPORTS.phone);
          await openScene({ page, user, createUser }, scene);
          await captureVariants(page, name);
        })
        .catch((error: Error) => expect.soft(error.message, name).toBeUndefined());
    }
  });
}
