import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getTaskSpan } from '../calendar';
import { listOpenTasks } from '../tasks';
import { buildEvent, buildRule, commitTask, getTestInstant, TestAccount } from '../testing';
import { fromLocalDateTime, fromMinuteOfDay, toInstant } from '../time';
import {
  applyDayPlan,
  applyPlanSelection,
  buildDayPlan,
  getDayCommitments,
  getDefaultPlanDate,
} from './dayPlan';
import { listSuggestions, preselectSuggestions } from './suggestions';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

function buildDefaultPlan(
  { context },
  { date = getDefaultPlanDate(context), events = [], includesEvening = false, ...selection } = {},
) {
  const commitments = getDayCommitments(context, date, events, includesEvening);
  const suggestedTasks = preselectSuggestions(context, commitments, listSuggestions(context, date));
  return buildDayPlan(context, commitments, {
    tasks: [...commitments.flexibleTasks, ...suggestedTasks],
    ...selection,
  });
}

function formatBlocks({ blocks }) {
  return blocks.map(({ task, startMs }) => `${toInstant(startMs).slice(11, 16)} ${task.title}`);
}

describe('the plan', () => {
  test('goes around events, timed tasks and manual blocks', () => {
    const account = new TestAccount();
    account.addTask({ title: 'timed', dueAt: getTestInstant('10:00'), estimateMin: 30 });
    account.addTask({ title: 'manual', scheduledStart: getTestInstant('11:00'), estimateMin: 60 });
    const { id } = account.addTask({ title: 'flexible', dueDate: TODAY, estimateMin: 45 });
    const plan = buildDefaultPlan(account, { events: [buildEvent('sync', '09:00', '09:30')] });
    expect(formatBlocks(plan)).toEqual(['10:00 timed', '11:00 manual', '12:05 flexible']);
    expect(plan).toMatchObject({ plannedMin: 45, freeMin: 420, load: 'light' });
    expect(account.commit((context) => applyDayPlan(context, plan))).toMatchObject([
      { id, fields: { scheduledStart: getTestInstant('12:05'), blockMin: 45 } },
    ]);
  });

  test("starts with the day's high-priority task, ahead of chores and later deadlines", () => {
    const account = new TestAccount();
    account.addTask({ title: 'flights', dueDate: '2027-01-14' });
    account.addTask({ title: 'plants', dueDate: TODAY });
    account.addTask({ title: 'proposal', plannedDate: TODAY, priority: 3 });
    expect(formatBlocks(buildDefaultPlan(account))).toEqual([
      '09:00 proposal',
      '09:30 plants',
      '10:00 flights',
    ]);
  });

  test('reserves time before a deadline of 23:59', () => {
    const account = new TestAccount();
    account.addTask({ dueAt: getTestInstant('23:59'), estimateMin: 60 });
    expect(formatBlocks(buildDefaultPlan(account))).toEqual(['09:00 Task']);
  });

  test('continues into the evening on request', () => {
    const account = new TestAccount({ now: `${TODAY}T16:20` });
    account.addTask({ plannedDate: TODAY, estimateMin: 180 });
    expect(buildDefaultPlan(account).load).toBe('overfull');
    expect(buildDefaultPlan(account, { includesEvening: true })).toMatchObject({
      load: 'light',
      freeMin: 340,
    });
  });

  test('stores a dragged block as manual and moves the others out of its way', () => {
    const account = new TestAccount();
    account.addTask({ title: 'first', plannedDate: TODAY });
    const { id } = account.addTask({ title: 'dragged', plannedDate: TODAY });
    const plan = buildDefaultPlan(account, {
      pinnedBlocks: { [id]: { startAt: getTestInstant('09:15') } },
    });
    expect(formatBlocks(plan)).toEqual(['09:15 dragged', '09:45 first']);
    account.commit((context) => applyDayPlan(context, plan));
    expect(account.getRow('task', id).isAutoScheduled).toBe(false);
    expect(formatBlocks(buildDefaultPlan(account))).toEqual(formatBlocks(plan));
  });

  test.each([
    [400, 'light'],
    [480, 'tight'],
    [600, 'overfull'],
  ])('%i minutes in a 9-hour day is %s', (estimateMin, load) => {
    const account = new TestAccount();
    account.addTask({ plannedDate: TODAY, estimateMin });
    expect(buildDefaultPlan(account).load).toBe(load);
  });

  test('without times, plans chosen tasks for the day and declined ones for the next', () => {
    const account = new TestAccount();
    const declinedTask = account.addTask({ dueDate: TODAY });
    const selectedTask = account.addTask();
    account.commit((context) =>
      applyPlanSelection(context, buildDefaultPlan(account, { tasks: [selectedTask] })),
    );
    expect(account.getRow('task', selectedTask.id)).toMatchObject({
      plannedDate: TODAY,
      scheduledStart: null,
    });
    expect(account.getRow('task', declinedTask.id)).toMatchObject({
      plannedDate: TOMORROW,
      dueDate: TODAY,
    });
  });

  test.each([
    ['07:00', TODAY, '09:00'],
    ['13:02', TODAY, '13:05'],
    ['19:00', TODAY, '19:00'],
    ['22:30', TOMORROW, '09:00'],
  ])('at %s is for %s from %s', (time, date, startTime) => {
    const account = new TestAccount({ now: `${TODAY}T${time}` });
    account.addTask({ plannedDate: date });
    const plan = buildDefaultPlan(account);
    expect([plan.date, formatBlocks(plan)]).toEqual([date, [`${startTime} Task`]]);
  });

  test('uses working hours that pass midnight', () => {
    const settings = { workStartTime: '20:00', workEndTime: '03:00', dayStartHour: 5 };
    const account = new TestAccount({ now: '2027-01-12T01:00', settings });
    expect(buildDefaultPlan(account)).toMatchObject({ date: TODAY, freeMin: 120 });
  });

  test('for any account, changes no deadline, stores no overlap and no past block, and can be undone', () => {
    const timeArbitrary = fc.nat(1439).map(fromMinuteOfDay);
    // New York changes to daylight-saving time on 2027-03-14.
    const dateArbitrary = fc.constantFrom('2027-03-13', '2027-03-14', '2027-03-15');
    const taskArbitrary = fc.record({
      dueDate: fc.option(dateArbitrary),
      dueTime: fc.option(timeArbitrary, { freq: 2 }),
      plannedDate: fc.option(dateArbitrary, { freq: 2 }),
      blockTime: fc.option(timeArbitrary, { freq: 2 }),
      estimateMin: fc.option(fc.integer({ min: 1, max: 120 })),
      priority: fc.nat(3),
    });
    const accountArbitrary = fc.record({
      now: timeArbitrary.map((time) => `2027-03-14T${time}`),
      timeZone: fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu'),
      settings: fc.record({
        workStartTime: timeArbitrary,
        workEndTime: timeArbitrary,
        dayStartHour: fc.nat(12),
        bufferMin: fc.nat(20),
      }),
    });

    fc.assert(
      fc.property(accountArbitrary, fc.array(taskArbitrary), (options, drafts) => {
        const account = new TestAccount(options);
        for (const { blockTime, ...draft } of drafts) {
          const scheduledStart =
            draft.plannedDate &&
            blockTime &&
            fromLocalDateTime(draft.plannedDate, blockTime, options.timeZone);
          commitTask(account, { ...draft, scheduledStart });
        }
        const initialTasks = listOpenTasks(account.rows);
        const plan = buildDefaultPlan(account);
        account.commit((context) => applyDayPlan(context, plan));

        const tasks = listOpenTasks(account.rows);
        expect(tasks).toMatchObject(
          initialTasks.map(({ dueAt, dueDate, estimateMin }) => ({ dueAt, dueDate, estimateMin })),
        );
        for (const task of tasks.filter(({ isAutoScheduled }) => isAutoScheduled)) {
          const { startAt, endAt } = getTaskSpan(task, account.context);
          const overlappingTasks = tasks.filter((other) => {
            const span = getTaskSpan(other, account.context);
            return span && span.startAt < endAt && span.endAt > startAt;
          });
          expect(overlappingTasks).toEqual([task]);
          expect(startAt >= toInstant(account.now)).toBe(true);
          expect(task.plannedDate).toBe(plan.date);
        }
        account.undoLastCommit();
        expect(listOpenTasks(account.rows)).toEqual(initialTasks);
      }),
      { seed: 20270314, numRuns: 100 },
    );
  });
});

