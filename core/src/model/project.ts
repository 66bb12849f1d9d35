import * as z from 'zod';
import { nameSchema, type RowBase } from './primitives';

export const PROJECT_COLOURS = [
  '#4fc596',
  '#8b9cf7',
  '#ee9565',
  '#e57fb0',
  '#d9b441',
  '#4fb8d9',
  '#b088e8',
  '#8fbf4d',
  '#e8736f',
  '#8d9aa8',
] as const;

export const projectFieldsSchema = z.object({
  name: nameSchema,
  colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a colour in the form #rrggbb'),
  kind: z.enum(['personal', 'work', 'other']),
  archived: z.boolean(),
  deleted: z.boolean(),
});

export type ProjectMember = { id: string; displayName: string; email: string };

export type Project = RowBase &
  z.output<typeof projectFieldsSchema> & {
    ownerId: string;
    /** Every member, including the owner, in join order. */
    memberIds: string[];
    /** Profiles of `memberIds`. Empty until the server has stored the project. */
    members: ProjectMember[];
    deletedAt: string | null;
  };

export type ProjectKind = Project['kind'];

export const PROJECT_DEFAULTS = {
  colour: PROJECT_COLOURS[2],
  kind: 'other',
  archived: false,
  members: [],
  deletedAt: null,
} satisfies Partial<Project>;
