import { randomUUID } from 'node:crypto';
import {
  addLocationReminder,
  completeTask,
  createTask,
  listReminders,
  reopenTask,
} from '@nowlane/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../../jest/interactions';
import { locationManager } from '../../../jest/mocks/expoLocation';
import { notificationCenter } from '../../../jest/mocks/expoNotifications';
import { runUntilIdle, TestPhone } from '../../../jest/testPhone';
import { NotificationPermissionSheet } from '../reminders/NotificationPermissionSheet';
import { LocationPermissionBanner } from './LocationPermissionBanner';
import { LocationReminderSheet } from './LocationReminderSheet';

const HOME = { lat: 0, lng: 0 };
const AWAY = { lat: 0.1, lng: 0 };

let phone, taskId;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockClear();
  phone = await TestPhone.signIn();
  taskId = randomUUID();
  await phone.commitAction((context) => createTask(context, { id: taskId, title: 'Water plants' }));
});

afterEach(() => expect(console.warn).not.toHaveBeenCalled());

function addHomeReminder(trigger) {
  const draft = { ...HOME, radiusM: 200, trigger, placeName: 'Home' };
  return phone.commitAction((context) => addLocationReminder(context, taskId, draft));
}

async function simulatePositions(...positions) {
  for (const position of positions) await runUntilIdle(() => locationManager.moveTo(position));
}

function listShownBodies() {
  return notificationCenter.history.map(({ content }) => content.body);
}

describe('geofencing', () => {
  test.each([
    ['arrive', HOME, AWAY, 'You’ve arrived at Home'],
    ['leave', AWAY, HOME, 'You’re leaving Home'],
  ])('%s alerts once, at a real crossing only', async (trigger, start, other, expectedBody) => {
    await simulatePositions(start);
    await addHomeReminder(trigger);
    await phone.terminateApp();
    await phone.launchApp('background');
    await simulatePositions(other);
    expect(listShownBodies()).toEqual([]);

    await simulatePositions(start, other, start);
    expect(listShownBodies()).toEqual([expectedBody]);
    expect(locationManager.listMonitoredRegions()).toEqual([]);
    await phone.tablet.requireSync();
    expect(listReminders(phone.tablet.getContext().rows, taskId)).toMatchObject([{ sent: true }]);
  });

  test('a position that becomes unknown is not a departure', async () => {
    await addHomeReminder('leave');
    await runUntilIdle(() => locationManager.emitState(locationManager.regions[0], 'Unknown'));
    expect(listShownBodies()).toEqual([]);
    await simulatePositions(AWAY);
    expect(listShownBodies()).toEqual(['You’re leaving Home']);
  });

  test('a first reminder that is a location reminder asks to allow notifications', async () => {
    notificationCenter.permission = 'undetermined';
    await phone.renderElement(<NotificationPermissionSheet />);
    await addHomeReminder('leave');
    await runUntilIdle(undefined, 3_000);
    await runUntilIdle(() => pressButton('Allow notifications'));
    await simulatePositions(AWAY);
    expect(listShownBodies()).toEqual(['You’re leaving Home']);
  });

  test('reopening a task does not count the way travelled while it was done', async () => {
    await addHomeReminder('leave');
    await phone.commitAction((context) => completeTask(context, taskId));
    await simulatePositions(AWAY);
    await phone.commitAction((context) => reopenTask(context, taskId));
    expect(locationManager.listMonitoredRegions()).toHaveLength(1);
    expect(listShownBodies()).toEqual([]);
  });

  test('signing out stops monitoring', async () => {
    await addHomeReminder('leave');
    await runUntilIdle(() => phone.accountManager.signOut('nothing'));
    expect(locationManager.listMonitoredRegions()).toEqual([]);
  });

  test('a phone without background permission says that its reminders are off', async () => {
    locationManager.grants.background = false;
    await addHomeReminder('leave');
    await phone.renderElement(<LocationPermissionBanner />);
    expect(screen.getByText('Location reminders are off on this device')).toBeOnTheScreen();
    await runUntilIdle(() => pressButton('Turn on'));
    expect(screen.queryByText('Location reminders are off on this device')).toBeNull();
  });
});

describe('the picker', () => {
  async function openPicker() {
    locationManager.grants = { foreground: false, background: false };
    await phone.renderElement(
      <LocationReminderSheet taskId={taskId} onUseTime={jest.fn()} onClose={jest.fn()} />,
    );
  }

  async function choosePharmacy() {
    await runUntilIdle(() => fireEvent.changeText(screen.getByLabelText('Search places'), 'pharm'));
    await runUntilIdle(() => fireEvent.press(screen.getByText('Corner Pharmacy')));
  }

  test('it explains background permission before asking, then monitors the place', async () => {
    await openPicker();
    await choosePharmacy();
    const map = screen.getByLabelText('Map of a 200 m radius around the pin');
    expect(map.type).toBe(Platform.OS === 'ios' ? 'MapView' : 'View');

    await runUntilIdle(() => pressButton('Save reminder'));
    expect(locationManager.grants).toEqual({ foreground: true, background: false });
    await runUntilIdle(() => pressButton('Continue'));
    expect(locationManager.listMonitoredRegions()).toMatchObject([
      { latitude: 10, longitude: 20, radius: 200 },
    ]);
  });

  test('a refused background permission saves nothing and offers a time reminder', async () => {
    locationManager.promptAnswers.background = false;
    await openPicker();
    await choosePharmacy();
    await runUntilIdle(() => pressButton('Save reminder'));
    await runUntilIdle(() => pressButton('Continue'));
    expect(screen.getByText('Nowlane can’t use location while closed')).toBeOnTheScreen();
    expect(screen.getByText('Set a time reminder instead')).toBeOnTheScreen();
    expect(listReminders(phone.account.getContext().rows, taskId)).toEqual([]);
  });

  test('an approximate location is explained', async () => {
    locationManager.isPrecise = false;
    await openPicker();
    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  });
});
