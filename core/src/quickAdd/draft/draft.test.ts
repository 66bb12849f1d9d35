import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../model';
import { deleteProject } from '../../projects';
import { listReminders, listSubtasks, putRows } from '../../rows';
import { listOpenTasks } from '../../tasks';
import { addProjectMember, commitTask, listTasksByStatus, TestAccount } from '../../testing';
import { findMarkerAtCaret } from '../caretMarker';
import type { QuickAddDefaults } from '../types';
import {
  createDraftTasks,
  createNextDraft,
  listMarkerSuggestions,
  openDraft,
  pickDraftValues,
  removeDraftValue,
  resolveDraft,
  setDraftText,
  validateDraftTasks,
  type QuickAddDraft,
} from '.';

const TODAY = '2027-01-11';
const SLOT = '2027-01-13T10:00:00.000Z';

let account: TestAccount;

beforeEach(() => {
  account = new TestAccount();
});

function createDraft(text: string, defaults: QuickAddDefaults = {}) {
  return setDraftText(openDraft(null, defaults), text);
}

function resolveTasks(draft: QuickAddDraft) {
  return resolveDraft(account.context, draft).tasks;
}

function saveDraft(draft: QuickAddDraft) {
  account.commit((context) => createDraftTasks(context, resolveTasks(draft)));
  return listOpenTasks(account.rows);
}

function shareWorkProject() {
  const memberId = addProjectMember(account, account.workProjectId);
  const members = [
    { id: account.userId, displayName: 'Test User', email: 'user@example.com' },
    { id: memberId, displayName: 'Sam Lee', email: 'sam@example.com' },
  ];
  account.rows = putRows(account.rows, {
    project: [{ ...account.getRow('project', account.workProjectId), members }],
  });
  return memberId;
}

describe('defaults', () => {
  it('apply unless the text has its own date, time or project', () => {
    const defaults = { plannedDate: TODAY, projectId: account.personalProjectId };
    expect(resolveTasks(createDraft('Call Ana', defaults))).toMatchObject([defaults]);
    expect(resolveTasks(createDraft('Call Ana friday #work', defaults))).toMatchObject([
      { plannedDate: null, dueDate: '2027-01-15', projectId: account.workProjectId },
    ]);
    expect(resolveTasks(createDraft('Call Ana at 5pm', { scheduledStart: SLOT }))).toMatchObject([
      { scheduledStart: null, dueTime: '17:00' },
    ]);
  });

  it('give consecutive blocks to the tasks of one calendar slot', () => {
    const draft = createDraft('Write for 1h\nEdit', { scheduledStart: SLOT });
    expect(saveDraft(draft).map((task) => task.scheduledStart)).toEqual([
      SLOT,
      '2027-01-13T11:00:00.000Z',
    ]);
    expect(createNextDraft(account.context, draft, resolveTasks(draft))).toMatchObject({
      text: '',
      defaults: { scheduledStart: '2027-01-13T11:25:00.000Z' },
    });
  });

  it('make a habit daily unless the text has a recurrence', () => {
    const tasks = saveDraft(createDraft('Stretch at 7am\nSwim every friday', { isHabit: true }));
    expect(tasks).toMatchObject([
      { isHabit: true, dueAt: '2027-01-12T07:00:00.000Z' },
      { isHabit: true, dueDate: '2027-01-15' },
    ]);
    expect(tasks.map((task) => account.getRow('recurrence', task.recurrenceId!).rule)).toEqual([
      'daily',
      'weekly',
    ]);
  });

  it('set the status of a board column', () => {
    expect(saveDraft(createDraft('Write', { status: 'doing' }))).toMatchObject([
      { status: 'doing' },
    ]);
  });

  it('ignore a deleted project, also when it was the last one', () => {
    account.commit((context) => deleteProject(context, account.workProjectId));
    account.commit((context) => deleteProject(context, account.personalProjectId));
    expect(saveDraft(createDraft('Write', { projectId: account.workProjectId }))).toMatchObject([
      { title: 'Write' },
    ]);
  });
});

