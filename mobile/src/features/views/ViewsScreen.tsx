import { countOpenTasks, filterProjects, hasFilterCriteria } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  const { hasSidebar } = useLayout();
  const { hasPro, requirePro } = useProGate();
  const [mode, setMode] = useDeviceValue(VIEW_MODE);
  const [filter, setFilter] = useTaskFilter();
  const openCount = useAccountQuery(({ rows }) => countOpenTasks(rows, filter));
  const soleProjectId = useAccountQuery(({ rows }) => {
    const projects = filterProjects(rows, filter);
    return hasFilterCriteria(filter) && projects.length === 1 ? projects[0]?.id : undefined;
  });
  const quickAddDefaults = useMemo(
    () => (soleProjectId ? { projectId: soleProjectId } : {}),
    [soleProjectId],
  );
  useQuickAddDefaults(quickAddDefaults);

  function selectMode(nextMode: ViewMode): void {
    if (nextMode === 'board') requirePro('board', () => setMode(nextMode));
    else setMode(nextMode);
  }

  const isLocked = mode === 'board' && !hasPro;
  const countLabel = t('views.openCount', { count: openCount });
  return (
    <Screen
      scrollable={isLocked}
      padded={isLocked}
      fullWidth={mode === 'board' && hasSidebar}
      header={
        <>
          <ScreenHeader
            eyebrow={
              filter.kind ? `${t(`projects.kinds.${filter.kind}`)} · ${countLabel}` : countLabel
            }
            title={t('navigation.Views')}
            actions={
              <IconButton
                icon="search"
                label={t('common.search')}
                onPress={() => navigation.navigate('Search')}
              />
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
            style={styles.modeSwitch}
          />
          <FilterBar filter={filter} onChange={setFilter} />
        </>
      }
    >
      {mode === 'list' && <DateListView filter={filter} onFilterChange={setFilter} />}
      {mode === 'project' && <ProjectListView filter={filter} />}
      {mode === 'board' && hasPro && (
        <BoardView filter={filter} quickAddDefaults={quickAddDefaults} />
      )}
      {isLocked && <LockedState feature="board" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeSwitch: { marginBottom: SPACING.sm },
});
