import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { EnterTransition } from './EnterTransition';
import { Snackbar } from './Snackbar';
import { ActiveSnackbarContext } from './snackbarContext';

type SnackbarHostProps = { edge: 'top' | 'bottom'; offset: number };

/** Stays mounted while empty: screen readers announce only changes to an existing live region. */
export function SnackbarHost({ edge, offset }: SnackbarHostProps): ReactNode {
  const snackbar = useContext(ActiveSnackbarContext);
  return (
    <View role="status" aria-live="polite" style={[styles.host, { [edge]: offset + SPACING.sm }]}>
      {snackbar && (
        <EnterTransition
          key={snackbar.id}
          offsetY={edge === 'top' ? -SPACING.md : SPACING.md}
          style={styles.container}
        >
          <Snackbar {...snackbar} />
        </EnterTransition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  container: { width: '100%', maxWidth: 480 },
});
