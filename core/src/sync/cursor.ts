import { ENTITY_NAMES, idSchema } from '../model';
import type { RowKey } from '../rows';
import { CURSOR_INVALID, ServiceError } from '../protocol';

/** The database epoch and the latest version of one user's index. */
export type SyncHead = { epoch: string; version: number };

/** `lastKey` is present when a page ended inside `version`. */
export type SyncCursor = SyncHead & { lastKey?: RowKey };

export function formatCursor({ epoch, version, lastKey }: SyncCursor): string {
  return [epoch, version, ...(lastKey ? [lastKey.id, lastKey.entity] : [])].join('.');
}

/** Returns the start of the index for an absent `text`; throws unless `head` could have issued it. */
export function parseCursor(text: string | null | undefined, head: SyncHead): SyncCursor {
  if (!text) return { epoch: head.epoch, version: 0 };

  const [epoch, versionText = '', idText, entityText] = text.split('.');
  const version = Number(versionText);
  if (epoch === head.epoch && /^\d+$/.test(versionText) && version <= head.version) {
    if (idText === undefined) return { epoch, version };
    const id = idSchema.safeParse(idText).data;
    const entity = ENTITY_NAMES.find((name) => name === entityText);
    if (id && entity) return { epoch, version, lastKey: { entity, id } };
  }
  throw new ServiceError(
    CURSOR_INVALID,
    'The cursor is not from this database; pull without since',
  );
}
