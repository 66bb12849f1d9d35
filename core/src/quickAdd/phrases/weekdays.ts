import { findNextWeekday, getDateInWeek } from '../dateArithmetic';
import {
  matchList,
  matchLongest,
  matchSequence,
  matchVocabulary,
  memoizeMatcher,
} from '../grammar/matchers';
import type { DateValue } from '../grammar/phrase';
import { PLURAL_WEEKDAY_NAMES, WEEKDAY_GROUPS, WEEKDAY_NAMES } from '../vocabulary/calendar';
import { LIST_SEPARATORS, NEXT_WORDS, THIS_WORDS, WEEK_WORDS } from '../vocabulary/keywords';
import { QUANTITY } from './numbers';

export const WEEKDAY = matchVocabulary(WEEKDAY_NAMES);

/** `Mondays`, `weekends` */
export const PLURAL_WEEKDAY = matchVocabulary(PLURAL_WEEKDAY_NAMES);

/** `Monday`, `business day` */
export const WEEKDAY_GROUP = matchLongest(
  matchSequence([WEEKDAY], ([weekday]) => [weekday]),
  matchVocabulary(WEEKDAY_GROUPS),
);

/** `Mon-Thu`, `Friday to Monday`. */
export const WEEKDAY_RANGE = matchSequence(
  [WEEKDAY, '-|–|to|through|thru', WEEKDAY],
  ([first, last]) =>
    Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, offset) => (first + offset) % 7),
);

/** `Mon, Wed and Fri`, in ascending order without duplicates. */
export const WEEKDAY_LIST = memoizeMatcher(
  matchSequence(
    [
      matchList(
        matchLongest(WEEKDAY_RANGE, WEEKDAY_GROUP, PLURAL_WEEKDAY),
        `${LIST_SEPARATORS}|and every|and on?`,
      ),
    ],
    ([groups]) => [...new Set(groups.flat())].sort(),
  ),
);

/** `next week`, in weeks from the current one. */
export const WEEK_OFFSET = matchLongest(
  matchSequence([NEXT_WORDS, WEEK_WORDS], () => 1),
  matchSequence(['the?', 'week after next'], () => 2),
);

const WEEK = matchLongest(
  WEEK_OFFSET,
  matchSequence(['in', QUANTITY, 'weeks|wks'], ([count]) => count),
);

/** `Friday` */
export const UPCOMING_WEEKDAY = memoizeMatcher(
  matchSequence([WEEKDAY], ([weekday], { today }): DateValue => ({
    date: findNextWeekday(today, weekday),
    cycle: 'week',
  })),
);

/** `this Friday`, `next Friday`, `Friday next week` */
export const QUALIFIED_WEEKDAY = matchLongest<DateValue>(
  matchSequence([`${THIS_WORDS}|this week|this week on`, UPCOMING_WEEKDAY], ([due]) => due),
  matchSequence([UPCOMING_WEEKDAY, 'of?', 'this week'], ([due]) => due),
  matchSequence([NEXT_WORDS, WEEKDAY], ([weekday], { today }) => ({
    date: getDateInWeek(today, 1, weekday),
  })),
  matchSequence(['the?', WEEKDAY, 'after next'], ([weekday], { today }) => ({
    date: getDateInWeek(today, 2, weekday),
  })),
  matchSequence([WEEK, 'on|,?', WEEKDAY], ([offset, weekday], { today }) => ({
    date: getDateInWeek(today, offset, weekday),
  })),
  matchSequence([WEEKDAY, 'of|,?', WEEK], ([weekday, offset], { today }) => ({
    date: getDateInWeek(today, offset, weekday),
  })),
);
