import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../theme';
import { SnackbarOffsetContext } from './snackbarContext';

/** Unlike `useIsFocused`, this returns true outside a navigator. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** The pinned footer of a `Screen`. While its screen is focused, snackbars appear above it. */
export function ScreenFooter({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const reserveOffset = useContext(SnackbarOffsetContext);
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isFocused && height > 0 ? reserveOffset?.(height) : undefined),
    [isFocused, height, reserveOffset],
  );

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
