import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListCard } from '../../components/ListCard';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { useProGate } from '../entitlement/useProGate';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { MembersSummaryRow } from './MembersSummaryRow';
import { SentInviteRow } from './SentInviteRow';
import { useSentInvites } from './useInvites';

/** The members of a project and, for its owner, the open invitations and the invite button. */
export function ProjectMembers({ projectId }: { projectId: string }): ReactNode {
  const user = useRow('user', useAccount().userId);
  const project = useRow('project', projectId);
  const { hasPro, requirePro } = useProGate();
  const [isInviting, setIsInviting] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isOwner = project?.ownerId === user?.id;
  const isSynced = Boolean(project?.members.length);
  const invites = useSentInvites(projectId, isOwner && isSynced);
  if (!project || !user) return null;

  function openInviteSheet(): void {
    setIsExpanded(true);
    setIsInviting(true);
  }

  const members = isSynced ? project.members : [user];
  return (
    <View>
      <ListCard>
        <MembersSummaryRow
          members={members}
          inviteCount={invites.length}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
          action={
            isOwner && (
              <Chip
                variant="accent"
                icon={hasPro ? 'user-plus' : 'lock'}
                label={t('sharing.inviteShort')}
                aria-label={t('sharing.invite')}
                onPress={() => requirePro('collaboration', openInviteSheet)}
              />
            )
          }
        />
        {isExpanded &&
          members.map((member) => <MemberRow key={member.id} project={project} member={member} />)}
        {isExpanded && invites.map((invite) => <SentInviteRow key={invite.id} invite={invite} />)}
      </ListCard>
      <InviteSheet project={project} visible={isInviting} onClose={() => setIsInviting(false)} />
    </View>
  );
}
