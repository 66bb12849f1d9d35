import { planImport, type ImportSource } from '@nowlane/core/import';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { useProGate } from '../entitlement/useProGate';
import { ImportPreviewContent } from './ImportPreviewContent';
import { useImportOptions } from './useImportOptions';
import { useRunImport } from './useRunImport';

export type NamedSource = { name: string; source: ImportSource };

function ImportProgress({ progress }: { progress: number }): ReactNode {
  const { formatPercent } = useFormatter();
  const label = t('importExport.preview.progress');
  return (
    <View style={styles.progress}>
      <Text variant="label" align="center">{`${label} · ${formatPercent(progress)}`}</Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

/** Previews and runs one import. It opens when mounted, so each source needs its own `key`. */
export function ImportSheet({ name, source }: NamedSource): ReactNode {
  const account = useAccount();
  const { hasPro } = useProGate();
  const { progress, runImport } = useRunImport();
  const [isOpen, setIsOpen] = useState(true);
  const [options, updateOptions] = useImportOptions(source);
  const preview = useMemo(
    () => planImport(account.getContext(), source, { ...options, hasPro }),
    [account, source, options, hasPro],
  );
  const count = preview.counts.newTasks + preview.counts.updatedTasks;

  return (
    <Sheet
      visible={isOpen}
      title={t(`importExport.formats.${source.format}`)}
      subtitle={name}
      onClose={() => setIsOpen(false)}
      footer={
        progress === null ? (
          <Button
            label={t(`importExport.preview.${count > 0 ? 'startCount' : 'start'}`, { count })}
            disabled={preview.steps.length === 0}
            onPress={() => void runImport(preview).then(() => setIsOpen(false))}
          />
        ) : (
          <ImportProgress progress={progress} />
        )
      }
    >
      <ImportPreviewContent
        source={source}
        preview={preview}
        options={options}
        onChange={(update) => progress === null && updateOptions(update)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACING.sm },
});
