import {
  createDraftTasks,
  createNextDraft,
  isProAssignment,
  resolveDraft,
  validateDraftTasks,
  type DraftError,
  type DraftTask,
  type QuickAddDraft,
} from '@nowlane/core';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { t } from '../../i18n';
import type { Commit } from '../../store/commitAction';
import { useAccount } from '../../store/hooks';
import { playHaptic } from '../../theme';
import { useProGate } from '../entitlement/useProGate';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit, type Confirmation } from '../undo/useCommit';
import { DraftTaskBadges } from './DraftTaskBadges';
import { useQuickAdd } from './useQuickAdd';

type CompletedSave = Commit & { draft: QuickAddDraft; confirmation: Confirmation };

type DraftSaving = {
  /** Why the current draft was refused. The next edit clears it. */
  error: DraftError | null;
  /** Describes the last save that kept the sheet open. */
  confirmation: Confirmation | null;
  /** Returns whether the draft was saved. */
  saveDraft: (confirmationTarget: 'sheet' | 'snackbar') => boolean;
  undoSave: () => void;
};

function createConfirmation(tasks: readonly DraftTask[]): Confirmation {
  const [task] = tasks;
  if (!task || tasks.length > 1)
    return { message: t('quickAdd.addedCount', { count: tasks.length }) };
  return {
    message: t('quickAdd.added', { title: abbreviateTitle(task.title) }),
    detail: <DraftTaskBadges task={task} />,
  };
}

export function useSaveDraft(
  draft: QuickAddDraft,
  setDraft: (draft: QuickAddDraft) => void,
  closeSheet: () => void,
): DraftSaving {
  const account = useAccount();
  const commit = useCommit();
  const { hasPro, requirePro } = useProGate();
  const { openQuickAdd } = useQuickAdd();
  const [refusal, setRefusal] = useState<{ draft: QuickAddDraft; error: DraftError } | null>(null);
  const [lastSave, setLastSave] = useState<CompletedSave | null>(null);

  function saveDraft(confirmationTarget: 'sheet' | 'snackbar'): boolean {
    const context = account.getContext();
    const { tasks } = resolveDraft(context, draft);
    const error = validateDraftTasks(tasks);
    if (error) {
      playHaptic('warning');
      setRefusal({ draft, error });
      return false;
    }
    if (!hasPro && tasks.some((task) => isProAssignment(context, task))) {
      // The draft stays on the device, so the sheet reopens with it.
      closeSheet();
      requirePro('collaboration', () => openQuickAdd(draft.defaults));
      return false;
    }

    const confirmation = createConfirmation(tasks);
    const result = commit(
      (current) => createDraftTasks(current, tasks),
      confirmationTarget === 'snackbar' ? confirmation : undefined,
    );
    if (!result) return false;
    if (confirmationTarget === 'sheet')
      AccessibilityInfo.announceForAccessibility(confirmation.message);
    playHaptic('light');
    setLastSave({ ...result, draft, confirmation });
    setDraft(createNextDraft(context, draft, tasks));
    return true;
  }

  /** Returns the saved text to the field, unless the next task is already being typed. */
  function undoSave(): void {
    if (!lastSave) return;
    commit(lastSave.inverseAction);
    if (!draft.text.trim()) setDraft(lastSave.draft);
    setLastSave(null);
  }

  return {
    error: refusal?.draft === draft ? refusal.error : null,
    confirmation: lastSave?.confirmation ?? null,
    saveDraft,
    undoSave,
  };
}
