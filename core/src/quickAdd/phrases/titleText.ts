import { matchDigits, matchLongest, matchSequence } from '../grammar/matchers';
import { definePhrase, type PhraseValue } from '../grammar/phrase';
import { FIXED_EXPRESSIONS } from '../vocabulary/context';
import { RANGE_WORDS } from '../vocabulary/keywords';
import { DAY_AND_MONTH } from './calendarDates';
import { PERIOD_NAME } from './durations';
import { CARDINAL, ORDINAL } from './numbers';
import { PERIOD_DATE, RELATIVE_DAY } from './relativeDates';
import { QUALIFIED_WEEKDAY, UPCOMING_WEEKDAY, WEEKDAY } from './weekdays';

function ignoreValues(): PhraseValue {
  return {};
}

const DAY = matchLongest(RELATIVE_DAY, UPCOMING_WEEKDAY, QUALIFIED_WEEKDAY);

const REPETITIONS = matchLongest(
  matchSequence(['twice|thrice'], ignoreValues),
  matchSequence([CARDINAL, 'times|x|days'], ignoreValues),
);

/** Text of which a part looks like a phrase, but whose whole meaning no task field can hold. */
export const TITLE_TEXT_PHRASE = definePhrase(
  'text',
  matchLongest(
    matchSequence([FIXED_EXPRESSIONS], ignoreValues),
    // 3 times a week, twice weekly
    matchSequence([REPETITIONS, 'a|per|/', PERIOD_NAME], ignoreValues),
    matchSequence([REPETITIONS, 'weekly|monthly'], ignoreValues),
    // Monday or Tuesday, Friday to Sunday
    matchSequence(['on|for?', DAY, `or|and|&|${RANGE_WORDS}`, DAY], ignoreValues),
    // budget for next year
    matchSequence(['for', 'the?', PERIOD_DATE], ignoreValues),
    // the first Saturday
    matchSequence(['the', ORDINAL, WEEKDAY], ignoreValues),
    // 6 June 1944
    matchSequence(
      ['on?', DAY_AND_MONTH, ',?', matchDigits(/^19\d\d$/, ignoreValues)],
      ignoreValues,
    ),
    // Monday the 9th, when no 9th in the next two months is a Monday
    matchSequence(['on?', WEEKDAY, 'the', ORDINAL], ignoreValues),
  ),
);
