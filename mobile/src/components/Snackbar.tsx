import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { InlineButton } from './InlineButton';
import type { ActiveSnackbar } from './snackbarContext';
import { Text } from './Text';

export function Snackbar({
  message,
  detail,
  actionLabel,
  onAction,
  onHide,
}: ActiveSnackbar): ReactNode {
  const { colors, scheme, floatingShadow } = useTheme();
  const fill = {
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
    borderColor: colors.border,
    boxShadow: floatingShadow,
  };

  // Hides first, so that the action can show another snackbar.
  function runAction(): void {
    onHide();
    onAction?.();
  }

  return (
    <View testID="snackbar" style={[styles.snackbar, fill]}>
      <View style={styles.labels}>
        <Text variant="row" numberOfLines={4}>
          {message}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {actionLabel ? <InlineButton label={actionLabel} onPress={runAction} /> : null}
      <IconButton
        variant="plain"
        icon="x"
        iconSize={16}
        label={t('common.hideMessage')}
        onPress={onHide}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
  },
  labels: { flex: 1, gap: 2, paddingVertical: 14 },
});
