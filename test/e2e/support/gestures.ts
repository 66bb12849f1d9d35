import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

type DragOptions = {
  /** Time between the press and the first move, for a long-press gesture. */
  holdMs?: number;
  /** Runs at the end point, before the release. */
  beforeRelease?: () => Promise<unknown>;
};

const STEP_COUNT = 12;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends real touch input, so the browser's own scrolling competes as it does on a phone. */
export async function dragByTouch(
  page: Page,
  start: Point,
  end: Point,
  { holdMs = 600, beforeRelease }: DragOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function dragByMouse(
  page: Page,
  start: Point,
  end: Point,
  { holdMs = 0, beforeRelease }: DragOptions = {},
): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(end.x, end.y, { steps: STEP_COUNT });
  await beforeRelease?.();
  await page.mouse.up();
}
