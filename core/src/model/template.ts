import * as z from 'zod';
import { LIMITS } from './limits';
import { titleSchema, type RowBase } from './primitives';

export const templateFieldsSchema = z.object({
  name: titleSchema,
  items: z.array(titleSchema).max(LIMITS.subtasksPerTask),
  deleted: z.boolean(),
});

/** Built-in templates ship with the app, have no owner and are not synced. */
export type Template = RowBase &
  z.output<typeof templateFieldsSchema> & { ownerId: string | null; builtIn: boolean };

export const TEMPLATE_DEFAULTS = { items: [], builtIn: false } satisfies Partial<Template>;
