// Guards decide from the neighbouring words whether a match is a phrase or part of the title.
import { type Lexeme } from '../grammar/tokenizer';

export type MatchContext = {
  lexemes: readonly Lexeme[];
  startIndex: number;
  endIndex: number;
  /** The lexeme before the match, or before both parts of "Friday 3pm". */
  previous: Lexeme | undefined;
  next: Lexeme | undefined;
  /** A date, time or recurrence phrase of another type directly precedes the match. */
  followsSchedule: boolean;
  followsPhrase: boolean;
  precedesSchedule: boolean;
  precedesPhrase: boolean;
  /** The text contains a clock time and at most one date or recurrence. */
  isOnlyDateForTime: boolean;
  /** The text contains a date or a recurrence. */
  hasDate: boolean;
};

export type Guard = (matchContext: MatchContext) => boolean;

export const NAME_LOOKAHEAD = 3;
export const CLAUSE_LOOKBEHIND = 6;

export function requireAnyGuard(...guards: Guard[]): Guard {
  return (matchContext) => guards.some((guard) => guard(matchContext));
}

export function isInVocabulary(lexeme: Lexeme | undefined, words: ReadonlySet<string>): boolean {
  return lexeme !== undefined && lexeme.startsWord && words.has(lexeme.text);
}

export function isCapitalized(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && /^[A-Z][a-z]/.test(lexeme.sourceText);
}

/** Punctuation, emoji and words in other scripts cannot continue an English noun phrase. */
export function isBoundary(lexeme: Lexeme | undefined): boolean {
  return lexeme === undefined || !/^[a-z\d%°$£€]/.test(lexeme.text);
}
