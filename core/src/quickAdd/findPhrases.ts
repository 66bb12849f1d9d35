import type { ParseContext } from './grammar/context';
import type { Surroundings } from './grammar/guards';
import { matchLongest, type Matcher } from './grammar/matchers';
import type { Phrase } from './grammar/phrase';
import type { Lexeme } from './grammar/tokenizer';
import { DATE_PHRASES } from './phrases/dates';
import { ESTIMATE_PHRASES } from './phrases/estimates';
import { MARKER_PHRASES } from './phrases/markers';
import { RECURRENCE_MODIFIER_PHRASE, RECURRENCE_PHRASES } from './phrases/recurrences';
import { addReminderLink, REMINDER_PHRASES } from './phrases/reminders';
import { TIME_PHRASES } from './phrases/times';
import { TITLE_TEXT_PHRASE } from './phrases/titleText';
import { resolveConflicts } from './resolveConflicts';

const BASE_GRAMMAR = matchLongest(
  ...RECURRENCE_PHRASES,
  ...DATE_PHRASES,
  ...ESTIMATE_PHRASES,
  ...TIME_PHRASES,
  ...REMINDER_PHRASES,
  ...MARKER_PHRASES,
  TITLE_TEXT_PHRASE,
);

const RECURRING_GRAMMAR = matchLongest(RECURRENCE_MODIFIER_PHRASE, BASE_GRAMMAR);

export function isScheduleType(type: Phrase['type']): boolean {
  return type === 'date' || type === 'time' || type === 'recurrence';
}

/** Takes the longest match at each word, from left to right. */
function scanCandidates(grammar: Matcher<Phrase>, context: ParseContext): Phrase[] {
  const candidates: Phrase[] = [];
  let index = 0;
  while (index < context.lexemes.length) {
    const match: ReturnType<typeof grammar.match> = context.lexemes[index]?.startsWord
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
  const isOnlyDateForTime =
    candidates.some(({ value }) => value.time) &&
    candidates.filter(({ value }) => value.due ?? value.frequency).length === 1;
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
      };
      if (phrase.guards.every((guard) => guard(surroundings))) accepted.push(phrase);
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
