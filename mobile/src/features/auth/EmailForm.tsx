import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@nowlane/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { t } from '../../i18n';
import { useRequestCode } from './useSignIn';

type EmailFormProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const codeRequest = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema, { error: () => t('auth.invalidEmail') }),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit((request) =>
    codeRequest.mutate(request, {
      onSuccess: () => onCodeSent(request.email),
      onError: (error) => setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('auth.sendCode')}
        loading={codeRequest.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
