import { findNextWeekday } from '../dateArithmetic';
import {
  matchLongest,
  matchOptional,
  matchSequence,
  matchVocabulary,
  type Matcher,
} from '../grammar/matchers';
import { definePhrase, type DateValue, type PhraseValue } from '../grammar/phrase';
import {
  adjoinsSchedule,
  endsClause,
  followsBoundary,
  followsEventNoun,
  followsSchedule,
  introducesTask,
  isNotCount,
  isNotEndOfName,
  isNotFraction,
  isNotHomonym,
  isNotInsideName,
  isNotModifier,
  isNotPrepositionObject,
  isNotQuantity,
  isNotTopic,
  isNotVerbObject,
  isOffsetFromNow,
  precedesImperative,
  precedesVerb,
  requireAnyGuard,
  startsWithAdverbial,
} from '../guards';
import {
  END_OF_DAY_WORDS,
  END_OF_WORKDAY,
  NIGHT,
  TONIGHT_WORDS,
  WEEKDAY_HOMONYMS,
} from '../vocabulary/calendar';
import {
  DATE_PREPOSITIONS,
  DEADLINE_SUFFIXES,
  DEADLINE_WORDS,
  VAGUE_WORDS,
} from '../vocabulary/keywords';
import {
  CALENDAR_DATE,
  DATE_WITH_ARTICLE,
  FULL_NUMERIC_DATE,
  HOLIDAY,
  ORDINAL_DATE,
  SHORT_NUMERIC_DATE,
} from './calendarDates';
import { DAY_PART, DAY_PART_AFTER_DATE, DAY_PART_BEFORE_DATE } from './dayParts';
import { OFFSET_DATE, PERIOD_DATE, RELATIVE_DAY } from './relativeDates';
import { QUALIFIED_WEEKDAY, UPCOMING_WEEKDAY } from './weekdays';

/** Matches `date` after `prepositions`, with an optional day part on either side. */
function matchDue(prepositions: string, date: Matcher<DateValue>): Matcher<PhraseValue> {
  return matchSequence(
    [
      prepositions,
      matchOptional(DAY_PART_BEFORE_DATE),
      date,
      matchOptional(DAY_PART_AFTER_DATE),
      `${DEADLINE_SUFFIXES}?`,
    ],
    ([dayPartBefore, due, dayPartAfter]) => ({ due, dayPart: dayPartAfter ?? dayPartBefore }),
  );
}

const NAMED_DAY = matchLongest(UPCOMING_WEEKDAY, QUALIFIED_WEEKDAY, CALENDAR_DATE);

const HOMONYM_WEEKDAY = matchSequence(
  [matchVocabulary(WEEKDAY_HOMONYMS)],
  ([weekday], { today }): PhraseValue => ({
    due: { date: findNextWeekday(today, weekday), cycle: 'week' },
  }),
);

/** `the 20th`, `the end of May`, `Halloween`: dates that need a preposition. */
const NOUN_DATE = matchLongest(
  DATE_WITH_ARTICLE,
  HOLIDAY,
  matchSequence(['the?', matchLongest(ORDINAL_DATE, PERIOD_DATE)], ([due]) => due),
);

/** `tonight`, `this afternoon` */
const PART_OF_TODAY = matchLongest(
  matchSequence([TONIGHT_WORDS], () => NIGHT),
  matchSequence(['this', DAY_PART], ([dayPart]) => dayPart),
);

export const ANY_DATE = matchLongest(
  RELATIVE_DAY,
  NAMED_DAY,
  NOUN_DATE,
  OFFSET_DATE,
  PERIOD_DATE,
  SHORT_NUMERIC_DATE,
);

const isAdverbial = requireAnyGuard(endsClause, followsSchedule, followsEventNoun, introducesTask);
const isAtClauseEdge = requireAnyGuard(endsClause, followsBoundary);

/** The more meanings the words have, the more guards they need. The first rule wins a tie. */
export const DATE_PHRASES = [
  // sat
  definePhrase(
    'date',
    matchSequence(['for?', HOMONYM_WEEKDAY], ([value]) => value),
    isNotTopic,
    isNotModifier,
    isNotHomonym,
    isAdverbial,
  ),
  // on Friday, by 4 August
  definePhrase(
    'date',
    matchDue(`${DATE_PREPOSITIONS}|sometime on|starting|starting on`, NAMED_DAY),
    isNotVerbObject,
  ),
  // by tomorrow
  definePhrase('date', matchDue(DEADLINE_WORDS, matchLongest(RELATIVE_DAY, OFFSET_DATE))),
  // on the 20th, by the end of May
  definePhrase(
    'date',
    matchDue(DATE_PREPOSITIONS, NOUN_DATE),
    isNotCount,
    requireAnyGuard(endsClause, precedesVerb, startsWithAdverbial),
  ),
  // by 4/8
  definePhrase(
    'date',
    matchDue(DATE_PREPOSITIONS, SHORT_NUMERIC_DATE),
    isNotCount,
    isAtClauseEdge,
    isNotQuantity,
  ),
  // for Friday
  definePhrase('date', matchDue('for', matchLongest(RELATIVE_DAY, NAMED_DAY)), endsClause),
  // tomorrow
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}?`, RELATIVE_DAY),
    isNotTopic,
    isNotModifier,
    isNotInsideName,
  ),
  // 04.08.27
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}?`, FULL_NUMERIC_DATE),
    isNotTopic,
    isNotModifier,
    isNotQuantity,
  ),
  // next Friday, 4 August
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}?`, matchLongest(QUALIFIED_WEEKDAY, CALENDAR_DATE)),
    isNotTopic,
    isNotModifier,
  ),
  // Friday, the 4th of August
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}?`, matchLongest(UPCOMING_WEEKDAY, DATE_WITH_ARTICLE)),
    isNotTopic,
    isNotModifier,
    isAdverbial,
  ),
  // next week
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}|at|at the?`, PERIOD_DATE),
    isNotTopic,
    isNotModifier,
    isNotInsideName,
    requireAnyGuard(
      endsClause,
      followsSchedule,
      followsEventNoun,
      precedesImperative,
      startsWithAdverbial,
    ),
  ),
  // in 3 days
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}?`, OFFSET_DATE),
    isOffsetFromNow,
    isNotEndOfName,
    isAtClauseEdge,
  ),
  // 4/8
  definePhrase(
    'date',
    matchDue(`${VAGUE_WORDS}?`, SHORT_NUMERIC_DATE),
    isNotTopic,
    isNotModifier,
    isNotQuantity,
    isNotFraction,
    isNotPrepositionObject,
    isNotCount,
    isAtClauseEdge,
  ),
  // the 20th at 3pm
  definePhrase('date', matchDue('the?', ORDINAL_DATE), isNotTopic, adjoinsSchedule, endsClause),
  // tonight
  definePhrase(
    'date',
    matchSequence(
      [`${DEADLINE_WORDS}|${VAGUE_WORDS}|for?`, PART_OF_TODAY],
      ([dayPart], { today }) => ({ due: { date: today }, dayPart }),
    ),
    isNotTopic,
    isNotModifier,
    isNotInsideName,
  ),
  // by end of day
  definePhrase(
    'date',
    matchSequence([`${DEADLINE_WORDS}|at?`, 'the?', END_OF_DAY_WORDS], (_, { today }) => ({
      due: { date: today },
      dayPart: END_OF_WORKDAY,
    })),
    isNotTopic,
    isNotModifier,
    requireAnyGuard(endsClause, precedesImperative, startsWithAdverbial),
  ),
];
