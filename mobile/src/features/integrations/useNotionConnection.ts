import type { Integration } from '@nowlane/core';
import type { NotionConnection, NotionStatus } from '@nowlane/core/import';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getErrorMessage } from '../../api/errorMessage';
import { disconnectIntegration } from '../../api/integrations';
import { connectNotion, fetchNotionStatus } from '../../api/notion';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';

const NOTION_QUERY_KEY = ['notion'];

export function useNotionStatus(): UseQueryResult<NotionStatus> {
  const { http } = useAccount();
  return useQuery({
    queryKey: NOTION_QUERY_KEY,
    queryFn: ({ signal }) => fetchNotionStatus(http, signal),
  });
}

function useConfirmChange(change: 'connected' | 'disconnected'): () => Promise<void> {
  const queryClient = useQueryClient();
  const { showSnackbar } = useSnackbar();
  return async () => {
    await queryClient.invalidateQueries({ queryKey: NOTION_QUERY_KEY });
    showSnackbar({
      message: t(`integrations.${change}`, { name: t('integrations.notion.title') }),
    });
  };
}

export function useConnectNotion(): UseMutationResult<Integration, Error, NotionConnection> {
  const { http } = useAccount();
  return useMutation({
    mutationFn: (connection) => connectNotion(http, connection),
    onSuccess: useConfirmChange('connected'),
  });
}

export function useDisconnectNotion(): UseMutationResult<void, Error, Integration> {
  const { http } = useAccount();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    mutationFn: ({ id }) => disconnectIntegration(http, id),
    onSuccess: useConfirmChange('disconnected'),
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
  });
}
