import { MINUTE_MS, toLocalDateTime, toMinuteOfDay } from '../../time';
import { resolveTimeRange } from '../clockTime';
import type { ParseContext } from '../grammar/context';
import { matchLongest, matchOptional, matchSequence, type Matcher } from '../grammar/matchers';
import { definePhrase, type ClockTime, type PhraseValue } from '../grammar/phrase';
import {
  adjoinsSchedule,
  endsClause,
  followsBoundary,
  followsEventNoun,
  followsSchedule,
  isInMainClause,
  isInVocabulary,
  isNotCount,
  isNotEndOfName,
  isNotInsideName,
  isNotModifier,
  isNotPrepositionObject,
  isNotQuantity,
  isNotTopic,
  isNotVerbObject,
  isOffsetFromNow,
  precedesBoundary,
  precedesVerb,
  requireAnyGuard,
  type MatchContext,
} from '../guards';
import { MIDDAY, MORNING } from '../vocabulary/calendar';
import { MEDIA_VERBS } from '../vocabulary/context';
import {
  APPROXIMATION_WORDS,
  AT_WORDS,
  DEADLINE_SUFFIXES,
  RANGE_WORDS,
  TIME_PREPOSITIONS,
} from '../vocabulary/keywords';
import { ANY_TIME, COLON_TIME, MARKED_TIME, PLAIN_TIME, SPOKEN_TIME } from './clockTimes';
import { ADVERBIAL_DAY_PART } from './dayParts';
import { DURATION } from './durations';

const OPTIONAL_DAY_PART = matchOptional(ADVERBIAL_DAY_PART);

function matchTime(prepositions: string, clockTime: Matcher<ClockTime>): Matcher<PhraseValue> {
  return matchSequence(
    [prepositions, clockTime, `sharp|on the dot|${DEADLINE_SUFFIXES}?`, OPTIONAL_DAY_PART],
    ([time, dayPart]) => ({ time, dayPart }),
  );
}

function matchRange(start: Matcher<ClockTime>, end: Matcher<ClockTime>): Matcher<PhraseValue> {
  return matchLongest(
    matchSequence(['from|at|@?', start, RANGE_WORDS, end], (bounds) => resolveTimeRange(...bounds)),
    matchSequence(['between', start, 'and|&|-|–', end], (bounds) => resolveTimeRange(...bounds)),
  );
}

function resolveOffsetFromNow([durationMin]: [number], { options }: ParseContext): PhraseValue {
  const { date, time } = toLocalDateTime(
    options.now.getTime() + durationMin * MINUTE_MS,
    options.timeZone,
  );
  return {
    due: { date, isAbsolute: true },
    time: { minuteOfDay: toMinuteOfDay(time), isAmbiguous: false },
  };
}

/** Rejects "study Mark 4:39", whose minutes are no multiple of five, and accepts "call Mark 4:30". */
function isNotCitation(matchContext: MatchContext): boolean {
  const { lexemes, startIndex, previous } = matchContext;
  const followsName =
    startIndex > 1 &&
    /^[A-Z]/.test(previous?.sourceText ?? '') &&
    lexemes[startIndex - 2]?.text !== 'to';
  return (
    !followsName || /[05]$/.test(lexemes[startIndex]?.text ?? '') || followsSchedule(matchContext)
  );
}

/** Accepts "meeting from 2 to 3" and "work 9-5 Friday", and rejects "lesson 2-3". */
function isEventTime(matchContext: MatchContext): boolean {
  const { lexemes, startIndex, precedesSchedule } = matchContext;
  const hasPreposition = lexemes[startIndex]?.kind === 'word';
  if (followsEventNoun(matchContext)) return hasPreposition || precedesSchedule;
  return (
    precedesSchedule &&
    (hasPreposition || (startIndex <= 1 && !isInVocabulary(lexemes[0], MEDIA_VERBS)))
  );
}

