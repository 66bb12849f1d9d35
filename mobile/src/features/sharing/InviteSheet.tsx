import { zodResolver } from '@hookform/resolvers/zod';
import { inviteRequestSchema, type Project } from '@nowlane/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import { getInviteErrorMessage, useSendInvite } from './useInvites';

type InviteSheetProps = { project: Project; visible: boolean; onClose: () => void };

export function InviteSheet({ project, visible, onClose }: InviteSheetProps): ReactNode {
  const inviteRequest = useSendInvite(project.id);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(inviteRequestSchema, { error: () => t('auth.invalidEmail') }),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (inviteRequest.isPending) return;
    inviteRequest.mutate(email, {
      onSuccess() {
        reset();
        onClose();
      },
      onError: (error) => setError('email', { message: getInviteErrorMessage(error) }),
    });
  });

  return (
    <Sheet
      visible={visible}
      title={t('sharing.inviteTitle', { project: project.name })}
      subtitle={t('sharing.inviteMessage')}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label={t('sharing.sendInvite')}
          loading={inviteRequest.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('sharing.invitePlaceholder')}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
