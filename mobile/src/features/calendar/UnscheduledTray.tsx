import {
  countUnscheduledTasks,
  getTaskDurationMin,
  listUnscheduledTasks,
  type Task,
} from '@nowlane/core';
import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../components/BottomInsetContext';
import { Dot } from '../../components/Dot';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery, useDeviceValue, useRow } from '../../store/hooks';
import { BORDER_WIDTH, RADII, SCREEN_PADDING, SPACING, useLayout, useTheme } from '../../theme';
import { IS_TRAY_COLLAPSED } from './calendarPreferences';
import { useDragState, useGrid } from './grid/gridContext';
import { GridDraggable } from './grid/GridDraggable';
import { GridText } from './grid/GridText';

const PAGE_SIZE = 30;
const MAX_CARD_WIDTH = 190;

type TrayProps = { onPress: (taskId: string) => void };

const TrayCard = memo(function TrayCard({ task, onPress }: TrayProps & { task: Task }): ReactNode {
  const { colors } = useTheme();
  const { formatDuration, formatRelativeDay } = useFormatter();
  const project = useRow('project', task.projectId);
  const durationMin = getTaskDurationMin(task, useGrid().zone);
  const { id, title } = task;
  const date = task.plannedDate ?? task.dueDate;
  const details = formatDuration(durationMin) + (date ? ` · ${formatRelativeDay(date)}` : '');

  return (
    <GridDraggable item={{ id, title, durationMin, mode: 'move' }} style={styles.cardSpacing}>
      <Touchable
        aria-label={t('calendar.scheduleTask', { title, details })}
        style={[styles.card, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
        onPress={() => onPress(id)}
      >
        <GridText variant="label" weight="bold">
          {title}
        </GridText>
        <View style={styles.details}>
          {project && <Dot color={project.colour} />}
          <GridText variant="caption" color="textSecondary" style={styles.detailText}>
            {details}
          </GridText>
        </View>
      </Touchable>
    </GridDraggable>
  );
});

/** The tasks that need a time, and the target on which a block is dropped to unschedule it. */
export function UnscheduledTray({ onPress }: TrayProps): ReactNode {
  const { colors } = useTheme();
  const { isWide, isShort } = useLayout();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const tasks = useAccountQuery((context) => listUnscheduledTasks(context, limit));
  const taskCount = useAccountQuery(countUnscheduledTasks);
  const acceptsDrop = useDragState(
    (state) => state?.item.mode === 'move' && 'origin' in state.item,
  );
  const isDropTarget = useDragState((state) => acceptsDrop && state?.isOverFooter);
  const [prefersCollapsed, setIsCollapsed] = useDeviceValue(IS_TRAY_COLLAPSED);
  const isCollapsed = prefersCollapsed ?? isShort;
  const idleHint = taskCount > 0 && !isCollapsed ? t('calendar.trayHint') : undefined;
  const trayStyle = {
    paddingBottom: useBottomInset(),
    backgroundColor: isDropTarget ? colors.accentBackground : colors.surface,
    borderColor: acceptsDrop ? colors.accentBorder : colors.border,
  };
  const content =
    taskCount === 0 ? (
      <GridText variant="caption" color="textSecondary" numberOfLines={2} style={styles.padded}>
        {t('calendar.trayEmpty')}
      </GridText>
    ) : (
      // Recycled cells would leave the keyboard order different from the visual order.
      <FlatList
        horizontal
        data={tasks}
        renderItem={({ item }) => <TrayCard task={item} onPress={onPress} />}
        showsHorizontalScrollIndicator={isWide}
        windowSize={5}
        contentContainerStyle={styles.padded}
        onEndReached={() => setLimit(tasks.length + PAGE_SIZE)}
      />
    );

  return (
    <View testID="unscheduled-tray" style={[styles.tray, trayStyle]}>
      <ScreenFooter style={[styles.content, isCollapsed && styles.collapsedContent]}>
        <SectionHeader
          title={t(acceptsDrop ? 'calendar.dropToUnschedule' : 'calendar.tray')}
          color={acceptsDrop ? 'accent' : undefined}
          {...(!acceptsDrop && { count: taskCount || undefined, detail: idleHint })}
          trailing={
            <IconButton
              variant="plain"
              icon={isCollapsed ? 'chevron-up' : 'chevron-down'}
              label={t(isCollapsed ? 'calendar.expandTray' : 'calendar.collapseTray')}
              onPress={() => setIsCollapsed(!isCollapsed)}
            />
          }
          style={styles.header}
        />
        {!isCollapsed && content}
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  collapsedContent: { paddingBottom: SPACING.sm },
  header: { marginTop: 0, marginLeft: SCREEN_PADDING },
  padded: { paddingHorizontal: SCREEN_PADDING },
  cardSpacing: { marginRight: SPACING.sm },
  card: {
    maxWidth: MAX_CARD_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.input,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailText: { flexShrink: 1 },
});
