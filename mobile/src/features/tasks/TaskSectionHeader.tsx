import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme';
import type { TaskSection } from './taskListItems';

type TaskSectionHeaderProps = { section: TaskSection; isCollapsed: boolean; onToggle: () => void };

export function TaskSectionHeader({
  section,
  isCollapsed,
  onToggle,
}: TaskSectionHeaderProps): ReactNode {
  const { title = '', tasks, showCount, color, detail, actionLabel, onAction } = section;
  return (
    <SectionHeader
      title={title}
      count={showCount ? tasks.length : undefined}
      color={color}
      detail={detail}
      actionLabel={actionLabel}
      onAction={onAction}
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
