import { getErrorMessage } from '@nowlane/mobile/src/api/errorMessage';
import { Button } from '@nowlane/mobile/src/components/Button';
import { useSnackbar } from '@nowlane/mobile/src/components/SnackbarProvider';
import { useProGate } from '@nowlane/mobile/src/features/entitlement/useProGate';
import {
  useConnectNotion,
  useNotionStatus,
} from '@nowlane/mobile/src/features/integrations/useNotionConnection';
import { useAccount } from '@nowlane/mobile/src/store/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getFakeNotionToken } from '../demo/fakeNotionToken';

const CONNECT_COMMAND = {
  label: 'Use the sample workspace',
  update: { isRefused: false },
  message: '',
};
const WORKSPACE_COMMANDS = [
  {
    label: 'Edit the workspace’s pages',
    update: { isEdited: true },
    message: 'Three pages of Launch plan changed',
  },
  {
    label: 'Refuse the workspace’s token',
    update: { isRefused: true },
    message: 'The next request will be refused',
  },
];

/** Connects the fake Notion workspace in one tap, edits its pages, and makes it refuse its token. */
export function SampleNotionControls(): ReactNode {
  const { http, userId } = useAccount();
  const { requirePro } = useProGate();
  const { showSnackbar } = useSnackbar();
  const connection = useConnectNotion();
  const isConnected = useNotionStatus().data?.integration?.status === 'connected';
  const token = getFakeNotionToken(userId);
  const request = useMutation({
    async mutationFn({ update, message }: { update: object; message: string }) {
      await http.post(`/dev/notion/${token}`, update);
      if (isConnected) showSnackbar({ message });
      else await connection.mutateAsync({ token });
    },
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });

  return (isConnected ? WORKSPACE_COMMANDS : [CONNECT_COMMAND]).map((command) => (
    <Button
      key={command.label}
      variant="text"
      icon="tool"
      label={command.label}
      disabled={request.isPending}
      onPress={() => requirePro('integrations', () => request.mutate(command))}
    />
  ));
}
