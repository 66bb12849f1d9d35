import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'backgroundSync';
/** The shortest interval that the platforms allow. iOS often waits much longer. */
const INTERVAL_MIN = 15;

export type BackgroundSync = {
  /** Must be called once, at module scope. `runSync` resolves with whether it succeeded. */
  setHandler: (runSync: () => Promise<boolean>) => void;
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

export const backgroundSync: BackgroundSync | null = {
  setHandler(runSync) {
    defineTask(TASK_NAME, async () =>
      (await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN })
      : unregisterTaskAsync(TASK_NAME),
};
