import { createTasks, listOpenTasks, type TaskDraft } from '@nowlane/core';
import { test as base, type TestUser } from './fixtures';
import { fetchRows } from './taskData';

/** A Wednesday on which London time is UTC. */
export const TODAY = '2024-03-06';
export const TOMORROW = '2024-03-07';

type Fixtures = {
  /** Creates tasks for `user` and opens the app at `time` on `TODAY`. */
  openToday: (time: string, drafts?: TaskDraft[], path?: string) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  async openToday({ page, user, openApp }, use) {
    await use(async (time, drafts = [], path = '/') => {
      await user.commitAndSync((context) => createTasks(context, drafts));
      await page.clock.install({ time: new Date(`${TODAY}T${time}Z`) });
      await openApp(page, user, path);
    });
  },
});

/** Returns the open tasks on the server, by title. */
export async function fetchTasksByTitle(user: TestUser) {
  return Object.fromEntries(listOpenTasks(await fetchRows(user)).map((task) => [task.title, task]));
}
