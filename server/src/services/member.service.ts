import { removeProjectMember } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { runWrite } from './write.service';

export function removeMember(
  context: ServerContext,
  actorId: string,
  projectId: string,
  memberId: string,
): Promise<void> {
  const keys = [{ entity: 'project', id: projectId }] as const;
  return runWrite(context, { actorId, keys }, ({ editRows }) =>
    editRows((draft) => removeProjectMember(draft, projectId, memberId)),
  );
}
