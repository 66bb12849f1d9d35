import { randomUUID } from 'node:crypto';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  completeTask,
  createTask,
  getRow,
  getRunningSession,
  listRows,
  MINUTE_MS,
  pauseSession,
  planAlerts,
  setDeadline,
  startSession,
  toInboxPush,
  toInstant,
} from '@nowlane/core';
import { addNotification } from '@nowlane/core/sync';
import { buildRule } from '@nowlane/core/testing';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { pressButton } from '../../../jest/interactions';
import { notificationCenter } from '../../../jest/mocks/expoNotifications';
import { runTasks } from '../../../jest/mocks/expoTaskManager';
import { runUntilIdle, TestPhone } from '../../../jest/testPhone';
import { Sheet } from '../../components/Sheet';
import { navigationRef } from '../../config/navigationRef';
import { StartFocusProvider } from '../focus/StartFocusProvider';
import { AlertHost } from './AlertHost';
import { NotificationPermissionSheet } from './NotificationPermissionSheet';

let phone;

function setDueTime(taskId, time) {
  return (context) => setDeadline(context, taskId, { date: '2027-01-11', time });
}

function createTimedTask(title, dueTime, id = randomUUID()) {
  return (context) => createTask(context, { id, title, dueDate: '2027-01-11', dueTime });
}

async function addTimedTask(title, dueTime) {
  const id = randomUUID();
  await phone.commitAction(createTimedTask(title, dueTime, id));
  return id;
}

function listShownTitles() {
  return notificationCenter.history.map(({ content }) => content.title);
}

function buildReminderPush(account) {
  const [alert] = planAlerts(account.getContext()).pending;
  return { type: 'push', message: { alert, topic: 'reminder', title: 'Pushed title' } };
}

async function relaunchApp() {
  await phone.terminateApp();
  await phone.launchApp();
}

