import { LIMITS } from '../model';

/** `done` is true for a line with a checked checkbox. */
export type PastedLine = { text: string; done: boolean };
export type PastedTask = PastedLine & { subtasks: PastedLine[] };

const TAB_WIDTH = 4;
export const LINE_BREAK = /[\r\n\u2028\u2029]/;
const LIST_MARKER = /^(?:[•◦▪▫‣⁃●○■·]\s*|(?:[-*+–—>]|\(?\d{1,3}[.)]|\(?[a-z]\)|[a-z]\.)(?:\s+|$))/;
const CHECKBOX = /^(?:\[ ?\]|[☐□]|(\[[xX]\]|[☑☒✓✔✅]))\uFE0F?\s*/;
const HORIZONTAL_RULE = /^[-=_*\s]*$/;

function measureIndent(line: string): number {
  return line
    .slice(0, line.length - line.trimStart().length)
    .replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

/**
 * Returns one task per line, without bullets, numbers and checkboxes. A line that is indented
 * further than the last task is its subtask; beyond `LIMITS.subtasksPerTask` it is a task.
 */
export function splitPastedText(pastedText: string): PastedTask[] {
  const tasks: PastedTask[] = [];
  let taskIndent = 0;
  for (const line of pastedText.split(LINE_BREAK)) {
    const content = line.trim().replace(LIST_MARKER, '');
    const text = content.replace(CHECKBOX, '');
    if (HORIZONTAL_RULE.test(text)) continue;
    const done = CHECKBOX.exec(content)?.[1] !== undefined;
    const indent = measureIndent(line);
    const parent = tasks.at(-1);
    if (parent && indent > taskIndent && parent.subtasks.length < LIMITS.subtasksPerTask) {
      parent.subtasks.push({ text, done });
    } else {
      tasks.push({ text, done, subtasks: [] });
      taskIndent = indent;
    }
  }
  return tasks;
}
