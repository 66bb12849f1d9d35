import {
  filterMatch,
  matchDigits,
  matchLongest,
  matchSequence,
  matchVocabulary,
  memoizeMatcher,
} from '../grammar/matchers';
import { PERIOD_NAMES, POSSESSIVE_PERIOD_NAMES, type Period } from '../vocabulary/calendar';
import { HOUR_WORDS, MINUTE_WORDS, NAMED_DURATIONS } from '../vocabulary/keywords';
import { INTEGER, matchInRange, QUANTITY } from './numbers';

/** A larger number before `m` is a distance in metres. */
const MAX_ABBREVIATED_MIN = 180;

const FRACTION = matchLongest(
  matchDigits(/^\d{1,2}\.\d{1,2}$/, ([digits]) => Number(digits)),
  matchDigits(
    /^([13])\/([24])$/,
    ([, numerator, denominator]) => Number(numerator) / Number(denominator),
  ),
);

const MINUTES = matchLongest(
  matchSequence([QUANTITY, MINUTE_WORDS], ([minutes]) => minutes),
  matchSequence([matchInRange(INTEGER, 0, MAX_ABBREVIATED_MIN), 'm'], ([minutes]) => minutes),
);

const HOURS = matchSequence([matchLongest(QUANTITY, FRACTION), HOUR_WORDS], ([hours]) =>
  Math.round(hours * 60),
);

/** The `30` of `1h30`, or of `1 hr 30` at the end of the text. */
const MINUTES_WITHOUT_UNIT = filterMatch(
  matchInRange(INTEGER, 0, 59),
  (lexemes, startIndex, endIndex) =>
    lexemes[startIndex]?.isAttached === true || endIndex === lexemes.length,
);

/** `45 min`, `1h30`, `an hour and a half`, in minutes. */
export const DURATION = matchLongest(
  MINUTES,
  HOURS,
  matchVocabulary(NAMED_DURATIONS),
  matchSequence([HOURS, 'and?', MINUTES], ([hoursMin, minutes]) => hoursMin + minutes),
  matchSequence([HOURS, MINUTES_WITHOUT_UNIT], ([hoursMin, minutes]) => hoursMin + minutes),
  matchSequence([HOURS, 'and a half'], ([hoursMin]) => hoursMin + 30),
  matchSequence([QUANTITY, 'and a half', HOUR_WORDS], ([hours]) => hours * 60 + 30),
);

export const PERIOD_NAME = matchVocabulary(PERIOD_NAMES);

/** `3 days`, `a fortnight` */
export const PERIOD = memoizeMatcher(
  matchSequence(
    [QUANTITY, matchLongest(PERIOD_NAME, matchVocabulary(POSSESSIVE_PERIOD_NAMES))],
    ([quantity, { unit, count }]): Period | null =>
      quantity > 0 ? { unit, count: quantity * count } : null,
  ),
);
