import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { t } from '../../i18n';
import { useServices } from '../../services/services';
import type { SignOutReason } from '../../store/accountManager';
import { SPACING, useLayout } from '../../theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SocialSignInButtons } from './SocialSignInButtons';

export function SignInScreen({ reason }: { reason?: SignOutReason }): ReactNode {
  const { SignInFooter } = useServices().slots;
  const { isWide } = useLayout();
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return (
    <Screen contentStyle={styles.content}>
      <View style={[styles.brand, !isWide && styles.fill]}>
        <BrandMark />
        <Wordmark role="heading" />
        <Text color="textSecondary" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      </View>
      {reason === 'deleted' && <Banner icon="check" message={t('auth.accountDeleted')} />}
      {reason === 'expired' && (
        <Banner
          tone="accent"
          icon="log-in"
          message={t('auth.sessionExpired')}
          detail={t('auth.sessionExpiredDetail')}
        />
      )}
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(sentTo) => setStep({ email: sentTo, isCodeSent: true })}
        />
      )}
      {!isCodeSent && <SocialSignInButtons />}
      {SignInFooter && !isCodeSent && <SignInFooter />}
      <Text variant="caption" color="textSecondary" align="center" style={styles.trialNote}>
        {t('auth.trialNote')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, justifyContent: 'center', gap: SPACING.md },
  brand: { justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
  fill: { flexGrow: 1 },
  tagline: { fontSize: 18, lineHeight: 26 },
  trialNote: { marginTop: SPACING.sm },
});
