import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { SPACING } from '../../theme';

type StepButtonsProps = { label: string; onPress: () => void; onBack?: () => void };

export function StepButtons({ label, onPress, onBack }: StepButtonsProps): ReactNode {
  return (
    <View style={styles.row}>
      {onBack && <Button variant="secondary" label={t('common.back')} onPress={onBack} />}
      <Button label={label} onPress={onPress} style={styles.primaryButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  primaryButton: { flex: 1 },
});
