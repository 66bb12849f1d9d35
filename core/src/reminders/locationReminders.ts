import {
  buildCreate,
  buildUpdate,
  LIMITS,
  type Change,
  type Reminder,
  type SavedPlace,
} from '../model';
import {
  buildDiff,
  compareByCreation,
  createRowIndex,
  getRow,
  getVisibleTask,
  listReminders,
  SINGLE_KEY,
  type ActionContext,
  type Rows,
} from '../rows';
import type { Coordinates } from './coordinates';
import { getAlertableTask } from './reminderQueries';

export type LocationTrigger = NonNullable<Reminder['trigger']>;
export type Region = Coordinates & { radiusM: number };
export type LocationReminderDraft = Region & { trigger: LocationTrigger; placeName: string };

/** `id` is the id of the reminder. */
export type Geofence = Region & { id: string };

const unsentLocationReminders = createRowIndex(
  'reminder',
  ({ deleted, type, sent }) => (type === 'location' && !deleted && !sent ? [SINGLE_KEY] : []),
  compareByCreation,
);
const savedPlaces = createRowIndex(
  'savedPlace',
  ({ deleted }) => (deleted ? [] : [SINGLE_KEY]),
  compareByCreation,
);

function listRequestedGeofences(rows: Rows): Geofence[] {
  return unsentLocationReminders
    .getRows(rows, SINGLE_KEY)
    .flatMap(({ id, taskId, lat, lng, radiusM }) =>
      lat !== null && lng !== null && getAlertableTask(rows, taskId)
        ? [{ id, lat, lng, radiusM }]
        : [],
    );
}

/** Returns the regions that a phone monitors. */
export function listGeofences(rows: Rows): Geofence[] {
  return listRequestedGeofences(rows).slice(0, LIMITS.activeLocationReminders);
}

/** Offline edits and reopened tasks can exceed the limit. These regions wait until others end. */
export function listQueuedGeofences(rows: Rows): Geofence[] {
  return listRequestedGeofences(rows).slice(LIMITS.activeLocationReminders);
}

export function isAtGeofenceLimit(rows: Rows): boolean {
  return listGeofences(rows).length >= LIMITS.activeLocationReminders;
}

/** Refuses at the limit of active location reminders, and at the task's limit of reminders. */
export function addLocationReminder(
  { rows, createId }: ActionContext,
  taskId: string,
  draft: LocationReminderDraft,
): Change[] {
  if (!getVisibleTask(rows, taskId) || isAtGeofenceLimit(rows)) return [];
  if (listReminders(rows, taskId).length >= LIMITS.remindersPerTask) return [];
  return [buildCreate('reminder', createId(), { ...draft, taskId, type: 'location' })];
}

/** Marks the reminder as sent, which raises its alert, if `transition` is the one that it awaits. */
export function triggerLocationReminder(
  { rows }: ActionContext,
  reminderId: string,
  transition: LocationTrigger,
): Change[] {
  const reminder = getRow(rows, 'reminder', reminderId);
  if (!reminder || reminder.deleted || reminder.sent || reminder.trigger !== transition) return [];
  if (!getAlertableTask(rows, reminder.taskId)) return [];
  return [buildUpdate('reminder', reminderId, { sent: true, handledAt: null })];
}

export function listSavedPlaces(rows: Rows): readonly SavedPlace[] {
  return savedPlaces.getRows(rows, SINGLE_KEY);
}

/** A `name` that is already saved, in any letter case, moves that place. */
export function savePlace(
  { rows, createId }: ActionContext,
  fields: Coordinates & { name: string },
): Change[] {
  const existingPlace = listSavedPlaces(rows).find(
    ({ name }) => name.toLowerCase() === fields.name.toLowerCase(),
  );
  return existingPlace
    ? buildDiff('savedPlace', existingPlace, fields)
    : [buildCreate('savedPlace', createId(), fields)];
}
