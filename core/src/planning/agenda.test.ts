import { describe, expect, test } from 'vitest';
import { startSession } from '../focus';
import { buildUpdate } from '../model';
import { putRows } from '../rows';
import { completeTask, skipOccurrence } from '../tasks';
import {
  addProjectMember,
  buildEvent,
  buildRule,
  commitTask,
  getTestInstant,
  TestAccount,
} from '../testing';
import { getAgenda } from './agenda';

const TODAY = '2027-01-11';

/** Returns the titles in each section that has tasks. */
function getSectionTitles(account, options) {
  const { nowTask, later, overdue, carriedOver, replanned, assigned, completed } = getAgenda(
    account.context,
    options,
  );
  const today = nowTask ? [nowTask, ...later] : [];
  return Object.fromEntries(
    Object.entries({ today, overdue, carriedOver, replanned, assigned, completed })
      .filter(([, tasks]) => tasks.length > 0)
      .map(([name, tasks]) => [name, tasks.map(({ title }) => title)]),
  );
}

describe('sections', () => {
  test('lists each task in one section', () => {
    const account = new TestAccount();
    account.addTask({ title: 'due', dueDate: TODAY });
    account.addTask({ title: 'late, planned', dueDate: '2027-01-08', plannedDate: TODAY });
    account.addTask({ title: 'planned', plannedDate: TODAY, dueDate: '2027-02-01' });
    account.addTask({ title: 'late', dueDate: '2027-01-10' });
    account.addTask({ title: 'very late', dueAt: '2026-12-01T10:00:00.000Z' });
    account.addTask({ title: 'left', plannedDate: '2027-01-09', dueDate: '2027-01-20' });
    account.addTask({ title: 'moved', dueDate: '2027-01-10', plannedDate: '2027-01-13' });
    account.addTask({ title: 'future', dueDate: '2027-01-12' });
    account.addTask({ title: 'undated' });
    const { id } = account.addTask({ title: 'done', dueDate: TODAY });
    account.commit((context) => completeTask(context, id));

    expect(getSectionTitles(account)).toEqual({
      today: ['due', 'late, planned', 'planned'],
      overdue: ['very late', 'late'],
      carriedOver: ['left'],
      replanned: ['moved'],
      completed: ['done'],
    });
    expect(getAgenda(account.context)).toMatchObject({
      undatedCount: 1,
      progress: { tasks: { doneCount: 1, totalCount: 4 } },
    });
  });

  test('filters by project and excludes archived projects', () => {
    const account = new TestAccount();
    const projectId = account.workProjectId;
    account.addTask({ title: 'personal', dueDate: TODAY });
    account.addTask({ title: 'work', dueDate: TODAY, projectId });
    expect(getSectionTitles(account, { projectId })).toEqual({ today: ['work'] });
    account.commit(() => [buildUpdate('project', projectId, { archived: true })]);
    expect(getSectionTitles(account)).toEqual({ today: ['personal'] });
  });

  test('shows what others assigned to the user and hides what is assigned to others', () => {
    const account = new TestAccount();
    const memberId = addProjectMember(account, account.personalProjectId);
    account.addTask({ title: 'theirs', assigneeId: memberId, dueDate: TODAY });
    account.addTask({ title: 'self-assigned', assigneeId: account.userId });
    const tasks = [
      { title: 'due', dueDate: TODAY },
      { title: 'late', dueDate: '2027-01-01' },
      { title: 'later', dueDate: '2027-01-20' },
      { title: 'undated' },
    ].map((fields) => ({
      ...account.addTask({ ...fields, assigneeId: account.userId }),
      creatorId: memberId,
    }));
    const ownTask = account.addTask({ title: 'handed back', assigneeId: account.userId });
    account.rows = putRows(account.rows, {
      task: tasks,
      notification: [{ id: account.context.createId(), kind: 'assignment', taskId: ownTask.id }],
    });
    expect(getSectionTitles(account)).toEqual({
      today: ['due'],
      overdue: ['late'],
      assigned: ['later', 'undated', 'handed back'],
    });
  });

  test('a missed habit is never overdue and appears on each day of its rule', () => {
    const account = new TestAccount();
    const id = commitTask(account, {
      title: 'walk',
      isHabit: true,
      recurrence: buildRule({ rule: 'weekdays', time: '17:00' }),
    });
    account.setTime('2027-01-16T08:00');
    expect(getSectionTitles(account)).toEqual({});

    account.setTime('2027-01-18T08:00');
    expect(getSectionTitles(account)).toEqual({ today: ['walk'] });
    expect(getAgenda(account.context).nowStartAt).toBe('2027-01-18T17:00:00.000Z');
    account.commit((context) => completeTask(context, id));
    expect(getAgenda(account.context).progress.habits).toEqual({ doneCount: 1, totalCount: 1 });

    account.undoLastCommit();
    account.commit((context) => skipOccurrence(context, id));
    expect(getSectionTitles(account)).toEqual({});
  });

  test('a date-only task becomes overdue when the day starts, not at midnight', () => {
    const account = new TestAccount({
      now: '2027-01-12T01:30',
      timeZone: 'America/New_York',
      settings: { dayStartHour: 4 },
    });
    account.addTask({ dueDate: TODAY });
    expect(getSectionTitles(account)).toEqual({ today: ['Task'] });
    account.setTime('2027-01-12T04:00');
    expect(getSectionTitles(account)).toEqual({ overdue: ['Task'] });
  });

  test('lists an occurrence after midnight on the day that it belongs to', () => {
    const account = new TestAccount({ now: '2027-01-11T12:00', settings: { dayStartHour: 5 } });
    commitTask(account, { recurrence: buildRule({ time: '02:00' }) });
    expect(getAgenda(account.context).nowStartAt).toBe('2027-01-12T02:00:00.000Z');
  });
});

