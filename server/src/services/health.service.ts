import { ServiceError } from '@nowlane/core';
import type { ServerContext } from '../context';
import { pingDatabase } from '../repositories/health.repository';

export async function assertHealthy(context: ServerContext): Promise<void> {
  try {
    await pingDatabase(context.pool);
  } catch (cause) {
    throw new ServiceError('DATABASE_UNAVAILABLE', 'PostgreSQL is unreachable', { cause });
  }
}
