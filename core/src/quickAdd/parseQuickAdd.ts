import { MINUTES_PER_DAY, toMinuteOfDay, type LocalTime } from '../time';
import { buildTitle } from './buildTitle';
import { HALF_DAY_MIN } from './clockTime';
import { findPhrases, isScheduleType } from './findPhrases';
import { createParseContext, type ParseContext } from './grammar/context';
import type { Phrase, PhraseValue } from './grammar/phrase';
import { resolveSchedule } from './resolveSchedule';
import type { QuickAddOptions, QuickAddResult, QuickAddToken, QuickAddTokenType } from './types';

const MAX_SOURCE_TEXT_LENGTH = 500;

function mergeValues(phrases: readonly Phrase[]): PhraseValue {
  const entries = phrases.flatMap(({ value }) => Object.entries(value));
  return Object.fromEntries(entries.filter((entry) => entry[1] !== undefined));
}

function listImpliedTypes({ type, value }: Phrase, merged: PhraseValue): QuickAddTokenType[] {
  if (value.reminderTime && !merged.time && !merged.dayPart) {
    return (merged.due ?? merged.frequency) ? ['time'] : ['date', 'time'];
  }
  if (type !== 'time') return value.dayPart && !merged.time ? ['time'] : [];
  const impliedTypes: QuickAddTokenType[] = [];
  if (value.due ?? !(merged.due ?? merged.frequency)) impliedTypes.push('date');
  if (value.rangeMin && !merged.estimateMin) impliedTypes.push('estimate');
  return impliedTypes;
}

function createTokens(
  phrases: readonly Phrase[],
  merged: PhraseValue,
  { text, lexemes }: ParseContext,
): QuickAddToken[] {
  return phrases.flatMap((phrase) => {
    if (phrase.type === 'text') return [];
    const start = lexemes[phrase.startIndex]?.start ?? 0;
    const end = lexemes[phrase.endIndex - 1]?.end ?? 0;
    return {
      type: phrase.type,
      start,
      end,
      text: text.slice(start, end),
      impliedTypes: listImpliedTypes(phrase, merged),
    };
  });
}

/** Tags that differ only in case are one tag, spelled as it first appears. */
function listTags(phrases: readonly Phrase[]): string[] {
  const tags = phrases.flatMap(({ value }) => value.tag ?? []);
  return tags.filter(
    (tag, index) => tags.findIndex((other) => other.toLowerCase() === tag.toLowerCase()) === index,
  );
}

function resolveReminderOffset(
  { reminderOffsetMin, reminderTime, hasReminder }: PhraseValue,
  dueTime: LocalTime | null,
): number | null {
  if (reminderOffsetMin !== undefined) return reminderOffsetMin;
  if (!reminderTime || !dueTime) return hasReminder ? 0 : null;
  const differenceMin = toMinuteOfDay(dueTime) - reminderTime.minuteOfDay + MINUTES_PER_DAY;
  return differenceMin % (reminderTime.isAmbiguous ? HALF_DAY_MIN : MINUTES_PER_DAY);
}

/** Splits `text` into a title and task fields. docs/quick-add.md describes the grammar. */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  const context = createParseContext(text, options);
  const phrases = findPhrases(context);
  const value = mergeValues(phrases);
  const tokens = createTokens(phrases, value, context);
  const title = buildTitle(phrases, context.lexemes);
  const sourceText = tokens
    .filter((token) => isScheduleType(token.type))
    .map((token) => token.text.replace(/\s+/g, ' '))
    .join(' ')
    .slice(0, MAX_SOURCE_TEXT_LENGTH);
  const { dueDate, dueTime, recurrence } = resolveSchedule(value, { title, sourceText }, context);
  return {
    title,
    dueDate,
    dueTime,
    recurrence,
    projectId: value.projectId ?? null,
    assigneeId: value.assigneeId ?? null,
    priority: value.priority ?? 0,
    tags: listTags(phrases),
    estimateMin: value.estimateMin ?? value.rangeMin ?? null,
    reminderOffsetMin: resolveReminderOffset(value, dueTime),
    tokens,
  };
}
