import type { Phrase } from './grammar/phrase';
import { isSymbol, type Lexeme } from './grammar/tokenizer';

type IndexRange = Pick<Phrase, 'startIndex' | 'endIndex'>;

const SEPARATOR = /[-–—,;:|·，]/;
const TRAILING_PUNCTUATION = /[-–—,;:|·，.!?…。]/;
const BRACKET_PAIRS = ['()', '[]'];

/** Joins ranges that have at most one punctuation mark between them. */
function mergeRanges(ranges: readonly IndexRange[], lexemes: readonly Lexeme[]): IndexRange[] {
  const merged: IndexRange[] = [];
  for (const { startIndex, endIndex } of ranges) {
    const last = merged.at(-1);
    const maxGap = isSymbol(lexemes[startIndex - 1], TRAILING_PUNCTUATION) ? 1 : 0;
    if (last && startIndex - last.endIndex <= maxGap) last.endIndex = endIndex;
    else merged.push({ startIndex, endIndex });
  }
  return merged;
}

function includeBrackets(range: IndexRange, lexemes: readonly Lexeme[]): IndexRange {
  const { startIndex, endIndex } = range;
  const isEnclosed = BRACKET_PAIRS.includes(
    `${lexemes[startIndex - 1]?.text}${lexemes[endIndex]?.text}`,
  );
  return isEnclosed ? { startIndex: startIndex - 1, endIndex: endIndex + 1 } : range;
}

/** Includes the punctuation that introduces or encloses the range, or would be left dangling. */
function includePunctuation(
  { startIndex, endIndex }: IndexRange,
  lexemes: readonly Lexeme[],
): IndexRange {
  const isIntroduced = isSymbol(lexemes[startIndex - 1], SEPARATOR);
  let punctuationEndIndex = endIndex;
  while (
    lexemes[punctuationEndIndex]?.endsWord &&
    isSymbol(lexemes[punctuationEndIndex], TRAILING_PUNCTUATION)
  ) {
    punctuationEndIndex++;
  }
  const isDangling =
    startIndex === 0 ||
    isSymbol(lexemes[startIndex - 1], /[([.!?]/) ||
    punctuationEndIndex === lexemes.length;
  const isEnclosed = isIntroduced && lexemes[startIndex - 1]?.text === lexemes[endIndex]?.text;
  return {
    startIndex: isIntroduced ? startIndex - 1 : startIndex,
    endIndex: isDangling || isEnclosed ? punctuationEndIndex : endIndex,
  };
}

/** Returns the text outside `phrases`, with each run of whitespace reduced to one space. */
export function buildTitle(phrases: readonly Phrase[], lexemes: readonly Lexeme[]): string {
  const bracketedRanges = mergeRanges(phrases, lexemes).map((range) =>
    includeBrackets(range, lexemes),
  );
  const isRemoved = new Array<boolean>(lexemes.length).fill(false);
  for (const range of mergeRanges(bracketedRanges, lexemes)) {
    const { startIndex, endIndex } = includePunctuation(range, lexemes);
    isRemoved.fill(true, startIndex, endIndex);
  }
  let title = '';
  let previous: Lexeme | undefined;
  lexemes.forEach((lexeme, index) => {
    if (isRemoved[index]) return;
    const isAttached = isRemoved[index - 1]
      ? isSymbol(previous, /[([]/) || (lexeme.isAttached && isSymbol(lexeme, /[,;:.!?)\]]/))
      : lexeme.isAttached;
    title += isAttached || !previous ? lexeme.sourceText : ` ${lexeme.sourceText}`;
    previous = lexeme;
  });
  return title;
}
