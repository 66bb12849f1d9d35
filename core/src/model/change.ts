import type { Instant } from '../time';
import type { CreateFields, EntityName, UpdateFields } from './entities';

export type CreateChange<E extends EntityName = EntityName> = {
  [K in E]: { entity: K; id: string; operation: 'create'; fields: CreateFields<K> };
}[E];

export type UpdateChange<E extends EntityName = EntityName> = {
  [K in E]: {
    entity: K;
    id: string;
    operation: 'update';
    fields: UpdateFields<K>;
    /** `hashNotes` of the text that an edit of `notes` started from. */
    notesBaseHash?: string;
    /** The server skips the change if the task or its subtasks were edited after creation. */
    ifUnedited?: boolean;
  };
}[E];

export type Change<E extends EntityName = EntityName> = CreateChange<E> | UpdateChange<E>;

/** One user action, applied atomically. */
export type Mutation = { id: string; updatedAt: Instant; changes: Change[] };

export function buildCreate<E extends EntityName>(
  entity: E,
  id: string,
  fields: CreateFields<E>,
): Change {
  return { entity, id, operation: 'create', fields } as Change;
}

export function buildUpdate<E extends EntityName>(
  entity: E,
  id: string,
  fields: UpdateFields<E>,
): Change {
  return { entity, id, operation: 'update', fields } as Change;
}

export function buildDelete(
  entity: Exclude<EntityName, 'user' | 'settings' | 'recurrence'>,
  id: string,
): Change {
  return buildUpdate(entity, id, { deleted: true });
}
