import type { EntityName } from '../model';
import type { RowKey } from './rowTables';

/** Returns the row through which a task, subtask or reminder belongs to a project. */
export function getParentKey(entity: EntityName, fields: object): RowKey | null {
  const { projectId, taskId } = fields as { projectId?: string; taskId?: string };
  if (entity === 'task' && projectId) return { entity: 'project', id: projectId };
  if ((entity === 'subtask' || entity === 'reminder') && taskId) {
    return { entity: 'task', id: taskId };
  }
  return null;
}
