import type { Project, ProjectMember } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { InlineButton } from '../../components/InlineButton';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { RemoveMemberDialog } from './RemoveMemberDialog';

type MemberRowProps = { project: Project; member: ProjectMember };

export function MemberRow({ project, member }: MemberRowProps): ReactNode {
  const { userId } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { displayName: name } = member;
  const isSelf = member.id === userId;
  const isRemovable = isSelf || project.ownerId === userId;

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={isSelf ? t('taskFields.currentUser', { name }) : name}
        subtitle={member.email}
        trailing={
          member.id === project.ownerId ? (
            <Badge tone="neutral" label={t('sharing.owner')} />
          ) : (
            isRemovable && (
              <InlineButton
                color="textSecondary"
                label={t(isSelf ? 'sharing.leave' : 'sharing.remove')}
                aria-label={
                  isSelf ? t('sharing.leaveProject') : t('sharing.removeMember', { name })
                }
                onPress={() => setIsConfirming(true)}
              />
            )
          )
        }
      />
      <RemoveMemberDialog
        project={project}
        member={member}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
