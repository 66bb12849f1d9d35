import type { RecurrenceRule } from '../model';
import { isScheduleType } from './findPhrases';
import { parseQuickAdd } from './parseQuickAdd';
import type { DatePhraseOptions, ParsedSchedule } from './types';

function parseWholeText(text: string, options: DatePhraseOptions): ParsedSchedule | null {
  const { title, tokens, dueDate, dueTime, recurrence } = parseQuickAdd(text, {
    ...options,
    projects: [],
  });
  const isSchedule =
    title === '' && dueDate !== null && tokens.every(({ type }) => isScheduleType(type));
  return isSchedule ? { dueDate, dueTime, recurrence } : null;
}

/** Returns `null` unless all of `text` is a date, a time or a recurrence. */
export function parseDatePhrase(text: string, options: DatePhraseOptions): ParsedSchedule | null {
  return parseWholeText(text, options) ?? parseWholeText(`on ${text}`, options);
}

/** Returns `null` unless all of `text` is a recurrence. A leading "every" is optional. */
export function parseRecurrencePhrase(
  text: string,
  options: DatePhraseOptions,
): RecurrenceRule | null {
  return (
    parseWholeText(text, options)?.recurrence ??
    parseWholeText(`every ${text}`, options)?.recurrence ??
    null
  );
}
