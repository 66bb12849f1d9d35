import { expect, test } from 'vitest';
import { LIMITS } from '../model';
import { splitPastedText } from './pastedText';

test.each([
  ['- Milk', false],
  ['* Milk', false],
  ['•Milk', false],
  ['12. Milk', false],
  ['(3) Milk', false],
  ['b) Milk', false],
  ['- [ ] Milk', false],
  ['☐ Milk', false],
  ['\uFEFFMilk ', false],
  ['1. [x] Milk', true],
  ['✔️ Milk', true],
])('strips the marker of %j', (line, done) => {
  expect(splitPastedText(line)).toEqual([{ text: 'Milk', done, subtasks: [] }]);
});

test.each([
  '1.5 kg flour',
  '2 eggs',
  '-18 freezer bags',
  '+Sam sign',
  '#Work plan',
  '[draft] essay',
])('keeps %s', (line) => {
  expect(splitPastedText(line)[0].text).toBe(line);
});

test('makes subtasks of lines that are indented further than their task', () => {
  const tasks = splitPastedText(
    '  Pack\r\n\t- Socks\r\n\t\t- Wool\r\n\r\n---\r\n  - [ ]\r\n  Leave',
  );
  expect(
    tasks.map(({ text, subtasks }) => [text, subtasks.map((subtask) => subtask.text)]),
  ).toEqual([
    ['Pack', ['Socks', 'Wool']],
    ['Leave', []],
  ]);
});

test('makes tasks of subtasks beyond the limit', () => {
  const tasks = splitPastedText(`Pack${'\n  Item'.repeat(LIMITS.subtasksPerTask + 2)}`);
  expect(tasks.map((task) => task.subtasks.length)).toEqual([LIMITS.subtasksPerTask, 0, 0]);
});
