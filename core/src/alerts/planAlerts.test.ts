import { describe, expect, test } from 'vitest';
import { extendSession, pauseSession, resumeSession, startSession, stopSession } from '../focus';
import { buildDelete, buildUpdate, getSuccessorId, LIMITS } from '../model';
import {
  addAbsoluteReminder,
  addLocationReminder,
  addRelativeReminder,
  deleteReminder,
  listGeofences,
  setFollowUpEnabled,
  triggerLocationReminder,
} from '../reminders';
import { listReminders } from '../rows';
import { completeTask, setDeadline, setTimeBlock, skipOccurrence } from '../tasks';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { MINUTES_PER_DAY, toInstant } from '../time';
import { MAX_PENDING_ALERTS } from './alert';
import { acknowledgeAlert, completeAlertTask, snoozeAlert } from './alertActions';
import { planAlerts } from './planAlerts';
import { MAX_FOLLOW_UPS_PER_DAY } from './reminderAlerts';
import { listUpcomingAlerts } from './upcomingAlerts';

/** Returns `MM-DDTHH:mm` in UTC for each alert of one list of the plan. */
function listTimes(account, listName = 'pending') {
  return planAlerts(account.context)[listName].map(({ fireAt }) => fireAt.slice(5, 16));
}

function setDueTime(account, taskId, time) {
  account.commit((context) => setDeadline(context, taskId, { date: '2027-01-11', time }));
}

/** The task is due on 01-11 and has the default reminder. */
function addTimedTask(account, time) {
  const taskId = commitTask(account);
  setDueTime(account, taskId, time);
  return taskId;
}

function commitAt(account, localDateTime, action) {
  account.setTime(`2027-${localDateTime}`);
  return account.commit(action);
}

function getMissedAlertAt(account, localDateTime) {
  account.setTime(`2027-${localDateTime}`);
  return planAlerts(account.context).missed[0];
}

