import type { Task } from '../model';
import { listSubtasks, type Rows } from '../rows';
import { foldText } from './foldText';
import { formatTags } from './searchTasks';

const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_LENGTH = 120;

/** `start` is the index of `text` in the whole string. */
export type TextSegment = { start: number; text: string; isHighlighted: boolean };

export type SearchExcerpt = { field: 'tags' | 'subtask' | 'notes'; text: string };

/** Partitions `text` into the occurrences of the folded `terms` and the text between them. */
export function splitMatchSegments(text: string, terms: readonly string[]): TextSegment[] {
  // Folding can change the length of a character, so indexes are mapped back one by one.
  const characters = Array.from(text);
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (
      let index = foldedText.indexOf(term);
      index >= 0;
      index = foldedText.indexOf(term, index + 1)
    ) {
      matchFlags.fill(true, index, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let start = 0;
  let foldedStart = 0;
  characters.forEach((character, index) => {
    const foldedEnd = foldedStart + (foldedCharacters[index]?.length ?? 0);
    const isHighlighted = matchFlags.slice(foldedStart, foldedEnd).includes(true);
    const isCombiningMark = foldedEnd === foldedStart;
    const segment = segments.at(-1);
    if (segment && (isCombiningMark || segment.isHighlighted === isHighlighted))
      segment.text += character;
    else segments.push({ start, text: character, isHighlighted });
    start += character.length;
    foldedStart = foldedEnd;
  });
  return segments;
}

/** Returns a part of `line` that starts shortly before the first occurrence of `term`. */
function trimToMatch(line: string, term: string): string {
  const matchStart =
    splitMatchSegments(line, [term]).find((segment) => segment.isHighlighted)?.start ?? 0;
  const tail = Array.from(line.slice(matchStart)).slice(0, EXCERPT_LENGTH).join('');
  const leadCharacters = Array.from(line.slice(0, matchStart).trimStart());
  const lead = leadCharacters.slice(-EXCERPT_LEAD_LENGTH).join('');
  return leadCharacters.length > EXCERPT_LEAD_LENGTH
    ? `…${lead.replace(/^\S*\s+/, '')}${tail}`
    : lead + tail;
}

/** Returns the text that contains the first term which the title lacks, or `null` if it has all. */
export function getSearchExcerpt(
  rows: Rows,
  task: Task,
  terms: readonly string[],
): SearchExcerpt | null {
  const term = terms.find((other) => !foldText(task.title).includes(other));
  if (term === undefined) return null;
  const linesByField = [
    ['tags', [formatTags(task.tags)]],
    ['subtask', listSubtasks(rows, task.id).map(({ title }) => title)],
    ['notes', task.notes.split('\n')],
  ] as const;
  for (const [field, lines] of linesByField) {
    const line = lines.find((other) => foldText(other).includes(term));
    if (line !== undefined) return { field, text: trimToMatch(line, term) };
  }
  return null;
}
