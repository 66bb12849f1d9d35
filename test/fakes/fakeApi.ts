import {
  codeRequestSchema,
  createLimitError,
  deriveId,
  deviceRegistrationSchema,
  hasProAccess,
  LIMITS,
  MINUTE_MS,
  parseInput,
  ServiceError,
  SIGN_IN_ATTEMPT_LIMIT,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  toEpochMs,
  toRefusedResult,
  verifyRequestSchema,
  type Entitlement,
  type Instant,
  type MutationResult,
  type PullResponse,
  type PushResponse,
  type SignInResponse,
} from '@nowlane/core';
import {
  addAccountRows,
  applyMutation,
  getMutationInstant,
  parseCursor,
  parseMutation,
  parsePushEnvelope,
  readPullPage,
  type AccountProfile,
  type MutationSender,
  type WriteDraft,
} from '@nowlane/core/sync';
import { MemoryDatabase } from './memoryDatabase';

export type ApiRequest = { method: string; path: string; token?: string | null; body?: unknown };
export type ApiResponse = { status: number; body: unknown };

/** The live channel's `pull` message, or its closing because the session was revoked. */
export type LiveListener = (event: 'pull' | 'revoked') => void;

type Session = Omit<MutationSender, 'restoredAt'> & { token: string; listeners: Set<LiveListener> };
type SignInCode = { code: string; expiresAtMs: number; attemptCount: number };

/** The API in memory. Every sync decision comes from core, as it does on the server. */
export class FakeApi {
  readonly database = new MemoryDatabase();
  private readonly getNow: () => Instant;
  private readonly codes = new Map<string, SignInCode>();
  private readonly sessions = new Map<string, Session>();
  private readonly results = new Map<string, MutationResult>();
  private queue: Promise<unknown> = Promise.resolve();
  private sequenceNumber = 0;

  constructor(getNow = () => new Date().toISOString()) {
    this.getNow = getNow;
  }

  /** Answers as the server would over HTTP. Both bodies pass through JSON. */
  sendRequest(request: ApiRequest): Promise<ApiResponse> {
    return this.enqueue(async () => {
      try {
        const text = JSON.stringify(request.body ?? null);
        if (Buffer.byteLength(text) > LIMITS.bytesPerPush)
          throw createLimitError('bytesPerPush', 413);
        const body = await this.routeRequest({ ...request, body: JSON.parse(text) });
        return { status: body ? 200 : 204, body: body && JSON.parse(JSON.stringify(body)) };
      } catch (error) {
        if (!(error instanceof ServiceError)) throw error;
        return { status: error.status, body: { error: error.toDetail() } };
      }
    });
  }

  getSignInCode(email: string): string | undefined {
    return this.codes.get(email)?.code;
  }

  /** Starts a session without a code. */
  signIn(email: string, timezone = 'UTC'): Promise<SignInResponse> {
    return this.enqueue(() => this.startSession({ email, timezone }));
  }

