import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { PERIODS, type Period } from './calendarPreferences';

type PeriodBarProps = {
  period: Period;
  onChangePeriod: (period: Period) => void;
  onStep: (direction: -1 | 1) => void;
  onToday: () => void;
};

export function PeriodBar({ period, onChangePeriod, onStep, onToday }: PeriodBarProps): ReactNode {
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
          onPress={() => onStep(-1)}
        />
        <Chip label={t('format.today')} aria-label={t('calendar.goToToday')} onPress={onToday} />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t(`calendar.next.${period}`)}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  periods: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Aligns the chevrons, and not their touch targets, with the screen's padding.
  steps: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
});
