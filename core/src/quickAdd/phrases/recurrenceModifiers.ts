import { MONDAY, SUNDAY } from '../../time';
import { getDateInWeek, getPeriodEnd } from '../dateArithmetic';
import { matchLongest, matchOptional, matchSequence } from '../grammar/matchers';
import { definePhrase, type PhraseValue } from '../grammar/phrase';
import { endsClause, followsBoundary, requireAnyGuard } from '../guards';
import {
  COMPLETION_WORDS,
  EXCEPT_WORDS,
  OCCURRENCE_NOUNS,
  START_WORDS,
  UNTIL_WORDS,
} from '../vocabulary/keywords';
import { ANY_DATE } from './dates';
import { DAY_PART_AFTER_DATE } from './dayParts';
import { PERIOD, PERIOD_NAME } from './durations';
import { CARDINAL, matchInRange } from './numbers';
import { MONTH_START, RELATIVE_MONTH_START } from './relativeDates';
import { WEEK_OFFSET, WEEKDAY_LIST } from './weekdays';

const MAX_REPEAT_COUNT = 366;

const REPEAT_COUNT = matchInRange(CARDINAL, 1, MAX_REPEAT_COUNT);

const START_DATE = matchLongest(
  ANY_DATE,
  matchSequence(['in?', MONTH_START], ([date]) => ({ date })),
  matchSequence(['now'], (_, { today }) => ({ date: today })),
);

const END_DATE = matchLongest(
  ANY_DATE,
  matchSequence([MONTH_START], ([date]) => ({ date: getPeriodEnd(date, 1, 0) })),
);

/** `this week`, `in April`: both bounds of a recurrence. */
const ACTIVE_PERIOD = matchLongest<PhraseValue>(
  matchSequence(['this week|for the rest of the week'], (_, { today }) => ({
    until: { date: getDateInWeek(today, 0, SUNDAY) },
  })),
  matchSequence([WEEK_OFFSET], ([offset], { today }) => ({
    due: { date: getDateInWeek(today, offset, MONDAY) },
    until: { date: getDateInWeek(today, offset, SUNDAY) },
  })),
  matchSequence(
    [
      matchLongest(
        RELATIVE_MONTH_START,
        matchSequence(['in|during|throughout|for the rest of', MONTH_START], ([date]) => date),
      ),
    ],
    ([date]) => ({
      due: { date },
      until: { date: getPeriodEnd(date, 1, 0) },
    }),
  ),
);

/** Phrases that apply only in a text that has one of `RECURRENCE_PHRASES`. */
export const RECURRENCE_MODIFIER_PHRASE = definePhrase(
  'recurrence',
  matchLongest<PhraseValue>(
    matchSequence(
      [START_WORDS, 'on?', START_DATE, matchOptional(DAY_PART_AFTER_DATE)],
      ([due, dayPart]) => ({
        due,
        dayPart,
      }),
    ),
    matchSequence(['from|between', START_DATE, 'to|and|-|–', END_DATE], ([due, until]) => ({
      due,
      until,
    })),
    ACTIVE_PERIOD,
    matchSequence(['on?', WEEKDAY_LIST], ([weekdays]) =>
      weekdays.length > 1 ? { weekdays } : null,
    ),
    matchSequence([UNTIL_WORDS, 'on?', END_DATE], ([until]) => ({ until })),
    matchSequence(['for', 'the next|next|another?', PERIOD], ([repeatPeriod]) => ({
      repeatPeriod,
    })),
    matchSequence(['for the next', PERIOD_NAME], ([repeatPeriod]) => ({ repeatPeriod })),
    matchSequence(['for?', REPEAT_COUNT, 'times|occurrences|x'], ([repeatCount]) => ({
      repeatCount,
    })),
    matchSequence(['for', REPEAT_COUNT, OCCURRENCE_NOUNS], ([repeatCount]) => ({ repeatCount })),
    matchSequence(['x', REPEAT_COUNT], ([repeatCount]) => ({
      repeatCount,
    })),
    matchSequence([EXCEPT_WORDS, 'on|at|the?', WEEKDAY_LIST], ([excludedWeekdays]) => ({
      excludedWeekdays,
    })),
    matchSequence([COMPLETION_WORDS], () => ({ fromCompletion: true })),
  ),
  requireAnyGuard(endsClause, followsBoundary),
);
