import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import type { FieldSheetProps } from './fieldSheet';

const AVATAR_SIZE = 32;

type AssigneeSheetProps = FieldSheetProps<string | null> & {
  projectId: string | null;
  /** Content below the members. */
  children?: ReactNode;
};

export function AssigneeSheet({
  title = t('taskFields.assignee'),
  projectId,
  ...props
}: AssigneeSheetProps): ReactNode {
  const { userId } = useAccount();
  const user = useRow('user', userId);
  const otherMembers =
    useRow('project', projectId)?.members.filter(({ id }) => id !== userId) ?? [];
  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('taskFields.unassigned'),
      leading: <Icon name="user-x" color="textSecondary" style={styles.icon} />,
    },
    ...(user ? [user, ...otherMembers] : otherMembers).map(({ id, displayName, email }) => ({
      value: id,
      label: id === userId ? t('taskFields.currentUser', { name: displayName }) : displayName,
      description: email,
      leading: <Avatar name={displayName} size={AVATAR_SIZE} />,
    })),
  ];
  return (
    <OptionSheet
      {...props}
      title={title}
      subtitle={otherMembers.length === 0 ? t('taskFields.unsharedProject') : undefined}
      options={options}
    />
  );
}

const styles = StyleSheet.create({ icon: { width: AVATAR_SIZE, textAlign: 'center' } });
