import {
  openDraft,
  resolveDraft,
  type AccountContext,
  type QuickAddDefaults,
  type QuickAddDraft,
  type ResolvedDraft,
} from '@nowlane/core';
import { useCallback, useState } from 'react';
import type { DeviceValue } from '../../store/deviceValues';
import { useAccount, useAccountQuery } from '../../store/hooks';

const STORED_DRAFT: DeviceValue<QuickAddDraft | null> = {
  key: 'quickAddDraft',
  defaultValue: null,
};

type DraftState = {
  draft: QuickAddDraft;
  resolvedDraft: ResolvedDraft;
  setDraft: (draft: QuickAddDraft) => void;
};

/** Every edit is stored on the device. Nothing subscribes to it, so typing renders only the caller. */
export function useDraft(defaults: QuickAddDefaults): DraftState {
  const account = useAccount();
  const [draft, setDraftState] = useState(() =>
    openDraft(account.getDeviceValue(STORED_DRAFT), defaults),
  );
  const resolvedDraft = useAccountQuery(
    useCallback((context: AccountContext) => resolveDraft(context, draft), [draft]),
  );

  function setDraft(nextDraft: QuickAddDraft): void {
    setDraftState(nextDraft);
    account.setDeviceValue(STORED_DRAFT, nextDraft);
  }

  return { draft, resolvedDraft, setDraft };
}
