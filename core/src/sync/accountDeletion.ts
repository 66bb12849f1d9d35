import { getNextOwner } from '../sharing';
import type { WriteDraft } from './draft';
import { setDerivedFields, updateServerRow } from './serverWrites';

export function leaveSharedProjects(draft: WriteDraft, userId: string): void {
  for (const project of draft.listRelated('projectsOfUser', userId)) {
    if (project.memberIds.length === 1) continue;
    updateServerRow(draft, 'project', project.id, {
      ownerId: getNextOwner(project, userId)?.id ?? project.ownerId,
      memberIds: project.memberIds.filter((id) => id !== userId),
    });
  }
}

/** Removes every reference to `userId` from a task that outlives the account. */
export function anonymizeTask(draft: WriteDraft, taskId: string, userId: string): void {
  const stored = draft.getStored('task', taskId);
  if (!stored) return;
  const { row, merge } = stored;
  if (merge.notesAuthorId === userId) {
    draft.putStored('task', { row, merge: { ...merge, notesAuthorId: undefined } });
  }
  for (const field of ['creatorId', 'completedById'] as const) {
    if (row[field] === userId) setDerivedFields(draft, 'task', taskId, { [field]: null });
  }
}

/** An invitation ends with its sender's account; any other entry only loses its actor. */
export function anonymizeNotification(draft: WriteDraft, notificationId: string): void {
  const isInvite = draft.getRow('notification', notificationId)?.kind === 'invite';
  updateServerRow(draft, 'notification', notificationId, {
    actorId: null,
    ...(isInvite && { title: '', deleted: true }),
  });
}
