import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { archiveProject, deleteProject, restoreProject } from '../projects';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { getLogicalDate } from '../time';
import {
  completeTask,
  countProjectTasks,
  countUndatedTasks,
  deleteTask,
  getDueDate,
  isOverdue,
  listCompletedTasksBetween,
  listDeletedTasks,
  listOpenTasks,
  listOpenTasksBetween,
  listOpenTasksThrough,
  listTags,
  listUndatedTasks,
} from '.';

describe('logical dates', () => {
  it('keeps an all-day task on its date, and on time, until the local day ends', () => {
    const account = new TestAccount({ timeZone: 'America/New_York', now: '2027-07-20T23:00' });
    const task = account.addTask({ dueDate: '2027-07-20' });
    expect(getDueDate(task, account.context)).toBe('2027-07-20');
    expect(isOverdue(task, account.context)).toBe(false);
  });

  it('groups tasks on both sides of UTC midnight under their local date', () => {
    const account = new TestAccount({ timeZone: 'America/Los_Angeles' });
    for (const dueTime of ['16:59', '17:00'])
      commitTask(account, { dueDate: '2027-03-20', dueTime });
    expect(listOpenTasksBetween(account.context, '2027-03-20', '2027-03-20')).toHaveLength(2);
    expect(listOpenTasksBetween(account.context, '2027-03-21', '2027-03-21')).toEqual([]);
  });

  it.each([
    ['01:30', false],
    ['04:00', true],
  ])(
    'lists yesterday’s task at %s with overdue %s when the day starts at 04:00',
    (time, expected) => {
      const account = new TestAccount({ now: `2027-01-12T${time}`, settings: { dayStartHour: 4 } });
      const task = account.addTask({ dueDate: '2027-01-11' });
      expect(listOpenTasksThrough(account.context, account.context.today)).toEqual([task]);
      expect(isOverdue(task, account.context)).toBe(expected);
      expect(isOverdue({ ...task, isHabit: true }, account.context)).toBe(false);
    },
  );

  it('lists an occurrence before the day start under the previous date', () => {
    const account = new TestAccount({ now: '2027-01-11T12:00', settings: { dayStartHour: 5 } });
    commitTask(account, { recurrence: buildRule({ time: '02:00' }) });
    expect(listOpenTasksThrough(account.context, '2027-01-11')).toMatchObject([
      { dueAt: '2027-01-12T02:00:00.000Z' },
    ]);
  });

  it('attributes a completion before the day start to the previous date', () => {
    const account = new TestAccount({ now: '2027-01-12T01:00', settings: { dayStartHour: 3 } });
    const id = commitTask(account);
    account.commit((context) => completeTask(context, id));
    expect(listCompletedTasksBetween(account.context, '2027-01-11', '2027-01-11')).toMatchObject([
      { id },
    ]);
    expect(listCompletedTasksBetween(account.context, '2027-01-12', '2027-01-12')).toEqual([]);
  });

  it('finds the same tasks as a scan for extreme offsets and any day start', () => {
    const instant = fc
      .integer({ min: 0, max: 120 })
      .map((hour) => new Date(Date.UTC(2027, 0, 9, hour)).toISOString());
    fc.assert(
      fc.property(
        fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'Asia/Kathmandu'),
        fc.integer({ min: 0, max: 12 }),
        fc.array(fc.record({ dueAt: instant, scheduledStart: instant }), { minLength: 10 }),
        (timeZone, dayStartHour, drafts) => {
          const account = new TestAccount({ timeZone, settings: { dayStartHour } });
          const expectedTasks = drafts
            .map((fields) => account.addTask(fields))
            .filter((task) =>
              [task.dueAt, task.scheduledStart].some(
                (value) => getLogicalDate(value, timeZone, dayStartHour) === '2027-01-11',
              ),
            );
          expect(listOpenTasksBetween(account.context, '2027-01-11', '2027-01-11')).toEqual(
            expectedTasks,
          );
        },
      ),
      { seed: 20270111 },
    );
  });
});

describe('task lists', () => {
  it('hides the tasks of an archived or deleted project until it is restored', () => {
    const account = new TestAccount();
    account.addTask({ tags: ['home'] });
    account.addTask({ plannedDate: '2027-01-11' });
    for (const [action, taskCount, tags] of [
      [archiveProject, 0, ['home']],
      [deleteProject, 0, []],
      [restoreProject, 1, ['home']],
    ]) {
      account.commit((context) => action(context, account.personalProjectId));
      expect(listOpenTasks(account.rows)).toHaveLength(2 * taskCount);
      expect(listOpenTasksThrough(account.context, '2027-01-11')).toHaveLength(taskCount);
      expect(countUndatedTasks(account.context)).toBe(taskCount);
      expect(listTags(account.rows)).toEqual(tags);
      expect(countProjectTasks(account.rows, account.personalProjectId)).toBe(2);
    }
  });

  it('leaves the tasks of other members out of the undated ones', () => {
    const account = new TestAccount();
    const ownTasks = [null, account.userId].map((assigneeId) => account.addTask({ assigneeId }));
    account.addTask({ assigneeId: addProjectMember(account, account.personalProjectId) });
    expect(listUndatedTasks(account.context)).toEqual(ownTasks);
    expect(countUndatedTasks(account.context)).toBe(2);
  });

  it('returns the same array after an unrelated edit', () => {
    const account = new TestAccount();
    const { id } = account.addTask();
    const tasks = listOpenTasks(account.rows);
    account.addRow('subtask', { taskId: id, title: 'A' });
    expect(listOpenTasks(account.rows)).toBe(tasks);
  });

  it('lists a deleted task for 30 days', () => {
    const account = new TestAccount();
    const { id } = account.addTask();
    account.commit((context) => deleteTask(context, id));
    account.setTime('2027-02-10T07:59');
    expect(listDeletedTasks(account.context)).toMatchObject([{ id }]);
    account.setTime('2027-02-10T08:00');
    expect(listDeletedTasks(account.context)).toEqual([]);
  });
});
