import type { TextRange } from './types';

/** The range covers the symbol and the whole word; `query` is the part before the caret. */
export type CaretMarker = TextRange & { type: 'project' | 'tag' | 'assignee'; query: string };

const MARKER_TYPES: Record<string, CaretMarker['type']> = {
  '#': 'project',
  '@': 'tag',
  '+': 'assignee',
};

/** Returns the `#`, `@` or `+` word that contains or ends at `caretIndex`. */
export function findMarkerAtCaret(text: string, caretIndex: number): CaretMarker | null {
  for (const { 0: word, index: start } of text.matchAll(/["“][^"“”]*["”]|[^\s,;()]+/g)) {
    const end = start + word.length;
    const type = MARKER_TYPES[word.charAt(0)];
    if (type && start < caretIndex && caretIndex <= end) {
      return { type, start, end, query: text.slice(start + 1, caretIndex) };
    }
  }
  return null;
}

/** Replaces the word of `marker` with `name`, and moves the caret past the following space. */
export function completeMarker(
  text: string,
  { start, end }: CaretMarker,
  name: string,
): { text: string; caretIndex: number } {
  const textBeforeCaret = `${text.slice(0, start + 1)}${name} `;
  return {
    text: textBeforeCaret + text.slice(end).replace(/^ +/, ''),
    caretIndex: textBeforeCaret.length,
  };
}
