import { LIMITS, type Project } from '../model';
import { createLimitError, ServiceError } from '../protocol';
import type { WriteDraft } from './draft';
import { updateServerRow } from './serverWrites';

/** An unknown project gets the same error as another user's, so ids cannot be probed. */
export function assertProjectOwner(
  project: Project | undefined,
  userId: string | null,
): asserts project is Project {
  if (project?.ownerId !== userId) {
    throw new ServiceError('FORBIDDEN', `User ${userId} is not the owner of the project`);
  }
}

function assertLiveProject(project: Project | undefined): asserts project is Project {
  if (!project || project.deleted) throw new ServiceError('NOT_FOUND', 'The project is deleted');
}

export function assertInvitable(project: Project, email: string): void {
  assertLiveProject(project);
  if (project.members.some((member) => member.email === email)) {
    throw new ServiceError('ALREADY_MEMBER', `email belongs to a member of project ${project.id}`);
  }
  if (project.memberIds.length >= LIMITS.membersPerProject) {
    throw createLimitError('membersPerProject');
  }
}

export function addProjectMember(draft: WriteDraft, projectId: string, userId: string): void {
  const project = draft.getRow('project', projectId);
  assertLiveProject(project);
  if (project.memberIds.includes(userId)) {
    throw new ServiceError('ALREADY_MEMBER', `User ${userId} is a member of project ${projectId}`);
  }
  if ((draft.snapshot.getQuota(userId)?.projectCount ?? 0) >= LIMITS.projectsPerAccount) {
    throw createLimitError('projectsPerAccount');
  }
  updateServerRow(draft, 'project', projectId, { memberIds: [...project.memberIds, userId] });
}

/** The owner can remove any other member, and a member can remove themselves. */
export function removeProjectMember(draft: WriteDraft, projectId: string, memberId: string): void {
  const { actorId } = draft.origin;
  const project = draft.getRow('project', projectId);
  if (memberId !== actorId || !project?.memberIds.includes(memberId)) {
    assertProjectOwner(project, actorId);
  }
  if (memberId === project.ownerId) {
    throw new ServiceError('FORBIDDEN', `The owner cannot leave project ${projectId}`);
  }
  const memberIds = project.memberIds.filter((id) => id !== memberId);
  updateServerRow(draft, 'project', projectId, { memberIds });
}
