import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';
import { VIEWPORTS } from './sceneDriver';

const LOCAL_HOUR = 9;

function findTimeZone(localHour: number): string | undefined {
  return Intl.supportedValuesOf('timeZone').find(
    (timeZone) =>
      Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' })) === localHour,
  );
}

// The seed, the server and the browser all see mid-morning without a mocked clock. Each worker
// evaluates this file again and inherits the variable.
process.env.SCREENSHOT_TIME_ZONE ??= findTimeZone(LOCAL_HOUR);

export default defineConfig(e2eConfig, {
  testDir: '.',
  globalSetup: '../e2e/support/globalSetup.ts',
  timeout: 0,
  use: {
    viewport: VIEWPORTS.phone,
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
    timezoneId: process.env.SCREENSHOT_TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
