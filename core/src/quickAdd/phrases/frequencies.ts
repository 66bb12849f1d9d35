import { LAST_POSITION, MAX_RECURRENCE_INTERVAL } from '../../model';
import { WORKDAYS } from '../../time';
import { createValidDate } from '../dateArithmetic';
import {
  matchList,
  matchLongest,
  matchOptional,
  matchSequence,
  matchVocabulary,
  matchWholeWord,
  memoizeMatcher,
} from '../grammar/matchers';
import type { Frequency } from '../grammar/phrase';
import { FREQUENCY_ADVERBS, type Period } from '../vocabulary/calendar';
import { EVERY_WORDS, LIST_SEPARATORS } from '../vocabulary/keywords';
import { DAY_AND_MONTH, MONTH, NUMERIC_DAY_AND_MONTH } from './calendarDates';
import { PERIOD_NAME } from './durations';
import { CARDINAL, INTEGER, matchInRange, ORDINAL } from './numbers';
import { PLURAL_WEEKDAY, WEEKDAY_GROUP, WEEKDAY_LIST } from './weekdays';

const LEAP_YEAR = 2000;
const RULES_BY_UNIT = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' } as const;

export function createWeeklyFrequency(byWeekday: number[], interval = 1): Frequency {
  const isEveryWorkday = interval === 1 && byWeekday.join() === WORKDAYS.join();
  return isEveryWorkday ? { rule: 'weekdays', interval } : { rule: 'weekly', interval, byWeekday };
}

export function createFrequency({ unit, count }: Period): Frequency | null {
  if (unit === 'workday') return count === 1 ? createWeeklyFrequency(WORKDAYS) : null;
  return count >= 1 && count <= MAX_RECURRENCE_INTERVAL
    ? { rule: RULES_BY_UNIT[unit], interval: count }
    : null;
}

function createMonthDayFrequency(days: number[]): Frequency {
  return days.length === 1 && days[0] !== LAST_POSITION
    ? { rule: 'monthly', interval: 1, byMonthDay: days[0] }
    : { rule: 'custom', interval: 1, byMonthDays: days };
}

/** `other`, `3`, `third` */
const MULTIPLIER = matchLongest(matchVocabulary({ 'other|alternate': 2 }), CARDINAL, ORDINAL);

/** `every 2 weeks`, `once a month` */
export const EVERY_PERIOD = matchLongest<Period>(
  matchSequence(
    [EVERY_WORDS, matchOptional(MULTIPLIER), PERIOD_NAME],
    ([multiplier = 1, { unit, count }]) => ({ unit, count: count * multiplier }),
  ),
  matchSequence(['once a|once per|once each', PERIOD_NAME], ([period]) => period),
  matchSequence(['on?', 'alternate|alternating', PERIOD_NAME], ([{ unit, count }]) => ({
    unit,
    count: count * 2,
  })),
);

/** `weekly` */
export const ADVERB_PERIOD = matchSequence(
  ['once?', matchVocabulary(FREQUENCY_ADVERBS)],
  ([period]) => period,
);

const ANY_PERIOD = matchLongest(EVERY_PERIOD, ADVERB_PERIOD);
const WEEK_INTERVAL = matchSequence([ANY_PERIOD], ([{ unit, count }]) =>
  unit === 'week' ? count : null,
);
const MONTH_INTERVAL = matchSequence([ANY_PERIOD], ([{ unit, count }]) =>
  unit === 'month' ? count : null,
);
const YEAR_INTERVAL = matchSequence([ANY_PERIOD], ([{ unit, count }]) =>
  unit === 'year' ? count : null,
);

/** `1st and 15th`, `first and last` */
const POSITIONS = memoizeMatcher(
  matchSequence(
    [
      matchList(
        matchSequence(
          ['the?', matchLongest(ORDINAL, matchVocabulary({ 'last|final': LAST_POSITION }))],
          ([position]) => position,
        ),
        LIST_SEPARATORS,
      ),
    ],
    ([positions]) => [...new Set(positions)],
  ),
);

/** `second Tuesday`, `last business day` */
const POSITIONED_WEEKDAYS = matchSequence(
  [POSITIONS, WEEKDAY_GROUP],
  ([bySetPositions, byWeekday]): Frequency | null =>
    Math.max(...bySetPositions) <= byWeekday.length * 4 + 1
      ? { rule: 'custom', interval: 1, byWeekday, bySetPositions }
      : null,
);

/** `15th`, `last day`, `second Tuesday` */
const DAYS_IN_MONTH = matchLongest(
  POSITIONED_WEEKDAYS,
  matchSequence([POSITIONS, 'day|days?'], ([days]) => createMonthDayFrequency(days)),
  matchSequence(['day|the', matchWholeWord(matchInRange(INTEGER, 1, 31))], ([day]) =>
    createMonthDayFrequency([day]),
  ),
  matchSequence(
    ['the?', matchVocabulary({ 'start of|beginning of': 1, 'end of': LAST_POSITION })],
    ([day]) => createMonthDayFrequency([day]),
  ),
);

