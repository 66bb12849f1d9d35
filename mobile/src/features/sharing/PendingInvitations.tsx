import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme';
import { InvitationCard } from './InvitationCard';
import { useReceivedInvitations } from './useInvites';

/** The invitations that wait for the user's answer. Renders nothing if there are none. */
export function PendingInvitations({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const navigation = useNavigation();
  const invitations = useReceivedInvitations();
  if (invitations.length === 0) return null;

  return (
    <View style={[styles.list, style]}>
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          reference={{ id: invitation.id }}
          onAnswered={(answer) => {
            if (answer === 'accept') {
              navigation.navigate('ProjectDetail', { projectId: invitation.projectId });
            }
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
