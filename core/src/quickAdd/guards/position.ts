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
  isListed,
  NAME_LOOKAHEAD,
  type Surroundings,
} from './surroundings';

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

/** Accepts "4/8 call the bank" and rejects "1/2 cup sugar". */
export function precedesVerb(surroundings: Surroundings): boolean {
  const { lexemes, endIndex, next } = surroundings;
  return (
    followsBoundary(surroundings) &&
    (isListed(next, TASK_VERBS) || isListed(lexemes[endIndex + 1], ARTICLES))
  );
}

/** Accepts "Friday call the bank" and "Friday dentist", and rejects "Sunday lunch ideas". */
export function introducesTask(surroundings: Surroundings): boolean {
  const { lexemes, startIndex, endIndex, next, isOnlyDateForTime } = surroundings;
  if (precedesVerb(surroundings) || (isOnlyDateForTime && followsBoundary(surroundings)))
    return true;
  const following = lexemes.slice(endIndex, endIndex + NAME_LOOKAHEAD);
  return (
    startIndex === 0 &&
    !isCapitalized(next) &&
    !following.some((lexeme) => isListed(lexeme, DAY_NAMED_NOUNS))
  );
}

/** Accepts "daily take vitamins" and rejects "daily review". */
export function precedesImperative(surroundings: Surroundings): boolean {
  return followsBoundary(surroundings) && isListed(surroundings.next, UNAMBIGUOUS_VERBS);
}

/** Accepts the clipped style of "Exam Tuesday room 4". */
export function followsEventNoun({ previous }: Surroundings): boolean {
  return isListed(previous, EVENT_NOUNS);
}

/** Rejects any match after "if", "why" or "that". */
export function isInMainClause({ lexemes, startIndex }: Surroundings): boolean {
  const preceding = lexemes.slice(Math.max(0, startIndex - CLAUSE_LOOKBEHIND), startIndex);
  return !preceding.some((lexeme) => SUBORDINATORS.has(lexeme.text));
}

/** Accepts "next week team lunch" and "on the 3rd rent", and rejects "end of year accounts". */
export function startsWithAdverbial(surroundings: Surroundings): boolean {
  const { lexemes, startIndex } = surroundings;
  return followsBoundary(surroundings) && isListed(lexemes[startIndex], ADVERBIAL_OPENERS);
}
