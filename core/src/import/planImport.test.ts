import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../model';
import { deleteProject } from '../projects';
import { listProjects, putRows } from '../rows';
import { deleteTask } from '../tasks';
import {
  getAccountContent,
  importFile,
  listVisibleTasks,
  planFileImport,
  TestAccount,
} from '../testing';
import { ImportError } from './importError';

const CSV_FIXTURES = ['todoist.csv', 'tickTick.csv', 'notion.csv', 'nowlane.csv'];
const FIXTURES = [...CSV_FIXTURES, 'googleTasks.json', 'backup-v1.json'];

/** Its name is copied to the notes as written. */
const UNMAPPED_COLUMN = 'Owner';

function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
}

function getImportedContent(content) {
  const account = new TestAccount();
  importFile(account, content);
  return getAccountContent(account.rows);
}

describe.each(FIXTURES)('%s', (name) => {
  test('a second import changes nothing', () => {
    const account = new TestAccount();
    const { counts } = importFile(account, readFixture(name));
    expect(counts.newTasks).toBe(listVisibleTasks(account.rows).length);
    expect(importFile(account, readFixture(name))).toMatchObject({
      steps: [],
      counts: { newTasks: 0, existingTasks: counts.newTasks },
    });
  });

  test('Undo reverts the import, and it can then be repeated', () => {
    const account = new TestAccount();
    const initialContent = getAccountContent(account.rows);
    const { steps, counts } = importFile(account, readFixture(name));
    steps.forEach(() => account.undoLastCommit());
    expect(getAccountContent(account.rows)).toEqual(initialContent);
    importFile(account, readFixture(name));
    expect(listVisibleTasks(account.rows)).toHaveLength(counts.newTasks);
  });

  test('a corrupted copy is either refused with an ImportError or imported validly and once', () => {
    const text = readFixture(name);
    const tokens = text.split(/([",:\n])/);
    const replacement = fc.oneof(
      fc.constantFrom(
        '',
        '"',
        ',',
        '\n',
        '\0',
        '\\u0000',
        'null',
        '-1',
        '99999999999',
        '__proto__',
        'constructor',
        '9999-12-31T23:59:59-2359',
        '13/13/13',
        'every 0 days',
        'FREQ=DAILY;UNTIL=99991231',
        '-P999999D',
        'Mars/Base',
        '😀'.repeat(101),
        'x'.repeat(20_001),
      ),
      fc.constantFrom(...tokens),
      fc.string({ unit: 'binary' }),
    );
    const edits = fc.array(fc.tuple(fc.nat(tokens.length - 1), replacement), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(edits, (entries) => {
        const replacements = new Map(entries);
        const file = tokens.map((token, index) => replacements.get(index) ?? token).join('');
        const account = new TestAccount({ timeZone: 'America/Los_Angeles' });
        try {
          importFile(account, file, { dateOrder: 'dmy' });
        } catch (error) {
          if (error instanceof ImportError) return;
          throw error;
        }
        expect(importFile(account, file, { dateOrder: 'dmy' }).steps).toEqual([]);
      }),
      { seed: 7, numRuns: 100 },
    );
  });
});

describe.each(CSV_FIXTURES)('%s as a spreadsheet saves it', (name) => {
  const rows = Papa.parse(readFixture(name)).data;
  const headerIndex = rows.findIndex((cells) => cells.length > 1);

  test.each(
    Object.entries({
      semicolons: Papa.unparse(rows, { delimiter: ';' }),
      tabs: Papa.unparse(rows, { delimiter: '\t' }),
      'CR line endings': Papa.unparse(rows, { newline: '\r' }),
      'a BOM and a title': `\uFEFFMy tasks, January\n\n${Papa.unparse(rows)}`,
      'empty rows': Papa.unparse(rows.flatMap((cells) => [cells, ['', '']])),
      'other letter case': Papa.unparse(
        rows.with(
          headerIndex,
          rows[headerIndex].map((cell) =>
            cell === UNMAPPED_COLUMN ? cell : ` ${cell.toLowerCase()} `,
          ),
        ),
      ),
      'reversed columns': Papa.unparse(rows.map((cells) => cells.toReversed())),
    }),
  )('%s', (_variant, file) => {
    expect(getImportedContent(file)).toEqual(getImportedContent(readFixture(name)));
  });
});

test.each([
  ['emptyFile', ' \n', ''],
  ['unknownFormat', 'Apples,Pears\n1,2', ''],
  ['unknownFormat', 'task,Buy milk,4,1', ''],
  ['unknownFormat', '{"tasks":[]}', ''],
  ['notUtf8', Buffer.from('Name\nCafé', 'latin1'), ''],
  ['notUtf8', Buffer.from('\uFEFFName\nTask', 'utf16le'), ''],
  ['malformedCsv', 'Name,Due\nFirst,\n"Second,\nThird,', '3'],
  ['malformedJson', '{"formatVersion":1,', ''],
  ['malformedZip', zipSync({ 'a.csv': strToU8('Name') }).slice(0, 30), ''],
  ['unknownArchive', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), ''],
  ['fileTooLarge', new Uint8Array(LIMITS.bytesPerFile + 1), ''],
  ['newerVersion', '{"formatVersion":2}', ''],
  [
    'invalidValue',
    readFixture('backup-v1.json').replace('"workMin": 50', '"workMin": 0'),
    'settings.workMin',
  ],
])('refuses a file with %s', (code, content, location) => {
  expect(() => planFileImport(new TestAccount().context, content)).toThrow(
    expect.objectContaining({ code, location }),
  );
});

test('reads every project of a Todoist backup, and reports its other files', () => {
  const account = new TestAccount();
  const project = strToU8(readFixture('todoist.csv'));
  const { counts, warnings } = importFile(
    account,
    zipSync({
      'Home [1].csv': project,
      'Café [2].csv': project,
      'notes.txt': project,
      '__MACOSX/._Home [1].csv': project,
    }),
  );
  expect(counts).toMatchObject({ newTasks: 8, projects: 2 });
  expect(listProjects(account.rows).map(({ name }) => name)).toEqual([
    'Personal',
    'Work',
    'Café',
    'Home',
  ]);
  expect(warnings.filter(({ code }) => code === 'fileSkipped')).toMatchObject([
    { title: 'notes.txt' },
  ]);
});

test('an ambiguous date blocks the import until its order is chosen', () => {
  const account = new TestAccount();
  const file = 'Name,Due\nTask,03/04/2027';
  expect(importFile(account, file)).toMatchObject({
    steps: [],
    ambiguousDate: { text: '03/04/2027' },
  });
  importFile(account, file, { dateOrder: 'mdy' });
  expect(listVisibleTasks(account.rows)).toMatchObject([{ dueDate: '2027-03-04' }]);
});

test('text and tags beyond the limits move to the notes, and every loss is reported', () => {
  const account = new TestAccount();
  const longTag = 't'.repeat(61);
  const { warnings } = importFile(
    account,
    `Name,Notes,Tags\n${'a'.repeat(200)}end,,${longTag}\nLong,${'n'.repeat(20_001)},\n,Only notes,\n,,tag\nWide,,,extra`,
  );
  expect(listVisibleTasks(account.rows)).toMatchObject([
    { notes: `end\n\nTags: ${longTag}` },
    { title: 'Long' },
    { title: 'Only notes' },
    { notes: 'extra' },
  ]);
  expect(warnings.map(({ rowNumber, code }) => `${rowNumber} ${code}`).sort()).toEqual([
    '2 textTooLong',
    '2 valueInNotes',
    '3 notesTruncated',
    '4 titleFromNotes',
    '5 rowSkipped',
    '6 valueInNotes',
  ]);
});

test('a second import adds deleted tasks and projects only on request', () => {
  const account = new TestAccount();
  const file = 'List Name,Title\nHome,Kept\nHome,Deleted\nTrip,In a deleted project';
  const listTitles = () => listVisibleTasks(account.rows).map(({ title }) => title);
  importFile(account, file);
  const [, deletedTask, tripTask] = listVisibleTasks(account.rows);
  account.commit((context) => deleteTask(context, deletedTask.id));
  account.commit((context) => deleteProject(context, tripTask.projectId));

  expect(importFile(account, `${file}\nHome,Added`).deletedCount).toBe(2);
  expect(listTitles()).toEqual(['Kept', 'Added']);
  importFile(account, file, { includeDeleted: true });
  expect(listTitles()).toEqual(['Kept', 'Added', 'Deleted', 'In a deleted project']);
});

test('never imports into a shared project of the same name', () => {
  const account = new TestAccount();
  const work = account.getRow('project', account.workProjectId);
  account.rows = putRows(account.rows, {
    project: [{ ...work, memberIds: [account.userId, 'member'] }],
  });
  importFile(account, 'Name\nAsk for a raise', { name: 'Work.csv' });
  expect(listVisibleTasks(account.rows)[0].projectId).not.toBe(work.id);
});

test('an import that would exceed a limit of the account is blocked', () => {
  const rows = Array.from(
    { length: LIMITS.projectsPerAccount },
    (_, index) => `List ${index},Task`,
  );
  expect(
    planFileImport(new TestAccount().context, ['List Name,Title', ...rows].join('\n')),
  ).toMatchObject({ exceededLimit: 'projectsPerAccount', steps: [] });
});
