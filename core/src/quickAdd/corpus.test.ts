import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { listOccurrences } from '../recurrence';
import { fromLocalDateTime } from '../time';
import { parseQuickAdd } from './parseQuickAdd';

const cases = readFileSync(new URL('fixtures/corpus.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(cases)('$category: $input', ({ input, now, timeZone, dateOrder, projects, expected }) => {
  const [date, time] = now.split('T');
  const { recurrence, projectId, assigneeId, tokens, ...fields } = parseQuickAdd(input, {
    now: new Date(fromLocalDateTime(date, time, timeZone)),
    timeZone,
    dateOrder,
    projects: projects.map((name) => ({ id: name, name })),
  });
  expect({
    ...fields,
    project: projectId,
    occurrences: recurrence && listOccurrences(recurrence, 4),
    repeatFromCompletion: recurrence?.fromCompletion ?? false,
  }).toEqual(expected);
});
