import {
  applyMutation,
  createEmptyPage,
  getMutationInstant,
  listMutationKeys,
  parseCursor,
  parseMutation,
  readPullPage,
  ServiceError,
  toRefusedResult,
  type Mutation,
  type MutationResult,
  type PullResponse,
  type PushEnvelope,
  type PushResponse,
} from '@nowlane/core';
import type { ServerContext } from '../context';
import type { Database } from '../database/statement';
import { isDataError, runTransaction } from '../database/transaction';
import {
  insertMutationResult,
  lockSender,
  type SenderState,
} from '../repositories/mutation.repository';
import { createRowSource } from '../repositories/rows.repository';
import type { Session } from '../repositories/session.repository';
import { createIndexSource } from '../repositories/syncIndex.repository';
import { runWrite } from './write.service';

async function requireSender(
  database: Database,
  session: Session,
  mutationId: string,
): Promise<SenderState> {
  const sender = await lockSender(database, session.id, mutationId);
  if (!sender) throw new ServiceError('UNAUTHORIZED', 'The session was revoked during the request');
  return sender;
}

function commitMutation(
  context: ServerContext,
  session: Session,
  mutation: Mutation,
): Promise<MutationResult> {
  const options = {
    actorId: session.userId,
    keys: listMutationKeys(mutation),
    writeId: mutation.id,
    sourceSessionId: session.id,
  };
  return runWrite(context, options, async ({ database, origin, editRows }) => {
    const sender = await requireSender(database, session, mutation.id);
    if (sender.storedResult) return sender.storedResult;

    await editRows((draft) => applyMutation(draft, mutation, sender));
    const result: MutationResult = { id: mutation.id, status: 200 };
    const writtenAt = getMutationInstant(mutation, sender, origin.now);
    insertMutationResult(database, session, result, writtenAt);
    return result;
  });
}

/** Stores a refusal, so that a replay is not applied after the client has dropped the mutation. */
function commitRefusal(
  context: ServerContext,
  session: Session,
  result: MutationResult,
): Promise<MutationResult> {
  return runWrite(context, { actorId: session.userId }, async ({ database }) => {
    const sender = await requireSender(database, session, result.id);
    if (sender.storedResult) return sender.storedResult;
    insertMutationResult(database, session, result, sender.lastWriteAt);
    return result;
  });
}

async function pushMutation(
  context: ServerContext,
  session: Session,
  input: { id: string },
): Promise<MutationResult> {
  let mutation: Mutation | undefined;
  try {
    mutation = parseMutation(input);
    return await commitMutation(context, session, mutation);
  } catch (error) {
    const reason = isDataError(error)
      ? new ServiceError('VALIDATION_FAILED', error.message)
      : error;
    const result = toRefusedResult(input.id, reason);
    // A mutation that does not parse is refused in the same way every time.
    return mutation ? commitRefusal(context, session, result) : result;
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
