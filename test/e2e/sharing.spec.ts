import { randomUUID } from 'node:crypto';
import { buildCreate, getRow, listOpenTasks } from '@nowlane/core';
import { fetchMail, fetchSignInCode } from '../../dev/demo/inboxClient';
import { createEmail } from '../support/email';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { createSharedProject } from './support/sharing';

async function createSeedTask(owner: TestUser, fields: object): Promise<string> {
  const id = randomUUID();
  await owner.commitAndSync(() => [buildCreate('task', id, { title: 'Order seeds', ...fields })]);
  return id;
}

test('acceptance 10: an assigned member receives a push and sees the task on Today', async ({
  page,
  user,
  createUser,
  createDevice,
  openApp,
}) => {
  const member = await createUser();
  const taskId = await createSeedTask(user, { projectId: await createSharedProject(user, member) });
  const memberPage = await createDevice();
  await Promise.all([
    memberPage.waitForResponse('/devices', { timeout: 0 }),
    openApp(memberPage, member),
  ]);

  await openApp(page, user, `/task/${taskId}`);
  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await page.getByRole('dialog').getByText(member.email).click();

  const pushBanner = memberPage.getByRole('alert', { name: 'Notification' });
  await expect(pushBanner).toContainText(/Order seeds.*assigned this to you/);
  await expect(memberPage.getByRole('heading', { name: 'Assigned to you · 1' })).toBeVisible();
  await memberPage
    .getByTestId('today-screen')
    .getByRole('checkbox', { name: 'Complete Order seeds' })
    .click();
  await expect(page.getByTestId('task-detail').getByRole('checkbox').first()).toBeChecked();
});

test('a mailed link lets a new user join, and only after a tap', async ({
  page,
  baseURL,
  user,
  createDevice,
  openApp,
}) => {
  const projectId = await createSharedProject(user);
  await createSeedTask(user, { projectId });
  const invitedEmail = createEmail();
  await openApp(page, user, `/project/${projectId}`);
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('already in the project')).toBeVisible();
  await page.getByLabel('E-mail').fill(invitedEmail);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Invited, no answer yet')).toBeVisible();

  const [{ text }] = await fetchMail(baseURL, invitedEmail);
  const [linkPath] = text.match(/\/invitation\/\S+/);
  const guestEmail = createEmail();
  const guestPage = await createDevice();
  await guestPage.goto(linkPath);
  await guestPage.getByLabel('E-mail').fill(guestEmail);
  await guestPage.getByRole('button', { name: 'Send code' }).click();
  const codeField = guestPage.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await fetchSignInCode(baseURL, guestEmail));
  await expect(guestPage.getByText(`You will join as ${guestEmail}`)).toBeVisible();
  await expectAccessible(guestPage);
  await expect(page.getByText(guestEmail)).toBeHidden();

  await guestPage.getByRole('button', { name: 'Join project' }).click();
  await expect(guestPage.getByRole('checkbox', { name: 'Complete Order seeds' })).toBeVisible();
  await expect(page.getByText(guestEmail)).toBeVisible();
  await expect(page.getByText('Invited, no answer yet')).toBeHidden();
  await expectAccessible(page);

  await guestPage.goto(linkPath);
  await expect(guestPage.getByText('This invitation is no longer open')).toBeVisible();
});

test('an invitation appears on Today at once, and goes when revoked or declined', async ({
  page,
  user,
  createUser,
  createDevice,
  openApp,
}) => {
  const guest = await createUser();
  const projectId = await createSharedProject(user);
  const guestPage = await createDevice();
  await openApp(guestPage, guest);
  await openApp(page, user, `/project/${projectId}`);
  await page.getByRole('button', { name: '1 member' }).click();
  const inviteRow = page.getByRole('button', { name: 'Invited, no answer yet' });
  const declineButton = guestPage.getByRole('button', { name: 'Decline' });

  await user.http.post(`/projects/${projectId}/invites`, { email: guest.email });
  await expect(declineButton).toBeVisible();
  await inviteRow.click();
  await page.getByRole('button', { name: 'Revoke invitation' }).click();
  await expect(declineButton).toBeHidden();

  await user.http.post(`/projects/${projectId}/invites`, { email: guest.email });
  await expect(inviteRow).toBeVisible();
  await declineButton.click();
  await expect(inviteRow).toBeHidden();
});

test('a removed member loses the project and the assignment', async ({
  page,
  user,
  createUser,
  createDevice,
  openApp,
}) => {
  const member = await createUser();
  const projectId = await createSharedProject(user, member);
  const taskId = await createSeedTask(user, { projectId, assigneeId: member.userId });
  const memberPage = await createDevice();
  await openApp(memberPage, member);
  const checkbox = memberPage.getByRole('checkbox', { name: 'Complete Order seeds' });
  await expect(checkbox).toBeVisible();

  await openApp(page, user, `/project/${projectId}`);
  await page.getByRole('button', { name: '2 members' }).click();
  await page.getByRole('button', { name: 'Remove user-' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(checkbox).toBeHidden();
  await user.requireSync();
  expect(getRow(user.getContext().rows, 'task', taskId).assigneeId).toBeNull();
});

test('a member without a plan assigns a new task, then leaves', async ({
  page,
  user,
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const projectId = await createSharedProject(owner, user);
  await user.http.post('/dev/expire-plan');
  await openApp(page, user, `/project/${projectId}`);
  await page.getByRole('button', { name: 'Add task', exact: true }).click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill('Order seeds');
  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await page.getByRole('dialog').getByText(owner.email).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(async () => {
    await owner.requireSync();
    expect(listOpenTasks(owner.getContext().rows)).toMatchObject([{ assigneeId: owner.userId }]);
  }).toPass();

  await page.getByRole('button', { name: '2 members' }).click();
  await page.getByRole('button', { name: 'Leave project' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(page.getByText('You left Garden')).toBeVisible();
  await expect(page.getByTestId('today-screen')).toBeVisible();
  await user.requireSync();
  expect(getRow(user.getContext().rows, 'project', projectId)).toBeUndefined();
});
