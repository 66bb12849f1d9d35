import type { EntityName, Row } from '../model';
import type { Instant } from '../time';
import type { RowSnapshot } from './snapshot';
import {
  RELATIONS,
  StoredRowSet,
  type RelatedRow,
  type RelationName,
  type RowReader,
  type StoredRow,
} from './storedRows';

export type WriteOrigin = {
  /** The mutation id, or a random UUID for a write by the server. */
  id: string;
  /** The user whose action causes the write; `null` for a job. */
  actorId: string | null;
  now: Instant;
};

/** `before` is absent for an inserted row, and `after` for a purged one. */
export type RowWrite<E extends EntityName = EntityName> = {
  entity: E;
  id: string;
  before: StoredRow<E> | undefined;
  after: StoredRow<E> | undefined;
};

/** The pending writes of one transaction, readable on top of the snapshot that they change. */
export class WriteDraft implements RowReader {
  readonly snapshot: RowSnapshot;
  readonly origin: WriteOrigin;
  /** The recurrences whose whole content the actor has sent in this write. */
  readonly suppliedRecurrenceIds = new Set<string>();
  private readonly writes = new Map<string, RowWrite>();
  private readonly writtenRows = new StoredRowSet();

  constructor(snapshot: RowSnapshot, origin: WriteOrigin) {
    this.snapshot = snapshot;
    this.origin = origin;
  }

  getStored<E extends EntityName>(entity: E, id: string): StoredRow<E> | undefined {
    return this.writes.has(entity + id)
      ? this.writtenRows.get(entity, id)
      : this.snapshot.getStored(entity, id);
  }

  getRow<E extends EntityName>(entity: E, id: string): Row<E> | undefined {
    return this.getStored(entity, id)?.row;
  }

  listRelated<R extends RelationName>(relation: R, key: string): RelatedRow<R>[] {
    const { entity } = RELATIONS[relation];
    return [
      ...this.snapshot.listRelated(relation, key).filter(({ id }) => !this.writes.has(entity + id)),
      ...this.writtenRows.list(relation, key).map(({ row }) => row as RelatedRow<R>),
    ];
  }

  putStored<E extends EntityName>(entity: E, after: StoredRow<E>): void {
    this.recordWrite(entity, after.row.id, after);
    this.writtenRows.put(entity, after);
    if (entity === 'recurrence') this.suppliedRecurrenceIds.add(after.row.id);
  }

  removeStored(entity: EntityName, id: string): void {
    this.recordWrite(entity, id, undefined);
    this.writtenRows.delete(entity, id);
  }

  listWrites(): RowWrite[] {
    return Array.from(this.writes.values());
  }

  /** Returns the inserted and updated rows of `entity`, each with its value in the snapshot. */
  listChangedRows<E extends EntityName>(entity: E): { row: Row<E>; previous?: Row<E> }[] {
    return this.listWrites()
      .filter((write): write is RowWrite<E> => write.entity === entity)
      .flatMap(({ before, after }) => (after ? [{ row: after.row, previous: before?.row }] : []));
  }

  private recordWrite(entity: EntityName, id: string, after: StoredRow | undefined): void {
    const before = this.snapshot.getStored(entity, id);
    this.writes.set(entity + id, { entity, id, before, after });
  }
}
