import type { ReactNode } from 'react';
import { Animated, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { BORDER_WIDTH, RADII, SCREEN_PADDING, SPACING, useTheme } from '../theme';
import { EnterTransition } from './EnterTransition';
import { GestureRoot } from './GestureRoot';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { ModalPathContext, useModalLayer } from './modalStack';
import { SnackbarHost } from './SnackbarHost';
import { useDragToClose } from './useDragToClose';
import { useRestoreFocus } from './useRestoreFocus';

type OverlayProps = {
  /** The accessible name of the dialog. */
  label: string;
  placement: 'bottom' | 'center';
  maxWidth?: number;
  /** Fixes the height of the panel, up to the available height. */
  height?: number;
  /** Precedes `children`. Dragging it down closes a bottom panel. */
  header?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** The modal panel and scrim behind `Sheet` and the browser's `ConfirmDialog`. Open while mounted. */
export function Overlay({
  label,
  placement,
  maxWidth,
  height,
  header,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const { path, isTop, isPresented } = useModalLayer();
  const isBottom = placement === 'bottom';
  const { offsetY, responderProps } = useDragToClose(onClose);
  useRestoreFocus();
  if (!isPresented) return null;

  const panelStyle = {
    maxWidth,
    height,
    paddingBottom: isBottom ? insets.bottom : 0,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  };

  return (
    <Modal
      aria-label={label}
      // In the browser, a covered modal keeps `aria-modal` but loses its role.
      aria-hidden={Platform.OS === 'web' && !isTop}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureRoot style={styles.root}>
        <KeyboardAvoidingArea bottomInset={isBottom ? insets.bottom : 0} style={styles.foreground}>
          <Animated.View
            style={[
              styles.frame,
              isBottom ? styles.bottomFrame : styles.centerFrame,
              { paddingTop: insets.top + SPACING.xxl },
              { transform: [{ translateY: offsetY }] },
            ]}
          >
            <EnterTransition
              tabIndex={-1}
              offsetY={isBottom ? 80 : SPACING.md}
              onAccessibilityEscape={onClose}
              style={[styles.panel, isBottom ? styles.bottomPanel : styles.centerPanel, panelStyle]}
            >
              <ModalPathContext value={path}>
                {isBottom ? (
                  <View {...responderProps} style={styles.dragArea}>
                    <View style={[styles.dragHandle, { backgroundColor: colors.textSecondary }]} />
                    {header}
                  </View>
                ) : (
                  header
                )}
                {children}
              </ModalPathContext>
            </EnterTransition>
          </Animated.View>
        </KeyboardAvoidingArea>
        {isTop && <SnackbarHost edge="top" offset={insets.top} />}
        {/* Last in the tree, so that the panel receives the initial focus. */}
        <EnterTransition style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            tabIndex={-1}
            onPress={() => onClose()}
            style={styles.scrim}
          />
        </EnterTransition>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { flex: 1, cursor: 'auto' },
  foreground: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottomFrame: { justifyContent: 'flex-end' },
  centerFrame: {
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.xxl,
  },
  panel: { width: '100%', flexShrink: 1 },
  bottomPanel: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dragArea: { userSelect: 'none', touchAction: 'none' },
  dragHandle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    opacity: 0.35,
  },
  centerPanel: { borderWidth: BORDER_WIDTH, borderRadius: RADII.sheet },
});
