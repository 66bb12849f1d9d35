import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useAccount, useAccountManager, useAccountState } from '../../store/hooks';

/** Shown until this device has pulled the account once. */
export function FirstSyncScreen(): ReactNode {
  const { requestSync } = useAccount();
  const accountManager = useAccountManager();
  const isOffline = useAccountState(({ status }) => status.isOffline);
  const count = useAccountState(({ replica }) => replica.remainingRowCount);

  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      {isOffline ? (
        <EmptyState
          illustration="offline"
          title={t('sync.firstSyncOfflineTitle')}
          message={t('sync.firstSyncOffline')}
          actionLabel={t('common.retry')}
          onAction={() => void requestSync()}
        >
          <Button
            variant="text"
            label={t('auth.signOut')}
            onPress={() => void accountManager.signOut('unsentChanges')}
          />
        </EmptyState>
      ) : (
        <LoadingState
          message={count > 0 ? t('sync.firstSyncProgress', { count }) : t('sync.firstSync')}
        />
      )}
    </Screen>
  );
}
