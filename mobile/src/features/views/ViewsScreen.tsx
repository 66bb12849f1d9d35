import {
  countOpenTasks,
  DEFAULT_TASK_FILTER,
  getFilterTargetProject,
  hasFilterCriteria,
} from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { t } from '../../i18n';
import { useAccountQuery, useDeviceValue } from '../../store/hooks';
import { SPACING, useLayout } from '../../theme';
import { BoardView } from '../board/BoardView';
import { LockedState } from '../entitlement/LockedState';
import { useProGate } from '../entitlement/useProGate';
import { useQuickAddDefaults } from '../quickAdd/useQuickAdd';
import { DateListView } from './DateListView';
import { FilterBar } from './FilterBar';
import { ProjectListView } from './ProjectListView';
import { useTaskFilter } from './useTaskFilter';
import { VIEW_MODE, VIEW_MODES, type ViewMode } from './viewMode';

export function ViewsScreen(): ReactNode {
  const navigation = useNavigation();
  const { hasSidebar, fontScale } = useLayout();
  const { hasPro, requirePro } = useProGate();
  const [mode, setMode] = useDeviceValue(VIEW_MODE);
  const [filter, setFilter] = useTaskFilter();
  const openCount = useAccountQuery(({ rows }) => countOpenTasks(rows, filter));
  const newTaskProjectId = useAccountQuery(
    (context) => getFilterTargetProject(context, filter)?.id,
  );
  const quickAddDefaults = useMemo(
    () => ({
      projectId: newTaskProjectId,
      tags: filter.tags.length === 1 ? [...filter.tags] : undefined,
    }),
    [newTaskProjectId, filter.tags],
  );
  useQuickAddDefaults(quickAddDefaults);

  function selectMode(nextMode: ViewMode): void {
    if (nextMode === 'board') requirePro('board', () => setMode(nextMode));
    else setMode(nextMode);
  }

  function clearFilter(): void {
    setFilter({ ...DEFAULT_TASK_FILTER, showCompleted: filter.showCompleted });
  }

  const isFiltered = hasFilterCriteria(filter);
  const noMatchState = isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('views.noMatchTitle')}
      message={t('views.noMatchMessage')}
      actionLabel={t('views.showAll')}
      onAction={clearFilter}
    />
  ) : null;
  const isLocked = mode === 'board' && !hasPro;
  return (
    <Screen
      scrollable={isLocked}
      padded={isLocked}
      fullWidth={mode === 'board' && hasSidebar}
      header={
        <>
          <ScreenHeader
            eyebrow={t('views.openCount', { count: openCount })}
            title={t('navigation.Views')}
            actions={
              <>
                {isFiltered && (
                  <Chip
                    icon="x"
                    label={t(fontScale > 1 ? 'common.clear' : 'views.clearFilters')}
                    aria-label={t('views.clearFilters')}
                    onPress={clearFilter}
                  />
                )}
                <IconButton
                  icon="search"
                  label={t('common.search')}
                  onPress={() => navigation.navigate('Search')}
                />
              </>
            }
          />
          <SegmentedControl
            role="tab"
            label={t('views.mode')}
            options={VIEW_MODES.map((value) => ({
              value,
              label: t(`views.modes.${value}`),
              icon: value === 'board' && !hasPro ? 'lock' : undefined,
            }))}
            value={mode}
            onChange={selectMode}
            style={[styles.modeSwitch, hasSidebar && styles.narrowModeSwitch]}
          />
          <FilterBar filter={filter} onChange={setFilter} />
        </>
      }
    >
      {mode === 'list' && <DateListView filter={filter} noMatchState={noMatchState} />}
      {mode === 'project' && <ProjectListView filter={filter} noMatchState={noMatchState} />}
      {mode === 'board' && hasPro && (
        <BoardView filter={filter} quickAddDefaults={quickAddDefaults} />
      )}
      {isLocked && <LockedState feature="board" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeSwitch: { marginBottom: SPACING.sm },
  // Task detail covers the right part of the full-width board.
  narrowModeSwitch: { maxWidth: 360 },
});
