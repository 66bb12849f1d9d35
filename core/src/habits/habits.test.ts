import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getInsights } from '../insights';
import { applyChanges } from '../rows';
import { completeTask, isOpen, isOverdue, listSeriesTasks, setRecurrence } from '../tasks';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { addDays, countDaysBetween, listDates } from '../time';
import { getHabitHistory, getHabitProgress, listHabits, setHabitDay } from '.';

const SYMBOLS = { done: 'D', doneByMember: 'M', skipped: 'S', missed: 'x', open: 'o' };

/** The habit starts on Monday 2027-01-11. */
function createAccount(ruleFields = {}, options = {}) {
  const account = new TestAccount(options);
  commitTask(account, { recurrence: buildRule(ruleFields), isHabit: true });
  return account;
}

function getHabit(account) {
  return listHabits(account.context)[0];
}

function getHistory(account) {
  return getHabitHistory(account.context, getHabit(account));
}

function listInstances(account) {
  return listSeriesTasks(account.rows, getHabit(account).seriesId);
}

/** Returns one symbol per day through today; `-` is an unscheduled day. */
function formatDays(account, firstDate = '2027-01-11') {
  return listDates(firstDate, countDaysBetween(firstDate, account.context.today) + 1)
    .map((date) => SYMBOLS[getHistory(account).days.get(date)] ?? '-')
    .join('');
}

function markDay(account, day, mark) {
  return account.commit((context) =>
    setHabitDay(context, getHabit(account).id, `2027-${day}`, mark),
  );
}

function markHabitDay(account, day, mark = 'done') {
  account.setTime(`2027-${day}T20:00`);
  markDay(account, day, mark);
}

describe('history', () => {
  it('keeps a streak over a skip and ends it at a missed day', () => {
    const account = createAccount();
    markHabitDay(account, '01-11');
    markHabitDay(account, '01-12');
    markHabitDay(account, '01-13', 'skipped');
    markHabitDay(account, '01-14');
    markHabitDay(account, '01-16');
    account.setTime('2027-01-17T09:00');
    expect(formatDays(account)).toBe('DDSDxDo');
    expect(getHistory(account)).toMatchObject({
      currentStreak: 1,
      bestStreak: 3,
    });
    expect(getHabitProgress(getHistory(account), listDates('2027-01-01', 31))).toEqual({
      doneCount: 4,
      dueCount: 5,
      skippedCount: 1,
      completionRate: 4 / 5,
    });
    expect(getHabitProgress(getHistory(account), listDates('2027-01-15', 3)).completionRate).toBe(
      1 / 2,
    );
    expect(getHabitProgress(getHistory(account), ['2027-01-17']).completionRate).toBeNull();
  });

  it('offers today after missed days, and is never overdue', () => {
    const account = createAccount({ time: '19:00' });
    account.setTime('2027-01-13T20:00');
    expect(formatDays(account)).toBe('xxo');
    expect(isOverdue(getHabit(account), account.context)).toBe(false);
    markHabitDay(account, '01-13');
    expect(formatDays(account)).toBe('xxD');
    expect(getHabit(account).dueAt).toBe('2027-01-14T19:00:00.000Z');
  });

  it('does not count the day on which a habit was created after its time', () => {
    const account = createAccount({ time: '07:00' });
    markHabitDay(account, '01-12');
    expect(formatDays(account)).toBe('-D');
  });

  it('judges each period by the rule that was in force', () => {
    const account = createAccount({ rule: 'weekly', byWeekday: [1, 3] });
    markHabitDay(account, '01-11');
    markHabitDay(account, '01-13');
    account.commit((context) => setRecurrence(context, getHabit(account).id, buildRule()));
    markHabitDay(account, '01-15');
    expect(formatDays(account)).toBe('D-DxD');
  });

  it('counts an interval from the last completion', () => {
    const account = createAccount({ interval: 3, fromCompletion: true });
    for (const day of ['01-11', '01-15', '01-18']) markHabitDay(account, day);
    account.setTime('2027-01-22T09:00');
    expect(formatDays(account)).toBe('D--xD--D--xo');
  });

  it('attributes a time before the day start to the previous day', () => {
    const account = createAccount({ time: '02:00' }, { settings: { dayStartHour: 5 } });
    account.setTime('2027-01-12T01:00');
    expect(formatDays(account)).toBe('o');
    markDay(account, '01-11', 'done');
    expect(formatDays(account)).toBe('D');
    expect(getHabit(account).dueAt).toBe('2027-01-13T02:00:00.000Z');
    expect(getInsights(account.context, 7).days.at(-1)).toMatchObject({
      date: '2027-01-11',
      completedCount: 1,
    });
  });

  it('keeps a streak across a daylight-saving change', () => {
    const timeZone = 'America/New_York';
    const account = createAccount(
      { time: '02:30', timeZone },
      { timeZone, now: '2027-03-13T01:00' },
    );
    for (const day of ['03-13', '03-14', '03-15']) markHabitDay(account, day);
    expect(formatDays(account, '2027-03-12')).toBe('-DDD');
  });

  it("neither counts nor changes another member's completion", () => {
    const account = createAccount();
    const userId = addProjectMember(account, account.personalProjectId);
    markHabitDay(account, '01-11');
    account.setTime('2027-01-12T09:00');
    account.rows = applyChanges(account.rows, completeTask(account.context, getHabit(account).id), {
      userId,
      updatedAt: account.now.toISOString(),
    });
    markHabitDay(account, '01-13');
    expect(markDay(account, '01-12', null)).toEqual([]);
    expect(formatDays(account)).toBe('DMD');
    expect(getHistory(account).currentStreak).toBe(2);
  });
});

