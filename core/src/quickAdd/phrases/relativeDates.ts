import {
  addDays,
  FRIDAY,
  getDateParts,
  getWeekday,
  MONDAY,
  SATURDAY,
  SUNDAY,
  type LocalDate,
} from '../../time';
import {
  addPeriod,
  createValidDate,
  findNextWeekday,
  getDateInWeek,
  getPeriodEnd,
  getPeriodStart,
} from '../dateArithmetic';
import {
  matchLongest,
  matchSequence,
  matchUnlessFollowed,
  matchVocabulary,
  type Matcher,
} from '../grammar/matchers';
import type { DateValue } from '../grammar/phrase';
import { CALENDAR_PERIODS, RELATIVE_DAYS } from '../vocabulary/calendar';
import {
  APPROXIMATION_WORDS,
  NEXT_WORDS,
  THIS_WORDS,
  WEEK_WORDS,
  WEEKEND_WORDS,
} from '../vocabulary/keywords';
import { MONTH } from './calendarDates';
import { PERIOD, PERIOD_NAME } from './durations';
import { CARDINAL, ORDINAL } from './numbers';
import { QUALIFIED_WEEKDAY, UPCOMING_WEEKDAY, WEEK_OFFSET, WEEKDAY } from './weekdays';

const MID_MONTH_DAY = 15;

function matchAnyDate(...alternatives: Matcher<LocalDate>[]): Matcher<DateValue> {
  return matchSequence([matchLongest(...alternatives)], ([date]) => ({ date }));
}

/** Friday, or Sunday once Friday has passed. */
function getEndOfWeek(today: LocalDate): LocalDate {
  const friday = getDateInWeek(today, 0, FRIDAY);
  return friday >= today ? friday : findNextWeekday(today, SUNDAY);
}

/** `today`, `tomorrow` */
export const RELATIVE_DAY = matchAnyDate(
  matchSequence([matchVocabulary(RELATIVE_DAYS)], ([dayCount], { today }) =>
    addDays(today, dayCount),
  ),
);

const BASE_DAY = matchLongest(RELATIVE_DAY, UPCOMING_WEEKDAY, QUALIFIED_WEEKDAY);

/** `in 3 days`, `two weeks from now`, `a week on Friday` */
export const OFFSET_DATE = matchAnyDate(
  matchSequence(
    [
      'in|within|after',
      `${APPROXIMATION_WORDS}|the next?`,
      PERIOD,
      "time|' time|’ time|from now|or two|or so?",
    ],
    ([period], { today }) => addPeriod(today, period),
  ),
  matchSequence(
    ['in', CARDINAL, '-|–|to|or', CARDINAL, PERIOD_NAME],
    ([minCount, , { unit, count }], { today }) =>
      addPeriod(today, { unit, count: count * minCount }),
  ),
  matchUnlessFollowed(
    matchSequence([BASE_DAY, 'week'], ([{ date }]) => addDays(date, 7)),
    CARDINAL,
  ),
  matchSequence([PERIOD, 'from now'], ([period], { today }) => addPeriod(today, period)),
  matchSequence(['in?', PERIOD, 'from', BASE_DAY], ([period, { date }]) => addPeriod(date, period)),
  matchSequence([PERIOD, 'on?', BASE_DAY], ([period, { date }]) =>
    period.unit === 'week' ? addPeriod(date, period) : null,
  ),
);

/** `next month`, as its first day. */
export const RELATIVE_MONTH_START = matchSequence(
  [matchVocabulary({ this: 0, [NEXT_WORDS]: 1 }), 'month'],
  ([offset], { today }) => getPeriodStart(today, 1, offset),
);

/** `March`, `next month`, as the first day of that month. */
export const MONTH_START = matchLongest(
  matchSequence(['the?', 'month'], (_, { today }) => getPeriodStart(today, 1, 0)),
  RELATIVE_MONTH_START,
  matchSequence([MONTH], ([month], { today }) =>
    getPeriodStart(today, 1, (month - getDateParts(today).month + 12) % 12),
  ),
);

