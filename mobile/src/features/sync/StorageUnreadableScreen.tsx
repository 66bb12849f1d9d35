import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useAccountManager } from '../../store/hooks';

export function StorageUnreadableScreen(): ReactNode {
  const accountManager = useAccountManager();
  return (
    <Screen contentStyle={{ justifyContent: 'center' }}>
      <EmptyState
        illustration="offline"
        title={t('sync.unreadableTitle')}
        message={t('sync.unreadableMessage')}
        actionLabel={t('common.retry')}
        onAction={() => void accountManager.reloadAccount({ repair: false })}
      >
        <Button
          variant="text"
          label={t('sync.downloadAgain')}
          onPress={() => void accountManager.reloadAccount({ repair: true })}
        />
      </EmptyState>
    </Screen>
  );
}
