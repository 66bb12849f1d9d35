import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { LiveServerMessage } from '@nowlane/core';
import type pg from 'pg';
import type { Logger } from 'pino';
import { connectClient } from '../database/pool';
import { listenForPayloads, notifyPayloads } from '../repositories/live.repository';

const FLUSH_DELAY_MS = 15;
const RECONNECT_DELAY_MS = 1_000;

/** Addresses all sockets of `userId` unless narrowed. As JSON it must be under 8,000 bytes. */
export type LiveEvent = { userId: string; sessionId?: string; exceptSessionId?: string } & (
  { type: 'send'; message: LiveServerMessage } | { type: 'revoke' }
);

type Payload = { instanceId: string; event: LiveEvent };

/**
 * Emits each published event on every instance, through LISTEN/NOTIFY. Delivery is best effort:
 * `reconnect` reports that events from other instances may have been missed.
 */
export class LiveRelay extends EventEmitter<{ event: [LiveEvent]; reconnect: [] }> {
  private readonly instanceId = randomUUID();
  private readonly pendingPayloads = new Set<string>();
  private client: pg.Client | undefined;
  private flushTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = await connectClient(this.databaseUrl);
    if (this.isClosed) return client.end();
    this.client = client;
    client.on('error', (error) => this.logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload = '' }) => this.receivePayload(payload));
    await listenForPayloads(client);
  }

  /** Equal events within `FLUSH_DELAY_MS` reach other instances once, and all in one query. */
  publish(event: LiveEvent): void {
    this.emit('event', event);
    const payload: Payload = { instanceId: this.instanceId, event };
    this.pendingPayloads.add(JSON.stringify(payload));
    this.flushTimer ??= setTimeout(() => void this.flushPayloads(), FLUSH_DELAY_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.flushPayloads();
    await this.client?.end();
  }

  private receivePayload(text: string): void {
    try {
      const { instanceId, event } = JSON.parse(text) as Payload;
      if (instanceId !== this.instanceId) this.emit('event', event);
    } catch (error) {
      this.logger.warn({ err: error }, 'NOTIFY payload is invalid');
    }
  }

  private async flushPayloads(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const payloads = [...this.pendingPayloads];
    this.pendingPayloads.clear();
    try {
      if (payloads.length > 0) await notifyPayloads(this.pool, payloads);
    } catch (error) {
      this.logger.warn({ err: error }, 'NOTIFY failed');
    }
  }

  private scheduleReconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.emit('reconnect'),
        () => this.scheduleReconnect(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
