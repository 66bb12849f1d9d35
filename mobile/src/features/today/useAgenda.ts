import {
  getAgenda,
  listProjects,
  type AccountContext,
  type Agenda,
  type LocalDate,
} from '@nowlane/core';
import { useCallback, useEffect, useState } from 'react';
import { useAccountQuery, useDeviceValue, useToday } from '../../store/hooks';
import type { DeviceValue } from '../../store/deviceValues';
import { DURATIONS_MS } from '../../theme';
import { useCalendarEvents } from '../calendar/useCalendarEvents';

/** The tasks that the user declined with "Not now" on `date`, oldest first. */
export const SKIPPED_NOW_TASKS: DeviceValue<{ date: LocalDate; taskIds: string[] } | null> = {
  key: 'skippedNowTasks',
  defaultValue: null,
};

type AgendaState = {
  agenda: Agenda;
  projectId: string | null;
  setProjectId: (projectId: string | null) => void;
  skipTask: (taskId: string) => void;
  /** Keeps the current agenda briefly, so that the Now card can show its task as completed. */
  retainAgenda: () => void;
};

export function useAgenda(): AgendaState {
  const today = useToday();
  const events = useCalendarEvents(today);
  const [skippedTasks, setSkippedTasks] = useDeviceValue(SKIPPED_NOW_TASKS);
  const skippedTaskIds = skippedTasks?.date === today ? skippedTasks.taskIds : undefined;

  // The filter is not persisted, so that a forgotten one cannot hide tasks on the next launch.
  const [selectedProjectId, setProjectId] = useState<string | null>(null);
  const projectId = useAccountQuery(
    ({ rows }) => listProjects(rows).find(({ id }) => id === selectedProjectId)?.id ?? null,
  );

  const agenda = useAccountQuery(
    useCallback(
      (context: AccountContext) => getAgenda(context, { events, projectId, skippedTaskIds }),
      [events, projectId, skippedTaskIds],
    ),
  );

  const [retainedAgenda, setRetainedAgenda] = useState<Agenda | null>(null);
  useEffect(() => {
    if (!retainedAgenda) return;
    const timeout = setTimeout(() => setRetainedAgenda(null), DURATIONS_MS.long);
    return () => clearTimeout(timeout);
  }, [retainedAgenda]);

  function skipTask(taskId: string): void {
    const otherTaskIds = (skippedTaskIds ?? []).filter((id) => id !== taskId);
    setSkippedTasks({ date: today, taskIds: [...otherTaskIds, taskId] });
  }

  return {
    agenda: retainedAgenda ?? agenda,
    projectId,
    setProjectId,
    skipTask,
    retainAgenda: () => setRetainedAgenda(agenda),
  };
}