/** Without a date, "at night" describes a habit rather than tonight. */
function isNotHabit({ lexemes, endIndex, hasDate }: MatchContext): boolean {
  return hasDate || lexemes[endIndex - 1]?.text !== 'night';
}

const TIME_FROM_NOW = matchLongest(
  matchSequence(
    ['in|within|after|due in', `${APPROXIMATION_WORDS}|the next?`, DURATION, 'time|from now?'],
    resolveOffsetFromNow,
  ),
  matchSequence([DURATION, 'from now'], resolveOffsetFromNow),
);

const EVIDENT_TIME = matchLongest(MARKED_TIME, COLON_TIME);

const isAdverbial = requireAnyGuard(endsClause, followsBoundary);

/** The more meanings the words have, the more guards they need. The first rule wins a tie. */
export const TIME_PHRASES = [
  // at 5pm, by 17:30
  definePhrase(
    'time',
    matchTime(`${AT_WORDS}|${TIME_PREPOSITIONS}`, EVIDENT_TIME),
    isNotVerbObject,
  ),
  // for 5pm, from 5pm
  definePhrase('time', matchTime('for|from', EVIDENT_TIME), endsClause),
  // at 5
  definePhrase('time', matchTime(AT_WORDS, ANY_TIME), isNotQuantity, isNotCount, isAdverbial),
  // by 5
  definePhrase('time', matchTime(TIME_PREPOSITIONS, ANY_TIME), isNotQuantity, endsClause),
  // 2-3pm, 9:30 to 11
  definePhrase('time', matchRange(ANY_TIME, MARKED_TIME), isNotTopic, isNotModifier),
  definePhrase(
    'time',
    matchLongest(matchRange(EVIDENT_TIME, ANY_TIME), matchRange(ANY_TIME, COLON_TIME)),
    isNotTopic,
    isNotQuantity,
    isAdverbial,
  ),
  // 5pm
  definePhrase(
    'time',
    matchTime('~?', MARKED_TIME),
    isNotTopic,
    isNotModifier,
    isNotInsideName,
    isNotEndOfName,
  ),
  // 17:30
  definePhrase(
    'time',
    matchTime('~?', COLON_TIME),
    isNotCitation,
    isNotPrepositionObject,
    isNotTopic,
    isNotModifier,
    isNotQuantity,
    isAdverbial,
  ),
  // 7 in the evening
  definePhrase(
    'time',
    matchSequence([PLAIN_TIME, ADVERBIAL_DAY_PART], ([time, dayPart]) => ({ time, dayPart })),
    isNotTopic,
    isAdverbial,
  ),
  // quarter to six
  definePhrase(
    'time',
    matchTime('~?', SPOKEN_TIME),
    isNotTopic,
    isNotQuantity,
    requireAnyGuard(precedesBoundary, precedesVerb),
  ),
  // Friday 9.30
  definePhrase('time', matchTime('~?', ANY_TIME), followsSchedule, isNotTopic, precedesBoundary),
  // Friday 9-11
  definePhrase(
    'time',
    matchRange(ANY_TIME, ANY_TIME),
    requireAnyGuard(followsSchedule, isEventTime),
    isNotQuantity,
    isNotTopic,
    endsClause,
  ),
  // in 20 minutes
  definePhrase('time', TIME_FROM_NOW, isOffsetFromNow, isNotEndOfName, isAdverbial),
  // at lunch on Friday
  definePhrase(
    'time',
    matchSequence(['at lunch'], () => ({ dayPart: MIDDAY })),
    adjoinsSchedule,
  ),
  // in the morning
  definePhrase(
    'time',
    matchLongest(
      matchSequence(['first thing?', ADVERBIAL_DAY_PART], ([dayPart]) => ({ dayPart })),
      matchSequence(['first thing'], () => ({ dayPart: MORNING })),
    ),
    isNotModifier,
    isNotEndOfName,
    isNotHabit,
    isInMainClause,
    requireAnyGuard(endsClause, precedesVerb),
  ),
];