function getDayInMonth(monthStart: LocalDate, day: number): LocalDate | null {
  const { year, month } = getDateParts(monthStart);
  return createValidDate(year, month, day);
}

const DAY_IN_MONTH = matchLongest(
  matchSequence(['start of|beginning of|first day of', MONTH_START], ([monthStart]) => monthStart),
  matchSequence(['mid|mid-|middle of', MONTH_START], ([monthStart]) =>
    getDayInMonth(monthStart, MID_MONTH_DAY),
  ),
  matchSequence(['end of|last day of', MONTH_START], ([monthStart]) =>
    getPeriodEnd(monthStart, 1, 0),
  ),
  matchSequence([ORDINAL, 'of?', 'next month'], ([day], { today }) =>
    getDayInMonth(getPeriodStart(today, 1, 1), day),
  ),
  matchSequence(['next month on the', ORDINAL], ([day], { today }) =>
    getDayInMonth(getPeriodStart(today, 1, 1), day),
  ),
  matchSequence([ORDINAL, WEEKDAY, 'of|in', MONTH_START], ([position, weekday, monthStart]) =>
    getDayInMonth(monthStart, ((weekday - getWeekday(monthStart) + 7) % 7) + position * 7 - 6),
  ),
  matchSequence(['last', WEEKDAY, 'of|in', MONTH_START], ([weekday, monthStart]) =>
    findNextWeekday(addDays(getPeriodEnd(monthStart, 1, 0), -6), weekday),
  ),
);

const CALENDAR_PERIOD = matchVocabulary(CALENDAR_PERIODS);

/** `next week`, `this weekend`, `end of the month`: one day that stands for a longer period. */
export const PERIOD_DATE = matchAnyDate(
  matchSequence(['start of|beginning of?', WEEK_OFFSET], ([offset], { today }) =>
    getDateInWeek(today, offset, MONDAY),
  ),
  matchSequence(['end of', WEEK_OFFSET], ([offset], { today }) =>
    getDateInWeek(today, offset, FRIDAY),
  ),
  matchSequence(['end of|end of the|end of this|this', WEEK_WORDS], (_, { today }) =>
    getEndOfWeek(today),
  ),
  matchSequence(['eow'], (_, { today }) => getEndOfWeek(today)),
  matchSequence([`${THIS_WORDS}|at the|on the|over the|by the`, WEEKEND_WORDS], (_, { today }) =>
    findNextWeekday(today, SATURDAY),
  ),
  matchSequence([NEXT_WORDS, WEEKEND_WORDS], (_, { today }) => getDateInWeek(today, 1, SATURDAY)),
  matchSequence(['the?', WEEKEND_WORDS, 'after next'], (_, { today }) =>
    getDateInWeek(today, 2, SATURDAY),
  ),
  matchSequence(
    ['start of|beginning of?', NEXT_WORDS, CALENDAR_PERIOD],
    ([monthCount], { today }) => getPeriodStart(today, monthCount, 1),
  ),
  matchSequence(['end of', 'the|this?', CALENDAR_PERIOD], ([monthCount], { today }) =>
    getPeriodEnd(today, monthCount, 0),
  ),
  matchSequence(['end of', NEXT_WORDS, CALENDAR_PERIOD], ([monthCount], { today }) =>
    getPeriodEnd(today, monthCount, 1),
  ),
  matchSequence(['by|before|at', CALENDAR_PERIOD, 'end|-end'], ([monthCount], { today }) =>
    getPeriodEnd(today, monthCount, 0),
  ),
  matchSequence(['eom|this month'], (_, { today }) => getPeriodEnd(today, 1, 0)),
  matchSequence(['eoy'], (_, { today }) => getPeriodEnd(today, 12, 0)),
  matchSequence(['the?', DAY_IN_MONTH], ([date], { today }) => (date >= today ? date : null)),
);
