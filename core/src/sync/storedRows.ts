import type { EntityName, Row } from '../model';

/** Merge state that is stored with a row and never sent to a client. */
export type MergeState = {
  /**
   * `"<instant> <mutation id>"` of the write that set each field, so string order is merge order.
   * An absent field has the lowest timestamp.
   */
  timestamps: Readonly<Record<string, string>>;
  /** The user who wrote a task's current notes, if not its creator. */
  notesAuthorId?: string;
  /** Set on a next instance once a user has edited it or its subtasks. */
  isEdited?: boolean;
  /** The tombstone of this next instance comes from reopening its predecessor. */
  isUndone?: boolean;
};

export type StoredRow<E extends EntityName = EntityName> = { row: Row<E>; merge: MergeState };

type Relation<E extends EntityName> = { entity: E; getKeys: (row: Row) => readonly string[] };

function defineRelation<E extends EntityName>(
  entity: E,
  getKeys: (row: Row<E>) => readonly string[],
): Relation<E> {
  return { entity, getKeys: (row) => getKeys(row as Row<E>) };
}

/** The ways in which sync rules find rows other than by id. */
export const RELATIONS = {
  projectsOfUser: defineRelation('project', (project) => project.memberIds),
  tasksOfProject: defineRelation('task', (task) => [task.projectId]),
  /** Decides visibility only, so a source may return a single task per project. */
  tasksOfRecurrence: defineRelation('task', (task) =>
    task.recurrenceId ? [task.recurrenceId] : [],
  ),
  subtasksOfTask: defineRelation('subtask', (subtask) => [subtask.taskId]),
  remindersOfTask: defineRelation('reminder', (reminder) => [reminder.taskId]),
  pendingRelativeRemindersOfUser: defineRelation('reminder', (reminder) =>
    reminder.offsetMin !== null && !reminder.sent && !reminder.deleted ? [reminder.userId] : [],
  ),
  runningWorkSessionsOfUser: defineRelation('focusSession', (session) =>
    session.kind === 'work' && session.endedAt === null && !session.deleted ? [session.userId] : [],
  ),
};

export type RelationName = keyof typeof RELATIONS;
export type RelatedRow<R extends RelationName> = Row<(typeof RELATIONS)[R]['entity']>;

const RELATION_ENTRIES = Object.entries(RELATIONS);

export type RowReader = {
  getRow: <E extends EntityName>(entity: E, id: string) => Row<E> | undefined;
  listRelated: <R extends RelationName>(relation: R, key: string) => RelatedRow<R>[];
};

/** Stored rows in memory, indexed by id and by every relation. */
export class StoredRowSet {
  private readonly rows: Partial<Record<EntityName, Map<string, StoredRow>>> = {};
  private readonly groups = new Map<string, Map<string, StoredRow>>();

  get<E extends EntityName>(entity: E, id: string): StoredRow<E> | undefined {
    return this.rows[entity]?.get(id) as StoredRow<E> | undefined;
  }

  list(relation: RelationName, key: string): StoredRow[] {
    return Array.from(this.groups.get(relation + key)?.values() ?? []);
  }

  put(entity: EntityName, stored: StoredRow): void {
    this.delete(entity, stored.row.id);
    (this.rows[entity] ??= new Map()).set(stored.row.id, stored);
    for (const groupKey of listGroupKeys(entity, stored.row)) {
      const group = this.groups.get(groupKey) ?? new Map<string, StoredRow>();
      this.groups.set(groupKey, group.set(stored.row.id, stored));
    }
  }

  delete(entity: EntityName, id: string): void {
    const stored = this.get(entity, id);
    if (!stored) return;
    this.rows[entity]?.delete(id);
    for (const groupKey of listGroupKeys(entity, stored.row)) this.groups.get(groupKey)?.delete(id);
  }
}

function listGroupKeys(entity: EntityName, row: Row): string[] {
  return RELATION_ENTRIES.filter(([, relation]) => relation.entity === entity).flatMap(
    ([name, relation]) => relation.getKeys(row).map((key) => name + key),
  );
}
