import type * as z from 'zod';
import {
  FOCUS_SESSION_DEFAULTS,
  focusSessionFieldsSchema,
  type FocusSession,
} from './focusSession';
import { NOTIFICATION_DEFAULTS, notificationFieldsSchema, type Notification } from './notification';
import { PROJECT_DEFAULTS, projectFieldsSchema, type Project } from './project';
import { RECURRENCE_DEFAULTS, recurrenceFieldsSchema, type Recurrence } from './recurrence';
import { REMINDER_DEFAULTS, reminderFieldsSchema, type Reminder } from './reminder';
import { savedPlaceFieldsSchema, type SavedPlace } from './savedPlace';
import { DEFAULT_SETTINGS, settingsFieldsSchema, type Settings } from './settings';
import { SUBTASK_DEFAULTS, subtaskFieldsSchema, type Subtask } from './subtask';
import { TASK_DEFAULTS, taskFieldsSchema, type Task } from './task';
import { TEMPLATE_DEFAULTS, templateFieldsSchema, type Template } from './template';
import { userFieldsSchema, type User } from './user';

type RowTypes = {
  user: User;
  settings: Settings;
  project: Project;
  recurrence: Recurrence;
  task: Task;
  subtask: Subtask;
  reminder: Reminder;
  focusSession: FocusSession;
  template: Template;
  savedPlace: SavedPlace;
  notification: Notification;
};

export type EntityName = keyof RowTypes;
export type Row<E extends EntityName = EntityName> = RowTypes[E];

type EntityDefinition = {
  /** The fields that a client may write. */
  schema: z.ZodObject;
  defaults: object;
  /** The server-owned field that receives the id of the creating user. */
  authorField: string | null;
};

/** Every synced entity, parents before children. */
export const ENTITIES = {
  user: { schema: userFieldsSchema, defaults: {}, authorField: null },
  settings: { schema: settingsFieldsSchema, defaults: DEFAULT_SETTINGS, authorField: null },
  project: { schema: projectFieldsSchema, defaults: PROJECT_DEFAULTS, authorField: 'ownerId' },
  recurrence: { schema: recurrenceFieldsSchema, defaults: RECURRENCE_DEFAULTS, authorField: null },
  task: { schema: taskFieldsSchema, defaults: TASK_DEFAULTS, authorField: 'creatorId' },
  subtask: { schema: subtaskFieldsSchema, defaults: SUBTASK_DEFAULTS, authorField: null },
  reminder: { schema: reminderFieldsSchema, defaults: REMINDER_DEFAULTS, authorField: 'userId' },
  focusSession: {
    schema: focusSessionFieldsSchema,
    defaults: FOCUS_SESSION_DEFAULTS,
    authorField: 'userId',
  },
  template: { schema: templateFieldsSchema, defaults: TEMPLATE_DEFAULTS, authorField: 'ownerId' },
  savedPlace: { schema: savedPlaceFieldsSchema, defaults: {}, authorField: 'userId' },
  notification: {
    schema: notificationFieldsSchema,
    defaults: NOTIFICATION_DEFAULTS,
    authorField: null,
  },
} as const satisfies Record<EntityName, EntityDefinition>;

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export const SERVER_CREATED_ENTITIES: readonly EntityName[] = ['user', 'settings', 'notification'];

export type WritableFields<E extends EntityName> = z.output<(typeof ENTITIES)[E]['schema']>;
export type UpdateFields<E extends EntityName> = Partial<WritableFields<E>>;

/** Writable fields, of which those without a default are required. */
export type CreateFields<E extends EntityName> = UpdateFields<E> &
  Omit<WritableFields<E>, keyof (typeof ENTITIES)[E]['defaults'] | 'deleted'>;
