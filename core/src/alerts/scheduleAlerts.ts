// Alerts that follow from the user's schedule and have no Reminder row.
import { getNextTimerCue, getRunningSession } from '../focus';
import {
  createRowIndex,
  getAccountDate,
  getDateKey,
  isTaskActive,
  listDateCandidates,
  type AccountContext,
} from '../rows';
import { getOccurrenceBlockStart, isRelevantToUser, isOpen } from '../tasks';
import { fromLogicalDateTime, listDates, toEpochMs, toInstant } from '../time';
import { getTaskAlertId, type Alert, type AlertRange } from './alert';
import {
  getOwnOccurrence,
  hasWorkedSince,
  isTimerRunning,
  listLaterFirings,
} from './reminderAlerts';

/** Prompts stop when the app has not run for this long, and leave the capacity to reminders. */
const PROMPT_DAY_COUNT = 7;

/** Limits the overtime chimes that are pending at once, which leaves the capacity to reminders. */
const MAX_PENDING_TIMER_ALERTS = 12;

const RECURRING_KEY = 'recurring';

const openBlocksByDate = createRowIndex('task', (task) =>
  task.scheduledStart && !task.recurrenceId && isOpen(task)
    ? [getDateKey(task.scheduledStart)]
    : [],
);
const openRecurringBlocks = createRowIndex('task', (task) =>
  task.scheduledStart && task.recurrenceId && isOpen(task) ? [RECURRING_KEY] : [],
);

/** Returns the starts of time blocks from today on, except where the user has already begun. */
export function listBlockStartAlerts(context: AccountContext, { endAt }: AlertRange): Alert[] {
  const { rows, settings, today, now } = context;
  if (!settings.blockStartReminderEnabled) return [];
  const range = { startAt: toInstant(now), endAt };
  return [
    ...listDateCandidates(openBlocksByDate, rows, today, getDateKey(endAt)),
    ...openRecurringBlocks.getRows(rows, RECURRING_KEY),
  ].flatMap((task) => {
    const { id: taskId, scheduledStart } = task;
    if (!scheduledStart || !isRelevantToUser(task, context) || !isTaskActive(rows, task)) return [];
    return [
      { ...getOwnOccurrence(context, task), fireAt: scheduledStart },
      ...listLaterFirings(context, task, scheduledStart, range, (occurrence) =>
        getOccurrenceBlockStart(context, task, occurrence),
      ),
    ].flatMap((firing): Alert[] => {
      const date = getAccountDate(firing.fireAt, context);
      const hasStarted =
        isTimerRunning(rows, taskId) || hasWorkedSince(rows, taskId, firing.fireAt);
      if (date < today || (date === today && hasStarted)) return [];
      return [{ id: getTaskAlertId(task, firing.fireAt), kind: 'blockStart', taskId, ...firing }];
    });
  });
}

/** Returns the alert at zero and the overtime chimes of the running session, unless it is paused. */
export function listTimerAlerts({ rows, now, settings }: AccountContext): Alert[] {
  const session = getRunningSession(rows);
  if (!session) return [];
  const alerts: Alert[] = [];
  let pendingCount = 0;
  let cue = getNextTimerCue(session, settings.overtimeChimeMin, session.startedAt);
  while (cue && pendingCount < MAX_PENDING_TIMER_ALERTS) {
    const fireAt = toInstant(cue.timeMs);
    alerts.push({ id: `timer/${session.id}/${fireAt}`, kind: 'timer', fireAt });
    if (cue.timeMs > toEpochMs(now)) pendingCount++;
    cue = getNextTimerCue(session, settings.overtimeChimeMin, cue.timeMs);
  }
  return alerts;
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
