import { describe, expect, it } from 'vitest';
import { buildUpdate, getSuccessorId } from '../model';
import { listReminders } from '../rows';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import {
  completeTask,
  getDeadline,
  listOpenTasks,
  setAllDayReminderTime,
  setDeadline,
  setDueDate,
  setPlannedDate,
  setRecurrence,
  setTimeBlock,
  setTimeZone,
  stopRecurrence,
} from '.';

describe('deadlines', () => {
  it('moves a relative reminder, resets sent and clears its snooze', () => {
    const account = new TestAccount({ now: '2027-01-11T17:00' });
    const id = commitTask(account, { dueTime: '17:00' });
    const [reminder] = listReminders(account.rows, id);
    account.commit(() => [
      buildUpdate('reminder', reminder.id, {
        sent: true,
        snoozedUntil: '2027-01-11T18:00:00.000Z',
      }),
    ]);
    account.commit((context) => setDeadline(context, id, { date: '2027-01-11', time: '17:02' }));
    expect(listReminders(account.rows, id)).toMatchObject([
      { fireAt: '2027-01-11T17:02:00.000Z', sent: false, snoozedUntil: null },
    ]);
  });

  it('adds one default reminder when a task gains a time, and suspends it while undated', () => {
    const account = new TestAccount();
    const id = commitTask(account);
    for (const time of ['09:00', null, '10:00']) {
      account.commit((context) => setDeadline(context, id, time && { date: '2027-01-12', time }));
      expect(listReminders(account.rows, id)).toMatchObject([
        { fireAt: time && `2027-01-12T${time}:00.000Z` },
      ]);
    }
  });

  it('ends the series when the deadline of a recurring task is cleared', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ rule: 'daily' }), isHabit: true });
    account.commit((context) => setDeadline(context, id, null));
    expect(account.getRow('task', id)).toMatchObject({
      dueDate: null,
      recurrenceId: null,
      isHabit: false,
    });
  });

  it('keeps the time within the logical day when only the date changes', () => {
    const account = new TestAccount({ settings: { dayStartHour: 4 } });
    const id = commitTask(account, { dueDate: '2027-01-12', dueTime: '01:00' });
    account.commit((context) => setDueDate(context, id, '2027-01-12'));
    expect(account.getRow('task', id).dueAt).toBe('2027-01-13T01:00:00.000Z');
  });
});

describe('planning', () => {
  it('keeps plannedDate consistent with the time block and never changes the deadline', () => {
    const account = new TestAccount({ settings: { dayStartHour: 4 } });
    const id = commitTask(account, { dueDate: '2027-01-20' });
    account.commit((context) => setTimeBlock(context, id, { startAt: '2027-01-12T01:00:00.000Z' }));
    account.commit((context) => setTimeBlock(context, id, null));
    expect(account.getRow('task', id)).toMatchObject({
      plannedDate: '2027-01-11',
      scheduledStart: null,
    });
    account.undoLastCommit();
    account.commit((context) => setPlannedDate(context, id, '2027-01-13'));
    expect(account.getRow('task', id)).toMatchObject({
      plannedDate: '2027-01-13',
      scheduledStart: null,
      dueDate: '2027-01-20',
    });
  });

  it('counts a deferral only when the planned day had arrived', () => {
    const account = new TestAccount();
    const id = commitTask(account);
    for (const date of ['2027-01-11', '2027-01-12', '2027-01-13']) {
      account.commit((context) => setPlannedDate(context, id, date));
    }
    expect(account.getRow('task', id).deferCount).toBe(1);
  });
});

describe('recurrence editing', () => {
  it('keeps a moved instance when only the end of the rule changes', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ rule: 'weekly' }) });
    const rule = account.getRow('recurrence', account.getRow('task', id).recurrenceId);
    account.commit((context) => setDueDate(context, id, '2027-01-13'));
    account.commit((context) =>
      setRecurrence(context, id, { ...rule, until: '2027-01-15T00:00:00.000Z' }),
    );
    expect(account.getRow('task', id).dueDate).toBe('2027-01-13');
    account.commit((context) => completeTask(context, id));
    expect(listOpenTasks(account.rows)).toEqual([]);
  });

  it('moves to the upcoming date of a new pattern without repeating the completed one', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ rule: 'weekly' }) });
    account.commit((context) => completeTask(context, id));
    account.commit((context) => setRecurrence(context, getSuccessorId(id), buildRule()));
    expect(listOpenTasks(account.rows)).toMatchObject([{ dueDate: '2027-01-12', seriesId: id }]);
  });

  it('creates no successor after the recurrence is stopped', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule() });
    account.commit((context) => stopRecurrence(context, id));
    account.commit((context) => completeTask(context, id));
    expect(listOpenTasks(account.rows)).toEqual([]);
  });
});

describe('account time settings', () => {
  const timeZone = 'Asia/Bangkok';
  const recurrence = buildRule({ time: '08:00', timeZone });

  it('keeps the instant of a one-off task and the wall-clock time of a recurring one', () => {
    const account = new TestAccount({ timeZone });
    commitTask(account, { dueDate: '2027-01-20', dueTime: '16:00' });
    const dailyId = commitTask(account, { recurrence });
    account.commit((context) => setTimeZone(context, 'Europe/Berlin'));
    expect(account.getRow('task', dailyId).dueAt).toBe('2027-01-12T07:00:00.000Z');
    expect(listReminders(account.rows, dailyId)).toMatchObject([
      { fireAt: '2027-01-12T07:00:00.000Z' },
    ]);
    account.commit((context) => completeTask(context, dailyId));
    expect(listOpenTasks(account.rows).map((task) => getDeadline(task, account.context))).toEqual([
      { date: '2027-01-20', time: '10:00' },
      { date: '2027-01-13', time: '08:00' },
    ]);
  });

  it('leaves the recurring task of another member in its zone', () => {
    const account = new TestAccount({ timeZone });
    const assigneeId = addProjectMember(account, account.personalProjectId);
    commitTask(account, { recurrence, assigneeId });
    expect(setTimeZone(account.context, 'Europe/Berlin')).toMatchObject([{ entity: 'user' }]);
  });

  it('moves pending all-day reminders and does not deliver past ones again', () => {
    const account = new TestAccount();
    const ids = ['2027-01-05', '2027-01-20'].map((dueDate) =>
      commitTask(account, { dueDate, reminderOffsetMin: 0 }),
    );
    account.commit((context) => setAllDayReminderTime(context, '07:30'));
    expect(ids.flatMap((id) => listReminders(account.rows, id))).toMatchObject([
      { sent: true },
      { sent: false, fireAt: '2027-01-20T07:30:00.000Z' },
    ]);
  });
});
