import type { Task } from '../model';
import type { WriteDraft } from './draft';
import {
  addNotification,
  setDerivedFields,
  toProjectMember,
  updateServerRow,
} from './serverWrites';
import { listViewerIds } from './visibility';

function refreshMemberProfiles(draft: WriteDraft, projectId: string): void {
  const members = listViewerIds(draft, { entity: 'project', id: projectId })
    .flatMap((userId) => draft.getRow('user', userId) ?? [])
    .map(toProjectMember);
  setDerivedFields(draft, 'project', projectId, { members });
}

function clearNonMemberAssignee(draft: WriteDraft, { id, assigneeId }: Task): void {
  if (assigneeId && !listViewerIds(draft, { entity: 'task', id }).includes(assigneeId)) {
    setDerivedFields(draft, 'task', id, { assigneeId: null });
  }
}

function applyAccessChange(draft: WriteDraft, task: Task): void {
  clearNonMemberAssignee(draft, task);
  // Index entries are computed for loaded rows, and the viewers of the subtasks change too.
  draft.listRelated('subtasksOfTask', task.id);
  const memberIds = listViewerIds(draft, { entity: 'task', id: task.id });
  for (const reminder of draft.listRelated('remindersOfTask', task.id)) {
    if (!reminder.deleted && !memberIds.includes(reminder.userId)) {
      updateServerRow(draft, 'reminder', reminder.id, { deleted: true });
    }
  }
}

/** Keeps member profiles, assignees and reminders consistent with project membership. */
export function applyMembershipRules(draft: WriteDraft): void {
  for (const { row, previous } of draft.listChangedRows('user')) {
    if (!previous || previous.displayName === row.displayName) continue;
    for (const { id } of draft.listRelated('projectsOfUser', row.id))
      refreshMemberProfiles(draft, id);
  }
  for (const { row, previous } of draft.listChangedRows('project')) {
    if (previous?.memberIds.join() === row.memberIds.join()) continue;
    refreshMemberProfiles(draft, row.id);
    if (!previous) continue;
    for (const task of draft.listRelated('tasksOfProject', row.id)) applyAccessChange(draft, task);
  }
  for (const { row, previous } of draft.listChangedRows('task')) {
    if (previous && previous.projectId !== row.projectId) applyAccessChange(draft, row);
    else clearNonMemberAssignee(draft, row);
  }
}

/** A next instance that inherits its assignee is not a new assignment. */
export function notifyAssignees(draft: WriteDraft): void {
  for (const { row, previous } of draft.listChangedRows('task')) {
    const { assigneeId, predecessorId } = row;
    if (!assigneeId || assigneeId === draft.origin.actorId || row.deleted) continue;
    const baseline = previous ?? (predecessorId ? draft.getRow('task', predecessorId) : undefined);
    if (baseline?.assigneeId === assigneeId) continue;
    addNotification(draft, {
      userId: assigneeId,
      kind: 'assignment',
      title: row.title,
      taskId: row.id,
    });
  }
}
