import { SIGN_IN_CODE_LENGTH } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { FONT_FAMILIES, SPACING, useTheme } from '../../theme';
import { useRequestCode, useVerifyCode } from './useSignIn';

type CodeFormProps = { email: string; onChangeEmail: () => void };

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const { colors } = useTheme();
  const [code, setCode] = useState('');
  const codeRequest = useRequestCode();
  const verification = useVerifyCode();
  const error = verification.error ?? codeRequest.error;

  function changeCode(text: string): void {
    if (verification.isPending) return;
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      verification.mutate({ email, code: digits }, { onError: () => setCode('') });
    }
  }

  function resendCode(): void {
    verification.reset();
    codeRequest.mutate({ email });
  }

  return (
    <>
      <Text color="textSecondary" aria-live="polite">
        {t(codeRequest.isSuccess ? 'auth.codeResent' : 'auth.codeSent', { email })}
      </Text>
      <TextField
        label={t('auth.code')}
        value={code}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error) : undefined}
        trailing={
          verification.isPending && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
              style={styles.spinner}
            />
          )
        }
        placeholder={'·'.repeat(SIGN_IN_CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
      <View style={styles.actions}>
        <Button variant="text" compact label={t('auth.changeEmail')} onPress={onChangeEmail} />
        <Button
          variant="text"
          compact
          label={t('auth.resendCode')}
          loading={codeRequest.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, letterSpacing: SPACING.sm },
  spinner: { marginRight: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
