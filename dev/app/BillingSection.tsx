import { getErrorMessage } from '@nowlane/mobile/src/api/errorMessage';
import { Banner } from '@nowlane/mobile/src/components/Banner';
import { SectionHeader } from '@nowlane/mobile/src/components/SectionHeader';
import { SegmentedControl } from '@nowlane/mobile/src/components/SegmentedControl';
import { useProGate } from '@nowlane/mobile/src/features/entitlement/useProGate';
import { useAccount, useDeviceValue } from '@nowlane/mobile/src/store/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PURCHASE_COMMAND, PURCHASE_COMMANDS } from './fakeBilling';

export function BillingSection(): ReactNode {
  const { http } = useAccount();
  const { hasPro } = useProGate();
  const [command, setCommand] = useDeviceValue(PURCHASE_COMMAND);
  const expiry = useMutation({ mutationFn: () => http.post('/dev/expire-plan') });

  return (
    <>
      <SectionHeader
        title="Next purchase"
        actionLabel={hasPro ? 'End my trial or plan' : undefined}
        onAction={() => expiry.mutate()}
      />
      <SegmentedControl
        role="radio"
        label="Next purchase"
        options={PURCHASE_COMMANDS.map((value) => ({ value, label: value }))}
        value={command}
        onChange={setCommand}
      />
      {expiry.error && <Banner tone="danger" message={getErrorMessage(expiry.error)} />}
    </>
  );
}
