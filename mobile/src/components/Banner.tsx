import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../i18n';
import { getToneColors, RADII, ROW_PADDING, SPACING, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineButton } from './InlineButton';
import { Text } from './Text';

type BannerProps = {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  message,
  detail,
  tone = 'neutral',
  icon,
  actionLabel,
  onAction,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { foreground, backgroundColor } = getToneColors(useTheme().colors, tone);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <View style={styles.labels}>
        <Text variant="label">{message}</Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {actionLabel ? (
        <InlineButton
          label={actionLabel}
          color={tone === 'neutral' ? 'accent' : foreground}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="x"
          iconSize={16}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: ROW_PADDING,
    borderRadius: RADII.input,
  },
  labels: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%' },
  dismissButton: { marginRight: -SPACING.md },
});
