import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TASK_STATUSES, type Task } from '../model';
import {
  archiveProject,
  countRestorableDays,
  deleteProject,
  listDeletedProjects,
} from '../projects';
import { completeTask, setTimeZone, updateTask } from '../tasks';
import { addProjectMember, TestAccount } from '../testing';
import { addDays } from '../time';
import { listBoardTasks } from './boardColumns';
import { listDateGroups } from './dateGroups';
import { countOpenTasks, getProjectProgress, listProjectGroups } from './projectGroups';
import {
  DEFAULT_TASK_FILTER,
  getFilterTargetProject,
  pruneTaskFilter,
  type TaskFilter,
} from './taskFilter';

function listTitles(tasks: readonly Task[]) {
  return tasks.map(({ title }) => title);
}

function describeGroups(account: TestAccount, filter: Partial<TaskFilter> = {}) {
  return listDateGroups(account.context, { ...DEFAULT_TASK_FILTER, ...filter }).map(
    (group) =>
      `${'date' in group ? `${group.type} ${group.date}` : group.type}: ${listTitles(group.tasks).join(', ')}`,
  );
}

describe('listDateGroups', () => {
  test('groups by day for a week and then by month', () => {
    const account = new TestAccount();
    for (const day of ['01-10', '01-11', '01-17', '01-18', '01-31', '02-01', '02-28']) {
      account.addTask({ title: day, dueDate: `2027-${day}` });
    }
    account.addTask({ title: 'Someday' });
    expect(describeGroups(account)).toEqual([
      'overdue: 01-10',
      'day 2027-01-11: 01-11',
      'day 2027-01-17: 01-17',
      'month 2027-01-18: 01-18, 01-31',
      'month 2027-02-01: 02-01, 02-28',
      'undated: Someday',
    ]);
  });

  test('uses the earlier of plan and deadline, with timed tasks first', () => {
    const account = new TestAccount();
    account.addTask({ title: 'Planned', plannedDate: '2027-01-12', dueDate: '2027-01-15' });
    account.addTask({
      title: 'Afternoon',
      dueAt: '2027-01-12T15:00:00.000Z',
      plannedDate: '2027-01-14',
    });
    account.addTask({
      title: 'Morning',
      scheduledStart: '2027-01-12T09:00:00.000Z',
      plannedDate: '2027-01-12',
    });
    expect(describeGroups(account)).toEqual(['day 2027-01-12: Morning, Afternoon, Planned']);
  });

  test('carries a missed plan and a missed habit over to today', () => {
    const account = new TestAccount();
    account.addTask({ title: 'Plan', plannedDate: '2027-01-08' });
    account.addTask({ title: 'Habit', dueDate: '2027-01-09', isHabit: true });
    expect(describeGroups(account)).toEqual(['day 2027-01-11: Plan, Habit']);
  });

  test('groups tasks on both sides of UTC midnight by the date of the account', () => {
    const account = new TestAccount({ now: '2027-03-19T08:00', timeZone: 'America/Los_Angeles' });
    account.addTask({ title: '16:59', dueAt: '2027-03-20T23:59:00.000Z' });
    account.addTask({ title: '17:00', dueAt: '2027-03-21T00:00:00.000Z' });
    account.addTask({ title: 'All day', dueDate: '2027-03-20' });
    expect(describeGroups(account)).toEqual(['day 2027-03-20: 16:59, 17:00, All day']);

    account.commit((context) => setTimeZone(context, 'Europe/London'));
    expect(describeGroups(account)).toEqual([
      'day 2027-03-20: 16:59, All day',
      'day 2027-03-21: 17:00',
    ]);
  });

  test('moves a task to overdue at the start of the next logical day', () => {
    const account = new TestAccount({ now: '2027-01-12T01:30', settings: { dayStartHour: 4 } });
    account.addTask({ dueDate: '2027-01-11' });
    expect(describeGroups(account)).toEqual(['day 2027-01-11: Task']);
    account.setTime('2027-01-12T04:00');
    expect(describeGroups(account)).toEqual(['overdue: Task']);
  });

  test('lists completed tasks only with showCompleted, newest first', () => {
    const account = new TestAccount();
    for (const day of ['09', '10', '11']) {
      account.addTask({ title: day, status: 'done', completedAt: `2027-01-${day}T07:00:00.000Z` });
    }
    expect(describeGroups(account)).toEqual([]);
    expect(describeGroups(account, { showCompleted: true })).toEqual([
      'day 2027-01-11: 11',
      'completed: 10, 09',
    ]);
  });
});

