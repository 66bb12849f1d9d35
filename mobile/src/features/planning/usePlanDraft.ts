import {
  buildDayPlan,
  getDayCommitments,
  getPlanningWindow,
  listSuggestions,
  preselectSuggestions,
  roundUpToStep,
  toEpochMs,
  toInstant,
  updateTask,
  type AccountContext,
  type DayCommitments,
  type DayPlan,
  type Instant,
  type PinnedBlock,
  type Suggestion,
} from '@nowlane/core';
import { useMemo, useState } from 'react';
import { useAccountQuery } from '../../store/hooks';
import { useCalendarEvents } from '../calendar/useCalendarEvents';
import type { PlanFlow } from './usePlanFlow';

export type PlanDraft = {
  commitments: DayCommitments;
  suggestions: readonly Suggestion[];
  selectedTaskIds: ReadonlySet<string>;
  plan: DayPlan;
  /** Whether time remains between the end of the default window and the end of the day. */
  canIncludeEvening: boolean;
  includesEvening: boolean;
  setIncludesEvening: (includesEvening: boolean) => void;
  setSelected: (taskIds: readonly string[], isSelected: boolean) => void;
  /** A start in the past becomes the next possible start. */
  pinBlock: (taskId: string, startAt: Instant) => void;
  /** Stores the estimate at once, as the Choose step does. */
  resizeBlock: (taskId: string, estimateMin: number) => void;
};

function selectContext(context: AccountContext): AccountContext {
  return context;
}

/** The selection and the dragged blocks. Neither is stored until the user accepts the plan. */
export function usePlanDraft({ date, decisions, commitStep }: PlanFlow): PlanDraft {
  const context = useAccountQuery(selectContext);
  const events = useCalendarEvents(date);
  const [includesEvening, setIncludesEvening] = useState(false);
  const commitments = useMemo(
    () => getDayCommitments(context, date, events, includesEvening),
    [context, date, events, includesEvening],
  );
  const suggestions = useMemo(
    // A task that was just deferred without a date is excluded from the suggestions.
    () =>
      listSuggestions(context, date).filter(
        ({ task }) => !decisions.some(({ taskId }) => taskId === task.id),
      ),
    [context, date, decisions],
  );
  const [selection, setSelection] = useState<Record<string, boolean>>(() =>
    Object.fromEntries(
      preselectSuggestions(context, commitments, suggestions).map(({ id }) => [id, true]),
    ),
  );
  const [pinnedBlocks, setPinnedBlocks] = useState<Record<string, PinnedBlock>>({});

  const tasks = useMemo(
    () => [
      ...commitments.flexibleTasks.filter(({ id }) => selection[id] ?? true),
      ...suggestions.map(({ task }) => task).filter(({ id }) => selection[id]),
    ],
    [commitments, suggestions, selection],
  );
  const plan = useMemo(
    () => buildDayPlan(context, commitments, { tasks, pinnedBlocks }),
    [context, commitments, tasks, pinnedBlocks],
  );

  return {
    commitments,
    suggestions,
    selectedTaskIds: new Set(tasks.map(({ id }) => id)),
    plan,
    canIncludeEvening:
      getPlanningWindow(context, date, true).endMs > getPlanningWindow(context, date).endMs,
    includesEvening,
    setIncludesEvening,
    setSelected(taskIds, isSelected) {
      setSelection({ ...selection, ...Object.fromEntries(taskIds.map((id) => [id, isSelected])) });
    },
    pinBlock(taskId, startAt) {
      const startMs = Math.max(toEpochMs(startAt), roundUpToStep(toEpochMs(context.now)));
      setPinnedBlocks({
        ...pinnedBlocks,
        [taskId]: { ...pinnedBlocks[taskId], startAt: toInstant(startMs) },
      });
    },
    resizeBlock(taskId, estimateMin) {
      const block = plan.blocks.find((candidate) => candidate.taskId === taskId);
      if (block && block.placement !== 'fixed') {
        const startAt = toInstant(block.startMs);
        setPinnedBlocks({ ...pinnedBlocks, [taskId]: { startAt, isResized: true } });
      }
      commitStep((current) => updateTask(current, taskId, { estimateMin }));
    },
  };
}
