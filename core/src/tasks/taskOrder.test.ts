import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listSubtasks } from '../rows';
import { buildRule, commitTask, listTasksByStatus, TestAccount } from '../testing';
import {
  listOpenTasks,
  moveSubtask,
  moveSubtaskToIndex,
  moveTaskOnBoard,
  reorderTask,
  setSubtaskDone,
} from '.';

function commitMove(account, taskId, index) {
  return account.commit((context) =>
    reorderTask(context, taskId, listOpenTasks(context.rows), index),
  );
}

function listIds(rows) {
  return rows.map(({ id }) => id);
}

function joinTitles(rows) {
  return rows.map(({ title }) => title).join('');
}

describe('task order', () => {
  it('sets the status and the midpoint order on a board move', () => {
    const account = new TestAccount();
    const tasks = [1, 2].map((order) => account.addTask({ status: 'doing', order }));
    const { id } = account.addTask();
    account.commit((context) => moveTaskOnBoard(context, id, { status: 'doing', tasks, index: 1 }));
    expect(listTasksByStatus(account.rows, 'doing')).toMatchObject([
      { order: 1 },
      { id, order: 1.5 },
      { order: 2 },
    ]);
  });

  it('advances a recurrence on a move to Done', () => {
    const account = new TestAccount();
    const id = commitTask(account, { recurrence: buildRule() });
    account.commit((context) =>
      moveTaskOnBoard(context, id, { status: 'done', tasks: [], index: 0 }),
    );
    expect(listOpenTasks(account.rows)).toMatchObject([{ dueDate: '2027-01-12' }]);
  });

  it('keeps orders distinct after 200 insertions behind the first card', () => {
    const account = new TestAccount();
    const expectedIds = [1, 2].map((order) => account.addTask({ order }).id);
    for (let count = 0; count < 200; count++) {
      expectedIds.splice(1, 0, commitTask(account));
      commitMove(account, expectedIds[1], 1);
    }
    const tasks = listOpenTasks(account.rows);
    expect(listIds(tasks)).toEqual(expectedIds);
    expect(new Set(tasks.map(({ order }) => order)).size).toBe(202);
  });

  it('appends a new task after a reordered list', () => {
    const account = new TestAccount();
    const ids = [...'ABC'].map((title) => commitTask(account, { title }));
    commitMove(account, ids[2], 0);
    commitTask(account, { title: 'D' });
    expect(joinTitles(listOpenTasks(account.rows))).toBe('CABD');
  });

  it('moves a task or subtask to any index, whatever ties exist', () => {
    const values = fc.array(fc.integer({ min: -2, max: 4 }), { minLength: 1 });
    fc.assert(
      fc.property(values, fc.nat(), fc.nat(), (orders, source, target) => {
        const account = new TestAccount();
        const [{ id: taskId }] = orders.map((order) => account.addTask({ order }));
        for (const position of orders) account.addRow('subtask', { taskId, title: 'A', position });
        const index = target % orders.length;
        for (const [listRows, moveRow] of [
          [() => listOpenTasks(account.rows), (id) => commitMove(account, id, index)],
          [
            () => listSubtasks(account.rows, taskId),
            (id) => account.commit((context) => moveSubtaskToIndex(context, id, index)),
          ],
        ]) {
          const expectedIds = listIds(listRows());
          expectedIds.splice(index, 0, ...expectedIds.splice(source % orders.length, 1));
          moveRow(expectedIds[index]);
          expect(listIds(listRows())).toEqual(expectedIds);
        }
      }),
      { seed: 20270111, numRuns: 300 },
    );
  });
});

describe('moveSubtask', () => {
  it('swaps with the neighbour and stops at both ends', () => {
    const account = new TestAccount();
    const taskId = commitTask(account, { subtasks: ['1', '2', '3'] });
    const [{ id }] = listSubtasks(account.rows, taskId);
    for (const [direction, expectedTitles, changeCount] of [
      ['up', '123', 0],
      ['down', '213', 2],
      ['down', '231', 2],
      ['down', '231', 0],
      ['up', '213', 2],
    ]) {
      expect(account.commit((context) => moveSubtask(context, id, direction))).toHaveLength(
        changeCount,
      );
      expect(joinTitles(listSubtasks(account.rows, taskId))).toBe(expectedTitles);
    }
  });

  it('passes completed neighbours with skipDone, and stays when only those follow', () => {
    const account = new TestAccount();
    const taskId = commitTask(account, { subtasks: ['1', '2', '3', '4'] });
    const ids = listIds(listSubtasks(account.rows, taskId));
    for (const id of [ids[1], ids[3]])
      account.commit((context) => setSubtaskDone(context, id, true));
    const moveDown = (context) => moveSubtask(context, ids[0], 'down', true);
    account.commit(moveDown);
    expect(joinTitles(listSubtasks(account.rows, taskId))).toBe('2314');
    expect(account.commit(moveDown)).toEqual([]);
  });
});
