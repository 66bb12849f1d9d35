import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ROW_PADDING, SPACING, type ColorToken } from '../../theme';

type ReminderListRowProps = {
  title: string;
  detail: string;
  detailColor?: ColorToken;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
};

/** Unlike `ListRow`, it is pressable and also has controls at both ends. */
export function ReminderListRow({
  title,
  detail,
  detailColor = 'textSecondary',
  icon,
  leading,
  trailing,
  onPress,
}: ReminderListRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {icon ? <Icon name={icon} color={detailColor} /> : leading}
      </View>
      <Touchable onPress={onPress} style={styles.labels}>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: ROW_PADDING,
    paddingRight: SPACING.xs,
  },
  leading: { width: 24, alignItems: 'center', zIndex: 1 },
  labels: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