  /** Returns a function that unsubscribes. */
  subscribe(token: string, listener: LiveListener): () => void {
    const { listeners } = this.requireSession(token);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Makes a write as the server, such as a change of membership. */
  editRows(edit: (draft: WriteDraft) => void): Promise<void> {
    return this.enqueue(() => this.commitEdit(edit));
  }

  purgeTombstones(): Promise<void> {
    return this.editRows((draft) => this.database.purgeTombstones(draft));
  }

  private enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private createId(): string {
    return deriveId('fake API', String(++this.sequenceNumber));
  }

  private async routeRequest({ method, path, token, body }: ApiRequest): Promise<unknown> {
    const { pathname, searchParams } = new URL(path, 'http://api.invalid');
    switch (`${method.toUpperCase()} ${pathname}`) {
      case 'GET /health':
        return { status: 'ok' };
      case 'POST /auth/code':
        return this.issueCode(body);
      case 'POST /auth/verify':
        return this.verifyCode(body);
      case 'POST /auth/sign-out':
        return this.revokeSession(this.requireSession(token));
      case 'POST /devices':
        this.requireSession(token);
        return void parseInput(deviceRegistrationSchema, body);
      case 'GET /entitlement':
        return this.getEntitlement(this.requireSession(token));
      case 'GET /sync':
        return this.pullChanges(this.requireSession(token), searchParams.get('since'));
      case 'POST /sync':
        return this.pushMutations(this.requireSession(token), body);
      default:
        throw new ServiceError('NOT_FOUND', `No route matches ${method} ${pathname}`);
    }
  }

  private issueCode(body: unknown): void {
    this.codes.set(parseInput(codeRequestSchema, body).email, {
      code: String(++this.sequenceNumber).padStart(SIGN_IN_CODE_LENGTH, '0'),
      expiresAtMs: toEpochMs(this.getNow()) + SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS,
      attemptCount: 0,
    });
  }

  private verifyCode(body: unknown): Promise<SignInResponse> {
    const { email, code, timezone } = parseInput(verifyRequestSchema, body);
    const stored = this.codes.get(email);
    if (!stored || stored.expiresAtMs <= toEpochMs(this.getNow())) {
      throw new ServiceError('CODE_EXPIRED', 'The code has expired or was used');
    }
    const remainingAttemptCount = SIGN_IN_ATTEMPT_LIMIT - ++stored.attemptCount;
    if (remainingAttemptCount < 0)
      throw new ServiceError('TOO_MANY_ATTEMPTS', 'No attempt is left');
    if (code !== stored.code) {
      throw new ServiceError('INVALID_CODE', 'The code does not match', {
        details: { remainingAttemptCount },
      });
    }
    this.codes.delete(email);
    return this.startSession({ email, timezone });
  }

  private async startSession(profile: AccountProfile): Promise<SignInResponse> {
    const { rows, entitlements } = this.database;
    const userId = deriveId('fake user', profile.email);
    const isNew = !rows.get('user', userId);
    if (isNew) await this.commitEdit((draft) => addAccountRows(draft, userId, profile));
    const user = rows.get('user', userId)!.row;
    if (isNew)
      entitlements.set(userId, {
        userId,
        plan: 'trial',
        activeUntil: user.trialEndsAt,
        source: 'trial',
      });

    const token = this.createId();
    const sender = { userId, signedInAt: this.getNow(), lastWriteAt: null };
    this.sessions.set(token, { ...sender, token, listeners: new Set() });
    return { token, user };
  }

  private requireSession(token: ApiRequest['token']): Session {
    const session = this.sessions.get(token ?? '');
    if (!session) throw new ServiceError('UNAUTHORIZED', 'The bearer token is unknown');
    return session;
  }

  private revokeSession({ token, listeners }: Session): void {
    this.sessions.delete(token);
    for (const listener of listeners) listener('revoked');
  }

  private getEntitlement({ userId }: Session): Entitlement {
    const entitlement = this.database.entitlements.get(userId)!;
    return hasProAccess(entitlement, this.getNow())
      ? entitlement
      : { ...entitlement, plan: 'none' };
  }

  private async commitEdit(
    edit: (draft: WriteDraft) => void,
    sender?: Session,
    id = this.createId(),
  ): Promise<void> {
    const origin = { id, actorId: sender?.userId ?? null, now: this.getNow() };
    const userIds = await this.database.editRows(origin, edit);
    for (const session of this.sessions.values()) {
      if (session === sender || !userIds.has(session.userId)) continue;
      for (const listener of session.listeners) listener('pull');
    }
  }

  private async pullChanges({ userId }: Session, since: string | null): Promise<PullResponse> {
    const cursor = parseCursor(since, this.database.getSyncHead(userId));
    const page = await readPullPage(this.database.createPullSource(userId), userId, cursor);
    return { ...page, serverTime: this.getNow() };
  }

  private async pushMutations(session: Session, body: unknown): Promise<PushResponse> {
    const { cursor, mutations } = parsePushEnvelope(body);
    parseCursor(cursor, this.database.getSyncHead(session.userId));
    const results: MutationResult[] = [];
    for (const input of mutations) {
      const resultKey = session.userId + input.id;
      const result = this.results.get(resultKey) ?? (await this.pushMutation(session, input));
      this.results.set(resultKey, result);
      results.push(result);
    }
    return { results, serverTime: this.getNow() };
  }

  private async pushMutation(session: Session, input: { id: string }): Promise<MutationResult> {
    try {
      const mutation = parseMutation(input);
      await this.commitEdit(
        (draft) =>
          applyMutation(draft, mutation, { ...session, restoredAt: this.database.restoredAt }),
        session,
        mutation.id,
      );
      session.lastWriteAt = getMutationInstant(mutation, session, this.getNow());
      return { id: input.id, status: 200 };
    } catch (error) {
      return toRefusedResult(input.id, error);
    }
  }
}
