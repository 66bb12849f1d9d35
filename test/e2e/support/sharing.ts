import { randomUUID } from 'node:crypto';
import { createProject } from '@nowlane/core';
import type { TestUser } from './fixtures';

/** Creates the project "Garden", which each of `members` joins by invitation. Returns its id. */
export async function createSharedProject(
  owner: TestUser,
  ...members: TestUser[]
): Promise<string> {
  const projectId = randomUUID();
  await owner.commitAndSync((context) => createProject(context, { id: projectId, name: 'Garden' }));
  for (const { email, http } of members) {
    const { data: invite } = await owner.http.post(`/projects/${projectId}/invites`, { email });
    await http.post('/invites/accept', { id: invite.id });
  }
  return projectId;
}
