import { describe, expect, it } from 'vitest';
import { listSubtasks } from '../rows';
import { listOpenTasks } from '../tasks';
import { commitTask, TestAccount } from '../testing';
import {
  applyTemplate,
  createTemplateFromTask,
  deleteTemplate,
  listTemplates,
  splitTemplateItems,
  updateTemplate,
} from './templates';

describe('templates', () => {
  it('creates a task with subtasks in the given project and on the given day', () => {
    const account = new TestAccount();
    const target = { projectId: account.workProjectId, plannedDate: '2027-01-12' };
    account.commit((context) =>
      applyTemplate(context, { name: 'Friday review', items: ['Inbox', 'Calendar'] }, target),
    );

    const tasks = listOpenTasks(account.rows);
    expect(tasks).toMatchObject([{ ...target, title: 'Friday review', dueDate: null }]);
    expect(listSubtasks(account.rows, tasks[0]!.id)).toMatchObject([
      { title: 'Inbox', done: false },
      { title: 'Calendar', done: false },
    ]);
  });

  it('saves the title and the subtasks of a task', () => {
    const account = new TestAccount();
    const taskId = commitTask(account, { title: 'Pack', subtasks: ['Passport', 'Charger'] });
    account.commit((context) => createTemplateFromTask(context, taskId));

    expect(listTemplates(account.rows)).toMatchObject([
      { name: 'Pack', items: ['Passport', 'Charger'], builtIn: false },
    ]);
  });

  it('edits, deletes and restores a template', () => {
    const account = new TestAccount();
    const { id } = account.addRow('template', { name: 'Pack', items: ['Passport'] });
    account.commit((context) => updateTemplate(context, id, { name: 'Trip', items: ['Keys'] }));
    account.commit((context) => deleteTemplate(context, id));
    expect(listTemplates(account.rows)).toEqual([]);

    account.undoLastCommit();
    expect(listTemplates(account.rows)).toMatchObject([{ name: 'Trip', items: ['Keys'] }]);
  });

  it('flattens a pasted list into items', () => {
    expect(splitTemplateItems('- Fruit\r\n  - [x] Apples\n\n2. Milk')).toEqual([
      'Fruit',
      'Apples',
      'Milk',
    ]);
  });
});
