import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconAvatar } from '../../components/IconAvatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { SentInviteRow } from './SentInviteRow';
import { useSentInvites } from './useInvites';

/** The members of a project and, for its owner, the open invitations and the invite button. */
export function ProjectMembers({ projectId }: { projectId: string }): ReactNode {
  const user = useRow('user', useAccount().userId);
  const project = useRow('project', projectId);
  const { hasPro, requirePro } = useProGate();
  const [isInviting, setIsInviting] = useState(false);
  const isOwner = project?.ownerId === user?.id;
  const isSynced = Boolean(project?.members.length);
  const invites = useSentInvites(projectId, isOwner && isSynced);
  if (!project || !user) return null;

  const members = isSynced ? project.members : [user];
  return (
    <View>
      <SectionHeader title={t('sharing.members')} count={members.length} />
      <ListCard>
        {members.map((member) => (
          <MemberRow key={member.id} project={project} member={member} />
        ))}
        {invites.map((invite) => (
          <SentInviteRow key={invite.id} invite={invite} />
        ))}
        {isOwner && (
          <ListRow
            leading={<IconAvatar icon="user-plus" />}
            color="accent"
            title={t('sharing.invite')}
            subtitle={members.length + invites.length === 1 ? t('sharing.inviteHint') : undefined}
            trailing={!hasPro && <Badge icon="lock" label={t('entitlement.pro')} />}
            chevron={false}
            onPress={() => requirePro('collaboration', () => setIsInviting(true))}
          />
        )}
      </ListCard>
      <InviteSheet project={project} visible={isInviting} onClose={() => setIsInviting(false)} />
    </View>
  );
}
