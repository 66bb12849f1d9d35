import { describe, expect, it } from 'vitest';
import { archiveProject, deleteProject } from '../projects';
import { listProjects, listReminders, listSubtasks, runForEach } from '../rows';
import { addProjectMember, buildRule, commitTask, TestAccount } from '../testing';
import { createTask, createTasks, listOpenTasks } from '.';

describe('createTask', () => {
  it('yields no change for a blank title', () => {
    expect(createTask(new TestAccount().context, { title: ' \n' })).toEqual([]);
  });

  it('moves title overflow to the notes without splitting a surrogate pair', () => {
    const account = new TestAccount();
    const id = commitTask(account, { title: `${'a'.repeat(199)}🌱 rest`, notes: 'Notes' });
    expect(account.getRow('task', id)).toMatchObject({
      title: 'a'.repeat(199),
      notes: '🌱 rest\n\nNotes',
    });
  });

  it('keeps subtask text beyond the limits in the notes', () => {
    const account = new TestAccount();
    const subtasks = [
      'b'.repeat(201),
      ...Array.from({ length: 200 }, (_, index) => `Item ${index}`),
    ];
    const id = commitTask(account, { subtasks });
    expect(listSubtasks(account.rows, id)).toHaveLength(200);
    expect(account.getRow('task', id).notes).toBe(`${subtasks[0]}\nItem 199`);
  });

  it('starts a recurring task at the upcoming occurrence', () => {
    const account = new TestAccount({ now: '2027-01-11T09:00' });
    const id = commitTask(account, {
      recurrence: buildRule({ rule: 'weekly', byWeekday: [1], time: '08:00' }),
    });
    expect(account.getRow('task', id)).toMatchObject({
      dueAt: '2027-01-18T08:00:00.000Z',
      dueDate: null,
      occurrenceDate: '2027-01-18',
      seriesId: id,
    });
  });

  it.each([
    [
      'adds the default reminder to a timed task',
      { dueTime: '17:00' },
      true,
      ['2027-07-20T21:00:00.000Z'],
    ],
    ['adds no default reminder when the setting is off', { dueTime: '17:00' }, false, []],
    ['adds no default reminder to an all-day task', {}, true, []],
    [
      'adds no reminder for an empty offset list',
      { dueTime: '17:00', reminderOffsetMin: [] },
      true,
      [],
    ],
    [
      'replaces the default reminder with distinct offsets',
      { dueTime: '17:00', reminderOffsetMin: [10, 10] },
      true,
      ['2027-07-20T20:50:00.000Z'],
    ],
    [
      'reminds of an all-day task at the local reminder time',
      { reminderOffsetMin: 0 },
      true,
      ['2027-07-20T13:00:00.000Z'],
    ],
  ])('%s', (_, draft, defaultReminderEnabled, expectedTimes) => {
    const account = new TestAccount({
      timeZone: 'America/New_York',
      settings: { defaultReminderEnabled },
    });
    const id = commitTask(account, { dueDate: '2027-07-20', ...draft });
    expect(listReminders(account.rows, id).map(({ fireAt }) => fireAt)).toEqual(expectedTimes);
  });

  it.each([deleteProject, archiveProject])(
    'falls back to another project after %o on the default',
    (action) => {
      const account = new TestAccount();
      account.commit((context) => action(context, account.personalProjectId));
      expect(account.getRow('task', commitTask(account)).projectId).toBe(account.workProjectId);
    },
  );

  it('never falls back to a shared project', () => {
    const account = new TestAccount();
    addProjectMember(account, account.workProjectId);
    account.commit((context) => deleteProject(context, account.personalProjectId));
    const { projectId } = account.getRow(
      'task',
      commitTask(account, { projectId: account.personalProjectId }),
    );
    expect(account.getRow('project', projectId)).toMatchObject({
      deleted: false,
      memberIds: [account.userId],
    });
  });

  it('creates one project for several drafts after the last is deleted, and keeps their order', () => {
    const account = new TestAccount();
    const drafts = [...'ABCDEF'].map((title) => ({ title }));
    account.commit((context) =>
      runForEach(context, [account.personalProjectId, account.workProjectId], deleteProject),
    );
    account.commit((context) => createTasks(context, drafts));
    expect(listProjects(account.rows)).toHaveLength(1);
    expect(listOpenTasks(account.rows)).toMatchObject(drafts);
  });
});
