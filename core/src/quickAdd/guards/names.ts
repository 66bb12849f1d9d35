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
  isInVocabulary,
  NAME_LOOKAHEAD,
  type MatchContext,
} from './matchContext';

/** Rejects the title of a work: "watch Monday Night Football", "read Sundays at Tiffany's". */
export function isNotWorkTitle({
  lexemes,
  startIndex,
  endIndex,
  precedesPhrase,
}: MatchContext): boolean {
  return (
    precedesPhrase ||
    !isInVocabulary(lexemes[startIndex - 1], MEDIA_VERBS) ||
    !isCapitalized(lexemes[startIndex]) ||
    !lexemes.slice(endIndex, endIndex + NAME_LOOKAHEAD).some(isCapitalized)
  );
}

/** Rejects a capitalized common word inside a name: "renew Psychology Today listing". */
export function isNotInsideName(matchContext: MatchContext): boolean {
  const { lexemes, endIndex, next } = matchContext;
  if (!isCapitalized(lexemes[endIndex - 1]) || endsClause(matchContext)) return true;
  return (
    followsBoundary(matchContext) &&
    (isInVocabulary(next, TASK_VERBS) ||
      !isCapitalized(next) ||
      !isCapitalized(lexemes[endIndex + 1]))
  );
}

/** Rejects "renew Farmers Weekly", and accepts "Water Plants Weekly", which is in title case. */
export function isNotEndOfName({
  lexemes,
  startIndex,
  endIndex,
  followsPhrase,
}: MatchContext): boolean {
  if (startIndex < 2 || followsPhrase) return true;
  if (!isCapitalized(lexemes[startIndex - 1]) || !isCapitalized(lexemes[endIndex - 1])) return true;
  const clause = lexemes.slice(Math.max(0, startIndex - CLAUSE_LOOKBEHIND), startIndex);
  return (
    !isInVocabulary(lexemes[0], MEDIA_VERBS) &&
    !clause.some(({ sourceText }) => /^[a-z]{4}/.test(sourceText))
  );
}

/** Rejects the other senses of an abbreviation: "some sun", "retake SAT", "ask Sun for help". */
export function isNotHomonym(matchContext: MatchContext): boolean {
  const { lexemes, endIndex, previous } = matchContext;
  const isAcronym =
    /^[A-Z]+$/.test(lexemes[endIndex - 1]?.sourceText ?? '') &&
    /[a-z]/.test((previous ?? matchContext.next)?.sourceText ?? '');
  const isObject =
    previous === lexemes[0] &&
    isInVocabulary(previous, TASK_VERBS) &&
    !followsEventNoun(matchContext);
  const isSubject =
    !previous && !precedesBoundary(matchContext) && !isInVocabulary(matchContext.next, TASK_VERBS);
  return (
    adjoinsSchedule(matchContext) ||
    !(isAcronym || isObject || isSubject || isInVocabulary(previous, DETERMINERS))
  );
}

/** Rejects "Mrs Friday". "Dr" is no evidence, because "call Dr Friday" can mean the doctor. */
export function isNotSurname({ lexemes, startIndex }: MatchContext): boolean {
  if (!isCapitalized(lexemes[startIndex])) return true;
  const hasFullStop = lexemes[startIndex - 1]?.text === '.';
  const honorific = lexemes[startIndex - (hasFullStop ? 2 : 1)];
  return !isInVocabulary(honorific, HONORIFICS);
}
