import type * as z from 'zod';
import { ImportError } from './importError';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError('malformedJson', { cause });
  }
}

/** @throws ImportError with the path of the first invalid value. */
export function validateJson<S extends z.ZodType>(schema: S, json: unknown): z.output<S> {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  throw new ImportError('invalidValue', {
    location: error.issues[0]?.path.join('.'),
    cause: error,
  });
}
