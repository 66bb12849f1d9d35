import { DEMO_ACCOUNTS } from '../../dev/demo/demoAccounts';
import { getFakeCalendarAddress } from '../../dev/demo/fakeCalendarAddress';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { dragByMouse, getCenter } from './support/gestures';
import { getButton } from './support/locators';

const EVENT_NAME = 'Team sync, 11:00–11:45, Wed 14 Jan, calendar event, read-only';

async function connectSampleCalendar(page) {
  await getButton(page, 'Calendar options').click();
  await getButton(page, 'Connected calendars').click();
  await getButton(page, 'Use the sample calendar').click();
  await expect(getButton(page, 'Disconnect Sample calendar')).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2026-01-14T10:00:00Z'));

test('acceptance 11: events of a connected calendar are greyed and cannot be edited', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/calendar');
  await connectSampleCalendar(page);
  await getButton(page, 'Back').click();

  const event = getButton(page, EVENT_NAME);
  await expect(event).toBeInViewport();
  await expect(event.locator('> div')).toHaveCSS('background-color', 'rgb(237, 241, 245)');
  const start = await getCenter(event);
  await dragByMouse(
    page,
    start,
    { ...start, y: start.y - 100 },
    {
      beforeRelease: () => expect(page.getByTestId('drag-preview')).toBeHidden(),
    },
  );
  await page.reload();

  await event.tap();
  const sheet = page.getByRole('dialog', { name: 'Team sync' });
  await expect(sheet).toContainText('This event is read-only');
  await expect(sheet.getByRole('textbox')).toHaveCount(0);
});

test('events stay while they cannot be fetched, and disconnecting erases them', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/calendar');
  await connectSampleCalendar(page);
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, EVENT_NAME)).toBeVisible();
  await page.route('**/calendar/events?*', (route) => route.abort());
  await page.reload();
  await expect(getButton(page, EVENT_NAME)).toBeVisible();
  const notice = page.getByText('Events for these dates could not be loaded');
  await getButton(page, 'Previous week').click();
  await getButton(page, 'Previous week').click();
  await expect(notice).toBeVisible();
  await getButton(page, 'Go to today').click();
  await expect(notice).toBeHidden();

  await getButton(page, 'Calendar options').click();
  await getButton(page, 'Connected calendars').click();
  await getButton(page, 'Disconnect Sample calendar').click();
  await getButton(page, 'Disconnect').click();
  await expect(getButton(page, 'Connect a calendar')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('current-time')).toBeVisible();
  await expect(getButton(page, EVENT_NAME)).toBeHidden();
});

test('fetches the events of a week outside the cache', async ({ page, user, openApp }) => {
  await user.http.post('/calendar/connections', { address: getFakeCalendarAddress(user.userId) });
  await openApp(page, user, '/calendar');
  for (let count = 0; count < 3; count++) await getButton(page, 'Previous week').click();
  await expect(
    page.getByRole('button', { name: 'Team sync, 11:00–11:45, Mon 22 Dec' }),
  ).toBeVisible();
});

test('a refused token shows Reconnect, which takes a new address', async ({
  page,
  user,
  openApp,
}) => {
  await openApp(page, user, '/calendar');
  await connectSampleCalendar(page);
  await page.getByRole('button', { name: 'Refuse the sample' }).click();
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Sample calendar has stopped updating')).toBeVisible();
  await getButton(page, 'Reconnect').click();
  await expect(page.getByText('More connections are planned.')).toBeVisible();
  await getButton(page, 'Reconnect').click();

  const field = page.getByRole('textbox', { name: 'Calendar address' });
  await field.fill('alex@example.com');
  await getButton(page, 'Connect').click();
  await expect(page.getByText('Paste the whole address')).toBeVisible();
  await field.fill(getFakeCalendarAddress(user.userId));
  await getButton(page, 'Connect').click();
  await expect(page.getByRole('dialog').getByText('Access was refused')).toBeVisible();
  await field.fill(getFakeCalendarAddress('new').replace('https:', 'webcal:'));
  await getButton(page, 'Connect').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Disconnect Sample calendar')).toHaveCount(1);
  await expect(getButton(page, 'Reconnect')).toBeHidden();
});

test('connecting opens the paywall after the trial', async ({ page, openApp }) => {
  await page.clock.setSystemTime(new Date());
  await openApp(page, DEMO_ACCOUNTS.expiredTrial, '/more/integrations');
  await expect(page.getByText('Pro', { exact: true })).toHaveCount(2);
  await getButton(page, 'Connect a calendar').click();
  await expect(page).toHaveURL(/\/pro\?feature=integrations/);
});
