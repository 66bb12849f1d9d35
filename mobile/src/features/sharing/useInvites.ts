import { LIMITS, type Invitation, type Invite, type InviteReference } from '@nowlane/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getErrorMessage } from '../../api/errorMessage';
import { ApiError } from '../../api/httpClient';
import {
  answerInvitation,
  fetchInvitations,
  fetchSentInvites,
  revokeInvite,
  sendInvite,
  type InvitationAnswer,
} from '../../api/sharing';
import { useSnackbar } from '../../components/SnackbarProvider';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';

const INVITES_KEY = 'invites';

/** Invites are outside sync, so the query repeats on a live hint and after a reconnection. */
function useInviteQuery<T>(key: string, queryFn: () => Promise<T[]>, enabled = true): T[] {
  const { liveChannel } = useAccount();
  const { data = [], refetch } = useQuery({ queryKey: [INVITES_KEY, key], queryFn, enabled });
  useEffect(
    () =>
      liveChannel.subscribe(({ type }) => {
        if (enabled && (type === 'invites' || type === 'ready')) void refetch();
      }),
    [liveChannel, enabled, refetch],
  );
  return data;
}

function useInvalidateInvites(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [INVITES_KEY] });
}

export function getInviteErrorMessage(error: unknown): string {
  const code = error instanceof ApiError && error.code;
  if (code === 'RATE_LIMITED') return t('sharing.inviteLimitReached');
  if (code === 'LIMIT_EXCEEDED') return t('sharing.projectFull', { max: LIMITS.membersPerProject });
  return getErrorMessage(error);
}

export function useReceivedInvitations(): Invitation[] {
  const { http } = useAccount();
  return useInviteQuery('received', () => fetchInvitations(http));
}

export function useSentInvites(projectId: string, enabled: boolean): Invite[] {
  const { http } = useAccount();
  return useInviteQuery(projectId, () => fetchSentInvites(http, projectId), enabled);
}

export function useSendInvite(projectId: string): UseMutationResult<unknown, Error, string> {
  const { http, requestSync } = useAccount();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    async mutationFn(email) {
      // The server may not have the project, or its latest name, yet.
      await requestSync();
      await sendInvite(http, projectId, email);
    },
    onSuccess: (_result, email) => showSnackbar({ message: t('sharing.inviteSent', { email }) }),
    onSettled: useInvalidateInvites(),
  });
}

export function useRevokeInvite(): UseMutationResult<unknown, Error, Invite> {
  const { http } = useAccount();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    mutationFn: (invite) => revokeInvite(http, invite),
    onSuccess: () => showSnackbar({ message: t('sharing.inviteRevoked') }),
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    onSettled: useInvalidateInvites(),
  });
}

/** `onAnswered` runs even if the caller has unmounted, which a live hint can cause. */
export function useAnswerInvitation(
  reference: InviteReference,
  onAnswered: (answer: InvitationAnswer) => void,
): UseMutationResult<unknown, Error, InvitationAnswer> {
  const { http, requestSync } = useAccount();
  const { showSnackbar } = useSnackbar();
  return useMutation({
    async mutationFn(answer) {
      await answerInvitation(http, reference, answer);
      await requestSync();
    },
    onSuccess: (_result, answer) => onAnswered(answer),
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    onSettled: useInvalidateInvites(),
  });
}
