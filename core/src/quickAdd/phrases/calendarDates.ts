import { addDays, getDateParts, getWeekday } from '../../time';
import { createValidDate, findNextAnnualDate, findNextMonthDay } from '../dateArithmetic';
import type { ParseContext } from '../grammar/context';
import {
  filterMatch,
  matchAttached,
  matchDigits,
  matchLongest,
  matchOptional,
  matchSequence,
  matchUnlessFollowed,
  matchVocabulary,
  matchWholeWord,
  matchWords,
  memoizeMatcher,
} from '../grammar/matchers';
import type { DateValue } from '../grammar/phrase';
import type { Lexeme } from '../grammar/tokenizer';
import { HOLIDAYS, MONTH_NAMES } from '../vocabulary/calendar';
import { MEASURE_WORDS } from '../vocabulary/context';
import { MERIDIEMS, RANGE_WORDS } from '../vocabulary/keywords';
import { INTEGER, matchInRange, ORDINAL } from './numbers';
import { WEEKDAY } from './weekdays';

export type AnnualDate = { month: number; day: number };

const CENTURY_START_YEAR = 2000;

function resolveDate(
  { month, day }: AnnualDate,
  year: number | undefined,
  { today }: ParseContext,
): DateValue | null {
  const date = year ? createValidDate(year, month, day) : findNextAnnualDate(today, month, day);
  return date ? { date, isAbsolute: true, cycle: year ? undefined : 'year' } : null;
}

function applyDateOrder(first: number, second: number, { options }: ParseContext): AnnualDate {
  return options.dateOrder === 'dmy'
    ? { day: first, month: second }
    : { month: first, day: second };
}

/** Rejects an identifier such as `JAN25`. */
function isNotCode(lexemes: readonly Lexeme[], startIndex: number): boolean {
  return (
    !lexemes[startIndex + 1]?.isAttached || /[a-z]/.test(lexemes[startIndex]?.sourceText ?? '')
  );
}

/** Follows the number in `May 5 pm` and `3 June 2000 miles`, which is no part of the date. */
const MEASURE = matchWords([...MEASURE_WORDS, ...Object.keys(MERIDIEMS)].join('|'));

export const MONTH = matchVocabulary(MONTH_NAMES);
const DAY = matchLongest(ORDINAL, matchInRange(INTEGER, 1, 31));
const DAY_AFTER_MONTH = matchWholeWord(
  matchUnlessFollowed(DAY, matchLongest<unknown>(MEASURE, MONTH)),
);
/** In `unit 5 May 3`, the day is 3; in `5 May 3 to 4pm`, it is 5. */
const MONTH_AFTER_DAY = matchUnlessFollowed(
  MONTH,
  matchUnlessFollowed(DAY_AFTER_MONTH, matchWords(RANGE_WORDS)),
);
const YEAR = matchUnlessFollowed(
  matchWholeWord(matchDigits(/^20\d\d$/, ([digits]) => Number(digits))),
  MEASURE,
);
const HYPHEN = matchAttached(matchWords('-|/'));

/** `4 Aug`, `4th of August`, `August fourth`, `4-Aug` */
export const DAY_AND_MONTH = matchLongest<AnnualDate>(
  matchSequence([DAY, MONTH_AFTER_DAY], ([day, month]) => ({
    month,
    day,
  })),
  matchSequence([DAY, HYPHEN, MONTH], ([day, , month]) => ({ month, day })),
  matchSequence([ORDINAL, 'of', MONTH], ([day, month]) => ({ month, day })),
  filterMatch(
    matchSequence([MONTH, DAY_AFTER_MONTH], ([month, day]) => ({ month, day })),
    isNotCode,
  ),
  matchSequence([MONTH, HYPHEN, DAY], ([month, , day]) => ({ month, day })),
);

/** `4/8` */
export const NUMERIC_DAY_AND_MONTH = matchDigits(
  /^(\d\d?)\/(\d\d?)$/,
  ([, first, second], context) => applyDateOrder(Number(first), Number(second), context),
);

/** `4/8`, which can also be a fraction or a score. */
export const SHORT_NUMERIC_DATE = matchSequence([NUMERIC_DAY_AND_MONTH], ([annualDate], context) =>
  resolveDate(annualDate, undefined, context),
);

