import type { IdentityProviderName } from '@nowlane/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fetchIdentityProviders, verifySocialCredential } from '../../api/auth';
import { getErrorMessage } from '../../api/errorMessage';
import { createHttpClient } from '../../api/httpClient';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { getDeviceTimeZone } from '../../services/deviceTimeZone';
import { useServices } from '../../services/services';
import { useAccountManager } from '../../store/hooks';

/** One button for each provider that both this device and the server support. */
export function SocialSignInButtons(): ReactNode {
  const { apiUrl, signInSheets } = useServices();
  const accountManager = useAccountManager();
  const { data: serverProviders = [] } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => fetchIdentityProviders(createHttpClient(apiUrl)),
    enabled: Object.values(signInSheets).some(Boolean),
  });
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(provider: IdentityProviderName) {
      const credential = await signInSheets[provider]?.();
      if (!credential) return;
      const request = { ...credential, timezone: getDeviceTimeZone() };
      await accountManager.signIn(await verifySocialCredential(createHttpClient(apiUrl), request));
    },
  });

  const providers = serverProviders.filter((provider) => signInSheets[provider]);
  if (providers.length === 0) return null;
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.or')}
      </Text>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          label={t(`auth.continueWith.${provider}`)}
          loading={isPending && variables === provider}
          disabled={isPending && variables !== provider}
          onPress={() => mutate(provider)}
        />
      ))}
      {error && <Banner tone="danger" icon="alert-circle" message={getErrorMessage(error)} />}
    </>
  );
}