function renderNavigator() {
  const Stack = createNativeStackNavigator();
  return phone.renderElement(
    <NavigationContainer ref={navigationRef}>
      <StartFocusProvider>
        <AlertHost />
        <Stack.Navigator>
          {['Tabs', 'TaskDetail', 'Focus', 'PlanDay', 'WrapUp'].map((name) => (
            <Stack.Screen key={name} name={name}>
              {() => null}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </StartFocusProvider>
    </NavigationContainer>,
  );
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockClear();
  phone = await TestPhone.signIn();
});

afterEach(() => expect(console.warn).not.toHaveBeenCalled());

describe('scheduling', () => {
  test('relaunches, edits, syncs and a push leave one request and one notification', async () => {
    const taskId = await addTimedTask('Call', '09:00');
    const push = buildReminderPush(phone.account);
    for (let index = 1; index <= 5; index++) {
      await relaunchApp();
      await phone.commitAction(() => [buildUpdate('task', taskId, { title: `Call ${index}` })]);
      await phone.syncRows();
    }
    expect(notificationCenter.listPendingTimes()).toEqual(['01-11T09:00']);

    await phone.advanceTo('09:00');
    notificationCenter.delivered.clear();
    await phone.emitLiveMessage(push);
    await relaunchApp();
    await phone.emitLiveMessage(push);
    expect(notificationCenter.history).toMatchObject([
      { content: { title: 'Call 5', body: 'Due now', interruptionLevel: 'timeSensitive' } },
    ]);
  });

  test('a push that arrives before the device’s clock reaches the time shows nothing extra', async () => {
    await addTimedTask('Call', '09:00');
    await phone.advanceTo('08:59');
    await phone.emitLiveMessage(buildReminderPush(phone.account));
    await phone.advanceTo('09:00');
    expect(listShownTitles()).toEqual(['Call']);
  });

  test('a push shows a reminder that the device had not pulled', async () => {
    await phone.tablet.commitAndSync(createTimedTask('Call', '09:00'));
    const push = buildReminderPush(phone.tablet);
    await phone.advanceTo('09:00');
    await phone.emitLiveMessage(push);
    await phone.emitLiveMessage(push);
    expect(listShownTitles()).toEqual(['Call']);
  });

  test('a push is shown from its payload when the sync fails, and not again afterwards', async () => {
    await phone.tablet.commitAndSync(createTimedTask('Call', '09:00'));
    const push = buildReminderPush(phone.tablet);
    await phone.advanceTo('09:00');
    const requestSpy = jest.spyOn(phone.api, 'sendRequest').mockRejectedValue(new Error('Offline'));
    await phone.emitLiveMessage(push);
    requestSpy.mockRestore();
    await phone.syncRows();
    expect(listShownTitles()).toEqual(['Pushed title']);
  });

  test.each([
    ['completing', completeTask],
    ['deleting', (_context, id) => [buildDelete('task', id)]],
  ])('%s a task cancels its request', async (_name, action) => {
    const taskId = await addTimedTask('Call', '17:00');
    await phone.commitAction((context) => action(context, taskId));
    expect(notificationCenter.listPendingTimes()).toEqual([]);
  });

  test.each([
    ['completes', (id) => (context) => completeTask(context, id), []],
    ['reschedules', (id) => setDueTime(id, '11:00'), ['01-11T11:00']],
  ])(
    'a notification is dismissed when another device %s',
    async (_name, createAction, expected) => {
      const taskId = await addTimedTask('Call', '09:00');
      await phone.advanceTo('09:01');
      await relaunchApp();
      expect(notificationCenter.delivered.size).toBe(1);
      await phone.tablet.commitAndSync(createAction(taskId));
      await phone.syncRows();
      expect(notificationCenter.delivered.size).toBe(0);
      expect(notificationCenter.listPendingTimes()).toEqual(expected);
    },
  );

  test('a reminder that elapsed while the phone was off is listed once as missed', async () => {
    const doneTaskId = await addTimedTask('A', '08:30');
    const missedTaskId = await addTimedTask('B', '09:00');
    await addTimedTask('C', '11:00');
    await phone.commitAction((context) => completeTask(context, doneTaskId));
    await phone.terminateApp();
    await phone.advanceTo('08:50');
    await phone.advanceTo('09:10', { isPoweredOff: true });
    await phone.launchApp();
    expect(planAlerts(phone.account.getContext()).missed).toMatchObject([{ taskId: missedTaskId }]);
    await phone.advanceTo('11:00');
    expect(listShownTitles()).toEqual(['C']);
  });

  test('a request that the OS delivers late is kept', async () => {
    await addTimedTask('Call', '09:00');
    jest.setSystemTime(Date.parse('2027-01-11T09:05Z'));
    await relaunchApp();
    await phone.advanceTo('09:09');
    expect(listShownTitles()).toEqual(['Call']);
  });

  test('a launch after a force stop sets the alarms again', async () => {
    await addTimedTask('Call', '09:00');
    await phone.terminateApp();
    notificationCenter.forceStopApp();
    await phone.launchApp();
    await phone.advanceTo('09:00');
    expect(listShownTitles()).toEqual(['Call']);
  });

  test('100 reminders and a timer stay within 64 requests, and a launch refills them', async () => {
    const firstFireAtMs = Date.parse('2027-01-11T09:00Z');
    await phone.commitAction(({ settings }) =>
      Array.from({ length: 100 }, () => randomUUID()).flatMap((taskId, index) => [
        buildCreate('task', taskId, {
          projectId: settings.defaultProjectId,
          title: `Task ${index}`,
        }),
        buildCreate('reminder', randomUUID(), {
          taskId,
          fireAt: toInstant(firstFireAtMs + index * MINUTE_MS),
        }),
      ]),
    );
    await phone.commitAction((context) => startSession(context, { plannedMin: 180 }));
    const pendingTimes = notificationCenter.listPendingTimes();
    expect(pendingTimes).toHaveLength(64);
    expect([pendingTimes[0], ...pendingTimes.slice(-2)]).toEqual([
      '01-11T09:00',
      '01-11T10:02',
      '01-11T11:00',
    ]);

    await phone.advanceTo('10:00');
    await relaunchApp();
    await phone.terminateApp();
    await phone.advanceTo('12:00');
    expect(listShownTitles()).toEqual([
      ...Array.from({ length: 100 }, (_, index) => `Task ${index}`),
      'Time’s up',
    ]);
  });

  test('the timer alerts in the background only, and not while paused', async () => {
    await phone.commitAction(startSession);
    await phone.commitAction(pauseSession);
    expect(notificationCenter.listPendingTimes()).toEqual([]);
    await phone.commitAction(startSession);
    await phone.advanceTo('08:30');
    await phone.commitAction((context) => startSession(context, { kind: 'short' }));
    await phone.terminateApp();
    await phone.advanceTo('08:40');
    expect(listShownTitles()).toEqual(['Your break is over']);
  });

  test.each([
    [true, { sound: 'timer_chime.wav' }],
    [false, { sound: false, vibrate: expect.any(Array) }],
  ])('the chime alerts a closed app when soundEnabled is %s', async (soundEnabled, expected) => {
    await phone.commitAction(({ userId }) => [
      buildUpdate('settings', userId, { overtimeChimeMin: 10, soundEnabled }),
    ]);
    await phone.commitAction(startSession);
    await phone.terminateApp();
    await phone.advanceTo('08:40');
    expect(notificationCenter.history).toMatchObject([
      { content: { title: 'Time’s up' } },
      { content: { title: '10 min of overtime', ...expected } },
    ]);
  });

  test('background sync schedules a reminder and shows an assignment, once', async () => {
    AppState.currentState = 'background';
    const { userId } = phone.account;
    const taskId = randomUUID();
    await phone.tablet.commitAndSync(createTimedTask('Book the room', '09:00', taskId));
    await phone.tablet.commitAndSync(() => [buildUpdate('task', taskId, { assigneeId: userId })]);
    await phone.api.editRows((draft) =>
      addNotification(draft, { userId, kind: 'assignment', title: 'Book the room', taskId }),
    );

    expect(await runTasks('background')).toEqual([1]);
    expect(notificationCenter.listPendingTimes()).toEqual(['01-11T09:00']);
    expect(notificationCenter.history).toMatchObject([{ content: { body: 'Assigned to you' } }]);

    notificationCenter.delivered.clear();
    await relaunchApp();
    const [entry] = listRows(phone.account.getContext().rows, 'notification');
    await phone.emitLiveMessage({ type: 'push', message: toInboxPush(entry).message });
    expect(notificationCenter.history).toHaveLength(1);
  });

  test('signing out cancels and dismisses everything', async () => {
    await addTimedTask('Shown', '09:00');
    await addTimedTask('Pending', '10:00');
    await phone.advanceTo('09:00');
    await runUntilIdle(() => phone.accountManager.signOut('nothing'));
    expect([notificationCenter.pending.size, notificationCenter.delivered.size]).toEqual([0, 0]);
    expect(await runTasks('background')).toEqual([]);
  });
});

describe('responses', () => {
  async function respondFromColdStart(time, buttonTitle) {
    await phone.terminateApp();
    await phone.advanceTo(time);
    const response = notificationCenter.createResponse(buttonTitle);
    await phone.launchApp();
    return response;
  }

  test('a daily reminder fires after an ignored day, and three Done responses complete it once', async () => {
    await phone.commitAction((context) =>
      createTask(context, { title: 'Stretch', recurrence: buildRule({ time: '10:00' }) }),
    );
    const response = await respondFromColdStart('01-12T10:00', 'Done');
    await runUntilIdle(() => notificationCenter.emitResponse(response));
    await relaunchApp();
    await runUntilIdle(() => notificationCenter.emitResponse(response));

    expect(listShownTitles()).toEqual(['Stretch', 'Stretch']);
    await phone.tablet.requireSync();
    const tasks = listRows(phone.tablet.getContext().rows, 'task');
    expect(tasks.map(({ occurrenceDate, status }) => `${occurrenceDate} ${status}`).sort()).toEqual(
      ['2027-01-12 done', '2027-01-13 todo'],
    );
    expect(notificationCenter.delivered.size).toBe(0);
  });

  test.each([
    ['reminder', { dueDate: '2027-01-11', dueTime: '09:00' }],
    ['time block', { scheduledStart: '2027-01-11T09:00:00.000Z' }],
  ])('Snooze schedules the repeat of a %s before its handler returns', async (_name, fields) => {
    await phone.commitAction((context) => createTask(context, { title: 'Call', ...fields }));
    await phone.advanceTo('09:00');
    await notificationCenter.emitResponse(notificationCenter.createResponse('Snooze'));
    expect(notificationCenter.listPendingTimes()).toEqual(['01-11T09:10']);
    expect(notificationCenter.delivered.size).toBe(0);
  });

  test('Done completes the task from a cold start', async () => {
    const taskId = await addTimedTask('Call', '09:00');
    await respondFromColdStart('09:00', 'Done');
    expect(getRow(phone.account.getContext().rows, 'task', taskId).status).toBe('done');
  });

  test('a tap opens the task from a cold start', async () => {
    const taskId = await addTimedTask('Call', '09:00');
    await respondFromColdStart('09:00');
    await renderNavigator();
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'TaskDetail',
      params: { taskId },
    });
  });

  test('Start focus starts the timer from a cold start', async () => {
    const taskId = await addTimedTask('Call', '09:00');
    await respondFromColdStart('09:00', 'Start focus');
    await renderNavigator();
    expect(navigationRef.getCurrentRoute().name).toBe('Focus');
    expect(getRunningSession(phone.account.getContext().rows).taskId).toBe(taskId);
    expect(notificationCenter.listPendingTimes()).toEqual(['01-11T09:25']);
  });

  test.each([
    ['morningPromptTime', 'PlanDay'],
    ['eveningPromptTime', 'WrapUp'],
  ])('the prompt at %s opens %s', async (settingName, expectedRouteName) => {
    await phone.commitAction(({ userId }) => [
      buildUpdate('settings', userId, { [settingName]: '09:00' }),
    ]);
    await respondFromColdStart('09:00');
    await renderNavigator();
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });
});

test('permission is asked at first need, after the open sheet has closed', async () => {
  function CaptureSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet visible={isOpen} title="Quick add" onClose={() => setIsOpen(false)} />;
  }

  await phone.terminateApp();
  phone = await TestPhone.signIn({ notificationPermission: 'undetermined' });
  await phone.renderElement(
    <>
      <CaptureSheet />
      <NotificationPermissionSheet />
    </>,
  );
  await addTimedTask('Call', '09:00');
  await runUntilIdle(undefined, 10_000);
  expect(screen.queryByText('Allow notifications')).toBeNull();

  await runUntilIdle(() => pressButton('Close'), 3_000);
  await runUntilIdle(() => pressButton('Allow notifications'));
  expect(notificationCenter.listPendingTimes()).toEqual(['01-11T09:00']);
});
