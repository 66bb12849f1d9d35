import { WORKDAYS } from '../../time';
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
  followsSchedule,
  introducesTask,
  isInMainClause,
  isNotEndOfName,
  isNotInsideName,
  isNotModifier,
  isNotPrepositionObject,
  isNotTopic,
  precedesImperative,
  requireAnyGuard,
} from '../guards';
import { NIGHT, TRAILING_DAY_PARTS } from '../vocabulary/calendar';
import {
  COMPLETION_WORDS,
  EVERY_WORDS,
  LIST_SEPARATORS,
  REPEAT_WORDS,
} from '../vocabulary/keywords';
import { DAY_PART, DAY_PART_AFTER_DATE, PLURAL_DAY_PART } from './dayParts';
import { PERIOD } from './durations';
import {
  ADVERB_PERIOD,
  ANCHORED_FREQUENCY,
  createFrequency,
  createWeeklyFrequency,
  ELLIPTICAL_FREQUENCY,
  EVERY_PERIOD,
} from './frequencies';
import { PLURAL_WEEKDAY, WEEKDAY, WEEKDAY_LIST, WEEKDAY_RANGE } from './weekdays';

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
    requireAnyGuard(endsClause, introducesTask),
  ),
  // Mondays
  definePhrase(
    'recurrence',
    HABIT,
    isInMainClause,
    isNotPrepositionObject,
    isNotTopic,
    isNotModifier,
    requireAnyGuard(endsClause, followsSchedule, introducesTask),
  ),
  // weekly
  definePhrase(
    'recurrence',
    ADVERB,
    isNotPrepositionObject,
    isNotTopic,
    isNotModifier,
    isNotEndOfName,
    requireAnyGuard(endsClause, precedesImperative),
  ),
  // 3 days after completion
  definePhrase('recurrence', PERIOD_AFTER_COMPLETION),
];
