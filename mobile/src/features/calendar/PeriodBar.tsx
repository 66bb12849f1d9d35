import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { SPACING, useLayout } from '../../theme';
import { PERIODS, type Period } from './calendarPreferences';

const MIN_WIDTH_WITH_TODAY_LABEL = 350;

type PeriodBarProps = {
  period: Period;
  onChangePeriod: (period: Period) => void;
  onStep: (direction: -1 | 1) => void;
  onToday: () => void;
};

export function PeriodBar({ period, onChangePeriod, onStep, onToday }: PeriodBarProps): ReactNode {
  const hasTodayLabel = useLayout().width >= MIN_WIDTH_WITH_TODAY_LABEL;
  return (
    <View style={styles.bar}>
      <View style={styles.periods}>
        {PERIODS.map((value) => (
          <Chip
            key={value}
            label={t(`calendar.periods.${value}`)}
            selected={value === period}
            onPress={() => onChangePeriod(value)}
          />
        ))}
      </View>
      <View style={styles.steps}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t(`calendar.previous.${period}`)}
          style={styles.stepButton}
          onPress={() => onStep(-1)}
        />
        {hasTodayLabel ? (
          <Chip label={t('format.today')} aria-label={t('calendar.goToToday')} onPress={onToday} />
        ) : (
          <IconButton
            variant="plain"
            icon="crosshair"
            label={t('calendar.goToToday')}
            onPress={onToday}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t(`calendar.next.${period}`)}
          style={styles.stepButton}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  periods: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  steps: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  // The touch targets extend into the surrounding space, so that the bar fits on one line.
  stepButton: { marginHorizontal: -SPACING.sm },
});
