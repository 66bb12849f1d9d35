import { createTasks } from '@nowlane/core';
import type { ReactNode } from 'react';
import { translateErrorCode } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { refusalsDismissed } from '../../store/replica';
import type { Refusal } from '../../store/sync/refusal';
import { useCommit } from '../undo/useCommit';

export function RefusalBanner({ refusals }: { refusals: readonly Refusal[] }): ReactNode {
  const { store } = useAccount();
  const commit = useCommit();
  const texts = refusals.flatMap((refusal) => refusal.texts);
  const reasons = new Set(refusals.map(({ error }) => translateErrorCode(error.code)));

  function dismissRefusals(): void {
    store.dispatch(refusalsDismissed(refusals));
  }

  function saveCopies(): void {
    const drafts = texts.map((text) => ({
      ...text,
      title: text.title || t('sync.recoveredTitle'),
    }));
    const message = t('sync.copyKept', { count: drafts.length });
    if (commit((context) => createTasks(context, drafts), { message })) dismissRefusals();
  }

  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      message={t('sync.refused', { count: refusals.length })}
      detail={Array.from(reasons).join(' ')}
      actionLabel={texts.length > 0 ? t('sync.keepCopy') : undefined}
      onAction={saveCopies}
      onDismiss={dismissRefusals}
    />
  );
}
