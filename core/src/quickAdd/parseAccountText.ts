import type { Project } from '../model';
import { getTargetProject } from '../projects';
import { listProjects, type AccountContext } from '../rows';
import { parseQuickAdd } from './parseQuickAdd';
import type { DatePhraseOptions, NamedEntity, QuickAddResult, SuppressedPhrase } from './types';

type AccountTextOptions = {
  /** The project of the task unless the text names one. `+name` matches its members. */
  projectId?: string | null;
  suppressedPhrases?: readonly SuppressedPhrase[];
};

export function getDatePhraseOptions({
  now,
  timeZone,
  settings,
}: AccountContext): DatePhraseOptions {
  return { now, timeZone, dateOrder: settings.dateOrder, dayStartHour: settings.dayStartHour };
}

/** An unshared project has no assignable member. */
export function listAssignableMembers(project: Project | undefined): NamedEntity[] {
  if (!project || project.members.length < 2) return [];
  return project.members.map(({ id, displayName }) => ({ id, name: displayName }));
}

/** Runs `parseQuickAdd` with the clock, settings, projects and members of an account. */
export function parseAccountText(
  context: AccountContext,
  text: string,
  { projectId = null, suppressedPhrases }: AccountTextOptions = {},
): QuickAddResult {
  function parseForProject(targetProjectId: string | null): QuickAddResult {
    return parseQuickAdd(text, {
      ...getDatePhraseOptions(context),
      projects: listProjects(context.rows),
      members: listAssignableMembers(getTargetProject(context, targetProjectId)),
      suppressedPhrases,
    });
  }

  const result = parseForProject(projectId);
  return result.projectId && text.includes('+') ? parseForProject(result.projectId) : result;
}
