import type { SuppressedPhrase, TextRange } from './types';

const CONTEXT_LENGTH = 40;

/** Records `token` of `text` for `QuickAddOptions.suppressedPhrases`. The result is plain JSON. */
export function createSuppressedPhrase(text: string, { start, end }: TextRange): SuppressedPhrase {
  return {
    text: text.slice(start, end),
    textBefore: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
    textAfter: text.slice(end, end + CONTEXT_LENGTH),
  };
}

/** Counts the characters around `range` that are as they were when `phrase` was recorded. */
function countMatchingContext(
  text: string,
  { start, end }: TextRange,
  { textBefore, textAfter }: SuppressedPhrase,
): number {
  let beforeCount = 0;
  while (
    beforeCount < textBefore.length &&
    text[start - 1 - beforeCount] === textBefore.at(-1 - beforeCount)
  )
    beforeCount++;
  let afterCount = 0;
  while (afterCount < textAfter.length && text[end + afterCount] === textAfter[afterCount])
    afterCount++;
  return beforeCount + afterCount;
}

function locatePhrase(text: string, phrase: SuppressedPhrase): TextRange[] {
  let best: TextRange[] = [];
  let bestCount = -1;
  let start = phrase.text ? text.indexOf(phrase.text) : -1;
  while (start >= 0) {
    const range = { start, end: start + phrase.text.length };
    const count = countMatchingContext(text, range, phrase);
    if (count > bestCount) [best, bestCount] = [[range], count];
    start = text.indexOf(phrase.text, range.end);
  }
  return best;
}

/** Finds each phrase that `text` still contains. Of equal words, the best context match wins. */
export function locateSuppressedPhrases(
  text: string,
  phrases: readonly SuppressedPhrase[],
): TextRange[] {
  return phrases.flatMap((phrase) => locatePhrase(text, phrase));
}
