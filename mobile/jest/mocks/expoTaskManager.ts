type Executor = (body: { data: unknown; error: null }) => Promise<unknown>;

export const taskExecutors = new Map<string, Executor>();

/** The OS service that each task is registered with, by task name. It outlives the process. */
export const taskRegistrations = new Map<string, string>();

export function registerTask(name: string, service: string) {
  if (!taskExecutors.has(name)) throw new Error(`The task ${name} is not defined`);
  taskRegistrations.set(name, service);
}

/** Runs the tasks of `service` as the OS would, and returns their results. */
export function runTasks(service: string, data: unknown = {}) {
  const names = [...taskRegistrations.keys()].filter(
    (name) => taskRegistrations.get(name) === service,
  );
  return Promise.all(names.map((name) => taskExecutors.get(name)!({ data, error: null })));
}

export const expoTaskManager = {
  defineTask: (name: string, executor: Executor) => void taskExecutors.set(name, executor),
  isTaskRegisteredAsync: async (name: string) => taskRegistrations.has(name),
  async unregisterTaskAsync(name: string) {
    if (!taskRegistrations.delete(name)) throw new Error(`The task ${name} is not registered`);
  },
};

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string, { minimumInterval }: { minimumInterval: number }) {
    if (minimumInterval < 15) throw new Error(`minimumInterval ${minimumInterval} is below 15`);
    registerTask(name, 'background');
  },
  unregisterTaskAsync: async (name: string) => void taskRegistrations.delete(name),
};
