import { PROJECT_COLOURS, type Project } from '../model';
import { getRow, listProjects, type AccountContext, type Rows } from '../rows';

/**
 * Returns the project for a task that names none. If the configured one is archived or deleted, the
 * fallback is an unshared project, so that a private task never reaches other members by default.
 */
export function getDefaultProject({
  rows,
  settings,
}: Pick<AccountContext, 'rows' | 'settings'>): Project | undefined {
  const projects = listProjects(rows);
  return (
    projects.find(({ id }) => id === settings.defaultProjectId) ??
    projects.find(({ memberIds }) => memberIds.length === 1)
  );
}

/** Returns the project that takes a new task: `projectId`, unless it is missing or deleted. */
export function getTargetProject(
  context: Pick<AccountContext, 'rows' | 'settings'>,
  projectId: string | null,
): Project | undefined {
  const project = getRow(context.rows, 'project', projectId);
  return project?.deleted === false ? project : getDefaultProject(context);
}

/** Returns the first of the colours that the fewest active projects use. */
export function suggestProjectColour(rows: Rows): string {
  function countUses(colour: string): number {
    return listProjects(rows).filter((project) => project.colour === colour).length;
  }
  return PROJECT_COLOURS.reduce((best, colour) =>
    countUses(colour) < countUses(best) ? colour : best,
  );
}