describe('reminders', () => {
  test.each([
    ['completing the task', (context, id) => completeTask(context, id)],
    ['deleting the task', (_context, id) => [buildDelete('task', id)]],
    [
      'archiving the project',
      ({ settings }) => [buildUpdate('project', settings.defaultProjectId, { archived: true })],
    ],
  ])('%s leaves nothing pending', (_name, action) => {
    const account = new TestAccount();
    const taskId = addTimedTask(account, '17:00');
    expect(listTimes(account)).toEqual(['01-11T17:00']);
    commitAt(account, '01-11T12:00', (context) => action(context, taskId));
    expect(listTimes(account)).toEqual([]);
  });

  test('a new due time replaces a snooze', () => {
    const account = new TestAccount();
    const taskId = addTimedTask(account, '17:00');
    const alert = getMissedAlertAt(account, '01-11T17:00');
    account.commit((context) => snoozeAlert(context, alert, 60));
    expect(listTimes(account)).toEqual(['01-11T18:00']);
    setDueTime(account, taskId, '17:02');
    expect(listTimes(account)).toEqual(['01-11T17:02']);
    expect(account.commit((context) => snoozeAlert(context, alert))).toEqual([]);
  });

  test('a repeated Snooze keeps the first time, and a snoozed alert can be snoozed again', () => {
    const account = new TestAccount();
    addTimedTask(account, '09:00');
    const alert = getMissedAlertAt(account, '01-11T09:00');
    account.commit((context) => snoozeAlert(context, alert));
    expect(commitAt(account, '01-11T09:01', (context) => snoozeAlert(context, alert))).toEqual([]);
    const snoozedAlert = getMissedAlertAt(account, '01-11T09:10');
    account.commit((context) => snoozeAlert(context, snoozedAlert));
    expect(listTimes(account)).toEqual(['01-11T09:20']);
  });

  test('a missed reminder is due for an hour and listed for a week', () => {
    const account = new TestAccount();
    addTimedTask(account, '09:00');
    account.setTime('2027-01-11T10:00');
    expect(listTimes(account, 'due')).toEqual(['01-11T09:00']);
    account.setTime('2027-01-18T09:00');
    expect(planAlerts(account.context)).toMatchObject({ due: [], missed: [{ kind: 'reminder' }] });
    expect(getMissedAlertAt(account, '01-18T09:01')).toBeUndefined();
  });

  test('an edit that puts a reminder in the past raises no alert', () => {
    const account = new TestAccount({ now: '2027-01-11T09:10' });
    addTimedTask(account, '09:00');
    expect(listTimes(account, 'missed')).toEqual([]);
    setDueTime(account, addTimedTask(account, '17:00'), '09:05');
    expect(listTimes(account, 'due')).toEqual([]);
  });

  test('an all-day reminder fires at 09:00 in the account’s zone', () => {
    const account = new TestAccount({ timeZone: 'America/New_York' });
    const { id } = account.addTask({ dueDate: '2027-07-20' });
    account.commit((context) => addRelativeReminder(context, id, 0));
    expect(listTimes(account)).toEqual(['07-20T13:00']);
  });

  test('an absolute reminder in the past or at an existing time is refused', () => {
    const account = new TestAccount();
    const taskId = addTimedTask(account, '17:00');
    for (const fireAt of ['2027-01-11T07:00:00.000Z', '2027-01-11T17:00:00.000Z']) {
      expect(addAbsoluteReminder(account.context, taskId, fireAt)).toEqual([]);
    }
  });

  test('a reminder beyond the capacity is still listed as upcoming', () => {
    const account = new TestAccount();
    commitTask(account, { recurrence: buildRule({ time: '10:00' }) });
    commitTask(account, { dueDate: '2027-06-01', dueTime: '09:00' });
    const alerts = listUpcomingAlerts(account.context, planAlerts(account.context).pending);
    expect(alerts.map(({ fireAt }) => fireAt.slice(5, 16))).toEqual(['01-11T10:00', '06-01T09:00']);
  });

  test('the timer and the earliest alerts share the capacity', () => {
    const account = new TestAccount();
    for (let index = 100; index > 0; index--) {
      const fireAt = toInstant(account.now.getTime() + index * 1_000);
      account.addRow('reminder', { taskId: account.addTask().id, fireAt });
    }
    account.commit(startSession);
    const { pending } = planAlerts(account.context);
    expect(pending).toHaveLength(MAX_PENDING_ALERTS);
    expect(pending.slice(-2)).toMatchObject([
      { fireAt: '2027-01-11T08:01:03.000Z' },
      { kind: 'timer' },
    ]);
  });
});

