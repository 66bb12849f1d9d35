import { getRow, type AccountContext } from '../rows';

/** A `null` `projectId` stands for the default project. */
export type Assignment = { projectId: string | null; assigneeId: string | null };

/** Only a project's owner needs Pro to assign a task to someone else; its members never do. */
export function isProAssignment(
  { rows, userId, settings }: AccountContext,
  { projectId, assigneeId }: Assignment,
): boolean {
  if (assigneeId === null || assigneeId === userId) return false;
  return getRow(rows, 'project', projectId ?? settings.defaultProjectId)?.ownerId === userId;
}
