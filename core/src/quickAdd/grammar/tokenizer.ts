import type { TextRange } from '../types';

/** No rule matches a `literal` (a quotation or URL) or a `suppressed` lexeme. */
type LexemeKind = 'literal' | 'number' | 'word' | 'symbol' | 'suppressed';

export type Lexeme = TextRange & {
  kind: LexemeKind;
  sourceText: string;
  /** Lower case, with straight apostrophes; empty when `kind` is `suppressed`. */
  text: string;
  /** No whitespace separates this lexeme from the previous one. */
  isAttached: boolean;
  /** A phrase covers whole words, which keeps it out of `friday.pdf` and `$12.30`. */
  startsWord: boolean;
  endsWord: boolean;
};

const LITERAL = /(?<!\d)["“„][^"“”„]*["”“]|`[^`]*`|(?:https?:\/\/|www\.)\S+/u;
const NUMBER = /\d+(?:st|nd|rd|th|ST|ND|RD|TH)\b|\d+-\d+-\d+|\d+(?:[:./]\d+)*/u;
const WORD = /[\p{L}\p{M}]+(?:['’]\p{L}+)*/u;
const LEXEME = new RegExp(
  `(${LITERAL.source})|(${NUMBER.source})|(${WORD.source})|\\S\\uFE0F?`,
  'gu',
);

/** Separates words even without whitespace. */
const WORD_SEPARATOR = /[,;()[\]—…，。\p{Extended_Pictographic}\p{Emoji_Modifier}]/u;
const TERMINAL_PUNCTUATION = /[.:!?-]/;

/** The end of `Friday@2pm`, as opposed to the domain of an e-mail address. */
const AT_TIME = /^@\d\d?(?:[:.]\d\d)?(?:[ap]m)?(?:\s|$)/i;
const AT_TIME_MAX_LENGTH = '@10:30pm '.length;

function getKind(match: RegExpMatchArray): LexemeKind {
  if (match[1]) return 'literal';
  if (match[2]) return 'number';
  return match[3] ? 'word' : 'symbol';
}

export function isSymbol(lexeme: Lexeme | undefined, pattern: RegExp): boolean {
  return lexeme?.kind === 'symbol' && pattern.test(lexeme.text);
}

/** Splits `text` into numbers, words and symbols: `2-3pm` is `2`, `-`, `3`, `pm`. */
export function tokenizeText(text: string, suppressedRanges: readonly TextRange[]): Lexeme[] {
  const lexemes: Lexeme[] = [];
  let previous: Lexeme | undefined;
  for (let match = LEXEME.exec(text); match; match = LEXEME.exec(text)) {
    const sourceText = match[0];
    const start = match.index;
    const end = start + sourceText.length;
    const isSuppressed = suppressedRanges.some((range) => range.start <= start && end <= range.end);
    const isAttached = previous?.end === start;
    previous = {
      kind: isSuppressed ? 'suppressed' : getKind(match),
      sourceText,
      text: isSuppressed ? '' : sourceText.toLowerCase().replace('’', "'"),
      start,
      end,
      isAttached,
      startsWord:
        !isAttached ||
        isSymbol(previous, WORD_SEPARATOR) ||
        text.endsWith('..', start) ||
        (sourceText === '@' && AT_TIME.test(text.slice(start, start + AT_TIME_MAX_LENGTH))),
      endsWord: true,
    };
    lexemes.push(previous);
  }
  for (let index = lexemes.length - 1; index > 0; index--) {
    const lexeme = lexemes[index - 1];
    const next = lexemes[index];
    if (!lexeme || !next?.isAttached) continue;
    lexeme.endsWord =
      next.startsWord ||
      isSymbol(next, WORD_SEPARATOR) ||
      (isSymbol(next, TERMINAL_PUNCTUATION) && next.endsWord);
  }
  return lexemes;
}
