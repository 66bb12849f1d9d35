import { randomUUID } from 'node:crypto';
import { buildUpdate, completeTask, createTask, getInsights, getRow } from '@nowlane/core';
import { PixelRatio, Platform } from 'react-native';
import { expo as appConfig } from '../../../app.json';
import { launcher } from '../../../jest/mocks/androidWidget';
import { notificationCenter } from '../../../jest/mocks/expoNotifications';
import { runTasks } from '../../../jest/mocks/expoTaskManager';
import { widgetCenter } from '../../../jest/mocks/expoWidgets';
import { renderWidget } from '../../../jest/renderWidget';
import { runUntilIdle, TestPhone } from '../../../jest/testPhone';
import { homeWidgets } from '../../services/widgets/homeWidgets';
import { COLORS } from '../../theme';

const isIos = Platform.OS === 'ios';
let phone;

beforeEach(async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  widgetCenter.resetState();
  launcher.resetState();
  phone = await TestPhone.signIn({ services: { homeWidgets } });
});

afterEach(() => phone.terminateApp());

async function addTask(title, fields) {
  const id = randomUUID();
  await phone.commitAction((context) =>
    createTask(context, { id, title, dueDate: '2027-01-11', ...fields }),
  );
  return id;
}

function getPublishedWidgets() {
  return isIos ? widgetCenter.timelines : launcher.drawings;
}

/** Leaves the app, and lets the OS update the widgets at `time`. */
async function advanceWithAppClosed(time) {
  await phone.setAppState('background');
  await phone.terminateApp();
  await phone.advanceTo(time);
  if (isIos) return;
  await phone.launchApp('background');
  await runUntilIdle(() => launcher.emitAction('WIDGET_UPDATE'));
}

test('publishes the widgets that app.json declares', () => {
  const pluginName = isIos ? 'expo-widgets' : 'react-native-android-widget';
  const [, { widgets }] = appConfig.plugins.find(([name]) => name === pluginName);
  expect([...getPublishedWidgets().keys()]).toEqual(widgets.map(({ name }) => name));
  expect(renderWidget('TodayWidget').texts).toContain('Nothing planned — add a task');
});

test.each(['light', 'dark'])('draws both widgets in the %s theme', async (scheme) => {
  const doneId = await addTask('Stretch');
  await phone.commitAction((context) => completeTask(context, doneId));
  const laterId = await addTask('Call the dentist', { dueTime: '15:30' });
  const nowId = await addTask('Draft <the> "proposal"', { estimateMin: 50 });
  await addTask('File expenses', { dueDate: '2027-01-10' });

  const today = renderWidget('TodayWidget', scheme);
  expect(today.texts.filter((text) => text !== 'NOW')).toEqual([
    'Today',
    '1 of 3 done · 1 overdue',
    'Draft <the> "proposal"',
    '50m · Personal',
    'Call the dentist',
    expect.stringMatching(/^(15:30|3:30 PM) · Personal$/),
    'File expenses',
    'Yesterday · Personal',
  ]);
  expect(today.texts).toContain('NOW');
  expect(today.urls).toEqual(
    expect.arrayContaining([
      'nowlane://quick-add',
      `nowlane://task/${nowId}`,
      `nowlane://focus/${nowId}`,
      `nowlane://task/${laterId}`,
    ]),
  );
  const quickAdd = renderWidget('QuickAddWidget', scheme, 'systemSmall');
  expect(quickAdd.urls).toEqual(['nowlane://quick-add']);
  for (const { json } of [today, quickAdd]) {
    expect(json).toContain(COLORS[scheme].accent);
    expect(json).not.toContain(COLORS[scheme === 'dark' ? 'light' : 'dark'].accent);
  }
});

test('shows only the rows that fit in a lower widget', async () => {
  launcher.height = 210;
  for (const title of ['A', 'B', 'C', 'D', 'E']) await addTask(title);
  const { texts } = renderWidget('TodayWidget', 'light', 'systemMedium');
  expect(texts.filter((text) => text.length === 1)).toEqual(['A', 'B', 'C']);
});

