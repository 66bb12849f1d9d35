import type { Action } from '@nowlane/core';
import type { ImportCounts, ImportPlan } from '@nowlane/core/import';
import { useState } from 'react';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { yieldToRenderer } from './yieldToRenderer';

/** Long enough to look at the imported tasks first. */
const UNDO_DURATION_MS = 30_000;

type ImportRun = {
  /** From 0 to 1; `null` before the import starts. */
  progress: number | null;
  runImport: (plan: ImportPlan) => Promise<void>;
};

function describeResult({ newTasks, updatedTasks }: ImportCounts): string {
  const added = t('importExport.result.added', { count: newTasks });
  if (updatedTasks === 0) return newTasks > 0 ? added : t('importExport.result.other');
  return t(`importExport.result.${newTasks > 0 ? 'both' : 'updated'}`, {
    added,
    count: updatedTasks,
  });
}

/** Commits the steps of a plan under one Undo. A step that fails reverts the earlier ones. */
export function useRunImport(): ImportRun {
  const account = useAccount();
  const { showSnackbar } = useSnackbar();
  const [progress, setProgress] = useState<number | null>(null);

  async function revertSteps(inverseActions: readonly Action[]): Promise<void> {
    for (const action of inverseActions) {
      account.commit(action);
      await yieldToRenderer();
    }
  }

  async function runImport({ steps, counts }: ImportPlan): Promise<void> {
    const inverseActions: Action[] = [];
    try {
      for (const [index, step] of steps.entries()) {
        setProgress(index / steps.length);
        await yieldToRenderer();
        inverseActions.unshift(account.commit(step).inverseAction);
      }
    } catch (error) {
      console.error(error);
      await revertSteps(inverseActions);
      return void showSnackbar({ message: t('importExport.result.failed') });
    }
    showSnackbar({
      message: describeResult(counts),
      durationMs: UNDO_DURATION_MS,
      actionLabel: t('common.undo'),
      onAction: () => void revertSteps(inverseActions),
    });
  }

  return { progress, runImport };
}
