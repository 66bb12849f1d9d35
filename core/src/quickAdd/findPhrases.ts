import type { ParseContext } from './grammar/context';
import { matchLongest, type Match, type Matcher } from './grammar/matchers';
import type { Phrase } from './grammar/phrase';
import type { Lexeme } from './grammar/tokenizer';
import {
  followsSchedule,
  isNotReported,
  isNotSurname,
  isNotWorkTitle,
  type MatchContext,
} from './guards';
import { DATE_PHRASES } from './phrases/dates';
import { ESTIMATE_PHRASES } from './phrases/estimates';
import { MARKER_PHRASES } from './phrases/markers';
import { RECURRENCE_MODIFIER_PHRASE } from './phrases/recurrenceModifiers';
import { RECURRENCE_PHRASES } from './phrases/recurrences';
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
const SCHEDULE_GUARDS = [isNotReported, isNotSurname, isNotWorkTitle];

export function isScheduleType(type: Phrase['type']): boolean {
  return type === 'date' || type === 'time' || type === 'recurrence';
}

/** The "by" of "drop by tomorrow" belongs to the verb. */
function canStartPhrase(lexemes: readonly Lexeme[], index: number): boolean {
  const lexeme = lexemes[index];
  if (!lexeme?.startsWord) return false;
  return lexeme.text !== 'by' || !VISITING_VERBS.has(lexemes[index - 1]?.text ?? '');
}

/** The phrases are adjacent parts of one schedule, as in "Friday 3pm". */
function areLinked(left: Phrase | undefined, right: Phrase | undefined): boolean {
  if (!left || !right || left.endIndex !== right.startIndex) return false;
  return left.type !== right.type && isScheduleType(left.type) && isScheduleType(right.type);
}

/** A suppressed phrase counts as a schedule, so that removing one chip keeps its neighbours. */
function isAfterSchedule(
  phrase: Phrase,
  left: Phrase | undefined,
  lexemes: readonly Lexeme[],
): boolean {
  return areLinked(left, phrase) || lexemes[phrase.startIndex - 1]?.kind === 'suppressed';
}

/** The 2 of "buy 2 Friday tickets" is dropped at once, so that it is no evidence for a date. */
function isCandidate(
  phrase: Phrase,
  left: Phrase | undefined,
  lexemes: readonly Lexeme[],
): boolean {
  if (phrase.type === 'text') return false;
  return !phrase.guards.includes(followsSchedule) || isAfterSchedule(phrase, left, lexemes);
}

/** Takes the longest match at each word, from left to right. */
function scanCandidates(grammar: Matcher<Phrase>, context: ParseContext): Phrase[] {
  const candidates: Phrase[] = [];
  let index = 0;
  while (index < context.lexemes.length) {
    const match: Match<Phrase> | null = canStartPhrase(context.lexemes, index)
      ? grammar.match(context, index)
      : null;
    if (match && isCandidate(match.value, candidates.at(-1), context.lexemes))
      candidates.push(match.value);
    index = match?.endIndex ?? index + 1;
  }
  return candidates;
}

/** Runs from right to left, because most guards ask whether a phrase or a noun follows. */
function applyGuards(candidates: Phrase[], lexemes: readonly Lexeme[]): Phrase[] {
  const dateCount = candidates.filter(({ value }) => value.due ?? value.frequency).length;
  const isOnlyDateForTime = dateCount === 1 && candidates.some(({ value }) => value.time);
  const accepted: Phrase[] = [];
  for (const [index, phrase] of [...candidates.entries()].reverse()) {
    const { type, guards, startIndex, endIndex } = phrase;
    const left = candidates[index - 1];
    const right = accepted.at(-1);
    const isDateTime = left && areLinked(left, phrase) && ![left.type, type].includes('recurrence');
    const matchContext: MatchContext = {
      lexemes,
      startIndex,
      endIndex,
      previous: lexemes[(isDateTime ? left : phrase).startIndex - 1],
      next: lexemes[endIndex],
      followsSchedule: isAfterSchedule(phrase, left, lexemes),
      followsPhrase: left?.endIndex === startIndex,
      precedesSchedule: areLinked(phrase, right) || lexemes[endIndex]?.kind === 'suppressed',
      precedesPhrase: right?.startIndex === endIndex,
      isOnlyDateForTime,
      hasDate: dateCount > 0,
    };
    const allGuards = isScheduleType(type) ? [...guards, ...SCHEDULE_GUARDS] : guards;
    if (allGuards.every((guard) => guard(matchContext))) accepted.push(phrase);
  }
  return accepted.reverse();
}

function matchGrammar(
  grammar: Matcher<Phrase>,
  context: ParseContext,
): { candidates: Phrase[]; phrases: Phrase[] } {
  const candidates = scanCandidates(grammar, context);
  const phrases = applyGuards(candidates, context.lexemes);
  // A second pass drops the phrases that relied on a rejected candidate to their left.
  return {
    candidates,
    phrases: phrases.length < candidates.length ? applyGuards(phrases, context.lexemes) : phrases,
  };
}

/** Returns the phrases of the text in source order, at most one per task field. */
export function findPhrases(context: ParseContext): Phrase[] {
  const { lexemes } = context;
  const { candidates, phrases } = matchGrammar(RECURRING_GRAMMAR, context);
  const hasUnusedModifier =
    candidates.some(({ type, value }) => type === 'recurrence' && !value.frequency) &&
    !phrases.some(({ value }) => value.frequency);
  const validPhrases = hasUnusedModifier ? matchGrammar(BASE_GRAMMAR, context).phrases : phrases;
  return addReminderLink(resolveConflicts(validPhrases, lexemes), lexemes);
}