describe('openDraft', () => {
  it('restores the text and a removed default, and applies a changed default', () => {
    const draft = removeDraftValue(
      account.context,
      createDraft('Write', { plannedDate: TODAY }),
      'plannedDate',
    );
    const storedDraft = JSON.parse(JSON.stringify(draft));
    expect(resolveTasks(openDraft(storedDraft, { plannedDate: TODAY }))).toMatchObject([
      { title: 'Write', plannedDate: null },
    ]);
    expect(resolveTasks(openDraft(storedDraft, { plannedDate: '2027-01-12' }))).toMatchObject([
      { plannedDate: '2027-01-12' },
    ]);
  });

  it('keeps an unsaved draft while text from a caller is saved', () => {
    const sharedDraft = openDraft(createDraft('Half a thought'), {
      text: 'Read this',
      notes: 'https://example.com',
    });
    expect(saveDraft(sharedDraft)).toMatchObject([
      { title: 'Read this', notes: 'https://example.com' },
    ]);
    expect(openDraft(createNextDraft(account.context, sharedDraft, []), {}).text).toBe(
      'Half a thought',
    );
  });
});

describe('text of several lines', () => {
  const TEXT =
    '- Book flights friday\n  - [x] Compare prices\n  - Pay\n- [x] Renew passport\n- Monday';

  it('creates one task per line, with indented lines as subtasks', () => {
    const tasks = saveDraft(createDraft(TEXT));
    expect(tasks).toMatchObject([
      { title: 'Book flights', dueDate: '2027-01-15' },
      { title: 'Monday', dueDate: null },
    ]);
    expect(listSubtasks(account.rows, tasks[0]!.id)).toMatchObject([
      { title: 'Compare prices', done: true },
      { title: 'Pay', done: false },
    ]);
    expect(listTasksByStatus(account.rows, 'done')).toMatchObject([{ title: 'Renew passport' }]);
  });

  it('locates tokens in the whole text', () => {
    const text = '1. Pack\n   Call Ana today\n2. Call Ana today';
    expect(resolveDraft(account.context, createDraft(text)).tokens).toMatchObject([
      { start: text.lastIndexOf('today'), end: text.length },
    ]);
  });

  it('can create one task with the other lines as notes', () => {
    const draft = createDraft('Call Ana tomorrow\nAsk about friday\n- the keys');
    expect(saveDraft({ ...draft, lineMode: 'notes' })).toMatchObject([
      { title: 'Call Ana', dueDate: '2027-01-12', notes: 'Ask about friday\n- the keys' },
    ]);
  });
});

describe('saving', () => {
  it.each(['', '  ', 'tomorrow at 5pm !1', '-\n-'])('refuses %j, which has no title', (text) => {
    expect(validateDraftTasks(resolveTasks(createDraft(text)))).toBe('emptyTitle');
  });

  it('moves the end of a long title to the notes, and refuses text that exceeds both', () => {
    expect(saveDraft(createDraft(`${'a'.repeat(200)} the rest`))).toMatchObject([
      { title: 'a'.repeat(200), notes: 'the rest' },
    ]);
    const draft = createDraft('a'.repeat(LIMITS.titleLength + LIMITS.notesLength + 1));
    expect(validateDraftTasks(resolveTasks(draft))).toBe('textTooLong');
  });

  it('omits the default reminder on request', () => {
    const [task] = saveDraft(
      pickDraftValues(account.context, createDraft('Call at 5pm'), { reminderOffsetMin: [] }),
    );
    expect(listReminders(account.rows, task!.id)).toEqual([]);
  });

  it('assigns only to a member of the project of the task', () => {
    const memberId = shareWorkProject();
    expect(saveDraft(createDraft('Review +sam #work\nShop +sam'))).toMatchObject([
      { title: 'Review', assigneeId: memberId },
      { title: 'Shop +sam', assigneeId: null },
    ]);
  });
});

describe('listMarkerSuggestions', () => {
  it.each([
    ['Plan #', ['Personal', 'Work'], undefined, null],
    ['Plan #wo', ['Work'], 'Work', null],
    ['Plan #work', [], undefined, null],
    ['Plan #Garden', [], undefined, 'Garden'],
    ['Fix bug #12', [], undefined, null],
    ['Plan @', ['Café', 'calls'], undefined, null],
    ['Plan @cafe', ['Café'], undefined, null],
    ['Plan #work +le', ['Sam Lee'], undefined, null],
    ['Plan +', [], undefined, null],
  ])('completes %j', (text, expectedNames, expectedDefault, expectedNewProject) => {
    shareWorkProject();
    commitTask(account, { tags: ['calls', 'Café', 'two words'] });
    const { matches, defaultMatch, newProjectName } = listMarkerSuggestions(
      account.context,
      findMarkerAtCaret(text, text.length)!,
      resolveDraft(account.context, createDraft(text)),
    );
    expect(matches.map(({ name }) => name)).toEqual(expectedNames);
    expect(defaultMatch?.name).toBe(expectedDefault);
    expect(newProjectName).toBe(expectedNewProject);
  });
});
