import { listVisibleTasks } from '@nowlane/core/testing';
import { getFakeNotionToken } from '../../dev/demo/fakeNotionToken';
import { expectAccessible } from './support/accessibility';
import { chooseFile, IMPORT_FIXTURE_DIRECTORY } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { fetchRows } from './support/taskData';

async function submitToken(page, token) {
  await page.getByRole('textbox', { name: 'Integration secret' }).fill(token);
  await getButton(page, 'Connect').click();
}

async function fetchTasks(user) {
  return listVisibleTasks(await fetchRows(user));
}

test('connects, imports a database, and updates its tasks on a second import', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/more/integrations');
  await getButton(page, 'Connect Notion').click();
  await submitToken(page, 'mistyped');
  await expect(page.getByText('Access was refused.')).toBeVisible();
  await submitToken(page, getFakeNotionToken(user.userId));
  await getButton(page, 'Choose a database').click();
  await page.getByRole('button', { name: 'Launch plan' }).click();
  await getButton(page, 'Import 5 tasks').click();
  await expect.poll(() => fetchTasks(user)).toHaveLength(5);
  const [first, second] = await fetchTasks(user);

  await user.http.post(`/dev/notion/${getFakeNotionToken(user.userId)}`, { isEdited: true });
  await page.getByRole('button', { name: 'Chosen last time' }).click();
  await getButton(page, 'Import 3 tasks').click();
  await expect(page.getByText('Imported 1 task, updated 2')).toBeVisible();
  await expect.poll(() => fetchTasks(user)).toHaveLength(6);
  expect((await fetchTasks(user)).slice(0, 2)).toMatchObject([
    { id: first.id, title: 'Publish the announcement' },
    { id: second.id, status: 'done' },
  ]);
  await expectAccessible(page);
});

test('a refused token shows Reconnect, and disconnecting revokes the token', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/more/integrations');
  await getButton(page, 'Use the sample workspace').click();
  await getButton(page, 'Refuse the workspace’s token').click();
  await expect(page.getByText('The next request will be refused')).toBeVisible();
  await getButton(page, 'Choose a database').click();
  await getButton(page, 'Reconnect').click();
  const token = getFakeNotionToken(`${user.userId}-2`);
  await submitToken(page, token);
  await expect(getButton(page, 'Choose a database')).toBeVisible();

  await getButton(page, 'Disconnect Notion workspace').click();
  await getButton(page, 'Disconnect').click();
  await expect(getButton(page, 'Connect Notion')).toBeVisible();
  await expect(user.http.post('/notion/connection', { token })).rejects.toMatchObject({
    code: 'INTEGRATION_REFUSED',
  });
});

test('without a provider, the card offers Notion’s CSV export', async ({ page, user, openApp }) => {
  await page.route('**/notion/connection', (route) =>
    route.fulfill({ json: { isAvailable: false, integration: null } }),
  );
  await openApp(page, user, '/more/integrations');
  await chooseFile(page, `${IMPORT_FIXTURE_DIRECTORY}/notion.csv`, 'Choose a Notion export');
  await expect(getButton(page, 'Import 4 tasks')).toBeEnabled();
});
