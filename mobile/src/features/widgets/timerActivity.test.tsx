import { randomUUID } from 'node:crypto';
import { buildUpdate, createTask, pauseSession, startSession, stopSession } from '@nowlane/core';
import { Platform } from 'react-native';
import { notificationCenter } from '../../../jest/mocks/expoNotifications';
import { widgetCenter } from '../../../jest/mocks/expoWidgets';
import { evaluateLayout, renderSwiftUi } from '../../../jest/renderWidget';
import { runUntilIdle, TestPhone } from '../../../jest/testPhone';
import { liveActivity } from '../../services/liveActivity/liveActivity';
import { takePendingLink } from '../externalEntry/pendingEntries';

const isIos = Platform.OS === 'ios';
const TASK_ID = randomUUID();
let phone;

beforeEach(async () => {
  widgetCenter.resetState();
  phone = await TestPhone.signIn({ services: { liveActivity } });
  await phone.commitAction((context) => [
    buildUpdate('settings', context.userId, { clockFormat: '24h' }),
    ...createTask(context, { id: TASK_ID, title: 'Write report' }),
  ]);
});

afterEach(() => phone.terminateApp());

function startTimer() {
  return phone.commitAction((context) => startSession(context, { kind: 'work', taskId: TASK_ID }));
}

function evaluateActivity({ props, staleDate }) {
  return evaluateLayout('FocusTimer', props, {
    colorScheme: 'dark',
    isStale: staleDate <= Date.now(),
  });
}

/** Returns the title and status of each timer on the lock screen. */
function listShownTimers() {
  if (isIos) {
    return [...widgetCenter.activities].map((activity) =>
      renderSwiftUi(evaluateActivity(activity).banner).texts.slice(0, 2),
    );
  }
  return [...notificationCenter.delivered.values()]
    .filter(({ content }) => content.sticky)
    .map(({ content }) => [content.title, content.body]);
}

test('follows the timer through start, pause, a restart of the app and stop', async () => {
  await startTimer();
  expect(listShownTimers()).toEqual([['Write report', 'Ends at 08:25']]);

  await phone.terminateApp();
  await phone.advanceTo('08:10');
  await phone.launchApp();
  await phone.commitAction(pauseSession);
  expect(listShownTimers()).toEqual([
    ['Write report', expect.stringMatching(/^Paused, 15:0\d left$/)],
  ]);

  await phone.commitAction(stopSession);
  expect(listShownTimers()).toEqual([]);
});

test('shows overtime, on iOS while the app is closed', async () => {
  await startTimer();
  await phone.terminateApp();
  await phone.advanceTo('08:27');
  if (!isIos) await phone.launchApp('background');
  expect(listShownTimers()).toEqual([['Write report', 'Time was up at 08:25']]);
});

test('appears as soon as the OS allows it', async () => {
  notificationCenter.permission = 'undetermined';
  await phone.setAppState('background');
  await startTimer();
  expect(listShownTimers()).toEqual([]);

  notificationCenter.permission = 'granted';
  await phone.setAppState('active');
  expect(listShownTimers()).toHaveLength(1);
});

test('is removed at sign-out', async () => {
  await startTimer();
  await runUntilIdle(() => phone.accountManager.signOut('nothing'));
  expect(listShownTimers()).toEqual([]);
});

if (isIos) {
  test('counts down by itself in every presentation, and links to Focus', async () => {
    const endMs = Date.now() + 25 * 60_000;
    await startTimer();
    const [activity] = widgetCenter.activities;
    const layout = evaluateActivity(activity);
    for (const region of ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom']) {
      expect(renderSwiftUi(layout[region]).propsList).toContainEqual(
        expect.objectContaining({ date: endMs, dateStyle: 'timer' }),
      );
    }
    expect(activity.url).toBe('nowlane://focus');
  });
} else {
  test('opens Focus when a tap on the notification launches the app', async () => {
    await startTimer();
    await phone.terminateApp();
    notificationCenter.createResponse();
    await phone.launchApp();
    expect(takePendingLink()).toBe('nowlane://focus');
  });
}
