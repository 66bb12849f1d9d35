import { LINE_BREAK, splitPastedText, type PastedTask } from '../pastedText';
import type { QuickAddDraft } from './draftState';

/** The text of one task; `start` is its offset in the draft's text. */
export type DraftLine = PastedTask & { start: number; notes: string };

export const EMPTY_LINE: DraftLine = { text: '', done: false, subtasks: [], start: 0, notes: '' };

function splitIntoTasks(text: string): DraftLine[] {
  let offset = 0;
  function locateLine(lineText: string): number {
    const start = text.indexOf(lineText, offset);
    offset = start + lineText.length;
    return start;
  }
  return splitPastedText(text).map((task) => {
    const start = locateLine(task.text);
    task.subtasks.forEach((subtask) => locateLine(subtask.text));
    return { ...task, start, notes: '' };
  });
}

export function hasSeveralLines(text: string): boolean {
  return LINE_BREAK.test(text.trim());
}

export function splitDraftLines({ text, lineMode }: QuickAddDraft): DraftLine[] {
  if (!hasSeveralLines(text)) return [{ ...EMPTY_LINE, text }];
  const lines = splitIntoTasks(text);
  const [firstLine] = lines;
  if (lineMode === 'tasks' || !firstLine) return lines;
  const notes = text.slice(firstLine.start + firstLine.text.length).trim();
  return [{ ...firstLine, subtasks: [], notes }];
}
