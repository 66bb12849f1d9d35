import { getRow, type Invitation } from '@nowlane/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessage';
import { ApiError } from '../../api/httpClient';
import { previewInvitation } from '../../api/sharing';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Illustration } from '../../components/Illustration';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccount, useRow } from '../../store/hooks';
import { SPACING } from '../../theme';
import { InvitationCard } from './InvitationCard';

type InvitationScreenProps = ScreenProps<'Invitation'>;

function OpenInvitation({
  invitation,
  navigation,
  route,
}: InvitationScreenProps & { invitation: Invitation }): ReactNode {
  const { projectId, projectName, email } = invitation;
  const { userId, getContext } = useAccount();
  const user = useRow('user', userId);
  // Read once, because accepting also makes the user a member.
  const [wasMember] = useState(() => Boolean(getRow(getContext().rows, 'project', projectId)));

  function openProject(): void {
    navigation.replace('ProjectDetail', { projectId });
  }

  if (wasMember) {
    return (
      <EmptyState
        illustration="envelope"
        title={t('sharing.alreadyMemberTitle', { project: projectName })}
        message={t('sharing.alreadyMemberMessage', { email })}
        actionLabel={t('sharing.openProject')}
        onAction={openProject}
      />
    );
  }
  return (
    <View style={styles.content}>
      <View style={styles.illustration}>
        <Illustration name="envelope" />
      </View>
      <InvitationCard
        invitation={invitation}
        reference={{ token: route.params.token }}
        onAnswered={(answer) => (answer === 'accept' ? openProject() : navigation.goBack())}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('sharing.joinAs', { email: user?.email ?? email })}
      </Text>
    </View>
  );
}

function InvitationContent(props: InvitationScreenProps): ReactNode {
  const { token } = props.route.params;
  const { http } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => previewInvitation(http, token),
    retry: false,
    gcTime: 0,
  });

  if (error instanceof ApiError && error.code === 'INVITE_CLOSED') {
    return (
      <EmptyState
        illustration="envelope"
        title={t('sharing.closedTitle')}
        message={t('sharing.closedMessage')}
        actionLabel={t('sharing.showProjects')}
        onAction={() => props.navigation.replace('Projects')}
      />
    );
  }
  if (data) return <OpenInvitation key={data.id} {...props} invitation={data} />;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  return <LoadingState />;
}

/** The target of the mailed link. Opening it changes nothing. */
export function InvitationScreen(props: InvitationScreenProps): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title={t('sharing.joinTitle')} onBack={props.navigation.goBack} />}
    >
      <InvitationContent {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  illustration: { alignItems: 'center' },
});
