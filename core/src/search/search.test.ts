import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildDelete } from '../model';
import { archiveProject, deleteProject } from '../projects';
import { completeTask, deleteTask, updateTask } from '../tasks';
import { TestAccount } from '../testing';
import { foldText, parseSearchTerms } from './foldText';
import { getSearchExcerpt, splitMatchSegments } from './highlighting';
import { searchTasks } from './searchTasks';

function findTitles({ rows }: TestAccount, query: string, limit = 100) {
  const { open, completed } = searchTasks(rows, parseSearchTerms(query), limit);
  return [...open.tasks, ...completed.tasks].map(({ title }) => title);
}

function markMatches(text: string, query: string) {
  return splitMatchSegments(text, parseSearchTerms(query))
    .map((segment) => (segment.isHighlighted ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('searchTasks', () => {
  test.each([
    ['Café crème', 'CAFE creme', '[Café] [crème]'],
    ['Cafe', 'café', '[Cafe]'],
    ['Cafe\u0301 run', 'cafe', '[Cafe\u0301] run'],
    ['Hauptstraße 5', 'strasse', 'Haupt[straße] 5'],
    ['Łódź trip', 'lodz', '[Łódź] trip'],
    ['İstanbul', 'istan', '[İstan]bul'],
    ['ΟΔΌΣ', 'οδος', '[ΟΔΌΣ]'],
    ['Mum’s gift', "mum's", '[Mum’s] gift'],
    ['🎁 買い物リスト', '買い物', '🎁 [買い物]リスト'],
    ['C++ (draft)', 'c++ (', '[C++] [(]draft)'],
  ])('finds and highlights "%s" for "%s"', (title, query, expected) => {
    const account = new TestAccount();
    account.addTask({ title });
    account.addTask({ title: 'Unrelated' });
    expect(findTitles(account, query)).toEqual([title]);
    expect(markMatches(title, query)).toBe(expected);
  });

  test('ranks by the location of the match, with completed tasks last', () => {
    const account = new TestAccount();
    account.addTask({ title: 'In notes', notes: 'art' });
    account.addRow('subtask', {
      taskId: account.addTask({ title: 'In subtask' }).id,
      title: 'art',
    });
    account.addTask({ title: 'Party' });
    account.addTask({ title: 'In tag', tags: ['art'] });
    account.addTask({ title: 'Buy art' });
    account.addTask({ title: 'Art class' });
    const { id } = account.addTask({ title: 'Art' });
    account.commit((context) => completeTask(context, id));

    expect(findTitles(account, 'art')).toEqual([
      'Art class',
      'Buy art',
      'In tag',
      'Party',
      'In subtask',
      'In notes',
      'Art',
    ]);
    expect(findTitles(account, 'art', 2)).toEqual(['Art class', 'Buy art', 'Art']);
    expect(searchTasks(account.rows, ['art'], 2).open.totalCount).toBe(6);
    expect(findTitles(account, '@art')).toEqual(['In tag']);
  });

  test('requires every term, in any field', () => {
    const account = new TestAccount();
    const { id } = account.addTask({ title: 'Trip', notes: 'gate 4', tags: ['travel'] });
    account.addRow('subtask', { taskId: id, title: 'Passport' });
    account.addRow('subtask', { taskId: id, title: 'Charger' });
    expect(findTitles(account, 'gate charger trip passport travel')).toEqual(['Trip']);
    expect(findTitles(account, 'trip visa')).toEqual([]);
    expect(findTitles(account, '  ')).toEqual([]);
  });

  test('follows edits and deletions, and includes archived projects', () => {
    const account = new TestAccount();
    const projectId = account.workProjectId;
    const { id } = account.addTask({ title: 'Report' });
    const subtask = account.addRow('subtask', { taskId: id, title: 'Charts' });
    account.addTask({ title: 'Work report', projectId });
    account.commit((context) => archiveProject(context, projectId));
    expect(findTitles(account, 'report')).toEqual(['Report', 'Work report']);

    account.commit((context) => [
      ...updateTask(context, id, { title: 'Memo' }),
      buildDelete('subtask', subtask.id),
      ...deleteProject(context, projectId),
    ]);
    expect(['report', 'charts', 'memo'].flatMap((query) => findTitles(account, query))).toEqual([
      'Memo',
    ]);
    account.commit((context) => deleteTask(context, id));
    expect(findTitles(account, 'memo')).toEqual([]);
  });
});

describe('highlighting', () => {
  test('an excerpt starts at a word shortly before the match', () => {
    const account = new TestAccount();
    const task = account.addTask({
      title: 'Trip',
      notes: 'First line\nThe travel agent said that the flight leaves from gate 4.',
    });
    expect(getSearchExcerpt(account.rows, task, ['trip', 'gate'])).toEqual({
      field: 'notes',
      text: '…flight leaves from gate 4.',
    });
    expect(getSearchExcerpt(account.rows, task, ['trip'])).toBeNull();
  });

  test('segments restore the text and highlight every term that occurs', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'aAsßÉe\u0301Σσ İi🎁.') });
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (text, query) => {
        const terms = parseSearchTerms(query);
        const segments = splitMatchSegments(text, terms);
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
        for (const term of terms) {
          const isHighlighted = segments.some(
            (segment) => segment.isHighlighted && foldText(segment.text).includes(term),
          );
          expect(isHighlighted).toBe(foldText(text).includes(term));
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
