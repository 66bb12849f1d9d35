// Guards on where a match stands in its sentence.
import {
  ADVERBIAL_OPENERS,
  ARTICLES,
  CONNECTIVES,
  DAY_NAMED_NOUNS,
  EVENT_NOUNS,
  SUBORDINATORS,
  TASK_VERBS,
  UNAMBIGUOUS_VERBS,
} from '../vocabulary/context';
import {
  CLAUSE_LOOKBEHIND,
  isBoundary,
  isCapitalized,
  isInVocabulary,
  NAME_LOOKAHEAD,
  type MatchContext,
} from './matchContext';

export function followsSchedule(matchContext: MatchContext): boolean {
  return matchContext.followsSchedule;
}

export function adjoinsSchedule(matchContext: MatchContext): boolean {
  return matchContext.followsSchedule || matchContext.precedesSchedule;
}

export function followsBoundary({ lexemes, startIndex, followsPhrase }: MatchContext): boolean {
  return followsPhrase || isBoundary(lexemes[startIndex - 1]);
}

export function precedesBoundary({ next, precedesPhrase }: MatchContext): boolean {
  return precedesPhrase || isBoundary(next);
}

/** No noun follows: accepts "at 3 with Sam" and rejects "at 3 houses". */
export function endsClause(matchContext: MatchContext): boolean {
  return precedesBoundary(matchContext) || isInVocabulary(matchContext.next, CONNECTIVES);
}

/** Accepts "4/8 call the bank" and rejects "1/2 cup sugar". */
export function precedesVerb(matchContext: MatchContext): boolean {
  const { lexemes, endIndex, next } = matchContext;
  return (
    followsBoundary(matchContext) &&
    (isInVocabulary(next, TASK_VERBS) || isInVocabulary(lexemes[endIndex + 1], ARTICLES))
  );
}

/** Accepts "Friday call the bank" and "Friday dentist", and rejects "Sunday lunch ideas". */
export function introducesTask(matchContext: MatchContext): boolean {
  const { lexemes, startIndex, endIndex, next, isOnlyDateForTime } = matchContext;
  if (precedesVerb(matchContext) || (isOnlyDateForTime && followsBoundary(matchContext)))
    return true;
  const following = lexemes.slice(endIndex, endIndex + NAME_LOOKAHEAD);
  return (
    startIndex === 0 &&
    !isCapitalized(next) &&
    !following.some((lexeme) => isInVocabulary(lexeme, DAY_NAMED_NOUNS))
  );
}

/** Accepts "daily take vitamins" and rejects "daily review". */
export function precedesImperative(matchContext: MatchContext): boolean {
  return followsBoundary(matchContext) && isInVocabulary(matchContext.next, UNAMBIGUOUS_VERBS);
}

/** Accepts the clipped style of "Exam Tuesday room 4". */
export function followsEventNoun({ previous }: MatchContext): boolean {
  return isInVocabulary(previous, EVENT_NOUNS);
}

/** Rejects any match after "if", "why" or "that". */
export function isInMainClause({ lexemes, startIndex }: MatchContext): boolean {
  const preceding = lexemes.slice(Math.max(0, startIndex - CLAUSE_LOOKBEHIND), startIndex);
  return !preceding.some((lexeme) => SUBORDINATORS.has(lexeme.text));
}

/** Accepts "next week team lunch" and "on the 3rd rent", and rejects "end of year accounts". */
export function startsWithAdverbial(matchContext: MatchContext): boolean {
  const { lexemes, startIndex } = matchContext;
  return followsBoundary(matchContext) && isInVocabulary(lexemes[startIndex], ADVERBIAL_OPENERS);
}
