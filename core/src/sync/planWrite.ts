import type { RowKey } from '../rows';
import { assertLimits, assertValidTasks } from './constraints';
import { WriteDraft, type RowWrite, type WriteOrigin } from './draft';
import { endOverlappingSessions } from './focusRules';
import { applyMembershipRules, notifyAssignees } from './projectRules';
import { applyReminderRules } from './reminderRules';
import type { RowSnapshot } from './snapshot';
import { getAccountOwnerId, listViewerIds } from './visibility';

/** A row that `userId` must pull again, because it changed or their access to it did. */
export type IndexUpdate = RowKey & { userId: string };

export type WritePlan = {
  writes: RowWrite[];
  indexUpdates: IndexUpdate[];
  /** The plan is valid only if these projects and users were locked before the rows were read. */
  requiredLocks: RowKey[];
};

/** The result may contain duplicates. */
function listIndexUpdates(draft: WriteDraft, writes: RowWrite[]): IndexUpdate[] {
  const { snapshot } = draft;
  const { actorId } = draft.origin;
  const updates: IndexUpdate[] = actorId
    ? Array.from(draft.suppliedRecurrenceIds, (id) => ({
        userId: actorId,
        entity: 'recurrence',
        id,
      }))
    : [];
  for (const key of [...snapshot.loadedKeys, ...writes.filter(({ before }) => !before)]) {
    const { entity, id } = key;
    if (entity === 'recurrence') continue;
    const previousViewerIds = listViewerIds(snapshot, key);
    const viewerIds = listViewerIds(draft, key);
    const isChanged = snapshot.getRow(entity, id) !== draft.getRow(entity, id);
    const previousTask = entity === 'task' ? snapshot.getRow(entity, id) : undefined;
    const task = entity === 'task' ? draft.getRow(entity, id) : undefined;
    const recurrenceId = (task ?? previousTask)?.recurrenceId;

    for (const userId of new Set([...previousViewerIds, ...viewerIds])) {
      const isAccessChanged = previousViewerIds.includes(userId) !== viewerIds.includes(userId);
      if (isChanged || isAccessChanged) updates.push({ userId, entity, id });
      if (recurrenceId && (isAccessChanged || recurrenceId !== previousTask?.recurrenceId)) {
        updates.push({ userId, entity: 'recurrence', id: recurrenceId });
      }
    }
  }
  return updates;
}

function listRequiredLocks(snapshot: RowSnapshot, writes: RowWrite[]): RowKey[] {
  const userKeys = writes.flatMap(({ entity, before }): RowKey[] => {
    const id = before && getAccountOwnerId(entity, before.row);
    return id ? [{ entity: 'user', id }] : [];
  });
  return [...snapshot.loadedKeys.filter(({ entity }) => entity === 'project'), ...userKeys];
}

/**
 * Runs `edit` and then the rules that span rows, and returns what the storage must save.
 *
 * @param edit A pure function, which runs again whenever it has read a row that was not loaded.
 */
export function planWrite(
  snapshot: RowSnapshot,
  origin: WriteOrigin,
  edit: (draft: WriteDraft) => void,
): Promise<WritePlan> {
  return snapshot.evaluate(() => {
    const draft = new WriteDraft(snapshot, origin);
    edit(draft);
    applyMembershipRules(draft);
    applyReminderRules(draft);
    endOverlappingSessions(draft);
    notifyAssignees(draft);
    assertValidTasks(draft);
    assertLimits(draft);

    const writes = draft.listWrites();
    const indexUpdates = listIndexUpdates(draft, writes);
    return { writes, indexUpdates, requiredLocks: listRequiredLocks(snapshot, writes) };
  });
}
