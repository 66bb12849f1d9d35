import { randomUUID } from 'node:crypto';
import {
  buildCreate,
  buildUpdate,
  createAccountContext,
  EMPTY_ROWS,
  getRow,
  listProjects,
  listRows,
  prepareChanges,
  putRows,
  type Action,
  type Change,
  type CreateFields,
  type EntityName,
  type Mutation,
  type MutationResult,
  type PullResponse,
  type PushResponse,
  type Rows,
  type SignInResponse,
  type UpdateFields,
} from '@nowlane/core';
import { updateServerRow } from '@nowlane/core/sync';
import { expect } from 'vitest';
import type { Backend } from './backends';
import { createEmail } from './email';

/** One signed-in device that speaks the wire protocol directly and holds only pulled rows. */
export class ProtocolClient {
  readonly backend: Backend;
  readonly token: string;
  readonly userId: string;
  readonly email: string;
  rows: Rows = EMPTY_ROWS;
  cursor = '';

  private constructor(backend: Backend, { token, user }: SignInResponse) {
    this.backend = backend;
    this.token = token;
    this.userId = user.id;
    this.email = user.email;
  }

  static async signIn(backend: Backend, email = createEmail(), timezone = 'UTC') {
    const client = new ProtocolClient(backend, await backend.signIn(email, timezone));
    await client.pull();
    return client;
  }

  get personalId(): string {
    return this.getRow('settings', this.userId)!.defaultProjectId!;
  }

  get workId(): string {
    return listProjects(this.rows).find(
      ({ kind, ownerId }) => kind === 'work' && ownerId === this.userId,
    )!.id;
  }

  addDevice(): Promise<ProtocolClient> {
    return ProtocolClient.signIn(this.backend, this.email);
  }

  /** Makes this user and `members` the members of this user's Work project. */
  async setWorkMembers(...members: ProtocolClient[]): Promise<void> {
    const memberIds = [this, ...members].map(({ userId }) => userId);
    await this.backend.editRows((draft) =>
      updateServerRow(draft, 'project', this.workId, { memberIds }),
    );
  }

  getRow<E extends EntityName>(entity: E, id: string) {
    return getRow(this.rows, entity, id);
  }

  listRows<E extends EntityName>(entity: E) {
    return listRows(this.rows, entity);
  }

  sendRequest(method: string, path: string, body?: unknown) {
    return this.backend.sendRequest({ method, path, body, token: this.token });
  }

  async pullPage(): Promise<PullResponse> {
    const { status, body } = await this.sendRequest('GET', `/sync?since=${this.cursor}`);
    expect(status).toBe(200);
    const page = body as PullResponse;
    this.rows = putRows(this.rows, page.rows, page.removals);
    this.cursor = page.cursor;
    return page;
  }

  async pull(): Promise<PullResponse[]> {
    const pages = [await this.pullPage()];
    while (pages.at(-1)!.hasMore) pages.push(await this.pullPage());
    return pages;
  }

  async pullRow<E extends EntityName>(entity: E, id: string) {
    await this.pull();
    return this.getRow(entity, id);
  }

  async pullRows<E extends EntityName>(entity: E) {
    await this.pull();
    return this.listRows(entity);
  }

  /** Makes an edit one minute after the previous one, as the app would, without sending it. */
  buildMutation(source: Change[] | Action): Mutation {
    const { rows, userId } = this;
    const updatedAt = this.backend.clock.advance();
    const context = createAccountContext(rows, userId, new Date(updatedAt));
    const changes = Array.isArray(source) ? source : source({ ...context, createId: randomUUID });
    return {
      id: randomUUID(),
      updatedAt,
      changes: prepareChanges(rows, changes, { userId, updatedAt }),
    };
  }

  async push(...mutations: unknown[]): Promise<MutationResult[]> {
    const { status, body } = await this.sendRequest('POST', '/sync', {
      cursor: this.cursor,
      mutations,
    });
    expect(status).toBe(200);
    return (body as PushResponse).results;
  }

  async pushAccepted(...mutations: Mutation[]): Promise<void> {
    expect(await this.push(...mutations)).toEqual(mutations.map(({ id }) => ({ id, status: 200 })));
  }

  /** Pushes one mutation and returns its result, which may be a refusal. */
  async pushChanges(...changes: Change[]): Promise<MutationResult> {
    return (await this.push(this.buildMutation(changes)))[0]!;
  }

  async createRow<E extends EntityName>(entity: E, fields: CreateFields<E>): Promise<string> {
    const id = randomUUID();
    await this.pushAccepted(this.buildMutation([buildCreate(entity, id, fields)]));
    return id;
  }

  createTask(fields: UpdateFields<'task'> = {}): Promise<string> {
    return this.createRow('task', {
      projectId: fields.projectId ?? this.workId,
      title: 'Task',
      ...fields,
    });
  }

  updateRow<E extends EntityName>(entity: E, id: string, fields: UpdateFields<E>): Promise<void> {
    return this.pushAccepted(this.buildMutation([buildUpdate(entity, id, fields)]));
  }
}

export function buildCreates<E extends EntityName>(
  count: number,
  entity: E,
  fields: CreateFields<E>,
): Change[] {
  return Array.from({ length: count }, () => buildCreate(entity, randomUUID(), fields));
}
