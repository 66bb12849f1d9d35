import { describe, expect, test } from 'vitest';
import { buildEvent, buildRule, commitTask, getTestInstant, TestAccount } from '../testing';
import {
  applyDayAssignments,
  applyLeftoverDecision,
  getWrapUpTasks,
  listLeftovers,
  spreadOverWeek,
} from './leftovers';

function listLeftoverTitles({ context }, date = context.today) {
  return listLeftovers(context, date).map(({ title }) => title);
}

test('choosing a day keeps the deadline, and the task is offered again only after that day', () => {
  const account = new TestAccount();
  const { id } = account.addTask({ dueDate: '2027-01-08' });
  account.commit((context) =>
    applyLeftoverDecision(context, id, { type: 'plan', date: '2027-01-13' }),
  );
  expect(account.getRow('task', id)).toMatchObject({
    dueDate: '2027-01-08',
    plannedDate: '2027-01-13',
    deferCount: 1,
  });
  expect(listLeftoverTitles(account)).toEqual([]);
  expect(listLeftoverTitles(account, '2027-01-13')).toEqual([]);
  expect(listLeftoverTitles(account, '2027-01-14')).toEqual(['Task']);
});

test('someday clears the deadline, the day and the block', () => {
  const account = new TestAccount();
  const id = commitTask(account, { dueTime: '10:00', scheduledStart: getTestInstant('09:00') });
  account.commit((context) => applyLeftoverDecision(context, id, { type: 'someday' }));
  expect(account.getRow('task', id)).toMatchObject({
    dueAt: null,
    dueDate: null,
    plannedDate: null,
    scheduledStart: null,
  });
});

test('habits and tasks whose time is still ahead are neither wrapped up nor left over', () => {
  const account = new TestAccount({ now: '2027-01-11T18:00' });
  account.addTask({ title: 'missed', dueAt: getTestInstant('14:00') });
  account.addTask({ title: 'dinner', dueAt: getTestInstant('20:00') });
  account.addTask({ title: 'essay', dueAt: getTestInstant('23:59') });
  commitTask(account, { title: 'habit', isHabit: true, recurrence: buildRule() });
  expect(getWrapUpTasks(account.context)).toMatchObject({
    unfinished: [{ title: 'missed' }],
    remaining: [{ title: 'dinner' }, { title: 'essay' }, { title: 'habit' }],
  });
  expect(listLeftoverTitles(account, '2027-01-12')).toEqual(['missed']);
});

describe('spreading over the week', () => {
  /** Adds `taskCount` leftovers, spreads them and returns their days of the month. */
  function spreadTasks(account, taskCount, fields = {}, events = []) {
    const tasks = Array.from({ length: taskCount }, () =>
      account.addTask({ plannedDate: '2027-01-05', ...fields }),
    );
    account.commit((context) =>
      applyDayAssignments(context, spreadOverWeek(context, tasks, context.today, events)),
    );
    return tasks.map(({ id }) => Number(account.getRow('task', id).plannedDate.slice(8)));
  }

  test('balances the days', () => {
    expect(spreadTasks(new TestAccount(), 9)).toEqual([11, 12, 13, 14, 15, 16, 17, 11, 12]);
  });

  test('skips days that events or tasks have filled', () => {
    const account = new TestAccount();
    account.addTask({ plannedDate: '2027-01-12', estimateMin: 480 });
    expect(spreadTasks(account, 2, {}, [buildEvent('offsite', '09:00', '18:00')])).toEqual([
      13, 14,
    ]);
  });

  test('keeps work off the weekend', () => {
    const account = new TestAccount({ now: '2027-01-15T08:00' });
    expect(spreadTasks(account, 3, { projectId: account.workProjectId })).toEqual([15, 18, 19]);
  });

  test('stays ahead of a deadline that can still be met', () => {
    expect(spreadTasks(new TestAccount(), 4, { dueDate: '2027-01-12' })).toEqual([11, 12, 11, 12]);
  });

  test('gives a task that fits nowhere the emptiest day', () => {
    const account = new TestAccount();
    account.addTask({ plannedDate: '2027-01-11' });
    expect(spreadTasks(account, 2, { estimateMin: 900 })).toEqual([12, 13]);
  });
});
