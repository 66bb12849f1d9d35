import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useBottomInset } from './BottomInsetContext';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { useHasOpenModal } from './modalStack';
import { SideInsetsContext } from './SideInsetsContext';
import {
  ActiveSnackbarContext,
  SnackbarOffsetContext,
  type ActiveSnackbar,
  type SnackbarOptions,
} from './snackbarContext';
import { SnackbarHost } from './SnackbarHost';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;

type SnackbarControls = {
  /** Replaces the current snackbar. */
  showSnackbar: (options: SnackbarOptions) => void;
  hideSnackbar: () => void;
};

const SnackbarControlsContext = createContext<SnackbarControls | null>(null);

/** While a modal is open, the top modal renders the snackbar instead. */
function RootSnackbarHost({ offset }: { offset: number }): ReactNode {
  const bottomInset = useBottomInset();
  const sideInsets = useContext(SideInsetsContext);
  const hasOpenModal = useHasOpenModal();
  return (
    <KeyboardAvoidingArea bottomInset={bottomInset} style={[styles.window, sideInsets]}>
      <View style={styles.visibleArea}>
        {!hasOpenModal && <SnackbarHost edge="bottom" offset={bottomInset + offset} />}
      </View>
    </KeyboardAvoidingArea>
  );
}

/** Renders snackbars above the inset of the enclosing `BottomInsetContext`. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [snackbar, setSnackbar] = useState<ActiveSnackbar | null>(null);
  const [reservations, setReservations] = useState<{ offset: number }[]>([]);

  const controls = useMemo((): SnackbarControls => {
    const hideSnackbar = (): void => setSnackbar(null);
    return {
      hideSnackbar,
      showSnackbar: (options) =>
        setSnackbar((previous) => ({
          ...options,
          id: (previous?.id ?? 0) + 1,
          onHide: hideSnackbar,
        })),
    };
  }, []);

  const reserveOffset = useCallback((offset: number) => {
    const reservation = { offset };
    setReservations((current) => [...current, reservation]);
    return () => setReservations((current) => current.filter((other) => other !== reservation));
  }, []);

  useEffect(() => {
    if (!snackbar) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(snackbar.message);
    const defaultDurationMs = snackbar.actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeout = setTimeout(snackbar.onHide, snackbar.durationMs ?? defaultDurationMs);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarOffsetContext value={reserveOffset}>
        <ActiveSnackbarContext value={snackbar}>
          {children}
          <RootSnackbarHost offset={Math.max(0, ...reservations.map(({ offset }) => offset))} />
        </ActiveSnackbarContext>
      </SnackbarOffsetContext>
    </SnackbarControlsContext>
  );
}

/** The returned object is stable, so showing a snackbar does not render its callers again. */
export function useSnackbar(): SnackbarControls {
  const controls = useContext(SnackbarControlsContext);
  if (!controls) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  return controls;
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  visibleArea: { flex: 1, pointerEvents: 'box-none' },
});
