import { getDateInWeek, getPeriodEnd } from '../dateArithmetic';
import {
  matchList,
  matchLongest,
  matchOptional,
  matchSequence,
  matchVocabulary,
  type Matcher,
} from '../grammar/matchers';
import { definePhrase, type Frequency, type PhraseValue } from '../grammar/phrase';
import {
  endsClause,
  followsBoundary,
  followsSchedule,
  introducesTask,
  isInMainClause,
  isNotEndOfName,
  isNotInsideName,
  isNotModifier,
  isNotPrepositionObject,
  isNotTopic,
  precedesImperative,
  requireAny,
} from '../guards';
import { MONDAY, NIGHT, SUNDAY, TRAILING_DAY_PARTS, WORKDAYS } from '../vocabulary/calendar';
import {
  COMPLETION_WORDS,
  EVERY_WORDS,
  EXCEPT_WORDS,
  LIST_SEPARATORS,
  REPEAT_WORDS,
  START_WORDS,
  UNTIL_WORDS,
} from '../vocabulary/keywords';
import { ANY_DATE } from './dates';
import { DAY_PART, DAY_PART_AFTER_DATE, PLURAL_DAY_PART } from './dayParts';
import { PERIOD, PERIOD_NAME } from './durations';
import {
  ADVERB_PERIOD,
  ANCHORED_FREQUENCY,
  createFrequency,
  createWeeklyFrequency,
  ELLIPTICAL_FREQUENCY,
  EVERY_PERIOD,
} from './frequencies';
import { CARDINAL, matchInRange } from './numbers';
import { MONTH_START, RELATIVE_MONTH_START } from './relativeDates';
import { PLURAL_WEEKDAY, WEEK_OFFSET, WEEKDAY, WEEKDAY_LIST, WEEKDAY_RANGE } from './weekdays';

const MAX_REPEAT_COUNT = 366;

const OPTIONAL_DAY_PART = matchOptional(
  matchLongest(
    DAY_PART_AFTER_DATE,
    matchSequence(['in the?', PLURAL_DAY_PART], ([dayPart]) => dayPart),
  ),
);

function matchRecurrence(matcher: Matcher<Frequency>): Matcher<PhraseValue> {
  return matchSequence(
    [`${REPEAT_WORDS}?`, matcher, OPTIONAL_DAY_PART],
    ([frequency, dayPart]) => ({ frequency, dayPart }),
  );
}

/** `every morning`, `every other night` */
const EVERY_DAY_PART = matchLongest<PhraseValue>(
  matchSequence(
    [EVERY_WORDS, matchLongest(DAY_PART, matchVocabulary(TRAILING_DAY_PARTS))],
    ([dayPart]) => ({
      frequency: { rule: 'daily', interval: 1 },
      dayPart,
    }),
  ),
  matchSequence([EVERY_WORDS, 'other|second', DAY_PART], ([dayPart]) => ({
    frequency: { rule: 'daily', interval: 2 },
    dayPart,
  })),
  matchSequence(['every weeknight|on weeknights|weeknights'], () => ({
    frequency: createWeeklyFrequency(WORKDAYS),
    dayPart: NIGHT,
  })),
);

/** `Mondays`, `Mon-Fri`, `Tue/Thu`, `Mon Wed Fri`: weekdays that repeat without "every". */
const HABITUAL_WEEKDAYS = matchLongest(
  matchSequence([matchList(PLURAL_WEEKDAY, `${LIST_SEPARATORS}?`)], ([groups]) => groups.flat()),
  matchSequence([WEEKDAY_RANGE], ([weekdays]) =>
    weekdays.length >= WORKDAYS.length ? weekdays : null,
  ),
  matchSequence([matchList(WEEKDAY, '/')], ([weekdays]) =>
    weekdays.length >= 2 ? weekdays : null,
  ),
  matchSequence([matchList(WEEKDAY, `${LIST_SEPARATORS}?`)], ([weekdays]) =>
    weekdays.length >= 3 ? weekdays : null,
  ),
);

const HABIT = matchLongest(
  matchRecurrence(
    matchSequence(['on?', HABITUAL_WEEKDAYS], ([weekdays]) =>
      createWeeklyFrequency([...new Set(weekdays)].sort()),
    ),
  ),
  matchSequence(['on?', WEEKDAY_LIST, PLURAL_DAY_PART], ([weekdays, dayPart]) => ({
    frequency: createWeeklyFrequency(weekdays),
    dayPart,
  })),
);

const ADVERB = matchLongest<PhraseValue>(
  matchRecurrence(matchSequence([ADVERB_PERIOD], ([period]) => createFrequency(period))),
  matchRecurrence(
    matchSequence(['on a', ADVERB_PERIOD, 'basis'], ([period]) => createFrequency(period)),
  ),
  matchSequence(['nightly'], () => ({ frequency: { rule: 'daily', interval: 1 }, dayPart: NIGHT })),
);

const PERIOD_AFTER_COMPLETION = matchSequence(
  [`${REPEAT_WORDS}?`, PERIOD, COMPLETION_WORDS],
  ([period]) => {
    const frequency = createFrequency(period);
    return frequency && { frequency, fromCompletion: true };
  },
);

export const RECURRENCE_PHRASES = [
  // every 2 weeks, every morning
  definePhrase(
    'recurrence',
    matchLongest(
      matchRecurrence(matchSequence([EVERY_PERIOD], ([period]) => createFrequency(period))),
      EVERY_DAY_PART,
    ),
    isNotModifier,
    isNotInsideName,
  ),
  // every Monday
  definePhrase('recurrence', matchRecurrence(ANCHORED_FREQUENCY), isNotModifier),
  // every 25th
  definePhrase(
    'recurrence',
    matchRecurrence(ELLIPTICAL_FREQUENCY),
    requireAny(endsClause, introducesTask),
  ),
  // Mondays
  definePhrase(
    'recurrence',
    HABIT,
    isInMainClause,
    isNotPrepositionObject,
    isNotTopic,
    isNotModifier,
    requireAny(endsClause, followsSchedule, introducesTask),
  ),
  // weekly
  definePhrase(
    'recurrence',
    ADVERB,
    isNotPrepositionObject,
    isNotTopic,
    isNotModifier,
    isNotEndOfName,
    requireAny(endsClause, precedesImperative),
  ),
  // 3 days after completion
  definePhrase('recurrence', PERIOD_AFTER_COMPLETION),
];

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
    matchSequence([START_WORDS, 'on?', START_DATE, OPTIONAL_DAY_PART], ([due, dayPart]) => ({
      due,
      dayPart,
    })),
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
    matchSequence(
      ['for?', matchInRange(CARDINAL, 1, MAX_REPEAT_COUNT), 'times|occurrences|x'],
      ([repeatCount]) => ({ repeatCount }),
    ),
    matchSequence(
      [
        'for',
        matchInRange(CARDINAL, 1, MAX_REPEAT_COUNT),
        'sessions|lessons|classes|nights|mornings|visits|payments',
      ],
      ([repeatCount]) => ({ repeatCount }),
    ),
    matchSequence(['x', matchInRange(CARDINAL, 1, MAX_REPEAT_COUNT)], ([repeatCount]) => ({
      repeatCount,
    })),
    matchSequence([EXCEPT_WORDS, 'on|at|the?', WEEKDAY_LIST], ([excludedWeekdays]) => ({
      excludedWeekdays,
    })),
    matchSequence([COMPLETION_WORDS], () => ({ fromCompletion: true })),
  ),
  requireAny(endsClause, followsBoundary),
);
