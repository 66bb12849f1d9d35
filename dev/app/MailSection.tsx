import { Card } from '@nowlane/mobile/src/components/Card';
import { SectionHeader } from '@nowlane/mobile/src/components/SectionHeader';
import { Text } from '@nowlane/mobile/src/components/Text';
import { useServices } from '@nowlane/mobile/src/services/services';
import { useAccount, useRow } from '@nowlane/mobile/src/store/hooks';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { fetchMail } from '../demo/inboxClient';

export function MailSection(): ReactNode {
  const { apiUrl } = useServices();
  const email = useRow('user', useAccount().userId)?.email ?? '';
  const { data: [latestMail] = [] } = useQuery({
    queryKey: ['devMail', email],
    queryFn: () => fetchMail(apiUrl, email),
  });

  return (
    <>
      <SectionHeader title="Latest mail" detail={email} />
      <Card>
        <Text variant="caption" selectable>
          {latestMail?.text ?? 'No mail since the server started.'}
        </Text>
      </Card>
    </>
  );
}
