// Guards decide from the neighbouring words whether a match is a phrase or part of the title.
import {
  ARTICLES,
  CONNECTIVES,
  DETERMINERS,
  MEASURE_WORDS,
  NUMBER_LABELS,
  PREPOSITIONAL_VERBS,
  QUANTITY_VERBS,
  STREET_WORDS,
  TASK_VERBS,
  TOPIC_WORDS,
} from '../vocabulary/context';
import { isSymbol, type Lexeme } from './tokenizer';

export type Surroundings = {
  lexemes: readonly Lexeme[];
  startIndex: number;
  endIndex: number;
  /** The lexeme before the run of adjacent date, time and recurrence phrases. */
  previous: Lexeme | undefined;
  next: Lexeme | undefined;
  /** A date, time or recurrence phrase of another type directly precedes the match. */
  followsSchedule: boolean;
  followsPhrase: boolean;
  precedesSchedule: boolean;
  precedesPhrase: boolean;
  /** The text contains a clock time and at most one date or recurrence. */
  isOnlyDateForTime: boolean;
};

export type Guard = (surroundings: Surroundings) => boolean;

const STREET_NAME_WORD_COUNT = 3;

export function requireAny(...guards: Guard[]): Guard {
  return (surroundings) => guards.some((guard) => guard(surroundings));
}

function isListed(lexeme: Lexeme | undefined, words: ReadonlySet<string>): boolean {
  return lexeme !== undefined && words.has(lexeme.text);
}

function isCapitalized(lexeme: Lexeme | undefined): boolean {
  return lexeme !== undefined && /^[A-Z][a-z]/.test(lexeme.sourceText);
}

/** Punctuation, emoji and words in other scripts cannot continue an English noun phrase. */
function isBoundary(lexeme: Lexeme | undefined): boolean {
  return lexeme === undefined || !/^[a-z\d%°$£€]/.test(lexeme.text);
}

export function followsSchedule(surroundings: Surroundings): boolean {
  return surroundings.followsSchedule;
}

export function adjoinsSchedule(surroundings: Surroundings): boolean {
  return surroundings.followsSchedule || surroundings.precedesSchedule;
}

export function followsBoundary({ lexemes, startIndex, followsPhrase }: Surroundings): boolean {
  return followsPhrase || isBoundary(lexemes[startIndex - 1]);
}

export function precedesBoundary({ next, precedesPhrase }: Surroundings): boolean {
  return precedesPhrase || isBoundary(next);
}

/** No noun follows: accepts "at 3 with Sam" and rejects "at 3 houses". */
export function endsClause(surroundings: Surroundings): boolean {
  return precedesBoundary(surroundings) || isListed(surroundings.next, CONNECTIVES);
}

/** Accepts "Friday call the bank" and "Friday dentist at 3", and rejects "Sunday roast recipe". */
export function introducesTask(surroundings: Surroundings): boolean {
  const { next, isOnlyDateForTime } = surroundings;
  return followsBoundary(surroundings) && (isListed(next, TASK_VERBS) || isOnlyDateForTime);
}

/** Rejects "ask about Friday" and "notes from 3 May". */
export function isNotTopic({ previous }: Surroundings): boolean {
  return !isListed(previous, TOPIC_WORDS);
}

/** Rejects "the 9am train" and "cancel 3pm meeting". */
export function isNotModifier(surroundings: Surroundings): boolean {
  const { previous } = surroundings;
  if (!previous) return true;
  if (ARTICLES.has(previous.start === 0 ? previous.text : previous.sourceText)) return false;
  const expectsNoun =
    DETERMINERS.has(previous.text) ||
    previous.text.endsWith("'s") ||
    (previous.start === 0 && TASK_VERBS.has(previous.text));
  return !expectsNoun || endsClause(surroundings);
}

/** Rejects "work on Friday slides", where the preposition belongs to the verb. */
export function isNotVerbObject(surroundings: Surroundings): boolean {
  return !isListed(surroundings.previous, PREPOSITIONAL_VERBS) || endsClause(surroundings);
}

/** Rejects a capitalized common word inside a name: "renew Psychology Today listing". */
export function isNotInsideName(surroundings: Surroundings): boolean {
  const { lexemes, endIndex, next } = surroundings;
  if (!isCapitalized(lexemes[endIndex - 1]) || endsClause(surroundings)) return true;
  return (
    followsBoundary(surroundings) &&
    (isListed(next, TASK_VERBS) || !isCapitalized(next) || !isCapitalized(lexemes[endIndex + 1]))
  );
}

/** Rejects a capitalized common word that ends a name: "subscribe to Farmers Weekly". */
export function isNotEndOfName({
  lexemes,
  startIndex,
  endIndex,
  followsPhrase,
}: Surroundings): boolean {
  return (
    startIndex < 2 ||
    followsPhrase ||
    !isCapitalized(lexemes[startIndex - 1]) ||
    !isCapitalized(lexemes[endIndex - 1])
  );
}

/** Rejects the other senses of an abbreviation: "get some sun" and "retake SAT". */
export function isNotHomonym(surroundings: Surroundings): boolean {
  const { lexemes, endIndex, previous } = surroundings;
  const isAcronym =
    /^[A-Z]+$/.test(lexemes[endIndex - 1]?.sourceText ?? '') &&
    /[a-z]/.test(previous?.sourceText ?? '');
  return adjoinsSchedule(surroundings) || !(isAcronym || isListed(previous, DETERMINERS));
}

/** Rejects "chapter 3/4", "Psalm 23:10" and "set the thermostat at 19". */
export function isNotQuantity(surroundings: Surroundings): boolean {
  const { lexemes, startIndex, previous } = surroundings;
  const label = isSymbol(previous, /[:=]/) ? lexemes[startIndex - 2] : previous;
  return (
    adjoinsSchedule(surroundings) ||
    !(isListed(label, NUMBER_LABELS) || isListed(lexemes[0], QUANTITY_VERBS))
  );
}

/** Rejects a number that counts the next word or starts an address: "at 9 Mill Lane". */
export function isNotCount({ lexemes, endIndex, next, precedesPhrase }: Surroundings): boolean {
  if (precedesPhrase || isBoundary(next) || isListed(next, CONNECTIVES)) return true;
  const following = lexemes.slice(endIndex, endIndex + STREET_NAME_WORD_COUNT);
  return !isListed(next, MEASURE_WORDS) && !following.some((word) => isListed(word, STREET_WORDS));
}