/** `2027-05-03`, `3/5/27`, `03.05.2027`. An unpadded `3.5.27` is a version. */
export const FULL_NUMERIC_DATE = matchLongest(
  matchDigits(/^(20\d\d)[-/](\d\d?)[-/](\d\d?)$/, ([, year, month, day], context) =>
    resolveDate({ month: Number(month), day: Number(day) }, Number(year), context),
  ),
  ...[
    /^(\d\d?)[-./](\d\d?)[-./]20(\d\d)$/,
    /^(\d\d?)\/(\d\d?)\/([2-4]\d)$/,
    /^(\d\d)[-.](\d\d)[-.]([23]\d)$/,
  ].map((pattern) =>
    matchDigits(pattern, ([, first, second, year], context) =>
      resolveDate(
        applyDateOrder(Number(first), Number(second), context),
        CENTURY_START_YEAR + Number(year),
        context,
      ),
    ),
  ),
);

const OPTIONAL_YEAR = matchOptional(matchSequence([',|-|/?', YEAR], ([year]) => year));

/** `12-14 October`, `Oct 12-14`, as the first day. */
const DAY_RANGE = matchLongest<AnnualDate>(
  matchSequence([DAY_AND_MONTH, '-|–', DAY_AND_MONTH], ([firstDate]) => firstDate),
  matchSequence([DAY, RANGE_WORDS, DAY, MONTH_AFTER_DAY], ([day, lastDay, month]) =>
    day < lastDay ? { month, day } : null,
  ),
  matchSequence([MONTH, DAY, '-|–', matchAttached(DAY_AFTER_MONTH)], ([month, day, lastDay]) =>
    day < lastDay ? { month, day } : null,
  ),
);

const WRITTEN_DATE = memoizeMatcher(
  matchSequence(
    [matchLongest(DAY_AND_MONTH, DAY_RANGE), OPTIONAL_YEAR],
    ([annualDate, year], context) => resolveDate(annualDate, year, context),
  ),
);

/** `20th`, which can also number a floor or a birthday. */
export const ORDINAL_DATE = matchSequence(
  [ORDINAL, 'of the month|of this month?'],
  ([day], { today }): DateValue => ({
    date: findNextMonthDay(today, day),
    isAbsolute: true,
    cycle: 'month',
  }),
);

/** `the 4th of July`, `May the first`, which can also be part of a noun phrase. */
export const DATE_WITH_ARTICLE = matchLongest(
  matchSequence(['the', WRITTEN_DATE], ([due]) => due),
  matchSequence([MONTH, 'the', ORDINAL, OPTIONAL_YEAR], ([month, day, year], context) =>
    resolveDate({ month, day }, year, context),
  ),
);

const DATE_AFTER_WEEKDAY = matchLongest(
  WRITTEN_DATE,
  DATE_WITH_ARTICLE,
  FULL_NUMERIC_DATE,
  SHORT_NUMERIC_DATE,
);

/** `4 Aug 2027`, `2027-08-04`, `Wednesday, 4/8`, `Wednesday the 4th` */
export const CALENDAR_DATE = matchLongest(
  WRITTEN_DATE,
  FULL_NUMERIC_DATE,
  matchSequence(['this|next?', WEEKDAY, ',?', DATE_AFTER_WEEKDAY], ([, due]) => due),
  matchSequence(['this|next?', WEEKDAY, ',?', 'the?', ORDINAL_DATE], ([weekday, { date }]) => {
    const laterDate = findNextMonthDay(addDays(date, 1), getDateParts(date).day);
    const matchingDate = [date, laterDate].find((candidate) => getWeekday(candidate) === weekday);
    return matchingDate ? { date: matchingDate, isAbsolute: true } : null;
  }),
  matchSequence([WRITTEN_DATE, ',?', WEEKDAY], ([due, weekday]) =>
    getWeekday(due.date) === weekday ? due : null,
  ),
  matchSequence([WRITTEN_DATE, '(', WEEKDAY, ')'], ([due]) => due),
);

/** `Christmas Eve` */
export const HOLIDAY = matchSequence([matchVocabulary(HOLIDAYS)], ([annualDate], context) =>
  resolveDate(annualDate, undefined, context),
);
