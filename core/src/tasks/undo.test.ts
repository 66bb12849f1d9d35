import { expect, it } from 'vitest';
import * as core from '..';
import { buildRule, commitTask, listTasksByStatus, TestAccount } from '../testing';

function createFixture() {
  const account = new TestAccount();
  const taskId = commitTask(account, {
    recurrence: buildRule({ time: '10:00' }),
    subtasks: ['A', 'B', 'C'],
    scheduledStart: '2027-01-11T09:00:00.000Z',
  });
  const allDayId = commitTask(account, { dueDate: '2027-01-20', reminderOffsetMin: 60 });
  const doneId = commitTask(account, { recurrence: buildRule(), subtasks: ['D'] });
  const deletedId = commitTask(account);
  account.commit((context) =>
    core.runActions(context, [
      (current) => core.completeTask(current, doneId),
      (current) => core.deleteTask(current, deletedId),
      (current) => core.startSession(current, { taskId }),
    ]),
  );
  account.setTime('2027-01-11T08:10');
  const archivedProjectId = account.addRow('project', { name: 'Old', archived: true }).id;
  const sessionId = account.addRow('focusSession', {
    plannedSec: 60,
    startedAt: '2027-01-10T08:00:00.000Z',
    endedAt: '2027-01-10T08:01:00.000Z',
  }).id;
  return { account, taskId, allDayId, doneId, deletedId, archivedProjectId, sessionId };
}

function getVisibleState({ rows }) {
  const tasks = core.listRows(rows, 'task').filter((task) => core.isTaskVisible(rows, task));
  const visibleRows = [
    ...['user', 'settings', 'project', 'focusSession'].flatMap((entity) =>
      core.listRows(rows, entity),
    ),
    ...tasks.flatMap((task) => [
      task,
      ...core.listSubtasks(rows, task.id),
      ...core.listReminders(rows, task.id),
    ]),
  ].filter(({ deleted }) => !deleted);
  return visibleRows.map(({ updatedAt, ...row }) => row);
}

// Ids are deterministic, so these are valid in every fixture.
const { account, taskId, allDayId, doneId, deletedId, archivedProjectId, sessionId } =
  createFixture();
const subtaskId = core.listSubtasks(account.rows, taskId)[0].id;

it.each([
  ['createTask', { title: 'New', recurrence: buildRule({ time: '12:00' }), subtasks: ['A'] }],
  ['createTasks', [{ title: 'One' }, { title: 'Two', dueTime: '12:00' }]],
  ['completeTask', taskId, '2027-01-13'],
  ['reopenTask', doneId],
  ['setStatus', doneId, 'doing'],
  [
    'moveTaskOnBoard',
    taskId,
    { status: 'done', tasks: listTasksByStatus(account.rows, 'done'), index: 1 },
  ],
  ['reorderTask', allDayId, core.listOpenTasks(account.rows), 0],
  ['skipOccurrence', taskId],
  ['setRecurrence', allDayId, buildRule({ time: '12:00' })],
  ['stopRecurrence', taskId],
  ['setDeadline', taskId, { date: '2027-01-15', time: null }],
  ['setDueDate', taskId, '2027-01-15'],
  ['setPlannedDate', taskId, '2027-01-15'],
  ['setTimeBlock', allDayId, { startAt: '2027-01-12T09:00:00.000Z', estimateMin: 45 }],
  ['updateTask', taskId, { title: 'a'.repeat(250), tags: ['home'], isHabit: true }],
  ['setNotes', taskId, 'Notes'],
  ['moveTaskToProject', taskId, account.workProjectId],
  ['duplicateTask', taskId],
  ['deleteTask', taskId],
  ['restoreTask', deletedId],
  ['addRelativeReminder', taskId, 30],
  ['setTimeZone', 'Asia/Tokyo'],
  ['setAllDayReminderTime', '07:00'],
  ['addSubtask', taskId, 'E'],
  ['renameSubtask', subtaskId, 'Z'],
  ['setSubtaskDone', subtaskId, true],
  ['deleteSubtask', subtaskId],
  ['moveSubtask', subtaskId, 'down'],
  ['moveSubtaskToIndex', subtaskId, 2],
  ['createProject', { name: 'Garden' }],
  ['updateProject', account.workProjectId, { name: 'Office', kind: 'other' }],
  ['archiveProject', account.personalProjectId],
  ['deleteProject', account.personalProjectId],
  ['restoreProject', archivedProjectId],
  ['startSession', { kind: 'short' }],
  ['pauseSession'],
  ['stopSession'],
  ['extendSession', 5],
  ['correctSession', sessionId, 600],
  ['deleteSession', sessionId],
  ['runForEach', [taskId, core.getSuccessorId(taskId), allDayId], core.completeTask],
])('undoes %s', (actionName, ...parameters) => {
  const { account } = createFixture();
  const initialState = getVisibleState(account);
  account.commit((context) => core[actionName](context, ...parameters));
  expect(getVisibleState(account)).not.toEqual(initialState);
  account.undoLastCommit();
  expect(getVisibleState(account)).toEqual(initialState);
});
