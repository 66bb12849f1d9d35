import { randomUUID } from 'node:crypto';

export function createEmail(): string {
  return `user-${randomUUID().slice(-12)}@example.com`;
}
