import type { Invite } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useProGate } from '../entitlement/useProGate';
import { IconAvatar } from '../../components/IconAvatar';
import { getInviteErrorMessage, useRevokeInvite, useSendInvite } from './useInvites';

export function SentInviteRow({ invite }: { invite: Invite }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { requirePro } = useProGate();
  const { showSnackbar } = useSnackbar();
  const inviteRequest = useSendInvite(invite.projectId);
  const revocation = useRevokeInvite();

  function resendInvite(): void {
    inviteRequest.mutate(invite.email, {
      onError: (error) => showSnackbar({ message: getInviteErrorMessage(error) }),
    });
  }

  return (
    <>
      <ListRow
        leading={<IconAvatar icon="mail" tone="neutral" />}
        title={invite.email}
        subtitle={t('sharing.invited')}
        disabled={inviteRequest.isPending || revocation.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={invite.email}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'send',
            label: t('sharing.resendInvite'),
            onPress: () => requirePro('collaboration', resendInvite),
          },
          {
            icon: 'x-circle',
            label: t('sharing.revokeInvite'),
            destructive: true,
            onPress: () => revocation.mutate(invite),
          },
        ]}
      />
    </>
  );
}
