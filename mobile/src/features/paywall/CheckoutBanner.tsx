import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import type { Checkout } from './useCheckout';

/** Explains why the latest purchase or restore has not succeeded. */
export function CheckoutBanner({ checkout }: { checkout: Checkout }): ReactNode {
  const { lastRequest, notice, error, submitRequest } = checkout;
  if (!lastRequest || !(notice || error)) return null;

  const isFailure = error !== null || notice === 'declined';
  return (
    <Banner
      tone={isFailure ? 'danger' : 'neutral'}
      icon={isFailure ? 'alert-circle' : 'info'}
      message={notice ? t(`paywall.notices.${notice}`) : getErrorMessage(error)}
      detail={error && lastRequest !== 'restore' ? t('paywall.chargedHint') : undefined}
      actionLabel={isFailure || notice === 'slow' ? t('common.retry') : undefined}
      onAction={() => submitRequest(lastRequest)}
    />
  );
}
