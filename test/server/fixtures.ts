import type { Environment, ServerDependencies } from '@nowlane/server';
import { afterAll, beforeAll } from 'vitest';
import { startServerBackend, type ServerBackend } from '../support/backends';
import type { ProtocolClient } from '../support/protocolClient';

/** Starts one server for the calling test file, and returns its getter. */
export function setUpServerBackend(environment?: Environment, dependencies?: ServerDependencies) {
  let backend: ServerBackend;
  beforeAll(async () => {
    backend = await startServerBackend(1, environment, dependencies);
  });
  afterAll(() => backend.close());
  return () => backend;
}

/** Invites `email` to the owner's Work project, and returns the invite with its mailed token. */
export async function inviteToWork(owner: ProtocolClient, email: string) {
  const { status, body } = await owner.sendRequest('POST', `/projects/${owner.workId}/invites`, {
    email,
  });
  if (status !== 200) throw new Error(`The invite was refused: ${JSON.stringify(body)}`);
  return {
    id: body.id,
    token: owner.backend.getLatestMail(email).text.match(/invitation\/(\S+)/)[1],
  };
}

export function endPlan({ backend, userId }: ProtocolClient) {
  return backend.saveEntitlement({ userId, plan: 'none', activeUntil: null, source: 'test' });
}
