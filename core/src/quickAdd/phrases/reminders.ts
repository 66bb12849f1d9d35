import { reminderFieldsSchema } from '../../model';
import { MINUTES_PER_DAY } from '../../time';
import { filterMatch, matchLongest, matchSequence } from '../grammar/matchers';
import { definePhrase, type Phrase } from '../grammar/phrase';
import type { Lexeme } from '../grammar/tokenizer';
import { followsBoundary, isNotTopic, precedesBoundary } from '../guards';
import {
  BEFORE_WORDS,
  REMINDER_LINKS,
  REMINDER_NOUNS,
  REMINDER_REQUESTS,
  REMINDER_WORDS,
} from '../vocabulary/keywords';
import { ANY_TIME } from './clockTimes';
import { DURATION, PERIOD, PERIOD_NAME } from './durations';

const DAYS = matchSequence(['the?', matchLongest(PERIOD, PERIOD_NAME)], ([{ unit, count }]) => {
  if (unit !== 'day' && unit !== 'week') return null;
  const offsetMin = count * (unit === 'week' ? 7 : 1) * MINUTES_PER_DAY;
  return reminderFieldsSchema.shape.offsetMin.safeParse(offsetMin).data ?? null;
});

const OFFSET = matchSequence([matchLongest(DURATION, DAYS)], ([reminderOffsetMin]) => ({
  reminderOffsetMin,
}));

export const REMINDER_PHRASES = [
  // remind me 10 min before
  definePhrase(
    'reminder',
    matchSequence(['and?', REMINDER_WORDS, 'for?', OFFSET, BEFORE_WORDS], ([value]) => value),
  ),
  // alert 10 min before
  definePhrase(
    'reminder',
    matchSequence([REMINDER_NOUNS, OFFSET, BEFORE_WORDS], ([value]) => value),
    followsBoundary,
  ),
  // with a 10 min reminder
  definePhrase(
    'reminder',
    matchSequence(['with a|with?', OFFSET, 'reminder|alert|warning'], ([value]) => value),
    followsBoundary,
    precedesBoundary,
  ),
  // Dentist at 3, remind me at 2
  definePhrase(
    'reminder',
    filterMatch(
      matchSequence(['and?', REMINDER_REQUESTS, 'at|@|for', ANY_TIME], ([reminderTime]) => ({
        reminderTime,
      })),
      (_, startIndex) => startIndex > 0,
    ),
  ),
  // remind me to
  definePhrase(
    'reminder',
    matchSequence([REMINDER_REQUESTS, REMINDER_LINKS], () => ({ hasReminder: true })),
    followsBoundary,
  ),
  definePhrase(
    'reminder',
    matchSequence(['reminder to|reminder:'], () => ({ hasReminder: true })),
    followsBoundary,
  ),
  // remind me
  definePhrase(
    'reminder',
    matchSequence([REMINDER_REQUESTS], () => ({ hasReminder: true })),
    isNotTopic,
    precedesBoundary,
  ),
];

/** Adds the "to" of "remind me at 2pm to call" as a further reminder phrase. */
export function addReminderLink(phrases: Phrase[], lexemes: readonly Lexeme[]): Phrase[] {
  if (phrases[0]?.type !== 'reminder' || phrases[0].startIndex > 0) return phrases;
  const runLength =
    phrases.findIndex((phrase, index) => phrase.endIndex !== phrases[index + 1]?.startIndex) + 1;
  const startIndex = phrases[runLength - 1]?.endIndex ?? 0;
  const lexeme = lexemes[startIndex];
  if (!lexeme?.endsWord || !REMINDER_LINKS.split('|').includes(lexeme.text)) return phrases;
  const link: Phrase = {
    type: 'reminder',
    value: {},
    guards: [],
    startIndex,
    endIndex: startIndex + 1,
  };
  return [...phrases.slice(0, runLength), link, ...phrases.slice(runLength)];
}
