import { getVisibleTask, isOpen } from '@nowlane/core';
import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../components/BottomInsetContext';
import { EnterTransition } from '../../components/EnterTransition';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SnackbarOffsetContext } from '../../components/snackbarContext';
import { SideInsetsContext } from '../../components/SideInsetsContext';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { BORDER_WIDTH, RADII, SPACING, useTheme, type ColorToken } from '../../theme';
import { useTaskActions } from './taskActionsContext';
import { useDismissKey } from './useDismissKey';
import { useTaskCommands } from './useTaskCommands';

/** Excludes the bottom safe area. */
export const SELECTION_BAR_HEIGHT = 120;

const MAX_FONT_SCALE = 1.3;

type BarButtonProps = Pick<TouchableProps, 'disabled' | 'onPress'> & {
  icon: IconName;
  label: string;
  color?: ColorToken;
};

function BarButton({ icon, label, color = 'text', ...props }: BarButtonProps): ReactNode {
  return (
    <Touchable {...props} feedback="highlight" style={styles.button}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Covers the floating bars while tasks are selected. */
export function SelectionBar({ selection }: { selection: ReadonlySet<string> }): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const sideInsets = useContext(SideInsetsContext);
  const { openSheet, clearSelection } = useTaskActions();
  const { completeTasks, deleteTasks } = useTaskCommands();
  const tasks = useAccountQuery(({ rows }) =>
    [...selection].flatMap((taskId) => getVisibleTask(rows, taskId) ?? []),
  );
  const taskIds = tasks.map(({ id }) => id);

  const reserveSnackbarOffset = useContext(SnackbarOffsetContext);
  const bottomInset = useBottomInset();
  const height = Math.max(SELECTION_BAR_HEIGHT + useSafeAreaInsets().bottom, bottomInset);
  useEffect(
    () => reserveSnackbarOffset?.(height - bottomInset),
    [reserveSnackbarOffset, height, bottomInset],
  );
  useDismissKey(clearSelection);

  function runCommand(command: (taskIds: readonly string[]) => void): void {
    command(taskIds);
    clearSelection();
  }

  const fill = {
    backgroundColor: colors.surface,
    borderColor: colors.accentBorder,
    boxShadow: floatingShadow,
  };
  return (
    <View style={[styles.container, sideInsets]}>
      <EnterTransition
        role="toolbar"
        aria-label={t('tasks.selection')}
        style={[styles.bar, fill, { height }]}
      >
        <View style={styles.row}>
          <Text
            variant="button"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.count}
          >
            {t('tasks.selectedCount', { count: tasks.length })}
          </Text>
          <IconButton
            variant="plain"
            icon="x"
            label={t('tasks.cancelSelection')}
            onPress={clearSelection}
          />
        </View>
        <View style={styles.row}>
          <BarButton
            icon="check"
            label={t('tasks.complete')}
            disabled={!tasks.some(isOpen)}
            onPress={() => runCommand(completeTasks)}
          />
          <BarButton
            icon="calendar"
            label={t('tasks.reschedule')}
            onPress={() => openSheet('reschedule', taskIds)}
          />
          <BarButton
            icon="folder"
            label={t('tasks.move')}
            onPress={() => openSheet('project', taskIds)}
          />
          <BarButton
            icon="trash-2"
            label={t('common.delete')}
            color="danger"
            onPress={() => runCommand(deleteTasks)}
          />
        </View>
      </EnterTransition>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: SPACING.md },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
  },
});
