import { LIMITS } from '@nowlane/core';
import type { ImportOptions, ImportPreview, ImportSource } from '@nowlane/core/import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { CountTiles } from './CountTiles';
import { DateOrderQuestion } from './DateOrderQuestion';
import { MappingSection } from './MappingSection';
import { SampleSection } from './SampleSection';
import { WarningSection } from './WarningSection';

type ImportPreviewContentProps = {
  source: ImportSource;
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (update: Partial<ImportOptions>) => void;
};

export function ImportPreviewContent({
  source,
  preview,
  options,
  onChange,
}: ImportPreviewContentProps): ReactNode {
  const { ambiguousDate, exceededLimit, completedCount, deletedCount, sampleTasks, steps } =
    preview;
  const isEmpty = steps.length === 0 && sampleTasks.length === 0 && !exceededLimit;

  return (
    <>
      <View style={styles.summary}>
        <CountTiles counts={preview.counts} />
        {isEmpty && <Banner icon="check-circle" message={t('importExport.preview.nothingNew')} />}
        {exceededLimit && (
          <Banner
            tone="warning"
            icon="alert-circle"
            message={t(`importExport.preview.limits.${exceededLimit}`, {
              max: LIMITS[exceededLimit],
            })}
          />
        )}
        {ambiguousDate && (
          <DateOrderQuestion
            date={ambiguousDate}
            value={options.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        )}
        {completedCount > 0 && (
          <ListCard>
            <SwitchRow
              title={t('importExport.preview.includeCompleted')}
              subtitle={t('common.taskCount', { count: completedCount })}
              value={options.includeCompleted}
              onChange={(includeCompleted) => onChange({ includeCompleted })}
            />
          </ListCard>
        )}
        {deletedCount > 0 && (
          <ListCard>
            <SwitchRow
              title={t('importExport.preview.includeDeleted')}
              subtitle={t('common.taskCount', { count: deletedCount })}
              value={options.includeDeleted}
              onChange={(includeDeleted) => onChange({ includeDeleted })}
            />
          </ListCard>
        )}
        {preview.hasOtherSettings && (
          <ListCard>
            <SwitchRow
              title={t('importExport.preview.includeSettings')}
              subtitle={t('importExport.preview.includeSettingsHint')}
              value={options.includeSettings}
              onChange={(includeSettings) => onChange({ includeSettings })}
            />
          </ListCard>
        )}
      </View>
      <WarningSection warnings={preview.warnings} />
      {steps.length > 0 && <SampleSection tasks={sampleTasks} />}
      {source.format === 'notion' && options.mapping && (
        <MappingSection
          table={source.table}
          mapping={options.mapping}
          onChange={(mapping) => onChange({ mapping })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
