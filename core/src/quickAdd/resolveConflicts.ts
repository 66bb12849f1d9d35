import { LIMITS } from '../model';
import { toEpochDay } from '../time';
import type { Phrase, PhraseValue } from './grammar/phrase';
import type { Lexeme } from './grammar/tokenizer';
import { applyWeekdays } from './resolveRecurrence';

function endsRecurrence({ until, repeatPeriod, repeatCount }: PhraseValue): boolean {
  return (until ?? repeatPeriod ?? repeatCount) !== undefined;
}

/** Returns the fields that `phrase` sets and no other phrase may set. */
function listExclusiveFields({ type, value }: Phrase): string[] {
  if (value.tag) return [];
  if (endsRecurrence(value)) return value.due ? ['due', 'end'] : ['end'];
  return Object.entries(value)
    .filter(
      ([field, fieldValue]) =>
        fieldValue !== undefined && (field !== 'dayPart' || (type === 'time' && !value.time)),
    )
    .map(([field]) => field);
}

/** "For Friday" often describes the object of the task, so any other date outranks it. */
function getRank({ type, startIndex }: Phrase, lexemes: readonly Lexeme[]): number {
  if (type === 'recurrence') return 0;
  return type !== 'estimate' && lexemes[startIndex]?.text === 'for' ? 2 : 1;
}

function getDueDay({ value }: Phrase): number {
  return value.due ? toEpochDay(value.due.date) : 0;
}

function getPosition({ type, startIndex }: Phrase): number {
  return type === 'time' ? startIndex : -startIndex;
}

/** A count or period before the frequency belongs to the title: "Stretch 3 times every day". */
function isApplicable({ value, startIndex }: Phrase, frequencyPhrase: Phrase | undefined): boolean {
  const frequency = frequencyPhrase?.value.frequency;
  if (!frequency) return true;
  if (!applyWeekdays(frequency, value)) return false;
  return !endsRecurrence(value) || startIndex === 0 || startIndex > frequencyPhrase.startIndex;
}

/**
 * Keeps one phrase per field; the others stay in the title. The earliest date and the first time
 * win, because a task precedes the event that it mentions. Otherwise the last phrase wins.
 */
export function resolveConflicts(phrases: Phrase[], lexemes: readonly Lexeme[]): Phrase[] {
  if (phrases.length < 2) return phrases;
  const frequencyPhrase = phrases.findLast(({ value }) => value.frequency);
  const excessTags = new Set(
    phrases.filter(({ type }) => type === 'tag').slice(LIMITS.tagsPerTask),
  );
  const assignedFields = new Set<string>();
  return phrases
    .filter((phrase) => !excessTags.has(phrase) && isApplicable(phrase, frequencyPhrase))
    .sort(
      (left, right) =>
        getRank(left, lexemes) - getRank(right, lexemes) ||
        getDueDay(left) - getDueDay(right) ||
        getPosition(left) - getPosition(right),
    )
    .filter((phrase) => {
      const fields = listExclusiveFields(phrase);
      if (fields.some((field) => assignedFields.has(field))) return false;
      fields.forEach((field) => assignedFields.add(field));
      return true;
    })
    .sort((left, right) => left.startIndex - right.startIndex);
}
