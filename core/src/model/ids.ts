import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored data format: changing it changes every derived id. */
const ID_NAMESPACE = 'b1f0c6de-52a7-4c0e-9d55-6f2e8a7c3b14';

/** Returns the same UUID for the same `parts` on every device and on the server. */
export function deriveId(...parts: string[]): string {
  return createUuidV5(parts.join('\n'), ID_NAMESPACE);
}

/** Returns the id that a task, subtask or reminder has in the next instance of its series. */
export function getSuccessorId(id: string): string {
  return deriveId(id);
}
