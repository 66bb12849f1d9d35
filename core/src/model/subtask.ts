import * as z from 'zod';
import { idSchema, titleSchema, type RowBase } from './primitives';

export const subtaskFieldsSchema = z.object({
  taskId: idSchema,
  title: titleSchema,
  done: z.boolean(),
  position: z.int32(),
  deleted: z.boolean(),
});

export type Subtask = RowBase & z.output<typeof subtaskFieldsSchema>;

export const SUBTASK_DEFAULTS = { done: false, position: 0 } satisfies Partial<Subtask>;
