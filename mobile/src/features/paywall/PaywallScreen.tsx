import {
  getYearlySavingPercent,
  isPaidPlan,
  PAID_PLANS,
  PRO_FEATURES,
  type PaidPlan,
  type Plan,
  type PlanOffer,
  type ProFeature,
} from '@nowlane/core';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t, useFormatter } from '../../i18n';
import { playHaptic, SCREEN_PADDING, SPACING } from '../../theme';
import { takePendingCallback } from '../entitlement/useProGate';
import { CheckoutBanner } from './CheckoutBanner';
import { formatPrice } from './formatPrice';
import { PlanPicker } from './PlanPicker';
import { ProFeatureList } from './ProFeatureList';
import { useCheckout } from './useCheckout';
import { usePlanStatus } from './usePlanStatus';

const COLUMN_WIDTH = 480;

function getHeadline(plan: Plan, feature: ProFeature | undefined): string {
  if (isPaidPlan(plan)) return t('paywall.paidHeadline');
  if (plan === 'trial') return t('paywall.headline');
  return t(feature ? `entitlement.features.${feature}.locked` : 'paywall.endedHeadline');
}

function listUpgrades(offers: readonly PlanOffer[], plan: Plan): PlanOffer[] {
  const currentIndex = PAID_PLANS.findIndex((paidPlan) => paidPlan === plan);
  return offers.filter(({ id }) => PAID_PLANS.indexOf(id) > currentIndex);
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  // The parameter can come from a URL.
  const feature = PRO_FEATURES.find((name) => name === route.params?.feature);
  const { locale } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { plan, label } = usePlanStatus();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('yearly');

  function returnToFeature(): void {
    const onGranted = takePendingCallback();
    navigation.goBack();
    onGranted?.();
  }

  const checkout = useCheckout((outcome) => {
    playHaptic('success');
    showSnackbar({ message: t(`paywall.${outcome}`) });
    if (feature) returnToFeature();
  });
  useEffect(() => () => void takePendingCallback(), []);

  const { offers, pendingRequest, submitRequest } = checkout;
  const isPaid = isPaidPlan(plan);
  const isPurchasing = pendingRequest !== null && pendingRequest !== 'restore';
  // A plan that arrives from another device unlocks the feature while this screen is open.
  const canContinue = feature !== undefined && isPaid;
  const upgrades = canContinue ? [] : listUpgrades(offers.data ?? [], plan);
  const offer = upgrades.find(({ id }) => id === selectedPlan) ?? upgrades[0];

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t('paywall.title')}
          backIcon="x"
          backLabel={t('common.close')}
          onBack={navigation.goBack}
          actions={
            <Button
              variant="text"
              compact
              label={t('paywall.restore')}
              loading={pendingRequest === 'restore'}
              disabled={isPurchasing}
              onPress={() => submitRequest('restore')}
            />
          }
        />
      }
      footer={
        <View style={styles.footer}>
          <CheckoutBanner checkout={checkout} />
          {canContinue && <Button label={t('common.continue')} onPress={returnToFeature} />}
          {offer && (
            <>
              <Button
                label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.purchase')}
                loading={isPurchasing}
                disabled={pendingRequest === 'restore'}
                onPress={() => submitRequest(offer.id)}
              />
              <Text variant="caption" color="textSecondary" align="center">
                {t(`paywall.terms.${offer.id}`, { price: formatPrice(offer, locale) })}
              </Text>
            </>
          )}
        </View>
      }
    >
      <View style={styles.headline}>
        <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
          {getHeadline(plan, feature)}
        </Text>
        <View style={styles.status}>
          <Icon
            name={isPaid ? 'check-circle' : 'clock'}
            size={16}
            color={isPaid ? 'success' : 'accent'}
          />
          <Text variant="row" color={isPaid ? 'success' : 'accent'} style={styles.statusLabel}>
            {label}
          </Text>
        </View>
      </View>
      {offer && (
        <PlanPicker
          offers={upgrades}
          yearlySavingPercent={getYearlySavingPercent(offers.data ?? [])}
          value={offer.id}
          onChange={(nextPlan) => !isPurchasing && setSelectedPlan(nextPlan)}
        />
      )}
      {!isPaid && offers.isPending && <LoadingState style={styles.loading} />}
      {!isPaid && offers.isLoadingError && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message={t('paywall.plansFailed')}
          detail={getErrorMessage(offers.error)}
          actionLabel={t('common.retry')}
          onAction={() => void offers.refetch()}
        />
      )}
      <SectionHeader title={t(isPaid ? 'paywall.proIncludes' : 'paywall.proAdds')} />
      <ProFeatureList firstFeature={feature} />
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {t('paywall.alwaysFree')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: COLUMN_WIDTH + 2 * SCREEN_PADDING },
  headline: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusLabel: { flex: 1 },
  loading: { flexGrow: 0, minHeight: 94 },
  note: { marginTop: SPACING.md, paddingHorizontal: 2 },
  footer: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: SPACING.sm },
});
