import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { listOccurrences } from '../recurrence';
import { fromLocalDateTime } from '../time';
import { parseQuickAdd } from './parseQuickAdd';

const FIXTURES_URL = new URL('fixtures/', import.meta.url);
const projects = ['Personal', 'Work', 'Home Reno'].map((name) => ({ id: name, name }));
const members = ['Sam Okafor', 'Priya Nair'].map((name) => ({ id: name.split(' ')[0], name }));

/** fixtures/README.md describes the format. */
function readCases(fileName) {
  const cases = [];
  let options;
  for (const line of readFileSync(new URL(fileName, FIXTURES_URL), 'utf8').split('\n')) {
    if (line.startsWith('now: ')) {
      const [, date, time, timeZone, dateOrder] = line.split(' ');
      const now = new Date(fromLocalDateTime(date, time, timeZone));
      options = { now, timeZone, dateOrder, projects, members };
    } else if (line) {
      const [input, expected = input] = line.replace(/^miss: /, '').split(' => ');
      cases.push({ input, expected, options, isKnownMiss: line.startsWith('miss: ') });
    }
  }
  return cases;
}

function formatResult(result, currentYear) {
  const formatDate = (date) => date.replace(`${currentYear}-`, '');
  const { recurrence, dueDate } = result;
  const fields = [
    dueDate && formatDate(dueDate),
    result.dueTime,
    recurrence && `then ${listOccurrences(recurrence, 4).slice(1).map(formatDate)}`,
    recurrence?.fromCompletion && 'fromCompletion',
    result.projectId && `#${result.projectId}`,
    result.assigneeId && `+${result.assigneeId}`,
    result.priority && `priority=${result.priority}`,
    ...result.tags.map((tag) => `@${tag}`),
    result.estimateMin && `~${result.estimateMin}`,
    result.reminderOffsetMin !== null && `remind=${result.reminderOffsetMin}`,
  ].filter(Boolean);
  return fields.length > 0 ? `${result.title} | ${fields.join(' ')}` : result.title;
}

describe.each(readdirSync(FIXTURES_URL).filter((name) => name.endsWith('.txt')))(
  '%s',
  (fileName) => {
    test.each(readCases(fileName))('$input', ({ input, expected, options, isKnownMiss }) => {
      const actual = formatResult(parseQuickAdd(input, options), options.now.getUTCFullYear());
      if (isKnownMiss) expect(actual, 'Remove the "miss: " prefix').not.toBe(expected);
      else expect(actual).toBe(expected);
    });
  },
);
