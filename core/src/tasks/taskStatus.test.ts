import { describe, expect, it } from 'vitest';
import { getSuccessorId } from '../model';
import { listReminders, listSubtasks, runForEach } from '../rows';
import { buildRule, commitTask, TestAccount } from '../testing';
import {
  addSubtask,
  completeTask,
  deleteSubtask,
  listDeletedTasks,
  listOpenTasks,
  listSeriesTasks,
  renameSubtask,
  reopenTask,
  setDeadline,
  setSubtaskDone,
  setTimeBlock,
  skipOccurrence,
  updateTask,
} from '.';

function listOpenDeadlines(account) {
  return listOpenTasks(account.rows).map((task) => task.dueAt ?? task.dueDate);
}

function commitCompletion(account, taskId, shownDate?) {
  account.commit((context) => completeTask(context, taskId, shownDate));
  return getSuccessorId(taskId);
}

describe('completeTask', () => {
  it('follows a weekdays task due on Friday with one due on Monday', () => {
    const account = new TestAccount({ now: '2027-01-15T10:00' });
    commitCompletion(account, commitTask(account, { recurrence: buildRule({ rule: 'weekdays' }) }));
    expect(listOpenDeadlines(account)).toEqual(['2027-01-18']);
  });

  it.each([completeTask, skipOccurrence])(
    'keeps the wall-clock time across a daylight-saving change (%o)',
    (action) => {
      const timeZone = 'America/New_York';
      const account = new TestAccount({ now: '2027-03-13T08:00', timeZone });
      const id = commitTask(account, { recurrence: buildRule({ time: '09:00', timeZone }) });
      account.commit((context) => action(context, id));
      expect(listOpenDeadlines(account)).toEqual(['2027-03-14T13:00:00.000Z']);
    },
  );

  it.each([30, 31])('returns to day %i after February', (byMonthDay) => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ rule: 'monthly', byMonthDay }) });
    const successorId = commitCompletion(account, id);
    expect(listOpenDeadlines(account)).toEqual(['2027-02-28']);
    commitCompletion(account, successorId);
    expect(listOpenDeadlines(account)).toEqual([`2027-03-${byMonthDay}`]);
  });

  it.each([
    ['2027-01-13T20:00', '2027-01-14T19:00:00.000Z'],
    ['2027-01-13T08:00', '2027-01-13T19:00:00.000Z'],
  ])('accumulates no missed occurrences when completed at %s', (now, expectedDueAt) => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ time: '19:00' }) });
    account.setTime(now);
    commitCompletion(account, id);
    expect(listSeriesTasks(account.rows, id)).toMatchObject([
      { status: 'done' },
      { status: 'todo', dueAt: expectedDueAt },
    ]);
  });

  it('creates one successor when two devices complete the same instance', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ time: '10:00' }), subtasks: ['A'] });
    const remoteChanges = completeTask(account.context, id);
    const successorId = commitCompletion(account, id);
    account.commit(() => remoteChanges);
    expect(listSeriesTasks(account.rows, id)).toHaveLength(2);
    expect(listSubtasks(account.rows, successorId)).toHaveLength(1);
    expect(listReminders(account.rows, successorId)).toHaveLength(1);
  });

  it('creates no second successor on a repeated Done or an edit of the completed task', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule() });
    for (const shownDate of ['2027-01-11', '2027-01-11', undefined])
      commitCompletion(account, id, shownDate);
    account.commit((context) => updateTask(context, id, { priority: 3 }));
    expect(listOpenDeadlines(account)).toEqual(['2027-01-12']);
  });

  it('revives the successor after an undo, without its stale children', () => {
    const account = new TestAccount();
    const id = commitTask(account, {
      recurrence: buildRule({ rule: 'weekly' }),
      subtasks: ['A', 'B'],
    });
    const successorId = commitCompletion(account, id);
    account.undoLastCommit();
    expect(listOpenDeadlines(account)).toEqual(['2027-01-11']);
    expect(listDeletedTasks(account.context)).toEqual([]);

    const [first, second] = listSubtasks(account.rows, id);
    account.commit((context) => renameSubtask(context, first.id, 'A2'));
    account.commit((context) => deleteSubtask(context, second.id));
    account.commit((context) => addSubtask(context, id, 'C'));
    commitCompletion(account, id);
    expect(listOpenDeadlines(account)).toEqual(['2027-01-18']);
    expect(listSubtasks(account.rows, successorId)).toMatchObject([
      { title: 'A2' },
      { title: 'C' },
    ]);
  });

  it('copies the content, unchecked subtasks and reminders to the successor', () => {
    const account = new TestAccount();
    const content = {
      title: 'Stretch',
      notes: 'Slowly',
      projectId: account.workProjectId,
      assigneeId: account.userId,
      priority: 2,
      tags: ['health'],
      estimateMin: 10,
    };
    const id = commitTask(account, {
      ...content,
      recurrence: buildRule({ time: '10:00' }),
      subtasks: ['A', 'B', 'C'],
      reminderOffsetMin: 15,
    });
    account.addRow('reminder', { taskId: id, fireAt: '2027-01-11T07:00:00.000Z', sent: true });
    account.addRow('reminder', { taskId: id, type: 'location', placeName: 'Gym', sent: true });
    for (const subtask of listSubtasks(account.rows, id).slice(0, 2)) {
      account.commit((context) => setSubtaskDone(context, subtask.id, true));
    }
    const successorId = commitCompletion(account, id);

    expect(account.getRow('task', successorId)).toMatchObject(content);
    expect(listSubtasks(account.rows, successorId)).toMatchObject(
      ['A', 'B', 'C'].map((title) => ({ title, done: false })),
    );
    expect(listSubtasks(account.rows, id).map(({ done }) => done)).toEqual([true, true, false]);
    const pendingReminders = listReminders(account.rows, successorId).filter(({ sent }) => !sent);
    expect(pendingReminders.map(({ fireAt, placeName }) => fireAt ?? placeName).sort()).toEqual([
      '2027-01-12T07:00:00.000Z',
      '2027-01-12T09:45:00.000Z',
      'Gym',
    ]);
  });

  it.each([
    [
      'keeps the offset of a manual block',
      { startAt: '2027-01-10T15:00:00.000Z' },
      '2027-01-17T15:00:00.000Z',
    ],
    [
      'moves a late manual block to the due day',
      { startAt: '2027-01-13T15:00:00.000Z' },
      '2027-01-18T15:00:00.000Z',
    ],
    [
      'drops a block of the scheduler',
      { startAt: '2027-01-11T15:00:00.000Z', isAutoScheduled: true },
      null,
    ],
  ])('%s', (_, block, scheduledStart) => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ rule: 'weekly' }) });
    account.commit((context) => setTimeBlock(context, id, block));
    expect(account.getRow('task', commitCompletion(account, id))).toMatchObject({
      scheduledStart,
      plannedDate: scheduledStart?.slice(0, 10) ?? null,
    });
  });

  it('does not shift the series after one instance is moved', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ rule: 'weekly', time: '09:00' }) });
    account.commit((context) => setDeadline(context, id, { date: '2027-01-13', time: '15:00' }));
    commitCompletion(account, id);
    expect(listOpenDeadlines(account)).toEqual(['2027-01-18T09:00:00.000Z']);
  });

  it('completes the previous day from a reminder snoozed past midnight', () => {
    const account = new TestAccount({ now: '2027-01-10T12:00' });
    const id = commitTask(account, {
      recurrence: buildRule({ startDate: '2027-01-10', time: '22:00' }),
    });
    account.setTime('2027-01-11T00:20');
    commitCompletion(account, id, '2027-01-10');
    expect(listOpenDeadlines(account)).toEqual(['2027-01-11T22:00:00.000Z']);
  });

  it('applies Done on the reminder of a later occurrence to that occurrence, once', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule({ time: '10:00' }) });
    for (const date of ['2027-01-12', '2027-01-13', '2027-01-13']) {
      account.setTime(`${date}T09:45`);
      commitCompletion(account, id, date);
    }
    expect(listSeriesTasks(account.rows, id)).toMatchObject([
      { status: 'done', occurrenceDate: '2027-01-12', dueAt: '2027-01-12T10:00:00.000Z' },
      { status: 'done', occurrenceDate: '2027-01-13' },
      { status: 'todo', occurrenceDate: '2027-01-14' },
    ]);
  });

  it.each([
    [{}, '2027-01-16'],
    [{ fromCompletion: true, interval: 3 }, '2027-01-18'],
  ])('checks a missed habit for today (%o)', (ruleFields, expectedDate) => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule(ruleFields), isHabit: true });
    account.setTime('2027-01-15T10:00');
    commitCompletion(account, id);
    expect(account.getRow('task', id).occurrenceDate).toBe('2027-01-15');
    expect(listOpenDeadlines(account)).toEqual([expectedDate]);
  });

  it('completes a task once when a bulk action lists it twice', () => {
    const account = new TestAccount();
    const id = commitTask(account);
    expect(runForEach(account.context, [id, id], completeTask)).toHaveLength(1);
  });

  it.each([completeTask, skipOccurrence])('leaves no open instance after until (%o)', (action) => {
    const account = new TestAccount();
    const id = commitTask(account, {
      recurrence: buildRule({ until: '2027-01-11T23:59:00.000Z' }),
    });
    account.commit((context) => action(context, id));
    expect(listOpenDeadlines(account)).toEqual([]);
  });
});