describe('the Now task', () => {
  function createAccount() {
    const account = new TestAccount({ now: '2027-01-11T09:00' });
    const ids = [
      { title: 'call', dueAt: getTestInstant('14:00'), estimateMin: 10 },
      { title: 'tidy', plannedDate: TODAY, estimateMin: 30 },
      { title: 'write', plannedDate: TODAY, estimateMin: 50, priority: 3 },
    ].map((fields) => account.addTask(fields).id);
    return { account, callId: ids[0], tidyId: ids[1], writeId: ids[2] };
  }

  test('is the most important untimed task until a timed one is near', () => {
    const { account } = createAccount();
    expect(getSectionTitles(account).today).toEqual(['write', 'tidy', 'call']);
    account.setTime('2027-01-11T13:50');
    expect(getSectionTitles(account).today).toEqual(['call', 'write', 'tidy']);
  });

  test('"Not now" cycles through every task', () => {
    const { account, callId, tidyId, writeId } = createAccount();
    const getNowId = (skippedTaskIds) => getAgenda(account.context, { skippedTaskIds }).nowTask.id;
    expect(getNowId([writeId])).toBe(tidyId);
    expect(getNowId([writeId, tidyId])).toBe(callId);
    expect(getNowId([writeId, tidyId, callId])).toBe(writeId);
  });

  test('is the task of the running timer, from any section', () => {
    const { account } = createAccount();
    const { id } = account.addTask({ title: 'late', dueDate: '2027-01-01' });
    account.commit((context) => startSession(context, { taskId: id }));
    account.setTime('2027-01-11T09:12');
    expect(getSectionTitles(account)).toEqual({ today: ['late', 'write', 'tidy', 'call'] });
    expect(getAgenda(account.context)).toMatchObject({
      isNowRunning: true,
      progress: { focusMin: 12 },
    });
  });

  test('comes with the next fixed item and a finish projected around events', () => {
    const { account } = createAccount();
    const events = [
      { ...buildEvent('free', '09:10', '18:00'), isBusy: false },
      buildEvent('workshop', '09:30', '13:50'),
    ];
    expect(getAgenda(account.context)).toMatchObject({
      nextFixedItem: { title: 'call' },
      projectedFinishAt: getTestInstant('14:10'),
    });
    expect(getAgenda(account.context, { events })).toMatchObject({
      nextFixedItem: { title: 'workshop', startAt: getTestInstant('09:30') },
      projectedFinishAt: getTestInstant('15:40'),
    });
    account.setTime('2027-01-11T10:00');
    expect(getAgenda(account.context, { events }).currentEvent.title).toBe('workshop');
    account.setTime('2027-01-11T23:00');
    expect(getAgenda(account.context)).toMatchObject({ projectedFinishAt: null, remainingMin: 90 });
  });
});

test('offers Wrap up after working hours, but not for a task added in the evening', () => {
  const account = new TestAccount();
  const { id } = account.addTask({ plannedDate: TODAY });
  expect(getAgenda(account.context).isWrapUpDue).toBe(false);
  account.setTime('2027-01-11T19:00');
  expect(getAgenda(account.context).isWrapUpDue).toBe(true);
  account.commit((context) => completeTask(context, id));
  account.addTask({ plannedDate: TODAY });
  expect(getAgenda(account.context).isWrapUpDue).toBe(false);
});
