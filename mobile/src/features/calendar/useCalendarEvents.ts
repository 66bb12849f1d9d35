import {
  addDays,
  addMonths,
  mergeCalendarResults,
  MINUTE_MS,
  type AccountContext,
  type CalendarEvent,
  type CalendarRange,
  type CalendarResult,
  type LocalDate,
} from '@nowlane/core';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchCalendars } from '../../api/calendar';
import type { HttpClient } from '../../api/httpClient';
import { fetchIntegrations } from '../../api/integrations';
import {
  useAccount,
  useAccountQuery,
  useAccountState,
  useDeviceValue,
  useToday,
} from '../../store/hooks';
import { selectHasPro } from '../entitlement/entitlementCache';
import { CALENDAR_CACHE, listCachedEvents } from './calendarCache';

export const CALENDAR_QUERY_KEY = ['calendars'] as const;

const CACHED_PAST_DAYS = 14;
const CACHED_FUTURE_DAYS = 42;
const STALE_TIME_MS = 5 * MINUTE_MS;
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

function getCachedRange(today: LocalDate): CalendarRange {
  return {
    firstDate: addDays(today, -CACHED_PAST_DAYS),
    lastDate: addDays(today, CACHED_FUTURE_DAYS),
  };
}

/** Covers every week that starts in the month of `date`, so paging shares one request. */
function getMonthRange(date: LocalDate): CalendarRange {
  const firstDate = `${date.slice(0, -2)}01`;
  return { firstDate, lastDate: addDays(addMonths(firstDate, 1), 6) };
}

/** Without Pro no events are read, but the calendars must be listed so they can be disconnected. */
async function fetchPausedCalendars(
  http: HttpClient,
  signal: AbortSignal,
): Promise<CalendarResult[]> {
  return (await fetchIntegrations(http, signal))
    .filter(({ provider }) => provider === 'gcal')
    .map((integration) => ({ integration, events: null }));
}

function useIsOnline(): boolean {
  return useAccountState(({ status }) => !status.isOffline);
}

/** Keeps `CALENDAR_CACHE` current while the caller is mounted. */
export function useCalendarRefresh(): UseQueryResult<null> {
  const account = useAccount();
  const today = useToday();
  const hasPro = useAccountState(selectHasPro);
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'cache', today, hasPro],
    async queryFn({ signal }) {
      const results = hasPro
        ? await fetchCalendars(account.http, getCachedRange(today), signal)
        : await fetchPausedCalendars(account.http, signal);
      const cache = account.getDeviceValue(CALENDAR_CACHE);
      const nextCache = replaceEqualDeep(cache, mergeCalendarResults(cache, results));
      account.setDeviceValue(CALENDAR_CACHE, nextCache);
      return null;
    },
    enabled: useIsOnline(),
    staleTime: STALE_TIME_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

type MonthResults = {
  results?: CalendarResult[];
  /** Whether the dates are outside `CALENDAR_CACHE` and their events cannot be fetched. */
  isUnavailable: boolean;
};

/** Fetches the month of `firstDate`, if `CALENDAR_CACHE` does not cover the dates. */
export function useMonthResults(firstDate: LocalDate, lastDate: LocalDate): MonthResults {
  const { http } = useAccount();
  const isOnline = useIsOnline();
  const canFetch = useAccountState(selectHasPro) && isOnline;
  const [cache] = useDeviceValue(CALENDAR_CACHE);
  const cachedRange = getCachedRange(useToday());
  const needsFetch =
    cache.length > 0 && (firstDate < cachedRange.firstDate || lastDate > cachedRange.lastDate);
  const monthRange = getMonthRange(firstDate);
  const { data, isError } = useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'month', monthRange],
    queryFn: ({ signal }) => fetchCalendars(http, monthRange, signal),
    enabled: canFetch && needsFetch,
    staleTime: STALE_TIME_MS,
  });
  if (!needsFetch) return { isUnavailable: false };
  return {
    results: data,
    isUnavailable: data?.some(({ events }) => !events) ?? (isError || !canFetch),
  };
}

/**
 * Returns the events of an inclusive range of up to seven logical dates. The weeks around today come
 * from `CALENDAR_CACHE` and work offline; other dates are fetched on demand.
 */
export function useCalendarEvents(
  firstDate: LocalDate,
  lastDate: LocalDate = firstDate,
): readonly CalendarEvent[] {
  const [cache] = useDeviceValue(CALENDAR_CACHE);
  const { results } = useMonthResults(firstDate, lastDate);
  useCalendarRefresh();

  return useAccountQuery(
    useCallback(
      (context: AccountContext) => {
        const calendars = results ? mergeCalendarResults(cache, results) : cache;
        return listCachedEvents(calendars, firstDate, lastDate, context);
      },
      [cache, results, firstDate, lastDate],
    ),
  );
}
