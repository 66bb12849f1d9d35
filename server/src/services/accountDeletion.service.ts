import { anonymizeNotification, anonymizeTask, leaveSharedProjects } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import {
  deleteAccountRows,
  listSharedReferences,
} from '../repositories/accountDeletion.repository';
import { deleteWindowsOfKey } from '../repositories/rateLimit.repository';
import { getUser } from './account.service';
import { revokeIdentities } from './identity.service';
import { revokeIntegrations } from './integration.service';
import { runWrite } from './write.service';

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const user = await getUser(context, userId);
  await revokeIdentities(context, userId);
  await revokeIntegrations(context, userId);

  const keys = [{ entity: 'user', id: userId }] as const;
  await runWrite(context, { actorId: null, keys }, async ({ database, editRows }) => {
    // This locks the user's projects, so no reference can be added after the list is read.
    await editRows((draft) => leaveSharedProjects(draft, userId));
    const references = await listSharedReferences(database, userId);
    await editRows((draft) => {
      for (const { entity, id } of references) {
        if (entity === 'task') anonymizeTask(draft, id, userId);
        else anonymizeNotification(draft, id);
      }
    });
    deleteAccountRows(database, user);
    for (const key of [userId, user.email]) await deleteWindowsOfKey(database, key);
  });

  context.liveRelay.publish({ type: 'send', userId, message: { type: 'accountDeleted' } });
  context.liveRelay.publish({ type: 'revoke', userId });
}
