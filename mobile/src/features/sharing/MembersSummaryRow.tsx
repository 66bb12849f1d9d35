import type { ProjectMember } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { ROW_PADDING, SPACING } from '../../theme';

const MAX_AVATAR_COUNT = 2;

type MembersSummaryRowProps = {
  members: readonly ProjectMember[];
  inviteCount: number;
  isExpanded: boolean;
  onToggle: () => void;
  /** A control at the end of the row. */
  action: ReactNode;
};

/** The row that expands and collapses the list of members. */
export function MembersSummaryRow({
  members,
  inviteCount,
  isExpanded,
  onToggle,
  action,
}: MembersSummaryRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <View aria-hidden style={styles.avatars}>
          {members.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
            <Avatar key={id} name={displayName} size={24} />
          ))}
        </View>
        <View style={styles.labels}>
          <Text variant="row">{t('projects.memberCount', { count: members.length })}</Text>
          {inviteCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('sharing.inviteCount', { count: inviteCount })}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: ROW_PADDING },
  toggle: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: ROW_PADDING,
  },
  avatars: { flexDirection: 'row', gap: 2 },
  labels: { flexShrink: 1 },
});
