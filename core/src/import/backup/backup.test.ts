import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveId, getSuccessorId, RECURRENCE_DEFAULTS } from '../../model';
import { createProject, deleteProject } from '../../projects';
import { listRows } from '../../rows';
import {
  completeTask,
  createTask,
  deleteTask,
  moveTaskToProject,
  reopenTask,
  updateTask,
} from '../../tasks';
import { getAccountContent, importFile, listVisibleTasks, TestAccount } from '../../testing';
import { exportJson } from './backupFile';

/** Frozen: users have files in this format, so a failure here is fixed in the reader. */
const VERSION_1 = readFileSync(new URL('../fixtures/backup-v1.json', import.meta.url), 'utf8');

function listInstances(account) {
  return listVisibleTasks(account.rows)
    .filter(({ isHabit }) => isHabit)
    .sort((a, b) => a.occurrenceDate.localeCompare(b.occurrenceDate));
}

test('opens a version 1 export', () => {
  const account = new TestAccount();
  expect(importFile(account, VERSION_1).warnings).toEqual([]);
  expect(getAccountContent(account.rows)).toMatchObject({
    settings: [{ workMin: 50 }],
    project: [{ name: 'Garden' }, { name: 'Personal' }, { name: 'Work' }],
    task: [
      { title: 'Stretch', status: 'done', seriesLength: 2 },
      {
        title: 'Stretch',
        dueAt: '2027-01-12T18:00:00.000Z',
        rule: { rule: 'daily' },
        subtasks: [{ title: 'Neck' }],
      },
      {
        title: 'Buy bulbs',
        projectName: 'Garden',
        tags: ['errand', 'spring'],
        reminders: [{ placeName: 'Garden centre' }],
      },
    ],
    focusSession: [{ taskTitle: 'Buy bulbs', overtimeSec: 60 }],
    template: [{ items: ['Passport'] }],
    savedPlace: [{ name: 'Home' }],
  });
});

test('a series continues in another account, under new ids', () => {
  const account = new TestAccount();
  importFile(account, VERSION_1);
  const [first, second] = listInstances(account);
  expect(VERSION_1).not.toContain(first.id);
  expect(second).toMatchObject({
    id: getSuccessorId(first.id),
    predecessorId: first.id,
    seriesId: first.id,
  });

  account.commit((context) => reopenTask(context, first.id));
  account.commit((context) => completeTask(context, first.id));
  account.commit((context) => completeTask(context, second.id));
  expect(listInstances(account).map(({ status }) => status)).toEqual(['done', 'done', 'todo']);
});

test('leaves the later edits of a task alone', () => {
  const account = new TestAccount();
  const { id } = account.addTask();
  const backup = exportJson(account.context);
  account.commit((context) => updateTask(context, id, { title: 'Edited' }));
  expect(importFile(account, backup).steps).toEqual([]);
});

test('a reminder that has passed since the export raises no alert', () => {
  const account = new TestAccount({ now: '2027-06-01T08:00' });
  importFile(account, VERSION_1);
  const expected = { sent: true, handledAt: account.now.toISOString() };
  expect(listRows(account.rows, 'reminder').filter(({ fireAt }) => fireAt)).toMatchObject([
    expected,
    expected,
  ]);
});

test('without a plan, Pro rows wait for a later import', () => {
  const account = new TestAccount();
  expect(importFile(account, VERSION_1, { hasPro: false })).toMatchObject({
    counts: { newTasks: 3 },
    warnings: [
      { code: 'planRequired', title: 'Garden centre' },
      { code: 'planRequired', title: 'Packing' },
    ],
  });
  expect(importFile(account, VERSION_1).counts).toMatchObject({ newTasks: 0, otherRows: 2 });
});

const textArbitrary = fc
  .string({ unit: 'grapheme', maxLength: 8 })
  .map((text) => `a${text.replaceAll('\0', '')}z`);
const seriesArbitrary = fc.record({
  draft: fc.record({
    title: textArbitrary,
    notes: textArbitrary,
    tags: fc.array(textArbitrary, { maxLength: 2 }),
    subtasks: fc.array(textArbitrary, { maxLength: 3 }),
    priority: fc.nat(3),
    dueDate: fc.constantFrom(null, '2026-12-31', '2027-03-28'),
    dueTime: fc.constantFrom(null, '02:30'),
    reminderOffsetMin: fc.constantFrom(null, 30),
    recurrence: fc.option(
      fc.constantFrom('daily', 'monthly').map((rule) => ({
        ...RECURRENCE_DEFAULTS,
        rule,
        startDate: '2027-01-31',
        timeZone: 'Europe/Berlin',
      })),
    ),
  }),
  completionCount: fc.nat(3),
  isMoved: fc.boolean(),
});

test('an export restores an account after deletions, and reproduces it in another', () => {
  const projectId = deriveId('project');
  fc.assert(
    fc.property(
      fc.array(seriesArbitrary, { maxLength: 5 }),
      fc.infiniteStream(fc.boolean()),
      (seriesList, deletions) => {
        const account = new TestAccount({ settings: { workMin: 40 } });
        account.commit((context) => createProject(context, { id: projectId, name: 'Project' }));
        seriesList.forEach(({ draft, completionCount, isMoved }, index) => {
          let id = deriveId('task', String(index));
          account.commit((context) => createTask(context, { ...draft, id, projectId }));
          for (let count = 0; count < completionCount; count++) {
            account.commit((context) => completeTask(context, id));
            id = getSuccessorId(id);
          }
          if (isMoved)
            account.commit((context) => moveTaskToProject(context, id, account.workProjectId));
        });
        const expected = getAccountContent(account.rows);
        const backup = exportJson(account.context);

        for (const { id } of listVisibleTasks(account.rows)) {
          if (deletions.next().value) account.commit((context) => deleteTask(context, id));
        }
        if (deletions.next().value) account.commit((context) => deleteProject(context, projectId));

        for (const target of [account, new TestAccount()]) {
          importFile(target, backup);
          expect(getAccountContent(target.rows)).toEqual(expected);
          expect(importFile(target, backup).steps).toEqual([]);
        }
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});
