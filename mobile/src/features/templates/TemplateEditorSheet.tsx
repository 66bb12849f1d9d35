import { zodResolver } from '@hookform/resolvers/zod';
import {
  createTemplate,
  LIMITS,
  splitTemplateItems,
  templateFieldsSchema,
  updateTemplate,
} from '@nowlane/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { t } from '../../i18n';
import type { DeviceValue } from '../../store/deviceValues';
import { useDeviceValue } from '../../store/hooks';
import { SPACING } from '../../theme';
import { abbreviateTitle } from '../tasks/taskLabels';
import { useCommit } from '../undo/useCommit';
import type { ListedTemplate } from './builtInTemplates';

const formSchema = z.object({
  name: templateFieldsSchema.shape.name,
  items: z
    .string()
    .transform(splitTemplateItems)
    // A refinement reports on the field itself, where a piped schema would report on an item.
    .refine((items) => templateFieldsSchema.shape.items.safeParse(items).success),
});

type FormValues = z.input<typeof formSchema>;

function getDraftDefinition(templateId = 'new'): DeviceValue<FormValues | null> {
  return { key: `templateDraft.${templateId}`, defaultValue: null };
}

type TemplateEditorSheetProps = {
  /** `null` starts an empty template. A built-in template is saved as a copy. */
  template: ListedTemplate | null;
  onClose: () => void;
};

export function TemplateEditorSheet({ template, onClose }: TemplateEditorSheetProps): ReactNode {
  const commit = useCommit();
  const [draft, setDraft] = useDeviceValue(getDraftDefinition(template?.id));
  const savedValues = { name: template?.name ?? '', items: template?.items.join('\n') ?? '' };
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: draft ?? savedValues,
  });
  const editedId = template?.builtIn === false ? template.id : null;

  function storeDraft(): void {
    setDraft({ ...getValues() });
  }

  function discardDraft(): void {
    setDraft(null);
    onClose();
  }

  const submitForm = handleSubmit((content) => {
    commit(
      (context) =>
        editedId ? updateTemplate(context, editedId, content) : createTemplate(context, content),
      { message: t('templates.saved', { name: abbreviateTitle(content.name) }) },
    );
    discardDraft();
  });

  return (
    <Sheet
      visible
      title={t(editedId ? 'templates.edit' : 'templates.create')}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <View style={styles.buttons}>
          {draft && (
            <Button variant="secondary" label={t('templates.discard')} onPress={discardDraft} />
          )}
          <Button
            label={t('common.save')}
            onPress={() => void submitForm()}
            style={styles.saveButton}
          />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
        invalidMessage={t('templates.nameError')}
        autoFocus={!template}
        maxLength={LIMITS.titleLength}
        enterKeyHint="next"
        onChangeText={storeDraft}
        onSubmitEditing={() => setFocus('items')}
      />
      <FormTextField
        control={control}
        name="items"
        label={t('templates.steps')}
        placeholder={t('templates.stepsPlaceholder')}
        invalidMessage={t('templates.stepsError', {
          stepCount: LIMITS.subtasksPerTask,
          characterCount: LIMITS.titleLength,
        })}
        multiline
        onChangeText={storeDraft}
        style={styles.steps}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  steps: { height: 224 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  saveButton: { flexGrow: 1 },
});
