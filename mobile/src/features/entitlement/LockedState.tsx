import type { ProFeature } from '@nowlane/core';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { t } from '../../i18n';
import { useProGate } from './useProGate';

/** Takes the place of a Pro feature's content while `hasPro` is false. */
export function LockedState({ feature }: { feature: ProFeature }): ReactNode {
  const { requirePro } = useProGate();
  return (
    <EmptyState
      illustration="lock"
      title={t(`entitlement.features.${feature}.locked`)}
      message={t(`entitlement.features.${feature}.description`)}
      actionLabel={t('entitlement.seePlans')}
      onAction={() => requirePro(feature)}
    />
  );
}