describe('reopenTask', () => {
  it.each([
    ['removes an unedited successor', {}, ['2027-01-11']],
    ['keeps an edited successor', { priority: 3 }, ['2027-01-11', '2027-01-12']],
  ])('%s', (_, edit, expectedDates) => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule() });
    const successorId = commitCompletion(account, id);
    account.setTime('2027-01-11T09:00');
    account.commit((context) => updateTask(context, successorId, edit));
    account.commit((context) => reopenTask(context, id));
    expect(listOpenDeadlines(account).sort()).toEqual(expectedDates);

    commitCompletion(account, id);
    expect(listOpenTasks(account.rows)).toMatchObject([{ id: successorId, ...edit }]);
  });
});

describe('skipOccurrence', () => {
  it('moves the same task and its reminder once, and records no completion', () => {
    const account = new TestAccount();
    const id = commitTask(account, {
      recurrence: buildRule({ time: '10:00' }),
      plannedDate: '2027-01-11',
    });
    for (const action of [skipOccurrence, skipOccurrence, completeTask]) {
      account.commit((context) => action(context, id, '2027-01-11'));
    }
    expect(listSeriesTasks(account.rows, id)).toMatchObject([
      {
        id,
        completedAt: null,
        plannedDate: null,
        occurrenceDate: '2027-01-12',
        skippedDates: ['2027-01-11'],
      },
    ]);
    expect(listReminders(account.rows, id)).toMatchObject([{ fireAt: '2027-01-12T10:00:00.000Z' }]);
  });
});
