import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { BORDER_WIDTH, useTheme } from '../../../theme';
import { useGrid } from './gridContext';
import { GridText } from './GridText';

const HOUR_COUNT = 24;
const ROW_HEIGHT = 24;

export const HourLines = memo(function HourLines(): ReactNode {
  const { colors } = useTheme();
  const { formatHour } = useFormatter();
  const { minuteHeight, gutterWidth, zone } = useGrid();

  return Array.from({ length: HOUR_COUNT }, (_, index) => (
    <View
      key={index}
      aria-hidden
      style={[styles.row, { top: index * 60 * minuteHeight - ROW_HEIGHT / 2 }]}
    >
      <GridText color="textSecondary" style={{ width: gutterWidth - 2 }}>
        {formatHour((index + zone.settings.dayStartHour) % HOUR_COUNT)}
      </GridText>
      <View style={[styles.line, { backgroundColor: colors.border }]} />
    </View>
  ));
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: BORDER_WIDTH },
});
