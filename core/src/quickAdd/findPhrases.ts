import type { ParseContext } from './grammar/context';
import { matchLongest, type Match, type Matcher } from './grammar/matchers';
import type { Phrase } from './grammar/phrase';
import type { Lexeme } from './grammar/tokenizer';
import { isNotReported, isNotWorkTitle, type Surroundings } from './guards';
import { DATE_PHRASES } from './phrases/dates';
import { ESTIMATE_PHRASES } from './phrases/estimates';
import { MARKER_PHRASES } from './phrases/markers';
import { RECURRENCE_MODIFIER_PHRASE, RECURRENCE_PHRASES } from './phrases/recurrences';
import { addReminderLink, REMINDER_PHRASES } from './phrases/reminders';
import { TIME_PHRASES } from './phrases/times';
import { TITLE_TEXT_PHRASE } from './phrases/titleText';
import { resolveConflicts } from './resolveConflicts';
import { VISITING_VERBS } from './vocabulary/context';

const OTHER_PHRASES = [
  ...DATE_PHRASES,
  ...ESTIMATE_PHRASES,
  ...TIME_PHRASES,
  ...REMINDER_PHRASES,
  ...MARKER_PHRASES,
  TITLE_TEXT_PHRASE,
];

const BASE_GRAMMAR = matchLongest(...RECURRENCE_PHRASES, ...OTHER_PHRASES);

const RECURRING_GRAMMAR = matchLongest(
  ...RECURRENCE_PHRASES,
  RECURRENCE_MODIFIER_PHRASE,
  ...OTHER_PHRASES,
);

/** Apply to every date, time and recurrence. */
const SCHEDULE_GUARDS = [isNotReported, isNotWorkTitle];

export function isScheduleType(type: Phrase['type']): boolean {
  return type === 'date' || type === 'time' || type === 'recurrence';
}

/** The "by" of "drop by tomorrow" belongs to the verb. */
function canStartPhrase(lexemes: readonly Lexeme[], index: number): boolean {
  const lexeme = lexemes[index];
  if (!lexeme?.startsWord) return false;
  return lexeme.text !== 'by' || !VISITING_VERBS.has(lexemes[index - 1]?.text ?? '');
}

/** Takes the longest match at each word, from left to right. */
function scanCandidates(grammar: Matcher<Phrase>, context: ParseContext): Phrase[] {
  const candidates: Phrase[] = [];
  let index = 0;
  while (index < context.lexemes.length) {
    const match: Match<Phrase> | null = canStartPhrase(context.lexemes, index)
      ? grammar.match(context, index)
      : null;
    if (match && match.value.type !== 'text') candidates.push(match.value);
    index = match?.endIndex ?? index + 1;
  }
  return candidates;
}

/** The phrases are adjacent parts of one schedule, as in "Friday 3pm". */
function areLinked(left: Phrase | undefined, right: Phrase | undefined): boolean {
  if (!left || !right || left.endIndex !== right.startIndex) return false;
  return left.type !== right.type && isScheduleType(left.type) && isScheduleType(right.type);
}

/** Runs from right to left, because most guards ask whether a phrase or a noun follows. */
function applyGuards(candidates: Phrase[], lexemes: readonly Lexeme[]): Phrase[] {
  const dateCount = candidates.filter(({ value }) => value.due ?? value.frequency).length;
  const isOnlyDateForTime = dateCount === 1 && candidates.some(({ value }) => value.time);
  return candidates
    .reduceRight<Phrase[]>((accepted, phrase, index) => {
      const { startIndex, endIndex } = phrase;
      const left = candidates[index - 1];
      const right = accepted.at(-1);
      // Removing one chip must not change how its neighbours parse.
      const followsSuppressed = lexemes[startIndex - 1]?.kind === 'suppressed';
      const surroundings: Surroundings = {
        lexemes,
        startIndex,
        endIndex,
        previous: lexemes[(left && areLinked(left, phrase) ? left : phrase).startIndex - 1],
        next: lexemes[endIndex],
        followsSchedule: areLinked(left, phrase) || followsSuppressed,
        followsPhrase: left?.endIndex === startIndex,
        precedesSchedule: areLinked(phrase, right) || lexemes[endIndex]?.kind === 'suppressed',
        precedesPhrase: right?.startIndex === endIndex,
        isOnlyDateForTime,
        hasDate: dateCount > 0,
      };
      const guards = isScheduleType(phrase.type)
        ? [...phrase.guards, ...SCHEDULE_GUARDS]
        : phrase.guards;
      if (guards.every((guard) => guard(surroundings))) accepted.push(phrase);
      return accepted;
    }, [])
    .reverse();
}

/** Returns the phrases of the text in source order, at most one per task field. */
export function findPhrases(context: ParseContext): Phrase[] {
  const { lexemes } = context;
  const candidates = scanCandidates(RECURRING_GRAMMAR, context);
  let phrases = applyGuards(candidates, lexemes);
  const hasModifier = candidates.some(
    ({ type, value }) => type === 'recurrence' && !value.frequency,
  );
  if (hasModifier && !phrases.some(({ value }) => value.frequency)) {
    phrases = applyGuards(scanCandidates(BASE_GRAMMAR, context), lexemes);
  }
  return addReminderLink(resolveConflicts(phrases, lexemes), lexemes);
}
