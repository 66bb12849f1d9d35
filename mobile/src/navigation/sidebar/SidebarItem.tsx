import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../components/Dot';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../theme';

const ICON_SIZE = 19;

type SidebarItemProps = {
  label: string;
  detail?: string;
  icon?: IconName;
  dotColor?: string;
  isCurrent?: boolean;
  onPress: () => void;
};

export function SidebarItem({
  label,
  detail,
  icon,
  dotColor,
  isCurrent,
  onPress,
}: SidebarItemProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = dotColor ? 'text' : 'textSecondary';
  const color = isCurrent ? 'accent' : defaultColor;
  return (
    <Touchable
      feedback={isCurrent ? 'opacity' : 'highlight'}
      selected={isCurrent}
      onPress={onPress}
      style={[styles.item, isCurrent && { backgroundColor: colors.accentBackground }]}
    >
      <View style={styles.leading}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={color} />}
        {dotColor ? <Dot color={dotColor} /> : null}
      </View>
      <View style={styles.labels}>
        <Text variant="row" color={color} numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
  leading: { width: ICON_SIZE, alignItems: 'center' },
  labels: { flex: 1 },
});
