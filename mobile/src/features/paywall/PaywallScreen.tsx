import {
  getYearlySavingPercent,
  isPaidPlan,
  PAID_PLANS,
  PRO_FEATURES,
  type PaidPlan,
  type Plan,
} from '@nowlane/core';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t, useFormatter } from '../../i18n';
import type { StoreOffer } from '../../services/billing';
import { playHaptic, SCREEN_PADDING, SPACING } from '../../theme';
import { takePendingCallback } from '../entitlement/useProGate';
import { CheckoutBanner } from './CheckoutBanner';
import { formatPrice } from './formatPrice';
import { PaywallHeadline } from './PaywallHeadline';
import { PlanPicker } from './PlanPicker';
import { ProFeatureList } from './ProFeatureList';
import { useCheckout } from './useCheckout';
import { usePlanStatus } from './usePlanStatus';

const COLUMN_WIDTH = 480;

function listUpgrades(offers: readonly StoreOffer[], plan: Plan): StoreOffer[] {
  const currentIndex = PAID_PLANS.findIndex((paidPlan) => paidPlan === plan);
  return offers.filter(({ id }) => PAID_PLANS.indexOf(id) > currentIndex);
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  // The parameter can come from a URL.
  const feature = PRO_FEATURES.find((name) => name === route.params?.feature);
  const { locale } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const { plan } = usePlanStatus();
  const [selectedPlan, setSelectedPlan] = useState<PaidPlan>('yearly');
  // A subscriber sees offers only on request, so a second tap on Purchase cannot buy another plan.
  const [planToUpgrade, setPlanToUpgrade] = useState<Plan>();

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
  const upgrades = listUpgrades(offers.data ?? [], plan);
  const offer =
    !isPaid || planToUpgrade === plan
      ? (upgrades.find(({ id }) => id === selectedPlan) ?? upgrades[0])
      : undefined;

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <View style={styles.column}>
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
        </View>
      }
      footer={
        <View style={styles.column}>
          <CheckoutBanner checkout={checkout} />
          {isPaid && !offer && (
            <>
              {upgrades.length > 0 && (
                <Button
                  variant="text"
                  label={t('paywall.changePlan')}
                  onPress={() => setPlanToUpgrade(plan)}
                />
              )}
              <Button label={t('common.done')} onPress={returnToFeature} />
            </>
          )}
          {offer && (
            <>
              <Button
                label={t(isPurchasing ? 'paywall.purchasing' : 'paywall.purchase')}
                loading={isPurchasing}
                disabled={!offer.isPurchasable || pendingRequest === 'restore'}
                onPress={() => submitRequest(offer.id)}
              />
              <Text variant="caption" color="textSecondary" align="center">
                {offer.isPurchasable
                  ? t(`paywall.terms.${offer.id}`, { price: formatPrice(offer, locale) })
                  : t('paywall.notices.unavailable')}
              </Text>
            </>
          )}
        </View>
      }
    >
      <PaywallHeadline feature={feature} />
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
        {t(isPaid && plan !== 'lifetime' ? 'paywall.manageSubscription' : 'paywall.alwaysFree')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: COLUMN_WIDTH + 2 * SCREEN_PADDING },
  loading: { flexGrow: 0, minHeight: 94 },
  note: { marginTop: SPACING.md, paddingHorizontal: 2 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: SPACING.sm },
});
