import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { getRow, listProjects, listReminders, listSubtasks } from '../../rows';
import { completeTask, createTask, setNotes, updateTask } from '../../tasks';
import { importFile, listVisibleTasks, TestAccount } from '../../testing';
import { exportCsv } from './nowlaneCsv';

function readFixture(name) {
  return readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');
}

function runImport(content, options?) {
  const account = new TestAccount({ timeZone: 'Europe/London' });
  const preview = importFile(account, content, options);
  const { rows } = account;
  const tasks = listVisibleTasks(rows).map((task) => ({
    ...task,
    projectName: getRow(rows, 'project', task.projectId).name,
    rule: getRow(rows, 'recurrence', task.recurrenceId),
    subtasks: listSubtasks(rows, task.id).map(({ title, done }) => [title, done]),
    fireAts: listReminders(rows, task.id).map(({ fireAt }) => fireAt),
  }));
  return { account, preview, tasks, codes: preview.warnings.map(({ code }) => code) };
}

function buildCsv(requiredCells, rows) {
  const columns = Object.keys(Object.assign({}, requiredCells, ...rows));
  const lines = [
    columns,
    ...rows.map((row) => columns.map((name) => row[name] ?? requiredCells[name] ?? '')),
  ];
  return lines.map((cells) => cells.map((cell) => `"${cell}"`).join()).join('\n');
}

function buildTickTick(...rows) {
  return buildCsv({ 'List Name': 'Home', Title: 'Task' }, rows);
}

function buildTodoist(...rows) {
  return buildCsv({ TYPE: 'task', CONTENT: 'Task', INDENT: '1' }, rows);
}

test('TickTick and Todoist priorities map to none, low, medium and high', () => {
  const tickTick = buildTickTick(...[0, 1, 3, 5].map((Priority) => ({ Priority })));
  const todoist = buildTodoist(...[4, 3, 2, 1].map((PRIORITY) => ({ PRIORITY })));
  for (const file of [tickTick, todoist]) {
    expect(runImport(file).tasks.map(({ priority }) => priority)).toEqual([0, 1, 2, 3]);
  }
});

describe('Todoist', () => {
  test.each([
    [
      '{""file_name"":""Map.png"",""tn_s"":[""a"",96],""file_url"":""https:\\/\\/example.com\\/m""}',
      'See Map.png: https://example.com/m',
    ],
    ['{truncated}', 'See [[file {truncated}]]'],
  ])('the attachment %s becomes %s', (json, notes) => {
    const file = buildTodoist({}, { TYPE: 'note', CONTENT: `See [[file ${json}]]` });
    expect(runImport(file).tasks).toMatchObject([{ notes }]);
  });

  test('reads a project', () => {
    const { tasks, preview } = runImport(readFixture('todoist.csv'), {
      name: 'Home [6Xq2] (1).csv',
    });
    expect(tasks).toMatchObject([
      {
        projectName: 'Home',
        title: 'Renew passport',
        notes: 'Photos, form and fee\n\nThe office closes at noon',
        tags: ['errand', '/town'],
        plannedDate: '2027-02-03',
        dueDate: '2027-02-26',
        estimateMin: 45,
        subtasks: [
          ['Get photos', false],
          ['Find coins', false],
        ],
      },
      {
        title: 'Dentist tomorrow?',
        dueAt: '2027-03-04T19:30:00.000Z',
        fireAts: ['2027-03-04T19:30:00.000Z'],
      },
      {
        tags: ['Chores'],
        dueAt: '2027-01-12T19:00:00.000Z',
        rule: { rule: 'weekly', byWeekday: [2] },
      },
      { title: 'Book the café', notes: 'Responsible: Zoë' },
    ]);
    expect(preview.warnings).toMatchObject([
      { code: 'sectionAsTag', rowNumber: 10 },
      { code: 'subtaskFlattened', rowNumber: 7 },
      { code: 'valueInNotes', rowNumber: 12 },
    ]);
  });

  test('keeps a date in another language, and the date of a subtask, in the notes', () => {
    const { tasks, codes } = runImport(
      buildTodoist(
        { DATE: 'elke 1e', DATE_LANG: 'nl' },
        { CONTENT: 'Step', INDENT: 2, DATE: '2027-02-01' },
      ),
    );
    expect(tasks).toMatchObject([
      { dueDate: null, notes: 'Step\nDate: 2027-02-01\n\nDate: elke 1e' },
    ]);
    expect(codes).toEqual(['dateUnreadable', 'subtaskDetails']);
  });

  test.each(['', 'Mars/Base', 'constructor'])(
    'uses the zone of the account instead of "%s"',
    (TIMEZONE) => {
      expect(runImport(buildTodoist({ DATE: '2027-07-01 09:00', TIMEZONE })).tasks).toMatchObject([
        { dueAt: '2027-07-01T08:00:00.000Z' },
      ]);
    },
  );

  test('adds no reminder in the past', () => {
    expect(runImport(buildTodoist({ DATE: '2027-01-11 07:59' })).tasks).toMatchObject([
      { dueAt: '2027-01-11T07:59:00.000Z', fireAts: [] },
    ]);
  });
});

