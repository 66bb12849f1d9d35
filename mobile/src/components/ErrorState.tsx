import type { ReactNode } from 'react';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title?: string; message: string; onRetry?: () => void };

export function ErrorState({
  title = t('common.errorTitle'),
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration="offline"
      title={title}
      message={message}
      actionLabel={t('common.retry')}
      actionIcon="refresh-cw"
      onAction={onRetry}
    />
  );
}
