// Guards against numbers that only look like a date or a time.
import { isSymbol, type Lexeme } from '../grammar/tokenizer';
import {
  ARTICLES,
  CONNECTIVES,
  LOCATION_PREPOSITIONS,
  MEASURE_WORDS,
  NUMBER_JOINERS,
  NUMBER_LABELS,
  OFFSET_ANCHORS,
  RATING_VERBS,
  RATIO_LABELS,
  SCALING_VERBS,
  SETTING_NOUNS,
  SETTING_VERBS,
  STREET_WORDS,
} from '../vocabulary/context';
import { adjoinsSchedule, endsClause, precedesVerb } from './position';
import { isBoundary, isInVocabulary, NAME_LOOKAHEAD, type MatchContext } from './matchContext';

const COMMON_FRACTION = /^(1\/[2348]|2\/3|3\/[48]|[57]\/8|\d+\/16)$/;

/**
 * A label takes no article: "room 4/8", but "tidy the spare room 4/8". A number that is no proper
 * fraction needs a preposition before its label: "in flat 4/2", but "view flat 14/2".
 */
function isLabelledNumber(
  lexemes: readonly Lexeme[],
  index: number,
  label: Lexeme | undefined,
): boolean {
  if ([2, 3].some((offset) => isInVocabulary(lexemes[index - offset], ARTICLES))) return false;
  const digits = lexemes[index]?.text ?? '';
  if (digits.includes(':')) return isInVocabulary(label, RATIO_LABELS);
  const [part = 0, total = Infinity] = digits.split('/').map(Number);
  const isIdentifier = !(part > total) || isInVocabulary(lexemes[index - 2], LOCATION_PREPOSITIONS);
  return isIdentifier && isInVocabulary(label, NUMBER_LABELS);
}

/** Rejects "ch. 3/4", "reduce the dose by 1/2" and "set the thermostat at 19". */
export function isNotQuantity({ lexemes, startIndex, followsPhrase }: MatchContext): boolean {
  if (followsPhrase) return true;
  const verb = lexemes[0];
  const noun = lexemes[startIndex - (isSymbol(lexemes[startIndex - 1], /[.:=]/) ? 2 : 1)];
  if (lexemes[startIndex]?.text === 'by') return !isInVocabulary(verb, SCALING_VERBS);
  if (lexemes[startIndex]?.kind === 'number') {
    return !isLabelledNumber(lexemes, startIndex, noun) && !isInVocabulary(verb, RATING_VERBS);
  }
  return !isInVocabulary(noun, SETTING_NOUNS) || !isInVocabulary(verb, SETTING_VERBS);
}

/** Rejects "open 24/7", "draft (1/3)", "cut to 11 3/4" and "1/2 cup sugar". */
export function isNotFraction(matchContext: MatchContext): boolean {
  const { lexemes, startIndex, previous } = matchContext;
  const digits = lexemes[startIndex]?.text ?? '';
  if (!COMMON_FRACTION.test(digits)) return digits !== '24/7' || adjoinsSchedule(matchContext);
  if (previous?.text === '(' || previous?.kind === 'number') return false;
  return endsClause(matchContext) || precedesVerb(matchContext);
}

/** Rejects a number that counts the next word or starts an address: "at 9 Mill Lane". */
export function isNotCount({ lexemes, endIndex, next, precedesPhrase }: MatchContext): boolean {
  if (precedesPhrase || isBoundary(next)) return true;
  if (isInVocabulary(next, NUMBER_JOINERS)) return lexemes[endIndex + 1]?.kind !== 'number';
  if (isInVocabulary(next, CONNECTIVES)) return true;
  const following = lexemes.slice(endIndex, endIndex + NAME_LOOKAHEAD);
  return (
    !isInVocabulary(next, MEASURE_WORDS) &&
    !following.some((word) => isInVocabulary(word, STREET_WORDS))
  );
}

/** Rejects "check in 2 days before the flight" and "put in 3 days of leave". */
export function isOffsetFromNow({ next, precedesPhrase }: MatchContext): boolean {
  return precedesPhrase || !isInVocabulary(next, OFFSET_ANCHORS);
}
