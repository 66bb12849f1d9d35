import type { Entitlement } from '../entitlement';
import type { EntityName, Row } from '../model';
import type { RowKey } from '../rows';
import {
  RELATIONS,
  StoredRowSet,
  type RelatedRow,
  type RelationName,
  type RowReader,
  type StoredRow,
} from './storedRows';

/** A user's plan, and the live tasks and projects that count toward the account limits. */
export type AccountQuota = Pick<Entitlement, 'plan' | 'activeUntil'> & {
  taskCount: number;
  projectCount: number;
};

/** The storage behind the sync rules: PostgreSQL on the server, memory in tests. */
export type RowSource = {
  loadRows: (entity: EntityName, ids: string[]) => Promise<StoredRow[]>;
  loadRelated: (relation: RelationName, keys: string[]) => Promise<StoredRow[]>;
  loadQuota: (userId: string) => Promise<AccountQuota | undefined>;
  /** Returns those of `ids` that are in the user's sync index. */
  loadIndexedIds: (userId: string, entity: EntityName, ids: string[]) => Promise<string[]>;
};

const KNOWN_RECURRENCES_PREFIX = 'recurrencesKnownTo:';

type KnownRecurrencesName = `${typeof KNOWN_RECURRENCES_PREFIX}${string}`;
type LookupName = EntityName | RelationName | KnownRecurrencesName | 'quota';

function isKnownRecurrencesName(name: LookupName): name is KnownRecurrencesName {
  return name.startsWith(KNOWN_RECURRENCES_PREFIX);
}

function isRelationName(name: LookupName): name is RelationName {
  return name in RELATIONS;
}

/**
 * The stored rows that have been loaded so far. A read of anything else returns nothing and is
 * recorded; `evaluate` loads the recorded reads in batches and runs its function again. Rules are
 * therefore synchronous and pure, and need no separate list of the rows that they depend on.
 */
export class RowSnapshot implements RowReader {
  private readonly source: RowSource;
  private readonly base: RowSnapshot | undefined;
  private readonly rows = new StoredRowSet();
  private readonly quotas = new Map<string, AccountQuota | undefined>();
  private readonly knownRecurrences = new Set<string>();
  private readonly loadedLookups = new Set<string>();
  private readonly missingKeys = new Map<LookupName, Set<string>>();
  readonly loadedKeys: RowKey[] = [];

  /** @param base A snapshot of the same state, whose loaded rows are read in place of `source`. */
  constructor(source: RowSource, base?: RowSnapshot) {
    this.source = source;
    this.base = base;
  }

  /** False while a read is waiting to be loaded; any result computed so far is provisional. */
  get isComplete(): boolean {
    return this.missingKeys.size === 0;
  }

  getStored<E extends EntityName>(entity: E, id: string): StoredRow<E> | undefined {
    const stored = this.rows.get(entity, id);
    if (stored) return stored;
    const baseRow = this.base?.rows.get(entity, id);
    if (baseRow) this.addRows(entity, [baseRow]);
    else if (!this.base?.loadedLookups.has(entity + id)) this.recordRead(entity, id);
    return baseRow;
  }

  getRow<E extends EntityName>(entity: E, id: string): Row<E> | undefined {
    return this.getStored(entity, id)?.row;
  }

  listRelated<R extends RelationName>(relation: R, key: string): RelatedRow<R>[] {
    this.recordRead(relation, key);
    return this.rows.list(relation, key).map(({ row }) => row as RelatedRow<R>);
  }

  getQuota(userId: string): AccountQuota | undefined {
    this.recordRead('quota', userId);
    return this.quotas.get(userId);
  }

  /** Reports whether the user has ever had access to the recurrence or supplied its content. */
  isRecurrenceKnown(userId: string, recurrenceId: string): boolean {
    const name: LookupName = `${KNOWN_RECURRENCES_PREFIX}${userId}`;
    this.recordRead(name, recurrenceId);
    return this.knownRecurrences.has(name + recurrenceId);
  }

  /** Loads rows ahead of `evaluate`, which saves it a provisional run. */
  loadKeys(keys: readonly RowKey[]): Promise<void> {
    for (const { entity, id } of keys) this.getStored(entity, id);
    return this.loadMissing();
  }

  /** Returns the result, or throws the error, of the first run that read only loaded rows. */
  async evaluate<T>(compute: () => T): Promise<T> {
    for (;;) {
      await this.loadMissing();
      try {
        const result = compute();
        if (this.isComplete) return result;
      } catch (error) {
        if (this.isComplete) throw error;
      }
    }
  }

  private recordRead(name: LookupName, key: string): void {
    if (this.loadedLookups.has(name + key)) return;
    this.missingKeys.set(name, (this.missingKeys.get(name) ?? new Set<string>()).add(key));
  }

  private async loadMissing(): Promise<void> {
    const lookups = Array.from(this.missingKeys);
    this.missingKeys.clear();
    await Promise.all(lookups.map(([name, keys]) => this.loadLookup(name, Array.from(keys))));
  }

  private async loadLookup(name: LookupName, keys: string[]): Promise<void> {
    if (name === 'quota') {
      for (const userId of keys) this.quotas.set(userId, await this.source.loadQuota(userId));
    } else if (isKnownRecurrencesName(name)) {
      const userId = name.slice(KNOWN_RECURRENCES_PREFIX.length);
      const ids = await this.source.loadIndexedIds(userId, 'recurrence', keys);
      for (const id of ids) this.knownRecurrences.add(name + id);
    } else if (isRelationName(name)) {
      this.addRows(RELATIONS[name].entity, await this.source.loadRelated(name, keys));
    } else {
      this.addRows(name, await this.source.loadRows(name, keys));
    }
    for (const key of keys) this.loadedLookups.add(name + key);
  }

  private addRows(entity: EntityName, storedRows: StoredRow[]): void {
    for (const stored of storedRows) {
      if (this.rows.get(entity, stored.row.id)) continue;
      this.rows.put(entity, stored);
      this.loadedKeys.push({ entity, id: stored.row.id });
    }
  }
}