describe('TickTick', () => {
  test('reads a backup, without its completed history by default', () => {
    const { tasks, preview } = runImport(readFixture('tickTick.csv'));
    expect(tasks).toMatchObject([
      {
        status: 'todo',
        completedAt: null,
        dueDate: '2027-03-21',
        tags: ['kitchen', 'monthly'],
        rule: { rule: 'custom', byWeekday: [0], bySetPositions: [3] },
        subtasks: [['Rinse twice', false]],
      },
      {
        notes: '',
        subtasks: [
          ['Charger', false],
          ['Tickets', true],
        ],
        fireAts: ['2027-02-05T07:30:00.000Z'],
      },
    ]);
    expect(preview).toMatchObject({ completedCount: 1, warnings: [] });
  });

  test('imports completed tasks on request, into an existing project of the same name', () => {
    const { tasks, account } = runImport(readFixture('tickTick.csv'), { includeCompleted: true });
    expect(tasks[2]).toMatchObject({
      projectId: account.workProjectId,
      completedAt: '2027-01-04T16:20:00.000Z',
    });
  });

  test('reads a BOM, a 6-line preamble and an extra projectKind column', () => {
    const [firstTwoRows] = readFixture('tickTick.csv').split('"","Home","Rinse twice"');
    expect(runImport(`\uFEFF${firstTwoRows}`).tasks).toHaveLength(2);
  });

  test('nests a child that precedes its parent, and promotes one whose parent is missing', () => {
    const { tasks, preview } = runImport(
      buildTickTick(
        { Title: 'Child', taskId: 2, parentId: 1 },
        { Title: 'Parent', taskId: 1 },
        { Title: 'Orphan', taskId: 3, parentId: 9 },
      ),
    );
    expect(tasks).toMatchObject([
      { title: 'Parent', subtasks: [['Child', false]] },
      { title: 'Orphan' },
    ]);
    expect(preview.warnings).toMatchObject([{ code: 'parentMissing', title: 'Orphan' }]);
  });

  test('loses no task to a cycle of parents or to a completed parent', () => {
    const file = buildTickTick(
      { taskId: 1, parentId: 2 },
      { taskId: 2, parentId: 1 },
      { taskId: 3, Status: 2 },
      { taskId: 4, parentId: 3 },
    );
    expect(runImport(file).tasks).toHaveLength(3);
  });

  test('imports rows with empty Priority, Order and parentId at top level, in file order', () => {
    const titles = ['C', 'A', 'B'];
    const file = buildTickTick(
      ...titles.map((Title) => ({ Title, Priority: '', Order: '', taskId: '', parentId: '' })),
    );
    expect(runImport(file).tasks).toMatchObject(
      titles.map((title) => ({ title, priority: 0, subtasks: [] })),
    );
  });

  test('a postponed instance keeps its deadline and skips no occurrence', () => {
    const { account, tasks } = runImport(
      buildTickTick({ 'Due Date': '2027-01-13', Repeat: 'FREQ=WEEKLY;BYDAY=MO' }),
    );
    account.commit((context) => completeTask(context, tasks[0].id));
    expect(
      listVisibleTasks(account.rows)
        .map(({ dueDate }) => dueDate)
        .sort(),
    ).toEqual(['2027-01-13', '2027-01-18']);
  });

  test('applies no part of an unsupported rule', () => {
    const { tasks, codes } = runImport(
      buildTickTick({ 'Due Date': '2027-01-13', Repeat: 'FREQ=DAILY;TT_SKIP=WEEKEND' }),
    );
    expect(tasks).toMatchObject([
      { recurrenceId: null, notes: 'Repeat: FREQ=DAILY;TT_SKIP=WEEKEND' },
    ]);
    expect(codes).toEqual(['repeatUnsupported']);
  });
});

describe('Google Tasks', () => {
  function buildTakeout(list) {
    return JSON.stringify({ kind: 'tasks#taskLists', items: [{ title: 'List', ...list }] });
  }

  test('reads a Takeout file', () => {
    expect(runImport(readFixture('googleTasks.json')).tasks).toMatchObject([
      {
        projectName: 'My Tasks',
        notes: 'Ask Zoë',
        priority: 3,
        dueDate: '2027-02-03',
        subtasks: [['Compare prices', true]],
      },
      { dueAt: '2027-02-15T09:30:00.000Z' },
    ]);
  });

  test('reads local midnight as a date, and reports a malformed date', () => {
    const items = ['2027-06-08T23:00:00Z', '2027-10-08T:30:00Z'].map((due) => ({
      title: 'Task',
      due,
    }));
    const { tasks, codes } = runImport(buildTakeout({ items }));
    expect(tasks).toMatchObject([{ dueDate: '2027-06-09' }, { dueDate: null, dueAt: null }]);
    expect(codes).toEqual(['dateUnreadable']);
  });

  test.each([
    [{ daily: {}, interval_multiplier: 2 }, false, 2, ['instancesMerged']],
    [{ daily: {} }, true, undefined, ['instancesMerged']],
    [{ weekly: {} }, false, undefined, ['instancesMerged', 'repeatUnsupported']],
  ])(
    'collapses a series with interval %j and stopped %s',
    (interval, stopped, expectedInterval, expectedCodes) => {
      const items = ['2027-01-14', '2027-01-12'].map((date) => ({
        id: date,
        title: 'Water',
        task_recurrence_id: 'r',
        scheduled_time: [{ start: `${date}T00:00:00Z` }],
      }));
      const { tasks, codes } = runImport(
        buildTakeout({ items, recurrences: [{ id: 'r', stopped, schedule: { interval } }] }),
      );
      expect(tasks).toMatchObject([{ dueDate: '2027-01-12' }]);
      expect([tasks[0].rule?.interval, codes]).toEqual([expectedInterval, expectedCodes]);
    },
  );
});

