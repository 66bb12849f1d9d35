import { useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { TaskSelectionContext, useTaskActions } from './taskActionsContext';
import type { TaskSection } from './taskListItems';

type TaskSectionHeaderProps = { section: TaskSection; isCollapsed: boolean; onToggle: () => void };

export function TaskSectionHeader({
  section,
  isCollapsed,
  onToggle,
}: TaskSectionHeaderProps): ReactNode {
  const { title = '', tasks, showCount, color, detail, actionLabel, onAction } = section;
  const { setSelected } = useTaskActions();
  const canSelectAll = useContext(TaskSelectionContext).size > 0 && tasks.length > 0;

  function selectAllTasks(): void {
    const taskIds = tasks.map(({ id }) => id);
    setSelected(taskIds, true);
  }

  return (
    <SectionHeader
      title={title}
      count={showCount ? tasks.length : undefined}
      color={color}
      dotColor={section.dotColor}
      detail={detail}
      actionLabel={canSelectAll ? t('tasks.selectAll') : actionLabel}
      onAction={canSelectAll ? selectAllTasks : onAction}
      trailing={
        <>
          {section.trailing}
          {section.collapse && (
            <IconButton
              variant="plain"
              icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
              iconSize={18}
              label={title}
              aria-expanded={!isCollapsed}
              onPress={onToggle}
              style={styles.toggle}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginLeft: SPACING.xs },
});
