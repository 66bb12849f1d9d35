import { toMinuteOfDay } from '../../time';
import { HALF_DAY_MIN } from '../clockTime';
import {
  matchAttached,
  matchDigits,
  matchLongest,
  matchOptional,
  matchSequence,
  matchVocabulary,
} from '../grammar/matchers';
import type { ClockTime } from '../grammar/phrase';
import {
  HOUR_OFFSETS,
  MERIDIEMS,
  MINUTES_TO_HOUR,
  NAMED_TIMES,
  OCLOCK_WORDS,
  SHORT_MERIDIEMS,
} from '../vocabulary/keywords';
import { CARDINAL, INTEGER, matchInRange, NUMBER_WORD } from './numbers';

function createAmbiguousTime(hour: number, minute = 0): ClockTime {
  return { minuteOfDay: hour * 60 + minute, isAmbiguous: true };
}

/** An hour above 12 or with a leading zero is on the 24-hour clock; `0:45` is a duration. */
function readDigits([, hourDigits = '', minuteDigits = '0']: RegExpExecArray): ClockTime | null {
  const hour = Number(hourDigits);
  if (hour > 23 || hourDigits === '0') return null;
  return {
    minuteOfDay: hour * 60 + Number(minuteDigits),
    isAmbiguous: hour <= 12 && !hourDigits.startsWith('0'),
  };
}

function applyMeridiem([{ minuteOfDay }, hourOffset]: [ClockTime, number]): ClockTime | null {
  if (minuteOfDay >= 13 * 60 && hourOffset === 0) return null;
  return { minuteOfDay: (minuteOfDay % HALF_DAY_MIN) + hourOffset * 60, isAmbiguous: false };
}

const HOUR = matchInRange(CARDINAL, 1, 12);
const MINUTE_DIGITS = matchDigits(/^[0-5]\d$/, ([digits]) => Number(digits));

/** `5:30`, `17:30:00` */
export const COLON_TIME = matchDigits(/^(\d\d?):([0-5]\d)(?::00)?$/, readDigits);

/** `half past five`, `quarter to 6` */
export const SPOKEN_TIME = matchSequence(
  [matchVocabulary(HOUR_OFFSETS), HOUR],
  ([offsetMin, hour]) => createAmbiguousTime(hour, offsetMin),
);

/** `5`, `5.30`, `0530`, `five thirty`, `half past five`: a time only in the right context. */
export const PLAIN_TIME = matchLongest(
  COLON_TIME,
  matchDigits(/^(\d\d?)(?:\.([0-5]\d))?$/, readDigits),
  matchDigits(/^(\d\d)(00|15|30|45)$/, readDigits),
  matchSequence(
    [
      matchInRange(NUMBER_WORD, 1, 12),
      matchOptional(matchSequence(['-?', matchInRange(NUMBER_WORD, 10, 59)], ([minute]) => minute)),
    ],
    ([hour, minute]) => createAmbiguousTime(hour, minute),
  ),
  SPOKEN_TIME,
  matchSequence([matchVocabulary(MINUTES_TO_HOUR), HOUR], ([offsetMin, hour]) =>
    createAmbiguousTime(hour, offsetMin),
  ),
  matchSequence([matchInRange(INTEGER, 1, 29), 'past', HOUR], ([minute, hour]) =>
    createAmbiguousTime(hour, minute),
  ),
);

const TIME_BEFORE_MERIDIEM = matchLongest(
  PLAIN_TIME,
  matchDigits(/^(\d\d?)([0-5]\d)$/, readDigits),
  matchSequence([HOUR, matchInRange(MINUTE_DIGITS, 13, 59)], ([hour, minute]) =>
    createAmbiguousTime(hour, minute),
  ),
);

/** `5pm`, `5 o'clock`, `noon`: never anything but a time. */
export const MARKED_TIME = matchLongest<ClockTime>(
  matchSequence(
    [TIME_BEFORE_MERIDIEM, `${OCLOCK_WORDS}?`, matchVocabulary(MERIDIEMS), 'ish|-ish?'],
    applyMeridiem,
  ),
  matchSequence([COLON_TIME, matchAttached(matchVocabulary(SHORT_MERIDIEMS))], applyMeridiem),
  matchSequence([PLAIN_TIME, OCLOCK_WORDS], ([time]) => time),
  matchSequence(
    [matchOptional(matchInRange(CARDINAL, 12, 12)), matchVocabulary(NAMED_TIMES)],
    ([, time]) => ({
      minuteOfDay: toMinuteOfDay(time),
      isAmbiguous: false,
    }),
  ),
);

/** Every form, including `5p` and `14h30`, which on their own are a price and a duration. */
export const ANY_TIME = matchLongest<ClockTime>(
  MARKED_TIME,
  PLAIN_TIME,
  matchSequence(
    [TIME_BEFORE_MERIDIEM, matchAttached(matchVocabulary(SHORT_MERIDIEMS))],
    applyMeridiem,
  ),
  matchSequence([PLAIN_TIME, 'h|hrs'], ([time]) => (time.isAmbiguous ? null : time)),
  matchSequence(
    [matchInRange(INTEGER, 7, 23), 'h', matchAttached(MINUTE_DIGITS)],
    ([hour, minute]) => ({
      minuteOfDay: hour * 60 + minute,
      isAmbiguous: false,
    }),
  ),
);
