import * as z from 'zod';
import { sumValues } from '../math';
import {
  ENTITIES,
  ENTITY_NAMES,
  idSchema,
  instantSchema,
  LIMITS,
  type Change,
  type EntityName,
  type Mutation,
} from '../model';
import { createLimitError, parseInput } from '../protocol';

/** Checks only what is needed to answer per mutation; `parseMutation` checks the rest. */
const pushEnvelopeSchema = z.object({
  cursor: z.string().nullish(),
  mutations: z.array(z.looseObject({ id: z.string().max(100) })),
});

export type PushEnvelope = z.output<typeof pushEnvelopeSchema>;

const mutationSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  changes: z.array(
    z.object({
      entity: z.enum(ENTITY_NAMES),
      id: idSchema,
      operation: z.enum(['create', 'update']),
      fields: z.unknown(),
      notesBaseHash: z.string().max(100).optional(),
      ifUnedited: z.boolean().optional(),
    }),
  ),
});

type FieldSchemas = Record<Change['operation'], z.ZodType>;

const fieldSchemas: Partial<Record<EntityName, FieldSchemas>> = {};

/** Both schemas strip unknown keys, which include every server-owned field. */
function createFieldSchemas(entity: EntityName): FieldSchemas {
  const { defaults } = ENTITIES[entity];
  const schema: z.ZodObject = ENTITIES[entity].schema;
  const requiredEntries = Object.entries(schema.shape).filter(
    ([name]) => !(name in defaults) && name !== 'deleted',
  );
  const update = schema.partial();
  return { create: update.extend(Object.fromEntries(requiredEntries)), update };
}

export function parsePushEnvelope(body: unknown): PushEnvelope {
  const envelope = parseInput(pushEnvelopeSchema, body);
  const changeCount = sumValues(envelope.mutations, ({ changes }) =>
    Math.max(1, Array.isArray(changes) ? changes.length : 0),
  );
  if (changeCount > LIMITS.changesPerPush) throw createLimitError('changesPerPush', 413);
  return envelope;
}

export function parseMutation(input: unknown): Mutation {
  const mutation = parseInput(mutationSchema, input);
  const changes = mutation.changes.map((change, index) => {
    const schemas = (fieldSchemas[change.entity] ??= createFieldSchemas(change.entity));
    const path = ['changes', index, 'fields'];
    return { ...change, fields: parseInput(schemas[change.operation], change.fields, path) };
  });
  return { ...mutation, changes: changes as Change[] };
}
