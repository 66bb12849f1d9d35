import { LIMITS, type Project } from '../model';
import { compareStrings, listProjects, type AccountContext } from '../rows';
import { DAY_MS, toEpochMs } from '../time';

/** Returns the number of days, rounded up, for which a deleted task or project stays restorable. */
export function countRestorableDays(
  { deletedAt, updatedAt }: Pick<Project, 'deletedAt' | 'updatedAt'>,
  now: Date,
): number {
  const ageMs = Math.max(0, toEpochMs(now) - toEpochMs(deletedAt ?? updatedAt));
  return Math.max(0, LIMITS.tombstoneRetentionDays - Math.floor(ageMs / DAY_MS));
}

/** Returns the projects that the user can restore, most recently deleted first. */
export function listDeletedProjects({ rows, userId, now }: AccountContext): Project[] {
  return listProjects(rows, 'deleted')
    .filter((project) => project.ownerId === userId && countRestorableDays(project, now) > 0)
    .sort((a, b) => compareStrings(b.deletedAt ?? '', a.deletedAt ?? ''));
}
