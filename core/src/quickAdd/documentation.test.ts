import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { listOccurrences } from '../recurrence';
import { parseQuickAdd } from './parseQuickAdd';

const options = {
  now: new Date('2027-03-10T10:00Z'),
  timeZone: 'Europe/London',
  dateOrder: 'dmy',
  projects: ['Work', 'Home Reno'].map((name) => ({ id: name, name })),
  members: [{ id: 'Sam Okafor', name: 'Sam Okafor' }],
};

const markdown = readFileSync(new URL('../../../docs/quick-add.md', import.meta.url), 'utf8');
const examples = Array.from(markdown.matchAll(/^\| `(.+?)` +\| (.+?) +\| (.+?) +\|$/gm), (match) =>
  match.slice(1),
);

function formatDate(date) {
  const [weekday, month, day, year] = new Date(`${date}T12:00`).toDateString().split(' ');
  return `${weekday} ${Number(day)} ${month} ${year}`.replace(' 2027', '');
}

function describeResult(result) {
  const dates = result.recurrence ? listOccurrences(result.recurrence, 4) : [result.dueDate];
  const fields = [
    result.dueDate &&
      dates.slice(0, 3).map(formatDate).join(', ') + (dates.length > 3 ? ', …' : ''),
    result.dueTime,
    result.recurrence?.fromCompletion && 'from completion',
    result.projectId && `project ${result.projectId}`,
    result.assigneeId && `assigned to ${result.assigneeId}`,
    result.priority && `${['low', 'medium', 'high'][result.priority - 1]} priority`,
    ...result.tags.map((tag) => `tag ${tag}`),
    result.estimateMin && `${result.estimateMin} min`,
    result.reminderOffsetMin === 0 && 'reminder',
    result.reminderOffsetMin && `reminder ${result.reminderOffsetMin} min before`,
  ];
  return fields.filter(Boolean).join('; ') || 'none';
}

test('every table row that starts with code is an example', () => {
  expect(examples).toHaveLength(markdown.match(/^\| `/gm).length);
});

test.each(examples)('%s', (input, title, fields) => {
  const result = parseQuickAdd(input, options);
  expect([result.title, describeResult(result)]).toEqual([title, fields]);
});
