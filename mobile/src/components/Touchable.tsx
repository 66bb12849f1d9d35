import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'disabled'> & {
  onPress?: () => void;
  disabled?: boolean;
  /** The state of a toggle button. Other roles take `aria-checked` or `aria-selected`. */
  selected?: boolean;
  /** `highlight` tints the background and suits rows; `opacity` suits filled controls. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** Returns the props whose name or availability differs between the browser and native. */
function getPlatformProps({ role, selected, disabled, onPress }: TouchableProps): object {
  if (Platform.OS !== 'web') return { 'aria-selected': selected };
  if (role === 'button') return { 'aria-pressed': selected };
  return {
    // react-native-web activates only the button role with the space bar.
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!disabled && !event.repeat) onPress?.();
    },
  };
}

/** The base of every control. The theme draws the keyboard focus ring. */
export function Touchable({
  role = 'button',
  feedback = 'opacity',
  selected,
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  const { colors, scheme } = useTheme();

  function getStateStyle({ pressed, hovered }: PressableStateCallbackType): ViewStyle | null {
    if (disabled) return styles.disabled;
    if (!pressed && !hovered) return null;
    if (feedback === 'highlight')
      return { backgroundColor: pressed ? colors.pressed : colors.hovered };
    return pressed ? styles.pressed : styles[`${scheme}Hovered`];
  }

  return (
    <Pressable
      {...getPlatformProps({ role, selected, disabled, onPress })}
      {...props}
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={(state) => [style, getStateStyle(state)]}
    />
  );
}

const styles = StyleSheet.create({
  // A pointer can rest on a control, so hovering must not lower its contrast as opacity would.
  lightHovered: { filter: 'brightness(0.96)' },
  darkHovered: { filter: 'brightness(1.04)' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
