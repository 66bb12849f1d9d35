import {
  getRow,
  listCalendarEntries,
  PROJECT_COLOURS,
  type AccountContext,
  type CalendarEntry,
  type LocalDate,
} from '@nowlane/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery, useDeviceValue } from '../../store/hooks';
import { CALENDAR_PREFERENCES } from './calendarPreferences';

export type ColoredEntry = CalendarEntry & { color: string };

function areEntriesEqual(a: ColoredEntry[], b: ColoredEntry[]): boolean {
  return replaceEqualDeep(a, b) === a;
}

/** Returns the entries that the preferences show, each with its project's colour. */
export function useCalendarEntries(firstDate: LocalDate, lastDate: LocalDate): ColoredEntry[] {
  const [{ showsCompleted, showsPreviews }] = useDeviceValue(CALENDAR_PREFERENCES);
  const listEntries = useCallback(
    (context: AccountContext) => {
      const isStateShown = { open: true, done: showsCompleted, preview: showsPreviews };
      return listCalendarEntries(context, { firstDate, lastDate })
        .filter(({ state }) => isStateShown[state])
        .map((entry) => ({
          ...entry,
          color:
            getRow(context.rows, 'project', entry.task.projectId)?.colour ?? PROJECT_COLOURS[0],
        }));
    },
    [firstDate, lastDate, showsCompleted, showsPreviews],
  );
  return useAccountQuery(listEntries, areEntriesEqual);
}
