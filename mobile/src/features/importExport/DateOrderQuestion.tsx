import type { AmbiguousDate, ImportOptions } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';

const DATE_ORDERS = ['dmy', 'mdy'] as const;

type DateOrderQuestionProps = {
  date: AmbiguousDate;
  value: ImportOptions['dateOrder'];
  onChange: (dateOrder: ImportOptions['dateOrder']) => void;
};

export function DateOrderQuestion({ date, value, onChange }: DateOrderQuestionProps): ReactNode {
  const { formatDayMonth } = useFormatter();
  return (
    <Card variant={value ? 'default' : 'accent'} style={styles.card}>
      <Text variant="row">{t('importExport.preview.dateQuestion', { text: date.text })}</Text>
      <Text variant="caption" color="textSecondary">
        {t('importExport.preview.dateQuestionHint')}
      </Text>
      <View style={styles.options}>
        {DATE_ORDERS.map((dateOrder) => (
          <Chip
            key={dateOrder}
            label={formatDayMonth(date[dateOrder])}
            selected={value === dateOrder}
            onPress={() => onChange(dateOrder)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
