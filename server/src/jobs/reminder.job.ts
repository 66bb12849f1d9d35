import type { UserPush } from '@nowlane/core';
import { dispatchReminder } from '@nowlane/core/sync';
import type { ServerContext } from '../context';
import { claimDueReminders } from '../repositories/reminder.repository';
import { pushToUsers } from '../services/push.service';
import { runWrite } from '../services/write.service';

const BATCH_SIZE = 500;

/** Marks a batch of due reminders as sent and returns its pushes, or `null` if it claimed none. */
function claimBatch(context: ServerContext): Promise<UserPush[] | null> {
  return runWrite(
    context,
    {
      actorId: null,
      claimKeys: (database) => claimDueReminders(database, context.getNow(), BATCH_SIZE),
    },
    async ({ keys, editRows }) => {
      const reminderKeys = keys.filter(({ entity }) => entity === 'reminder');
      if (reminderKeys.length === 0) return null;
      let pushes: UserPush[] = [];
      await editRows((draft) => {
        pushes = reminderKeys.flatMap(({ id }) => dispatchReminder(draft, id) ?? []);
      });
      return pushes;
    },
  );
}

/**
 * Pushes each due reminder once, whatever the number of instances. A push is sent after the commit,
 * so a crash between the two loses it; devices then raise the alert from the synced row.
 */
export async function dispatchReminders(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const pushes = await claimBatch(context);
    if (!pushes) return;
    await pushToUsers(context, pushes);
  }
}