describe('recurring tasks', () => {
  function createDailyTask(time, options) {
    const account = new TestAccount({ settings: { defaultReminderEnabled: false }, ...options });
    const { today: startDate, timeZone } = account.context;
    const taskId = commitTask(account, { recurrence: buildRule({ time, startDate, timeZone }) });
    account.commit((context) => addRelativeReminder(context, taskId, options?.offsetMin ?? 15));
    return { account, taskId };
  }

  test('the next day has the same alert whether the task is completed or ignored', () => {
    const { account, taskId } = createDailyTask('10:00');
    const [, projectedAlert] = planAlerts(account.context).pending;
    expect(projectedAlert.fireAt).toBe('2027-01-12T09:45:00.000Z');
    commitAt(account, '01-11T09:50', (context) => completeTask(context, taskId));
    expect(planAlerts(account.context).pending[0].id).toBe(projectedAlert.id);
  });

  test('a series that was ignored for a month is missed once and still scheduled', () => {
    const { account } = createDailyTask('10:00');
    account.setTime('2027-02-11T12:00');
    expect(listTimes(account, 'missed')).toEqual(['02-11T09:45']);
    expect(listTimes(account).slice(0, 2)).toEqual(['02-12T09:45', '02-13T09:45']);
  });

  test('later occurrences keep their wall-clock time across daylight saving', () => {
    const options = { now: '2027-03-13T07:00', timeZone: 'America/New_York', offsetMin: 0 };
    const { account } = createDailyTask('09:00', options);
    expect(listTimes(account).slice(0, 2)).toEqual(['03-13T14:00', '03-14T13:00']);
  });

  test('an offset longer than the interval alerts for each later occurrence', () => {
    const { account } = createDailyTask('10:00', { offsetMin: 7 * MINUTES_PER_DAY });
    expect(planAlerts(account.context).pending[0]).toMatchObject({
      fireAt: '2027-01-11T10:00:00.000Z',
      occurrenceDate: '2027-01-18',
    });
  });

  test.each(['01-11', '01-13'])('Done, delivered three times, completes %s once', (date) => {
    const { account, taskId } = createDailyTask('10:00');
    const alert = getMissedAlertAt(account, `${date}T09:45`);
    const results = [1, 2, 3].map(() =>
      account.commit((context) => completeAlertTask(context, alert)),
    );
    expect(results.slice(1)).toEqual([[], []]);
    expect(account.getRow('task', taskId)).toMatchObject({
      status: 'done',
      occurrenceDate: `2027-${date}`,
    });
    expect(listTimes(account)[0]).toBe(date === '01-11' ? '01-12T09:45' : '01-14T09:45');
  });

  test('Done after a snooze past midnight completes the snoozed occurrence', () => {
    const { account, taskId } = createDailyTask('22:00', { now: '2027-01-10T12:00', offsetMin: 0 });
    const alert = getMissedAlertAt(account, '01-10T22:00');
    account.commit((context) => snoozeAlert(context, alert, 140));
    const snoozedAlert = getMissedAlertAt(account, '01-11T00:20');
    account.commit((context) => completeAlertTask(context, snoozedAlert));
    expect(account.getRow('task', taskId)).toMatchObject({
      status: 'done',
      occurrenceDate: '2027-01-10',
    });
    expect(account.getRow('task', getSuccessorId(taskId)).dueAt).toBe('2027-01-11T22:00:00.000Z');
  });
});

describe('follow-ups', () => {
  function addFollowUpTask(account, time) {
    const taskId = addTimedTask(account, time);
    account.commit((context) => setFollowUpEnabled(context, taskId, true));
    return taskId;
  }

  test('they come after 5, 15 and 45 minutes, each replacing the last, until a response', () => {
    const account = new TestAccount();
    addFollowUpTask(account, '09:00');
    expect(listTimes(account)).toEqual([
      '01-11T09:00',
      '01-11T09:05',
      '01-11T09:15',
      '01-11T09:45',
    ]);
    account.setTime('2027-01-11T09:06');
    const { elapsed } = planAlerts(account.context);
    expect(elapsed).toMatchObject([{ kind: 'followUp' }]);
    account.commit((context) => acknowledgeAlert(context, elapsed[0]));
    expect(planAlerts(account.context)).toMatchObject({ pending: [], elapsed: [], missed: [] });
  });

  test('they are silent while the task’s timer runs, and do not fire late when it stops', () => {
    const account = new TestAccount();
    const taskId = addFollowUpTask(account, '09:00');
    commitAt(account, '01-11T08:55', (context) => startSession(context, { taskId }));
    expect(listTimes(account)).toEqual(['01-11T09:00', '01-11T09:20']);
    commitAt(account, '01-11T09:20', stopSession);
    expect(planAlerts(account.context)).toMatchObject({ pending: [], due: [], missed: [] });
  });

  test('they stay on when the first reminder is replaced by another', () => {
    const account = new TestAccount();
    const taskId = addFollowUpTask(account, '10:00');
    const [{ id }] = listReminders(account.context.rows, taskId);
    account.commit((context) => addRelativeReminder(context, taskId, 60));
    account.commit((context) => deleteReminder(context, id));
    expect(listTimes(account)).toEqual([
      '01-11T09:00',
      '01-11T09:05',
      '01-11T09:15',
      '01-11T09:45',
    ]);
  });

  test('they have a daily cap, which drops no reminder', () => {
    const account = new TestAccount();
    for (let hour = 10; hour < 20; hour++) addFollowUpTask(account, `${hour}:00`);
    const kinds = planAlerts(account.context).pending.map(({ kind }) => kind);
    expect(kinds.filter((kind) => kind === 'followUp')).toHaveLength(MAX_FOLLOW_UPS_PER_DAY);
    expect(kinds.filter((kind) => kind === 'reminder')).toHaveLength(10);
    account.setTime('2027-01-11T18:30');
    expect(listTimes(account)).toEqual(['01-11T19:00']);
  });
});

