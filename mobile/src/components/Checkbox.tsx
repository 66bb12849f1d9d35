import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { HAS_NATIVE_DRIVER, MIN_TOUCH_SIZE, playHaptic, RADII, useTheme } from '../theme';
import { CHECKBOX_SIZE, CheckboxIndicator, type CheckboxIndicatorProps } from './CheckboxIndicator';
import { Touchable, type TouchableProps } from './Touchable';

const SPRING_START_SCALE = 0.7;

type CheckboxProps = CheckboxIndicatorProps &
  Pick<TouchableProps, 'disabled' | 'style' | 'testID'> & {
    /** The accessible name. */
    label: string;
    onChange: (checked: boolean) => void;
  };

/** Occupies `size` points in the layout; its touch target extends past that on every side. */
export function Checkbox({
  label,
  checked,
  color,
  size = CHECKBOX_SIZE,
  onChange,
  style,
  ...props
}: CheckboxProps): ReactNode {
  const { reduceMotion } = useTheme();
  // Created on press, so that mounting a list row allocates no animated node.
  const [scale, setScale] = useState<Animated.Value | null>(null);

  useEffect(() => {
    if (!scale) return;
    const animation = Animated.spring(scale, {
      toValue: 1,
      stiffness: 500,
      damping: 18,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  function toggleChecked(): void {
    playHaptic('light');
    if (!reduceMotion) setScale(new Animated.Value(SPRING_START_SCALE));
    onChange(!checked);
  }

  const indicator = <CheckboxIndicator checked={checked} color={color} size={size} />;
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggleChecked}
      style={[styles.target, { margin: (size - MIN_TOUCH_SIZE) / 2 }, style]}
    >
      {scale ? (
        <Animated.View style={{ transform: [{ scale }] }}>{indicator}</Animated.View>
      ) : (
        indicator
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    zIndex: 1,
  },
});
