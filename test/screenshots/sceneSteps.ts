import { deleteSession, getRunningSession, MINUTE_MS, startSession } from '@nowlane/core';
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
  return ({ page }) => getTaskRow(page, title).click({ button: 'right' });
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

export function grantLocation({ page }: SceneContext): Promise<void> {
  return page.context().grantPermissions(['geolocation']);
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
