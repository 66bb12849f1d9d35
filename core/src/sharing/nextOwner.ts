import type { Project, ProjectMember } from '../model';

/** Returns the member who becomes the owner of `project` if `userId` deletes their account. */
export function getNextOwner(project: Project, userId: string): ProjectMember | undefined {
  return project.ownerId === userId ? project.members.find(({ id }) => id !== userId) : undefined;
}
