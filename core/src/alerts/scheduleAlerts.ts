// Alerts that follow from the user's schedule and have no Reminder row.
import { getRunningSession, getTimerState } from '../focus';
import {
  createRowIndex,
  getAccountDate,
  getDateKey,
  isTaskActive,
  listDateCandidates,
  type AccountContext,
} from '../rows';
import { isMine, isOpen } from '../tasks';
import { fromLogicalDateTime, listDates } from '../time';
import { getTaskAlertId, type Alert, type AlertRange } from './alert';
import { getOwnOccurrence, hasStartedSince, isTimerRunning } from './reminderAlerts';

/** Prompts stop when the app has not run for this long, and leave the capacity to reminders. */
const PROMPT_DAY_COUNT = 7;

const openBlocksByDate = createRowIndex('task', (task) =>
  task.scheduledStart && isOpen(task) ? [getDateKey(task.scheduledStart)] : [],
);

/** Returns the starts of time blocks from today on, except where the user has already begun. */
export function listBlockStartAlerts(context: AccountContext, { endAt }: AlertRange): Alert[] {
  const { rows, settings, today } = context;
  if (!settings.blockStartReminderEnabled) return [];
  return listDateCandidates(openBlocksByDate, rows, today, getDateKey(endAt)).flatMap((task) => {
    const { id: taskId, scheduledStart: fireAt } = task;
    if (!fireAt || !isMine(task, context) || !isTaskActive(rows, task)) return [];
    const date = getAccountDate(fireAt, context);
    const hasBegun = isTimerRunning(rows, taskId) || hasStartedSince(rows, taskId, fireAt);
    if (date < today || (date === today && hasBegun)) return [];
    const id = getTaskAlertId(task, fireAt);
    return [{ id, kind: 'blockStart', fireAt, taskId, ...getOwnOccurrence(context, task) }];
  });
}

/** Returns the alert at zero of the running work session or break, unless it is paused. */
export function listTimerAlerts({ rows, now }: AccountContext): Alert[] {
  const session = getRunningSession(rows);
  const fireAt = session && getTimerState(session, now).endsAt;
  return fireAt ? [{ id: `timer/${session.id}/${fireAt}`, kind: 'timer', fireAt }] : [];
}

export function listPromptAlerts({ today, timeZone, settings }: AccountContext): Alert[] {
  return (['morningPrompt', 'eveningPrompt'] as const).flatMap((kind) => {
    const time = settings[`${kind}Time`];
    if (!time) return [];
    return listDates(today, PROMPT_DAY_COUNT).map((date) => {
      const fireAt = fromLogicalDateTime(date, time, timeZone, settings.dayStartHour);
      return { id: `${kind}/${fireAt}`, kind, fireAt };
    });
  });
}