/** `6 February`, `first Monday in May` */
const DAY_IN_YEAR = matchLongest<Frequency>(
  matchSequence(['the?', matchLongest(DAY_AND_MONTH, NUMERIC_DAY_AND_MONTH)], ([{ month, day }]) =>
    createValidDate(LEAP_YEAR, month, day)
      ? { rule: 'yearly', interval: 1, month, byMonthDay: day }
      : null,
  ),
  matchSequence([POSITIONED_WEEKDAYS, 'of|in', 'every|each?', MONTH], ([days, month]) => ({
    ...days,
    interval: 12,
    month,
  })),
);

const OF_THE_MONTH = 'of the month|of month|in the month|of each month|of every month';

/** `every 25th`, `every March`: a frequency unless a noun follows. */
export const ELLIPTICAL_FREQUENCY = matchLongest<Frequency>(
  matchSequence([EVERY_WORDS, POSITIONS], ([days]) =>
    days.includes(LAST_POSITION) ? null : createMonthDayFrequency(days),
  ),
  matchSequence([`${EVERY_WORDS}|every year in|yearly in|annually in`, MONTH], ([month]) => ({
    rule: 'yearly',
    interval: 1,
    month,
    byMonthDay: 1,
  })),
);

const WEEKLY_FREQUENCY = matchLongest(
  matchSequence([EVERY_WORDS, CARDINAL, PLURAL_WEEKDAY], ([interval, weekdays]) =>
    createWeeklyFrequency([...weekdays], interval),
  ),
  matchSequence([`${EVERY_WORDS}|every day|daily`, WEEKDAY_LIST], ([weekdays]) =>
    createWeeklyFrequency(weekdays),
  ),
  matchSequence(
    [
      'every other|every! other|every alternate|alternate|alternating|on alternate|on alternating',
      WEEKDAY_LIST,
    ],
    // "Every other weekday" skips days, not weeks, which no rule can express.
    ([weekdays]) => (weekdays.length < WORKDAYS.length ? createWeeklyFrequency(weekdays, 2) : null),
  ),
  matchSequence([WEEK_INTERVAL, ',?', 'on|on a|every|by?', WEEKDAY_LIST], ([interval, weekdays]) =>
    createWeeklyFrequency(weekdays, interval),
  ),
  matchSequence(['on|every?', WEEKDAY_LIST, ',|of?', WEEK_INTERVAL], ([weekdays, interval]) =>
    createWeeklyFrequency(weekdays, interval),
  ),
);

const MONTHLY_FREQUENCY = matchLongest(
  matchSequence([EVERY_WORDS, POSITIONED_WEEKDAYS], ([days]) => days),
  matchSequence([EVERY_WORDS, DAYS_IN_MONTH, OF_THE_MONTH], ([days]) => days),
  matchSequence([EVERY_WORDS, POSITIONS, 'day'], ([days]) =>
    days.includes(LAST_POSITION) ? createMonthDayFrequency(days) : null,
  ),
  matchSequence([EVERY_WORDS, 'month end|month-end|end of month|end of the month'], () =>
    createMonthDayFrequency([LAST_POSITION]),
  ),
  matchSequence(
    [MONTH_INTERVAL, ',?', 'on|by|every?', DAYS_IN_MONTH, `${OF_THE_MONTH}?`],
    ([interval, days]) => ({ ...days, interval }),
  ),
  matchSequence(
    ['on|at|by|every?', DAYS_IN_MONTH, 'of|in|,?', MONTH_INTERVAL],
    ([days, interval]) => ({ ...days, interval }),
  ),
  matchSequence(['on?', POSITIONED_WEEKDAYS, OF_THE_MONTH], ([days]) => days),
);

const YEARLY_FREQUENCY = matchLongest(
  matchSequence([EVERY_WORDS, DAY_IN_YEAR], ([day]) => day),
  matchSequence([YEAR_INTERVAL, 'on|by|,?', DAY_IN_YEAR], ([years, day]) => ({
    ...day,
    interval: day.interval * years,
  })),
  matchSequence(['on|by?', DAY_IN_YEAR, ',|of?', YEAR_INTERVAL], ([day, years]) => ({
    ...day,
    interval: day.interval * years,
  })),
);

/** A frequency that names its days: `every Monday`, `monthly on the 15th`, `every 6 February`. */
export const ANCHORED_FREQUENCY = matchSequence(
  [matchLongest(WEEKLY_FREQUENCY, MONTHLY_FREQUENCY, YEARLY_FREQUENCY)],
  ([frequency]) =>
    frequency.interval >= 1 && frequency.interval <= MAX_RECURRENCE_INTERVAL ? frequency : null,
);
