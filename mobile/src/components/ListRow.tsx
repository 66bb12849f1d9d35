import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_PADDING, SPACING, type ColorToken } from '../theme';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children' | 'feedback'> & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  dotColor?: string;
  /** The colour of the title and the icon. */
  color?: ColorToken;
  leading?: ReactNode;
  /** Replaces the default chevron. It may be interactive only in a row without `onPress`. */
  trailing?: ReactNode;
  chevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  dotColor,
  color,
  leading,
  trailing,
  onPress,
  chevron = onPress !== undefined && !trailing,
  style,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
      {dotColor ? (
        <View style={styles.dot}>
          <Dot color={dotColor} size={10} />
        </View>
      ) : null}
      <View style={styles.labels}>
        <Text variant="row" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && (
        <Icon name="chevron-right" size={18} color="textSecondary" style={styles.chevron} />
      )}
    </>
  );

  return onPress ? (
    <Touchable {...props} feedback="highlight" onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
  },
  dot: { width: 20, alignItems: 'center' },
  labels: { flex: 1, paddingVertical: 10 },
  value: { maxWidth: '45%' },
  chevron: { marginLeft: -SPACING.xs },
});
