import { MINUTE_MS, ServiceError } from '@nowlane/core';
import { Piscina } from 'piscina';
import { FEED_WORKER } from '../paths';
import type { CalendarProvider } from './calendarProvider';
import { downloadFeed, type DownloadOptions } from './downloadFeed';
import type { FeedParseRequest, FeedParseResult } from './parseFeed';

const MAX_THREAD_COUNT = 2;
const MAX_HEAP_MB = 512;

export type FeedProviderOptions = DownloadOptions & { parseTimeoutMs?: number };

/** Reads iCalendar feeds. Parsing runs in worker threads, with limits on its time and memory. */
export function createFeedProvider({
  parseTimeoutMs = 15_000,
  ...downloadOptions
}: FeedProviderOptions = {}): CalendarProvider {
  const workers = new Piscina<FeedParseRequest, FeedParseResult>({
    ...FEED_WORKER,
    name: 'parseFeed',
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });

  async function parseInWorker(request: FeedParseRequest): Promise<FeedParseResult> {
    const signal = AbortSignal.timeout(parseTimeoutMs);
    try {
      return await workers.run(request, { signal });
    } catch (error) {
      const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      if (signal.aborted || isOutOfMemory) return { errorCode: 'CALENDAR_TOO_LARGE' };
      throw error;
    }
  }

  return {
    async readCalendar(address, query) {
      const text = await downloadFeed(address, downloadOptions);
      const result = await parseInWorker({ ...query, text });
      if ('errorCode' in result)
        throw new ServiceError(result.errorCode, 'The feed cannot be parsed');
      return result;
    },
    close: () => workers.destroy(),
  };
}
