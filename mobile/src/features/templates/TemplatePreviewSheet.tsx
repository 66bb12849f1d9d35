import { applyTemplate, deleteTemplate, getTargetProject, type LocalDate } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CheckboxIndicator } from '../../components/CheckboxIndicator';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateSheet } from '../../components/DateSheet';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatPlannedDate } from '../quickAdd/chipDescriptions';
import { ProjectSheet } from '../taskFields/ProjectSheet';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';
import type { ListedTemplate } from './builtInTemplates';

type TemplatePreviewSheetProps = {
  template: ListedTemplate;
  onEdit: () => void;
  onClose: () => void;
};

export function TemplatePreviewSheet({
  template,
  onEdit,
  onClose,
}: TemplatePreviewSheetProps): ReactNode {
  const { id, name, items, builtIn } = template;
  const commit = useCommit();
  const formatter = useFormatter();
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([]);
  const [projectId, setProjectId] = useState<string | null>(null);
  const [plannedDate, setPlannedDate] = useState<LocalDate | null>(formatter.today);
  const [picker, setPicker] = useState<'project' | 'day' | null>(null);
  const project = useAccountQuery((context) => getTargetProject(context, projectId));
  const dayLabel = plannedDate ? formatPlannedDate(plannedDate, formatter) : t('templates.noDay');

  function toggleItem(index: number): void {
    setExcludedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  function addTask(): void {
    const includedItems = items.filter((_, index) => !excludedIndexes.includes(index));
    onClose();
    commit(
      (context) =>
        applyTemplate(context, { name, items: includedItems }, { projectId, plannedDate }),
      {
        message: t('quickAdd.added', { title: abbreviateTitle(name) }),
        detail: project
          ? t('templates.target', { project: project.name, day: dayLabel })
          : dayLabel,
      },
    );
  }

  function removeTemplate(): void {
    onClose();
    commit((context) => deleteTemplate(context, id), {
      message: t('templates.deleted', { name: abbreviateTitle(name) }),
    });
  }

  const footer = (
    <>
      <ChipRow style={styles.target}>
        {project && (
          <Chip
            dropdown
            label={project.name}
            dotColor={project.colour}
            onPress={() => setPicker('project')}
          />
        )}
        <Chip dropdown icon="sun" label={dayLabel} onPress={() => setPicker('day')} />
      </ChipRow>
      <View style={styles.buttons}>
        {!builtIn && (
          <IconButton
            variant="filled"
            icon="trash-2"
            color="danger"
            label={t('templates.delete')}
            onPress={removeTemplate}
          />
        )}
        <IconButton
          variant="filled"
          icon="edit-2"
          label={t(builtIn ? 'templates.customise' : 'templates.edit')}
          onPress={onEdit}
        />
        <Button compact label={t('templates.apply')} onPress={addTask} style={styles.applyButton} />
      </View>
    </>
  );

  return (
    <Sheet
      visible
      title={name}
      subtitle={items.length > 0 ? t('templates.previewHint') : undefined}
      onClose={onClose}
      footer={footer}
    >
      {items.map((item, index) => {
        const isIncluded = !excludedIndexes.includes(index);
        return (
          <SheetRow
            key={index}
            role="checkbox"
            aria-checked={isIncluded}
            title={item}
            color={isIncluded ? 'text' : 'textSecondary'}
            leading={<CheckboxIndicator checked={isIncluded} />}
            onPress={() => toggleItem(index)}
            style={styles.item}
          />
        );
      })}
      <ProjectSheet
        visible={picker === 'project'}
        value={project?.id ?? null}
        onChange={setProjectId}
        onClose={() => setPicker(null)}
      />
      <DateSheet
        visible={picker === 'day'}
        title={t('quickAdd.picker.plannedDate')}
        value={plannedDate}
        minDate={formatter.today}
        onChange={setPlannedDate}
        onClear={() => setPlannedDate(null)}
        onClose={() => setPicker(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: MIN_TOUCH_SIZE },
  target: { marginBottom: SPACING.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  applyButton: { flex: 1 },
});