describe('corrections', () => {
  it('repairs a streak without writing the open instance', () => {
    const account = createAccount();
    markHabitDay(account, '01-11');
    account.setTime('2027-01-14T09:00');
    const habit = getHabit(account);
    markDay(account, '01-12', 'done');
    markDay(account, '01-13', 'skipped');
    expect(formatDays(account)).toBe('DDSo');
    markDay(account, '01-12', null);
    expect(formatDays(account)).toBe('DxSo');
    expect(getHabit(account)).toBe(habit);
  });

  it('restores the original completion when a cleared day is marked again', () => {
    const account = createAccount();
    markHabitDay(account, '01-11');
    const [{ id, completedAt }] = listInstances(account);
    account.setTime('2027-01-12T09:00');
    markDay(account, '01-11', null);
    expect(formatDays(account)).toBe('xo');
    markDay(account, '01-11', 'done');
    expect(listInstances(account)).toMatchObject([{ id, completedAt }, { status: 'todo' }]);
  });

  it('counts the gaps between days that are marked before the habit began', () => {
    const account = createAccount();
    markDay(account, '01-08', 'done');
    markDay(account, '01-10', 'done');
    expect(formatDays(account, '2027-01-07')).toBe('-DxDo');
  });

  it.each(['done', 'skipped'])('returns the habit to today when %s is cleared', (mark) => {
    const account = createAccount();
    markHabitDay(account, '01-11', mark);
    markHabitDay(account, '01-11', null);
    expect(listInstances(account)).toMatchObject([
      { status: 'todo', dueDate: '2027-01-11', skippedDates: [] },
    ]);
  });

  it('refuses to mark a future day', () => {
    expect(markDay(createAccount(), '01-12', 'done')).toEqual([]);
  });

  it('shows the last mark of each day and keeps one open instance, in any order of edits', () => {
    const stepArbitrary = fc.record({
      elapsedDays: fc.constantFrom(0, 0, 1, 2),
      ageDays: fc.nat(4),
      mark: fc.constantFrom('done', 'skipped', null),
    });
    const ruleArbitrary = fc.constantFrom(
      {},
      { rule: 'weekdays' },
      { time: '07:00' },
      { interval: 2, fromCompletion: true },
    );
    fc.assert(
      fc.property(
        ruleArbitrary,
        fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
        (ruleFields, steps) => {
          const account = createAccount(ruleFields);
          const expectedMarks = new Map();
          for (const { elapsedDays, ageDays, mark } of steps) {
            account.now = new Date(account.now.getTime() + elapsedDays * 86_400_000 + 60_000);
            const date = addDays(account.context.today, -ageDays);
            markDay(account, date.slice(5), mark);
            if (mark) expectedMarks.set(date, mark);
            else expectedMarks.delete(date);
            const marks = Array.from(getHistory(account).days).filter(([, state]) =>
              ['done', 'skipped'].includes(state),
            );
            expect(new Map(marks)).toEqual(expectedMarks);
            expect(listInstances(account).filter(isOpen)).toHaveLength(1);
          }
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});
