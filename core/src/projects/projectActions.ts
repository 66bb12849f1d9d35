import { buildCreate, type Change, type Project, type UpdateFields } from '../model';
import { buildDiff, getRow, type ActionContext } from '../rows';
import { suggestProjectColour } from './projectQueries';

export type ProjectEdit = Partial<Pick<Project, 'name' | 'colour' | 'kind'>>;
export type ProjectDraft = ProjectEdit & { id?: string; name: string };

export function createProject(context: ActionContext, draft: ProjectDraft): Change[] {
  return [
    buildCreate('project', draft.id ?? context.createId(), {
      name: draft.name.trim(),
      colour: draft.colour ?? suggestProjectColour(context.rows),
      kind: draft.kind ?? 'other',
    }),
  ];
}

function updateOwnProject(
  { rows, userId }: ActionContext,
  projectId: string,
  fields: UpdateFields<'project'>,
): Change[] {
  const project = getRow(rows, 'project', projectId);
  return project?.ownerId === userId ? buildDiff('project', project, fields) : [];
}

export function updateProject(
  context: ActionContext,
  projectId: string,
  edit: ProjectEdit,
): Change[] {
  return updateOwnProject(context, projectId, { ...edit, name: edit.name?.trim() });
}

export function archiveProject(context: ActionContext, projectId: string): Change[] {
  return updateOwnProject(context, projectId, { archived: true });
}

export function deleteProject(context: ActionContext, projectId: string): Change[] {
  return updateOwnProject(context, projectId, { deleted: true });
}

/** Makes an archived or deleted project active again. */
export function restoreProject(context: ActionContext, projectId: string): Change[] {
  return updateOwnProject(context, projectId, { archived: false, deleted: false });
}
