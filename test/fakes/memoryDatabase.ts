import {
  compareStrings,
  deriveId,
  type Entitlement,
  type Instant,
  type Row,
  type RowKey,
} from '@nowlane/core';
import {
  getPurgeCutoff,
  planWrite,
  purgeRow,
  RowSnapshot,
  StoredRowSet,
  type IndexEntry,
  type IndexSource,
  type RowSource,
  type SyncCursor,
  type SyncHead,
  type WriteDraft,
  type WriteOrigin,
} from '@nowlane/core/sync';

type UserIndex = { version: number; entries: Map<string, IndexEntry> };

function compareEntries(a: IndexEntry, b: IndexEntry): number {
  return a.version - b.version || compareStrings(a.id, b.id) || compareStrings(a.entity, b.entity);
}

/** Loads and saves in memory what the server keeps in PostgreSQL. Calls must not overlap. */
export class MemoryDatabase implements RowSource {
  restoredAt: Instant | null = null;
  readonly entitlements = new Map<string, Entitlement>();
  readonly rows = new StoredRowSet();
  private readonly tombstoneKeys = new Map<string, RowKey>();
  private readonly indexes = new Map<string, UserIndex>();
  private epoch = deriveId('epoch', String(Math.random()));

  loadRows: RowSource['loadRows'] = async (entity, ids) =>
    ids.flatMap((id) => this.rows.get(entity, id) ?? []);

  loadRelated: RowSource['loadRelated'] = async (relation, keys) =>
    keys.flatMap((key) => this.rows.list(relation, key));

  loadQuota: RowSource['loadQuota'] = async (userId) => {
    const entitlement = this.entitlements.get(userId);
    const projects = this.rows.list('projectsOfUser', userId).filter(({ row }) => !row.deleted);
    const tasks = projects
      .flatMap(({ row }) => this.rows.list('tasksOfProject', row.id))
      .filter(({ row }) => !row.deleted);
    return (
      entitlement && { ...entitlement, projectCount: projects.length, taskCount: tasks.length }
    );
  };

  loadIndexedIds: RowSource['loadIndexedIds'] = async (userId, entity, ids) =>
    ids.filter((id) => this.getIndex(userId).entries.has(entity + id));

  getSyncHead(userId: string): SyncHead {
    return { epoch: this.epoch, version: this.getIndex(userId).version };
  }

  createPullSource(userId: string): RowSource & IndexSource {
    const { loadRows, loadRelated, loadQuota, loadIndexedIds } = this;
    return {
      loadRows,
      loadRelated,
      loadQuota,
      loadIndexedIds,
      listEntriesAfter: async (cursor, limit) =>
        this.listEntriesAfter(userId, cursor).sort(compareEntries).slice(0, limit),
      countEntriesAfter: async (cursor) => this.listEntriesAfter(userId, cursor).length,
    };
  }

  /** Returns the users who have something new to pull. */
  async editRows(origin: WriteOrigin, edit: (draft: WriteDraft) => void): Promise<Set<string>> {
    const { writes, indexUpdates } = await planWrite(new RowSnapshot(this), origin, edit);
    for (const { entity, id, after } of writes) {
      if (after) this.rows.put(entity, after);
      else this.rows.delete(entity, id);
      if (after?.row.deleted) this.tombstoneKeys.set(entity + id, { entity, id });
      else this.tombstoneKeys.delete(entity + id);
    }

    const userIds = new Set(indexUpdates.map(({ userId }) => userId));
    for (const userId of userIds) this.getIndex(userId).version += 1;
    for (const { userId, entity, id } of indexUpdates) {
      const { entries, version } = this.getIndex(userId);
      entries.set(entity + id, { entity, id, version });
    }
    return userIds;
  }

  purgeTombstones(draft: WriteDraft): void {
    for (const key of this.tombstoneKeys.values()) {
      const { deletedAt, updatedAt } = this.rows.get(key.entity, key.id)!.row as Row<'task'>;
      if ((deletedAt ?? updatedAt) < getPurgeCutoff(draft.origin.now)) purgeRow(draft, key);
    }
  }

  rotateEpoch(restoredAt: Instant): void {
    this.restoredAt = restoredAt;
    this.epoch = deriveId('epoch', this.epoch);
  }

  private getIndex(userId: string): UserIndex {
    const index = this.indexes.get(userId) ?? { version: 0, entries: new Map() };
    this.indexes.set(userId, index);
    return index;
  }

  private listEntriesAfter(userId: string, { version, lastKey }: SyncCursor): IndexEntry[] {
    return [...this.getIndex(userId).entries.values()].filter((entry) =>
      lastKey ? compareEntries(entry, { ...lastKey, version }) > 0 : entry.version > version,
    );
  }
}
