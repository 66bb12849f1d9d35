import { MONTHS_PER_YEAR, type PaidPlan, type PlanOffer } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter } from '../../i18n';
import { RADII, SPACING, useTheme } from '../../theme';
import { formatPrice } from './formatPrice';

/** At the default text size. Below it, the options are stacked. */
const MIN_ROW_LAYOUT_WIDTH = 360;

type PlanPickerProps = {
  offers: readonly PlanOffer[];
  yearlySavingPercent: number;
  value: PaidPlan;
  onChange: (plan: PaidPlan) => void;
};

export function PlanPicker({
  offers,
  yearlySavingPercent,
  value,
  onChange,
}: PlanPickerProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_LAYOUT_WIDTH;

  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.choosePlan')}
      style={[styles.group, isRow && styles.row]}
    >
      {offers.map((offer) => {
        const isSelected = offer.id === value;
        const monthlyPrice = formatPrice(
          { ...offer, price: offer.price / MONTHS_PER_YEAR },
          locale,
        );
        return (
          <Touchable
            key={offer.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(offer.id)}
            style={[
              styles.option,
              isRow ? styles.rowOption : styles.stackedOption,
              isSelected
                ? { backgroundColor: colors.accentBackground, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
              {t(`paywall.plans.${offer.id}`)}
            </Text>
            <View style={isRow ? styles.rowPrices : styles.stackedPrices}>
              <Text variant="heading" align="center" style={styles.price}>
                {formatPrice(offer, locale)}
              </Text>
              <Text variant="small" color="textSecondary" align="center">
                {t(`paywall.periods.${offer.id}`, { price: monthlyPrice })}
              </Text>
            </View>
            {offer.id === 'yearly' && yearlySavingPercent > 0 && (
              <View style={[styles.saving, { backgroundColor: colors.accent }]}>
                <Text variant="small" weight="bold" color="onAccent" maxFontSizeMultiplier={1.4}>
                  {t('paywall.saving', { percent: yearlySavingPercent })}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: SPACING.sm, rowGap: SPACING.md },
  row: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    gap: 2,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
  rowOption: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  stackedOption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  rowPrices: { gap: 2 },
  stackedPrices: { flexGrow: 1, alignItems: 'flex-end' },
  price: { fontSize: 18 },
  saving: {
    position: 'absolute',
    top: -10,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
  },
});
