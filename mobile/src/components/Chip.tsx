import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../theme';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_HEIGHT = 32;
const TOUCH_INSET = (MIN_TOUCH_SIZE - VISIBLE_HEIGHT) / 2;

/** How far the touch target extends past the layout box, so that wrapped rows are 8 apart. */
export const CHIP_OVERFLOW = TOUCH_INSET - SPACING.sm / 2;

const FOREGROUNDS = {
  default: 'text',
  accent: 'accent',
  muted: 'textSecondary',
  warning: 'warning',
} as const;

export type ChipProps = {
  label: string;
  /** The state of a chip that toggles. For a chip that shows a value, use `variant="accent"`. */
  selected?: boolean;
  /** `accent` shows a value that is set, and `muted` one that is not. */
  variant?: keyof typeof FOREGROUNDS;
  icon?: IconName;
  dotColor?: string;
  dropdown?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Adds a separate button, named `removeLabel` or "Remove <label>". */
  onRemove?: () => void;
  removeLabel?: string;
  'aria-label'?: string;
  testID?: string;
};

export function Chip({
  label,
  selected,
  variant = 'default',
  icon,
  dotColor,
  dropdown = false,
  disabled,
  onPress,
  onRemove,
  removeLabel,
  'aria-label': ariaLabel,
  testID,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = FOREGROUNDS[selected ? 'accent' : variant];
  const fill =
    foreground === 'accent'
      ? { backgroundColor: colors.accentBackground, borderColor: colors.accentBorder }
      : { backgroundColor: colors.surface, borderColor: colors.border };
  const bodyStyle = [styles.body, onRemove && styles.removableBody];
  const content = (
    <>
      <View style={[styles.background, fill]} />
      {dotColor ? <Dot color={dotColor} /> : null}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {dropdown && <Icon name="chevron-down" size={14} color={foreground} />}
    </>
  );

  return (
    <View style={styles.chip} testID={testID}>
      {onPress ? (
        <Touchable
          aria-label={ariaLabel}
          selected={selected}
          disabled={disabled}
          onPress={onPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onRemove && (
        <Touchable
          aria-label={removeLabel ?? t('common.removeItem', { label })}
          disabled={disabled}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <Icon name="x" size={14} color={foreground} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', maxWidth: '100%', marginVertical: -CHIP_OVERFLOW },
  body: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + BORDER_WIDTH,
    paddingVertical: TOUCH_INSET + SPACING.xs,
    borderRadius: RADII.full,
  },
  removableBody: { paddingRight: 34 },
  background: {
    position: 'absolute',
    top: TOUCH_INSET,
    bottom: TOUCH_INSET,
    left: 0,
    right: 0,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
  // Covers the body's right padding and most of the gap to the next chip.
  removeButton: {
    width: MIN_TOUCH_SIZE,
    marginLeft: 7 - MIN_TOUCH_SIZE,
    marginRight: -7,
    paddingLeft: 11,
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
