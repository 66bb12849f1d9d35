import type { Project, ProjectMember } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessage';
import { removeMember } from '../../api/sharing';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';

type RemoveMemberDialogProps = {
  project: Project;
  member: ProjectMember;
  visible: boolean;
  onClose: () => void;
};

/** Confirms a removal. If `member` is the user, it leaves the project and closes the screen. */
export function RemoveMemberDialog({
  project,
  member,
  visible,
  onClose,
}: RemoveMemberDialogProps): ReactNode {
  const { userId, http, requestSync } = useAccount();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const action = member.id === userId ? 'leave' : 'remove';
  const names = { name: member.displayName, project: project.name };
  const removal = useMutation({
    async mutationFn() {
      // Queued edits would be refused once the membership has ended.
      await requestSync();
      await removeMember(http, project.id, member.id);
      if (action === 'leave' && navigation.isFocused()) navigation.goBack();
      showSnackbar({ message: t(`sharing.${action}Done`, names) });
      await requestSync();
    },
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });

  return (
    <ConfirmDialog
      visible={visible}
      title={t(`sharing.${action}Title`, names)}
      message={t(`sharing.${action}Message`, names)}
      confirmLabel={t(`sharing.${action}`)}
      destructive
      onConfirm={() => {
        onClose();
        removal.mutate();
      }}
      onCancel={onClose}
    />
  );
}