describe('time blocks and prompts', () => {
  const block = { startAt: '2027-01-11T10:00:00.000Z' };

  test('starting the timer early replaces the start alert with the timer’s', () => {
    const account = new TestAccount();
    const taskId = commitTask(account);
    account.commit((context) => setTimeBlock(context, taskId, block));
    expect(planAlerts(account.context).pending).toMatchObject([{ kind: 'blockStart' }]);
    commitAt(account, '01-11T09:55', (context) => startSession(context, { taskId }));
    expect(listTimes(account)).toEqual(['01-11T10:20']);
  });

  test('a daily block has the same later alerts whether it is completed or ignored', () => {
    const account = new TestAccount();
    const taskId = commitTask(account, { recurrence: buildRule({ time: null }) });
    account.commit((context) => setTimeBlock(context, taskId, block));
    const [, { id, occurrenceDate }] = planAlerts(account.context).pending;
    commitAt(account, '01-11T11:00', (context) => completeTask(context, taskId));
    expect(planAlerts(account.context).pending[0]).toMatchObject({ id, occurrenceDate });
    account.setTime('2027-01-20T08:00');
    expect(listTimes(account).slice(0, 2)).toEqual(['01-20T10:00', '01-21T10:00']);
  });

  test('a block is snoozed once, without giving its task a reminder', () => {
    const account = new TestAccount();
    const taskId = commitTask(account);
    account.commit((context) => setTimeBlock(context, taskId, block));
    const [alert] = planAlerts(account.context).pending;
    commitAt(account, '01-11T10:00', (context) => snoozeAlert(context, alert));
    commitAt(account, '01-11T10:01', (context) => snoozeAlert(context, alert));
    expect(listTimes(account)).toEqual(['01-11T10:10']);
    expect(listReminders(account.context.rows, taskId)).toEqual([]);

    const snoozedAlert = getMissedAlertAt(account, '01-11T10:10');
    account.commit((context) => acknowledgeAlert(context, snoozedAlert));
    expect(listTimes(account, 'missed')).toEqual([]);
  });

  test('a block that starts at the time of a reminder adds no alert', () => {
    const account = new TestAccount();
    const taskId = addTimedTask(account, '10:00');
    account.commit((context) => setTimeBlock(context, taskId, block));
    expect(planAlerts(account.context).pending).toMatchObject([{ kind: 'reminder' }]);
  });

  test('a block is silent when it is another member’s or the setting is off', () => {
    const account = new TestAccount();
    const assigneeId = addProjectMember(account, account.personalProjectId);
    account.addTask({ assigneeId, scheduledStart: block.startAt });
    expect(listTimes(account)).toEqual([]);
    account.addTask({ scheduledStart: block.startAt });
    account.commit(({ userId }) => [
      buildUpdate('settings', userId, { blockStartReminderEnabled: false }),
    ]);
    expect(listTimes(account)).toEqual([]);
  });

  test('planning prompts are scheduled for a week', () => {
    const account = new TestAccount({
      settings: { morningPromptTime: '07:30', eveningPromptTime: '18:00' },
    });
    expect(listTimes(account).slice(0, 2)).toEqual(['01-11T18:00', '01-12T07:30']);
    expect(listTimes(account).at(-1)).toBe('01-17T18:00');
  });
});