describe('filters', () => {
  test('combine criteria with AND and the values of one criterion with OR', () => {
    const account = new TestAccount();
    const projectId = account.workProjectId;
    const memberId = addProjectMember(account, projectId);
    account.addTask({ title: 'A', tags: ['calls'] });
    account.addTask({ title: 'B', projectId, tags: ['calls'], assigneeId: memberId });
    account.addTask({ title: 'C', projectId, tags: ['errands'] });

    expect(describeGroups(account, { kind: 'personal' })).toEqual(['undated: A']);
    expect(describeGroups(account, { assigneeIds: [null] })).toEqual(['undated: A, C']);
    expect(describeGroups(account, { tags: ['calls', 'errands'] })).toEqual(['undated: A, B, C']);
    expect(describeGroups(account, { tags: ['calls'], projectIds: [projectId] })).toEqual([
      'undated: B',
    ]);
  });

  test('a new task goes to a matching project, and to a shared one only if it alone is selected', () => {
    const account = new TestAccount();
    const { personalProjectId, workProjectId } = account;
    const clientProjectId = account.addRow('project', { name: 'Client', kind: 'work' }).id;
    const getTargetId = (filter: Partial<TaskFilter>) =>
      getFilterTargetProject(account.context, { ...DEFAULT_TASK_FILTER, ...filter })?.id;
    expect(getTargetId({ tags: ['calls'] })).toBeUndefined();
    expect(getTargetId({ kind: 'work' })).toBe(workProjectId);
    expect(getTargetId({ projectIds: [workProjectId, personalProjectId] })).toBe(personalProjectId);

    addProjectMember(account, workProjectId);
    expect(getTargetId({ kind: 'work' })).toBe(clientProjectId);
    expect(getTargetId({ projectIds: [workProjectId] })).toBe(workProjectId);
  });

  test('an archived project leaves the views and the stored filter', () => {
    const account = new TestAccount();
    const projectId = account.workProjectId;
    const memberId = addProjectMember(account, projectId);
    account.addTask({ projectId });
    expect(listDateGroups(account.context, DEFAULT_TASK_FILTER)).toHaveLength(1);

    account.commit((context) => archiveProject(context, projectId));
    expect(listDateGroups(account.context, DEFAULT_TASK_FILTER)).toEqual([]);
    const filter = { ...DEFAULT_TASK_FILTER, projectIds: [projectId], assigneeIds: [memberId] };
    expect(pruneTaskFilter(account.rows, filter)).toEqual(DEFAULT_TASK_FILTER);
  });

  test('every view lists each matching open task exactly once', () => {
    const dateArbitrary = fc.option(
      fc.integer({ min: -5, max: 60 }).map((days) => addDays('2027-01-11', days)),
    );
    const tagsArbitrary = fc.subarray(['a', 'b']);
    const taskArbitrary = fc.record({
      dueDate: dateArbitrary,
      plannedDate: dateArbitrary,
      tags: tagsArbitrary,
      status: fc.constantFrom(...TASK_STATUSES),
    });
    fc.assert(
      fc.property(fc.array(taskArbitrary), tagsArbitrary, (drafts, tags) => {
        const account = new TestAccount();
        const filter = { ...DEFAULT_TASK_FILTER, tags };
        const tasks = drafts.map((draft, index) =>
          account.addTask({ ...draft, title: String(index) }),
        );
        const expected = listTitles(
          tasks.filter(
            (task) =>
              task.status !== 'done' &&
              (tags.length === 0 || tags.some((tag) => task.tags.includes(tag))),
          ),
        ).sort();

        const { context, rows } = account;
        for (const actual of [
          listDateGroups(context, filter).flatMap((group) => group.tasks),
          listProjectGroups(rows, filter).flatMap((group) => group.openTasks),
          [...listBoardTasks(context, 'todo', filter), ...listBoardTasks(context, 'doing', filter)],
        ]) {
          expect(listTitles(actual).sort()).toEqual(expected);
        }
        expect(countOpenTasks(rows, filter)).toBe(expected.length);
      }),
      { seed: 1 },
    );
  });
});

describe('listBoardTasks', () => {
  test('Done holds the last seven days unless showCompleted is set', () => {
    const account = new TestAccount();
    account.addTask({ title: 'Old', status: 'done', completedAt: '2027-01-04T23:59:00.000Z' });
    account.addTask({ title: 'Recent', status: 'done', completedAt: '2027-01-05T00:00:00.000Z' });
    expect(listTitles(listBoardTasks(account.context, 'done', DEFAULT_TASK_FILTER))).toEqual([
      'Recent',
    ]);
    const filter = { ...DEFAULT_TASK_FILTER, showCompleted: true };
    expect(listTitles(listBoardTasks(account.context, 'done', filter))).toEqual(['Old', 'Recent']);
  });

  test('a column keeps its identity when another column changes', () => {
    const account = new TestAccount();
    account.addTask();
    const { id } = account.addTask({ status: 'doing' });
    const column = listBoardTasks(account.context, 'todo', DEFAULT_TASK_FILTER);
    account.commit((context) => updateTask(context, id, { title: 'Renamed' }));
    expect(listBoardTasks(account.context, 'todo', DEFAULT_TASK_FILTER)).toBe(column);
  });
});

describe('projects', () => {
  test('progress is the completed fraction of all tasks', () => {
    const account = new TestAccount();
    const { id } = account.addTask();
    account.addTask();
    account.commit((context) => completeTask(context, id));
    expect(getProjectProgress(account.rows, account.personalProjectId)).toEqual({
      openCount: 1,
      completedCount: 1,
      fraction: 0.5,
    });
    expect(getProjectProgress(account.rows, account.workProjectId).fraction).toBe(0);
  });

  test('a deleted project is restorable for 30 days', () => {
    const account = new TestAccount();
    account.commit((context) => deleteProject(context, account.workProjectId));
    function listRemainingDays() {
      return listDeletedProjects(account.context).map((project) =>
        countRestorableDays(project, account.now),
      );
    }
    expect(listRemainingDays()).toEqual([30]);
    account.setTime('2027-02-10T07:59');
    expect(listRemainingDays()).toEqual([1]);
    account.setTime('2027-02-10T08:00');
    expect(listRemainingDays()).toEqual([]);
  });
});
