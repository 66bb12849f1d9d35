import { buildCreate, buildDelete, type Change, type Template } from '../model';
import { splitPastedText } from '../quickAdd';
import {
  buildDiff,
  compareByCreation,
  createRowIndex,
  getRow,
  getVisibleTask,
  listSubtasks,
  SINGLE_KEY,
  type ActionContext,
  type Rows,
} from '../rows';
import { createTask, type TaskDraft } from '../tasks';

export type TemplateContent = Pick<Template, 'name' | 'items'>;

export type TemplateTarget = Pick<TaskDraft, 'projectId' | 'plannedDate'>;

const templates = createRowIndex(
  'template',
  ({ deleted }) => (deleted ? [] : [SINGLE_KEY]),
  compareByCreation,
);

/** Returns the user's own templates, oldest first. */
export function listTemplates(rows: Rows): readonly Template[] {
  return templates.getRows(rows, SINGLE_KEY);
}

/** Returns one item per line of `text`, without bullets, numbers and checkboxes. */
export function splitTemplateItems(text: string): string[] {
  return splitPastedText(text).flatMap((line) => [line, ...line.subtasks].map((item) => item.text));
}

export function createTemplate(context: ActionContext, { name, items }: TemplateContent): Change[] {
  return [buildCreate('template', context.createId(), { name, items })];
}

export function createTemplateFromTask(context: ActionContext, taskId: string): Change[] {
  const task = getVisibleTask(context.rows, taskId);
  const items = listSubtasks(context.rows, taskId).map(({ title }) => title);
  return task ? createTemplate(context, { name: task.title, items }) : [];
}

export function updateTemplate(
  { rows }: ActionContext,
  templateId: string,
  { name, items }: TemplateContent,
): Change[] {
  const template = getRow(rows, 'template', templateId);
  return template ? buildDiff('template', template, { name, items }) : [];
}

export function deleteTemplate({ rows }: ActionContext, templateId: string): Change[] {
  return getRow(rows, 'template', templateId) ? [buildDelete('template', templateId)] : [];
}

/** Creates one task, with the items as its subtasks. */
export function applyTemplate(
  context: ActionContext,
  { name, items }: TemplateContent,
  target: TemplateTarget,
): Change[] {
  return createTask(context, { ...target, title: name, subtasks: items });
}
