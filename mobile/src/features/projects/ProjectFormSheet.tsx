import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, projectFieldsSchema, type ProjectEdit } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetBaseProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { ColourPicker } from './ColourPicker';

const projectFormSchema = projectFieldsSchema.pick({ name: true, colour: true, kind: true });
const KINDS = projectFormSchema.shape.kind.options;

type ProjectFormSheetProps = SheetBaseProps & {
  initialValues: Required<ProjectEdit>;
  submitLabel: string;
  onSubmit: (values: Required<ProjectEdit>) => void;
};

/** The form outlives the sheet, so closing the sheet keeps what was entered. */
export function ProjectFormSheet({
  initialValues,
  submitLabel,
  onSubmit,
  ...props
}: ProjectFormSheetProps): ReactNode {
  const { name, colour, kind } = initialValues;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(projectFormSchema),
    values: { name, colour, kind },
    resetOptions: { keepDirtyValues: true },
  });
  const submitForm = handleSubmit((values) => {
    reset({ name, colour, kind }, { keepDirtyValues: false });
    props.onClose();
    onSubmit(values);
  });

  return (
    <Sheet
      {...props}
      contentStyle={styles.form}
      footer={<Button label={submitLabel} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        invalidMessage={t('projects.nameRequired')}
        maxLength={LIMITS.nameLength}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <View style={styles.field}>
        <Text variant="caption" color="textSecondary">
          {t('projects.colour')}
        </Text>
        <Controller
          control={control}
          name="colour"
          render={({ field }) => <ColourPicker value={field.value} onChange={field.onChange} />}
        />
      </View>
      <View style={styles.field}>
        <Text variant="caption" color="textSecondary">
          {t('projects.kind')}
        </Text>
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              role="radio"
              label={t('projects.kind')}
              options={KINDS.map((value) => ({ value, label: t(`projects.kinds.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Text variant="caption" color="textSecondary">
          {t('projects.kindHint')}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  field: { gap: 6 },
});