test('publishes after an edit, not during it, and only if the content changed', async () => {
  const published = getPublishedWidgets().get('TodayWidget');
  await addTask('Undated', { dueDate: null });
  phone.account.commit((context) =>
    createTask(context, { title: 'Pay rent', dueDate: '2027-01-11' }),
  );
  await runUntilIdle(undefined, 100);
  expect(getPublishedWidgets().get('TodayWidget')).toBe(published);

  await runUntilIdle();
  expect(renderWidget('TodayWidget').texts).toContain('Pay rent');
});

test('shows an edit from another device after a background sync', async () => {
  await phone.setAppState('background');
  phone.tablet.commit((context) =>
    createTask(context, { title: 'Pay rent', dueDate: '2027-01-11' }),
  );
  await runUntilIdle(phone.tablet.requestSync);
  await runTasks('background');
  expect(renderWidget('TodayWidget').texts).toContain('Pay rent');
});

test('rolls over to the next day while the app is closed', async () => {
  await addTask('Monday task');
  await addTask('Tuesday task', { dueDate: '2027-01-12' });
  await advanceWithAppClosed('01-12T00:00');
  expect(renderWidget('TodayWidget').texts).toEqual(
    expect.arrayContaining(['0 of 1 done · 1 overdue', 'Tuesday task', 'Yesterday · Personal']),
  );
});

test('holds nothing of the account after sign-out', async () => {
  await addTask('Private task');
  await runUntilIdle(() => phone.accountManager.signOut('nothing'));
  expect(JSON.stringify([...getPublishedWidgets()])).not.toContain('Private task');
  expect(renderWidget('TodayWidget').texts).toEqual(['Today', 'Sign in to see your day']);
});

if (isIos) {
  test('asks to open the app after the timeline has ended', async () => {
    await addTask('Monday task');
    await advanceWithAppClosed('01-18T00:00');
    expect(renderWidget('TodayWidget').texts).toEqual(['Today', 'Open Nowlane to see your day']);
  });

  test('renders on the lock screen, and as a placeholder without props', () => {
    expect(renderWidget('QuickAddWidget', 'dark', 'accessoryCircular').urls).toEqual([
      'nowlane://quick-add',
    ]);
    widgetCenter.resetState();
    expect(renderWidget('TodayWidget').texts).toEqual([]);
    expect(renderWidget('QuickAddWidget').texts).toEqual([]);
  });
} else {
  test('draws a widget that is added while signed out', async () => {
    await runUntilIdle(() => phone.accountManager.signOut('nothing'));
    launcher.resetState();
    await runUntilIdle(() => launcher.emitAction('WIDGET_ADDED'));
    expect(renderWidget('TodayWidget').texts).toContain('Sign in to see your day');
  });

  test('attributes a completion from the widget before the day start to the previous date', async () => {
    await phone.commitAction(({ userId }) => [
      buildUpdate('settings', userId, { dayStartHour: 3 }),
    ]);
    const id = await addTask('Journal', { dueDate: '2027-01-12', dueTime: '02:00' });
    await advanceWithAppClosed('01-12T01:00');
    expect(notificationCenter.listPendingTimes()).toContain('01-12T02:00');

    const { clickAction, clickActionData } = renderWidget('TodayWidget').propsList.find(
      ({ accessibilityLabel }) => accessibilityLabel === 'Complete Journal',
    );
    // The second tap of a double tap must not reopen the task.
    await launcher.emitAction('WIDGET_CLICK', clickAction, clickActionData);
    await launcher.emitAction('WIDGET_CLICK', clickAction, clickActionData);

    expect(renderWidget('TodayWidget').texts).toEqual([
      'Today',
      '1 of 1 done',
      'All done for today',
    ]);
    expect(notificationCenter.listPendingTimes()).not.toContain('01-12T02:00');
    const { streakDays, days } = getInsights(phone.account.getContext(), 7);
    expect(streakDays).toBe(1);
    expect(days.at(-1)).toMatchObject({ date: '2027-01-11', completedCount: 1 });
    await runUntilIdle(phone.tablet.requestSync);
    expect(getRow(phone.tablet.getContext().rows, 'task', id).status).toBe('done');
  });
}
