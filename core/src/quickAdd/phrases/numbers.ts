import {
  matchDigits,
  matchLongest,
  matchSequence,
  matchVocabulary,
  memoizeMatcher,
  type Matcher,
} from '../grammar/matchers';
import { CARDINAL_WORDS, ORDINAL_WORDS, QUANTITY_WORDS } from '../vocabulary/numbers';

export function matchInRange(matcher: Matcher<number>, min: number, max: number): Matcher<number> {
  return matchSequence([matcher], ([value]) => (value >= min && value <= max ? value : null));
}

/** `7`, up to three digits. */
export const INTEGER = matchDigits(/^\d{1,3}$/, ([digits]) => Number(digits));

/** `twenty-one` */
export const NUMBER_WORD = matchVocabulary(CARDINAL_WORDS);

export const CARDINAL = matchLongest(INTEGER, NUMBER_WORD);

/** `3`, `three`, `a couple of` */
export const QUANTITY = matchLongest(CARDINAL, matchVocabulary(QUANTITY_WORDS));

/** `3rd`, `third`, up to the 31st. */
export const ORDINAL = memoizeMatcher(
  matchInRange(
    matchLongest(
      matchDigits(/^(\d\d?)[a-z]{2}$/, ([, digits]) => Number(digits)),
      matchVocabulary(ORDINAL_WORDS),
    ),
    1,
    31,
  ),
);
