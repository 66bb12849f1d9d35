import { getErrorMessage } from '@nowlane/mobile/src/api/errorMessage';
import { Banner } from '@nowlane/mobile/src/components/Banner';
import { Chip } from '@nowlane/mobile/src/components/Chip';
import { ChipRow } from '@nowlane/mobile/src/components/ChipRow';
import { SectionHeader } from '@nowlane/mobile/src/components/SectionHeader';
import { getDeviceTimeZone } from '@nowlane/mobile/src/services/deviceTimeZone';
import { useServices } from '@nowlane/mobile/src/services/services';
import { useAccountManager } from '@nowlane/mobile/src/store/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DEMO_ACCOUNTS } from '../demo/demoAccounts';
import { signInThroughInbox } from '../demo/inboxClient';

export function DemoSignIn(): ReactNode {
  const { apiUrl } = useServices();
  const accountManager = useAccountManager();
  const signIn = useMutation({
    mutationFn: async (email: string) =>
      accountManager.signIn(await signInThroughInbox(apiUrl, email, getDeviceTimeZone())),
  });

  return (
    <View>
      <SectionHeader title="Demo accounts" />
      <ChipRow>
        {Object.values(DEMO_ACCOUNTS).map(({ email, label }) => (
          <Chip
            key={email}
            label={label}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </ChipRow>
      {signIn.error && <Banner tone="danger" message={getErrorMessage(signIn.error)} />}
    </View>
  );
}
