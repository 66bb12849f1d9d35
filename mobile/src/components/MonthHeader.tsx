import type { LocalDate } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t, useFormatter } from '../i18n';
import { ROW_PADDING, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type MonthHeaderProps = {
  /** Any date in the month. */
  month: LocalDate;
  /** An omitted handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
};

/** The title, paging buttons and weekday names above a month grid. */
export function MonthHeader({ month, onPrevious, onNext }: MonthHeaderProps): ReactNode {
  const { formatMonthYear, formatWeekday, weekdays } = useFormatter();
  return (
    <View>
      <View style={styles.row}>
        <Text aria-live="polite" variant="button" style={styles.title}>
          {formatMonthYear(month)}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('pickers.previousMonth')}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('pickers.nextMonth')}
          disabled={!onNext}
          onPress={onNext}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: ROW_PADDING },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
});
