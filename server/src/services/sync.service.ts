import {
  toRefusedResult,
  type MutationResult,
  type PullResponse,
  type PushResponse,
} from '@nowlane/core';
import {
  createEmptyPage,
  parseCursor,
  parseMutation,
  readPullPage,
  type PushEnvelope,
} from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/transaction';
import { createRowSource } from '../repositories/rows.repository';
import type { Session } from '../repositories/session.repository';
import { createIndexSource } from '../repositories/syncIndex.repository';
import { commitMutation } from './mutation.service';

async function pushMutation(
  context: ServerContext,
  session: Session,
  input: { id: string },
): Promise<MutationResult> {
  try {
    return await commitMutation(context, session, parseMutation(input));
  } catch (error) {
    // A mutation that does not parse is refused in the same way every time, so nothing is stored.
    return toRefusedResult(input.id, error);
  }
}

export async function pushMutations(
  context: ServerContext,
  session: Session,
  { cursor, mutations }: PushEnvelope,
): Promise<PushResponse> {
  parseCursor(cursor, session.syncHead);
  const results: MutationResult[] = [];
  for (const input of mutations) {
    results.push({ ...(await pushMutation(context, session, input)), id: input.id });
  }
  return { results, serverTime: context.getNow() };
}

export async function pullChanges(
  context: ServerContext,
  { userId, syncHead }: Session,
  since: string | undefined,
): Promise<PullResponse> {
  const cursor = parseCursor(since, syncHead);
  const isCurrent = cursor.version === syncHead.version && !cursor.lastKey;
  const page = isCurrent
    ? createEmptyPage(cursor)
    : await runTransaction(context.pool, 'snapshot', (database) => {
        const source = { ...createRowSource(database), ...createIndexSource(database, userId) };
        return readPullPage(source, userId, cursor);
      });
  return { ...page, serverTime: context.getNow() };
}
