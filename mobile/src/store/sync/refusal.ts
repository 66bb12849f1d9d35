import { getRow, type ErrorDetail, type Mutation, type Rows } from '@nowlane/core';

/** Text that the user typed, in a form from which a task can be created. */
export type RefusedText = { title: string; notes: string; subtasks: string[] };

/** A mutation that the server refused. It is stored until the user has responded to the message. */
export type Refusal = { mutationId: string; error: ErrorDetail; texts: RefusedText[] };

/** @param rows The visible rows while `mutation` is still applied; they supply task titles. */
export function createRefusal(rows: Rows, mutation: Mutation, error: ErrorDetail): Refusal {
  const textsById = new Map<string, RefusedText>();

  function getText(id: string): RefusedText {
    const text = textsById.get(id) ?? {
      title: getRow(rows, 'task', id)?.title ?? '',
      notes: '',
      subtasks: [],
    };
    textsById.set(id, text);
    return text;
  }

  for (const { entity, id, fields } of mutation.changes) {
    if (entity === 'task') {
      if (fields.title) getText(id).title = fields.title;
      if (fields.notes) getText(id).notes = fields.notes;
    } else if (entity === 'subtask' && fields.title) {
      getText(fields.taskId ?? getRow(rows, 'subtask', id)?.taskId ?? id).subtasks.push(
        fields.title,
      );
    } else if (entity === 'template') {
      if (fields.name) getText(id).title = fields.name;
      if (fields.items) getText(id).subtasks = fields.items;
    }
  }
  return { mutationId: mutation.id, error, texts: Array.from(textsById.values()) };
}
