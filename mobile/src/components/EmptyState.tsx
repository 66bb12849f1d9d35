import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
  /** Full-width content below the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
  style,
}: EmptyStateProps): ReactNode {
  return (
    <View style={[styles.container, style]}>
      <Illustration name={illustration} />
      <View style={styles.labels}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {actionLabel && onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} />
      ) : null}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  labels: { width: '100%', maxWidth: 360, gap: SPACING.md },
  message: { paddingHorizontal: SPACING.xxl },
  content: { width: '100%', maxWidth: 480, gap: SPACING.md },
});
