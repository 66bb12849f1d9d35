import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCreate, buildDelete, buildUpdate, getSuccessorId } from '../model';
import { TestAccount } from '../testing';
import {
  compareByOrder,
  createRowIndex,
  hashNotes,
  invertChanges,
  listRows,
  listSubtasks,
  putRows,
} from '.';

describe('createRowIndex', () => {
  it('matches a full scan after any sequence of writes and removals', () => {
    const index = createRowIndex('task', (task) => task.tags, compareByOrder);
    const steps = fc.array(fc.tuple(fc.nat(9), fc.option(fc.subarray(['a', 'b', 'c']))));
    fc.assert(
      fc.property(steps, (operations) => {
        const account = new TestAccount();
        const ids = Array.from({ length: 10 }, () => account.addTask().id);
        for (const [taskIndex, tags] of operations) {
          const id = ids[taskIndex];
          if (tags) account.commit(() => [buildUpdate('task', id, { tags })]);
          else account.rows = putRows(account.rows, {}, [{ entity: 'task', id }]);
          const tasks = listRows(account.rows, 'task').sort(compareByOrder);
          expect(index.getRows(account.rows, 'a')).toEqual(
            tasks.filter((task) => task.tags.includes('a')),
          );
          expect(index.getKeys(account.rows)).toEqual(
            [...new Set(tasks.flatMap((task) => task.tags))].sort(),
          );
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('returns the same array while the rows under a key are unchanged', () => {
    const account = new TestAccount();
    const [first, second] = [account.addTask(), account.addTask()];
    account.addRow('subtask', { taskId: first.id, title: 'A' });
    const subtasks = listSubtasks(account.rows, first.id);
    account.addRow('subtask', { taskId: second.id, title: 'B' });
    expect(listSubtasks(account.rows, first.id)).toBe(subtasks);
  });
});

describe('prepareChanges', () => {
  it('completes field groups and adds the notes hash', () => {
    const account = new TestAccount();
    const task = account.addTask({ notes: 'old' });
    const [change] = account.commit(() => [
      buildUpdate('task', task.id, { status: 'doing', notes: 'new' }),
    ]);
    expect(change.fields).toEqual({ status: 'doing', completedAt: null, notes: 'new' });
    expect(change.notesBaseHash).toBe(hashNotes('old'));
  });
});

describe('invertChanges', () => {
  it('restores updated and deleted rows', () => {
    const account = new TestAccount();
    const task = account.addTask({ title: 'Before' });
    account.commit(() => [
      buildUpdate('task', task.id, { title: 'After' }),
      buildDelete('task', task.id),
    ]);
    account.undoLastCommit();
    expect(account.getRow('task', task.id)).toEqual(task);
  });

  it('tombstones a successor conditionally and leaves its children unchanged', () => {
    const account = new TestAccount();
    const task = account.addTask();
    const id = getSuccessorId(task.id);
    const inverse = invertChanges(account.rows, [
      buildCreate('task', id, { projectId: task.projectId, title: 'Next', predecessorId: task.id }),
      buildCreate('subtask', account.context.createId(), { taskId: id, title: 'A' }),
    ]);
    expect(inverse).toEqual([{ ...buildDelete('task', id), ifUnedited: true }]);
  });
});
