import { describe, expect, it } from 'vitest';
import { buildRule, commitTask, TestAccount } from '../testing';
import {
  getNextTaskOccurrence,
  getPlannedStart,
  postponesSeparateDeadline,
  rescheduleTask,
  setPlannedStart,
} from '.';

describe('rescheduleTask to 2027-01-13', () => {
  it.each([
    ['plans an undated task', {}, { plannedDate: '2027-01-13', dueDate: null }],
    [
      'moves a deadline that is the only date and keeps its time',
      { dueDate: '2027-01-15', dueTime: '15:00' },
      { plannedDate: null, dueAt: '2027-01-13T15:00:00.000Z' },
    ],
    [
      'keeps a later deadline of a planned task',
      { plannedDate: '2027-01-11', dueDate: '2027-01-15' },
      { plannedDate: '2027-01-13', dueDate: '2027-01-15' },
    ],
    [
      'moves a deadline that would precede the planned day',
      { scheduledStart: '2027-01-11T10:00:00.000Z', dueDate: '2027-01-11' },
      { plannedDate: '2027-01-13', scheduledStart: null, dueDate: '2027-01-13' },
    ],
  ])('%s', (_name, draft, expected) => {
    const account = new TestAccount({ now: '2027-01-11T09:00' });
    const id = commitTask(account, draft);
    account.commit((context) => rescheduleTask(context, id, '2027-01-13'));
    expect(account.getRow('task', id)).toMatchObject(expected);
  });

  it.each([
    [{ plannedDate: '2027-01-11', dueDate: '2027-01-12' }, true],
    [{ plannedDate: '2027-01-11', dueDate: '2027-01-13' }, false],
    [{ plannedDate: '2027-01-11', dueDate: '2027-01-11' }, false],
    [{ dueDate: '2027-01-12' }, false],
  ])('reports a postponed separate deadline for %o: %s', (draft, expected) => {
    const account = new TestAccount();
    const task = account.getRow('task', commitTask(account, draft));
    expect(postponesSeparateDeadline(task, '2027-01-13', account.context)).toBe(expected);
  });

  it('does not shift a series', () => {
    const account = new TestAccount({ now: '2027-01-11T09:00' });
    const id = commitTask(account, { recurrence: buildRule({ rule: 'weekly', byWeekday: [1] }) });
    account.commit((context) => rescheduleTask(context, id, '2027-01-13'));
    const task = account.getRow('task', id);
    expect(task.dueDate).toBe('2027-01-13');
    expect(getNextTaskOccurrence(task, account.context)?.date).toBe('2027-01-18');
  });
});

describe('setPlannedStart', () => {
  it('round-trips a time block, a planned day and no plan, and keeps the deadline', () => {
    const account = new TestAccount({ now: '2027-01-11T09:00' });
    const id = commitTask(account, { dueDate: '2027-01-15' });
    for (const start of [
      { date: '2027-01-12', time: '09:40' },
      { date: '2027-01-12', time: null },
      null,
    ]) {
      account.commit((context) => setPlannedStart(context, id, start));
      const task = account.getRow('task', id);
      expect(getPlannedStart(task, account.context)).toEqual(start);
      expect(task.dueDate).toBe('2027-01-15');
    }
  });
});
