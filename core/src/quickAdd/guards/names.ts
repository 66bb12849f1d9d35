// Guards against date words that are part of a name.
import { DETERMINERS, HONORIFICS, MEDIA_VERBS, TASK_VERBS } from '../vocabulary/context';
import {
  adjoinsSchedule,
  endsClause,
  followsBoundary,
  followsEventNoun,
  precedesBoundary,
} from './position';
import {
  CLAUSE_LOOKBEHIND,
  isCapitalized,
  isListed,
  NAME_LOOKAHEAD,
  type Surroundings,
} from './surroundings';

/** Rejects the title of a work: "watch Monday Night Football", "read Sundays at Tiffany's". */
export function isNotWorkTitle({
  lexemes,
  startIndex,
  endIndex,
  precedesPhrase,
}: Surroundings): boolean {
  return (
    precedesPhrase ||
    !isListed(lexemes[startIndex - 1], MEDIA_VERBS) ||
    !isCapitalized(lexemes[startIndex]) ||
    !lexemes.slice(endIndex, endIndex + NAME_LOOKAHEAD).some(isCapitalized)
  );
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

/** Rejects "renew Farmers Weekly", and accepts "Water Plants Weekly", which is in title case. */
export function isNotEndOfName({
  lexemes,
  startIndex,
  endIndex,
  followsPhrase,
}: Surroundings): boolean {
  if (startIndex < 2 || followsPhrase) return true;
  if (!isCapitalized(lexemes[startIndex - 1]) || !isCapitalized(lexemes[endIndex - 1])) return true;
  const clause = lexemes.slice(Math.max(0, startIndex - CLAUSE_LOOKBEHIND), startIndex);
  return (
    !isListed(lexemes[0], MEDIA_VERBS) &&
    !clause.some(({ sourceText }) => /^[a-z]{4}/.test(sourceText))
  );
}

/** Rejects the other senses of an abbreviation: "some sun", "retake SAT", "ask Sun for help". */
export function isNotHomonym(surroundings: Surroundings): boolean {
  const { lexemes, endIndex, previous } = surroundings;
  const isAcronym =
    /^[A-Z]+$/.test(lexemes[endIndex - 1]?.sourceText ?? '') &&
    /[a-z]/.test((previous ?? surroundings.next)?.sourceText ?? '');
  const isObject =
    previous === lexemes[0] && isListed(previous, TASK_VERBS) && !followsEventNoun(surroundings);
  const isSubject =
    !previous && !precedesBoundary(surroundings) && !isListed(surroundings.next, TASK_VERBS);
  return (
    adjoinsSchedule(surroundings) ||
    !(isAcronym || isObject || isSubject || isListed(previous, DETERMINERS))
  );
}

/** Rejects "Mrs Friday". "Dr" is no evidence, because "call Dr Friday" can mean the doctor. */
export function isNotSurname({ lexemes, startIndex }: Surroundings): boolean {
  if (!isCapitalized(lexemes[startIndex])) return true;
  const hasFullStop = lexemes[startIndex - 1]?.text === '.';
  const honorific = lexemes[startIndex - (hasFullStop ? 2 : 1)];
  return !isListed(honorific, HONORIFICS);
}
