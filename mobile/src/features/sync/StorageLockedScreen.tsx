import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useAccountManager } from '../../store/hooks';

export function StorageLockedScreen(): ReactNode {
  const accountManager = useAccountManager();
  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <EmptyState
        illustration="lock"
        title={t('sync.lockedTitle')}
        message={t('sync.lockedMessage')}
        actionLabel={t('sync.useHere')}
        onAction={() => void accountManager.restoreSession({ stealLock: true })}
      />
    </Screen>
  );
}