describe('Notion', () => {
  const name = `Job hunt ${'a1'.repeat(16)}_all.csv`;

  test('reads a database with the proposed mapping', () => {
    expect(runImport(readFixture('notion.csv'), { name }).tasks).toMatchObject([
      {
        projectName: 'Job hunt',
        status: 'doing',
        dueDate: '2027-02-03',
        priority: 3,
        tags: ['career', 'writing'],
        notes: 'Owner: Zoë',
      },
      { dueAt: '2027-02-15T13:30:00.000Z' },
      { plannedDate: '2027-03-01', dueDate: '2027-03-03' },
      { status: 'done', completedAt: null },
    ]);
  });

  test('applies a changed mapping to unknown column names', () => {
    const mapping = {
      title: 1,
      date: 0,
      status: null,
      priority: null,
      tags: null,
      notes: null,
      id: null,
    };
    expect(runImport('Fällig,Aufgabe\n25.02.2027,Putzen', { name, mapping }).tasks).toMatchObject([
      { title: 'Putzen', dueDate: '2027-02-25' },
    ]);
  });

  test('a second import applies the changes made in Notion and keeps the local ones', () => {
    const { account, tasks } = runImport(readFixture('notion.csv'), { name });
    account.commit((context) => setNotes(context, tasks[0].id, 'My draft'));
    account.commit((context) => updateTask(context, tasks[0].id, { priority: 1 }));
    account.commit((context) => completeTask(context, tasks[1].id));
    const file = readFixture('notion.csv')
      .replace('Write the', 'Send the')
      .replace('Zoë', 'Ali')
      .replace('February 15', 'February 16');

    expect(importFile(account, file, { name: 'Renamed.csv' }).counts).toMatchObject({
      newTasks: 0,
      updatedTasks: 2,
      existingTasks: 2,
    });
    expect(listVisibleTasks(account.rows).slice(0, 2)).toMatchObject([
      { title: 'Send the résumé', priority: 1, notes: 'My draft\n\nOwner: Ali' },
      { status: 'done', dueAt: '2027-02-16T13:30:00.000Z' },
    ]);
    expect(listProjects(account.rows)).toHaveLength(3);
  });

  test('equal numeric ids in two databases are different tasks', () => {
    const { account } = runImport('Name,ID\nFirst,1', { name: 'A.csv' });
    expect(importFile(account, 'Name,ID\nSecond,1', { name: 'B.csv' }).counts).toMatchObject({
      newTasks: 1,
      updatedTasks: 0,
    });
  });
});

describe('Nowlane CSV', () => {
  test('reads the numbers of a spreadsheet, and reports its total row', () => {
    const { tasks, codes } = runImport(
      'Title,Estimate (minutes),Nowlane ID\nA,4E+01\nB,４０\nC,1.000\nTotal,80',
    );
    expect(tasks.map(({ estimateMin }) => estimateMin)).toEqual([40, 40, null]);
    expect(codes).toEqual(['rowSkipped', 'valueInNotes']);
  });

  test('reads an export', () => {
    const { tasks, codes } = runImport(readFixture('nowlane.csv'));
    expect(tasks.filter(({ status }) => status === 'todo')).toMatchObject([
      {
        projectName: 'Garden',
        notes: 'Tulips, crocuses\n“Früh” ones',
        priority: 3,
        estimateMin: 40,
        dueDate: '2027-02-03',
        plannedDate: '2027-01-25',
      },
      { isHabit: true, rule: { rule: 'daily', time: '18:00' }, subtasks: [['Neck', false]] },
    ]);
    expect(codes).toEqual([]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', '=1\nsecond line', "'=1"])(
    '%j stays text and imports back',
    (notes) => {
      const account = new TestAccount();
      account.commit((context) => createTask(context, { title: 'Task', notes }));
      const csv = exportCsv(account.context);
      expect(csv).toContain(`,"'${notes}",`);
      expect(runImport(csv).tasks).toMatchObject([{ notes }]);
      expect(importFile(account, csv).counts).toMatchObject({ newTasks: 0, existingTasks: 1 });
    },
  );
});
