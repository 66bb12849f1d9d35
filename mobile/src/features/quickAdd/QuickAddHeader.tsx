import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { InlineButton } from '../../components/InlineButton';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import type { Confirmation } from '../undo/useCommit';

type QuickAddHeaderProps = { confirmation: Confirmation | null; onUndo: () => void };

export function QuickAddHeader({ confirmation, onUndo }: QuickAddHeaderProps): ReactNode {
  return (
    <View role="status" testID="save-confirmation">
      <View style={styles.row}>
        <Text role="heading" aria-level={2} variant="overline" color="accent" style={styles.title}>
          {t('quickAdd.title')}
        </Text>
        {confirmation && (
          <>
            <Icon name="check" size={14} color="success" />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.message}>
              {confirmation.message}
            </Text>
            <InlineButton label={t('common.undo')} onPress={onUndo} />
          </>
        )}
      </View>
      {confirmation?.detail ? <View style={styles.detail}>{confirmation.detail}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 0, marginRight: SPACING.sm },
  message: { flexShrink: 1 },
  detail: { alignItems: 'flex-end', pointerEvents: 'none' },
});
