import type { Invitation, InviteReference } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InvitationAnswer } from '../../api/sharing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dot } from '../../components/Dot';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { useAnswerInvitation } from './useInvites';

const ANSWERS = ['accept', 'decline'] as const;

type InvitationCardProps = {
  invitation: Invitation;
  reference: InviteReference;
  onAnswered: (answer: InvitationAnswer) => void;
};

export function InvitationCard({
  invitation,
  reference,
  onAnswered,
}: InvitationCardProps): ReactNode {
  const { projectName, projectColour, inviterName, inviterEmail } = invitation;
  const { showSnackbar } = useSnackbar();
  const { mutate, isPending, variables } = useAnswerInvitation(reference, (answer) => {
    showSnackbar({ message: t(`sharing.${answer}Done`, { project: projectName }) });
    onAnswered(answer);
  });

  return (
    <Card variant="accent" style={styles.card}>
      <Text variant="overline" color="accent">
        {t('sharing.invitation')}
      </Text>
      <View style={styles.project}>
        <Dot color={projectColour} size={10} />
        <Text role="heading" aria-level={2} variant="heading" style={styles.name}>
          {projectName}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t('sharing.invitedBy', { name: inviterName, email: inviterEmail })}
      </Text>
      <View style={styles.actions}>
        {ANSWERS.map((answer) => (
          <Button
            key={answer}
            variant={answer === 'accept' ? 'primary' : 'secondary'}
            label={t(`sharing.${answer}`)}
            loading={isPending && variables === answer}
            disabled={isPending && variables !== answer}
            onPress={() => mutate(answer)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  project: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flexGrow: 1 },
});
