import { describe, expect, it } from 'vitest';
import { startSession, stopSession } from '../focus';
import { listHabits, setHabitDay } from '../habits';
import { applyChanges } from '../rows';
import { completeTask, deleteTask } from '../tasks';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { getInsights } from '.';

function parseUtc(monthDayTime) {
  return `2027-${monthDayTime}:00.000Z`;
}

function recordSession(account, start, actualMin, draft = {}) {
  const { now } = account;
  account.now = new Date(parseUtc(start));
  account.commit((context) => startSession(context, draft));
  account.now = new Date(account.now.getTime() + actualMin * 60_000);
  account.commit(stopSession);
  account.now = now;
}

function pickNonzeroValues(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== 0));
}

describe('a week in America/New_York, whose clocks advance on 03-14 at 07:00 UTC', () => {
  /** `completedAt` in UTC, and the deadline: a time in UTC or an all-day date. */
  const COMPLETIONS = [
    ['03-09T15:00'],
    ['03-10T04:59'],
    ['03-10T05:00', '03-10'],
    ['03-12T04:59', '03-11'],
    ['03-12T05:00', '03-11'],
    ['03-14T04:59', '03-13'],
    ['03-14T06:59', '03-14T07:00'],
    ['03-14T07:00', '03-14T07:00'],
    ['03-14T07:01', '03-14T07:00'],
    ['03-15T03:59', '03-14'],
    ['03-15T04:00', '03-14'],
    ['03-16T04:30'],
  ];
  /** The start in UTC and the actual minutes of sessions that are planned for 25 minutes. */
  const SESSIONS = [
    ['03-10T04:50', 25],
    ['03-11T14:45', 40],
    ['03-14T06:40', 50],
    ['03-15T04:10', 20],
  ];

  // The expected values were computed separately, minute by minute, with Python's zoneinfo.
  it.each([
    {
      dayStartHour: 0,
      completedCounts: [1, 1, 1, 1, 4, 1, 1],
      focusMinutes: [0, 40, 0, 0, 50, 20, 0],
      completedCountByHour: { 0: 4, 1: 1, 3: 2, 23: 3 },
      onTimeRate: 6 / 9,
      streakDays: 8,
    },
    {
      dayStartHour: 4,
      completedCounts: [0, 2, 0, 4, 2, 1, 0],
      focusMinutes: [0, 40, 0, 50, 20, 0, 0],
      completedCountByHour: { 0: 3, 1: 1, 3: 2, 23: 3 },
      onTimeRate: 7 / 8,
      streakDays: 3,
    },
  ])(
    'matches the reference for a day that starts at hour $dayStartHour',
    ({ dayStartHour, ...expected }) => {
      const account = new TestAccount({
        timeZone: 'America/New_York',
        now: '2027-03-16T12:00',
        settings: { dayStartHour },
      });
      for (const [completion, deadline] of COMPLETIONS) {
        account.addTask({
          status: 'done',
          completedAt: parseUtc(completion),
          ...(deadline &&
            (deadline.includes('T')
              ? { dueAt: parseUtc(deadline) }
              : { dueDate: `2027-${deadline}` })),
        });
      }
      for (const [start, actualMin] of SESSIONS) recordSession(account, start, actualMin);

      const insights = getInsights(account.context, 7);
      expect({
        completedCounts: insights.days.map(({ completedCount }) => completedCount),
        focusMinutes: insights.days.map(({ focusSec }) => focusSec / 60),
        completedCountByHour: pickNonzeroValues(insights.completedCountByHour),
        onTimeRate: insights.onTimeRate,
        streakDays: insights.streakDays,
      }).toEqual(expected);
      expect(insights).toMatchObject({ focusSec: 110 * 60, overtimeSec: 40 * 60 });
      expect(pickNonzeroValues(insights.focusSecByHour.map((focusSec) => focusSec / 60))).toEqual({
        0: 20,
        1: 20,
        3: 30,
        9: 15,
        10: 25,
      });
      expect(getInsights(account.context, 30)).toMatchObject({
        completedCount: 12,
        focusSec: 135 * 60,
      });
    },
  );
});

it("excludes another member's completions, deleted tasks and breaks", () => {
  const account = new TestAccount();
  const userId = addProjectMember(account, account.personalProjectId);
  const { id: sharedTaskId } = account.addTask({ dueDate: '2027-01-11' });
  account.rows = applyChanges(account.rows, completeTask(account.context, sharedTaskId), {
    userId,
    updatedAt: account.now.toISOString(),
  });
  const { id } = account.addTask({ status: 'done', completedAt: parseUtc('01-11T07:00') });
  account.commit((context) => deleteTask(context, id));
  recordSession(account, '01-11T06:00', 30, { kind: 'short' });
  expect(getInsights(account.context, 7)).toMatchObject({
    completedCount: 0,
    streakDays: 0,
    onTimeRate: null,
    focusSec: 0,
    overtimeSec: 0,
    projects: [],
  });
});

it('groups focus by project and compares only timed tasks with their estimates', () => {
  const account = new TestAccount({ now: '2027-01-11T18:00' });
  const completion = { status: 'done', completedAt: parseUtc('01-11T17:00') };
  const workTask = account.addTask({
    ...completion,
    projectId: account.workProjectId,
    estimateMin: 30,
  });
  const unestimatedTask = account.addTask(completion);
  account.addTask({ ...completion, estimateMin: 60 });
  recordSession(account, '01-01T09:00', 5, { taskId: workTask.id });
  recordSession(account, '01-11T09:00', 40, { taskId: workTask.id });
  recordSession(account, '01-11T10:00', 10, { taskId: unestimatedTask.id });
  recordSession(account, '01-11T11:00', 20);

  const { projects, estimates } = getInsights(account.context, 7);
  expect(projects.map(({ project, focusSec }) => [project?.name, focusSec / 60])).toEqual([
    ['Work', 40],
    [undefined, 20],
    ['Personal', 10],
  ]);
  expect(estimates).toEqual({ taskCount: 1, plannedSec: 30 * 60, actualSec: 45 * 60 });
});

it('counts a corrected habit day once, and in no hour', () => {
  const account = new TestAccount();
  const habitId = commitTask(account, { recurrence: buildRule(), isHabit: true });
  const offlineCompletion = completeTask(account.context, habitId);
  account.setTime('2027-01-13T09:00');
  for (const date of ['2027-01-11', '2027-01-12'])
    account.commit((context) => setHabitDay(context, listHabits(context)[0].id, date, 'done'));
  account.commit(() => offlineCompletion);

  const insights = getInsights(account.context, 7);
  expect(insights).toMatchObject({ completedCount: 2, streakDays: 2 });
  expect(pickNonzeroValues(insights.completedCountByHour)).toEqual({ 8: 1 });
});