describe('suggestions', () => {
  test('come with a reason, best first', () => {
    const account = new TestAccount({ now: '2027-01-01T08:00' });
    account.addTask({ title: 'waitingLong' });
    account.setTime('2027-01-11T08:00');
    account.addTask({ title: 'dueLater', dueDate: '2027-01-25' });
    account.addTask({ title: 'undated' });
    account.addTask({ title: 'leftOver', plannedDate: '2027-01-08' });
    account.addTask({ title: 'started', status: 'doing' });
    account.addTask({ title: 'highPriority', priority: 3 });
    account.addTask({ title: 'dueSoon', dueDate: '2027-01-13' });
    account.addTask({ title: 'has a day', dueDate: '2027-01-13', plannedDate: TOMORROW });
    commitTask(account, { title: 'recurring', recurrence: buildRule({ startDate: TOMORROW }) });

    const suggestions = listSuggestions(account.context, TODAY);
    const expectedReasons = [
      'dueSoon',
      'highPriority',
      'started',
      'leftOver',
      'waitingLong',
      'undated',
      'dueLater',
    ];
    expect(suggestions.map(({ reason }) => reason)).toEqual(expectedReasons);
    expect(suggestions.map(({ task }) => task.title)).toEqual(expectedReasons);
  });

  test('a later appointment is not preselected, nor is work that can wait for Monday', () => {
    const account = new TestAccount({ now: '2027-01-16T08:00' });
    account.addTask({ title: 'call', dueAt: '2027-01-17T18:00:00.000Z' });
    account.addTask({ title: 'essay', dueAt: '2027-01-17T23:59:00.000Z' });
    account.addTask({ title: 'budget', priority: 3, projectId: account.workProjectId });
    expect(formatBlocks(buildDefaultPlan(account))).toEqual(['09:00 essay']);
  });

  test('the best three that fit are preselected, and none in the evening', () => {
    const account = new TestAccount();
    account.addTask({ title: 'too long', priority: 3, estimateMin: 500 });
    for (const title of ['a', 'b', 'c', 'd']) account.addTask({ title, priority: 3 });
    expect(formatBlocks(buildDefaultPlan(account))).toEqual(['09:00 a', '09:30 b', '10:00 c']);
    account.setTime('2027-01-11T19:00');
    expect(buildDefaultPlan(account).blocks).toEqual([]);
  });
});
