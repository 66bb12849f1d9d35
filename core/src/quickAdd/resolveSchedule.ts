import { addDays, fromMinuteOfDay, MINUTES_PER_DAY, type LocalDate, type LocalTime } from '../time';
import { resolveClockTime } from './clockTime';
import type { ParseContext } from './grammar/context';
import type { DateValue, PhraseValue } from './grammar/phrase';
import { resolveRecurrence } from './resolveRecurrence';
import type { ParsedSchedule } from './types';
import { TITLE_DAY_PARTS } from './vocabulary/calendar';

/** Returns minutes from the start of the due date, or `null` for an all-day task. */
function resolveDueMinute(
  { time, reminderTime, dayPart }: PhraseValue,
  title: string,
): number | null {
  const clockTime = time ?? (dayPart ? undefined : reminderTime);
  if (!clockTime) return dayPart ? dayPart.defaultHour * 60 : null;
  return resolveClockTime(
    clockTime,
    dayPart ?? TITLE_DAY_PARTS.find(({ pattern }) => pattern.test(title))?.dayPart,
  );
}

function isPastDateTime(date: LocalDate, time: LocalTime, { wallClock }: ParseContext): boolean {
  return date < wallClock.date || (date === wallClock.date && time <= wallClock.time);
}

function resolveTimedDate(
  due: DateValue | undefined,
  dueMinute: number,
  context: ParseContext,
): LocalDate {
  const { today, wallClock, options } = context;
  const time = fromMinuteOfDay(dueMinute % MINUTES_PER_DAY);
  if (!due) return addDays(wallClock.date, isPastDateTime(wallClock.date, time, context) ? 1 : 0);
  const isLateToday =
    !due.isAbsolute && due.date === today && dueMinute < (options.dayStartHour ?? 0) * 60;
  const date = isLateToday || dueMinute >= MINUTES_PER_DAY ? addDays(due.date, 1) : due.date;
  return due.cycle === 'week' && isPastDateTime(date, time, context) ? addDays(date, 7) : date;
}

export function resolveSchedule(
  value: PhraseValue,
  { title, sourceText }: { title: string; sourceText: string },
  context: ParseContext,
): ParsedSchedule {
  const dueMinute = resolveDueMinute(value, title);
  const dueTime = dueMinute === null ? null : fromMinuteOfDay(dueMinute % MINUTES_PER_DAY);
  if (value.frequency) {
    const recurrence = resolveRecurrence(
      value.frequency,
      value,
      { time: dueTime, sourceText },
      context,
    );
    return { dueDate: recurrence.startDate, dueTime, recurrence };
  }
  const dueDate =
    dueMinute === null
      ? (value.due?.date ?? null)
      : resolveTimedDate(value.due, dueMinute, context);
  return { dueDate, dueTime, recurrence: null };
}
