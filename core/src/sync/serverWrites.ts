import { getTrialEnd } from '../entitlement';
import {
  deriveId,
  LIMITS,
  PROJECT_COLOURS,
  type CreateChange,
  type CreateFields,
  type EntityName,
  type Notification,
  type ProjectMember,
  type Row,
  type User,
} from '../model';
import { instantiateRow, type RowKey } from '../rows';
import { DAY_MS, toEpochMs, toInstant, type Instant } from '../time';
import type { WriteDraft } from './draft';
import { advanceInstant, formatTimestamp, mergeFields } from './fieldMerge';

/** Inserts a row without permission checks. `fields` may include server-owned fields. */
export function insertServerRow<E extends EntityName>(
  draft: WriteDraft,
  entity: E,
  id: string,
  authorId: string,
  fields: CreateFields<E> & Partial<Row<E>>,
): void {
  const stamp = { userId: authorId, updatedAt: draft.origin.now, mutationId: draft.origin.id };
  const row = instantiateRow({ entity, id, operation: 'create', fields } as CreateChange, stamp);
  draft.putStored<EntityName>(entity, {
    row,
    merge: { timestamps: { deleted: formatTimestamp(stamp) } },
  });
}

/** Updates a row, if it exists, at a timestamp later than every write that it has received. */
export function updateServerRow<E extends EntityName>(
  draft: WriteDraft,
  entity: E,
  id: string,
  fields: Partial<Row<E>>,
): void {
  const stored = draft.getStored(entity, id);
  if (!stored) return;
  const { now, actorId, id: mutationId } = draft.origin;
  const updatedAt = advanceInstant(now, stored.row.updatedAt);
  const stamp = { userId: actorId ?? '', updatedAt, mutationId };
  draft.putStored(entity, mergeFields(entity, stored, fields, stamp));
}

/**
 * Writes values that follow from other fields. Field timestamps do not advance, so an edit that is
 * still queued on an offline device does not lose to a value that the server merely computed.
 */
export function setDerivedFields<E extends EntityName>(
  draft: WriteDraft,
  entity: E,
  id: string,
  fields: Partial<Row<E>>,
): void {
  const stored = draft.getStored(entity, id);
  if (stored) draft.putStored(entity, { ...stored, row: { ...stored.row, ...fields } });
}

export type NotificationContent = Pick<Notification, 'userId' | 'kind' | 'title'> &
  Partial<Pick<Notification, 'body' | 'taskId' | 'inviteId'>>;

export function addNotification(draft: WriteDraft, content: NotificationContent): void {
  const { id: writeId, actorId } = draft.origin;
  const id = deriveId('notification', writeId, JSON.stringify(content));
  insertServerRow(draft, 'notification', id, content.userId, { ...content, actorId });
}

export function toProjectMember({ id, displayName, email }: User): ProjectMember {
  return { id, displayName, email };
}

export type AccountProfile = Pick<User, 'email' | 'timezone'> & { displayName?: string };

/** Adds the rows of a new account: the user, the settings, and the projects Personal and Work. */
export function addAccountRows(draft: WriteDraft, userId: string, profile: AccountProfile): void {
  const { email, timezone } = profile;
  const personalProjectId = deriveId('project', draft.origin.id, 'personal');
  insertServerRow(draft, 'user', userId, userId, {
    email,
    timezone,
    displayName: profile.displayName ?? email.replace(/@.*/, '').slice(0, LIMITS.nameLength),
    trialEndsAt: getTrialEnd(draft.origin.now),
  });
  insertServerRow(draft, 'settings', userId, userId, { defaultProjectId: personalProjectId });
  insertServerRow(draft, 'project', personalProjectId, userId, {
    name: 'Personal',
    kind: 'personal',
    colour: PROJECT_COLOURS[0],
  });
  insertServerRow(draft, 'project', deriveId('project', draft.origin.id, 'work'), userId, {
    name: 'Work',
    kind: 'work',
    colour: PROJECT_COLOURS[1],
  });
}

/** Removes a row and its descendants permanently. Devices receive them as removals. */
export function purgeRow(draft: WriteDraft, { entity, id }: RowKey): void {
  if (entity === 'project') {
    for (const task of draft.listRelated('tasksOfProject', id)) {
      purgeRow(draft, { entity: 'task', id: task.id });
    }
  } else if (entity === 'task') {
    for (const row of draft.listRelated('subtasksOfTask', id))
      draft.removeStored('subtask', row.id);
    for (const row of draft.listRelated('remindersOfTask', id)) {
      draft.removeStored('reminder', row.id);
    }
  }
  draft.removeStored(entity, id);
}

/** Tombstones from before the returned instant are due to be purged. */
export function getPurgeCutoff(now: Instant): Instant {
  return toInstant(toEpochMs(now) - LIMITS.tombstoneRetentionDays * DAY_MS);
}