describe('the timer', () => {
  test('a pause removes its alert, and resuming or extending moves it', () => {
    const account = new TestAccount();
    commitAt(account, '01-11T22:00', startSession);
    commitAt(account, '01-11T22:10', pauseSession);
    expect(listTimes(account)).toEqual([]);
    commitAt(account, '01-12T06:10', resumeSession);
    expect(listTimes(account)).toEqual(['01-12T06:25']);
    account.commit((context) => extendSession(context, 5));
    expect(listTimes(account)).toEqual(['01-12T06:30']);
  });

  test('each overtime chime replaces the last, until the timer counts as forgotten', () => {
    const account = new TestAccount({ settings: { overtimeChimeMin: 30 } });
    commitAt(account, '01-11T10:00', startSession);
    expect(listTimes(account)).toEqual([
      '01-11T10:25',
      '01-11T10:55',
      '01-11T11:25',
      '01-11T11:55',
    ]);
    account.setTime('2027-01-11T11:00');
    expect(listTimes(account, 'elapsed')).toEqual(['01-11T10:55']);
  });

  test('a new session or break replaces the alert of the previous one', () => {
    const account = new TestAccount();
    commitAt(account, '01-11T10:00', startSession);
    commitAt(account, '01-11T10:23', stopSession);
    account.commit(startSession);
    expect(listTimes(account)).toEqual(['01-11T10:48']);
    commitAt(account, '01-11T10:48', (context) => startSession(context, { kind: 'short' }));
    expect(listTimes(account)).toEqual(['01-11T10:53']);
    expect(listTimes(account, 'elapsed')).toEqual([]);
  });
});

describe('location reminders', () => {
  const draft = { lat: 10, lng: 20, radiusM: 200, trigger: 'leave', placeName: 'Home' };

  test('one is due once, after the transition that it awaits, and can be snoozed', () => {
    const account = new TestAccount();
    const taskId = commitTask(account);
    const [{ id }] = account.commit((context) => addLocationReminder(context, taskId, draft));
    const changeCounts = ['arrive', 'leave', 'leave'].map(
      (transition) =>
        account.commit((context) => triggerLocationReminder(context, id, transition)).length,
    );
    expect(changeCounts).toEqual([0, 1, 0]);
    const { due } = planAlerts(account.context);
    expect(due).toMatchObject([{ kind: 'location', taskId }]);
    account.commit((context) => snoozeAlert(context, due[0]));
    expect([listTimes(account), listTimes(account, 'elapsed')]).toEqual([['01-11T08:10'], []]);
  });

  test('a skipped occurrence gives the same reminder a new alert', () => {
    const account = new TestAccount();
    const taskId = commitTask(account, { recurrence: buildRule() });
    const [{ id }] = account.commit((context) => addLocationReminder(context, taskId, draft));
    const [firstAlert, secondAlert] = [1, 2].map(() => {
      account.commit((context) => skipOccurrence(context, taskId));
      account.commit((context) => triggerLocationReminder(context, id, 'leave'));
      return planAlerts(account.context).due[0];
    });
    expect(secondAlert.id).not.toBe(firstAlert.id);
  });

  test('the 21st is refused until another ends', () => {
    const account = new TestAccount();
    const taskIds = Array.from({ length: 21 }, () => commitTask(account));
    const results = taskIds.map((id) =>
      account.commit((context) => addLocationReminder(context, id, draft)),
    );
    expect(results.at(-1)).toEqual([]);
    expect(listGeofences(account.rows)).toHaveLength(LIMITS.activeLocationReminders);
    account.commit((context) => completeTask(context, taskIds[0]));
    expect(addLocationReminder(account.context, taskIds[20], draft)).toHaveLength(1);
  });
});
