import { setTimeout as sleep } from 'node:timers/promises';
import type { Job, ServerContext } from '../context';

async function repeatJob(context: ServerContext, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(context, signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    }
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job now and then at its interval. The returned function waits for them to stop. */
export function startJobs(context: ServerContext, jobs: readonly Job[]): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map((job) => repeatJob(context, job, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
