import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { SPACING } from '../theme';
import { Button } from './Button';
import type { ConfirmDialogProps } from './confirmDialogProps';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DIALOG_WIDTH = 380;

/** react-native-dialog depends on `PlatformColor`, which the browser lacks. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay label={title} placement="center" maxWidth={DIALOG_WIDTH} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
