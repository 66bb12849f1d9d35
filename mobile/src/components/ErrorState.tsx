import type { ReactNode } from 'react';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { message: string; onRetry?: () => void };

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration="offline"
      title={t('common.errorTitle')}
      message={message}
      actionLabel={t('common.retry')}
      actionIcon="refresh-cw"
      onAction={onRetry}
    />
  );
}
