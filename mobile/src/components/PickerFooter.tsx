import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { SPACING } from '../theme';
import { Button } from './Button';

type PickerFooterProps = { onClear?: () => void; onDone?: () => void };

export function PickerFooter({ onClear, onDone }: PickerFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      {onClear && (
        <Button
          variant="secondary"
          label={t('common.clear')}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
      {onDone && <Button label={t('common.done')} onPress={onDone} style={styles.doneButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  clearButton: { flexGrow: 1 },
  doneButton: { flexGrow: 5 },
});
