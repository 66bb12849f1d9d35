import { randomUUID } from 'node:crypto';
import {
  addLocationReminder,
  createTask,
  getDisplacement,
  LIMITS,
  listReminders,
  runForEach,
} from '@nowlane/core';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { fetchRows } from './support/taskData';

const HOME = { lat: 51.46, lng: -0.115 };

async function createTestTask(user: TestUser) {
  const id = randomUUID();
  await user.commitAndSync((context) => createTask(context, { id, title: 'Post the parcel' }));
  return id;
}

async function openPicker(page: Page) {
  await page.getByRole('button', { name: /^(Remind me|Reminders:)/ }).click();
  await page.getByRole('button', { name: /^At a place/ }).click();
}

async function pullReminders(user: TestUser, taskId: string) {
  return listReminders(await fetchRows(user), taskId);
}

test('acceptance 8: with location denied, the picker explains and offers a time reminder', async ({
  page,
  context,
  user,
  openApp,
}) => {
  await context.grantPermissions([]);
  const taskId = await createTestTask(user);
  await openApp(page, user, `/task/${taskId}`);

  await openPicker(page);
  await expect(page.getByText('Location is turned off for Nowlane')).toBeVisible();
  await expect(page.getByText(/can’t tell when you arrive or leave/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Set a time reminder instead' }).click();
  await page.getByRole('button', { name: /^In 1 hour/ }).click();
  await expect.poll(() => pullReminders(user, taskId)).toMatchObject([{ type: 'time' }]);
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: HOME.lat, longitude: HOME.lng },
  });

  test('a place is found, moved on the diagram and saved with its radius', async ({
    page,
    user,
    openApp,
  }) => {
    const taskId = await createTestTask(user);
    await openApp(page, user, `/task/${taskId}`);
    await openPicker(page);

    await page.getByLabel('Search places').fill('kings cross');
    await page.getByRole('button', { name: /^King’s Cross Station/ }).click();
    await page.getByRole('radio', { name: 'When I leave' }).click();
    await page.getByRole('button', { name: 'Increase Radius' }).click();
    const diagram = page.getByRole('img', { name: /300 m radius/ });
    const { width, height } = (await diagram.boundingBox())!;
    await diagram.tap({ position: { x: width / 2, y: height / 4 } });
    await expect(page.getByText('Your phone will give this alert')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Save reminder' }).click();

    await expect(
      page.getByRole('button', { name: 'Reminders: Leaving King’s Cross Station' }),
    ).toBeVisible();
    await expect
      .poll(() => pullReminders(user, taskId))
      .toMatchObject([{ type: 'location', trigger: 'leave', radiusM: 300 }]);
    const [{ lat, lng }] = await pullReminders(user, taskId);
    const { eastM, northM } = getDisplacement({ lat: 51.5308, lng: -0.1238 }, { lat, lng });
    expect(eastM).toBeCloseTo(0, -2);
    expect(northM).toBeCloseTo(550, -2);
  });

  test('after the trial, a purchase opens the picker, which keeps the current position as a place', async ({
    page,
    user,
    openApp,
  }) => {
    const taskId = await createTestTask(user);
    await user.http.post('/dev/expire-plan');
    await openApp(page, user, `/task/${taskId}`);
    await page.getByRole('button', { name: 'Remind me' }).click();
    await page
      .getByRole('button', { name: /^At a place/ })
      .filter({ hasText: 'Pro' })
      .click();
    await page.getByRole('button', { name: 'Purchase' }).click();

    await page.getByRole('button', { name: 'Current position' }).click();
    await page.getByRole('switch', { name: 'Keep in your places' }).click();
    await page.getByRole('button', { name: 'Save reminder' }).click();
    await expect(page.getByText('Name this place to keep it.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Place name' }).fill('Home');
    await page.getByRole('button', { name: 'Save reminder' }).click();
    await expect
      .poll(() => pullReminders(user, taskId))
      .toMatchObject([{ ...HOME, placeName: 'Home' }]);

    await openPicker(page);
    await expect(page.getByRole('button', { name: 'Home', exact: true })).toBeVisible();
  });

  test('the 21st active location reminder is refused with a message', async ({
    page,
    user,
    openApp,
  }) => {
    const otherTaskId = await createTestTask(user);
    const drafts = Array(LIMITS.activeLocationReminders).fill({
      ...HOME,
      radiusM: 200,
      trigger: 'arrive',
      placeName: 'Home',
    });
    await user.commitAndSync((context) =>
      runForEach(context, drafts, (current, draft) =>
        addLocationReminder(current, otherTaskId, draft),
      ),
    );
    await openApp(page, user, `/task/${await createTestTask(user)}`);

    await openPicker(page);
    await expect(page.getByText('You have 20 location reminders')).toBeVisible();
    await expect(page.getByLabel('Search places')).toBeHidden();
  });
});
