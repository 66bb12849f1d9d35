import { describe, expect, it } from 'vitest';
import { hashNotes, listReminders, listSubtasks } from '../rows';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { duplicateTask, listOpenTasks, moveTaskToProject, setNotes, updateTask } from '.';

describe('task editing', () => {
  it('writes only the fields that differ', () => {
    const account = new TestAccount();
    const id = commitTask(account, { tags: ['home'] });
    const [change] = updateTask(account.context, id, {
      title: ' ',
      tags: ['home', ' home'],
      priority: 2,
    });
    expect(change.fields).toStrictEqual({ priority: 2 });
  });

  it('identifies the text that a notes edit started from', () => {
    const account = new TestAccount();
    const id = commitTask(account, { notes: 'pulled' });
    expect(setNotes(account.context, id, 'original', 'original')).toEqual([]);
    expect(account.commit((context) => setNotes(context, id, 'draft', 'original'))).toMatchObject([
      { fields: { notes: 'draft' }, notesBaseHash: hashNotes('original') },
    ]);
  });

  it('drops only an assignee who is not a member of the destination project', () => {
    const account = new TestAccount();
    for (const assigneeId of [
      addProjectMember(account, account.personalProjectId),
      account.userId,
    ]) {
      const id = commitTask(account, { assigneeId });
      account.commit((context) => moveTaskToProject(context, id, account.workProjectId));
    }
    expect(listOpenTasks(account.rows).map(({ assigneeId }) => assigneeId)).toEqual([
      null,
      account.userId,
    ]);
  });

  it('duplicates a recurring task into a series of its own', () => {
    const account = new TestAccount();
    const id = commitTask(account, {
      recurrence: buildRule({ time: '10:00' }),
      subtasks: ['A', 'B'],
    });
    account.commit((context) => duplicateTask(context, id));
    const [original, copy] = listOpenTasks(account.rows);
    expect(copy).toMatchObject({
      seriesId: copy.id,
      recurrenceId: original.recurrenceId,
      dueAt: original.dueAt,
    });
    expect(listSubtasks(account.rows, copy.id)).toMatchObject([{ title: 'A' }, { title: 'B' }]);
    expect(listReminders(account.rows, copy.id)).toMatchObject([{ fireAt: original.dueAt }]);
  });
});
