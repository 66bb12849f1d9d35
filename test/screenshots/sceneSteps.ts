import { randomUUID } from 'node:crypto';
import {
  addDays,
  buildCreate,
  buildUpdate,
  createTask,
  deleteSession,
  getRunningSession,
  listOpenTasks,
  MINUTE_MS,
  setNotes,
  startSession,
  toInstant,
} from '@nowlane/core';
import { fetchMail } from '../../dev/demo/inboxClient';
import { chooseFile, IMPORT_FIXTURE_DIRECTORY } from '../e2e/support/files';
import { expect } from '../e2e/support/fixtures';
import { getButton, getTaskRow } from '../e2e/support/locators';
import { fetchTask, getProjectId } from '../e2e/support/taskData';
import type { SceneContext, Step } from './sceneDriver';

const STEP_TIMEOUT_MS = 20_000;

export function locateTask(title: string) {
  return async ({ user }: SceneContext) => `/task/${(await fetchTask(user, title)).id}`;
}

export function locateProject(name: string) {
  return ({ user }: SceneContext) => `/project/${getProjectId(user, name)}`;
}

export function fillField(name: string, text: string): Step {
  return ({ page }) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function searchFor(query: string): Step {
  return ({ page }) => page.getByRole('searchbox').fill(query);
}

export function pressKey(key: string): Step {
  return ({ page }) => page.keyboard.press(key);
}

export function waitForText(text: string): Step {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function openRowMenu(title: string): Step {
  return async ({ page }) => {
    await getTaskRow(page, title).click({ button: 'right' });
    // Leaves nothing hovered in later scenes.
    await page.mouse.move(0, 0);
  };
}

export function chooseImportFile(fileName: string): Step {
  return ({ page }) => chooseFile(page, `${IMPORT_FIXTURE_DIRECTORY}/${fileName}`);
}

/** Replaces the running session, from another device, with one that began `elapsedMin` ago. */
export function startTimer(title: string, elapsedMin: number): Step {
  return async ({ user }) => {
    const { id: taskId } = await fetchTask(user, title);
    const session = getRunningSession(user.getContext().rows);
    if (session) user.commit((context) => deleteSession(context, session.id));
    await user.commitAndSync((context) =>
      startSession({ ...context, now: new Date(Date.now() - elapsedMin * MINUTE_MS) }, { taskId }),
    );
  };
}

export async function keepLeftOverTasks({ page }: SceneContext): Promise<void> {
  const keepButton = getButton(page, 'Do today');
  await expect(async () => {
    if (await keepButton.isVisible()) await keepButton.tap();
    expect(await getButton(page, 'Continue').isVisible()).toBe(true);
  }).toPass({ timeout: STEP_TIMEOUT_MS, intervals: [500] });
}

/** Denies every permission that is not listed. */
export function grantPermissions(...permissions: string[]): Step {
  return ({ page }) => page.context().grantPermissions(permissions);
}

export function openCalendarSlot({ page }: SceneContext): Promise<void> {
  return getButton(page, /^Add to /)
    .first()
    .press('Enter');
}

/** Gives an empty account an overdue, often deferred task with a fired reminder and a conflict. */
export async function seedOverdueTask({ user, createUser }: SceneContext): Promise<void> {
  if (listOpenTasks(user.getContext().rows).length > 0) return;
  const id = randomUUID();
  const fireAt = toInstant(Date.now() - 20 * MINUTE_MS);
  await user.commitAndSync((context) =>
    createTask(context, { id, title: 'Tax return', dueDate: addDays(context.today, -2) }),
  );
  const otherDevice = await createUser(user.email);
  await user.commitAndSync((context) => [
    buildUpdate('task', id, { deferCount: 3 }),
    buildCreate('reminder', randomUUID(), { taskId: id, fireAt }),
    ...setNotes(context, id, 'Find last year’s receipts'),
  ]);
  await otherDevice.commitAndSync((context) => setNotes(context, id, 'Ask Jo for the form', ''));
}

export function disconnectNetwork({ page }: SceneContext): Promise<void> {
  return page.context().setOffline(true);
}

export async function receiveInvitation({ user, createUser }: SceneContext): Promise<void> {
  const sender = await createUser();
  await sender.requireSync();
  const projectId = getProjectId(sender, 'Work');
  await sender.http.post(`/projects/${projectId}/invites`, { email: user.email });
}

export async function locateInvitation(context: SceneContext): Promise<string> {
  await receiveInvitation(context);
  const [mail] = await fetchMail(new URL(context.page.url()).origin, context.user.email);
  return `/${mail.text.match(/invitation\/\S+/)[0]}`;
}

/** Adds a value that is not JSON to the account's storage, and reloads. */
export async function corruptStorage({ page, user }: SceneContext): Promise<void> {
  await page.evaluate(async (key) => {
    const request = indexedDB.open('nowlane');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('state', 'readwrite');
    transaction.objectStore('state').put('{', key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, `nowlane/${user.userId}/values/corrupt`);
  await page.reload();
  await page.getByText('Your tasks could not be read').waitFor();
}
