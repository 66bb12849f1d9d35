import type { Task } from '../model';
import { listReminders, type AccountContext } from '../rows';
import {
  addDays,
  fromLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toEpochMs,
  toInstant,
  type Instant,
} from '../time';
import { getRelativeFireAt } from './relativeFireAt';

export type ReminderPreset = { fireAt: Instant } & (
  { type: 'relative'; offsetMin: number } | { type: 'inOneHour' | 'thisEvening' | 'tomorrow' }
);

const TIMED_OFFSETS_MIN = [0, 10, 30, 60, MINUTES_PER_DAY];
const ALL_DAY_OFFSETS_MIN = [0, 1, 2, 7].map((dayCount) => dayCount * MINUTES_PER_DAY);

/** Returns the suggested offsets before a deadline, in minutes. */
export function listReminderOffsets(isAllDay: boolean): readonly number[] {
  return isAllDay ? ALL_DAY_OFFSETS_MIN : TIMED_OFFSETS_MIN;
}
const EVENING_TIME = '18:00';

/** Returns the one-tap reminders for `task` that lie in the future and that it does not have yet. */
export function listReminderPresets(context: AccountContext, task: Task): ReminderPreset[] {
  const { rows, now, today, timeZone, settings } = context;
  const minuteStartMs = toEpochMs(now) - (toEpochMs(now) % MINUTE_MS);
  const presets: ReminderPreset[] = [
    ...listReminderOffsets(!task.dueAt).flatMap((offsetMin) => {
      const fireAt = getRelativeFireAt(task, offsetMin, context);
      return fireAt ? [{ type: 'relative' as const, offsetMin, fireAt }] : [];
    }),
    { type: 'inOneHour', fireAt: toInstant(minuteStartMs + HOUR_MS) },
    { type: 'thisEvening', fireAt: fromLocalDateTime(today, EVENING_TIME, timeZone) },
    {
      type: 'tomorrow',
      fireAt: fromLocalDateTime(addDays(today, 1), settings.allDayReminderTime, timeZone),
    },
  ];
  const existingInstants = listReminders(rows, task.id).map(({ fireAt }) => fireAt);
  return presets.filter(
    ({ fireAt }) => fireAt > toInstant(now) && !existingInstants.includes(fireAt),
  );
}
